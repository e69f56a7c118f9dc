// Draws strokes over the view that it lies in.
import type { Working } from '@mistake-journal/shared';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { INK_WIDTH, pathOf, type InkPoint } from '../../features/review/ink';
import { untouchable } from '../layout';

/** In points, however large the surface is drawn. */
const NIB = 2.4;

/** In the surface's own units. */
export interface InkView {
  left: number;
  top: number;
  width: number;
  height: number;
}

// A view box with next to no height is scaled by the width alone.
const BY_WIDTH: InkView = { left: 0, top: 0, width: INK_WIDTH, height: 1 };

const Line = memo(function Line({ points }: { points: readonly InkPoint[] }): ReactNode {
  return <Path testID="stroke" d={pathOf(points)} vectorEffect="non-scaling-stroke" />;
});

interface Props {
  strokes: Working;
  /** The stroke under way. */
  wet?: InkPoint[];
  colour: string;
  /** The part of the surface to fit into the view. By default only the width is fitted. */
  view?: InkView;
}

export function Ink({ strokes, wet, colour, view = BY_WIDTH }: Props): ReactNode {
  if (!strokes.length && !wet) return null;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, untouchable]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${view.left} ${view.top} ${view.width} ${view.height}`}
        preserveAspectRatio="xMinYMin meet"
      >
        <G
          fill="none"
          stroke={colour}
          strokeWidth={NIB}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {strokes.map((points, index) => (
            <Line key={index} points={points} />
          ))}
          {wet && <Line points={wet} />}
        </G>
      </Svg>
    </View>
  );
}
