// Takes or chooses a photo of the correct method, and saves it as an image.
import type { Reflection } from '@mistake-journal/shared';
import type { ImageFiles } from '../../lib/imageFiles.types';
import { picker } from '../../lib/photos/picker';
import { importPhoto, storePhoto } from '../../lib/scanner';
import { showToast } from '../../lib/toast';

/** Nothing, if the picker was cancelled. It is not cropped, as no one would check the crop. */
export async function pickMethodPhoto(
  files: ImageFiles,
  from: 'camera' | 'library',
): Promise<Reflection['methodImage']> {
  const [picked] = await (from === 'camera' ? picker.take() : picker.choose(1));
  if (!picked) return undefined;
  const stored = await storePhoto(files, picked);
  picker.release(picked.uri);
  const pages = await importPhoto(files, stored, null, { isUrgent: true });
  for (const { source } of pages) await files.remove('sources', source.path);
  for (const { image } of pages.slice(1)) await files.remove('images', image.path);
  if (pages.length > 1) showToast('That screenshot is very long, so its first part was used.');
  const { path, width, height } = pages[0].image;
  return { imagePath: path, width, height };
}
