// What a learner can do with a version of a question that lost to a later edit.
import { discardVersion, restoreVersion } from '@mistake-journal/shared';
import type { Journal } from '../../storage/Journal';

/** The version that it replaces is kept in its place. */
export function restoreOtherVersion(
  journal: Journal,
  questionId: string,
  editId: string,
): Promise<void> {
  return journal.transact((transaction) => {
    const question = transaction.get('questions', questionId);
    const restored = question && restoreVersion(question, editId);
    if (restored && restored !== question) transaction.save('questions', restored);
  });
}

export function discardOtherVersion(
  journal: Journal,
  questionId: string,
  editId: string,
): Promise<void> {
  return journal.transact((transaction) => {
    const question = transaction.get('questions', questionId);
    if (!question) return;
    transaction.putEntry('questions', { record: discardVersion(question, editId), unsynced: true });
  });
}
