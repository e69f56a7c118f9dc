// Every job of the reader's worker: those that run anywhere, and those that need a canvas.
import {
  flattenPage,
  runToEnd,
  type FlatteningJob,
  type Framing,
  type Pixels,
} from '@mistake-journal/scanner';
import { createJobs, type ReaderJobs } from '../jobs';
import type { Runtime } from '../runtime';
import { createPdfJobs, type PdfJobs } from './pdfJobs';
import { createWritingJobs, type WritingJobs } from './writingJobs';

/** The scanner's heaviest analysis, which needs a JIT. */
const scannerJobs = {
  flattenPage: async (picture: Pixels, job: FlatteningJob): Promise<Framing | null> =>
    runToEnd(flattenPage(picture, job)),
};

export type BrowserJobs = typeof scannerJobs & PdfJobs & WritingJobs & ReaderJobs;

export function createBrowserJobs(runtime: Runtime): BrowserJobs {
  const jobs = createJobs(runtime);
  return { ...scannerJobs, ...createPdfJobs(runtime), ...jobs, ...createWritingJobs(jobs) };
}
