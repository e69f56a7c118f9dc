// Packs a pixel's brightness, red and blue into one integer, at a third of the cost of three channels.
import type { Packed, Pixels } from '../pixels';
import { ROWS_PER_STEP, type Steps } from '../steps';

export const packedOf = (sum: number, red: number, blue: number): number =>
  (sum << 16) | (red << 8) | blue;
/** Red, green and blue added up. */
export const sumOf = (pixel: number): number => pixel >> 16;
export const redOf = (pixel: number): number => (pixel >> 8) & 255;
export const blueOf = (pixel: number): number => pixel & 255;

/** The same colour at another brightness. */
export function withSum(pixel: number, sum: number): number {
  const [red, blue] = [redOf(pixel), blueOf(pixel)];
  const brightest = Math.max(red, blue, sumOf(pixel) - red - blue, 1);
  const gain = Math.min(sum / (sumOf(pixel) + 1), 255 / brightest);
  return packedOf(sumOf(pixel) * gain, red * gain, blue * gain);
}

export function* pack({ data, width, height }: Pixels): Steps<Packed> {
  const pixels = new Int32Array(width * height);
  for (let y = 0, at = 0, from = 0; y < height; y++) {
    for (const end = at + width; at < end; at++, from += 4) {
      const red = data[from];
      const blue = data[from + 2];
      // `packedOf`, without the call that an interpreter pays for at every pixel.
      pixels[at] = ((red + data[from + 1] + blue) << 16) | (red << 8) | blue;
    }
    if (y % ROWS_PER_STEP === 0) yield;
  }
  return { pixels, width, height };
}

function unpackRow(
  { pixels, width, height }: Packed,
  y: number,
  darkest: number,
  data: Uint8Array,
) {
  const up = y > 0 ? -width : 0;
  const down = y < height - 1 ? width : 0;
  const first = y * width;
  const last = first + width - 1;
  // The totals of the two columns before. A tint holds red in its high half and blue in its low.
  let [sum1, sum2, tint1, tint2] = [0, 0, 0, 0];
  for (let next = first - 1, to = (first - 2) * 4; next <= last + 1; next++, to += 4) {
    const at = next < first ? first : next > last ? last : next;
    const above = pixels[at + up];
    const here = pixels[at];
    const below = pixels[at + down];
    const sum = (above >> 16) + (here >> 16) + (below >> 16);
    const reds = (above & 0xff00) + (here & 0xff00) + (below & 0xff00);
    const tint = (reds << 8) + (above & 255) + (here & 255) + (below & 255);
    if (next > first) {
      const red = ((tint + tint1 + tint2) >> 16) / 9;
      const blue = ((tint + tint1 + tint2) & 0xffff) / 9;
      const green = (sum + sum1 + sum2) / 9 - red - blue;
      data[to] = red > darkest ? red + 0.5 : darkest;
      data[to + 1] = green > 255 ? 255 : green > darkest ? green + 0.5 : darkest;
      data[to + 2] = blue > darkest ? blue + 0.5 : darkest;
    }
    sum2 = sum1;
    sum1 = sum;
    tint2 = tint1;
    tint1 = tint;
  }
}

/** Unpacks to RGBA through a 3×3 mean, with no channel darker than `darkest`. */
export function* unpackSmoothly(packed: Packed, darkest: number): Steps<Pixels> {
  const { width, height } = packed;
  const data = new Uint8Array(width * height * 4).fill(255);
  for (let y = 0; y < height; y++) {
    unpackRow(packed, y, darkest, data);
    if (y % ROWS_PER_STEP === 0) yield;
  }
  return { data, width, height };
}
