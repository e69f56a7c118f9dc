// Every change that a learner can make to review logs. Each resolves once it is stored.
import { countsInPractice, isPracticeOn } from '@mistake-journal/shared';
import type { Reflection, ReviewLog } from '@mistake-journal/shared';
import { deviceMoment } from '../../lib/deviceTime';
import type { Journal } from '../../storage/Journal';
import type { Transaction } from '../../storage/Transaction';
import { EMPTY_REFLECTION, hasReflection, reflectionOf } from './reflection';

type NewLog = Pick<ReviewLog, 'id' | 'questionId' | 'grade' | 'practice' | 'seenReps'> & {
  deleted?: boolean;
};

export function addLog(transaction: Transaction, log: NewLog, reflection: Reflection): void {
  // Logs replay in order of time, so a grade must follow the last even if that one's clock was ahead.
  const lastAt = transaction.get('questions', log.questionId)?.srs.lastReviewedAt ?? 0;
  transaction.save('reviewLogs', {
    ...log,
    ...reflectionOf(reflection),
    at: Math.max(transaction.now, lastAt + 1),
    timezone: deviceMoment().timezone,
  });
}

/** A grade given outside a sitting, under the same rules of practice. */
export function addReview(
  transaction: Transaction,
  review: Pick<ReviewLog, 'id' | 'questionId' | 'grade'>,
  reflection: Reflection = EMPTY_REFLECTION,
): void {
  const { srs } = transaction.get('questions', review.questionId) ?? {};
  if (!srs) return;
  const moment = { ...deviceMoment(), now: transaction.now };
  const logs = transaction.logsOf(review.questionId);
  const isPractice = isPracticeOn(srs, moment) && !countsInPractice(review.grade, logs, moment);
  const log = { ...review, practice: isPractice || undefined, seenReps: srs.reps };
  addLog(transaction, log, reflection);
}

/**
 * Keeps a reflection written outside review as a practice log, which leaves the schedule alone.
 * Saving again under the same id replaces it; one without words is not kept.
 */
export function saveFirstReflection(
  journal: Journal,
  questionId: string,
  reflection: Reflection,
  id: string,
): Promise<void> {
  return journal.transact((transaction) => {
    const deleted = !hasReflection({ ...reflection, mistakeType: undefined });
    if (deleted && !transaction.get('reviewLogs', id)) return;
    addLog(transaction, { id, questionId, grade: 'again', practice: true, deleted }, reflection);
  });
}

/** The log keeps its grade and its time, so the schedule stays as it is. */
export function correctReflection(
  journal: Journal,
  logId: string,
  reflection: Reflection,
  opened: Reflection,
): Promise<void> {
  return journal.transact((transaction) => {
    transaction.save('reviewLogs', { id: logId, ...reflectionOf(reflection) }, opened);
  });
}

/** The question's schedule goes back to the replay of its other logs. */
export function withdrawLog(journal: Journal, logId: string): Promise<void> {
  return journal.transact((transaction) => {
    transaction.save('reviewLogs', { id: logId, deleted: true });
  });
}
