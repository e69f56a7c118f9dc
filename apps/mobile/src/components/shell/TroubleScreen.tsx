// What the app shows when it cannot go on.
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { EmptyState } from '../EmptyState';
import { RaisedButton } from '../RaisedButton';
import { Screen } from '../Screen';

interface Props {
  title: string;
  message: string;
  onRetry: () => void;
}

export function TroubleScreen({ title, message, onRetry }: Props): ReactNode {
  return (
    <Screen title="Mistake Journal">
      <EmptyState icon={LifeBuoy} title={title} message={message}>
        <RaisedButton label="Try again" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
