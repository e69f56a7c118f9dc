// Works something out from every log without holding up the screen.
import { dayOf, type LogsOf, type Moment } from '@mistake-journal/shared';
import { startTransition, useEffect, useEffectEvent, useState } from 'react';
import { showProblem } from '../../lib/toast';
import { useAppSelector, useFocusedSelector } from '../../store/hooks';
import { selectAreLogsLoaded, selectLogsOf } from '../journal/selectors';

export type Study<Result> = (
  logsOf: LogsOf,
  moment: Moment,
  signal: AbortSignal,
) => Promise<Result>;

/** Runs again when `study`, the logs or the day change, and keeps the last result meanwhile. */
export function useStudied<Result>(study: Study<Result>, moment: Moment): Result | undefined {
  const areLogsLoaded = useAppSelector(selectAreLogsLoaded);
  const logsOf = useFocusedSelector(selectLogsOf);
  const { start } = dayOf(moment);
  const [result, setResult] = useState<Result>();
  const momentNow = useEffectEvent(() => moment);
  useEffect(() => {
    if (!areLogsLoaded) return undefined;
    const work = new AbortController();
    const begin = async (): Promise<void> => {
      const found = await study(logsOf, momentNow(), work.signal);
      if (!work.signal.aborted) startTransition(() => setResult(found));
    };
    // Not in the frame that opens the screen.
    const timer = setTimeout(() => begin().catch(showProblem));
    return () => {
      clearTimeout(timer);
      work.abort();
    };
  }, [study, areLogsLoaded, logsOf, start]);
  return result;
}
