// Morphological closing: wipes thin dark strokes off a picture and, unlike a blur, leaves a shadow's
// edge where it is.
import type { Packed } from './pixels';
import { ROWS_PER_STEP, type Steps } from './steps';

/** Strokes up to twice this wide are wiped. */
export const CLOSING_RADIUS = 2;

/** A sliding window this short needs no search, which matters where code is interpreted. */
type Radius = 1 | 2;

/** The largest value within the radius in each row, times `sign`, written out transposed. */
function* sweep({ pixels, width, height }: Packed, radius: Radius, sign: 1 | -1): Steps<Packed> {
  const result = new Int32Array(pixels.length);
  const isWide = radius === 2;
  for (let y = 0; y < height; y++) {
    const last = (y + 1) * width - 1;
    let previous = pixels[y * width];
    // Each holds the larger of two neighbours, ending one, two and three pixels back.
    let pair1 = previous;
    let pair2 = previous;
    let pair3 = previous;
    const end = last + radius;
    for (let at = y * width, to = y - radius * height; at <= end; at++, to += height) {
      const value = at < last ? pixels[at] : pixels[last];
      const older = pair3 > pair1 && isWide ? pair3 : pair1;
      if (to >= 0) result[to] = sign * (value > older ? value : older);
      pair3 = pair2;
      pair2 = pair1;
      pair1 = value > previous ? value : previous;
      previous = value;
    }
    if (y % (2 * ROWS_PER_STEP) === 0) yield;
  }
  return { pixels: result, width: height, height: width };
}

/** Spreads the largest values over a square, and negates. Done twice, it spreads the smallest. */
function* dilatedNegative(picture: Packed, radius: Radius): Steps<Packed> {
  return yield* sweep(yield* sweep(picture, radius, 1), radius, -1);
}

/** With `growDark`, what is still dark afterwards grows by one pixel. */
export function* closed(picture: Packed, { growDark = false } = {}): Steps<Packed> {
  let negative = yield* dilatedNegative(picture, CLOSING_RADIUS);
  if (growDark) negative = yield* sweep(yield* sweep(negative, 1, 1), 1, 1);
  return yield* dilatedNegative(negative, CLOSING_RADIUS);
}
