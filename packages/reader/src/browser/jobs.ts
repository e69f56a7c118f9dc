// Every job of the reader's worker: those that run anywhere, and those that need a canvas.
import { createJobs, type ReaderJobs } from '../jobs';
import type { Runtime } from '../runtime';

export type BrowserJobs = ReaderJobs;

export function createBrowserJobs(runtime: Runtime): BrowserJobs {
  return { ...createJobs(runtime) };
}
