// The scratch pad's tools, within reach of a thumb.
import Eraser from 'lucide-react-native/icons/eraser';
import Maximize from 'lucide-react-native/icons/maximize-2';
import PenLine from 'lucide-react-native/icons/pen-line';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { editAttempt } from '../../features/review/attemptActions';
import type { Stroke } from '../../features/review/ink';
import { selectAttempt } from '../../features/review/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { themedStyles } from '../../theme/useTheme';
import { IconButtons } from '../IconButton';

interface Props {
  questionId: string;
  /** For a question that has images. */
  images?: { isPenOn: boolean; setPenOn(isOn: boolean): void; open(): void };
}

export function InkTools({ questionId, images }: Props): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const ink = useAppSelector((state) => selectAttempt(state, questionId).ink);
  const [cleared, setCleared] = useState<readonly Stroke[]>([]);

  function setInk(next: readonly Stroke[], nowCleared: readonly Stroke[]): void {
    dispatch(editAttempt(questionId, { ink: next }));
    setCleared(nowCleared);
  }

  const undo = (): void => (ink.length ? setInk(ink.slice(0, -1), cleared) : setInk(cleared, []));
  const canUndo = ink.length > 0 || cleared.length > 0;
  const tools = [
    images && {
      icon: PenLine,
      label: 'Draw on image',
      isOn: images.isPenOn,
      onPress: () => images.setPenOn(!images.isPenOn),
      style: [styles.tool, images.isPenOn && styles.lit],
    },
    { icon: RotateCcw, label: 'Undo stroke', repeats: true, disabled: !canUndo, onPress: undo },
    { icon: Eraser, label: 'Clear', disabled: !ink.length, onPress: () => setInk([], ink) },
    images && { icon: Maximize, label: 'Full screen', onPress: images.open },
  ];
  return (
    <View role="toolbar" aria-label="Drawing tools" style={styles.row}>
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
  tool: { flexGrow: 1, flexShrink: 1, maxWidth: 128, paddingHorizontal: spacing.xs },
  lit: { backgroundColor: colours.tones.violet.wash },
}));
