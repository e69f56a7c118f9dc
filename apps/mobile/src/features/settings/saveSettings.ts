// Changes the learner's settings, which sync like any other record.
import type { User } from '@mistake-journal/shared';
import type { Journal } from '../../storage/Journal';

export function saveSettings(
  journal: Journal,
  settings: Partial<Pick<User, 'reminderEnabled' | 'reminderTime' | 'dailyLimit' | 'sittingSize'>>,
): Promise<User> {
  return journal.transact((transaction) =>
    transaction.save('users', { ...settings, id: journal.accountId }),
  );
}
