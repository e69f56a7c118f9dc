// Changes the learner's settings, which sync like any other record.
import type { User } from '@mistake-journal/shared';
import { currentJournal } from '../journal/currentJournal';

export function saveSettings(
  settings: Partial<Pick<User, 'reminderEnabled' | 'reminderTime' | 'dailyLimit'>>,
): Promise<User> {
  const journal = currentJournal();
  return journal.transact((transaction) =>
    transaction.save('users', { ...settings, id: journal.accountId }),
  );
}
