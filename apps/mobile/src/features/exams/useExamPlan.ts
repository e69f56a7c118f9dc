// Where an exam's preparation stands, and the sitting that moves it on.
import { dailyPace, daysUntil, examQuestions, examSittingSize } from '@mistake-journal/shared';
import { inExamOrder, readinessFor, seenBefore } from '@mistake-journal/shared';
import type { Exam, LogsOf, Moment, Question, Readiness } from '@mistake-journal/shared';
import { useCallback, useMemo } from 'react';
import { deviceMoment } from '../../lib/deviceTime';
import { inSlices } from '../../lib/inSlices';
import { useAppSelector, useAppStore, useFocusedSelector } from '../../store/hooks';
import { useAccount } from '../account/useAccount';
import { selectLogsOf, selectQuestions } from '../journal/selectors';
import { useStudied, type Study } from '../progress/useStudied';
import { useStartReview } from '../review/useStartReview';
import { selectSittingSize } from '../today/useToday';

async function rankForExam(
  exam: Exam,
  questions: readonly Question[],
  logsOf: LogsOf,
  moment: Moment,
  signal?: AbortSignal,
): Promise<Readiness[]> {
  const readinessOf = readinessFor(exam, moment);
  const ranked: Readiness[] = [];
  await inSlices(questions, (each) => ranked.push(readinessOf(each, logsOf(each.id))), signal);
  return ranked.sort(inExamOrder);
}

/** Undefined until it has been worked out. */
export function useExamRanking(
  exam: Exam,
  questions: readonly Question[],
  moment: Moment,
): Readiness[] | undefined {
  const study: Study<Readiness[]> = useCallback(
    (...how) => rankForExam(exam, questions, ...how),
    [exam, questions],
  );
  return useStudied(study, moment);
}

export interface ExamPlan {
  questions: Question[];
  daysLeft: number;
  /** Not tried since the run-up began. */
  notYetSeen: number;
  /** How many of those a day it takes to see them all. */
  pace: number;
  /** 0 once every question has been tried today, or the exam is over. */
  sittingSize: number;
  start(): Promise<void>;
}

export function useExamPlan(exam: Exam, moment: Moment): ExamPlan {
  const store = useAppStore();
  const { journal } = useAccount();
  const startReview = useStartReview();
  const all = useFocusedSelector(selectQuestions);
  const logsOf = useFocusedSelector(selectLogsOf);
  const size = useAppSelector(selectSittingSize);
  const questions = useMemo(() => examQuestions(exam.scope, all), [exam.scope, all]);
  const seen = useMemo(() => {
    const counts = { notYet: 0, inRunUp: 0, today: 0 };
    const seenOf = seenBefore(exam, moment);
    for (const { id } of questions) counts[seenOf(logsOf(id))] += 1;
    return counts;
  }, [exam, moment, questions, logsOf]);

  const daysLeft = daysUntil(exam, moment);
  const offered = daysLeft < 0 ? 0 : questions.length - seen.today;
  const sittingSize = Math.min(offered, examSittingSize(size, seen.notYet, daysLeft));

  async function start(): Promise<void> {
    await journal.catchUp();
    const ranked = await rankForExam(
      exam,
      questions,
      selectLogsOf(store.getState()),
      deviceMoment(),
    );
    const weakest = ranked.slice(0, sittingSize).map(({ question }) => question);
    startReview(weakest, { examId: exam.id });
  }

  const pace = dailyPace(seen.notYet, daysLeft);
  return { questions, daysLeft, notYetSeen: seen.notYet, pace, sittingSize, start };
}
