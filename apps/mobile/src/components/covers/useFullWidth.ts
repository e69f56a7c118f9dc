// Opens a page as wide as a small screen, and moves up and down it without a drag, which draws.
import type { Size } from '@mistake-journal/shared';
import { useLayoutEffect, useState } from 'react';
import { clamp, useAnimatedReaction, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useIsTablet } from '../../theme/useTheme';
import type { Zoom } from '../images/useZoom';

/** Less is not worth losing sight of the page's foot for. */
const LEAST_GAIN = 1.1;
/** Of the viewport's height, so that some lines stay in view. */
const STEP = 0.8;

interface FullWidth {
  /** The zoom at which the page opens. */
  scale: number;
  isAtFoot: boolean;
  /** A screenful down, or from the foot back to the top. */
  step(): void;
  onWheel(event: { deltaY: number }): void;
}

export function useFullWidth(
  zoom: Zoom,
  viewport: Size,
  fitted: Size,
  margin: number,
  isWanted: boolean,
): FullWidth {
  const gain = (viewport.width - 2 * margin) / fitted.width;
  const isUpright = !useIsTablet() && viewport.width < 1.5 * viewport.height;
  const scale = isWanted && isUpright && gain >= LEAST_GAIN ? gain : 1;
  const [isAtFoot, setAtFoot] = useState(false);
  const { scale: zoomed, x, y } = zoom;
  const [height, room] = [fitted.height + 2 * margin, viewport.height];
  const slack = (): number => {
    'worklet';
    return Math.max(0, (height * zoomed.get() - room) / 2);
  };

  const isFull = scale > 1;
  useLayoutEffect(() => {
    zoomed.set(scale);
    x.set(0);
    y.set(Math.max(0, (height * scale - room) / 2));
    // eslint-disable-next-line react-hooks/exhaustive-deps -- a banner that comes must not move the page
  }, [isFull, viewport.width]);

  useAnimatedReaction(
    () => y.get() <= 1 - slack(),
    (now, before) => {
      if (now !== before) scheduleOnRN(setAtFoot, now);
    },
  );

  const movedBy = (by: number): number => clamp(y.get() - by, -slack(), slack());
  return {
    scale,
    isAtFoot,
    step: () => y.set(withTiming(isAtFoot ? slack() : movedBy(room * STEP))),
    onWheel: ({ deltaY }) => y.set(movedBy(deltaY)),
  };
}
