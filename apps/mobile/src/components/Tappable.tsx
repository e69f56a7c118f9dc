// The base of every control: it has a role, and shows when it is pressed or off.
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function Tappable({ role = 'button', style, ...rest }: TappableProps): ReactNode {
  // react-native-web answers the space bar only on buttons.
  const spaceBar = role !== 'button' && {
    onKeyDown(event: { key?: string; preventDefault(): void }) {
      if (event.key !== ' ' || rest.disabled) return;
      event.preventDefault();
      rest.onPress();
    },
  };
  return (
    <Pressable
      role={role}
      {...spaceBar}
      style={({ pressed }) => [
        style,
        pressed && { opacity: 0.6 },
        rest.disabled && { opacity: 0.4 },
      ]}
      {...rest}
    />
  );
}
