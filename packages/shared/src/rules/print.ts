// The printed words that were read in a question's photos.
import { imagesOf, type ImageInfo, type QuestionImage } from '../records/image';
import { canonicalJson } from '../sync/values';
import { fingerprintOf, pathBeforeAnswer } from './hiding';

/** Changes with whatever the image shows before its answer. */
export const keyOfShown = (image: QuestionImage): string =>
  fingerprintOf(canonicalJson([pathBeforeAnswer(image) ?? null, image.covers]));

/** A reading from before a cover was drawn could give away what is under it, so it counts as none. */
const isRead = (image: QuestionImage): boolean => image.printed?.of === keyOfShown(image);

export function needsReading(image: QuestionImage): boolean {
  return image.role === 'question' && pathBeforeAnswer(image) !== undefined && !isRead(image);
}

/** Empty until the image has been read. */
export function printedTextOf(image: QuestionImage): string {
  return image.printed && image.role === 'question' && isRead(image) ? image.printed.text : '';
}

export function printOf(question: { imagePaths: string[]; imageInfo?: ImageInfo[] }): string {
  return imagesOf(question).map(printedTextOf).filter(Boolean).join('\n');
}
