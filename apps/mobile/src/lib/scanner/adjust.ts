// Scans or adjusts an image that is saved already. The saved file is never changed or removed.
import { carryCovers } from '@mistake-journal/scanner';
import { AUTOMATIC_HIDING, type QuestionImage, type Recipe } from '@mistake-journal/shared';
import type { ImageFiles } from '../imageFiles.types';
import { withScanner } from './jobs';
import { PLAIN_PHOTO, saveScans, type Scan } from './scans';
import { inputOf, storePhoto, type Source } from './sources';

/** What the crop editor starts from. */
export interface Adjustment {
  image: QuestionImage;
  source: Source;
  /** The recipe that makes the image, as it is now, from the source. */
  recipe: Recipe;
}

const NAME = 'This image';

async function startingPoint(files: ImageFiles, { path, source, recipe, hidden }: QuestionImage) {
  if (source && recipe && (await files.uri('sources', source))) {
    return { stored: { path: source, name: NAME }, recipe };
  }
  const colour = hidden?.colourPath && (await files.uri('images', hidden.colourPath));
  const uri = colour ?? (await files.uri('images', path));
  if (!uri) throw new Error('This image is not on this device yet. Connect, then try again.');
  return { stored: await storePhoto(files, { uri, name: NAME }), recipe: PLAIN_PHOTO };
}

/** Starts from the source photo while this device has it, and otherwise from the saved image. */
export async function beginAdjusting(files: ImageFiles, image: QuestionImage): Promise<Adjustment> {
  const { stored, recipe } = await startingPoint(files, image);
  const { photo } = await withScanner(
    async (scanner) => scanner.measure(await inputOf(files, stored)),
    { isUrgent: true },
  );
  const source = { ...stored, ...photo };
  if (recipe.filter !== 'no-pen') return { image, recipe, source };
  // The source still has the pen that this filter took out.
  return {
    image: { hiding: AUTOMATIC_HIDING, ...image },
    recipe: { ...recipe, filter: 'clean' },
    source,
  };
}

/** Saves the image under a new path, with its role, its covers and its hiding. */
export async function finishAdjusting(
  files: ImageFiles,
  { image, source, recipe: before }: Adjustment,
  recipe: Recipe,
): Promise<Scan> {
  const [adjusted] = await saveScans(files, source, [recipe]);
  return { ...adjusted, role: image.role, ...carryCovers(image, source, before, recipe) };
}
