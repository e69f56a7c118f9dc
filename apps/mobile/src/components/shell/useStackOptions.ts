// Screens draw their own headers, and the ground shows behind them while they slide.
import type { NativeStackNavigationOptions } from 'expo-router';
import { useTheme } from '../../theme/useTheme';

export function useStackOptions(): NativeStackNavigationOptions {
  return { headerShown: false, contentStyle: { backgroundColor: useTheme().colours.ground } };
}
