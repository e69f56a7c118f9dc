// Asks before something that cannot be undone. `Alert.alert` would do nothing on the web.
import type { ReactNode } from 'react';
import { RaisedButton } from './RaisedButton';
import { Sheet } from './Sheet';
import { TaskButton } from './TaskButton';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  busy?: boolean;
  /** If it fails, the sheet shows the problem. */
  onConfirm: () => unknown;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmSheet(props: Props): ReactNode {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', busy, onConfirm, onCancel } = props;
  return (
    <Sheet title={title} onClose={onCancel}>
      <Text tone="soft">{message}</Text>
      {props.children}
      <TaskButton label={confirmLabel} tone="rose" busy={busy} onPress={onConfirm} />
      <RaisedButton label={cancelLabel} tone="plain" onPress={onCancel} />
    </Sheet>
  );
}
