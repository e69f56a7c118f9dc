// Splits a page at its gutters into sections that each read from top to bottom.
import type { Steps } from '../steps';
import { boundsOf, centreX, centreY, heightOf, widthOf, type Box } from './box';
import { onSameRow, type ReadPage, type Section, type TextLine } from './readPage';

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
  return glyphs.findIndex(
    (glyph, index) =>
      index > 0 &&
      Math.abs(glyph.left - x - size / 2) < size &&
      glyph.left - glyphs[index - 1].right > 0.9 * size,
  );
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

/**
 * How many lines speak for a gutter, or 0 when it is only the space in a table or between
 * options. A real column starts at a margin of its own, and has numbers or running text.
 */
function support(gutter: Gutter, lines: TextLine[], size: number, pageHeight: number): number {
  const beside = lines.filter((line) => line.startY > gutter.top && line.startY < gutter.bottom);
  const indentOf = (line: TextLine): number => line.left - gutter.xAt(line.startY);
  const starting = beside.filter((line) => indentOf(line) > 0 && indentOf(line) < 4.5 * size);
  const aligned = starting.filter((line) => line.isPrinted || line.label === 'option');
  if (aligned.length < 3) return 0;
  const left = beside.filter((line) => line.right < gutter.xAt(line.startY) + size);
  const span = heightOf(boundsOf(aligned));
  if (left.filter((line) => line.isPrinted).length < 2 || span < 6 * size) return 0;

  const sure = aligned.filter((line) => line.isSurelyPrinted);
  const long = sure.filter((line) => widthOf(line) > 12 * size).length;
  const numbers = aligned.filter((line) =>
    line.label === 'number' ? line.isPrinted : line.label === 'bare-number' && line.isSurelyPrinted,
  ).length;
  const options = starting.filter((line) =>
    left.some((other) => other.label === 'option' && onSameRow(line, other)),
  ).length;
  const isTall = span > Math.max(0.25 * pageHeight, 14 * size);
  // A worksheet's sums have neither numbers nor long lines, but room for working under each.
  const sums = sure.filter(
    (line) =>
      widthOf(line) > 6 * size &&
      left.some((other) => other.isSurelyPrinted && onSameRow(line, other)),
  );
  const isWorksheet =
    isTall &&
    sums.length >= 3 &&
    span > 5 * size * sums.length &&
    !left.some(({ label, isSurelyPrinted }) => label === 'number' && isSurelyPrinted);
  const isColumn =
    (numbers >= 2 && numbers + long / 2 > options + 1) ||
    (long >= 5 && (isTall || numbers > 0)) ||
    isWorksheet;
  if (!isColumn) return 0;
  const crossing = beside.filter(
    (line) => line.isPrinted && indentOf(line) < 0 && !left.includes(line),
  ).length;
  return (
    aligned.length +
    2 * numbers +
    aligned.filter((line) => indentOf(line) < 1.3 * size).length -
    2 * crossing
  );
}

export function* splitColumns(section: Section, page: ReadPage): Steps<Section[]> {
  const { size, height: pageHeight } = page;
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
      const score = support(gutter, legible, size, pageHeight);
      if (score > bestSupport) [best, bestSupport] = [gutter, score];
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
