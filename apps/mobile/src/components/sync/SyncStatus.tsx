// One quiet line on how sync stands. It speaks up only when the learner can do something.
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../features/account/useAccount';
import { describeSync, type SyncStatus as Status } from '../../features/sync/syncStatus';
import { useFocusedSelector } from '../../store/hooks';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Banner } from '../Banner';
import { fill } from '../layout';
import { Hint } from '../Text';
import { TextButton } from '../TextButton';

function iconOf({ stage, refused, awaited }: Status): LucideIcon {
  if (stage === 'offline') return CloudOff;
  if (stage === 'failing' || refused) return CloudAlert;
  return stage === 'synced' && !awaited ? CloudCheck : RefreshCw;
}

export function SyncStatus(): ReactNode {
  const { colours } = useTheme();
  const styles = useStyles();
  const account = useAccount();
  const status = useFocusedSelector((state) => state.sync);
  const Icon = iconOf(status);
  const { problem, isClockWrong } = status;
  return (
    <>
      <View style={styles.line}>
        <Icon size={16} color={colours.textSoft} />
        <Hint style={fill}>{describeSync(status)}</Hint>
      </View>
      {problem !== undefined && (
        <Banner icon={CloudAlert} message={`${problem} Nothing is lost on this device.`}>
          <TextButton label="Retry" tone="amber" onPress={() => account.sync?.retry()} />
        </Banner>
      )}
      {isClockWrong && (
        <Banner icon={Clock} message="This device’s date looks wrong, so Today may be too." />
      )}
    </>
  );
}

const useStyles = themedStyles(({ row, spacing }) => ({
  line: { ...row, gap: spacing.sm, marginTop: -spacing.sm },
}));
