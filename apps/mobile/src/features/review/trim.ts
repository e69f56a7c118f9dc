// Finds the blank margins of a question's image, so that review can show what is in it larger.
import type { SmallPixels } from '../../lib/smallPixels';

/** A part of an image, in fractions of its width and height. */
export interface Trim {
  x: number;
  y: number;
  width: number;
  height: number;
}

export const UNTRIMMED: Trim = { x: 0, y: 0, width: 1, height: 1 };

/** Low, because a thin line is faint in a small copy. A shadow counts too, and is merely kept. */
const MARK_CONTRAST = 20;
/** A mark this small, with this much blank paper between it and the rest, is dust. */
const SPECK = { pixels: 5, clearance: 12 };
/** Left around the marks, in the small copy's pixels. */
const BREATHING_ROOM = 4;
/** A few words are not blown up to fill the screen. */
const NARROWEST = 0.4;
/** Trimming the sides magnifies, which must not make a question taller than this shape. */
const TALLEST = 1.3;

function greys({ data }: SmallPixels): Uint8Array {
  const grey = new Uint8Array(data.length / 4);
  // The darkest channel, so that a yellow highlight is as much of a mark as black print.
  for (let at = 0; at < grey.length; at += 1)
    grey[at] = Math.min(data[4 * at], data[4 * at + 1], data[4 * at + 2]);
  return grey;
}

function commonest(grey: Uint8Array): number {
  const counts = Array<number>(256).fill(0);
  for (const value of grey) counts[value] += 1;
  return counts.indexOf(Math.max(...counts));
}

/** Where the marks begin, given how many each line holds, past any specks of dust. */
function firstMarked(counts: readonly number[]): number {
  let [start, last, marked] = [0, -Infinity, 0];
  for (const [line, count] of counts.entries()) {
    if (!count) continue;
    if (line - last > SPECK.clearance) [start, marked] = [line, 0];
    [last, marked] = [line, marked + count];
    if (marked > SPECK.pixels) return start;
  }
  return counts.length;
}

/** The stretch from `from` to `to`, widened about its middle to `least`, within 0 to `size`. */
function span(from: number, to: number, least: number, size: number): [number, number] {
  const length = Math.min(size, Math.max(to - from + 1 + 2 * BREATHING_ROOM, least));
  const start = Math.min(Math.max(0, (from + to + 1 - length) / 2), size - length);
  return [start / size, length / size];
}

export function trimOf(pixels: SmallPixels): Trim {
  const { width, height } = pixels;
  const grey = greys(pixels);
  const paper = commonest(grey);
  const rows = Array<number>(height).fill(0);
  const columns = Array<number>(width).fill(0);
  for (let at = 0; at < grey.length; at += 1) {
    if (Math.abs(grey[at] - paper) < MARK_CONTRAST) continue;
    rows[Math.floor(at / width)] += 1;
    columns[at % width] += 1;
  }
  const [top, left] = [firstMarked(rows), firstMarked(columns)];
  const bottom = height - 1 - firstMarked(rows.reverse());
  const right = width - 1 - firstMarked(columns.reverse());
  if (top > bottom || left > right) return UNTRIMMED;
  const [y, tall] = span(top, bottom, 0, height);
  const [x, wide] = span(left, right, Math.max(NARROWEST * width, TALLEST * tall * height), width);
  return { x, y, width: wide, height: tall };
}
