// The reader's worker, in a browser and in a phone's hidden WebView. It loads nothing by itself,
// since a WebView in a released app cannot: it asks the app for each file.
import { fromBase64 } from '@mistake-journal/shared';
import { decodePicture } from './canvas';
import { capMemory } from './capMemory';
import { createBrowserJobs } from './jobs';
import { isFileAt, isPictureAt, readMessage, writeMessage } from './messages';
import type { FileDelivery, JobRequest, WorkerMessage } from './messages';

const awaited = new Map<string, ((blob: Blob) => void)[]>();
const say = (message: WorkerMessage): void => self.postMessage(writeMessage(message));

async function blobOf(name: string): Promise<Blob> {
  if (name.startsWith('data:')) return new Blob([fromBase64(name.slice(name.indexOf(',') + 1))]);
  if (!awaited.has(name)) say({ wants: name });
  return new Promise((resolve) => awaited.set(name, [...(awaited.get(name) ?? []), resolve]));
}

const file = async (name: string): Promise<Uint8Array> =>
  new Uint8Array(await (await blobOf(name)).arrayBuffer());

async function received(argument: unknown): Promise<unknown> {
  if (isPictureAt(argument))
    return decodePicture(await blobOf(argument.picture), argument.longEdge);
  // JSON turns a missing argument into null.
  return isFileAt(argument) ? file(argument.file) : (argument ?? undefined);
}

capMemory();
const jobs = createBrowserJobs({ file });

async function run({ job, args }: JobRequest): Promise<void> {
  try {
    say({ result: await Reflect.apply(jobs[job], jobs, await Promise.all(args.map(received))) });
  } catch (error) {
    say({ failure: String(error) });
  }
}

self.onmessage = ({ data }: MessageEvent<string | FileDelivery>) => {
  if (typeof data === 'string') return void run(readMessage<JobRequest>(data));
  awaited.get(data.name)?.forEach((resolve) => resolve(data.blob));
  awaited.delete(data.name);
};
