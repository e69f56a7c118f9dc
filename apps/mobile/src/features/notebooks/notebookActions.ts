// Every change that a learner can make to notebooks.
import { nameKey, tidySpacing, type Notebook } from '@mistake-journal/shared';
import { newId } from '../../lib/ids';
import type { Journal } from '../../storage/Journal';
import { editQuestions } from '../questions/questionActions';

/** The name as it is stored. One that another notebook has is refused. */
function freeName(journal: Journal, name: string, ownId?: string): string {
  const twin = journal
    .entries('notebooks')
    .map(({ record }) => record)
    .find((other) => !other.deleted && other.id !== ownId && nameKey(other.name) === nameKey(name));
  if (twin) throw new Error(`You already have a notebook called “${twin.name}”.`);
  return tidySpacing(name);
}

export function createNotebook(journal: Journal, name: string): Promise<Notebook> {
  return journal.transact((transaction) =>
    transaction.save('notebooks', {
      id: newId(),
      name: freeName(journal, name),
      createdAt: transaction.now,
    }),
  );
}

export function renameNotebook(journal: Journal, id: string, name: string): Promise<Notebook> {
  return journal.transact((transaction) =>
    transaction.save('notebooks', { id, name: freeName(journal, name, id) }),
  );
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
