// A sitting (one run of review) as plain values, and the rules for what comes next in one.
import { isPassed, isPracticeOn, RETRY_DELAY } from '@mistake-journal/shared';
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
  /** What the sitting after it is drawn from: Today's list in one subject, or an exam. */
  subject: z.string().optional(),
  examId: z.string().optional(),
  /** The questions that were asked for whether due or not, each with its `reps` at the time. */
  asked: z.record(z.string(), z.number()).optional(),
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
  /** Practice is settled as of this time, so that the buttons and the grade always agree. */
  shownAt: z.number().optional(),
});
export type Turn = z.infer<typeof turnSchema>;

export const progressSchema = z.object({
  planId: z.string(),
  steps: z.array(stepSchema).readonly(),
  /** Absent on the end screen. */
  turn: turnSchema.optional(),
  /** The Practice switch, once the learner has set it. It then holds for the sitting. */
  isPractising: z.boolean().optional(),
});
export type Progress = z.infer<typeof progressSchema>;

export interface Sitting {
  plan: Plan;
  progress: Progress;
}

/** Work on a question that has no grade yet. It waits for that question, also in a later sitting. */
export const attemptSchema = z.object({
  reflection: typedReflectionSchema,
  ink: inkSchema,
  /** Whether the pad's working is the reflection's correct method. */
  isInkMethod: z.boolean().optional(),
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

/** How many questions follow this one. It walks the steps only, as a plan can hold thousands. */
export function countAfter(
  currentId: string,
  planned: ReadonlySet<string>,
  steps: readonly Step[],
  now: number,
): number {
  const taken = new Set([currentId, ...steps.map(({ questionId }) => questionId)]);
  const unseen = planned.size - [...taken].filter((id) => planned.has(id)).length;
  return unseen + backBy(steps, now).filter((id) => id !== currentId).length;
}

/** Whether Practice is on for the current question. */
export function isPractice(
  { turn, steps, isPractising }: Progress,
  srs: SrsState,
  moment: Moment,
): boolean {
  const now = turn?.shownAt ?? moment.now;
  // The sitting times its own ten minutes, which can end a moment before the log's.
  const isBack = !isPassed(srs) && backBy(steps, now).includes(turn?.questionId ?? '');
  return isPracticeOn(srs, { ...moment, now }, isPractising ?? (isBack ? false : undefined));
}
