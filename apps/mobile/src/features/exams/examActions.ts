// Every change that a learner can make to exams. Each resolves once it is stored.
import {
  daysUntil,
  examQuestions,
  type Exam,
  type Moment,
  type Question,
} from '@mistake-journal/shared';
import { deviceMoment } from '../../lib/deviceTime';
import { newId } from '../../lib/ids';
import { showUndoToast } from '../../lib/toast';
import type { Journal } from '../../storage/Journal';
import { retireWithUndo } from '../review/retire';
import type { NamedExam } from './selectors';

export type ExamFields = Pick<Exam, 'date' | 'scope'>;

export async function saveExam(journal: Journal, fields: ExamFields, edited?: Exam): Promise<void> {
  if (daysUntil(fields, deviceMoment()) < 0 && fields.date !== edited?.date)
    throw new Error('That date has passed. Choose today or a day to come.');
  await journal.transact((transaction) => {
    const { id = newId(), createdAt = transaction.now } = edited ?? {};
    transaction.save('exams', { ...fields, id, createdAt }, edited);
  });
}

const setDeleted = (journal: Journal, id: string, deleted: boolean): Promise<Exam> =>
  journal.transact((transaction) => transaction.save('exams', { id, deleted }));

export async function removeExam(journal: Journal, { id, name }: NamedExam): Promise<void> {
  await setDeleted(journal, id, true);
  showUndoToast(`Removed the ${name} exam. Its questions stay.`, () =>
    setDeleted(journal, id, false),
  );
}

/** A past exam's questions, apart from those that an exam still to come needs. */
export function doneWith(
  exam: Exam,
  exams: readonly Exam[],
  questions: readonly Question[],
  moment: Moment,
): Question[] {
  const own = examQuestions(exam.scope, questions);
  const toCome = exams.filter((other) => daysUntil(other, moment) >= 0);
  const needed = new Set(toCome.flatMap(({ scope }) => examQuestions(scope, own)));
  return own.filter((question) => !needed.has(question));
}

/** Retires the questions and puts the exam away, with one Undo for both. */
export async function closeExam(
  journal: Journal,
  { id }: Exam,
  questions: readonly Question[],
): Promise<void> {
  const ids = questions.map((question) => question.id);
  await retireWithUndo(journal, ids, true, () => setDeleted(journal, id, false));
  await setDeleted(journal, id, true);
}
