// Makes a smaller copy of a saved image in a browser, in the scanner's worker.
import { runInWorker } from './engine.web';
import { inImageQueue } from './jobs';
import type { Preview } from './previewOf';
import type { ShrinkOptions } from './shrinkImage';

export function shrinkImage(uri: string, options: ShrinkOptions): Promise<Preview> {
  const args = [uri, options.longEdge, options.covers];
  return inImageQueue(() => runInWorker({ job: 'shrink', args }) as Promise<Preview>, options);
}
