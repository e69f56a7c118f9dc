// A screen that is all about a photo: always dark, and as wide as the device.
import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactNode } from 'react';
import { Themed } from '../theme/useTheme';
import { Screen } from './Screen';

export function PhotoScreen(props: ComponentProps<typeof Screen>): ReactNode {
  return (
    <Themed scheme="dark">
      <StatusBar style="light" />
      <Screen layout="bare" wide plain {...props} />
    </Themed>
  );
}
