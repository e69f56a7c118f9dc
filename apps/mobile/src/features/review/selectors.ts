// Reads the review sitting. Questions that were deleted in the meantime are left out everywhere.
import type { Question } from '@mistake-journal/shared';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { State } from '../../store/hooks';
import { shallowEqual } from 'react-redux';
import { selectQuestion } from '../journal/selectors';
import { rowOf } from '../journal/table';
import { countAfter, EMPTY_ATTEMPT, nextToDo } from './sitting';
import type { Attempt, Plan, Progress, Step, Turn } from './sitting';

export const selectPlan = (state: State): Plan | undefined => state.review.plan;

export const selectProgress = (state: State): Progress | undefined => state.review.progress;

export const selectTurn = (state: State): Turn | undefined => state.review.progress?.turn;

export function selectTurnQuestion(state: State): Question | undefined {
  const turn = selectTurn(state);
  return turn && selectQuestion(state, turn.questionId);
}

export const selectAttempt = (state: State, questionId: string): Attempt =>
  state.review.attempts[questionId] ?? EMPTY_ATTEMPT;

export const selectIsLive = createSelector(
  [(state: State) => state.journal.questions],
  (questions) => (id: string) => rowOf(questions, id)?.deleted === false,
);

export const selectSteps = createSelector([selectProgress, selectIsLive], (progress, isLive) =>
  (progress?.steps ?? []).filter((step: Step) => isLive(step.questionId)),
);

/** The same array until a question is deleted or brought back, however many are graded. */
const selectDeletedIds = createSelector(
  [(state: State) => state.journal.questions.rows],
  (rows) => rows.filter((question) => question.deleted).map(({ id }) => id),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

const selectPlanned = createSelector([selectPlan, selectDeletedIds], (plan, deletedIds) => {
  const planned = new Set(plan?.questionIds);
  for (const id of deletedIds) planned.delete(id);
  return planned;
});

/** Where the current question stands in the sitting, counted from 1, and which one follows it. */
export const selectPlace = createSelector(
  [
    selectPlan,
    selectPlanned,
    selectSteps,
    selectTurn,
    selectIsLive,
    (_: State, now: number) => now,
  ],
  (plan, planned, steps, turn, isLive, now): { number: number; total: number; nextId?: string } => {
    const number = steps.length + 1;
    if (!plan || !turn) return { number, total: number };
    const nextId = nextToDo(plan, steps, now, (id) => id !== turn.questionId && isLive(id));
    return { number, total: number + countAfter(turn, planned, steps, now), nextId };
  },
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** Whether a sitting was left part-way, with something in it to come back to. */
export function selectIsUnfinished(state: State): boolean {
  const turn = selectTurn(state);
  if (!turn) return false;
  return Boolean(
    turn.isRevealed || state.review.attempts[turn.questionId] || selectSteps(state).length,
  );
}
