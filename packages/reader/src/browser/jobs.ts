// Every job of the reader's worker: those that run anywhere, and those that need a canvas.
import { createJobs, type ReaderJobs } from '../jobs';
import type { Runtime } from '../runtime';
import { createWritingJobs, type WritingJobs } from './writingJobs';

export type BrowserJobs = WritingJobs & ReaderJobs;

export function createBrowserJobs(runtime: Runtime): BrowserJobs {
  const jobs = createJobs(runtime);
  return { ...jobs, ...createWritingJobs(jobs) };
}
