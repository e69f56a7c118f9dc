// Runs jobs one at a time, so that only one photo is ever decoded.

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
  const urgent: (() => Promise<void>)[] = [];
  const waiting: (() => Promise<void>)[] = [];
  let isRunning = false;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  async function drain() {
    if (isRunning) return;
    isRunning = true;
    let last;
    for (let next; (next = urgent.shift() ?? waiting.shift()); last = next) await next();
    isRunning = false;
    if (last !== rest) idleTimer = setTimeout(startResting, idleMs);
  }

  const rest = () => onIdle().catch(() => {});

  function startResting() {
    waiting.push(rest);
    void drain();
  }

  return (job, { isUrgent, signal } = {}) =>
    new Promise((resolve, reject) => {
      const run = async () => (signal?.aborted ? Promise.reject(new JobDropped()) : job());
      clearTimeout(idleTimer);
      (isUrgent ? urgent : waiting).push(() => run().then(resolve, reject));
      void drain();
    });
}
