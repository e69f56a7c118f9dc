// Whether this device may show reminders, read again on the way back from the system's settings.
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { reminders } from '../../lib/reminders/reminders';
import type { ReminderPermission } from '../../lib/reminders/reminders.types';
import { showProblem } from '../../lib/toast';

export function useReminderPermission(): [ReminderPermission | undefined, () => Promise<void>] {
  const [permission, setPermission] = useState<ReminderPermission>();
  useEffect(() => {
    const read = (): void => void reminders.permissionState().then(setPermission, showProblem);
    read();
    const appState = AppState.addEventListener('change', read);
    return () => appState.remove();
  }, []);
  return [permission, () => reminders.askPermission().then(setPermission)];
}
