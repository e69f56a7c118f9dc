import type { ReactNode } from 'react';
import { ReviewScreen } from '../../src/components/review/ReviewScreen';
import { NoSwipeBack } from '../../src/components/shell/NoSwipeBack';

export default function ReviewRoute(): ReactNode {
  return (
    <NoSwipeBack>
      <ReviewScreen />
    </NoSwipeBack>
  );
}
