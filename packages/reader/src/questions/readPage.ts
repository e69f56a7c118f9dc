// From a page's pixels to its questions: turns it upright, and tries both directions of writing.
import { runToEnd, type Pixels } from '@mistake-journal/scanner';
import { findInk, heightOf, widthOf, type Box } from '@mistake-journal/scanner/ink';
import type { Rect, Size } from '@mistake-journal/shared';
import type { RunModel } from '../models';
import { detectLines } from '../ocr/detect';
import type { Recognise } from '../ocr/recognise';
import { turned } from '../ocr/sampling';
import type { LineShape, PageReading, Rotation } from '../reading';
import { findColumns } from './columns';
import { mirrored, mirroredBox, mirroredLine } from './directions';
import { layoutOf } from './findQuestions';
import { readHeads } from './heads';
import {
  isLegible,
  isText,
  lightAround,
  sheetOf,
  type Read,
  type Sheet,
  type Source,
} from './sheet';
import { isSideways, upsideDownShare } from './upright';

export interface Networks {
  run: RunModel;
  recognise: Recognise;
}

/** A way of looking at the page, with the heads of its rows read. */
interface Attempt {
  sheet: Sheet;
  isMirrored: boolean;
  /** How well its numbers run in sequence. */
  order: number;
}

/** The order that two numbers in sequence reach, beyond which no other way need be tried. */
const ORDERLY = 2.5;

export function sourceOf(page: Pixels, lines: LineShape[], read: Read): Source {
  const { marks, cores } = runToEnd(findInk(page));
  const { width, height } = page;
  return { width, height, lines, marks, cores, read, lightAround: (box) => lightAround(page, box) };
}

async function attempt(source: Source, isMirrored: boolean): Promise<Attempt> {
  const sheet = sheetOf(isMirrored ? mirrored(source) : source);
  await readHeads(sheet);
  const numbers = findColumns(sheet).flat();
  const values = numbers.map(({ label }) => label.value);
  const order = numbers.reduce(
    (sum, { score, label }) => sum + score + Number(values.includes(label.value - 1)),
    0,
  );
  return { sheet, isMirrored, order };
}

/** How many more pairs of rows are flush on the right than on the left. */
function rightFlush({ rows, size }: Sheet): number {
  const text = rows.filter((row) => isText(row, size, 6));
  const isFlush = (a: number, b: number) => Number(Math.abs(a - b) < 0.5 * size);
  return text
    .slice(1)
    .reduce(
      (sum, row, at) => sum + isFlush(row.right, text[at].right) - isFlush(row.left, text[at].left),
      0,
    );
}

/** The share of the heads' letters that were read as surely as print is. */
function legibility({ rows, size }: Sheet): number {
  const read = rows.filter((row) => row.head && isText(row, size, 8));
  return read.filter(isLegible).length / Math.max(1, read.length);
}

export async function eitherDirection(source: Source): Promise<Attempt> {
  const plain = await attempt(source, false);
  const flush = rightFlush(plain.sheet);
  if (plain.order >= ORDERLY || legibility(plain.sheet) > 0.6 || flush < 0) return plain;
  const other = await attempt(source, true);
  return other.order + Math.min(flush, 3) / 2 > plain.order + 0.5 ? other : plain;
}

function inFractions(box: Box, { width, height }: Size): Rect {
  return {
    x: box.left / width,
    y: box.top / height,
    width: widthOf(box) / width,
    height: heightOf(box) / height,
  };
}

export async function readingOf(
  { sheet, isMirrored }: Attempt,
  rotation: Rotation,
): Promise<PageReading> {
  const { questions, continuation } = await layoutOf(sheet);
  const rect = (box: Box) => inFractions(isMirrored ? mirroredBox(box, sheet) : box, sheet);
  return {
    rotation,
    continuation: continuation.map(rect),
    questions: questions.map(({ number, box, more, opening }) => ({
      number,
      box: rect(box),
      more: more.map(rect),
      opening: isMirrored ? opening.map((line) => mirroredLine(line, sheet)) : opening,
    })),
  };
}

export async function readPage(given: Pixels, { run, recognise }: Networks): Promise<PageReading> {
  const seen = await detectLines(run, given);
  const quarter = isSideways(seen) ? 90 : 0;
  const page = turned(given, quarter);
  const lines = quarter ? await detectLines(run, page) : seen;

  async function wayUp(isOver: boolean) {
    const pixels = isOver ? turned(page, 180) : page;
    const shapes = isOver ? await detectLines(run, pixels) : lines;
    const found = await eitherDirection(
      sourceOf(pixels, shapes, (...part) => recognise(pixels, ...part)),
    );
    return { ...found, rotation: (quarter + (isOver ? 180 : 0)) as Rotation };
  }

  const over = await upsideDownShare(run, page, lines);
  const likelier = await wayUp(over > 0.5);
  const lean = Math.abs(2 * over - 1);
  if (likelier.order >= ORDERLY || (lean > 0.5 && legibility(likelier.sheet) > 0.5))
    return readingOf(likelier, likelier.rotation);

  // In a script that the networks were not taught, the numbers and the flush margin decide.
  const other = await wayUp(over <= 0.5);
  const merit = ({ order, sheet, rotation }: typeof other): number =>
    order + 4 * legibility(sheet) + (rotation === 0 ? 0.7 : 0);
  const best = merit(other) > merit(likelier) + 1.5 * lean ? other : likelier;
  return readingOf(best, best.rotation);
}
