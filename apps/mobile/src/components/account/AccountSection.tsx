// The account's part of Settings.
import type { Tone } from '@mistake-journal/shared';
import type { LucideIcon } from 'lucide-react-native';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorOff from 'lucide-react-native/icons/monitor-off';
import Server from 'lucide-react-native/icons/server';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import Trash from 'lucide-react-native/icons/trash-2';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ComponentType, type ReactNode } from 'react';
import { selectUser } from '../../features/journal/selectors';
import { deleteAccount, signOutOtherDevices } from '../../features/auth/accountApi';
import { isOnDeviceAlone } from '../../features/auth/authSlice';
import { showLapsed } from '../../features/auth/signOut';
import { showToast } from '../../lib/toast';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Card } from '../Card';
import { ConfirmSheet } from '../ConfirmSheet';
import { ListRow } from '../ListRow';
import { RaisedButton } from '../RaisedButton';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { LinkDeviceSheet, type AccountSheetProps } from './LinkDeviceSheet';
import { SignOutSheet } from './SignOutSheet';
import { UnlessSignedOut } from './UnlessSignedOut';

function OtherDevicesSheet({ account, onClose }: AccountSheetProps): ReactNode {
  const dispatch = useAppDispatch();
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
      onConfirm={confirm}
      onCancel={onClose}
    />
  );
}

function DeleteAccountSheet({ account, onClose }: AccountSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <ConfirmSheet
      title="Delete your account?"
      message="Every question, photo and reflection is removed from the server and from your devices. This cannot be undone."
      confirmLabel="Delete everything"
      onConfirm={() => dispatch(deleteAccount(account))}
      onCancel={onClose}
    />
  );
}

function MoveSheet({ account, onClose }: AccountSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <Sheet title="Move to another server" onClose={onClose}>
      <Text tone="soft">
        If your server or account is gone for good, sign in to a new one. Everything on this device
        moves into that account. Photos that this device has not downloaded cannot come along.
      </Text>
      <RaisedButton
        label="Continue"
        onPress={() => dispatch(showLapsed(account, { isMoving: true }))}
      />
    </Sheet>
  );
}

interface Action {
  label: string;
  icon: LucideIcon;
  tone?: Tone;
  Sheet: ComponentType<AccountSheetProps>;
  needsToken?: boolean;
}

const ACTIONS: Action[] = [
  { label: 'Link a device', icon: TabletSmartphone, Sheet: LinkDeviceSheet, needsToken: true },
  { label: 'Move to another server', icon: Server, Sheet: MoveSheet },
  { label: 'Sign out', icon: LogOut, Sheet: SignOutSheet },
  { label: 'Sign out other devices', icon: MonitorOff, Sheet: OtherDevicesSheet, needsToken: true },
  {
    label: 'Delete account',
    icon: Trash,
    tone: 'rose',
    Sheet: DeleteAccountSheet,
    needsToken: true,
  },
];

export function AccountSection(): ReactNode {
  const dispatch = useAppDispatch();
  const auth = useAppSelector((state) => state.auth);
  const name = useAppSelector((state) => selectUser(state)?.displayName);
  const [open, setOpen] = useState<Action>();
  if (auth.stage !== 'signedIn') return null;

  const { account, hasToken } = auth;
  if (isOnDeviceAlone(account)) {
    return (
      <Card>
        <ListRow
          icon={TabletSmartphone}
          label="Sync with my other devices"
          detail="Sign in to a server, and this journal comes along"
          onPress={() => dispatch(showLapsed(account))}
        />
      </Card>
    );
  }
  return (
    <>
      <Text look="subheading">Account</Text>
      <Card>
        <UnlessSignedOut>
          <ListRow
            icon={UserRound}
            tone="emerald"
            label={name ? `Signed in as ${name}` : 'Signed in'}
            detail={account.serverUrl}
          />
        </UnlessSignedOut>
        {ACTIONS.filter(({ needsToken }) => hasToken || !needsToken).map((action) => (
          <ListRow
            key={action.label}
            label={action.label}
            icon={action.icon}
            tone={action.tone}
            onPress={() => setOpen(action)}
          />
        ))}
      </Card>
      {open && <open.Sheet account={account} onClose={() => setOpen(undefined)} />}
    </>
  );
}
