// Starting, resuming and ending review sittings. One is current, and unfinished ones wait behind it.
import { deviceMoment } from '../../lib/deviceTime';
import { newId } from '../../lib/ids';
import { showProblem } from '../../lib/toast';
import type { State, Thunk } from '../../store/hooks';
import { selectQuestion } from '../journal/selectors';
import { rowOf } from '../journal/table';
import { hasReflection } from '../reflection/reflection';
import { remainingOf, selectAllSittings, wasBegun } from './remaining';
import { reviewChanged, type StoredReview } from './reviewSlice';
import { selectSitting } from './selectors';
import type { Plan, Sitting } from './sitting';
import { followLogs, turnFor } from './sittingActions';
import { changeReview, readReview } from './storedReview';

const MOST_WAITING = 10;

export interface SittingOptions extends Pick<Plan, 'isToday' | 'subject' | 'examId'> {
  isPractising?: boolean;
}

const repsOf = (state: State, ids: readonly string[]): Plan['asked'] =>
  Object.fromEntries(ids.map((id) => [id, selectQuestion(state, id)?.srs.reps ?? 0]));

/**
 * Typed text outlives its sitting, and waits while its question is in Recently deleted. Ink stays
 * only with a sitting that stopped on it: next time it would give the working away.
 */
function attemptsOutside(state: State, sittings: readonly Sitting[]): StoredReview['attempts'] {
  const inHand = new Set(sittings.map(({ progress }) => progress.turn?.questionId));
  const attempts = Object.entries(state.review.attempts).flatMap(([id, attempt]) => {
    if (!attempt || inHand.has(id)) return [];
    const { ink: _ink, isInkMethod: _isInkMethod, ...typed } = attempt;
    const isWanted =
      (hasReflection(typed.reflection) || typed.answer) && rowOf(state.journal.questions, id);
    return [[id, isWanted ? { ...typed, ink: [] } : undefined]];
  });
  return Object.fromEntries(attempts);
}

/** The sittings that are worth coming back to, apart from one. */
function waitingBesides(state: State, id?: string): Sitting[] {
  const moment = deviceMoment();
  return selectAllSittings(state)
    .filter((sitting) => sitting.plan.id !== id && wasBegun(state, sitting))
    .filter((sitting) => remainingOf(state, sitting, moment).currentId)
    .slice(0, MOST_WAITING);
}

export const beginSitting =
  (ids: readonly string[], { isPractising, ...source }: SittingOptions = {}): Thunk =>
  (dispatch, getState) => {
    const state = getState();
    const questionIds = [...new Set(ids)];
    const asked = source.isToday ? undefined : repsOf(state, questionIds);
    const plan = { id: newId(), questionIds, asked, ...source };
    const progress = { planId: plan.id, steps: [], turn: turnFor(ids[0]), isPractising };
    const waiting = waitingBesides(state);
    dispatch(changeReview({ plan, progress, waiting, attempts: attemptsOutside(state, waiting) }));
  };

/** Puts questions in front of the running sitting, which carries on after them. */
export const interruptSitting =
  (ids: readonly string[]): Thunk =>
  (dispatch, getState) => {
    const { plan, progress } = getState().review;
    if (!plan || !progress) return dispatch(beginSitting(ids));
    const questionIds = [...new Set([...ids, ...plan.questionIds])];
    const asked = { ...plan.asked, ...repsOf(getState(), ids) };
    dispatch(
      changeReview({
        plan: { ...plan, questionIds, asked },
        progress: { ...progress, turn: turnFor(ids[0]) },
      }),
    );
  };

/**
 * Leaves out of the current sitting what no longer belongs in it. A question that is being worked
 * on stays, unless the sitting is only now being opened again.
 */
export const refreshSitting =
  ({ isOpening = false } = {}): Thunk =>
  (dispatch, getState) => {
    const state = getState();
    const sitting = selectSitting(state);
    if (!sitting) return;
    const { plan, progress, currentId } = remainingOf(state, sitting, deviceMoment());
    let { turn } = progress;
    if (turn && turn.questionId !== currentId) {
      const isInHand = turn.isRevealed || state.review.attempts[turn.questionId];
      if (isOpening || !isInHand) turn = turnFor(currentId);
    } else if (turn && isOpening) turn = { ...turn, shownAt: Date.now() };
    if (plan !== sitting.plan) dispatch(changeReview({ plan }));
    if (progress !== sitting.progress || turn !== progress.turn)
      dispatch(changeReview({ progress: { ...progress, turn } }));
  };

export const resumeSitting =
  (id: string): Thunk =>
  (dispatch, getState) => {
    const sitting = selectAllSittings(getState()).find(({ plan }) => plan.id === id);
    if (!sitting) return;
    dispatch(changeReview({ ...sitting, waiting: waitingBesides(getState(), id) }));
    dispatch(followLogs());
    dispatch(refreshSitting({ isOpening: true }));
  };

/** Ends the named sitting, or else the current one. The others go on waiting. */
export const endSitting =
  (id?: string): Thunk =>
  (dispatch, getState) => {
    const state = getState();
    const waiting = waitingBesides(state, id ?? state.review.plan?.id);
    const attempts = attemptsOutside(state, waiting);
    dispatch(changeReview({ plan: undefined, progress: undefined, waiting, attempts }));
  };

/** A finished sitting is over once its screen closes; an unfinished one waits on Today. */
export const leaveSitting = (): Thunk => (dispatch, getState) => {
  const { progress } = getState().review;
  dispatch(reviewChanged({ isOpen: false }));
  if (progress && !progress.turn) dispatch(endSitting());
};

export const restoreSitting = (): Thunk<Promise<void>> => async (dispatch, getState, slot) => {
  const { journal, drafts } = slot.account;
  journal.subscribe(({ reviewLogs, questions, users }) => {
    if (reviewLogs) dispatch(followLogs());
    const { isOpen, progress } = getState().review;
    // Going through a long plan is too slow to do for the sitting's own grades and views.
    const own = new Set(progress?.steps.map(({ logId }) => logId));
    const isNews =
      users ||
      reviewLogs?.some(({ id, deleted }) => !deleted && !own.has(id)) ||
      questions?.some(({ retired }) => retired);
    if (isOpen && isNews) dispatch(refreshSitting());
  });
  try {
    const [stored] = await Promise.all([readReview(drafts), journal.loadLogs()]);
    if (journal !== slot.opened?.journal) return;
    // A sitting that was begun in the meantime is the newer one.
    const { plan, attempts } = getState().review;
    const waiting = stored.waiting.filter((sitting) => sitting.plan.id !== plan?.id);
    const latest = plan ? undefined : waiting.shift();
    dispatch(reviewChanged({ ...latest, waiting, attempts: { ...stored.attempts, ...attempts } }));
    dispatch(followLogs());
  } catch (error) {
    showProblem(error);
  }
  dispatch(reviewChanged({ isRestored: true }));
};
