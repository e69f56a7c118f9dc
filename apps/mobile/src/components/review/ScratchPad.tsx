// Room to work the question out, and that working as it stands after the reveal.
import PenLine from 'lucide-react-native/icons/pen-line';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { depthOf, INK_WIDTH, PAD, type Stroke } from '../../features/review/ink';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { DashedFrame } from '../Card';
import { Text } from '../Text';
import { useLayoutSize } from '../useLayoutSize';
import { Ink, usePen, useStrokes } from './Ink';

const SHALLOWEST = 200;
const MARGIN_UNDER_INK = 40;

/** Holds the frame open down to the lowest stroke, at any width. */
function Depth({ strokes }: { strokes: readonly Stroke[] }): ReactNode {
  const depth = Math.max(SHALLOWEST, depthOf(strokes) + MARGIN_UNDER_INK);
  return <View style={{ width: '100%', aspectRatio: INK_WIDTH / depth }} />;
}

function Heading({ label }: { label: string }): ReactNode {
  const { colours } = useTheme();
  return (
    <View aria-hidden style={useStyles().heading}>
      <PenLine size={16} color={colours.textSoft} />
      <Text look="small" tone="soft" selectable={false} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}

export function ScratchPad({ questionId }: { questionId: string }): ReactNode {
  const { colours } = useTheme();
  const styles = useStyles();
  const strokes = useStrokes(questionId, PAD);
  const [size, onLayout] = useLayoutSize();
  const { width = 1, height = Infinity } = size ?? {};
  const locate = useCallback(
    (x: number, y: number): [number, number] => [x / width, Math.min(y, height) / width],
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
          <Depth strokes={strokes} />
          <Ink strokes={strokes} wet={pen.wet} colour={colours.tones.violet.ink} />
        </View>
      </GestureDetector>
    </DashedFrame>
  );
}

export function Working({ questionId }: { questionId: string }): ReactNode {
  const { colours } = useTheme();
  const styles = useStyles();
  const strokes = useStrokes(questionId, PAD);
  if (!strokes.length) return null;
  return (
    <DashedFrame accessible role="img" aria-label="Your working" style={styles.frame}>
      <Heading label="Your working" />
      <Depth strokes={strokes} />
      <Ink strokes={strokes} colour={colours.tones.violet.ink} />
    </DashedFrame>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  frame: { overflow: 'hidden' },
  roomy: { flexGrow: 1, minHeight: 220 },
  paper: { flexGrow: 1 },
  heading: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    pointerEvents: 'none',
  },
}));
