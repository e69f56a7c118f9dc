// For work that must come to nothing once the learner has left the part that began it.
import { useEffect, useRef } from 'react';

/** Gives the signal that is aborted when the component goes. */
export function useWhileMounted(): () => AbortSignal {
  const mounted = useRef(new AbortController());
  useEffect(() => {
    const controller = (mounted.current = new AbortController());
    return () => controller.abort();
  }, []);
  return () => mounted.current.signal;
}
