// The account's part of Settings.
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorOff from 'lucide-react-native/icons/monitor-off';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { selectUser } from '../../features/journal/selectors';
import { deleteAccount, signOutOtherDevices } from '../../features/session/accountApi';
import { showLapsed } from '../../features/session/signOut';
import { showToast } from '../../lib/toast';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { themedStyles } from '../../theme/useTheme';
import { Card } from '../Card';
import { ConfirmSheet } from '../ConfirmSheet';
import { ProblemLine } from '../Field';
import { Text } from '../Text';
import { TextButton } from '../TextButton';
import { useTask } from '../useTask';
import { LinkDeviceSheet, type AccountSheetProps } from './LinkDeviceSheet';
import { SignOutSheet } from './SignOutSheet';

function OtherDevicesSheet({ account, onClose }: AccountSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const task = useTask();
  async function confirm(): Promise<void> {
    await dispatch(signOutOtherDevices(account));
    onClose();
    showToast('Your other devices are signed out.');
  }
  return (
    <ConfirmSheet
      title="Sign out other devices?"
      message="They stop syncing until they sign in again. What they already hold stays on them."
      confirmLabel="Sign them out"
      busy={task.busy}
      onConfirm={() => task.run(confirm)}
      onCancel={onClose}
    >
      <ProblemLine problem={task.problem} />
    </ConfirmSheet>
  );
}

function DeleteAccountSheet({ account, onClose }: AccountSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const task = useTask();
  return (
    <ConfirmSheet
      title="Delete your account?"
      message="Every question, photo and reflection is removed from the server and from your devices. This cannot be undone."
      confirmLabel="Delete everything"
      busy={task.busy}
      onConfirm={() => task.run(() => dispatch(deleteAccount(account)))}
      onCancel={onClose}
    >
      <ProblemLine problem={task.problem} />
    </ConfirmSheet>
  );
}

const ACTIONS = [
  { label: 'Link a device', icon: TabletSmartphone, Sheet: LinkDeviceSheet, needsToken: true },
  { label: 'Sign out other devices', icon: MonitorOff, Sheet: OtherDevicesSheet, needsToken: true },
  { label: 'Sign out', icon: LogOut, Sheet: SignOutSheet, needsToken: false },
  {
    label: 'Delete account',
    icon: Trash,
    Sheet: DeleteAccountSheet,
    needsToken: true,
    tone: 'rose' as const,
  },
];

export function AccountSection(): ReactNode {
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const session = useAppSelector((state) => state.session);
  const name = useAppSelector((state) => selectUser(state)?.displayName);
  const [open, setOpen] = useState<(typeof ACTIONS)[number]>();
  if (session.stage !== 'signedIn') return null;

  const { account, hasToken } = session;
  return (
    <>
      <Text look="subheading">Account</Text>
      <Card style={styles.card}>
        <Text look="strong">
          {hasToken ? `Signed in${name ? ` as ${name}` : ''}` : 'Signed out, working offline'}
        </Text>
        <Text look="small" tone="soft" style={styles.server}>
          {account.serverUrl}
        </Text>
        {!hasToken && (
          <TextButton
            label="Sign in"
            icon={LogIn}
            onPress={() => dispatch(showLapsed(account))}
            style={styles.action}
          />
        )}
        {ACTIONS.filter(({ needsToken }) => hasToken || !needsToken).map((action) => (
          <TextButton
            key={action.label}
            label={action.label}
            icon={action.icon}
            tone={action.tone}
            onPress={() => setOpen(action)}
            style={styles.action}
          />
        ))}
      </Card>
      {open && <open.Sheet account={account} onClose={() => setOpen(undefined)} />}
    </>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  card: { gap: 0, paddingBottom: spacing.sm },
  server: { marginBottom: spacing.sm },
  action: { justifyContent: 'flex-start', marginHorizontal: -spacing.sm },
}));
