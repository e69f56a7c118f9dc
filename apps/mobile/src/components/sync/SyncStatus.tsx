// One quiet line on how sync stands. It speaks up only when the learner can do something.
import { counted } from '@mistake-journal/shared';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../features/account/useAccount';
import type { SyncStatus as Status } from '../../features/sync/SyncEngine';
import { useFocusedSelector } from '../../store/hooks';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Banner } from '../Banner';
import { fill } from '../layout';
import { Hint } from '../Text';
import { TextButton } from '../TextButton';

function describe({ stage, waiting, refused }: Status): [LucideIcon, string] {
  const kept = waiting ? ` · ${counted(waiting, 'change')} saved on this device` : '';
  switch (stage) {
    case 'offline':
      return [CloudOff, `Offline${kept}`];
    case 'failing':
      return [CloudAlert, `Trying to sync${kept}`];
    case 'synced':
      return [CloudCheck, refused ? 'Everything else is synced' : 'Synced'];
    default:
      return [RefreshCw, 'Syncing…'];
  }
}

export function SyncStatus(): ReactNode {
  const { colours } = useTheme();
  const styles = useStyles();
  const account = useAccount();
  const status = useFocusedSelector((state) => state.sync);
  const [Icon, words] = describe(status);
  const { refused, problem, isClockWrong } = status;
  const trouble = refused
    ? `The server refused ${counted(refused, 'change')}. Nothing is lost on this device.`
    : problem;
  return (
    <>
      <View style={styles.line}>
        <Icon size={16} color={colours.textSoft} />
        <Hint style={fill}>{words}</Hint>
      </View>
      {trouble !== undefined && (
        <Banner icon={CloudAlert} message={trouble}>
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
