// A PDF page's own text, which is exact where reading its picture is not.
import { printIn, type PageText } from '@mistake-journal/reader';
import { keyOfShown, LIMITS, type ImageInfo } from '@mistake-journal/shared';
import { logged } from '../../lib/log';
import { readPdfPage } from '../../lib/reader/pdfFile';
import { WHOLE_IMAGE } from '../covers/shapes';
import type { OpenDraft } from '../drafts/OpenDraft';
import { FEWEST_OWN_LETTERS, fileOf } from '../drafts/pdfPages';
import type { Page } from './batch';

/** Nothing for a photo, or once the page no longer lies as the file has it. */
export async function ownTextOf(
  draft: OpenDraft,
  { pdf, image }: Page,
): Promise<PageText | undefined> {
  const { corners, rotation, skew, mesh, region } = image.recipe;
  if (!pdf || corners || rotation || skew || mesh || region) return undefined;
  return readPdfPage(await fileOf(draft, pdf), pdf.page, Math.max(image.width, image.height));
}

/** Spares a question's image the background reading, unless something on it is hidden. */
export async function withOwnText(
  draft: OpenDraft,
  page: Page,
  image: ImageInfo,
): Promise<ImageInfo> {
  if (image.role !== 'question' || image.covers.length > 0) return image;
  const own = await ownTextOf(draft, page).catch(logged('A PDF’s text could not be read'));
  const print = own && printIn(own, image.recipe?.region ?? WHOLE_IMAGE);
  if (!print || print.text.length < FEWEST_OWN_LETTERS || print.text.length > LIMITS.textLength)
    return image;
  return { ...image, printed: { ...print, of: keyOfShown({ ...image, hiding: undefined }) } };
}
