// The SM-2 style schedule. A question's state is the replay of its review logs.
import type { Question, SrsState } from '../records/question';
import type { Grade, ReviewLog } from '../records/reviewLog';
import { dayOf, localDay, MINUTE, startOfStudyDay, studyDay, type Moment } from './localDay';

export const RETRY_DELAY = 10 * MINUTE;

const STARTING_EASE = 2.5;
const LOWEST_EASE = 1.3;
const HARD_GROWTH = 1.2;
const EASY_BONUS = 1.3;
const LONGEST_INTERVAL_DAYS = 36_500;
const EASE_CHANGE: Record<Grade, number> = { again: -0.2, hard: -0.15, good: 0, easy: 0.15 };

export type Grading = Pick<ReviewLog, 'grade' | 'at' | 'timezone'>;
export type ScheduleLog = Grading & Pick<ReviewLog, 'id' | 'deleted' | 'practice' | 'seenReps'>;

export function freshSrs(createdAt: number): SrsState {
  return { dueAt: createdAt, intervalDays: 0, ease: STARTING_EASE, reps: 0, lapses: 0 };
}

export function isNew(srs: SrsState): boolean {
  return srs.lastReviewedAt === undefined;
}

/** Again is the only grade that leaves the interval at 0. */
export function isPassed(srs: SrsState): boolean {
  return srs.intervalDays > 0;
}

/**
 * New questions are never due; they reach Today through the daily limit. After a flight, a passed
 * one also waits for its date, and for a new morning, where the device now is.
 */
export function isDue(srs: SrsState, moment: Moment): boolean {
  if (srs.lastReviewedAt === undefined || srs.dueAt > moment.now) return false;
  const { day, start } = dayOf(moment);
  return !isPassed(srs) || (srs.lastReviewedAt < start && (srs.dueDay ?? day) <= day);
}

/** The first moment at which `isDue` holds in that zone. */
export function dueTime(srs: SrsState, timezone: string): number {
  if (srs.lastReviewedAt === undefined || !isPassed(srs)) return srs.dueAt;
  const day = Math.max(srs.dueDay ?? 0, studyDay(srs.lastReviewedAt, timezone) + 1);
  return Math.max(srs.dueAt, startOfStudyDay(day, timezone));
}

export function applyGrade(srs: SrsState, grading: Grading): SrsState {
  return withDueDate(advance(srs, grading), grading);
}

export function compareLogs(a: Pick<ReviewLog, 'at' | 'id'>, b: typeof a): number {
  return a.at - b.at || (a.id < b.id ? -1 : Number(a.id > b.id));
}

export function countsForSchedule(log: ScheduleLog): boolean {
  return !log.deleted && !log.practice;
}

/** The same state for the same logs, in whatever order they are given. */
export function replayLogs(
  question: Pick<Question, 'createdAt'> & { srs?: Pick<SrsState, 'lastViewedAt'> },
  logs: readonly ScheduleLog[],
): SrsState {
  let srs = freshSrs(question.createdAt);
  let last: Grading | undefined;
  // Dates are the costly part, so only those that matter are worked out.
  for (const log of logs.filter(countsForSchedule).sort(compareLogs)) {
    if (last && isSecondPass(srs, last, log)) srs = { ...srs, reps: srs.reps + 1 };
    else [srs, last] = [advance(srs, log), log];
  }
  if (last) srs = withDueDate(srs, last);
  const lastViewedAt = question.srs?.lastViewedAt;
  return lastViewedAt === undefined ? srs : { ...srs, lastViewedAt };
}

/** A pass from a device that had not yet heard that another had passed the question. */
function isSecondPass(srs: SrsState, last: Grading, log: ScheduleLog): boolean {
  const { grade, at, seenReps = Infinity } = log;
  if (grade === 'again' || seenReps >= srs.reps || !isPassed(srs)) return false;
  return at < withDueDate(srs, last).dueAt;
}

function advance(srs: SrsState, { grade, at }: Grading): SrsState {
  return {
    ...srs,
    intervalDays: Math.min(nextInterval(srs, grade), LONGEST_INTERVAL_DAYS),
    // Rounded, so that repeated steps gather no floating-point dust.
    ease: Math.max(LOWEST_EASE, Math.round((srs.ease + EASE_CHANGE[grade]) * 100) / 100),
    reps: srs.reps + 1,
    lapses: srs.lapses + (grade === 'again' ? 1 : 0),
    firstReviewedAt: srs.firstReviewedAt ?? at,
    lastReviewedAt: at,
  };
}

/** An interval of 0 restarts from one day; multiplying it would leave it at 0 for ever. */
function nextInterval({ intervalDays, ease }: SrsState, grade: Grade): number {
  switch (grade) {
    case 'again':
      return 0;
    case 'hard':
      return intervalDays * HARD_GROWTH || 1;
    case 'good':
      return intervalDays * ease || 1;
    case 'easy':
      return (intervalDays || 1) * ease * EASY_BONUS;
  }
}

function withDueDate({ dueDay: _past, ...srs }: SrsState, grading: Grading): SrsState {
  const { grade, at, timezone } = grading;
  if (grade === 'again') return { ...srs, dueAt: at + RETRY_DELAY };
  // From the calendar's date, so that a pass at 03:55 is not due five minutes later.
  const dueDay = localDay(at, timezone) + Math.round(srs.intervalDays);
  return { ...srs, dueAt: startOfStudyDay(dueDay, timezone), dueDay };
}
