// The two soft lights behind every screen.
import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../theme/useTheme';

const LIGHTS = [
  { cx: 100, cy: 28, r: 62 },
  { cx: 0, cy: 82, r: 62 },
];

export const Ground = memo(function Ground(): ReactNode {
  const { glow } = useTheme().colours;
  const id = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          {LIGHTS.map((light, index) => (
            <RadialGradient key={index} id={id + index} {...light} gradientUnits="userSpaceOnUse">
              <Stop offset={0} stopColor={glow[index].colour} stopOpacity={glow[index].opacity} />
              <Stop offset={1} stopColor={glow[index].colour} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {LIGHTS.map((_, index) => (
          <Rect key={index} width={100} height={100} fill={`url(#${id}${index})`} />
        ))}
      </Svg>
    </View>
  );
});
