// Starting, moving through and ending a review sitting.
import { reflectionSchema, type Grade, type ReviewLog } from '@mistake-journal/shared';
import { deviceMoment } from '../../lib/deviceTime';
import { newId } from '../../lib/ids';
import { showProblem } from '../../lib/toast';
import type { State, Thunk } from '../../store/hooks';
import { selectQuestion } from '../journal/selectors';
import { addLog, withdrawLog } from '../reflection/logActions';
import { hasReflection, reflectionOf } from '../reflection/reflection';
import { addAnswer } from './attemptActions';
import { reviewChanged, type StoredReview } from './reviewSlice';
import { selectAttempt, selectIsLive, selectSteps } from './selectors';
import { isPractice, nextToDo, stepOf, type Step, type Turn } from './sitting';
import { changeReview, readReview } from './storedReview';

export interface SittingOptions {
  isToday?: boolean;
  isPractising?: boolean;
}

const turnFor = (questionId?: string): Turn | undefined =>
  questionId ? { questionId, logId: newId() } : undefined;

/** Typed text outlives its sitting. Ink does not: next time it would give the working away. */
function attemptsWithoutInk(state: State): StoredReview['attempts'] {
  const attempts = Object.entries(state.review.attempts).flatMap(([id, attempt]) => {
    if (!attempt) return [];
    const isWanted =
      (hasReflection(attempt.reflection) || attempt.answer) && selectQuestion(state, id);
    return [[id, isWanted ? { ...attempt, ink: [] } : undefined]];
  });
  return Object.fromEntries(attempts);
}

export const beginSitting =
  (questionIds: readonly string[], { isToday, isPractising }: SittingOptions = {}): Thunk =>
  (dispatch, getState) => {
    const plan = { id: newId(), questionIds: [...new Set(questionIds)], isToday };
    const progress = { planId: plan.id, steps: [], turn: turnFor(questionIds[0]), isPractising };
    dispatch(changeReview({ plan, progress, attempts: attemptsWithoutInk(getState()) }));
  };

/** Puts questions in front of the running sitting, which carries on after them. */
export const interruptSitting =
  (questionIds: readonly string[]): Thunk =>
  (dispatch, getState) => {
    const { plan, progress } = getState().review;
    if (!plan || !progress) return dispatch(beginSitting(questionIds));
    dispatch(
      changeReview({
        plan: { ...plan, questionIds: [...new Set([...questionIds, ...plan.questionIds])] },
        progress: { ...progress, turn: turnFor(questionIds[0]) },
      }),
    );
  };

export const endSitting = (): Thunk => (dispatch, getState) => {
  const attempts = attemptsWithoutInk(getState());
  dispatch(changeReview({ plan: undefined, progress: undefined, attempts }));
};

/** A finished sitting is over once its screen closes; an unfinished one waits on Today. */
export const leaveSitting = (): Thunk => (dispatch, getState) => {
  const { progress } = getState().review;
  dispatch(reviewChanged({ isOpen: false }));
  if (progress && !progress.turn) dispatch(endSitting());
};

/** The sitting at its next question, or its end, after the step that was taken, if any. */
function movedOn(state: State, step?: Step): Partial<StoredReview> {
  const { plan, progress } = state.review;
  if (!plan || !progress) return {};
  const steps = progress.steps.map(({ ink: _ink, ...earlier }): Step => earlier);
  if (step) steps.push({ ...step, ink: selectAttempt(state, step.questionId).ink });
  const turn = turnFor(nextToDo(plan, steps, Date.now(), selectIsLive(state)));
  const attempts = step?.logId ? { [step.questionId]: undefined } : {};
  return { progress: { ...progress, steps, turn }, attempts };
}

export const moveOn =
  (step?: Step): Thunk =>
  (dispatch, getState) =>
    dispatch(changeReview(movedOn(getState(), step)));

export const reveal = (): Thunk => (dispatch, getState) => {
  const { progress } = getState().review;
  if (!progress?.turn) return;
  dispatch(
    changeReview({ progress: { ...progress, turn: { ...progress.turn, isRevealed: true } } }),
  );
};

export const setPractice =
  (practice: boolean): Thunk =>
  (dispatch, getState) => {
    const { progress } = getState().review;
    if (!progress?.turn) return;
    const turn = { ...progress.turn, practice };
    dispatch(changeReview({ progress: { ...progress, turn, isPractising: practice } }));
  };

export const skip = (): Thunk => (dispatch, getState) => {
  const turn = getState().review.progress?.turn;
  if (turn) dispatch(moveOn({ questionId: turn.questionId }));
};

/**
 * Shows the next question while the log is being stored. The stored sitting and the attempt move on
 * only after it, so a failure or a kill comes back to this turn with nothing lost.
 */
export const gradeTurn =
  (grade: Grade): Thunk<Promise<void>> =>
  async (dispatch, getState, { account }) => {
    const { progress } = getState().review;
    const turn = progress?.turn;
    const question = turn && selectQuestion(getState(), turn.questionId);
    if (!progress || !turn?.isRevealed || !question) return;
    const { reflection, answer } = selectAttempt(getState(), question.id);
    // Text that is too long is refused here, before the question leaves the screen.
    reflectionSchema.parse(reflection);
    const moment = deviceMoment();
    const practice = isPractice(progress, question.srs, moment) || undefined;
    const log = { id: turn.logId, questionId: question.id, grade, practice };

    const next = movedOn(getState(), stepOf({ ...log, at: moment.now }));
    // The end screen says that all is saved, so it waits for `followLogs`.
    const isEarly = Boolean(next.progress?.turn);
    if (isEarly) dispatch(reviewChanged({ progress: next.progress }));
    const isSameSitting = (): boolean => getState().review.progress?.planId === progress.planId;
    try {
      // The turn that names this log must be on the device before the log is.
      await account.drafts.whenStored();
      await account.journal.transact((transaction) => {
        addAnswer(transaction, question.id, answer);
        addLog(transaction, log, reflection);
      });
    } catch (error) {
      if (isSameSitting()) dispatch(reviewChanged({ progress }));
      throw error;
    }
    if (isEarly && isSameSitting()) {
      dispatch(changeReview({ progress: getState().review.progress, attempts: next.attempts }));
    }
  };

/** Goes back to a step's question: as it was before the grade if there was one, else unrevealed. */
const reopen =
  (step: Step, log?: ReviewLog): Thunk =>
  (dispatch, getState) => {
    const { progress } = getState().review;
    if (!progress?.steps.includes(step)) return;
    const turn = {
      questionId: step.questionId,
      logId: newId(),
      ...(log && { isRevealed: true, practice: Boolean(log.practice) }),
    };
    const attempt = log && { reflection: reflectionOf(log), ink: step.ink ?? [] };
    dispatch(
      changeReview({
        progress: { ...progress, steps: progress.steps.filter((other) => other !== step), turn },
        attempts: attempt ? { [step.questionId]: attempt } : {},
      }),
    );
  };

export const undo =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { account }) => {
    const step = selectSteps(getState()).at(-1);
    if (step?.logId) await withdrawLog(account.journal, step.logId);
    else if (step) dispatch(reopen(step));
  };

/**
 * The logs are the truth, so the sitting follows them: as soon as one is stored, and at the next
 * start if the app was killed in between.
 */
const followLogs =
  (): Thunk =>
  (dispatch, getState, { account }) => {
    const logOf = (id?: string): ReviewLog | undefined =>
      id ? account.journal.entry('reviewLogs', id)?.record : undefined;
    const graded = logOf(getState().review.progress?.turn?.logId);
    const lastStep = selectSteps(getState()).at(-1);
    const undone = logOf(lastStep?.logId);
    if (graded) dispatch(moveOn(stepOf(graded)));
    else if (lastStep && undone?.deleted) dispatch(reopen(lastStep, undone));
  };

export const restoreSitting = (): Thunk<Promise<void>> => async (dispatch, getState, slot) => {
  const { journal, drafts } = slot.account;
  journal.subscribe(({ reviewLogs }) => reviewLogs && dispatch(followLogs()));
  try {
    const [stored] = await Promise.all([readReview(drafts), journal.loadLogs()]);
    if (journal !== slot.opened?.journal) return;
    // A sitting that was begun in the meantime is the newer one.
    const { plan, attempts } = getState().review;
    dispatch(
      reviewChanged({ ...(!plan && stored), attempts: { ...stored.attempts, ...attempts } }),
    );
    dispatch(followLogs());
  } catch (error) {
    showProblem(error);
  }
  dispatch(reviewChanged({ isRestored: true }));
};
