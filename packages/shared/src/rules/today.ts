// Which questions make up the day's list, and a sitting's share of it.
import type { Question } from '../records/question';
import type { SittingSize } from '../records/user';
import { dayOf, type Moment } from './localDay';
import { isDue, isNew } from './schedule';

const SHARE_FOR_NEW = 1 / 4;

export interface TodayList {
  /** Most overdue first. */
  due: Question[];
  /** Never reviewed, oldest first, within what is left of the daily limit. */
  fresh: Question[];
}

/** Neither deleted nor retired, so it may be offered. */
export function isInPlay({ deleted, retired }: Question): boolean {
  return !deleted && !retired;
}

/** What is left of the daily limit. Pass deleted questions too: deleting one frees no place. */
export function placesForNew(
  questions: readonly Question[],
  moment: Moment,
  dailyLimit: number,
): number {
  const { start } = dayOf(moment);
  let places = dailyLimit;
  for (const { srs } of questions) if ((srs.firstReviewedAt ?? 0) >= start) places -= 1;
  return Math.max(0, places);
}

/** `isChosen` narrows the list, to one subject say. The daily limit is shared by all. */
export function todayList(
  questions: readonly Question[],
  moment: Moment,
  dailyLimit: number,
  isChosen: (question: Question) => boolean = () => true,
): TodayList {
  const due: Question[] = [];
  const fresh: Question[] = [];
  for (const question of questions) {
    if (!isInPlay(question) || !isChosen(question)) continue;
    if (isNew(question.srs)) fresh.push(question);
    else if (isDue(question.srs, moment)) due.push(question);
  }
  return {
    due: due.sort((a, b) => a.srs.dueAt - b.srs.dueAt || oldestFirst(a, b)),
    fresh: fresh.sort(oldestFirst).slice(0, placesForNew(questions, moment, dailyLimit)),
  };
}

/** The most overdue first. A quarter of the places are kept, so that no backlog buries the new. */
export function sittingFrom({ due, fresh }: TodayList, size: SittingSize): Question[] {
  if (size === 'all') return [...due, ...fresh];
  const newOnes = fresh.slice(0, Math.max(Math.ceil(size * SHARE_FOR_NEW), size - due.length));
  return [...due.slice(0, size - newOnes.length), ...newOnes];
}

export function oldestFirst(a: Question, b: Question): number {
  return a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1);
}
