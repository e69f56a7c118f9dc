// Every change that a learner can make to questions. Each resolves once it is stored.
import { COPY_SUFFIX, freshSrs, LIMITS, questionContentSchema } from '@mistake-journal/shared';
import type { Question, QuestionContent } from '@mistake-journal/shared';
import { newId } from '../../lib/ids';
import type { Journal } from '../../storage/Journal';
import type { Transaction } from '../../storage/Transaction';

type Edit = Partial<QuestionContent>;

function stored(transaction: Transaction, id: string): Question {
  const question = transaction.get('questions', id);
  if (!question) throw new Error('This question is no longer in your journal.');
  return question;
}

function add(
  transaction: Transaction,
  content: Edit & { id?: string },
  createdAt: number,
): Question {
  const id = content.id ?? newId();
  return transaction.save('questions', { ...content, id, createdAt, srs: freshSrs(createdAt) });
}

/** Keeps their order. With ids chosen beforehand, repeating a save after a crash adds no twins. */
export function createQuestions(
  journal: Journal,
  contents: (Edit & { id?: string })[],
): Promise<Question[]> {
  return journal.transact((transaction) =>
    contents.map((content, index) => add(transaction, content, transaction.now + index)),
  );
}

/** Changes only the given fields. Editing a question that was deleted elsewhere brings it back. */
export function editQuestions(
  journal: Journal,
  ids: readonly string[],
  edit: Edit | ((question: Question) => Edit),
): Promise<void> {
  return journal.transact((transaction) => {
    for (const id of ids) {
      const question = stored(transaction, id);
      const fields = typeof edit === 'function' ? edit(question) : edit;
      if (Object.keys(fields).length)
        transaction.save('questions', { ...fields, id, deleted: false });
    }
  });
}

/** Resolves with the way to undo it. */
export async function deleteQuestions(
  journal: Journal,
  ids: readonly string[],
): Promise<() => Promise<void>> {
  const before = await journal.transact((transaction) =>
    ids.map((id) => {
      const { notebookIds } = stored(transaction, id);
      transaction.save('questions', { id, deleted: true, notebookIds: [] });
      return { id, notebookIds };
    }),
  );
  return () =>
    journal.transact((transaction) => {
      for (const fields of before) transaction.save('questions', { ...fields, deleted: false });
    });
}

/** The copy shares its original's images and starts a schedule of its own. */
export function duplicateQuestion(journal: Journal, id: string): Promise<Question> {
  return journal.transact((transaction) => {
    const content = questionContentSchema.parse(stored(transaction, id));
    const room = LIMITS.textLength - COPY_SUFFIX.length - 1;
    const text = `${Array.from(content.text).slice(0, room).join('')} ${COPY_SUFFIX}`.trim();
    return add(transaction, { ...content, text }, transaction.now);
  });
}

/** Viewing is no edit: it leaves `updatedAt` alone, so it cannot undo an edit made elsewhere. */
export function markViewed(journal: Journal, id: string): Promise<void> {
  return journal.transact((transaction) => {
    const entry = transaction.entry('questions', id);
    if (!entry) return;
    const { srs } = entry.record;
    const lastViewedAt = Math.max(transaction.now, srs.lastViewedAt ?? 0);
    const record = { ...entry.record, srs: { ...srs, lastViewedAt } };
    transaction.putEntry('questions', { ...entry, record, unsynced: true });
  });
}
