// Paints plain paper over handwriting, in the colour of the paper around each stroke.
import type { Pixels } from '@mistake-journal/scanner';
import { valueAt, type Plane } from './planes';
import type { WritingMask } from './strokes';

const CELL = 8;
/** Bare paper is this close to the lightest pixel of its cell, and fills half of the cell. */
const GRAIN = 28;
/** A cell this much darker than the lightest near it is thick print, not paper. */
const DARKEST_SHARE = 0.6;
/** The most that JPEG darkens the paper beside a stroke. */
const RIPPLE = 16;
/** How far from a stroke, in pixels, the print that it crossed can carry its colour. */
const CROSSING = 4;

/** Red, green and blue, one value a cell. */
export type Paper = Plane[];

export const greyAt = ({ data }: Pixels, at: number): number =>
  (data[at * 4] + 2 * data[at * 4 + 1] + data[at * 4 + 2]) / 4;

function around({ width, height }: Plane, at: number, reach: number): number[] {
  const [x, y] = [at % width, Math.floor(at / width)];
  const cells = [];
  for (let row = Math.max(y - reach, 0); row <= Math.min(y + reach, height - 1); row++)
    for (let column = Math.max(x - reach, 0); column <= Math.min(x + reach, width - 1); column++)
      cells.push(row * width + column);
  return cells;
}

function barePaperIn(picture: Pixels, mask: WritingMask, left: number, top: number): number[] {
  const [right, bottom] = [Math.min(left + CELL, mask.width), Math.min(top + CELL, mask.height)];
  const open = [];
  let lightest = 0;
  for (let row = top; row < bottom; row++)
    for (let at = row * mask.width + left; at < row * mask.width + right; at++) {
      // JPEG spreads a stroke's ripples over its whole cell.
      if (mask.data[at]) return [];
      open.push(at);
      lightest = Math.max(lightest, greyAt(picture, at));
    }
  const bare = open.filter((at) => greyAt(picture, at) > lightest - GRAIN);
  return 2 * bare.length >= (right - left) * (bottom - top) ? bare : [];
}

/** Cells with no bare paper take the mean of their neighbours, from the outside in. */
function fillGaps(paper: Paper, isKnown: Uint8Array): void {
  const unknownAround = (at: number) => around(paper[0], at, 1).filter((cell) => !isKnown[cell]);
  let rim = new Set([...isKnown.keys()].filter((at) => isKnown[at]).flatMap(unknownAround));
  while (rim.size > 0) {
    for (const at of rim) {
      const known = around(paper[0], at, 1).filter((cell) => isKnown[cell]);
      for (const { data } of paper)
        data[at] = known.reduce((sum, cell) => sum + data[cell], 0) / known.length;
    }
    for (const at of rim) isKnown[at] = 1;
    rim = new Set([...rim].flatMap(unknownAround));
  }
}

export function paperUnder(picture: Pixels, mask: WritingMask): Paper {
  const [width, height] = [Math.ceil(picture.width / CELL), Math.ceil(picture.height / CELL)];
  const paper = [0, 1, 2].map(() => ({ width, height, data: new Float32Array(width * height) }));
  const green = paper[1].data;
  for (let at = 0; at < green.length; at++) {
    const bare = barePaperIn(picture, mask, (at % width) * CELL, Math.floor(at / width) * CELL);
    for (const [channel, { data }] of paper.entries())
      for (const pixel of bare) data[at] += picture.data[pixel * 4 + channel] / bare.length;
  }
  const isPaper = (level: number, at: number): boolean =>
    level > 0 && around(paper[1], at, 2).every((cell) => level > DARKEST_SHARE * green[cell]);
  const isKnown = Uint8Array.from(green, (level, at) => Number(isPaper(level, at)));
  if (isKnown.includes(1)) fillGaps(paper, isKnown);
  else for (const { data } of paper) data.fill(255);
  return paper;
}

/** One channel of the paper at a pixel of the picture. */
export const paperAt = (channel: Plane, x: number, y: number): number =>
  valueAt(channel, (x + 0.5) / CELL - 0.5, (y + 0.5) / CELL - 0.5);

function isBeside({ width, height, data }: WritingMask, x: number, y: number): boolean {
  for (let step = -CROSSING; step <= CROSSING; step += CROSSING / 2) {
    if (x + step >= 0 && x + step < width && data[y * width + x + step]) return true;
    if (y + step >= 0 && y + step < height && data[(y + step) * width + x]) return true;
  }
  return false;
}

/** The mask is as large as the picture. */
export function paintOver(
  picture: Pixels,
  mask: WritingMask,
  paper: Paper = paperUnder(picture, mask),
): Pixels {
  const { width, height } = picture;
  const data = new Uint8Array(picture.data);
  const cellAt = (x: number, y: number): number =>
    Math.floor(y / CELL) * paper[0].width + Math.floor(x / CELL);
  const isWritten = new Uint8Array(paper[0].data.length);
  mask.data.forEach((isOn, at) => isOn && (isWritten[cellAt(at % width, at / width)] = 1));
  const isRipple = (x: number, y: number, at: number): boolean =>
    isWritten[cellAt(x, y)] === 1 && greyAt(picture, at) > paperAt(paper[1], x, y) - RIPPLE;
  for (let y = 0, at = 0; y < height; y++)
    for (let x = 0; x < width; x++, at++) {
      if (mask.data[at] || isRipple(x, y, at)) {
        for (let channel = 0; channel < 3; channel++)
          data[at * 4 + channel] = Math.round(paperAt(paper[channel], x, y));
      } else if (isColouredAt(picture, at) && isBeside(mask, x, y)) {
        // Print that a red pen crossed would still show where the pen went.
        if (greyAt(picture, at) < paperAt(paper[1], x, y) - 2 * GRAIN)
          data.fill(greyAt(picture, at), at * 4, at * 4 + 3);
      }
    }
  return { width, height, data };
}

export function isColouredAt({ data }: Pixels, at: number, least = 24): boolean {
  const [red, green, blue] = [data[at * 4], data[at * 4 + 1], data[at * 4 + 2]];
  return Math.max(red, green, blue) - Math.min(red, green, blue) > least;
}
