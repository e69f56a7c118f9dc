// Every change that a learner can make to notebooks.
import { nameKey, tidySpacing, type Notebook } from '@mistake-journal/shared';
import { newId } from '../../lib/ids';
import type { Journal } from '../../storage/Journal';
import { currentJournal } from '../journal/currentJournal';
import { editQuestions } from '../questions/questionActions';

function notebookNamed(journal: Journal, name: string): Notebook | undefined {
  return journal
    .entries('notebooks')
    .find(({ record }) => !record.deleted && nameKey(record.name) === nameKey(name))?.record;
}

/** A name that is already in use gives that notebook instead of a twin. */
export function createNotebook(name: string): Promise<Notebook> {
  const journal = currentJournal();
  return journal.transact((transaction) => {
    const fields = { id: newId(), name: tidySpacing(name), createdAt: transaction.now };
    return notebookNamed(journal, name) ?? transaction.save('notebooks', fields);
  });
}

export function renameNotebook(id: string, name: string): Promise<Notebook> {
  const journal = currentJournal();
  return journal.transact((transaction) => {
    const twin = notebookNamed(journal, name);
    if (twin && twin.id !== id)
      throw new Error(`You already have a notebook called “${twin.name}”.`);
    return transaction.save('notebooks', { id, name: tidySpacing(name) });
  });
}

/** Its questions are left as they are, so that this cannot undo an edit made elsewhere. */
export function deleteNotebook(id: string): Promise<Notebook> {
  return currentJournal().transact((transaction) =>
    transaction.save('notebooks', { id, deleted: true }),
  );
}

export function addToNotebook(id: string, questionIds: readonly string[]): Promise<void> {
  return editQuestions(questionIds, ({ notebookIds }) =>
    notebookIds.includes(id) ? {} : { notebookIds: [...notebookIds, id] },
  );
}

export function removeFromNotebook(id: string, questionIds: readonly string[]): Promise<void> {
  return editQuestions(questionIds, ({ notebookIds }) =>
    notebookIds.includes(id) ? { notebookIds: notebookIds.filter((other) => other !== id) } : {},
  );
}
