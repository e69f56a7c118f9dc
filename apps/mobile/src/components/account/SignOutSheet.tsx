// Asks before signing out, and says what has not reached the server.
import { counted } from '@mistake-journal/shared';
import { useEffect, useState, type ReactNode } from 'react';
import { useAccount } from '../../features/account/useAccount';
import { signOut } from '../../features/auth/signOut';
import { countUnsynced } from '../../features/sync/backlog';
import { log } from '../../lib/log';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Banner } from '../Banner';
import { ConfirmSheet } from '../ConfirmSheet';
import { ToggleRow } from '../ToggleRow';
import type { AccountSheetProps } from './LinkDeviceSheet';

/** Undefined until it is known, and null when it cannot be counted. */
function useUnsyncedCount(): number | null | undefined {
  const { journal } = useAccount();
  const waiting = useAppSelector(({ sync }) => sync.waiting);
  const [count, setCount] = useState<number | null>();
  useEffect(() => {
    countUnsynced(journal).then(setCount, (error) => {
      log.warn('Unsynced changes were not counted', error);
      setCount(null);
    });
  }, [journal, waiting]);
  return count;
}

export function SignOutSheet({ account, onClose }: AccountSheetProps): ReactNode {
  const { journal } = useAccount();
  const dispatch = useAppDispatch();
  const unsynced = useUnsyncedCount();
  const [wantsRemoval, setWantsRemoval] = useState(false);
  const erase = wantsRemoval && unsynced === 0;

  async function confirm(): Promise<void> {
    // Another tab may have written since the count was taken.
    if (erase && (await countUnsynced(journal)) > 0) {
      throw new Error('There are new changes to sync first. Try again in a moment.');
    }
    await dispatch(signOut(account, { erase }));
  }

  return (
    <ConfirmSheet
      title="Sign out?"
      message={
        erase
          ? 'Your journal will come back from the server when you sign in again.'
          : 'Your journal stays on this device, out of sight, until you sign in again.'
      }
      confirmLabel={unsynced ? 'Sign out anyway' : 'Sign out'}
      busy={unsynced === undefined}
      onConfirm={confirm}
      onCancel={onClose}
    >
      {unsynced ? (
        <Banner
          message={`${counted(unsynced, 'change')} not yet synced. Syncing carries on when you sign in again on this device.`}
        />
      ) : null}
      {unsynced === 0 && (
        <ToggleRow
          label="Remove it from this device"
          detail="For a shared device. Unfinished drafts and the original photos behind scans go too."
          isOn={wantsRemoval}
          onChange={setWantsRemoval}
        />
      )}
    </ConfirmSheet>
  );
}
