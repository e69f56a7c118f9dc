// Draws an image's covers over it. The image's own pixels are never changed.
import type { Cover, Size } from '@mistake-journal/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';

// An area's outline is stroked too, which rounds its corners without uncovering anything.
const AREA_ROUNDING = 0.008;

export function CoverShapes({ covers, size }: { covers: readonly Cover[]; size: Size }): ReactNode {
  const { cover: colour } = useTheme().colours;
  const { width, height } = size;
  return (
    <View testID="covers" aria-hidden style={[StyleSheet.absoluteFill, styles.untouchable]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} preserveAspectRatio="none">
        {covers.map((cover, index) => {
          const points = cover.points.map(([x, y]) => `${x * width} ${y * height}`);
          const isArea = cover.kind === 'area';
          return (
            <Path
              key={index}
              d={`M${points[0]}L${points.join('L')}${isArea ? 'Z' : ''}`}
              fill={isArea ? colour : 'none'}
              stroke={colour}
              strokeWidth={(isArea ? AREA_ROUNDING : cover.width) * Math.max(width, height)}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
