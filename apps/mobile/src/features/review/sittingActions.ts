// Moving through a review sitting: reveal, grade, skip and undo.
import { reflectionSchema, type Grade, type ReviewLog } from '@mistake-journal/shared';
import { deviceMoment } from '../../lib/deviceTime';
import { newId } from '../../lib/ids';
import type { State, Thunk } from '../../store/hooks';
import { selectQuestion } from '../journal/selectors';
import { addLog, withdrawLog } from '../reflection/logActions';
import { followedBy, reflectionOf } from '../reflection/reflection';
import { addAnswer } from './attemptActions';
import { reviewChanged, type StoredReview } from './reviewSlice';
import { selectAttempt, selectIsLive, selectIsPracticeGrade, selectSteps } from './selectors';
import { nextToDo, stepOf, type Step, type Turn } from './sitting';
import { changeReview } from './storedReview';

export const turnFor = (questionId?: string): Turn | undefined =>
  questionId ? { questionId, logId: newId(), shownAt: Date.now() } : undefined;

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
  (isPractising: boolean): Thunk =>
  (dispatch, getState) => {
    const { progress } = getState().review;
    if (progress) dispatch(changeReview({ progress: { ...progress, isPractising } }));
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
    const practice = selectIsPracticeGrade(getState(), grade, moment) || undefined;
    const log = {
      id: turn.logId,
      questionId: question.id,
      grade,
      practice,
      seenReps: question.srs.reps,
    };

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
    const turn = { ...turnFor(step.questionId)!, ...(log && { isRevealed: true }) };
    // A question that has come back in the meantime may have newer words waiting.
    const typed = selectAttempt(getState(), step.questionId);
    const attempt = log && {
      ...typed,
      reflection: followedBy(reflectionOf(log), typed.reflection),
      ink: step.ink ?? [],
    };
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
export const followLogs =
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
