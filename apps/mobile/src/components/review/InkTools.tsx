// The scratch pad's tools, within reach of a thumb.
import Eraser from 'lucide-react-native/icons/eraser';
import PenLine from 'lucide-react-native/icons/pen-line';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { setInk } from '../../features/review/attemptActions';
import type { Stroke } from '../../features/review/ink';
import { selectAttempt } from '../../features/review/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { themedStyles } from '../../theme/useTheme';
import { IconButtons, type ButtonList } from '../IconButton';

interface Props {
  questionId: string;
  /** For a question that has images. */
  pen?: { isOn: boolean; set(isOn: boolean): void };
  /** Buttons that follow the drawing tools. */
  more: ButtonList;
  /** Down the side of a screen that is wider than it is tall. */
  isColumn?: boolean;
}

export function InkTools({ questionId, pen, more, isColumn }: Props): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const ink = useAppSelector((state) => selectAttempt(state, questionId).ink);
  const [cleared, setCleared] = useState<readonly Stroke[]>([]);

  function change(next: readonly Stroke[], nowCleared: readonly Stroke[]): void {
    dispatch(setInk(questionId, next));
    setCleared(nowCleared);
  }

  const undo = (): void => (ink.length ? change(ink.slice(0, -1), cleared) : change(cleared, []));
  const canUndo = ink.length > 0 || cleared.length > 0;
  const tools = [
    pen && {
      icon: PenLine,
      label: 'Draw on image',
      caption: isColumn ? 'On image' : true,
      isOn: pen.isOn,
      onPress: () => pen.set(!pen.isOn),
      style: [styles.tool, pen.isOn && styles.lit],
    },
    { icon: RotateCcw, label: 'Undo stroke', repeats: true, disabled: !canUndo, onPress: undo },
    { icon: Eraser, label: 'Clear', disabled: !ink.length, onPress: () => change([], ink) },
    ...more,
  ];
  return (
    <View role="toolbar" aria-label="Drawing tools" style={isColumn ? styles.column : styles.row}>
      <IconButtons buttons={tools} style={styles.tool} />
    </View>
  );
}

const useStyles = themedStyles(({ colours, spacing }) => ({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  column: { paddingVertical: spacing.sm, paddingRight: spacing.sm },
  tool: { flexGrow: 1, flexShrink: 1, maxWidth: 128, paddingHorizontal: spacing.xs },
  lit: { backgroundColor: colours.tones.violet.wash },
}));
