// What the buttons and keys of a sitting do.
import { GRADES, type Grade } from '@mistake-journal/shared';
import { useFocusEffect } from 'expo-router';
import pLimit from 'p-limit';
import { useCallback, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { tapFeedback } from '../../lib/haptics';
import { listenToKeys } from '../../lib/keys';
import { describeProblem } from '../../lib/problems';
import {
  useAppDispatch,
  useAppSelector,
  useAppStore,
  type State,
  type Thunk,
} from '../../store/hooks';
import { selectAttempt, selectTurn } from './selectors';
import { gradeTurn, reveal, skip, undo } from './sittingActions';

export interface SittingControls {
  reveal(): void;
  grade(grade: Grade): void;
  skip(): void;
  undo(): void;
}

interface Problem {
  message: string;
  /** The turn and the work that it was about. */
  about: unknown[];
}

function workInHand(state: State): unknown[] {
  const turn = selectTurn(state);
  return [turn?.logId, turn && selectAttempt(state, turn.questionId)];
}

/** The controls, and why the last one failed, until the question or the work on it changes. */
export function useSittingControls(): [SittingControls, string | undefined] {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const [problem, setProblem] = useState<Problem>();
  const message = useAppSelector((state) =>
    problem && shallowEqual(problem.about, workInHand(state)) ? problem.message : undefined,
  );

  const controls = useMemo((): SittingControls => {
    // In turn, so that quick keys all count and a repeated grade finds its question gone.
    const inTurn = pLimit(1);
    const run = (action: Thunk<unknown>): void => {
      tapFeedback();
      inTurn(() => dispatch(action)).then(
        () => setProblem(undefined),
        (error: unknown) =>
          setProblem({
            message: `That was not saved. ${describeProblem(error)}`,
            about: workInHand(store.getState()),
          }),
      );
    };
    return {
      reveal: () => run(reveal()),
      grade: (grade) => run(gradeTurn(grade)),
      skip: () => run(skip()),
      undo: () => run(undo()),
    };
  }, [dispatch, store]);

  useFocusEffect(
    useCallback(
      () =>
        listenToKeys((key) => {
          const grade: Grade | undefined = GRADES[Number(key) - 1];
          if (grade) controls.grade(grade);
          else if (key === 'space') controls.reveal();
          else if (key === 'undo' || key === 'u') controls.undo();
          else return false;
          return true;
        }),
      [controls],
    ),
  );

  return [controls, message];
}
