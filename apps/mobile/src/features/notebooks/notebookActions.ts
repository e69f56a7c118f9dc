// Every change that a learner can make to notebooks.
import { nameKey, tidySpacing, type Notebook } from '@mistake-journal/shared';
import { newId } from '../../lib/ids';
import { currentJournal } from '../journal/currentJournal';

/** A name that is already in use gives that notebook instead of a twin. */
export function createNotebook(name: string): Promise<Notebook> {
  const journal = currentJournal();
  return journal.transact((transaction) => {
    const twin = journal
      .entries('notebooks')
      .find(({ record }) => !record.deleted && nameKey(record.name) === nameKey(name));
    const fields = { id: newId(), name: tidySpacing(name), createdAt: transaction.now };
    return twin?.record ?? transaction.save('notebooks', fields);
  });
}
