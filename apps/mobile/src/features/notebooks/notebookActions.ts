// Every change that a learner can make to notebooks.
import { nameKey, tidySpacing, type Notebook } from '@mistake-journal/shared';
import { newId } from '../../lib/ids';
import type { Journal } from '../../storage/Journal';
import { editQuestions } from '../questions/questionActions';

function notebookNamed(journal: Journal, name: string): Notebook | undefined {
  return journal
    .entries('notebooks')
    .find(({ record }) => !record.deleted && nameKey(record.name) === nameKey(name))?.record;
}

/** A name that is already in use gives that notebook instead of a twin. */
export function createNotebook(journal: Journal, name: string): Promise<Notebook> {
  return journal.transact((transaction) => {
    const fields = { id: newId(), name: tidySpacing(name), createdAt: transaction.now };
    return notebookNamed(journal, name) ?? transaction.save('notebooks', fields);
  });
}

export function renameNotebook(journal: Journal, id: string, name: string): Promise<Notebook> {
  return journal.transact((transaction) => {
    const twin = notebookNamed(journal, name);
    if (twin && twin.id !== id)
      throw new Error(`You already have a notebook called “${twin.name}”.`);
    return transaction.save('notebooks', { id, name: tidySpacing(name) });
  });
}

/** Its questions are left as they are, so that this cannot undo an edit made elsewhere. */
export function deleteNotebook(journal: Journal, id: string): Promise<Notebook> {
  return journal.transact((transaction) => transaction.save('notebooks', { id, deleted: true }));
}

export function addToNotebook(
  journal: Journal,
  id: string,
  questionIds: readonly string[],
): Promise<void> {
  return editQuestions(journal, questionIds, ({ notebookIds }) =>
    notebookIds.includes(id) ? {} : { notebookIds: [...notebookIds, id] },
  );
}

export function removeFromNotebook(
  journal: Journal,
  id: string,
  questionIds: readonly string[],
): Promise<void> {
  return editQuestions(journal, questionIds, ({ notebookIds }) =>
    notebookIds.includes(id) ? { notebookIds: notebookIds.filter((other) => other !== id) } : {},
  );
}
