// The measures of a printed page, in CSS pixels, and how large its pictures may be.
import type { Size } from '@mistake-journal/shared';
import { PAPER } from '../../lib/pdf/paper';

export const COLUMN_WIDTH = PAPER.width - 2 * PAPER.margin - 1;
/** Short enough for US Letter too, so that a printer that insists on it adds no pages. */
export const COLUMN_HEIGHT = 940;
export const LINE_HEIGHT = 22;
export const GAP = 8;
export const NOTE_INDENT = 14;
/** The least room to work in, as a share of a question's part of the page. */
export const ROOM_SHARE = 0.2;

const PICTURE_ROW_WIDTH = COLUMN_WIDTH - NOTE_INDENT;
const SMALLEST_LEGIBLE_SHARE = 0.28;
const FLOWING_SHARE = 0.7;
const HEIGHT_STEP = 5;
const LETTERS_PER_LINE = 88;
const DOUBLE_WIDTH = /[\u2e80-\uffff]/g;

/** A guess at the height of some text. The page has some slack for when it is wrong. */
export function textHeight(text: string): number {
  if (!text) return 0;
  const lines = text
    .split('\n')
    .map((line) => Math.ceil(line.replace(DOUBLE_WIDTH, '..').length / LETTERS_PER_LINE) || 1);
  return lines.reduce((sum, count) => sum + count * LINE_HEIGHT, 0);
}

/** Whole, in proportion and never enlarged. */
export function printedSize({ width, height }: Size, tallest: number): Size {
  const scale = Math.min(1, (PICTURE_ROW_WIDTH - GAP) / width, tallest / height);
  return { width: Math.floor(width * scale) || 1, height: Math.floor(height * scale) || 1 };
}

/** Pictures stand side by side while they fit, as words do in a line. */
function heightOfRows(pictures: readonly Size[], tallest: number): number {
  let above = 0;
  let row = { width: 0, height: 0 };
  for (const { width, height } of pictures.map((picture) => printedSize(picture, tallest))) {
    if (row.width + width + GAP > PICTURE_ROW_WIDTH) {
      above += row.height;
      row = { width: 0, height: 0 };
    }
    row = { width: row.width + width + GAP, height: Math.max(row.height, height + GAP) };
  }
  return above + row.height;
}

/**
 * How tall a question's pictures may be for all of it to keep to its part of the page. Where they
 * would be too small to read, they stay large and the question flows on.
 */
export function tallestPicture(groups: Size[][], wordsHeight: number, partHeight: number): number {
  const free = partHeight * (1 - ROOM_SHARE) - wordsHeight;
  for (let tallest = free; tallest >= partHeight * SMALLEST_LEGIBLE_SHARE; tallest -= HEIGHT_STEP) {
    const needed = groups.reduce((sum, pictures) => sum + heightOfRows(pictures, tallest), 0);
    if (needed <= free) return tallest;
  }
  return partHeight * FLOWING_SHARE;
}
