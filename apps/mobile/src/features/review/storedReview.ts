// A sitting as drafts: its plan, its progress and each attempt apart, so that a keystroke writes
// little and two browser tabs keep each other's work.
import { z } from 'zod';
import { logged } from '../../lib/log';
import type { Journal } from '../../storage/Journal';
import type { Thunk } from '../../store/hooks';
import type { DraftStore } from '../drafts/DraftStore';
import { DRAFT_NOTES } from '../drafts/keptDrafts';
import { filesOf } from '../reflection/reflection';
import { reviewChanged, type StoredReview } from './reviewSlice';
import { attemptSchema, planSchema, progressSchema } from './sitting';

const PLANS = 'plans/';
const PROGRESS = 'progress/';
const ATTEMPTS = 'attempts/';

/** Format 1 kept one sitting, in `review/plan`, `review/progress` and `review/draft/<question>`. */
async function moveFormat1Note(journal: Journal, old: string): Promise<void> {
  const draft = await journal.readNote(old, z.unknown());
  if (!draft) return;
  let name = old.replace('review/draft/', ATTEMPTS);
  if (old === 'review/plan') name = PLANS + planSchema.parse(draft).id;
  if (old === 'review/progress') name = PROGRESS + progressSchema.parse(draft).planId;
  // A move that was cut short must not write over newer work.
  if (!(await journal.readNoteText(DRAFT_NOTES + name)))
    await journal.writeNote(DRAFT_NOTES + name, { draft, files: [], touchedAt: 0 });
  await journal.writeNote(old, undefined);
}

/** Every attempt and every sitting, the one that was worked on last first. */
export async function readReview(
  drafts: DraftStore,
): Promise<Pick<StoredReview, 'waiting' | 'attempts'>> {
  for (const old of await drafts.journal.noteNames('review/'))
    await moveFormat1Note(drafts.journal, old).catch(logged('An older review could not be moved'));
  const [plans, progresses, attempts] = await Promise.all([
    drafts.read(PLANS, planSchema),
    drafts.read(PROGRESS, progressSchema),
    drafts.read(ATTEMPTS, attemptSchema),
  ]);
  const sittings = progresses.flatMap(({ id, draft: progress }) => {
    const plan = plans.find((kept) => kept.id === id)?.draft;
    return plan ? { plan, progress } : [];
  });
  const byQuestion = Object.fromEntries(attempts.map(({ id, draft }) => [id, draft]));
  return { waiting: sittings, attempts: byQuestion };
}

const sittingIds = ({ plan, waiting }: StoredReview): string[] =>
  [plan, ...waiting.map((sitting) => sitting.plan)].flatMap((each) => each?.id ?? []);

/** Shows a change at once and stores it. `attempts` holds only the ones that change. */
export const changeReview =
  (change: Partial<StoredReview>): Thunk =>
  (dispatch, getState, { account }) => {
    const keep = (name: string, draft?: object, files: string[] = []): void =>
      void account.drafts.keep(name, draft && { draft, files });
    const before = getState().review;
    dispatch(reviewChanged({ ...change, attempts: { ...before.attempts, ...change.attempts } }));

    for (const [id, attempt] of Object.entries(change.attempts ?? {}))
      keep(ATTEMPTS + id, attempt, attempt && filesOf(attempt.reflection));
    if (change.plan) keep(PLANS + change.plan.id, change.plan);
    if (change.progress) keep(PROGRESS + change.progress.planId, change.progress);
    // A sitting that has ended or been replaced.
    const kept = sittingIds(getState().review);
    for (const id of sittingIds(before).filter((other) => !kept.includes(other)))
      for (const folder of [PLANS, PROGRESS]) keep(folder + id, undefined);
  };
