// Reads the review session. Questions that were deleted in the meantime are left out everywhere.
import { createSelector } from '@reduxjs/toolkit';
import type { State } from '../../store/hooks';
import { rowOf } from '../journal/table';
import { EMPTY_DRAFT, stillToDo } from './session';
import type { Draft, Plan, Progress, Step, Turn } from './session';

export const selectPlan = (state: State): Plan | undefined => state.review.plan;

export const selectProgress = (state: State): Progress | undefined => state.review.progress;

export const selectTurn = (state: State): Turn | undefined => state.review.progress?.turn;

export const selectDraft = (state: State, questionId: string): Draft =>
  state.review.drafts[questionId] ?? EMPTY_DRAFT;

export const selectIsLive = createSelector(
  [(state: State) => state.journal.questions],
  (questions) => (id: string) => rowOf(questions, id)?.deleted === false,
);

export const selectSteps = createSelector([selectProgress, selectIsLive], (progress, isLive) =>
  (progress?.steps ?? []).filter((step: Step) => isLive(step.questionId)),
);

/** Where the current question stands in the session, counted from 1, and which one follows it. */
export const selectPlace = createSelector(
  [selectPlan, selectSteps, selectTurn, selectIsLive, (_: State, now: number) => now],
  (plan, steps, turn, isLive, now): { number: number; total: number; nextId?: string } => {
    const toDo = plan ? stillToDo(plan, steps, now) : [];
    const after = toDo.filter((id) => id !== turn?.questionId && isLive(id));
    const number = steps.length + 1;
    return { number, total: number + after.length, nextId: after[0] };
  },
);

/** Whether a session was left part-way, with something in it to come back to. */
export function selectIsUnfinished(state: State): boolean {
  const turn = selectTurn(state);
  if (!turn) return false;
  return Boolean(
    turn.isRevealed || state.review.drafts[turn.questionId] || selectSteps(state).length,
  );
}
