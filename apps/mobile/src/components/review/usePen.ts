// The strokes of one surface, and the pen that adds to them: a finger, a stylus or a mouse.
import type { Size, Working } from '@mistake-journal/shared';
import { use, useCallback, useMemo, useRef, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { shallowEqual } from 'react-redux';
import { addStroke } from '../../features/review/attemptActions';
import { INK_WIDTH, thinned, type InkPoint } from '../../features/review/ink';
import { selectAttempt } from '../../features/review/selectors';
import { turnedTouch, type Touch } from '../../lib/turnedTouch';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { IsSideways } from './Sideways';

export function useStrokes(questionId: string, surface: string): Working {
  return useAppSelector(
    (state) =>
      selectAttempt(state, questionId).ink.flatMap((stroke) =>
        stroke.surface === surface ? [stroke.points] : [],
      ),
    shallowEqual,
  );
}

export interface Pen {
  gesture: PanGesture;
  /** The stroke under way. */
  wet?: InkPoint[];
}

/** `locate` turns a touch on a view of that size into fractions of the surface's width. */
export function usePen(
  questionId: string,
  surface: string,
  size: Size,
  locate: (touch: Touch) => Touch,
): Pen {
  const isSideways = use(IsSideways);
  const dispatch = useAppDispatch();
  // Touches become ink only when drawn or stored, as a stroke can begin before its surface is measured.
  const [touches, setTouches] = useState<Touch[]>();
  const latest = useRef<Touch[] | undefined>(undefined);
  const inkOf = useCallback(
    (touch: Touch): InkPoint => {
      const { x, y } = locate(isSideways ? turnedTouch(touch, size) : touch);
      return [Math.round(x * INK_WIDTH), Math.round(y * INK_WIDTH)];
    },
    [locate, isSideways, size],
  );

  const gesture = useMemo(() => {
    const hold = (next?: Touch[]): void => {
      latest.current = next;
      setTouches(next);
    };
    return (
      Gesture.Pan()
        .runOnJS(true)
        .withTestId(`pen ${questionId} ${surface}`)
        // Starts before the scroll view around it can take the touch.
        .minDistance(0)
        .onBegin(({ x, y }) => hold([{ x, y }]))
        // A second finger means a pinch, which leaves no mark.
        .onTouchesDown((event) => void (event.numberOfTouches > 1 && hold(undefined)))
        .onUpdate(({ x, y }) => latest.current && hold([...latest.current, { x, y }]))
        .onFinalize(() => {
          const points = latest.current?.map(inkOf);
          if (points) dispatch(addStroke(questionId, { surface, points: thinned(points) }));
          hold(undefined);
        })
    );
  }, [dispatch, questionId, surface, inkOf]);

  return { gesture, wet: touches?.map(inkOf) };
}
