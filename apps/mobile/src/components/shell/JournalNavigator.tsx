// The signed-in screens, and the work that runs behind them while a journal is open.
import { Stack } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { AccountContext } from '../../features/account/useAccount';
import { useSourceSweep } from '../../features/drafts/useSourceSweep';
import { loadLogs, openedAccount } from '../../features/account/accountActions';
import { hideWriting } from '../../features/hiding/hideWriting';
import { readPrint } from '../../features/images/readPrint';
import { useImageChores } from '../../features/images/useImageChores';
import { useReminders } from '../../features/reminders/useReminders';
import { restoreSitting } from '../../features/review/sittings';
import { useSync } from '../../features/sync/useSync';
import { hideToast, shownToast } from '../../lib/toast';
import { useAppDispatch } from '../../store/hooks';
import { useStackOptions } from './useStackOptions';

const IMAGE_CHORES = [hideWriting, readPrint];

/** Apart from the navigator, so that what these hooks watch never redraws the screens. */
function BackgroundWork(): ReactNode {
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(loadLogs()), [dispatch]);
  useEffect(() => void dispatch(restoreSitting()), [dispatch]);
  // A toast's action cannot work once the journal has closed.
  useEffect(() => () => void (shownToast.get()?.action && hideToast()), []);
  useSync();
  useReminders();
  useSourceSweep();
  useImageChores(IMAGE_CHORES);
  return null;
}

export function JournalNavigator(): ReactNode {
  const dispatch = useAppDispatch();
  const [account] = useState(() => dispatch(openedAccount()));
  return (
    <AccountContext value={account}>
      <Stack screenOptions={useStackOptions()} />
      <BackgroundWork />
    </AccountContext>
  );
}
