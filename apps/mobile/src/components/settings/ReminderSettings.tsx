// The daily reminder: whether, when, and whether this device is able to.
import BellOff from 'lucide-react-native/icons/bell-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useAccount } from '../../features/account/useAccount';
import { selectSettings } from '../../features/journal/selectors';
import { useReminderPermission } from '../../features/reminders/useReminderPermission';
import { saveSettings } from '../../features/settings/saveSettings';
import { showProblem } from '../../lib/toast';
import { useAppSelector } from '../../store/hooks';
import { Banner } from '../Banner';
import { DateTimeInput } from '../DateTimeInput';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { TextButton } from '../TextButton';
import { ToggleRow } from '../ToggleRow';

export function ReminderSettings(): ReactNode {
  const { journal } = useAccount();
  const { reminderEnabled, reminderTime } = useAppSelector(selectSettings);
  const [permission, askPermission] = useReminderPermission();
  const isBlocked = permission === 'denied' || (permission === 'askable' && reminderEnabled);

  // A refusal leaves the setting on, because it is shared with the learner's other devices.
  async function setEnabled(isOn: boolean): Promise<void> {
    if (isOn) await askPermission();
    await saveSettings(journal, { reminderEnabled: isOn });
  }

  return (
    <Card>
      <ToggleRow
        label="Daily reminder"
        detail="Only on days when something is due"
        isOn={reminderEnabled}
        onChange={(isOn) => void setEnabled(isOn).catch(showProblem)}
      />
      <ListRow
        label="Reminder time"
        end={
          <DateTimeInput
            mode="time"
            label="Reminder time"
            value={reminderTime}
            onChange={(time) =>
              void saveSettings(journal, { reminderTime: time }).catch(showProblem)
            }
          />
        }
      />
      {isBlocked && (
        <Banner icon={BellOff} message="Notifications off">
          {permission === 'askable' && (
            <TextButton label="Allow" tone="amber" onPress={() => setEnabled(true)} />
          )}
          <TextButton label="Open settings" tone="amber" onPress={() => Linking.openSettings()} />
        </Banner>
      )}
      {permission === 'unavailable' && (
        <Banner
          icon={Smartphone}
          tone="violet"
          message="Reminders come on your phone. What you choose here applies there."
        />
      )}
    </Card>
  );
}
