// Draws an image's covers over it. The image's own pixels are never changed.
import { coverShape } from '@mistake-journal/scanner';
import type { Cover, Size } from '@mistake-journal/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { untouchable } from '../layout';

interface Props {
  covers: readonly Cover[];
  size: Size;
  colour: string;
}

export function CoverShapes({ covers, size, colour }: Props): ReactNode {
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
