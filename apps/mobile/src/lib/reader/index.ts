// Runs the page reader's jobs, off the screen's thread.
import type { JobArguments, JobName, JobResult } from '@mistake-journal/reader/messages';
import type { JobOptions } from '../scanner/queue';
import { Reader } from './Reader';

export interface ReaderOptions extends JobOptions {
  /** For a job that needs no model. It has a worker of its own, so it never waits for a reading. */
  isLight?: boolean;
}

const withModels = new Reader();
const light = new Reader();

export function runReader<Job extends JobName>(
  job: Job,
  args: JobArguments<Job>,
  { isLight, ...options }: ReaderOptions = {},
): Promise<JobResult<Job>> {
  const request = { job, args: args as unknown[] };
  return (isLight ? light : withModels).run(request, options) as Promise<JobResult<Job>>;
}
