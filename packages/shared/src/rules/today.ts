// Which questions make up the day's list.
import type { Question } from '../records/question';
import { startOfToday } from './localDay';
import { isDue, isNew } from './schedule';

export interface Moment {
  now: number;
  timezone: string;
}

export interface TodayList {
  /** Most overdue first. */
  due: Question[];
  /** Never reviewed, oldest first, within what is left of the daily limit. */
  fresh: Question[];
}

export function todayList(
  questions: readonly Question[],
  { now, timezone }: Moment,
  dailyLimit: number,
): TodayList {
  const dayStart = startOfToday(now, timezone);
  const due: Question[] = [];
  const fresh: Question[] = [];
  let startedToday = 0;
  for (const question of questions) {
    if (question.deleted) continue;
    const { srs } = question;
    if (isNew(srs)) fresh.push(question);
    else if (isDue(srs, now)) due.push(question);
    if (srs.firstReviewedAt !== undefined && srs.firstReviewedAt >= dayStart) startedToday += 1;
  }
  return {
    due: due.sort((a, b) => a.srs.dueAt - b.srs.dueAt || oldestFirst(a, b)),
    fresh: fresh.sort(oldestFirst).slice(0, Math.max(0, dailyLimit - startedToday)),
  };
}

export function oldestFirst(a: Question, b: Question): number {
  return a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1);
}
