// Pictures that are shown but never stored, .
import type { Recipe } from '@mistake-journal/shared';
import type { ImageFiles } from '../imageFiles.types';
import { withScanner } from './jobs';
import { previewOf, type Preview } from './previewOf';
import { inputOf, type StoredPhoto } from './sources';

export async function previewScan(
  files: ImageFiles,
  source: StoredPhoto,
  recipe: Recipe,
  longEdge: number,
  signal?: AbortSignal,
): Promise<Preview> {
  const jpeg = await withScanner(
    async (scanner) => scanner.render(await inputOf(files, source), recipe, { longEdge }),
    { isUrgent: true, signal },
  );
  return previewOf(jpeg);
}
