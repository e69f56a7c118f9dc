// Dates in the words that a learner would use.
import {
  counted,
  dueTime,
  isNew,
  MINUTE,
  type Moment,
  type SrsState,
} from '@mistake-journal/shared';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

export function dateWords(at: number, now: number): string {
  return format(at, isSameYear(at, now) ? 'EEE d MMM' : 'd MMM yyyy');
}

/** "today", "yesterday", "6 days ago". */
export function agoWords(at: number, now: number): string {
  const days = differenceInCalendarDays(now, at);
  if (days <= 0) return 'today';
  return days === 1 ? 'yesterday' : `${days} days ago`;
}

/** "now", "in 10 minutes", "tomorrow", "in 6 days". */
export function untilWords(at: number, now: number): string {
  if (at <= now) return 'now';
  const days = differenceInCalendarDays(at, now);
  const minutes = Math.max(1, Math.round((at - now) / MINUTE));
  if (days === 0) return minutes < 60 ? `in ${counted(minutes, 'minute')}` : 'later today';
  return days === 1 ? 'tomorrow' : `in ${days} days`;
}

export function dueWords(srs: SrsState, { now, timezone }: Moment): string {
  return isNew(srs) ? 'Not reviewed yet' : `Due ${untilWords(dueTime(srs, timezone), now)}`;
}
