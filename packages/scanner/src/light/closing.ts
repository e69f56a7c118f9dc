// Wipes the writing off a small copy of a page, leaving paper, shadows and large figures.
import type { Steps } from '../steps';
import { ROWS_PER_STEP, type Packed } from './packed';

/** The brightest (sign 1) or darkest (-1) pixel nearby in each row, written out transposed. */
function* sweep({ pixels, width, height }: Packed, radius: number, sign: number): Steps<Packed> {
  const result = new Int32Array(pixels.length);
  for (let y = 0; y < height; y++) {
    const row = y * width;
    let best = 0;
    let bestAt = -radius - 1;
    for (let x = 0; x < width; x++) {
      const last = x + radius < width ? x + radius : width - 1;
      let next = last;
      // The window is searched again only when its best pixel has left it.
      if (bestAt < x - radius) {
        next = x > radius ? x - radius : 0;
        best = (sign * pixels[row + next]) | 0;
      }
      for (; next <= last; next++) {
        const value = (sign * pixels[row + next]) | 0;
        if (value >= best) {
          best = value;
          bestAt = next;
        }
      }
      result[x * height + y] = sign * best;
    }
    if (y % ROWS_PER_STEP === 0) yield;
  }
  return { pixels: result, width: height, height: width };
}

/** A morphological closing, which unlike a blur leaves a shadow's edge where it is. */
export function* closed(page: Packed, radius: number): Steps<Packed> {
  let result = page;
  for (const sign of [1, 1, -1, -1]) result = yield* sweep(result, radius, sign);
  return result;
}
