// What the crop editor opens with.
import type { Recipe } from '@mistake-journal/shared';
import type { ImageFiles } from '../../lib/imageFiles.types';
import { findFraming, inputOf, lastFilter, type Source } from '../../lib/scanner';
import type { CropStart } from './CropScreen';

/** Given only a rotation, the corners are found and the last filter is chosen. */
export async function cropStartOf(
  files: ImageFiles,
  source: Source,
  from: Recipe | Pick<Recipe, 'rotation'>,
): Promise<CropStart> {
  const { uri } = await inputOf(files, source);
  if ('filter' in from) return { files, source, uri, recipe: from };
  const found = await findFraming(files, source);
  return { files, source, uri, found, recipe: { ...found, ...from, filter: await lastFilter() } };
}
