// Reads the review sitting. Questions that were deleted in the meantime are left out everywhere.
import { countsInPractice, type Grade, type Moment, type Question } from '@mistake-journal/shared';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { State } from '../../store/hooks';
import { shallowEqual } from 'react-redux';
import { selectLogs, selectQuestion } from '../journal/selectors';
import { rowOf } from '../journal/table';
import { countAfter, EMPTY_ATTEMPT, isPractice, nextToDo } from './sitting';
import type { Attempt, Plan, Progress, Sitting, Step, Turn } from './sitting';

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
    return { number, total: number + countAfter(turn.questionId, planned, steps, now), nextId };
  },
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export function selectSitting({ review: { plan, progress } }: State): Sitting | undefined {
  return plan && progress && { plan, progress };
}

/** Whether the grade would leave the schedule alone. */
export function selectIsPracticeGrade(state: State, grade: Grade, moment: Moment): boolean {
  const progress = selectProgress(state);
  const question = selectTurnQuestion(state);
  if (!progress || !question || !isPractice(progress, question.srs, moment)) return false;
  const shown = { ...moment, now: progress.turn?.shownAt ?? moment.now };
  return !countsInPractice(grade, selectLogs(state, question.id), shown);
}
