// Undo for the editors: the steps back, and a value that keeps its own.
import { useCallback, useRef, useState } from 'react';

const MOST_STEPS = 100;

interface UndoSteps<Step> {
  canUndo: boolean;
  /** Changes in a row with the same `run`, such as key presses on one handle, undo as one. */
  remember(before: Step, run?: number): void;
  undo(): void;
}

/** For state that is kept elsewhere, and put back by `restore`. */
export function useUndoSteps<Step>(restore: (before: Step) => void): UndoSteps<Step> {
  const steps = useRef<{ before: Step; run?: number }[]>([]);
  const [canUndo, setCanUndo] = useState(false);

  const remember = useCallback((before: Step, run?: number) => {
    if (run !== undefined && run === steps.current.at(-1)?.run) return;
    steps.current = [...steps.current.slice(1 - MOST_STEPS), { before, run }];
    setCanUndo(true);
  }, []);

  function undo(): void {
    const last = steps.current.pop();
    setCanUndo(steps.current.length > 0);
    if (last) restore(last.before);
  }

  return { canUndo, remember, undo };
}

interface Undoable<Value> extends Omit<UndoSteps<Value>, 'remember'> {
  value: Value;
  /** An edit that changes nothing is no step. */
  change(edit: (value: Value) => Value, run?: number): void;
}

export function useUndoable<Value>(first: Value): Undoable<Value> {
  const [value, setValue] = useState(first);
  // A change may come after a wait, or before the last one is drawn.
  const latest = useRef(first);
  const { remember, ...steps } = useUndoSteps<Value>((before) =>
    setValue((latest.current = before)),
  );

  const change = useCallback<Undoable<Value>['change']>(
    (edit, run) => {
      const next = edit(latest.current);
      if (JSON.stringify(next) === JSON.stringify(latest.current)) return;
      remember(latest.current, run);
      setValue((latest.current = next));
    },
    [remember],
  );

  return { value, change, ...steps };
}
