// Every change that a learner can make to questions. Each resolves once it is stored.
import {
  COPY_SUFFIX,
  freshSrs,
  isWiped,
  LIMITS,
  questionContentSchema,
} from '@mistake-journal/shared';
import type { ImageInfo, Question, QuestionContent } from '@mistake-journal/shared';
import { newId } from '../../lib/ids';
import type { Journal } from '../../storage/Journal';
import type { Transaction } from '../../storage/Transaction';

type Edit = Partial<QuestionContent>;

function stored(transaction: Transaction, id: string): Question {
  const question = transaction.get('questions', id);
  if (!question || isWiped(question))
    throw new Error('This question is no longer in your journal.');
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

/**
 * Changes only the given fields or, with `opened`, only how they differ from those. A change to its
 * text, answer or images brings back a question that was deleted elsewhere.
 */
export function editQuestions(
  journal: Journal,
  ids: readonly string[],
  edit: Edit | ((question: Question) => Edit),
  opened?: Edit,
): Promise<void> {
  return journal.transact((transaction) => {
    for (const id of ids) {
      const question = stored(transaction, id);
      const fields = typeof edit === 'function' ? edit(question) : edit;
      transaction.save('questions', { ...fields, id }, opened);
    }
  });
}

/** Stores what a device worked out about an image. It does nothing if the image has gone. */
export function deriveImageInfo(
  journal: Journal,
  id: string,
  path: string,
  fields: Partial<ImageInfo>,
): Promise<void> {
  return journal.transact((transaction) => {
    const imageInfo = transaction
      .get('questions', id)
      ?.imageInfo?.map((info) => (info.path === path ? { ...info, ...fields } : info));
    transaction.derive('questions', { id, imageInfo });
  });
}

/** Resolves with the way to undo it. */
export async function deleteQuestions(
  journal: Journal,
  ids: readonly string[],
): Promise<() => Promise<void>> {
  await journal.transact((transaction) =>
    ids.forEach((id) =>
      transaction.save('questions', { id: stored(transaction, id).id, deleted: true }),
    ),
  );
  return () => restoreQuestions(journal, ids);
}

/** They come back with their history, images and notebooks. */
export function restoreQuestions(journal: Journal, ids: readonly string[]): Promise<void> {
  return journal.transact((transaction) =>
    ids.forEach((id) =>
      transaction.save('questions', { id: stored(transaction, id).id, deleted: false }),
    ),
  );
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
  return journal.transact((transaction) =>
    transaction.amend('questions', id, (question) => {
      const lastViewedAt = Math.max(transaction.now, question.srs.lastViewedAt ?? 0);
      return { ...question, srs: { ...question.srs, lastViewedAt } };
    }),
  );
}
