// Measures how bright the bare paper is across a page, so that ink shows under any shadow.
import { closed } from '../closing';
import type { Pixels } from '../pixels';
import type { Steps } from '../steps';

export const RED = 0;
export const GREEN = 1;

export interface Paper {
  /** The paper's level in each square cell of the page, row by row. */
  levels: Int32Array;
  cell: number;
  columns: number;
  /** XOR a byte with this to make ink darker than paper: 255 for light text on a dark screen. */
  flip: number;
}

const CELLS_ALONG = 100;
/** Below this level, noise would pass for ink. */
const DARKEST_PAPER = 48;

/** Strokes are thin, so their side of the grey scale holds the outliers. */
function inkIsLight({ data, width, height }: Pixels): boolean {
  const reach = 4 * Math.ceil(Math.max(width, height) / 200);
  const stride = 4 * (Math.floor((width * height) / 12_000) * 2 + 1);
  let skewness = 0;
  let brightness = 0;
  for (let at = reach + GREEN; at < data.length - reach; at += stride) {
    const bump = 2 * data[at] - data[at - reach] - data[at + reach];
    skewness += bump * bump * bump;
    brightness += data[at] - 128;
  }
  return skewness > 0 && brightness < 0;
}

export function* measurePaper(page: Pixels, channel: number): Steps<Paper> {
  const { data, width, height } = page;
  const flip = inkIsLight(page) ? 255 : 0;
  const cell = Math.max(4, Math.round(Math.max(width, height) / CELLS_ALONG));
  const columns = Math.ceil(width / cell);
  const rows = Math.ceil(height / cell);
  const levels = new Int32Array(columns * rows).fill(DARKEST_PAPER);
  const step = Math.ceil(cell / 2);
  for (let y = 0; y < height; y += step) {
    const row = Math.floor(y / cell) * columns;
    for (let x = 0; x < width; x += step) {
      const level = data[(y * width + x) * 4 + channel] ^ flip;
      const at = row + ((x / cell) | 0);
      if (level > levels[at]) levels[at] = level;
    }
  }
  // Closing removes the ink, and growing what is left puts a shadow's edge on its dark side.
  const bare = yield* closed({ pixels: levels, width: columns, height: rows }, { growDark: true });
  return { levels: bare.pixels, cell, columns, flip };
}

/** The share of the paper's light that the page's print takes away, from 0 to 1. */
export function printDarkness({ data, width, height }: Pixels, paper: Paper): number {
  const { levels, cell, columns, flip } = paper;
  const counts = new Uint32Array(101);
  const stride = Math.floor((width * height) / 30_000) * 2 + 1;
  let inked = 0;
  for (let pixel = 0, end = width * height; pixel < end; pixel += stride) {
    const level = levels[((pixel / width / cell) | 0) * columns + (((pixel % width) / cell) | 0)];
    const percent = (100 - (100 * (data[pixel * 4 + GREEN] ^ flip)) / level) | 0;
    if (percent < 15) continue;
    counts[percent]++;
    inked++;
  }
  let percent = 100;
  for (let darker = 0; percent > 25 && darker <= inked * 0.15; percent--) darker += counts[percent];
  return percent / 100;
}
