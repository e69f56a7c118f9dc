// Which file shows an image before its answer, and which after it.
import { fixedColours } from '../design/tokens';
import type { Hiding } from '../records/hiding';
import type { QuestionImage } from '../records/image';

export function fingerprintOf(text: string): string {
  let hash = 0;
  for (const letter of text) hash = (Math.imul(hash, 31) + letter.charCodeAt(0)) >>> 0;
  return hash.toString(36);
}

/** Changes with whatever would change the blank image. */
export function keyOfHiding({ corrections, redrawsOptions }: Hiding): string {
  const strokes = corrections.map(({ hides, width, points }) => [hides, width, points]);
  return `${corrections.length}.${fingerprintOf(JSON.stringify([strokes, Boolean(redrawsOptions)]))}`;
}

export function isHiding({ role, hiding, hidden }: QuestionImage): boolean {
  return role === 'question' && hiding !== undefined && (hiding.isOn ?? !hidden?.isHandwritten);
}

/** Its blank image has yet to be made, or to be made again after a correction. */
export function needsPreparing(image: QuestionImage): boolean {
  const { hiding, hidden } = image;
  return hiding !== undefined && isHiding(image) && hidden?.key !== keyOfHiding(hiding);
}

/** Undefined while its handwriting has yet to be hidden: nothing may be shown in its place. */
export function pathBeforeAnswer(image: QuestionImage): string | undefined {
  if (!isHiding(image)) return image.path;
  return image.hidden && (image.hidden.blankPath ?? image.path);
}

export const pathAfterAnswer = ({ path, hidden }: QuestionImage): string =>
  hidden?.colourPath ?? path;

/** What its covers are painted with before the answer. */
export const paperOf = ({ hidden }: QuestionImage): string => hidden?.paper ?? fixedColours.paper;

export const hidesSomething = (image: QuestionImage): boolean =>
  image.covers.length > 0 || pathBeforeAnswer(image) !== image.path;

/** As it shows with its handwriting in view. Its covers stay. */
export const withWriting = <Image extends QuestionImage>(image: Image): Image => ({
  ...image,
  hiding: undefined,
});
