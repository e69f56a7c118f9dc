// Turns a page's pixels into what layout analysis works with: labelled lines and loose marks.
import type { Pixels } from '../pixels';
import { quantileBy } from '../quantile';
import type { Steps } from '../steps';
import { findInk, type Blot } from './blots';
import { heightOf, holds, widthOf, type Box } from './box';
import { shapeOf } from './glyphShape';
import { labelOf, type Label } from './labels';
import { findLines, letterHeight, lineOf, type Line } from './lines';

/** Paler or thinner lines are pencil, or pieces of a grid. */
const PALEST_PRINT = 0.6;
const THINNEST_PRINT = 0.09;

export interface TextLine extends Line {
  label: Label | null;
  isPrinted: boolean;
  /** Long and even enough that neat handwriting is ruled out. */
  isSurelyPrinted: boolean;
}

/** Some or all of a page's ink. */
export interface Section {
  lines: TextLine[];
  /** Ink outside the lines: figures, fraction bars, ticks and large handwriting. */
  marks: Box[];
}

export const isNumber = ({ label }: TextLine): boolean =>
  label === 'number' || label === 'bare-number';

export function onSameRow(a: Line, b: Line): boolean {
  const step = a.left < b.left ? b.startY - a.endY : a.startY - b.endY;
  return Math.abs(step) < 0.7 * Math.max(a.size, b.size);
}

const isEven = (line: Line, evenness: number): boolean =>
  line.letters >= 3 &&
  line.letters > 0.4 * line.glyphs.length &&
  widthOf(line) >= 3 * line.size &&
  (line.startsEvenly || line.evenness >= evenness);

/** Joins each number that stands far out in the margin to the text that it introduces. */
function* joinNumbers(lines: Line[], labelFor: (line: Line) => Label | null): Steps<Line[]> {
  const joined = new Set(lines);
  for (const number of lines) {
    const { glyphs, size } = number;
    if (glyphs.length > 4 || widthOf(number) > 2.6 * size || !joined.has(number)) continue;
    yield;
    // The lines are in order from left to right, so this finds the nearest.
    const text = lines.find(
      (line) => line.left >= number.right && Math.abs(line.startY - number.startY) < 0.5 * size,
    );
    if (!text || !joined.has(text) || text.left - number.right > 4.5 * size) continue;
    const isHairline = widthOf(number) < 0.2 * size;
    if (isHairline || size > 1.9 * text.size || size < 0.55 * text.size) continue;
    const whole = lineOf([...glyphs, ...text.glyphs]);
    const followsText = lines.some(
      (line) =>
        line.left < number.left && line.right > number.left - 2 * size && onSameRow(line, number),
    );
    const label = labelFor(whole);
    if (!label || followsText || (label !== 'number' && labelFor(text) === 'number')) continue;
    joined.delete(number);
    joined.delete(text);
    joined.add(whole);
  }
  return [...joined];
}

/** Page edges, column rules and frames, which belong to no question. */
function isFurniture(mark: Blot, page: Pixels, lines: TextLine[], size: number): boolean {
  const [width, height] = [widthOf(mark), heightOf(mark)];
  const [length, breadth] = [Math.max(width, height), Math.min(width, height)];
  if (length < 6 * size) return false;
  const atBorder =
    mark.left <= 1 ||
    mark.top <= 1 ||
    mark.right >= page.width - 1 ||
    mark.bottom >= page.height - 1;
  if (breadth < 0.12 * length)
    return atBorder || (length > 12 * size && (height > width || width > 0.5 * page.width));
  const enclosed = lines.filter((line) => line.isSurelyPrinted && holds(mark, line)).length;
  return (atBorder || height > 0.4 * page.height) && enclosed >= 2;
}

export interface ReadPage {
  whole: Section;
  /** The height of the page's printed capitals, the unit of every distance in a layout. */
  size: number;
  height: number;
  /** Reads some of a line's glyphs as a line of their own. */
  reread(glyphs: Blot[]): TextLine;
}

export function* readPage(page: Pixels): Steps<ReadPage> {
  const { marks, cores, flip } = yield* findInk(page);
  yield;
  const guess = letterHeight(cores, Math.max(page.width, page.height));
  const labelFor = (line: Line): Label | null =>
    labelOf(line, (glyph) => shapeOf(page, flip, glyph));
  const found = yield* joinNumbers(yield* findLines(cores, guess), labelFor);
  const even = found.filter((line) => isEven(line, 0.6));
  const size =
    quantileBy(
      even,
      0.5,
      (line) => line.size,
      (line) => line.glyphs.length,
    ) || guess;

  const lineFrom = (line: Line): TextLine => {
    const scale = line.size / size;
    const isInked = line.darkness > PALEST_PRINT && line.density > THINNEST_PRINT;
    const isPrinted = scale > 0.5 && isInked && isEven(line, scale < 1.25 ? 0.4 : 0.7);
    const isSurelyPrinted =
      isPrinted && scale > 0.65 && scale < 1.45 && isEven(line, 0.5 + 1.6 / line.letters);
    return {
      ...line,
      isPrinted,
      isSurelyPrinted,
      label: scale < 2 && isInked ? labelFor(line) : null,
    };
  };
  const lines: TextLine[] = [];
  for (const line of found) {
    if (lines.length % 10 === 0) yield;
    lines.push(lineFrom(line));
  }
  const loose: Box[] = [];
  for (let index = 0; index < marks.length; index++) {
    if (index % 100 === 0) yield;
    const mark = marks[index];
    const isInLine = (line: Line): boolean =>
      line.top - 3 <= mark.top && line.bottom + 3 >= mark.bottom && holds(line, mark);
    if (!isFurniture(mark, page, lines, size) && !lines.some(isInLine)) loose.push(mark);
  }
  return {
    whole: { lines, marks: loose },
    size,
    height: page.height,
    reread: (glyphs) => lineFrom(lineOf(glyphs)),
  };
}
