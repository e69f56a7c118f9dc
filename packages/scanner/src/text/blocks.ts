// Shares a column's ink out among its questions, and draws a box round each share.
import { quantileBy } from '../quantile';
import type { Steps } from '../steps';
import { boundsOf, centreX, centreY, gapX, gapY, grow, heightOf, widthOf, type Box } from './box';
import { onSameRow, type Section, type TextLine } from './readPage';

/** Print in this last share of the page, well below the text, is a footer. */
const FOOTER = 0.1;

/** How far a box's middle lies below a first line, whose row may slope and curl. */
function depthBelow(start: TextLine, lines: TextLine[], size: number): (box: Box) => number {
  const near = lines.filter(
    (line) => line.isPrinted && Math.abs(line.startY - start.startY) < 5 * size,
  );
  const slope = quantileBy(
    near,
    0.5,
    (line) => line.slope,
    (line) => widthOf(line) ** 2,
  );
  const row = [start];
  for (const line of near.sort((a, b) => a.left - b.left)) {
    const last = row[row.length - 1];
    const expected = last.endY + slope * (line.left - last.right);
    if (line.left >= last.right && Math.abs(line.startY - expected) < 0.7 * size) row.push(line);
  }
  return (box) => {
    const x = centreX(box);
    const piece = row.find((line) => x < line.right) ?? row[row.length - 1];
    const along = Math.min(Math.max((x - piece.left) / widthOf(piece), 0), 1);
    const beyond = Math.max(0, x - piece.right);
    return centreY(box) - (piece.startY + along * (piece.endY - piece.startY) + slope * beyond);
  };
}

/** Whether a box lies in the question that a line opens, or in a later one. */
function fromStart(
  start: TextLine,
  { lines, marks }: Section,
  size: number,
): (box: Box) => boolean {
  const depthOf = depthBelow(start, lines, size);
  // A matrix or a brace is centred on the first line, and takes what stands inside it along.
  const braces = [...marks, ...lines].filter(
    (box) =>
      heightOf(box) > 2 * size &&
      widthOf(box) < size &&
      heightOf(box) < 8 * size &&
      box.left > start.left &&
      Math.abs(depthOf(box)) < 0.2 * heightOf(box),
  );
  return (box) =>
    depthOf(box) > -1.05 * Math.min(size, start.size) ||
    braces.some(
      (brace) => centreY(box) > brace.top && box.left >= brace.left && gapX(box, brace) < 6 * size,
    );
}

function partition({ lines, marks }: Section, test: (box: Box) => boolean): [Section, Section] {
  const fails = (box: Box): boolean => !test(box);
  return [
    { lines: lines.filter(fails), marks: marks.filter(fails) },
    { lines: lines.filter(test), marks: marks.filter(test) },
  ];
}

/** Short questions may stand side by side on one row. */
function splitRow(share: Section, start: TextLine, size: number): Section[] {
  const [next] = share.lines
    .filter(
      (line) =>
        line.label === 'number' &&
        line.isPrinted &&
        line.left > start.right + size &&
        onSameRow(line, start),
    )
    // No question follows another as number 1, so a lone slim glyph is the bracket of a blank.
    .filter(
      ({ glyphs: [first, second] }) =>
        widthOf(first) > 0.45 * heightOf(first) || heightOf(second) > 0.8 * heightOf(first),
    )
    .filter(
      ({ left }) =>
        !share.lines.some((line) => line.isPrinted && line.left < left - size && line.right > left),
    )
    .sort((a, b) => a.left - b.left);
  if (!next) return [share];
  const [own, rest] = partition(share, (box) => centreX(box) > next.left - size);
  return [own, ...splitRow(rest, next, size)];
}

/** The box round a question's ink, without the specks, desk and footer around it. */
function boxOf(
  { lines, marks }: Section,
  column: Box,
  size: number,
  pageHeight: number,
): Box | null {
  const written = lines.filter((line) => line.letters >= 3 && line.density > 0.05);
  const figures = marks.filter((mark) => Math.min(widthOf(mark), heightOf(mark)) > 2.5 * size);
  const solid = [...written, ...figures]
    .filter((box) => gapX(box, column) < 0 || box.left > column.left)
    .sort((a, b) => a.top - b.top);
  const seed =
    written.filter((line) => line.isPrinted).sort((a, b) => a.top - b.top)[0] ?? solid[0];
  if (!seed) return null;

  const box = boundsOf([seed]);
  const isWanted = (other: Box, isSolid: boolean): boolean => {
    const [across, down] = [gapX(box, other) / size, gapY(box, other) / size];
    const inColumn = gapX(other, column) < size;
    if (Math.max(widthOf(other), heightOf(other)) < 0.5 * size)
      return inColumn && across < 1 && down < 0.3;
    if (other.right < column.left) return across < 1 && down < 0;
    if (other.top > (1 - FOOTER) * pageHeight && down > 3) return false;
    if (!isSolid) return down < 2 && (across < 3 || (inColumn && down < 0.5));
    return other.bottom < box.top ? down < 3 : inColumn || across < 8;
  };
  const isSolid = new Set<Box>(solid);
  let waiting = [...lines, ...marks].sort((a, b) => a.top - b.top);
  for (let before = Infinity; waiting.length < before;) {
    before = waiting.length;
    waiting = waiting.filter((other) => {
      if (!isWanted(other, isSolid.has(other))) return true;
      grow(box, other);
      return false;
    });
  }
  return box;
}

/** One box for each question of a column, and one for whatever stands above the first. */
export function* blocksOf(
  section: Section,
  starts: TextLine[],
  size: number,
  pageHeight: number,
): Steps<Box[]> {
  const printed = section.lines.filter((line) => line.isPrinted && widthOf(line) > 6 * size);
  const column = boundsOf(printed.length > 0 ? [...printed, ...starts] : section.lines);
  // A binding or a stray stroke can lengthen a few lines to the left.
  if (starts.length > 1)
    column.left = Math.min(
      quantileBy(starts, 0.3, (line) => line.left),
      quantileBy(printed, 0.2, (line) => line.left),
    );
  const shares: Section[] = [];
  let rest = section;
  for (const start of [...starts].reverse()) {
    yield;
    const [above, own] = partition(rest, fromStart(start, rest, size));
    shares.unshift(...splitRow(own, start, size));
    rest = above;
  }
  const boxes: Box[] = [];
  for (const share of [rest, ...shares]) {
    yield;
    const box = boxOf(share, column, size, pageHeight);
    if (box) boxes.push(box);
  }
  return boxes;
}
