// The photo at working size, as logarithmic planes: a difference means the same under any light.
import type { Size } from '@mistake-journal/shared';
import { closed } from '../closing';
import type { Pixels } from '../pixels';
import { ROWS_PER_STEP, type Steps } from '../steps';

export const WORKING_EDGE = 256;

/** Plane values lie within this, either side of 0. One unit is a change of about half a percent. */
export const PLANE_RANGE = 512;
/** How much darker than its ground a pixel must be to count as ink. */
export const MIN_INK = 6;

/** The photo with thin dark strokes filled in: the paper without its ink. */
export interface Surfaces extends Size {
  ground: Int16Array;
  /** Yellow to blue, where white paper differs most from a pale desk. */
  blue: Int16Array;
  /** Green to red. */
  red: Int16Array;
}

export interface Planes extends Surfaces {
  /** `ground` with its ink. */
  light: Int16Array;
}

/** Keeps sensor noise in the darkest tones from reading as contrast. */
const BLACK_LIFT = 24;

/** The logarithm of the sum of four bytes. */
const LOG_OF_SUM = Int16Array.from({ length: 4 * 255 + 1 }, (_, sum) =>
  Math.round(200 * Math.log(1 + sum / 4 / BLACK_LIFT)),
);

export function* readPlanes(small: Pixels, longEdge = WORKING_EDGE): Steps<Planes> {
  const scale = longEdge / Math.max(small.width, small.height);
  const width = Math.max(1, Math.round(small.width * scale));
  const height = Math.max(1, Math.round(small.height * scale));
  const light = new Int16Array(width * height);
  const blue = new Int16Array(width * height);
  const red = new Int16Array(width * height);
  // Lightness in the high bits, so that the closing carries the paper's colour over the ink.
  const packed = new Int32Array(width * height);
  const { data } = small;
  const log = LOG_OF_SUM;
  const columns = blockStarts(small.width, width);
  const rows = blockStarts(small.height, height);
  const stride = small.width * 4;

  for (let y = 0, at = 0; y < height; y++) {
    const row = rows[y] * stride;
    for (let x = 0; x < width; x++, at++) {
      const top = row + columns[x] * 4;
      const low = top + stride;
      const r = data[top] + data[top + 4] + data[low] + data[low + 4];
      const g = data[top + 1] + data[top + 5] + data[low + 1] + data[low + 5];
      const b = data[top + 2] + data[top + 6] + data[low + 2] + data[low + 6];
      const lightness = (light[at] = log[(r + g + g + b) >> 2]);
      const blueness = (blue[at] = log[b] - log[(r + g) >> 1]);
      const redness = (red[at] = log[r] - log[g]);
      packed[at] = (lightness << 20) | ((blueness + PLANE_RANGE) << 10) | (redness + PLANE_RANGE);
    }
    if (y % ROWS_PER_STEP === 0) yield;
  }

  const ground = new Int16Array(width * height);
  const { pixels: inkless } = yield* closed({ pixels: packed, width, height });
  for (let at = 0; at < inkless.length; at++) {
    const colour = inkless[at];
    ground[at] = colour >> 20;
    if (at % (2 * ROWS_PER_STEP * width) === 0) yield;
    if ((colour >> 20) - light[at] < MIN_INK) continue;
    blue[at] = ((colour >> 10) & 1023) - PLANE_RANGE;
    red[at] = (colour & 1023) - PLANE_RANGE;
  }
  return { width, height, light, ground, blue, red };
}

/** Where each working pixel's 2×2 block of source pixels begins. */
function blockStarts(from: number, to: number): Int32Array {
  return Int32Array.from({ length: to }, (_, index) =>
    Math.max(0, Math.min(from - 2, Math.round(((index + 0.5) * from) / to - 1))),
  );
}
