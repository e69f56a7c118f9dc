// On Today: says when a journal that lives on one device has a month of work that no export holds.
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { useAccount } from '../../features/account/useAccount';
import { selectIsOnDeviceAlone } from '../../features/auth/authSlice';
import { isBackupOverdue, noteBackup, useLastBackup } from '../../features/backup/lastBackup';
import { selectQuestions } from '../../features/journal/selectors';
import { showProblem } from '../../lib/toast';
import { useAppSelector } from '../../store/hooks';
import { Banner } from '../Banner';
import { TextButton } from '../TextButton';
import { useBackupWork } from './useBackupWork';

export function BackupMention({ now }: { now: number }): ReactNode {
  const { journal } = useAccount();
  const last = useLastBackup();
  const isOverdue = useAppSelector(
    (state) =>
      selectIsOnDeviceAlone(state) && !!last && isBackupOverdue(selectQuestions(state), last, now),
  );
  const { startExport, sheet } = useBackupWork();
  const putOff = (): Promise<void> => noteBackup(journal, { putOffAt: now }).catch(showProblem);
  return (
    <>
      {isOverdue && (
        <Banner
          icon={Archive}
          message="Your journal lives on this device alone, and has had no backup for over 30 days."
        >
          <TextButton label="Not now" tone="amber" onPress={putOff} />
          <TextButton label="Export journal" tone="amber" onPress={startExport} />
        </Banner>
      )}
      {sheet}
    </>
  );
}
