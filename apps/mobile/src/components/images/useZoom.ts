// Pinch, pan and double-tap zoom for content that lies centred in a viewport. Attach the gestures
// to the viewport and the style to the content.
import type { Size } from '@mistake-journal/shared';
import { useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import {
  Gesture,
  type PanGesture,
  type PinchGesture,
  type TapGesture,
} from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { AnimatedStyle, SharedValue } from 'react-native-reanimated';

const CLOSEST = 6;
const DOUBLE_TAP_SCALE = 2.5;

export interface Zoom {
  scale: SharedValue<number>;
  /** How far the content's centre lies from the viewport's. */
  x: SharedValue<number>;
  y: SharedValue<number>;
  pinch: PinchGesture;
  pan: PanGesture;
  doubleTap: TapGesture;
  style: AnimatedStyle<ViewStyle>;
  /** Zooms about the viewport's centre, for buttons and keys. */
  zoomBy(factor: number): void;
}

export function useZoom(viewport: Size, content: Size): Zoom {
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const lastPinch = useSharedValue(1);
  const lastPan = useSharedValue({ x: 0, y: 0 });
  const { width, height } = viewport;
  const { width: contentWidth, height: contentHeight } = content;

  const controls = useMemo(() => {
    const place = (toScale: number, toX: number, toY: number, glide: boolean): void => {
      'worklet';
      const slackX = Math.max(0, (contentWidth * toScale - width) / 2);
      const slackY = Math.max(0, (contentHeight * toScale - height) / 2);
      const nextX = clamp(toX, -slackX, slackX);
      const nextY = clamp(toY, -slackY, slackY);
      scale.set(glide ? withTiming(toScale) : toScale);
      x.set(glide ? withTiming(nextX) : nextX);
      y.set(glide ? withTiming(nextY) : nextY);
    };
    // The point under the fingers stays under them.
    const zoomAbout = (wanted: number, pointX: number, pointY: number, glide: boolean): void => {
      'worklet';
      const toScale = clamp(wanted, 1, CLOSEST);
      const growth = toScale / scale.get();
      const fromX = pointX - width / 2;
      const fromY = pointY - height / 2;
      place(toScale, fromX + (x.get() - fromX) * growth, fromY + (y.get() - fromY) * growth, glide);
    };
    const pinch = Gesture.Pinch()
      .onStart((event) => {
        lastPinch.set(event.scale);
      })
      .onUpdate((event) => {
        zoomAbout((scale.get() * event.scale) / lastPinch.get(), event.focalX, event.focalY, false);
        lastPinch.set(event.scale);
      });
    const pan = Gesture.Pan()
      .averageTouches(true)
      .onStart(() => {
        lastPan.set({ x: 0, y: 0 });
      })
      .onUpdate(({ translationX, translationY }) => {
        const last = lastPan.get();
        place(scale.get(), x.get() + translationX - last.x, y.get() + translationY - last.y, false);
        lastPan.set({ x: translationX, y: translationY });
      });
    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(24)
      .onEnd((event) => {
        zoomAbout(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE, event.x, event.y, true);
      });
    const zoomBy = (factor: number): void =>
      zoomAbout(scale.get() * factor, width / 2, height / 2, true);
    return { pinch, pan, doubleTap, zoomBy };
  }, [width, height, contentWidth, contentHeight, scale, x, y, lastPinch, lastPan]);

  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: x.value }, { translateY: y.value }, { scale: scale.value }],
  }));

  return { scale, x, y, style, ...controls };
}
