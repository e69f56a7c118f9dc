// Keeps the sitting and its attempts in the journal's notes, so that they survive the app being killed.
import { z } from 'zod';
import type { Journal } from '../../storage/Journal';
import { showProblem } from '../../lib/toast';
import type { Thunk } from '../../store/hooks';
import { currentJournal } from '../journal/currentJournal';
import { reviewChanged, type StoredReview } from './reviewSlice';
import type { Attempt, Plan, Progress } from './sitting';

const PLAN = 'review/plan';
const PROGRESS = 'review/progress';
// A note each, so that a keystroke writes little and two browser tabs keep each other's attempts.
const DRAFT = 'review/draft/';

export async function readReview(journal: Journal): Promise<StoredReview> {
  const [plan, progress, names] = await Promise.all([
    journal.readNote(PLAN, z.custom<Plan>()),
    journal.readNote(PROGRESS, z.custom<Progress>()),
    journal.noteNames(DRAFT),
  ]);
  const attempts = await Promise.all(
    names.map(async (name) => [
      name.slice(DRAFT.length),
      await journal.readNote(name, z.custom<Attempt>()),
    ]),
  );
  return {
    attempts: Object.fromEntries(attempts),
    ...(plan && { plan, progress: progress?.planId === plan.id ? progress : undefined }),
  };
}

/** Shows a change at once and stores it. `attempts` holds only the ones that change. */
export const changeReview =
  (change: Partial<StoredReview>): Thunk =>
  (dispatch, getState) => {
    const notes = Object.entries(change.attempts ?? {}).map(([id, draft]): [string, unknown] => [
      DRAFT + id,
      draft,
    ]);
    if ('plan' in change) notes.push([PLAN, change.plan]);
    if ('progress' in change) notes.push([PROGRESS, change.progress]);
    const attempts = { ...getState().review.attempts, ...change.attempts };
    dispatch(reviewChanged({ ...change, attempts }));
    const journal = currentJournal();
    Promise.all(notes.map(([name, value]) => journal.writeNote(name, value))).catch(showProblem);
  };
