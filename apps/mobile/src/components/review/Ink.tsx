// Draws the strokes of one surface, and collects new ones from a finger, a pen or a mouse.
import { memo, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import Svg, { G, Path } from 'react-native-svg';
import { shallowEqual } from 'react-redux';
import { addStroke } from '../../features/review/draftActions';
import { INK_WIDTH, pathOf, type InkPoint, type Stroke } from '../../features/review/ink';
import { selectDraft } from '../../features/review/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

const NIB = 7;

export function useStrokes(questionId: string, surface: string): Stroke[] {
  return useAppSelector(
    (state) => selectDraft(state, questionId).ink.filter((stroke) => stroke.surface === surface),
    shallowEqual,
  );
}

export interface Pen {
  gesture: PanGesture;
  /** The stroke under way. */
  wet?: InkPoint[];
}

/** `locate` turns a touch into fractions of the surface's width. */
export function usePen(
  questionId: string,
  surface: string,
  locate: (x: number, y: number) => [number, number],
): Pen {
  const dispatch = useAppDispatch();
  const [wet, setWet] = useState<InkPoint[]>();
  const points = useRef<InkPoint[] | undefined>(undefined);

  const gesture = useMemo(() => {
    const hold = (next?: InkPoint[]): void => {
      points.current = next;
      setWet(next);
    };
    const pointAt = ({ x, y }: { x: number; y: number }): InkPoint =>
      locate(x, y).map((fraction) => Math.round(fraction * INK_WIDTH)) as InkPoint;
    return (
      Gesture.Pan()
        .runOnJS(true)
        .withTestId(`pen ${surface}`)
        // Starts before the scroll view around it can take the touch.
        .minDistance(0)
        .onBegin((event) => hold([pointAt(event)]))
        // A second finger means a pinch, which leaves no mark.
        .onTouchesDown((event) => void (event.numberOfTouches > 1 && hold(undefined)))
        .onUpdate((event) => points.current && hold([...points.current, pointAt(event)]))
        .onFinalize(() => {
          if (points.current) dispatch(addStroke(questionId, { surface, points: points.current }));
          hold(undefined);
        })
    );
  }, [dispatch, questionId, surface, locate]);

  return { gesture, wet };
}

const Line = memo(function Line({ points }: { points: readonly InkPoint[] }): ReactNode {
  return <Path testID="stroke" d={pathOf(points)} />;
});

interface Props {
  strokes: readonly Stroke[];
  wet?: InkPoint[];
  colour: string;
}

export function Ink({ strokes, wet, colour }: Props): ReactNode {
  if (!strokes.length && !wet) return null;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.untouchable]}>
      {/* A view box with next to no height is scaled by the width alone. */}
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${INK_WIDTH} 1`}
        preserveAspectRatio="xMinYMin meet"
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

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
