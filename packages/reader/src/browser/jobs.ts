// Every job of the reader's worker: those that run anywhere, and those that need a canvas.
import { createJobs, type ReaderJobs } from '../jobs';
import type { Runtime } from '../runtime';
import { createPdfJobs, type PdfJobs } from './pdfJobs';
import { createWritingJobs, type WritingJobs } from './writingJobs';

export type BrowserJobs = PdfJobs & WritingJobs & ReaderJobs;

export function createBrowserJobs(runtime: Runtime): BrowserJobs {
  const jobs = createJobs(runtime);
  return { ...createPdfJobs(runtime), ...jobs, ...createWritingJobs(jobs) };
}
