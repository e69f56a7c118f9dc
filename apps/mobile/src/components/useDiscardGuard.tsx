// Asks before an editor closes on changes that are not saved.
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

interface Options {
  isChanged: boolean;
  /** What stays if the changes go. */
  message: string;
  onClose: () => void;
  onDiscard?: () => unknown;
}

export function useDiscardGuard(options: Options): { leave(): void; question: ReactNode } {
  const { isChanged, message, onClose, onDiscard = onClose } = options;
  const [isAsking, setAsking] = useState(false);
  const question = isAsking && (
    <ConfirmSheet
      title="Discard your changes?"
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onCancel={() => setAsking(false)}
    />
  );
  return { leave: isChanged ? () => setAsking(true) : onClose, question };
}
