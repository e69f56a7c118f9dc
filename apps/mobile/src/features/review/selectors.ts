// Reads the review session. Questions that were deleted in the meantime are left out everywhere.
import type { ReviewLog } from '@mistake-journal/shared';
import type { State } from '../../store/hooks';
import { selectLogs, selectQuestion } from '../journal/selectors';
import { EMPTY_DRAFT, stillToDo, type Draft, type Step, type Turn } from './session';

export const selectTurn = (state: State): Turn | undefined => state.review.progress?.turn;

export const selectDraft = (state: State, questionId: string): Draft =>
  state.review.drafts[questionId] ?? EMPTY_DRAFT;

export const selectSteps = (state: State): Step[] =>
  (state.review.progress?.steps ?? []).filter((step) => selectQuestion(state, step.questionId));

export const selectLogOf = (state: State, step: Step): ReviewLog | undefined =>
  selectLogs(state, step.questionId).find((log) => log.id === step.logId);

/** What would be left after these steps. */
export function selectToDo(state: State, steps: readonly Step[], now: number): string[] {
  const { plan } = state.review;
  return plan ? stillToDo(plan, steps, now).filter((id) => selectQuestion(state, id)) : [];
}

export interface Place {
  done: number;
  total: number;
  nextId?: string;
}

export function selectPlace(state: State, now: number): Place {
  const steps = selectSteps(state);
  const turn = selectTurn(state);
  const after = selectToDo(state, steps, now).filter((id) => id !== turn?.questionId);
  const done = steps.length;
  return { done, total: done + (turn ? 1 : 0) + after.length, nextId: after[0] };
}
