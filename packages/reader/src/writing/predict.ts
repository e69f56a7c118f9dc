// Runs the network over a page in overlapping tiles, so that its memory does not grow with the page.
import type { RunModel } from '../models';
import { valueAt } from './planes';
import type { Colours, EvenPage } from './prepare';

/** How likely each pixel is to be handwriting, and to be print. Where they cross, it is both. */
export interface Chances {
  hand: Float32Array;
  print: Float32Array;
}

const GRID = 32;
const LONGEST_SIDE = 896;
/** What the network sees around the part of a tile that is used. */
const MARGIN = 64;
const SECOND_SCALE = 0.74;

interface Span {
  /** The part that is used. */
  from: number;
  to: number;
  /** The part that is seen, which may end past the page. */
  start: number;
  length: number;
}

const onGrid = (length: number): number => Math.ceil(length / GRID) * GRID;

function spansOf(length: number): Span[] {
  const step = onGrid(length / Math.ceil(length / LONGEST_SIDE));
  return Array.from({ length: Math.ceil(length / step) }, (_, index) => {
    const from = index * step;
    const to = Math.min(from + step, length);
    const start = Math.max(from - MARGIN, 0);
    return { from, to, start, length: onGrid(Math.min(to + MARGIN, length) - start) };
  });
}

function tileOf({ colours, width, height }: Colours, across: Span, down: Span): Float32Array {
  const tile = new Float32Array(3 * across.length * down.length).fill(1);
  const columns = Math.min(across.length, width - across.start);
  for (let channel = 0; channel < 3; channel++)
    for (let row = 0; row < Math.min(down.length, height - down.start); row++) {
      const from = (channel * height + down.start + row) * width + across.start;
      tile.set(
        colours.subarray(from, from + columns),
        (channel * down.length + row) * across.length,
      );
    }
  return tile;
}

export async function inTiles(run: RunModel, page: Colours): Promise<Chances> {
  const [hand, print] = [0, 1].map(() => new Float32Array(page.width * page.height));
  for (const down of spansOf(page.height))
    for (const across of spansOf(page.width)) {
      const dims = [1, 3, down.length, across.length];
      const { data } = await run('handwriting.onnx', { data: tileOf(page, across, down), dims });
      [hand, print].forEach((chances, channel) => {
        for (let y = down.from; y < down.to; y++) {
          const row = (channel * down.length + y - down.start) * across.length - across.start;
          chances.set(
            data.subarray(row + across.from, row + across.to),
            y * page.width + across.from,
          );
        }
      });
    }
  return { hand, print };
}

/** The mean of two looks at different sizes, which seldom make the same mistake. */
export async function predict(run: RunModel, page: EvenPage): Promise<Chances> {
  const chances = await inTiles(run, page);
  const small = page.rescaled(SECOND_SCALE);
  const second = await inTiles(run, small);
  const [scaleX, scaleY] = [small.width / page.width, small.height / page.height];
  for (const kind of ['hand', 'print'] as const) {
    const [mean, other] = [chances[kind], { ...small, data: second[kind] }];
    for (let y = 0, at = 0; y < page.height; y++)
      for (let x = 0; x < page.width; x++, at++)
        mean[at] =
          (mean[at] + valueAt(other, (x + 0.5) * scaleX - 0.5, (y + 0.5) * scaleY - 0.5)) / 2;
  }
  return chances;
}
