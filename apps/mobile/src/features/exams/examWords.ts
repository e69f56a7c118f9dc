// How an exam's countdown and its preparation are put.
import { counted, RUN_UP_DAYS, type Exam } from '@mistake-journal/shared';
import { parseISO } from 'date-fns/parseISO';
import { dateWords } from '../clock/dateWords';
import type { ExamPlan } from './useExamPlan';

export const examDateWords = ({ date }: Pick<Exam, 'date'>, now: number): string =>
  dateWords(parseISO(date).getTime(), now);

/** Follows the exam's name: "Maths exam tomorrow". */
export function countdownWords(daysLeft: number): string {
  if (daysLeft < 0) return 'is over';
  if (daysLeft < 2) return daysLeft ? 'tomorrow' : 'today';
  return `in ${daysLeft} days`;
}

export function paceWords({
  questions,
  daysLeft,
  notYetSeen,
  pace,
  sittingSize,
}: ExamPlan): string {
  const all = counted(questions.length, 'question');
  if (!questions.length) return 'No questions yet.';
  if (daysLeft < 0) return `${all}.`;
  if (daysLeft > RUN_UP_DAYS) return `${all}. Today offers the weakest in the last two weeks.`;
  if (!sittingSize) return 'You have seen them all today.';
  if (!notYetSeen) return `You have seen them all. Go over the weakest again.`;
  const left = `${notYetSeen} of ${questions.length} still to see.`;
  return daysLeft > 1 ? `${left} ${pace} a day gets you there.` : left;
}

export const weakestWords = (count: number): string =>
  count === 1 ? 'Review the weakest' : `Review the weakest ${count}`;
