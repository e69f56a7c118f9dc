import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { ReviewScreen } from '../../src/components/review/ReviewScreen';

// A stroke on the scratch pad must not be taken for iOS's swipe back.
const OPTIONS = { gestureEnabled: false };

export default function ReviewRoute(): ReactNode {
  return (
    <>
      <Stack.Screen options={OPTIONS} />
      <ReviewScreen />
    </>
  );
}
