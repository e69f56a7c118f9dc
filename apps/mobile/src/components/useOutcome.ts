// Work that begins when a component appears, and is called off when it goes.
import { useEffect, useEffectEvent, useState } from 'react';
import { describeProblem } from '../lib/problems';

export function useOutcome<Value>(work: (signal: AbortSignal) => Promise<Value>): {
  value?: Value;
  problem?: string;
} {
  const [outcome, setOutcome] = useState({});
  const begin = useEffectEvent(work);
  useEffect(() => {
    const mounted = new AbortController();
    begin(mounted.signal).then(
      (value) => setOutcome({ value }),
      (error: unknown) => mounted.signal.aborted || setOutcome({ problem: describeProblem(error) }),
    );
    return () => mounted.abort();
  }, []);
  return outcome;
}
