// The base of every control: it has a role, and shows when it is pressed or off.
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { usePress, type PressProps } from './taps';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'>, PressProps {
  style?: StyleProp<ViewStyle>;
}

export function Tappable(props: TappableProps): ReactNode {
  const { role = 'button', style, onPress, repeats, disabled, ...rest } = props;
  const { press, isRunning } = usePress({ onPress, repeats });
  // react-native-web answers the space bar only on buttons.
  const spaceBar = role !== 'button' && {
    onKeyDown(event: { key?: string; preventDefault(): void }) {
      if (event.key !== ' ' || disabled) return;
      event.preventDefault();
      press();
    },
  };
  return (
    <Pressable
      role={role}
      disabled={disabled || isRunning}
      onPress={press}
      {...spaceBar}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }, disabled && { opacity: 0.4 }]}
      {...rest}
    />
  );
}
