// Draws the strokes of one surface, and collects new ones from a finger, a pen or a mouse.
import { memo, useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import Svg, { G, Path } from 'react-native-svg';
import { shallowEqual } from 'react-redux';
import { addStroke } from '../../features/review/attemptActions';
import { INK_WIDTH, pathOf, type InkPoint, type Stroke } from '../../features/review/ink';
import { selectAttempt } from '../../features/review/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { untouchable } from '../layout';

const NIB = 7;
// A view box with next to no height is scaled by the width alone.
const BY_WIDTH = { top: 0, height: 1 };

export function useStrokes(questionId: string, surface: string): Stroke[] {
  return useAppSelector(
    (state) => selectAttempt(state, questionId).ink.filter((stroke) => stroke.surface === surface),
    shallowEqual,
  );
}

export interface Pen {
  gesture: PanGesture;
  /** The stroke under way. */
  wet?: InkPoint[];
}

export interface Touch {
  x: number;
  y: number;
}

/** `locate` turns a touch into fractions of the surface's width. */
export function usePen(questionId: string, surface: string, locate: (touch: Touch) => Touch): Pen {
  const dispatch = useAppDispatch();
  // Touches become ink only when drawn or stored, as a stroke can begin before its surface is measured.
  const [touches, setTouches] = useState<Touch[]>();
  const latest = useRef<Touch[] | undefined>(undefined);
  const inkOf = useCallback(
    (touch: Touch): InkPoint => {
      const { x, y } = locate(touch);
      return [Math.round(x * INK_WIDTH), Math.round(y * INK_WIDTH)];
    },
    [locate],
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
          if (points) dispatch(addStroke(questionId, { surface, points }));
          hold(undefined);
        })
    );
  }, [dispatch, questionId, surface, inkOf]);

  return { gesture, wet: touches?.map(inkOf) };
}

const Line = memo(function Line({ points }: { points: readonly InkPoint[] }): ReactNode {
  return <Path testID="stroke" d={pathOf(points)} />;
});

interface Props {
  strokes: readonly Stroke[];
  wet?: InkPoint[];
  colour: string;
  /** The stretch of the surface to fit into the view. By default only the width is fitted. */
  view?: { top: number; height: number };
}

export function Ink({ strokes, wet, colour, view = BY_WIDTH }: Props): ReactNode {
  if (!strokes.length && !wet) return null;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, untouchable]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 ${view.top} ${INK_WIDTH} ${view.height}`}
        preserveAspectRatio="xMidYMin meet"
      >
        <G
          fill="none"
          stroke={colour}
          strokeWidth={NIB}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {strokes.map(({ points }, index) => (
            <Line key={index} points={points} />
          ))}
          {wet && <Line points={wet} />}
        </G>
      </Svg>
    </View>
  );
}
