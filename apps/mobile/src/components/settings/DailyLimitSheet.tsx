// Changes how many new questions Today takes in.
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../features/account/useAccount';
import { saveSettings } from '../../features/settings/saveSettings';
import { Field } from '../Field';
import { RaisedButton } from '../RaisedButton';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { useTask } from '../useTask';

/** NaN for anything but digits, which the schema then refuses in its own words. */
function wholeNumber(typed: string): number {
  const digits = typed.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export function DailyLimitSheet(props: { limit: number; onClose: () => void }): ReactNode {
  const { journal } = useAccount();
  const { limit, onClose } = props;
  const task = useTask();
  const [typed, setTyped] = useState(String(limit));
  const save = (): void =>
    task.run(() => saveSettings(journal, { dailyLimit: wholeNumber(typed) }).then(onClose));
  return (
    <Sheet title="Daily limit" onClose={onClose}>
      <Text tone="soft">
        Today takes in this many questions that you have never reviewed. Those that are due again
        always appear.
      </Text>
      <Field
        label="New questions a day"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
        problem={task.problem}
        inputMode="numeric"
        selectTextOnFocus
        autoFocus
      />
      <RaisedButton label="Save" busy={task.busy} onPress={save} />
    </Sheet>
  );
}
