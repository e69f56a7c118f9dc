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
  for (let y = 0, at = 0; y < height; y++) {
    for (const end = at + width; at < end; at++) {
      const red = data[at * 4];
      const blue = data[at * 4 + 2];
      pixels[at] = packedOf(red + data[at * 4 + 1] + blue, red, blue);
    }
    if (y % ROWS_PER_STEP === 0) yield;
  }
  return { pixels, width, height };
}

/** Unpacks to RGBA through a 3×3 mean, with no channel darker than `darkest`. */
export function* unpackSmoothly({ pixels, width, height }: Packed, darkest: number): Steps<Pixels> {
  const data = new Uint8Array(pixels.length * 4);
  // Totals of three rows, with a column of margin on both sides.
  const sums = new Int32Array(width + 2);
  // Red in the high half and blue in the low half, so that one addition serves both.
  const tints = new Int32Array(width + 2);
  for (let y = 0; y < height; y++) {
    sums.fill(0);
    tints.fill(0);
    for (const line of [Math.max(y - 1, 0), y, Math.min(y + 1, height - 1)]) {
      for (let x = 1, at = line * width; x <= width; x++, at++) {
        const pixel = pixels[at];
        sums[x] += pixel >> 16;
        tints[x] += ((pixel & 0xff00) << 8) | (pixel & 0xff);
      }
    }
    for (const totals of [sums, tints]) {
      totals[0] = totals[1];
      totals[width + 1] = totals[width];
    }
    for (let x = 0, at = y * width * 4; x < width; x++, at += 4) {
      const tint = tints[x] + tints[x + 1] + tints[x + 2];
      const red = (tint >> 16) / 9;
      const blue = (tint & 0xffff) / 9;
      const green = (sums[x] + sums[x + 1] + sums[x + 2]) / 9 - red - blue;
      data[at] = red > darkest ? red + 0.5 : darkest;
      data[at + 1] = green > 255 ? 255 : green > darkest ? green + 0.5 : darkest;
      data[at + 2] = blue > darkest ? blue + 0.5 : darkest;
      data[at + 3] = 255;
    }
    if (y % ROWS_PER_STEP === 0) yield;
  }
  return { data, width, height };
}
