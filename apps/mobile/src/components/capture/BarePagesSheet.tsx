// Asks before a save leaves out the pages on which nothing was boxed.
import type { ReactNode } from 'react';
import { RaisedButton } from '../RaisedButton';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

interface Props {
  /** Counted from 1. */
  numbers: number[];
  onSave: () => void;
  onShowPage: (index: number) => void;
  onClose: () => void;
}

export function BarePagesSheet({ numbers, onSave, onShowPage, onClose }: Props): ReactNode {
  const [first] = numbers;
  const isOne = numbers.length === 1;

  function showFirst(): void {
    onShowPage(first - 1);
    onClose();
  }

  return (
    <Sheet
      title={`Nothing picked on ${isOne ? 'page' : 'pages'} ${numbers.join(', ')}`}
      onClose={onClose}
    >
      <Text tone="soft">Only what is in a box is saved.</Text>
      <RaisedButton label={`Save without ${isOne ? 'it' : 'them'}`} onPress={onSave} />
      <RaisedButton label={`Go to page ${first}`} tone="plain" onPress={showFirst} />
    </Sheet>
  );
}
