import type { ReactNode } from 'react';
import { CaptureScreen } from '../../src/components/capture/CaptureScreen';
import { NoSwipeBack } from '../../src/components/shell/NoSwipeBack';

export default function CameraRoute(): ReactNode {
  return (
    <NoSwipeBack>
      <CaptureScreen />
    </NoSwipeBack>
  );
}
