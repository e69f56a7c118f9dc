// Splits a page at its gutters into sections that each read from top to bottom.
import { quantileBy } from '../quantile';
import type { Steps } from '../steps';
import { boundsOf, centreX, centreY, heightOf, widthOf, type Box } from './box';
import { isNumber, type ReadPage, type Section, type TextLine } from './readPage';

/** How far a margin may lean, in pixels across for each pixel down. Photos keep some perspective. */
export const LEANS = [0, -0.025, 0.025, -0.05, 0.05, -0.08, 0.08, -0.12, 0.12];

/** A nearly upright line that no print crosses between `top` and `bottom`. */
interface Gutter {
  xAt(y: number): number;
  top: number;
  bottom: number;
}

/** The first glyph after a wide space at x, or -1. A narrow gutter can pass for such a space. */
function spaceAt({ glyphs }: TextLine, x: number, size: number): number {
  let end = glyphs[0].right;
  return glyphs.findIndex((glyph) => {
    if (widthOf(glyph) < 0.25 * size) return false;
    const space = glyph.left - end;
    end = glyph.right;
    return space > 0.9 * size && Math.abs(glyph.left - x - size / 2) < size;
  });
}

function gutterLeftOf(line: TextLine, lean: number, printed: TextLine[], size: number): Gutter {
  const xAt = (y: number): number => line.left - 0.8 * size + lean * (y - line.startY);
  let [top, bottom] = [-Infinity, Infinity];
  for (const other of printed) {
    const x = line.left - 0.8 * size + lean * (other.startY - line.startY);
    if (!other.isSurelyPrinted || other.left > x - size || other.right < x + size) continue;
    if (other.startY <= top || other.startY >= bottom || spaceAt(other, x, size) > 0) continue;
    if (other.startY < line.startY) top = Math.max(top, other.bottom);
    else bottom = Math.min(bottom, other.top);
  }
  return { xAt, top, bottom };
}

/** The lines that start at a gutter's right, and those that end before it. */
function linesBeside(gutter: Gutter, lines: TextLine[], size: number) {
  const beside = lines.filter((line) => line.startY > gutter.top && line.startY < gutter.bottom);
  const indentOf = (line: TextLine): number => (line.left - gutter.xAt(line.startY)) / size;
  const left = beside.filter((line) => line.right < gutter.xAt(line.startY) + size);
  return {
    left,
    right: beside
      .filter((line) => indentOf(line) > 0 && indentOf(line) < 4.5)
      .sort((a, b) => a.startY - b.startY),
    // Rows of options that carry on across the gutter.
    options: beside.filter(
      (line) =>
        indentOf(line) > 0 &&
        indentOf(line) < 10 &&
        widthOf(line) < 10 * size &&
        left.some((other) => other.label === 'option' && Math.abs(other.endY - line.startY) < size),
    ),
    atMargin: beside.filter((line) => line.isPrinted && indentOf(line) > 0 && indentOf(line) < 1.3)
      .length,
    across: beside.filter((line) => line.isPrinted && indentOf(line) < 0 && !left.includes(line))
      .length,
  };
}

/** A worksheet's sums stand in pairs, with no numbers, and with room for working under each. */
function sumsIn(left: TextLine[], sure: TextLine[], size: number): TextLine[] {
  if (left.filter((line) => line.label === 'number' && line.isSurelyPrinted).length >= 2) return [];
  const partners = left.filter((line) => line.isSurelyPrinted);
  const margin = quantileBy(partners, 0.3, (line) => line.left);
  const paired = sure.filter(
    (line) =>
      widthOf(line) > 6 * size &&
      partners.some(
        (other) =>
          other.left < margin + 4 * size && Math.abs(other.startY - line.startY) < 1.5 * size,
      ),
  );
  const hasRoom = (line: TextLine): boolean =>
    (sure[sure.indexOf(line) + 1]?.startY ?? Infinity) - line.startY > 5 * size;
  return paired.filter((line, index) => hasRoom(line) || (index > 0 && hasRoom(paired[index - 1])));
}

/**
 * Weighs the lines that speak for a gutter; null when it is only the space in a table or between
 * options. A real column starts at a margin of its own, and has numbers or running text.
 */
function weigh(
  gutter: Gutter,
  lines: TextLine[],
  { size, height }: ReadPage,
): (Gutter & { support: number }) | null {
  const { left, right, options, atMargin, across } = linesBeside(gutter, lines, size);
  const printed = right.filter((line) => line.isPrinted || line.label === 'option');
  const span = heightOf(boundsOf(printed));
  if (printed.length < 3 || span < 6 * size || left.filter((line) => line.isPrinted).length < 2)
    return null;
  // A line that crosses just above the first one is part of the same paragraph.
  if (printed[0].top - gutter.top < 0.8 * size && printed[0].label === null) return null;

  const sure = printed.filter((line) => line.isSurelyPrinted);
  const long = sure.filter((line) => widthOf(line) > 12 * size).length;
  const numbers = printed.filter(
    (line) =>
      isNumber(line) &&
      (line.isSurelyPrinted || (line.label === 'number' && !options.includes(line))),
  ).length;
  const isTall = span > Math.max(0.25 * height, 14 * size);
  const support = printed.length + 2 * numbers + atMargin - 2 * across;
  if (numbers >= 2 && numbers + sure.length >= 5 && numbers + long / 2 > options.length + 1)
    return { ...gutter, support };
  if (long >= 5 && (isTall || numbers > 0)) return { ...gutter, support };
  const sums = isTall ? sumsIn(left, sure, size) : [];
  return sums.length >= 3 ? { ...gutter, top: sums[0].top - size, support } : null;
}

export function* splitColumns(section: Section, page: ReadPage): Steps<Section[]> {
  const { size } = page;
  const printed = section.lines.filter((line) => line.isPrinted);
  const legible = section.lines.filter((line) => line.glyphs.length > 1);
  const leftmost = Math.min(...printed.map((line) => line.left));
  let best: Gutter | undefined;
  let bestSupport = 0;
  const tried: { x: number; gutter: Gutter }[] = [];
  for (const line of printed) {
    if (line.left < leftmost + 4 * size) continue;
    const isTried = tried.some(
      ({ x, gutter }) =>
        Math.abs(x - line.left) < 0.3 * size &&
        line.startY > gutter.top &&
        line.startY < gutter.bottom,
    );
    if (isTried) continue;
    for (const lean of LEANS) {
      yield;
      const gutter = gutterLeftOf(line, lean, printed, size);
      if (lean === 0) tried.push({ x: line.left, gutter });
      const weighed = weigh(gutter, legible, page);
      if (weighed && weighed.support > bestSupport)
        [best, bestSupport] = [weighed, weighed.support];
    }
  }
  if (!best) return [section];

  const { xAt, top, bottom } = best;
  const sideOf = (box: Box): number => {
    const y = centreY(box);
    return y < top ? 0 : y > bottom ? 3 : centreX(box) < xAt(y) ? 1 : 2;
  };
  const parted = section.lines.flatMap((line) => {
    const at =
      line.startY > top && line.startY < bottom ? spaceAt(line, xAt(line.startY), size) : -1;
    return at > 0 ? [line.glyphs.slice(0, at), line.glyphs.slice(at)].map(page.reread) : line;
  });
  const sections: Section[] = [];
  for (const side of [0, 1, 2, 3]) {
    const lines = parted.filter((line) => sideOf(line) === side);
    const marks = section.marks.filter((mark) => sideOf(mark) === side);
    if (lines.length >= section.lines.length) return [section];
    sections.push(...(yield* splitColumns({ lines, marks }, page)));
  }
  return sections;
}
