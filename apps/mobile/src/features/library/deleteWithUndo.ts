// Deletes questions, and offers to take it back.
import { questionTitle, type Question } from '@mistake-journal/shared';
import { showUndoToast } from '../../lib/toast';
import type { Journal } from '../../storage/Journal';
import { deleteQuestions } from '../questions/questionActions';

export async function deleteWithUndo(
  journal: Journal,
  questions: readonly Question[],
): Promise<void> {
  const undo = await deleteQuestions(
    journal,
    questions.map(({ id }) => id),
  );
  const { length, 0: first } = questions;
  const what = length === 1 ? `“${questionTitle(first)}”` : `${length} questions`;
  showUndoToast(`${what} deleted.`, undo);
}
