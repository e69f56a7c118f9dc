// The scanner's web worker, bundled by scripts/prepare-web.mjs.
import { PhotoError } from '@mistake-journal/scanner';
import { createScanner, type Scanner } from '@mistake-journal/scanner/engine';
import { createBrowserHost } from './browserHost';
import type { JobReply, JobRequest } from './messages';
import { shrinkOnCanvas } from './shrinkOnCanvas';

let ready: Promise<Scanner> | undefined;

async function answer({ job, args }: JobRequest): Promise<JobReply> {
  try {
    if (job === 'shrink') return { result: await Reflect.apply(shrinkOnCanvas, null, args) };
    const scanner = await (ready ??= createBrowserHost().then(createScanner));
    return { result: await Reflect.apply(scanner[job], scanner, args) };
  } catch (error) {
    if (!(error instanceof PhotoError)) return { failure: String(error) };
    return { refusal: { fileName: error.fileName, problem: error.problem } };
  }
}

self.onmessage = async ({ data }: MessageEvent<JobRequest>) => self.postMessage(await answer(data));
