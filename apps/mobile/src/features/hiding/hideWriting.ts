// The chore that gives a saved image its blank copy. The image's own file is never changed.
import { AUTOMATIC_HIDING, keyOfHiding, needsPreparing } from '@mistake-journal/shared';
import type { Hidden, ImageInfo } from '@mistake-journal/shared';
import { newImagePath } from '../../lib/ids';
import { logged } from '../../lib/log';
import { runReader } from '../../lib/reader';
import { saveScans } from '../../lib/scanner';
import type { JobOptions } from '../../lib/scanner/queue';
import type { AccountImages } from '../account/AccountImages';
import type { ImageChore } from '../images/ImageChores';
import { groundworkOf, planOf, sourceOf } from './findWriting';

/** Only of an image whose filter made it grey, and only while its photo is on this device. */
async function newColourCopy(images: AccountImages, image: ImageInfo): Promise<string | undefined> {
  const source = await sourceOf(images, image);
  if (!source || image.hidden?.colourPath || !['clean', 'bw'].includes(source.recipe.filter))
    return;
  const recipe = { ...source.recipe, filter: 'colour' as const };
  return (await saveScans(images.files, source.stored, [recipe]))[0].path;
}

async function prepare(
  images: AccountImages,
  image: ImageInfo,
  options: JobOptions,
): Promise<Hidden> {
  const { files } = images;
  const colourCopy = await newColourCopy(images, image);
  let colourPath = image.hidden?.colourPath;
  try {
    const groundwork = await groundworkOf(images, image, options, colourPath ?? colourCopy);
    const plan = planOf(groundwork, image);
    const blank = await runReader('paintBlank', [plan, ...groundwork.pictures], {
      ...options,
      isLight: true,
    });
    const blankPath = blank.jpeg && newImagePath();
    if (blank.jpeg && blankPath) await files.write('images', blankPath, blank.jpeg);
    if (blank.hasColouredPen) colourPath ??= colourCopy;
    return {
      key: keyOfHiding(image.hiding ?? AUTOMATIC_HIDING),
      blankPath,
      colourPath,
      paper: blank.paper,
      isHandwritten: groundwork.isHandwritten || blank.isEmptied || undefined,
      optionMarks: groundwork.optionMarks,
      isRedrawn: plan.optionMarks && true,
    };
  } finally {
    if (colourCopy && colourCopy !== colourPath)
      await files.remove('images', colourCopy).catch(logged('A spare colour copy was not removed'));
  }
}

export const hideWriting: ImageChore = {
  isNeeded: needsPreparing,
  run: async ({ images }, image, options) => ({ hidden: await prepare(images, image, options) }),
};
