// Changes to the work on a question that has no grade yet.
import type { Reflection } from '@mistake-journal/shared';
import type { Transaction } from '../../storage/Transaction';
import type { Thunk } from '../../store/hooks';
import { workingOf, type Stroke } from './ink';
import { selectAttempt } from './selectors';
import type { Attempt } from './sitting';
import { changeReview } from './storedReview';

export const editAttempt =
  (questionId: string, fields: Partial<Attempt>): Thunk =>
  (dispatch, getState) => {
    const attempt = { ...selectAttempt(getState(), questionId), ...fields };
    dispatch(changeReview({ attempts: { [questionId]: attempt } }));
  };

/** Working that has been made the correct method follows the pad from then on. */
export const setInk =
  (questionId: string, ink: readonly Stroke[]): Thunk =>
  (dispatch, getState) => {
    const { reflection, isInkMethod } = selectAttempt(getState(), questionId);
    const followed = isInkMethod && {
      reflection: { ...reflection, methodWorking: workingOf(ink) },
    };
    dispatch(editAttempt(questionId, { ink, ...followed }));
  };

export const makeInkMethod =
  (questionId: string): Thunk =>
  (dispatch, getState) => {
    const { reflection, ink } = selectAttempt(getState(), questionId);
    const methodWorking = workingOf(ink);
    dispatch(
      editAttempt(questionId, { isInkMethod: true, reflection: { ...reflection, methodWorking } }),
    );
  };

export const editReflection =
  (questionId: string, reflection: Reflection): Thunk =>
  (dispatch, getState) => {
    const before = selectAttempt(getState(), questionId);
    const isInkMethod =
      before.isInkMethod && reflection.methodWorking === before.reflection.methodWorking;
    dispatch(editAttempt(questionId, { reflection, isInkMethod }));
  };

export const addStroke =
  (questionId: string, stroke: Stroke): Thunk =>
  (dispatch, getState) =>
    dispatch(setInk(questionId, [...selectAttempt(getState(), questionId).ink, stroke]));

/** An answer that arrived from another device in the meantime stays above the typed one. */
export function addAnswer(transaction: Transaction, questionId: string, typed = ''): void {
  const question = transaction.get('questions', questionId);
  if (!question || !typed.trim()) return;
  const answer = `${question.answer}\n${typed.trim()}`.trim();
  transaction.save('questions', { id: questionId, answer });
}

export const saveAnswer =
  (questionId: string): Thunk<Promise<void>> =>
  async (dispatch, getState, { account }) => {
    const { answer } = selectAttempt(getState(), questionId);
    await account.journal.transact((transaction) => addAnswer(transaction, questionId, answer));
    dispatch(editAttempt(questionId, { answer: undefined }));
  };
