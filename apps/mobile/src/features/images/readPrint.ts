// Reads the print in saved photos, for search and for screen readers.
import { keyOfShown, LIMITS, needsReading, pathBeforeAnswer } from '@mistake-journal/shared';
import { runReader } from '../../lib/reader';
import type { ImageChore } from './ImageChores';

export const readPrint: ImageChore = {
  isNeeded: needsReading,

  async run(account, image, options) {
    const picture = await account.images.uriOf(pathBeforeAnswer(image) ?? image.path);
    const { text, lineHeight } = await runReader('readText', [{ picture }, image.covers], options);
    const kept = Array.from(text).slice(0, LIMITS.textLength).join('');
    return { printed: { text: kept, ...(lineHeight && { lineHeight }), of: keyOfShown(image) } };
  },
};
