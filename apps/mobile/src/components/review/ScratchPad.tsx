// Room to work the question out, and that working as it stands after the reveal.
import PenLine from 'lucide-react-native/icons/pen-line';
import { use, useCallback, useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { INK_WIDTH, PAD, spanOf } from '../../features/review/ink';
import type { Touch } from '../../lib/turnedTouch';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { DashedFrame } from '../Card';
import { Ink } from '../reflection/Ink';
import { WorkingPicture } from '../reflection/MethodPictures';
import { Tappable } from '../Tappable';
import { Hint } from '../Text';
import { useLayoutSize } from '../useLayoutSize';
import { ScrollPaneBy } from './Pane';
import { IsSideways } from './Sideways';
import { usePen, useStrokes } from './usePen';

/** The blank paper that is always left under the lowest stroke. */
const ROOM_BELOW = 180;
/** Of the screen's height, however tall the question above it is. */
const LEAST_SHARE = 0.4;
const TALLEST_WORKING = 240;

function Heading({ label }: { label: string }): ReactNode {
  const { colours } = useTheme();
  return (
    <View aria-hidden style={useStyles().heading}>
      <PenLine size={16} color={colours.textSoft} />
      <Hint selectable={false} maxFontSizeMultiplier={1.3}>
        {label}
      </Hint>
    </View>
  );
}

interface Props {
  questionId: string;
  /** For a pad that has a pane of its own, and starts as tall as that. */
  fitsPane?: boolean;
}

export function ScratchPad({ questionId, fitsPane }: Props): ReactNode {
  const { colours } = useTheme();
  const styles = useStyles();
  const strokes = useStrokes(questionId, PAD);
  const screen = useWindowDimensions();
  const [size = screen, onLayout] = useLayoutSize();
  const { width, height } = size;
  const locate = useCallback(
    ({ x, y }: Touch): Touch => ({ x: x / width, y: Math.min(Math.max(0, y), height) / width }),
    [width, height],
  );
  const pen = usePen(questionId, PAD, size, locate);

  const scrollBy = use(ScrollPaneBy);
  const isSideways = use(IsSideways);
  const twoFingers = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .enabled(!isSideways)
        .minPointers(2)
        .averageTouches(true)
        .onChange(({ changeY }) => scrollBy(-changeY)),
    [isSideways, scrollBy],
  );

  const filled = strokes.length && (spanOf(strokes).bottom * width) / INK_WIDTH + ROOM_BELOW;
  const minHeight = Math.max(filled, fitsPane ? 0 : LEAST_SHARE * screen.height);
  return (
    <DashedFrame style={[styles.frame, styles.grow]}>
      <GestureDetector gesture={Gesture.Simultaneous(pen.gesture, twoFingers)}>
        <View
          accessible
          role="img"
          aria-label="Scratch pad"
          onLayout={onLayout}
          style={[styles.grow, { minHeight }]}
        >
          <Heading label="Scratch pad" />
          <Ink strokes={strokes} wet={pen.wet} colour={colours.tones.violet.ink} />
        </View>
      </GestureDetector>
    </DashedFrame>
  );
}

/** A tap opens the pad again. */
export function YourWorking(props: { questionId: string; onPress: () => void }): ReactNode {
  const { questionId, onPress } = props;
  const styles = useStyles();
  const strokes = useStrokes(questionId, PAD);
  if (!strokes.length) return null;
  return (
    <Tappable aria-label="Open your working" onPress={onPress}>
      <DashedFrame style={[styles.frame, styles.underHeading]}>
        <Heading label="Your working" />
        <WorkingPicture strokes={strokes} label="Your working" tallest={TALLEST_WORKING} />
      </DashedFrame>
    </Tappable>
  );
}

const useStyles = themedStyles(({ row, spacing }) => ({
  frame: { overflow: 'hidden' },
  grow: { flexGrow: 1 },
  underHeading: { paddingTop: spacing.xl },
  heading: {
    ...row,
    position: 'absolute',
    top: spacing.sm,
    left: spacing.md,
    gap: 6,
    pointerEvents: 'none',
  },
}));
