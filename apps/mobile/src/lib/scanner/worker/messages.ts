// What the web app and the scanner's worker say to each other.
import type { PhotoProblem } from '@mistake-journal/scanner';
import type { Scanner } from '@mistake-journal/scanner/engine';

export interface JobRequest {
  job: keyof Scanner | 'shrink';
  args: unknown[];
}

export type JobReply =
  | { result: unknown }
  | { refusal: { fileName: string; problem: PhotoProblem } }
  /** Anything else; the worker is then not to be trusted with another job. */
  | { failure: string };
