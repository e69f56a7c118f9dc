// Lets long work show its progress, keep the screen alive and be cancelled.

const WORK_BETWEEN_PAUSES_MS = 40;

export interface Watcher {
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** Counts finished steps. It throws once the work is cancelled. */
export type Step = (count?: number) => Promise<void>;

export function paced(steps: number, { signal, onProgress }: Watcher): Step {
  let done = 0;
  let pausedAt = performance.now();
  return async (count = 1) => {
    done += count;
    if (performance.now() - pausedAt >= WORK_BETWEEN_PAUSES_MS) {
      onProgress(done / steps);
      await new Promise((resolve) => setTimeout(resolve));
      pausedAt = performance.now();
    }
    if (signal.aborted) throw new Error('Cancelled.');
  };
}
