// Runs jobs one at a time, so that only one photo is ever decoded.
import pLimit from 'p-limit';
import { logged } from '../log';

export interface JobOptions {
  /** Someone is looking at the screen for it, so it goes ahead of waiting jobs that are not. */
  isUrgent?: boolean;
  /** A job that has not started is dropped, and rejects with JobDropped. */
  signal?: AbortSignal;
}

export class JobDropped extends Error {}

export type Enqueue = <Result>(job: () => Promise<Result>, options?: JobOptions) => Promise<Result>;

/** `onIdle` runs as a job too, once nothing has been queued for a while. */
export function createQueue(onIdle: () => Promise<void>, idleMs: number): Enqueue {
  const inTurn = pLimit(1);
  const urgent: (() => Promise<void>)[] = [];
  const waiting: (() => Promise<void>)[] = [];
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  const rest = () => inTurn(onIdle).catch(logged('freeing the decoded photo failed'));

  // Each job asks for one turn, and a turn goes to whichever job is then the most urgent.
  async function runNext() {
    await (urgent.shift() ?? waiting.shift())?.();
    if (urgent.length + waiting.length === 0) idleTimer = setTimeout(rest, idleMs);
  }

  return (job, { isUrgent, signal } = {}) =>
    new Promise((resolve, reject) => {
      const run = async () => (signal?.aborted ? Promise.reject(new JobDropped()) : job());
      clearTimeout(idleTimer);
      (isUrgent ? urgent : waiting).push(() => run().then(resolve, reject));
      void inTurn(runNext);
    });
}
