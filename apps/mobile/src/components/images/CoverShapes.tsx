// Draws an image's covers over it. The image's own pixels are never changed.
import { coverShape } from '@mistake-journal/scanner';
import type { Cover, Size } from '@mistake-journal/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { untouchable } from '../layout';

export function CoverShapes({ covers, size }: { covers: readonly Cover[]; size: Size }): ReactNode {
  const { cover: colour } = useTheme().colours;
  const { width, height } = size;
  return (
    <View testID="covers" aria-hidden style={[StyleSheet.absoluteFill, untouchable]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} preserveAspectRatio="none">
        {covers.map((cover, index) => {
          const { path, lineWidth, isFilled } = coverShape(cover, size);
          return (
            <Path
              key={index}
              d={path}
              fill={isFilled ? colour : 'none'}
              stroke={colour}
              strokeWidth={lineWidth}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          );
        })}
      </Svg>
    </View>
  );
}
