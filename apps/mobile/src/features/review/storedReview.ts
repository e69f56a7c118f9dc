// Keeps the session and its drafts in the journal's notes, so that they survive the app being killed.
import type { Journal } from '../../storage/Journal';
import { showProblem } from '../../lib/toast';
import type { Thunk } from '../../store/hooks';
import { currentJournal } from '../journal/currentJournal';
import { reviewChanged, type StoredReview } from './reviewSlice';
import type { Draft, Plan, Progress } from './session';

const PLAN = 'review/plan';
const PROGRESS = 'review/progress';
// A note each, so that a keystroke writes little and two browser tabs keep each other's drafts.
const DRAFT = 'review/draft/';

export async function readReview(journal: Journal): Promise<StoredReview> {
  const [plan, progress, names] = await Promise.all([
    journal.readNote<Plan>(PLAN),
    journal.readNote<Progress>(PROGRESS),
    journal.noteNames(DRAFT),
  ]);
  const drafts = await Promise.all(
    names.map(async (name) => [name.slice(DRAFT.length), await journal.readNote<Draft>(name)]),
  );
  return {
    drafts: Object.fromEntries(drafts),
    ...(plan && { plan, progress: progress?.planId === plan.id ? progress : undefined }),
  };
}

/** Shows a change at once and stores it. `drafts` holds only the ones that change. */
export const changeReview =
  (change: Partial<StoredReview>): Thunk =>
  (dispatch, getState) => {
    const notes = Object.entries(change.drafts ?? {}).map(([id, draft]): [string, unknown] => [
      DRAFT + id,
      draft,
    ]);
    if ('plan' in change) notes.push([PLAN, change.plan]);
    if ('progress' in change) notes.push([PROGRESS, change.progress]);
    const drafts = { ...getState().review.drafts, ...change.drafts };
    dispatch(reviewChanged({ ...change, drafts }));
    const journal = currentJournal();
    Promise.all(notes.map(([name, value]) => journal.writeNote(name, value))).catch(showProblem);
  };
