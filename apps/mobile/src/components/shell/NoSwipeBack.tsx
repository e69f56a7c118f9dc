// For screens that are drawn on: iOS would take a stroke to the right for its swipe back.
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

const OPTIONS = { gestureEnabled: false };

export function NoSwipeBack({ children }: { children: ReactNode }): ReactNode {
  return (
    <>
      <Stack.Screen options={OPTIONS} />
      {children}
    </>
  );
}
