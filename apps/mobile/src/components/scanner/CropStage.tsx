// The photo with its crop: outline, handles and loupe. Dragging stays on the UI thread.
import type { Point, Quad, Size } from '@mistake-journal/shared';
import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { tapFeedback } from '../../lib/haptics';
import { useTheme } from '../../theme/useTheme';
import { fitInside } from '../images/fitInside';
import { Handle } from './Handle';
import { HANDLE_NAMES, NO_HANDLE, handleAt, handleNear, moveHandle, pathAround } from './handles';
import { Loupe } from './Loupe';
import { TurnedPhoto, type ShownPhoto } from './TurnedPhoto';

interface Props extends ShownPhoto {
  /** The turned photo's size in pixels. */
  photo: Size;
  stage: Size;
  /** In fractions of the turned photo. */
  outline: Quad;
  /** `nudged` names the handle when a key or a screen reader moved it. */
  onChange: (outline: Quad, nudged?: number) => void;
}

/** Room for a handle on the photo's edge, clear of the system's edge swipes. */
const MARGIN = 26;
const AnimatedPath = Animated.createAnimatedComponent(Path);

function scaled(quad: Quad, across: number, down: number): Quad {
  'worklet';
  return quad.map((corner) => [corner[0] * across, corner[1] * down]) as Quad;
}

export function CropStage({ photo, stage, outline, onChange, ...shown }: Props): ReactNode {
  const { colours } = useTheme();
  const room = { width: stage.width - 2 * MARGIN, height: stage.height - 2 * MARGIN };
  // Whole points, or the white behind the photo would show as a hairline.
  const fitted = fitInside(photo, room);
  const [width, height] = [fitted.width, fitted.height].map(
    (edge) => Math.max(1, Math.round(edge / 2)) * 2,
  );
  const size = { width, height };
  const left = Math.round((stage.width - width) / 2);
  const top = Math.round((stage.height - height) / 2);

  const atRest = useMemo(() => scaled(outline, width, height), [outline, width, height]);
  const quad = useSharedValue(atRest);
  const held = useSharedValue(NO_HANDLE);
  const grip = useSharedValue({ quad: atRest, x: 0, y: 0 });
  useEffect(() => quad.set(atRest), [quad, atRest]);

  const drag = useMemo(() => {
    // From the first touch, not summed from changes, so that the handle cannot drift off the finger.
    const follow = ({ x, y }: { x: number; y: number }) => {
      'worklet';
      if (held.get() === NO_HANDLE) return;
      const from = grip.get();
      quad.set(moveHandle(from.quad, held.get(), [x - from.x, y - from.y], { width, height }));
    };
    return Gesture.Pan()
      .withTestId('crop')
      .minDistance(0)
      .maxPointers(1)
      .onBegin(({ x, y }) => {
        held.set(handleNear(quad.get(), x - left, y - top));
        grip.set({ quad: quad.get(), x, y });
        if (held.get() !== NO_HANDLE) scheduleOnRN(tapFeedback);
      })
      .onStart(follow)
      .onUpdate(follow)
      .onFinalize(() => {
        const hasMoved = pathAround(quad.get()) !== pathAround(grip.get().quad);
        if (held.get() !== NO_HANDLE && hasMoved) {
          scheduleOnRN(onChange, scaled(quad.get(), 1 / width, 1 / height));
        }
        held.set(NO_HANDLE);
      });
  }, [quad, held, grip, left, top, width, height, onChange]);

  function nudge(handle: number, by: Point) {
    held.set(handle);
    onChange(scaled(moveHandle(atRest, handle, by, size), 1 / width, 1 / height), handle);
  }

  const edge = useAnimatedProps(() => ({ d: pathAround(quad.get()) }));
  const outside = useAnimatedProps(() => ({
    d: `M0 0H${width}V${height}H0Z${pathAround(quad.get())}`,
  }));

  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} style={stage}>
        <View testID="crop-photo" style={[styles.photo, { left, top, width, height }]}>
          <TurnedPhoto {...shown} size={size} />
        </View>
        <Svg
          {...stage}
          viewBox={`${-left} ${-top} ${stage.width} ${stage.height}`}
          aria-hidden
          style={styles.drawing}
        >
          <AnimatedPath
            animatedProps={outside}
            fill={colours.scrim}
            fillRule="evenodd"
            opacity={0.75}
          />
          <AnimatedPath
            animatedProps={edge}
            fill="none"
            stroke={colours.accentLight}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
        <View style={[styles.photo, { left, top, width, height }]}>
          {HANDLE_NAMES.map((name, handle) => (
            <Handle
              key={name}
              {...{ handle, quad, held }}
              place={handleAt(outline, handle)}
              onNudge={nudge}
              onBlur={() => held.get() === handle && held.set(NO_HANDLE)}
            />
          ))}
        </View>
        <Loupe {...shown} {...{ quad, held, size, stage }} origin={[left, top]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  photo: { position: 'absolute' },
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
