// The app's one image queue.
import type { Scanner } from '@mistake-journal/scanner/engine';
import { logged } from '../log';
import { engine } from './engine';
import { createQueue, type JobOptions } from './queue';

/** Long enough to drag a corner without the photo being decoded again. */
const KEEP_DECODED_MS = 15_000;

// Undefined until a job needs it, so that resting never loads Skia.
let inUse: Scanner | undefined;

export const inImageQueue = createQueue(async () => inUse?.release(), KEEP_DECODED_MS);

/** Gives the work the scanner to itself, once the jobs before it are done. */
export function withScanner<Result>(
  work: (scanner: Scanner) => Promise<Result>,
  options?: JobOptions,
): Promise<Result> {
  return inImageQueue(() => work((inUse = engine())), options);
}

/** Loads Skia ahead of the first photo. A failure shows again, with a message, when one arrives. */
export function prepareScanner(): void {
  withScanner(async (scanner) => scanner.release()).catch(logged('loading the scanner failed'));
}
