// The Settings tab.
import { router } from 'expo-router';
import ClipboardCopy from 'lucide-react-native/icons/clipboard-copy';
import Gauge from 'lucide-react-native/icons/gauge';
import Shapes from 'lucide-react-native/icons/shapes';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { selectSettings } from '../../features/journal/selectors';
import { copyDiagnostics } from '../../features/settings/copyDiagnostics';
import { useAppSelector } from '../../store/hooks';
import { AccountSection } from '../account/AccountSection';
import { BackupSettings } from '../backup/BackupSettings';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Screen } from '../Screen';
import { DailyLimitSheet } from './DailyLimitSheet';
import { ReminderSettings } from './ReminderSettings';

export function SettingsScreen(): ReactNode {
  const { dailyLimit } = useAppSelector(selectSettings);
  const [isLimiting, setLimiting] = useState(false);
  return (
    <Screen title="Settings">
      <ReminderSettings />
      <Card>
        <ListRow
          icon={Gauge}
          label="Daily limit"
          detail="New questions a day"
          value={String(dailyLimit)}
          onPress={() => setLimiting(true)}
        />
        <ListRow
          icon={Shapes}
          tone="amber"
          label="Marks"
          detail="Your icons for questions"
          onPress={() => router.push('/marks')}
        />
        <ListRow
          icon={Trash}
          tone="rose"
          label="Recently deleted"
          detail="Restore a question"
          onPress={() => router.push('/recently-deleted')}
        />
        <ListRow
          icon={ClipboardCopy}
          tone="emerald"
          label="Copy diagnostics"
          detail="Recent errors, with nothing from your journal"
          onPress={copyDiagnostics}
        />
      </Card>
      <BackupSettings />
      <AccountSection />
      {isLimiting && <DailyLimitSheet limit={dailyLimit} onClose={() => setLimiting(false)} />}
    </Screen>
  );
}
