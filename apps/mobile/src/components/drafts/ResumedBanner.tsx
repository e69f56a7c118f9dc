// Says that a screen opened on unfinished work, and offers a fresh start.
import History from 'lucide-react-native/icons/history';
import { useState, type ReactNode } from 'react';
import { Banner } from '../Banner';
import { TextButton } from '../TextButton';

export function ResumedBanner({ onRestart }: { onRestart: () => void }): ReactNode {
  const [isShown, setShown] = useState(true);
  return isShown ? (
    <Banner tone="violet" icon={History} message="Here is what you had not saved yet.">
      <TextButton label="Start afresh" onPress={() => onRestart()} />
      <TextButton label="Carry on" onPress={() => setShown(false)} />
    </Banner>
  ) : null;
}
