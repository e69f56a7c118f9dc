import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { TroubleScreen } from '../src/components/shell/TroubleScreen';
import { Themed } from '../src/theme/useTheme';

export { AppRoot as default } from '../src/components/shell/AppRoot';

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Themed>
      <TroubleScreen
        title="Something went wrong"
        message={`Your journal is safe. The cause: ${error.message}`}
        onRetry={() => void retry()}
      />
    </Themed>
  );
}
