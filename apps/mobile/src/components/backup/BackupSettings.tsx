// The backup's part of Settings.
import { format } from 'date-fns/format';
import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { selectIsOnDeviceAlone } from '../../features/auth/authSlice';
import { useLastBackup } from '../../features/backup/lastBackup';
import { useAppSelector } from '../../store/hooks';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { useBackupWork } from './useBackupWork';

export function BackupSettings(): ReactNode {
  const isAlone = useAppSelector(selectIsOnDeviceAlone);
  const last = useLastBackup();
  const { startExport, startImport, sheet } = useBackupWork();
  const exported = last?.exportedAt
    ? `Last exported on ${format(last.exportedAt, 'd MMM yyyy')}`
    : 'Not exported yet';
  return (
    <>
      <Text look="subheading">Backup</Text>
      <Card>
        {isAlone && (
          <Text look="small" tone="soft">
            This journal lives on this device alone. Export it now and then, and keep the file
            somewhere else.
          </Text>
        )}
        <ListRow
          icon={Upload}
          label="Export journal"
          detail={last ? exported : ' '}
          onPress={startExport}
        />
        <ListRow
          icon={Download}
          tone="emerald"
          label="Import"
          detail="Add a backup to this journal"
          onPress={startImport}
        />
      </Card>
      {sheet}
    </>
  );
}
