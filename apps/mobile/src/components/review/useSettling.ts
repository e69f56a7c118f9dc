// The bottom bar's buttons change under the finger, so the rest of a double or triple tap must not
// press the new ones.
import { useEffect, useState } from 'react';

const QUIET_MS = 350;

export interface Settling {
  isSettling: boolean;
  /** Makes a press that does nothing while settling, except start the wait again. */
  guarded(press: () => void): () => void;
}

export function useSettling(stage: string): Settling {
  const [settledStage, setSettledStage] = useState(stage);
  const [strayTaps, setStrayTaps] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => setSettledStage(stage), QUIET_MS);
    return () => clearTimeout(timer);
  }, [stage, strayTaps]);
  const isSettling = stage !== settledStage;
  return {
    isSettling,
    guarded: (press) => (isSettling ? () => setStrayTaps((taps) => taps + 1) : press),
  };
}
