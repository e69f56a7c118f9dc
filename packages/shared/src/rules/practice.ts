// Which grades are practice, and which logs are tries at solving a question.
import type { SrsState } from '../records/question';
import type { Grade, ReviewLog } from '../records/reviewLog';
import { dayOf, type Moment } from './localDay';
import { countsForSchedule, isDue, isNew } from './schedule';

/** A question's live logs, oldest first. */
export type LogsOf = (questionId: string) => readonly ReviewLog[];

/** Practice is on for a question that is not yet due, unless the learner has set the switch. */
export function isPracticeOn(srs: SrsState, moment: Moment, chosen?: boolean): boolean {
  return chosen ?? !(isNew(srs) || isDue(srs, moment));
}

/** With Practice on, only the day's first miss counts: a forgotten question must come back. */
export function countsInPractice(
  grade: Grade,
  logs: readonly ReviewLog[],
  moment: Moment,
): boolean {
  const { start } = dayOf(moment);
  const isTodaysMiss = (log: ReviewLog): boolean =>
    log.at >= start && log.grade === 'again' && countsForSchedule(log);
  return grade === 'again' && !logs.some(isTodaysMiss);
}

/** What was written about the original mistake, on saving the question. It was no try at it. */
export function isFirstReflection(log: ReviewLog, logs: readonly ReviewLog[]): boolean {
  const isUngraded = log.practice === true && log.seenReps === undefined;
  return isUngraded && log.grade === 'again' && log.id === logs[0].id;
}

/** When the question was last reviewed or practised, or 0. */
export function lastTriedAt(logs: readonly ReviewLog[]): number {
  const last = logs.at(-1);
  return last && !isFirstReflection(last, logs) ? last.at : 0;
}
