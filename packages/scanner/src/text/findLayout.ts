// Finds the questions on a page, so that a tap on one can be answered with a box that fits it.
import type { Point, Rect } from '@mistake-journal/shared';
import type { Pixels } from '../pixels';
import type { Steps } from '../steps';
import { blocksOf } from './blocks';
import { gapX, gapY, heightOf, holds, type Box } from './box';
import { splitColumns } from './columns';
import { readPage, type TextLine } from './readPage';
import { findStarts } from './starts';

/** The long edge of the copy that findLayout is made for: the dot after a number must show. */
export const LAYOUT_LONG_EDGE = 1600;

export interface PageLayout {
  /** The questions, and any text before them, in reading order and in fractions of the page. */
  blocks: Rect[];
}

/** The white space round a block, in letter heights. */
const PADDING = 0.7;
/** What a tap gets where there is no text, in fractions of the page. */
const BLANK_BOX = { width: 0.9, height: 0.2 };
/** A tap further than this from any block is on blank paper. */
const REACH = 0.12;
/** The blank space under a question is its room for working, so distance downwards counts less. */
const BELOW_WEIGHT = 0.3;

/** Adds white space, but no more than half of what lies between a block and its neighbour. */
function padded(box: Box, blocks: Box[], padding: number): Box {
  let { top, bottom } = { top: box.top - padding, bottom: box.bottom + padding };
  for (const other of blocks) {
    if (other === box || gapX(box, other) > 0) continue;
    if (other.top < box.top)
      top = Math.max(top, Math.min(box.top - 1, (other.bottom + box.top) / 2));
    else bottom = Math.min(bottom, Math.max(box.bottom + 1, (other.top + box.bottom) / 2));
  }
  return { left: box.left - padding, top, right: box.right + padding, bottom };
}

function inFractions(box: Box, { width, height }: Pixels): Rect {
  const [x, y] = [Math.max(0, box.left / width), Math.max(0, box.top / height)];
  return {
    x,
    y,
    width: Math.min(1, box.right / width) - x,
    height: Math.min(1, box.bottom / height) - y,
  };
}

/** The page should be upright and straightened. Colour helps: it tells red ticks from print. */
export function* findLayout(page: Pixels): Steps<PageLayout> {
  const read = yield* readPage(page);
  const { size } = read;
  const sections = yield* splitColumns(read.whole, read);
  const starts: TextLine[][] = [];
  for (const { lines } of sections) {
    yield;
    starts.push(findStarts(lines, size));
  }
  // What reaches round a question's first line, or past two, is a frame or the edge of the page.
  const firstLines = starts.flat();
  const isFrame = (mark: Box, own: TextLine[]): boolean =>
    heightOf(mark) > 6 * size &&
    (firstLines.some((line) => holds(mark, line)) ||
      own.filter((line) => gapY(mark, line) < 0).length >= 2);
  const blocks: Box[] = [];
  for (const [index, { lines, marks }] of sections.entries()) {
    const section = { lines, marks: marks.filter((mark) => !isFrame(mark, starts[index])) };
    blocks.push(...(yield* blocksOf(section, starts[index], size, page.height)));
  }
  return { blocks: blocks.map((box) => inFractions(padded(box, blocks, PADDING * size), page)) };
}

/** How far a point is from a block; inside it, the deeper the more negative. */
function distanceTo({ x, y, width, height }: Rect, [tapX, tapY]: Point): number {
  const across = Math.max(x - tapX, tapX - x - width);
  const down = Math.max(y - tapY, tapY - y - height);
  if (across <= 0 && down <= 0) return down / height;
  return Math.hypot(0.15 * Math.max(0, across), Math.max(0, down) * (tapY > y ? BELOW_WEIGHT : 1));
}

/** The box for a tap, both in fractions of the page. */
export function questionAt({ blocks }: PageLayout, point: Point): Rect {
  const distances = blocks.map((block) => distanceTo(block, point));
  const nearest = Math.min(...distances);
  if (nearest <= REACH) return blocks[distances.indexOf(nearest)];
  const { width, height } = BLANK_BOX;
  const place = (centre: number, length: number): number =>
    Math.min(Math.max(centre - length / 2, 0), 1 - length);
  return { x: (1 - width) / 2, y: place(point[1], height), width, height };
}
