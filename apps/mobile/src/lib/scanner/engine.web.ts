// The scanner in a browser: a worker that starts, and fetches Skia, with the first photo.
import { PhotoError } from '@mistake-journal/scanner';
import type { Scanner } from '@mistake-journal/scanner/engine';
import { log } from '../log';
import type { JobReply, JobRequest } from './worker/messages';

const WORKER_ADDRESS = 'scanner/worker.js';

let worker: Worker | null = null;

function ask(request: JobRequest): Promise<JobReply> {
  const asked = (worker ??= new Worker(WORKER_ADDRESS, { name: request.job }));
  return new Promise((resolve) => {
    asked.onmessage = ({ data }: MessageEvent<JobReply>) => resolve(data);
    asked.onerror = (event) => resolve({ failure: event.message ?? 'The worker did not load.' });
    asked.postMessage(request);
  });
}

export async function runInWorker(request: JobRequest, triesLeft = 1): Promise<unknown> {
  const reply = await ask(request);
  if ('result' in reply) return reply.result;
  if ('refusal' in reply) throw new PhotoError(reply.refusal.fileName, reply.refusal.problem);
  log.warn('the scanner worker failed');
  // A new worker gets a new graphics context and fresh memory.
  worker?.terminate();
  worker = null;
  if (triesLeft > 0) return runInWorker(request, triesLeft - 1);
  const message = navigator.onLine
    ? 'The scanner stopped. Try again, or reload the page.'
    : 'The scanner needs a connection the first time it is used in this browser.';
  throw new Error(message, { cause: reply.failure });
}

const remote = <Job extends keyof Scanner>(job: Job) =>
  ((...args: unknown[]) => runInWorker({ job, args })) as Scanner[Job];

const scanner: Scanner = {
  measure: remote('measure'),
  slice: remote('slice'),
  find: remote('find'),
  fault: remote('fault'),
  render: remote('render'),
  release: remote('release'),
};

export function engine(): Scanner {
  return scanner;
}
