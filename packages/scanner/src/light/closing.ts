// Wipes the writing off a small copy of a page, leaving paper, shadows and large figures.
import type { Pixels } from '../pixels';
import type { Steps } from '../steps';

const ROWS_PER_STEP = 48;

/** Brightness leads, so comparing packed pixels compares brightness and carries the colour along. */
function* pack({ data, width, height }: Pixels): Steps<Int32Array> {
  const packed = new Int32Array(width * height);
  for (let y = 0, at = 0; y < height; y++) {
    for (const end = at + width; at < end; at++) {
      const red = data[at * 4];
      const green = data[at * 4 + 1];
      const blue = data[at * 4 + 2];
      packed[at] = ((red + green + blue) << 16) | (red << 8) | blue;
    }
    if (y % ROWS_PER_STEP === 0) yield;
  }
  return packed;
}

/** The brightest (sign 1) or darkest (-1) pixel nearby in each row, written out transposed. */
function* sweep(
  source: Int32Array,
  width: number,
  radius: number,
  sign: number,
): Steps<Int32Array> {
  const height = source.length / width;
  const result = new Int32Array(source.length);
  for (let y = 0; y < height; y++) {
    const row = y * width;
    let best = 0;
    let bestAt = -Infinity;
    for (let x = 0; x < width; x++) {
      const last = x + radius < width ? x + radius : width - 1;
      let next = last;
      if (bestAt < x - radius) {
        next = x > radius ? x - radius : 0;
        best = sign * source[row + next];
      }
      for (; next <= last; next++) {
        const value = sign * source[row + next];
        if (value >= best) {
          best = value;
          bestAt = next;
        }
      }
      result[x * height + y] = sign * best;
    }
    if (y % ROWS_PER_STEP === 0) yield;
  }
  return result;
}

export const sumOf = (packed: number): number => packed >> 16;
export const redOf = (packed: number): number => (packed >> 8) & 255;
export const blueOf = (packed: number): number => packed & 255;

/** A morphological closing, which unlike a blur leaves a shadow's edge where it is. */
export function* closed(page: Pixels, radius: number): Steps<Int32Array> {
  let packed = yield* pack(page);
  for (const sign of [1, -1]) {
    packed = yield* sweep(packed, page.width, radius, sign);
    packed = yield* sweep(packed, page.height, radius, sign);
  }
  return packed;
}
