// Pictures with one number a pixel, and the little that finding handwriting does with them.
import type { Rect, Size } from '@mistake-journal/shared';

export interface Plane<Data = Float32Array> extends Size {
  data: Data;
}

export interface Patch extends Rect {
  /** Indices into the plane. */
  pixels: number[];
}

/** The groups of pixels that are on and touch, at a corner too. `seeds` limits them to those there. */
export function patchesOf(
  { width, height }: Size,
  isOn: (at: number) => boolean,
  seeds?: number[],
): Patch[] {
  const seen = new Uint8Array(width * height);
  const patches: Patch[] = [];
  for (let index = 0; index < (seeds ?? seen).length; index++) {
    const first = seeds ? seeds[index] : index;
    if (seen[first] || !isOn(first)) continue;
    seen[first] = 1;
    const pixels = [first];
    let [left, right, bottom] = [width, 0, 0];
    for (const at of pixels) {
      const x = at % width;
      const y = (at - x) / width;
      left = Math.min(left, x);
      right = Math.max(right, x);
      bottom = Math.max(bottom, y);
      for (let row = Math.max(y - 1, 0); row <= Math.min(y + 1, height - 1); row++)
        for (let column = Math.max(x - 1, 0); column <= Math.min(x + 1, width - 1); column++) {
          const next = row * width + column;
          if (seen[next] || !isOn(next)) continue;
          seen[next] = 1;
          pixels.push(next);
        }
    }
    const top = Math.floor(first / width);
    patches.push({ pixels, x: left, y: top, width: right - left + 1, height: bottom - top + 1 });
  }
  return patches;
}

export const meanOver = ({ pixels }: Patch, values: Float32Array): number =>
  pixels.reduce((sum, at) => sum + values[at], 0) / pixels.length;

/** The patches, each grown by so many pixels on every side. */
export function grown({ width, height }: Size, patches: Patch[], by: number): Plane<Uint8Array> {
  const data = new Uint8Array(width * height);
  for (const { pixels } of patches)
    for (const at of pixels) {
      const x = at % width;
      const y = (at - x) / width;
      const [from, to] = [Math.max(x - by, 0), Math.min(x + by + 1, width)];
      for (let row = Math.max(y - by, 0); row <= Math.min(y + by, height - 1); row++)
        data.fill(1, row * width + from, row * width + to);
    }
  return { width, height, data };
}

/** The value between pixels, whose middles lie at whole numbers. */
export function valueAt({ width, height, data }: Plane, x: number, y: number): number {
  const [across, down] = [Math.max(x, 0), Math.max(y, 0)];
  const at = (down | 0) * width + (across | 0);
  const right = across < width - 1 ? 1 : 0;
  const below = down < height - 1 ? at + width : at;
  const upper = data[at] + (data[at + right] - data[at]) * (across % 1);
  const lower = data[below] + (data[below + right] - data[below]) * (across % 1);
  return upper + (lower - upper) * (down % 1);
}
