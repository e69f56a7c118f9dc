// What is not due yet, and when it will be.
import { dueTime, isDue, isInPlay, isNew, isPassed, studyDay } from '@mistake-journal/shared';
import type { Moment, Question } from '@mistake-journal/shared';

export interface Outlook {
  /** When each question that was graded Again, and is still waiting, comes back. Soonest first. */
  backSoon: number[];
  /** The first day after today on which anything falls due, and how much does. */
  nextDay?: { at: number; count: number };
  /** New questions, whether or not the daily limit lets them in today. */
  unseen: number;
}

export function outlookOf(questions: readonly Question[], moment: Moment): Outlook {
  const outlook: Outlook = { backSoon: [], unseen: 0 };
  let next: { day: number; at: number; count: number } | undefined;
  for (const question of questions) {
    const { srs } = question;
    if (!isInPlay(question) || isDue(srs, moment)) continue;
    if (isNew(srs)) outlook.unseen += 1;
    else if (!isPassed(srs)) outlook.backSoon.push(srs.dueAt);
    else if (!next || (srs.dueDay ?? 0) <= next.day) {
      const at = dueTime(srs, moment.timezone);
      const day = studyDay(at, moment.timezone);
      if (!next || day < next.day) next = { day, at, count: 0 };
      if (day === next.day) next.count += 1;
    }
  }
  return { ...outlook, backSoon: outlook.backSoon.sort((a, b) => a - b), nextDay: next };
}
