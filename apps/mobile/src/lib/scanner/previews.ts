// Pictures that are shown but never stored, and the layout of a page.
import type { Framing, PageLayout } from '@mistake-journal/scanner';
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

/** The blocks of text on a page, in fractions of the image that the framing makes. */
export function layoutOfPage(
  files: ImageFiles,
  source: StoredPhoto,
  framing: Framing,
): Promise<PageLayout> {
  return withScanner(async (scanner) => scanner.layout(await inputOf(files, source), framing), {
    isUrgent: true,
  });
}
