// What the buttons and keys of a sitting do.
import { GRADES, type Grade } from '@mistake-journal/shared';
import { useFocusEffect } from 'expo-router';
import pLimit from 'p-limit';
import { useCallback, useMemo, useState } from 'react';
import { tapFeedback } from '../../lib/haptics';
import { listenToKeys } from '../../lib/keys';
import { describeProblem } from '../../lib/problems';
import { useAppDispatch, type Thunk } from '../../store/hooks';
import { gradeTurn, reveal, skip, undo } from './sittingActions';

export interface SittingControls {
  reveal(): void;
  grade(grade: Grade): void;
  skip(): void;
  undo(): void;
}

/** The controls, and why the last one failed if it did. */
export function useSittingControls(): [SittingControls, string | undefined] {
  const dispatch = useAppDispatch();
  const [problem, setProblem] = useState<string>();

  const controls = useMemo((): SittingControls => {
    // In turn, so that quick keys all count and a repeated grade finds its question gone.
    const inTurn = pLimit(1);
    const run = (action: Thunk<unknown>): void => {
      tapFeedback();
      inTurn(() => dispatch(action)).then(
        () => setProblem(undefined),
        (error: unknown) => setProblem(`That was not saved. ${describeProblem(error)}`),
      );
    };
    return {
      reveal: () => run(reveal()),
      grade: (grade) => run(gradeTurn(grade)),
      skip: () => run(skip()),
      undo: () => run(undo()),
    };
  }, [dispatch]);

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

  return [controls, problem];
}
