// The SM-2 style schedule. A question's state is the replay of its review logs.
import type { Question, SrsState } from '../records/question';
import type { Grade, ReviewLog } from '../records/reviewLog';
import { localDay, MINUTE, startOfLocalDay } from './localDay';

export const RETRY_DELAY = 10 * MINUTE;

const STARTING_EASE = 2.5;
const LOWEST_EASE = 1.3;
const HARD_GROWTH = 1.2;
const EASY_BONUS = 1.3;
const LONGEST_INTERVAL_DAYS = 36_500;
const EASE_CHANGE: Record<Grade, number> = { again: -0.2, hard: -0.15, good: 0, easy: 0.15 };

export type Grading = Pick<ReviewLog, 'grade' | 'at' | 'timezone'>;
export type ScheduleLog = Grading & Pick<ReviewLog, 'id' | 'deleted' | 'practice'>;

export function freshSrs(createdAt: number): SrsState {
  return { dueAt: createdAt, intervalDays: 0, ease: STARTING_EASE, reps: 0, lapses: 0 };
}

export function isNew(srs: SrsState): boolean {
  return srs.lastReviewedAt === undefined;
}

/** New questions are never due; they reach Today through the daily limit. */
export function isDue(srs: SrsState, now: number): boolean {
  return !isNew(srs) && srs.dueAt <= now;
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
  const gradings = logs.filter(countsForSchedule).sort(compareLogs);
  const advanced = gradings.reduce(advance, freshSrs(question.createdAt));
  const srs = gradings.length ? withDueDate(advanced, gradings[gradings.length - 1]) : advanced;
  const lastViewedAt = question.srs?.lastViewedAt;
  return lastViewedAt === undefined ? srs : { ...srs, lastViewedAt };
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

function withDueDate(srs: SrsState, { grade, at, timezone }: Grading): SrsState {
  const dueAt =
    grade === 'again'
      ? at + RETRY_DELAY
      : startOfLocalDay(localDay(at, timezone) + Math.round(srs.intervalDays), timezone);
  return { ...srs, dueAt };
}
