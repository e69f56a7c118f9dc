// The scanner's web worker, bundled by scripts/prepare-web.mjs.
import { PhotoError } from '@mistake-journal/scanner';
import { createScanner, type Scanner } from '@mistake-journal/scanner/engine';
import { createBrowserHost } from './browserHost';
import type { JobReply, JobRequest } from './messages';
import { shrinkOnCanvas } from './shrinkOnCanvas';
import { warmUp } from './warmUp';

let hasPhoto = false;

async function start(): Promise<Scanner> {
  const scanner = createScanner(await createBrowserHost());
  if (!hasPhoto) await warmUp(scanner);
  return scanner;
}

// The worker is named after its first job, and shrinking needs no Skia.
let ready = self.name === 'shrink' ? undefined : start();
// A failure to start is the answer to the first job.
ready?.catch(() => {});

async function answer({ job, args }: JobRequest): Promise<JobReply> {
  try {
    if (job === 'shrink') return { result: await Reflect.apply(shrinkOnCanvas, null, args) };
    hasPhoto ||= job !== 'release';
    const scanner = await (ready ??= start());
    return { result: await Reflect.apply(scanner[job], scanner, args) };
  } catch (error) {
    if (!(error instanceof PhotoError)) return { failure: String(error) };
    return { refusal: { fileName: error.fileName, problem: error.problem } };
  }
}

self.onmessage = async ({ data }: MessageEvent<JobRequest>) => self.postMessage(await answer(data));
