// Changes to the work on a question that has no grade yet.
import type { Transaction } from '../../storage/Transaction';
import type { Thunk } from '../../store/hooks';
import { currentJournal } from '../journal/currentJournal';
import type { Stroke } from './ink';
import { selectDraft } from './selectors';
import type { Draft } from './session';
import { changeReview } from './storedReview';

export const editDraft =
  (questionId: string, fields: Partial<Draft>): Thunk =>
  (dispatch, getState) => {
    const draft = { ...selectDraft(getState(), questionId), ...fields };
    dispatch(changeReview({ drafts: { [questionId]: draft } }));
  };

export const addStroke =
  (questionId: string, stroke: Stroke): Thunk =>
  (dispatch, getState) =>
    dispatch(editDraft(questionId, { ink: [...selectDraft(getState(), questionId).ink, stroke] }));

/** An answer that arrived from another device in the meantime stays above the typed one. */
export function addAnswer(transaction: Transaction, questionId: string, typed = ''): void {
  const question = transaction.get('questions', questionId);
  if (!question || !typed.trim()) return;
  const answer = `${question.answer}\n${typed.trim()}`.trim();
  transaction.save('questions', { id: questionId, answer });
}

export const saveAnswer =
  (questionId: string): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { answer } = selectDraft(getState(), questionId);
    await currentJournal().transact((transaction) => addAnswer(transaction, questionId, answer));
    dispatch(editDraft(questionId, { answer: undefined }));
  };
