// Deletes questions, and offers to take it back.
import { showProblem, showToast } from '../../lib/toast';
import type { Journal } from '../../storage/Journal';
import { deleteQuestions } from '../questions/questionActions';

export async function deleteWithUndo(journal: Journal, ids: readonly string[]): Promise<void> {
  const undo = await deleteQuestions(journal, ids);
  showToast(ids.length === 1 ? 'Question deleted.' : `${ids.length} questions deleted.`, {
    action: { label: 'Undo', onPress: () => void undo().catch(showProblem) },
  });
}
