// A review sitting as plain values, and the rules for what comes next in one.
import { RETRY_DELAY, startOfToday } from '@mistake-journal/shared';
import type { Moment, Reflection, ReviewLog, SrsState } from '@mistake-journal/shared';
import { EMPTY_REFLECTION } from '../reflection/reflection';
import type { Stroke } from './ink';

/** What a sitting is to cover. It is stored apart, because it is long and a grade leaves it alone. */
export interface Plan {
  id: string;
  questionIds: readonly string[];
  /** Today's list is all due, so it does not offer Practice. */
  isToday?: boolean;
}

/** A question that was graded or, with no log, skipped. */
export interface Step {
  questionId: string;
  logId?: string;
  /** When it rejoins the sitting, after Again. */
  backAt?: number;
  /** Only the latest step keeps its working, for undoing a slip of the thumb. */
  ink?: readonly Stroke[];
}

/** One showing of one question. */
export interface Turn {
  questionId: string;
  /** Chosen beforehand, so that after a crash the log itself tells whether the grade was saved. */
  logId: string;
  isRevealed?: boolean;
  /** The learner's own choice, which overrides the preselection. */
  practice?: boolean;
}

export interface Progress {
  planId: string;
  steps: readonly Step[];
  /** Absent on the end screen. */
  turn?: Turn;
  /** Practice stays on from one question to the next. */
  isPractising?: boolean;
}

/** Work on a question that has no grade yet. It waits for that question, also in a later sitting. */
export interface Attempt {
  reflection: Reflection;
  ink: readonly Stroke[];
  /** An answer that is being added on the spot. */
  answer?: string;
}

export const EMPTY_ATTEMPT: Attempt = { reflection: EMPTY_REFLECTION, ink: [] };

export function stepOf(
  log: Pick<ReviewLog, 'id' | 'questionId' | 'grade' | 'practice' | 'at'>,
): Step {
  const { id, questionId, grade, practice, at } = log;
  const comesBack = grade === 'again' && !practice;
  return { questionId, logId: id, ...(comesBack && { backAt: at + RETRY_DELAY }) };
}

/** The questions whose latest step was Again, the soonest back first. */
export function comingBack(steps: readonly Step[]): { questionId: string; backAt: number }[] {
  const latest = new Map(steps.map((step) => [step.questionId, step.backAt]));
  return [...latest]
    .flatMap(([questionId, backAt]) => (backAt === undefined ? [] : { questionId, backAt }))
    .sort((a, b) => a.backAt - b.backAt);
}

const backBy = (steps: readonly Step[], now: number): string[] =>
  comingBack(steps).flatMap(({ questionId, backAt }) => (backAt <= now ? questionId : []));

/** The first wanted question among those whose ten minutes are up, or else among those not yet seen. */
export function nextToDo(
  plan: Plan,
  steps: readonly Step[],
  now: number,
  isWanted: (questionId: string) => boolean,
): string | undefined {
  const seen = new Set(steps.map((step) => step.questionId));
  return (
    backBy(steps, now).find(isWanted) ??
    plan.questionIds.find((id) => !seen.has(id) && isWanted(id))
  );
}

/** How many questions follow this turn. It walks the steps only, as a plan can hold thousands. */
export function countAfter(
  turn: Turn,
  planned: ReadonlySet<string>,
  steps: readonly Step[],
  now: number,
): number {
  const taken = new Set([turn, ...steps].map(({ questionId }) => questionId));
  const unseen = planned.size - [...taken].filter((id) => planned.has(id)).length;
  return unseen + backBy(steps, now).filter((id) => id !== turn.questionId).length;
}

/** Again is the only grade that leaves the interval at 0. */
export function wasPassedToday(srs: SrsState, { now, timezone }: Moment): boolean {
  return srs.intervalDays > 0 && (srs.lastReviewedAt ?? 0) >= startOfToday(now, timezone);
}

export function isPractice(progress: Progress, srs: SrsState, moment: Moment): boolean {
  return progress.turn?.practice ?? (progress.isPractising || wasPassedToday(srs, moment));
}
