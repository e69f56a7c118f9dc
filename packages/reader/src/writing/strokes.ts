// Turns the network's chances into whole strokes, and those into the mask that is painted over.
import type { Size } from '@mistake-journal/shared';
import { grown, meanOver, patchesOf, valueAt, type Patch, type Plane } from './planes';
import type { Chances } from './predict';
import type { EvenPage } from './prepare';
import { isRuled } from './ruled';

/** 255 where paper is to be painted, and 0 elsewhere. */
export type WritingMask = Plane<Uint8Array>;

const VISIBLE = 0.1;
/** A stroke runs on through pixels this likely, but counts only if it is likely as a whole. */
const POSSIBLE = 0.3;
const LIKELY = 0.6;
/** A page has handwriting if a stroke this sure covers this share of a character's square. */
const SURE = 0.95;
const SURE_AREA = 0.1;
const PRINT = 0.4;
/** The pale rim that blur and JPEG leave around a stroke, in the network's pixels. */
const HALO = 3;
/** Fewer printed characters than this are a page number or a notebook's heading. */
const FEWEST_PRINTED = 4;
const LEAST_PRINTED_SHARE = 0.04;

export function strokesOf(page: EvenPage, chances: Chances): Patch[] {
  const { hand, print } = chances;
  const isWritten = (at: number) =>
    hand[at] > POSSIBLE && print[at] < PRINT && page.darkness[at] > VISIBLE;
  const strokes = patchesOf(page, isWritten).filter(
    (patch) => meanOver(patch, hand) > LIKELY && !isRuled(page, chances, patch),
  );
  const isSure = (stroke: Patch) =>
    stroke.pixels.length > SURE_AREA * page.characterHeight ** 2 && meanOver(stroke, hand) > SURE;
  return strokes.some(isSure) ? strokes : [];
}

/** Whether there is next to no printed text beside the strokes. Ruled lines are not text. */
export function isAllWritten(page: EvenPage, { print }: Chances, strokes: Patch[]): boolean {
  const size = page.characterHeight;
  const isCharacter = ({ width, height }: Patch) =>
    height > 0.35 * size && height < 3 * size && width > 0.2 * size && width < 4 * size;
  const written = strokes.filter(isCharacter).length;
  const printed = patchesOf(page, (at) => print[at] > 0.5).filter(isCharacter).length;
  return written > printed && printed < Math.max(FEWEST_PRINTED, LEAST_PRINTED_SHARE * written);
}

export function maskOf(
  size: Size,
  page: EvenPage,
  chances: Chances,
  strokes: Patch[],
): WritingMask {
  const { width, height } = size;
  const data = new Uint8Array(width * height);
  const near = grown(page, strokes, HALO).data;
  const print = { ...page, data: chances.print };
  const [scaleX, scaleY] = [page.width / width, page.height / height];
  for (let row = 0; row < height; row++) {
    const y = (row + 0.5) * scaleY;
    for (let column = 0; column < width; column++) {
      const x = (column + 0.5) * scaleX;
      if (near[(y | 0) * page.width + (x | 0)] && valueAt(print, x - 0.5, y - 0.5) < PRINT)
        data[row * width + column] = 255;
    }
  }
  return { width, height, data };
}
