// What the app and the reader's worker say to each other. All of it is text, as a WebView needs.
import type { Pixels } from '@mistake-journal/scanner';
import { fromBase64, toBase64 } from '@mistake-journal/shared';
import type { BrowserJobs } from './jobs';

/** The worker's own code, among the shipped files. */
export const WORKER_FILE = 'reader-worker.bin';

/** An argument that a job gets as pixels, shrunk to `longEdge` if it is longer. */
export interface PictureAt {
  picture: string;
  longEdge?: number;
}

/** An argument that a job gets as bytes. */
export interface FileAt {
  file: string;
}

type Sent<Value> = Value extends Pixels
  ? PictureAt
  : Value extends Uint8Array
    ? FileAt | Value
    : Value;
type AllSent<Values> = { [Index in keyof Values]: Sent<Values[Index]> };

export type JobName = keyof BrowserJobs;
export type JobArguments<Job extends JobName> = AllSent<Parameters<BrowserJobs[Job]>>;
export type JobResult<Job extends JobName> = Awaited<ReturnType<BrowserJobs[Job]>>;

/** The worker does one job at a time, so an answer needs no id. */
export interface JobRequest {
  job: JobName;
  args: unknown[];
}

/** The answer to `wants`: the only message that is not text. */
export interface FileDelivery {
  name: string;
  blob: Blob;
}

export type WorkerMessage =
  /** A shipped file by its name, or a file of the job's arguments by its address. */
  | { wants: string }
  | { result?: unknown }
  /** The job threw. The worker is not to be trusted with another. */
  | { failure: string };

export const isPictureAt = (value: unknown): value is PictureAt => 'picture' in Object(value);
export const isFileAt = (value: unknown): value is FileAt => 'file' in Object(value);

export function writeMessage(message: JobRequest | WorkerMessage): string {
  return JSON.stringify(message, (_key, value: unknown) =>
    value instanceof Uint8Array ? { base64: toBase64(value) } : value,
  );
}

export function readMessage<Message extends JobRequest | WorkerMessage>(text: string): Message {
  return JSON.parse(text, (_key, value) =>
    typeof value?.base64 === 'string' ? fromBase64(value.base64) : value,
  );
}
