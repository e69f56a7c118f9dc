// One handle of the crop. The stage does the dragging; this draws it, and moves it by keyboard and
// screen reader.
import type { Point, Quad } from '@mistake-journal/shared';
import type { ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { HANDLE_NAMES, handleAt } from './handles';

interface Props {
  handle: number;
  quad: SharedValue<Quad>;
  held: SharedValue<number>;
  /** Where it came to rest, in fractions of the photo. */
  place: Point;
  onNudge: (handle: number, by: Point) => void;
  onBlur: () => void;
}

interface KeyEvent {
  key: string;
  shiftKey: boolean;
  preventDefault(): void;
}

const FINE_STEP = 1;
const COARSE_STEP = 10;
const MOVES: { key: string; label: string; by: Point }[] = [
  { key: 'ArrowUp', label: 'Move up', by: [0, -1] },
  { key: 'ArrowDown', label: 'Move down', by: [0, 1] },
  { key: 'ArrowLeft', label: 'Move left', by: [-1, 0] },
  { key: 'ArrowRight', label: 'Move right', by: [1, 0] },
];
const ACTIONS = [
  { name: 'increment' },
  { name: 'decrement' },
  ...MOVES.map(({ key, label }) => ({ name: key, label })),
];
// prettier-ignore
const OUTWARD: Point[] = [[-1, -1], [1, -1], [1, 1], [-1, 1], [0, -1], [1, 0], [0, 1], [-1, 0]];

export function Handle({ handle, quad, held, place, onNudge, onBlur }: Props): ReactNode {
  const styles = useStyles();
  const { accent, onAccent, bubble } = useTheme().colours;
  const isCorner = handle < 4;
  const position = useAnimatedStyle(() => {
    const at = handleAt(quad.get(), handle);
    return { transform: [{ translateX: at[0] }, { translateY: at[1] }] };
  });
  const look = useAnimatedStyle(() => ({
    backgroundColor: held.get() === handle ? accent : isCorner ? bubble : onAccent,
    transform: [{ scale: held.get() === handle ? 1.2 : 1 }],
  }));

  const nudge = ([x, y]: Point, step: number) => onNudge(handle, [x * step, y * step]);

  function onAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    const move = MOVES.find(({ key }) => key === actionName);
    nudge(move?.by ?? OUTWARD[handle], actionName === 'decrement' ? -COARSE_STEP : COARSE_STEP);
  }

  // Only browsers send these.
  const keyboard = {
    onKeyDown(event: KeyEvent) {
      const move = MOVES.find(({ key }) => key === event.key);
      if (!move) return;
      event.preventDefault();
      nudge(move.by, event.shiftKey ? COARSE_STEP : FINE_STEP);
    },
  };

  const [across, down] = place.map((fraction) => Math.round(fraction * 100));
  return (
    <Animated.View style={[styles.anchor, position]}>
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label={HANDLE_NAMES[handle]}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={OUTWARD[handle][0] ? across : down}
        aria-valuetext={`${across}% across, ${down}% down`}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={onAction}
        onBlur={onBlur}
        style={styles.target}
        {...keyboard}
      >
        <Animated.View style={[styles.knob, isCorner ? styles.corner : styles.side, look]} />
      </View>
    </Animated.View>
  );
}

const useStyles = themedStyles(({ colours, disc, radii, touchTarget }) => ({
  anchor: { position: 'absolute', left: -touchTarget / 2, top: -touchTarget / 2 },
  target: { ...disc(touchTarget), cursor: 'pointer' },
  // The dark rim keeps a white handle visible on white paper.
  knob: {
    borderRadius: radii.round,
    borderColor: colours.onAccent,
    boxShadow: `0 0 0 1.5px ${colours.scrim}`,
  },
  corner: { width: 26, height: 26, borderWidth: 3 },
  side: { width: 14, height: 14, borderWidth: 2 },
}));
