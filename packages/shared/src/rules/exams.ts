// Getting ready for an exam: the countdown, and which of its questions to see next.
import type { Exam, ExamScope } from '../records/exam';
import type { Question } from '../records/question';
import type { ReviewLog } from '../records/reviewLog';
import type { SittingSize } from '../records/user';
import { DAY, dayOf, HOUR, startOfStudyDay, type Moment } from './localDay';
import { assess } from './memory';
import { lastTriedAt } from './practice';
import { inSubject } from './subjects';
import { isInPlay, oldestFirst } from './today';

/** For this many days before an exam, Today offers its weakest questions. */
export const RUN_UP_DAYS = 14;

/** From the day's turn at 04:00 to a paper at 09:00. */
const PAPER_STARTS_AFTER = 5 * HOUR;
const SMALLEST_SHARE = 20;

type Dated = Pick<Exam, 'date'>;

const examDay = ({ date }: Dated): number => Date.parse(date) / DAY;

/** 0 on the day itself, and negative afterwards. */
export function daysUntil(exam: Dated, moment: Moment): number {
  return examDay(exam) - dayOf(moment).day;
}

export function examQuestions(scope: ExamScope, questions: readonly Question[]): Question[] {
  const isCovered =
    'subject' in scope
      ? inSubject(scope.subject)
      : ({ notebookIds }: Question) => notebookIds.includes(scope.notebookId);
  return questions.filter((question) => isInPlay(question) && isCovered(question));
}

/** When a question was last tried, as far as the exam cares. */
export type Seen = 'notYet' | 'inRunUp' | 'today';
const SEEN_ORDER: Record<Seen, number> = { notYet: 0, inRunUp: 1, today: 2 };

export function seenBefore(exam: Dated, moment: Moment): (logs: readonly ReviewLog[]) => Seen {
  const runUpStart = startOfStudyDay(examDay(exam) - RUN_UP_DAYS, moment.timezone);
  const { start } = dayOf(moment);
  return (logs) => {
    const triedAt = lastTriedAt(logs);
    if (triedAt >= start) return 'today';
    return triedAt >= runUpStart ? 'inRunUp' : 'notYet';
  };
}

export interface Readiness {
  question: Question;
  seen: Seen;
  /** On the day of the exam, if it is not tried before. */
  missChance: number;
}

export function readinessFor(
  exam: Dated,
  moment: Moment,
): (question: Question, logs: readonly ReviewLog[]) => Readiness {
  const paperAt = startOfStudyDay(examDay(exam), moment.timezone) + PAPER_STARTS_AFTER;
  const at = Math.max(moment.now, paperAt);
  const seen = seenBefore(exam, moment);
  return (question, logs) => ({
    question,
    seen: seen(logs),
    missChance: assess(question, logs, at).missChance,
  });
}

/** The weakest first, but none a second time until every one has been seen in the run-up. */
export function inExamOrder(a: Readiness, b: Readiness): number {
  return (
    SEEN_ORDER[a.seen] - SEEN_ORDER[b.seen] ||
    b.missChance - a.missChance ||
    oldestFirst(a.question, b.question)
  );
}

/** How many a day it takes to see the rest before the day itself. */
export function dailyPace(notYetSeen: number, daysLeft: number): number {
  return Math.ceil(notYetSeen / Math.min(Math.max(1, daysLeft), RUN_UP_DAYS));
}

/** "All" of an exam can be hundreds, so there it means the day's share. */
export function examSittingSize(size: SittingSize, notYetSeen: number, daysLeft: number): number {
  return size === 'all' ? Math.max(SMALLEST_SHARE, dailyPace(notYetSeen, daysLeft)) : size;
}
