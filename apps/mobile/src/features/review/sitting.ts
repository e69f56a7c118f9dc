// A sitting (one run of review) as plain values, and the rules for what comes next in one.
import { RETRY_DELAY, startOfToday } from '@mistake-journal/shared';
import type { Moment, ReviewLog, SrsState } from '@mistake-journal/shared';
import { z } from 'zod';
import { EMPTY_REFLECTION, typedReflectionSchema } from '../reflection/reflection';
import { inkSchema } from './ink';

/** What a sitting is to cover. It is stored apart, because it is long and a grade leaves it alone. */
export const planSchema = z.object({
  id: z.string(),
  questionIds: z.array(z.string()).readonly(),
  /** Today's list is all due, so it does not offer Practice. */
  isToday: z.boolean().optional(),
});
export type Plan = z.infer<typeof planSchema>;

/** A question that was graded or, with no log, skipped. */
const stepSchema = z.object({
  questionId: z.string(),
  logId: z.string().optional(),
  /** When it rejoins the sitting, after Again. */
  backAt: z.number().optional(),
  /** Only the latest step keeps its working, for undoing a slip of the thumb. */
  ink: inkSchema.optional(),
});
export type Step = z.infer<typeof stepSchema>;

/** One showing of one question. */
const turnSchema = z.object({
  questionId: z.string(),
  /** Chosen beforehand, so that after a crash the log itself tells whether the grade was saved. */
  logId: z.string(),
  isRevealed: z.boolean().optional(),
  /** The learner's own choice, which overrides the preselection. */
  practice: z.boolean().optional(),
});
export type Turn = z.infer<typeof turnSchema>;

export const progressSchema = z.object({
  planId: z.string(),
  steps: z.array(stepSchema).readonly(),
  /** Absent on the end screen. */
  turn: turnSchema.optional(),
  /** Practice stays on from one question to the next. */
  isPractising: z.boolean().optional(),
});
export type Progress = z.infer<typeof progressSchema>;

/** Work on a question that has no grade yet. It waits for that question, also in a later sitting. */
export const attemptSchema = z.object({
  reflection: typedReflectionSchema,
  ink: inkSchema,
  /** An answer that is being added on the spot. */
  answer: z.string().optional(),
});
export type Attempt = z.infer<typeof attemptSchema>;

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
