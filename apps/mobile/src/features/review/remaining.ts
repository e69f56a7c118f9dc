// What is left of a sitting, now that other devices, other sittings and the settings may have moved.
import { isDue, isNew, isPassed, placesForNew, type Moment } from '@mistake-journal/shared';
import type { State } from '../../store/hooks';
import { selectLogs, selectQuestion, selectSettings } from '../journal/selectors';
import { selectIsLive, selectSitting } from './selectors';
import { comingBack, countAfter, nextToDo, type Sitting, type Step } from './sitting';

/** The plan's questions without those that were reviewed elsewhere, retired or over the limit. */
function stillPlanned(state: State, { plan, progress }: Sitting, moment: Moment): string[] {
  const taken = new Set(progress.steps.map((step) => step.questionId));
  const { dailyLimit } = selectSettings(state);
  let places = plan.isToday ? placesForNew(state.journal.questions.rows, moment, dailyLimit) : 0;
  return plan.questionIds.filter((id) => {
    const question = selectQuestion(state, id);
    // A deleted one is passed over, and keeps its place in case it is brought back.
    if (!question || taken.has(id)) return true;
    const { srs, retired } = question;
    const repsWhenAsked = plan.asked?.[id];
    if (retired && plan.examId) return false;
    if (repsWhenAsked !== undefined) return srs.reps <= repsWhenAsked || isDue(srs, moment);
    if (!plan.isToday) return true;
    return !retired && (isNew(srs) ? (places -= 1) >= 0 : isDue(srs, moment));
  });
}

/** A missed question that has been passed elsewhere since need not come back. */
function stillComingBack(state: State, steps: readonly Step[]): readonly Step[] {
  const returning = new Set(comingBack(steps).map(({ questionId }) => questionId));
  const isSettled = ({ questionId, logId, backAt }: Step): boolean => {
    const srs = backAt && returning.has(questionId) && selectQuestion(state, questionId)?.srs;
    if (!srs || !isPassed(srs)) return false;
    const missedAt = selectLogs(state, questionId).find(({ id }) => id === logId)?.at;
    return (srs.lastReviewedAt ?? 0) > (missedAt ?? Infinity);
  };
  if (!steps.some(isSettled)) return steps;
  return steps.map((step) => (isSettled(step) ? { ...step, backAt: undefined } : step));
}

export interface Remaining extends Sitting {
  /** The question to show: the current one, if that is still to be done. */
  currentId?: string;
}

/** The plan and the progress stay the same objects unless something has dropped out of them. */
export function remainingOf(state: State, sitting: Sitting, moment: Moment): Remaining {
  const questionIds = stillPlanned(state, sitting, moment);
  const steps = stillComingBack(state, sitting.progress.steps);
  const isWhole = questionIds.length === sitting.plan.questionIds.length;
  const plan = isWhole ? sitting.plan : { ...sitting.plan, questionIds };
  const progress =
    steps === sitting.progress.steps ? sitting.progress : { ...sitting.progress, steps };
  const shownId = progress.turn?.questionId;
  if (!shownId) return { plan, progress };

  const isLive = selectIsLive(state);
  const isBackIn = (some: readonly Step[]): boolean =>
    comingBack(some).some(({ questionId }) => questionId === shownId);
  const hasSettled = isBackIn(sitting.progress.steps) && !isBackIn(steps);
  const stays = isLive(shownId) && questionIds.includes(shownId) && !hasSettled;
  return { plan, progress, currentId: stays ? shownId : nextToDo(plan, steps, moment.now, isLive) };
}

/** Whether it was left part-way, with something in it to come back to. */
export function wasBegun(state: State, { progress: { turn, steps } }: Sitting): boolean {
  if (!turn) return false;
  return Boolean(turn.isRevealed || state.review.attempts[turn.questionId] || steps.length);
}

export function selectAllSittings(state: State): Sitting[] {
  return [selectSitting(state) ?? [], state.review.waiting].flat();
}

export interface Unfinished {
  id: string;
  number: number;
  total: number;
}

/** The sitting that Today continues: the latest, but a longer one before a single question. */
export function selectUnfinished(state: State, moment: Moment): Unfinished | undefined {
  const isLive = selectIsLive(state);
  const unfinished = selectAllSittings(state).flatMap((sitting): Unfinished | [] => {
    if (!wasBegun(state, sitting)) return [];
    const { plan, progress, currentId } = remainingOf(state, sitting, moment);
    if (!currentId) return [];
    const steps = progress.steps.filter((step) => isLive(step.questionId));
    const planned = new Set(plan.questionIds.filter(isLive));
    const number = steps.length + 1;
    return {
      id: plan.id,
      number,
      total: number + countAfter(currentId, planned, steps, moment.now),
    };
  });
  return unfinished.find(({ total }) => total > 1) ?? unfinished.at(0);
}
