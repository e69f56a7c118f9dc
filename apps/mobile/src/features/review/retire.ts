// Takes mastered questions out of Today, exams and the suggestions, or brings them back.
import { counted } from '@mistake-journal/shared';
import { showUndoToast } from '../../lib/toast';
import type { Journal } from '../../storage/Journal';

/** Resolves with the ids that changed. */
function setRetired(journal: Journal, ids: readonly string[], retired: boolean): Promise<string[]> {
  return journal.transact((transaction) => {
    const changed = ids.filter((id) => {
      const question = transaction.get('questions', id);
      return question?.deleted === false && Boolean(question.retired) !== retired;
    });
    for (const id of changed) transaction.save('questions', { id, retired });
    return changed;
  });
}

/** Says what it did, with an Undo. `alsoUndo` takes back whatever went with it. */
export async function retireWithUndo(
  journal: Journal,
  ids: readonly string[],
  retired = true,
  alsoUndo?: () => Promise<unknown>,
): Promise<void> {
  const changed = await setRetired(journal, ids, retired);
  const what = counted(changed.length, 'question');
  showUndoToast(retired ? `Retired ${what}.` : `Brought back ${what}.`, async () => {
    await setRetired(journal, changed, !retired);
    await alsoUndo?.();
  });
}
