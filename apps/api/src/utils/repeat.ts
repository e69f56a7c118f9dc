// Background work at intervals: never two runs at once, and one log line for a spell of failures.
import { logger } from '../config/logger';

/** Gives back the way to stop. */
export function repeat(work: () => Promise<void>, everyMs: number, failure: string): () => void {
  let isRunning = false;
  let isFailing = false;
  const timer = setInterval(async () => {
    if (isRunning) return;
    isRunning = true;
    try {
      await work();
      isFailing = false;
    } catch (err) {
      if (!isFailing) logger.warn({ err }, failure);
      isFailing = true;
    }
    isRunning = false;
  }, everyMs).unref();
  return () => clearInterval(timer);
}
