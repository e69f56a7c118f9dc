// Room to work the question out, and that working as it stands after the reveal.
import PenLine from 'lucide-react-native/icons/pen-line';
import { useCallback, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { INK_WIDTH, PAD, spanOf } from '../../features/review/ink';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { DashedFrame } from '../Card';
import { Hint } from '../Text';
import { useLayoutSize } from '../useLayoutSize';
import { Ink, usePen, useStrokes, type Touch } from './Ink';

const MARGIN_AROUND_INK = 30;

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

export function ScratchPad({ questionId }: { questionId: string }): ReactNode {
  const { colours } = useTheme();
  const styles = useStyles();
  const strokes = useStrokes(questionId, PAD);
  const [size, onLayout] = useLayoutSize();
  const screen = useWindowDimensions();
  const { width, height } = size ?? screen;
  const locate = useCallback(
    ({ x, y }: Touch): Touch => ({ x: x / width, y: Math.min(Math.max(0, y), height) / width }),
    [width, height],
  );
  const pen = usePen(questionId, PAD, locate);
  return (
    <DashedFrame style={[styles.frame, styles.roomy]}>
      <GestureDetector gesture={pen.gesture}>
        <View
          accessible
          role="img"
          aria-label="Scratch pad"
          onLayout={onLayout}
          style={styles.paper}
        >
          <Heading label="Scratch pad" />
          {/* Holds the pad open down to the lowest stroke, at any width. */}
          <View style={{ paddingTop: `${(100 * spanOf(strokes).bottom) / INK_WIDTH}%` }} />
          <Ink strokes={strokes} wet={pen.wet} colour={colours.tones.violet.ink} />
        </View>
      </GestureDetector>
    </DashedFrame>
  );
}

/** Without the blank paper above and below it, and smaller if it is long. */
export function Working({ questionId }: { questionId: string }): ReactNode {
  const { colours } = useTheme();
  const styles = useStyles();
  const strokes = useStrokes(questionId, PAD);
  const { width } = useWindowDimensions();
  if (!strokes.length) return null;
  const { top, bottom } = spanOf(strokes);
  const view = { top: top - MARGIN_AROUND_INK, height: bottom - top + 2 * MARGIN_AROUND_INK };
  return (
    <DashedFrame accessible role="img" aria-label="Your working" style={styles.frame}>
      <Heading label="Your working" />
      <View style={[styles.working, { height: (view.height * width) / INK_WIDTH }]}>
        <Ink strokes={strokes} view={view} colour={colours.tones.violet.ink} />
      </View>
    </DashedFrame>
  );
}

const useStyles = themedStyles(({ row, spacing }) => ({
  frame: { overflow: 'hidden' },
  roomy: { flexGrow: 1, minHeight: 180 },
  working: { maxHeight: 240, marginTop: spacing.xl },
  paper: { flexGrow: 1 },
  heading: {
    ...row,
    position: 'absolute',
    top: spacing.sm,
    left: spacing.md,
    gap: 6,
    pointerEvents: 'none',
  },
}));
