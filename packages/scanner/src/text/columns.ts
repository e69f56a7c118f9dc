// Splits a page at its gutters into sections that each read from top to bottom.
import type { Steps } from '../steps';
import { boundsOf, centreX, centreY, heightOf, widthOf, type Box } from './box';
import { onSameRow, type Section, type TextLine } from './readPage';

/** How far a margin may lean, in pixels across for each pixel down. Photos keep some perspective. */
export const LEANS = [0, -0.025, 0.025, -0.05, 0.05, -0.08, 0.08];

/** A nearly upright line that no print crosses between `top` and `bottom`. */
interface Gutter {
  xAt(y: number): number;
  top: number;
  bottom: number;
}

function gutterLeftOf(line: TextLine, lean: number, printed: TextLine[], size: number): Gutter {
  const xAt = (y: number): number => line.left - 0.8 * size + lean * (y - line.startY);
  let [top, bottom] = [-Infinity, Infinity];
  for (const other of printed) {
    const x = line.left - 0.8 * size + lean * (other.startY - line.startY);
    if (other.left > x || other.right < x) continue;
    if (other.startY < line.startY) top = Math.max(top, other.bottom);
    else bottom = Math.min(bottom, other.top);
  }
  return { xAt, top, bottom };
}

/**
 * How many lines speak for a gutter, or 0 when it is only the space in a table or between
 * options. A real column starts at a margin of its own, and has numbers or running text.
 */
function support(gutter: Gutter, printed: TextLine[], size: number, pageHeight: number): number {
  const beside = printed.filter((line) => line.startY > gutter.top && line.startY < gutter.bottom);
  const indentOf = (line: TextLine): number => line.left - gutter.xAt(line.startY);
  const aligned = beside.filter((line) => indentOf(line) > 0 && indentOf(line) < 3.5 * size);
  if (aligned.length < 3) return 0;
  const left = beside.filter((line) => indentOf(line) < 0);
  const span = heightOf(boundsOf(aligned));
  if (left.length < 2 || span < 6 * size) return 0;

  const numbers = aligned.filter(({ label }) => label === 'number').length;
  const bareNumbers = aligned.filter(
    (line) => line.label === 'bare-number' && widthOf(line) > 10 * size,
  ).length;
  const options = aligned.filter(({ label }) => label === 'option').length;
  const long = aligned.filter((line) => widthOf(line) > 12 * size).length;
  const followsOption = aligned.filter((line) =>
    left.some((other) => other.label === 'option' && onSameRow(line, other)),
  ).length;
  const isRowOfOptions = followsOption > 0.6 * aligned.length || options > 0.8 * aligned.length;
  const isTall = span > Math.max(0.25 * pageHeight, 14 * size);
  // A worksheet's sums have neither numbers nor long lines, but room for working under each.
  const sums = aligned.filter(
    (line) => widthOf(line) > 6 * size && left.some((other) => onSameRow(line, other)),
  );
  const isWorksheet =
    isTall &&
    sums.length >= 3 &&
    span > 6 * size * sums.length &&
    !left.some(({ label }) => label === 'number');
  const isColumn =
    numbers + bareNumbers >= 2 ||
    (long >= 5 && (isTall || numbers > 0)) ||
    (numbers > 0 && isTall && long >= 2) ||
    isWorksheet;
  if (!isColumn || isRowOfOptions) return 0;
  return (
    aligned.length + 2 * numbers + aligned.filter((line) => indentOf(line) < 1.3 * size).length
  );
}

export function* splitColumns(
  section: Section,
  size: number,
  pageHeight: number,
): Steps<Section[]> {
  const printed = section.lines.filter((line) => line.isPrinted);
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
      const score = support(gutter, printed, size, pageHeight);
      if (score > bestSupport) [best, bestSupport] = [gutter, score];
    }
  }
  if (!best) return [section];

  const { xAt, top, bottom } = best;
  const sideOf = (box: Box): number => {
    const y = centreY(box);
    return y < top ? 0 : y > bottom ? 3 : centreX(box) < xAt(y) ? 1 : 2;
  };
  const sections: Section[] = [];
  for (const side of [0, 1, 2, 3]) {
    const lines = section.lines.filter((line) => sideOf(line) === side);
    const marks = section.marks.filter((mark) => sideOf(mark) === side);
    if (lines.length === section.lines.length) return [section];
    sections.push(...(yield* splitColumns({ lines, marks }, size, pageHeight)));
  }
  return sections;
}
