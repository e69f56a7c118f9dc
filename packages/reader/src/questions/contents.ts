// Gathers what lies in a stretch of a column, and draws the box round it.
import {
  boundsOf,
  centreX,
  centreY,
  gapX,
  gapY,
  heightOf,
  holds,
  widthOf,
  type Box,
} from '@mistake-journal/scanner/ink';
import type { LineShape } from '../reading';
import { courseOf, heightAt, isPart, isText, type Piece, type Row, type Sheet } from './sheet';

export interface Stretch {
  /** The left edge of the numbers, and how far right anything may lie. */
  x: number;
  right: number;
  printRight: number;
  /** The first row, and the row that begins something else; null for the page's end. */
  from: Row;
  to: Row | null;
}

/** In heights of the print. */
const PADDING = 0.5;
/** What stands beside a row, such as the top of a fraction, belongs to it up to this far above. */
const ROW_REACH = 0.8;

/** The print at the foot of a page, after a gap: its number, the paper's code, "Turn over". */
function footOf(pieces: Piece[], { height, size, rows, loose }: Sheet): number {
  if (height < 35 * size) return Infinity;
  let foot = Infinity;
  const upwards = [...pieces].sort((a, b) => b.top - a.top);
  for (const [index, piece] of upwards.entries()) {
    const row = rows.find(({ first }) => first === piece);
    if (piece.top < 0.78 * height || (row && isPart(row)) || index === upwards.length - 1) break;
    const gap = piece.top - Math.max(...upwards.slice(index + 1).map(({ bottom }) => bottom));
    const isLastRow = piece.top > Math.max(0.88 * height, upwards[0].top - 2 * size);
    const isNotice =
      gap > 0.2 * height &&
      loose.some((frame) => holds(frame, piece) && heightOf(frame) < 0.2 * height);
    if (isNotice || (isLastRow && gap > 1.2 * size && piece.shape.height < 1.5 * size))
      foot = piece.top - (isNotice ? 3 : 1) * size;
  }
  return foot;
}

/** The edge of the page, a rule between columns, a frame, or a grid that everything is written on. */
function isFurniture(mark: Box, { x, from, to }: Stretch, { width, height, size }: Sheet): boolean {
  const [long, short] = [
    Math.max(widthOf(mark), heightOf(mark)),
    Math.min(widthOf(mark), heightOf(mark)),
  ];
  if (long < 0.5 * size || mark.left < x - 4 * size) return true;
  if (mark.left < 2 || mark.top < 2 || mark.right > width - 2 || mark.bottom > height - 2)
    return true;
  if (long > 12 * size && short < 0.1 * long) return true;
  const isTall = heightOf(mark) > 20 * size;
  return (
    mark.top < from.top - (isTall ? 0 : 5 * size) || (to !== null && mark.bottom > to.y + 6 * size)
  );
}

const isFigure = (mark: Box, size: number): boolean =>
  Math.min(widthOf(mark), heightOf(mark)) > 2 * size;

/** Where a row ends, past the blanks and the answers that break it up. */
function endOfRow(row: Row, course: (x: number) => number, { pieces, size }: Sheet): number {
  let end = row.right;
  for (const piece of pieces)
    if (
      piece.left < end + 4 * size &&
      Math.abs(heightAt(piece.shape, end) - course(end)) < 1.2 * size
    )
      end = Math.max(end, piece.right);
  return end;
}

const lowestOf = ({ spine }: LineShape): number => Math.max(...spine.map(([, y]) => y));

export function boxOf(stretch: Stretch, sheet: Sheet): Box {
  const { x, right, printRight, from, to } = stretch;
  const { size } = sheet;
  const paper = sheet.lightAround(from);
  const [upper, lower] = [courseOf(from, sheet), to ? courseOf(to, sheet) : () => Infinity];
  const isBetween = (box: Box, y: number): boolean =>
    y + ROW_REACH * size > upper(centreX(box)) && y + ROW_REACH * size < lower(centreX(box));
  const isHere = (box: Box, y: number): boolean => {
    const light = sheet.lightAround(box);
    const isOnPaper = Math.min(light, paper) > 0.5 * Math.max(light, paper) - 20;
    return box.right > x && centreX(box) < right && isBetween(box, y) && isOnPaper;
  };

  let pieces = sheet.pieces.filter(
    (piece) =>
      isHere(piece, heightAt(piece.shape, centreX(piece))) &&
      (piece.left > x - 5 * size || centreX(piece) > x - 2 * size),
  );
  const foot = to ? Infinity : footOf(pieces, sheet);
  pieces = pieces.filter((piece) => piece.top < foot || piece === from.first);
  const text = boundsOf([
    { ...from, left: Math.min(x, from.left), right: Math.min(from.right, right) },
    ...pieces,
  ]);

  // Figures join at any distance, and scraps of ink only next to what is there already.
  const marks = sheet.loose
    .filter(
      (mark) =>
        !isFurniture(mark, stretch, sheet) && mark.bottom < foot && isHere(mark, centreY(mark)),
    )
    .sort((a, b) => a.top - b.top);
  let all = text;
  for (const mark of [...marks, ...marks]) {
    const [reachX, reachY] = isFigure(mark, size) ? [8, 10] : [1.5, 2.5];
    const across = gapX(mark, { ...all, right: Math.max(all.right, printRight) });
    if (across < reachX * size && gapY(mark, all) < reachY * size) all = boundsOf([all, mark]);
  }

  const padding = PADDING * size;
  const onFirstRow = Math.min(printRight, endOfRow(from, upper, sheet));
  // The working of the question above often hangs down beside the first row, and must not raise it.
  const printTop = Math.min(
    from.top,
    ...pieces.filter((piece) => isText(piece, size, 0)).map(({ top }) => top),
  );
  const isBrace = (mark: Box) =>
    widthOf(mark) < size &&
    heightOf(mark) < 6 * size &&
    Math.abs(centreY(mark) - upper(mark.left)) < 0.5 * size;
  const figures = marks.filter(
    (mark) => isBrace(mark) || (isFigure(mark, size) && mark.left > from.right),
  );
  const captions = [...sheet.pieces, ...sheet.loose].filter(
    (piece) =>
      widthOf(piece) < 4 * size &&
      heightOf(piece) < 2 * size &&
      figures.some(
        (figure) => !isBrace(figure) && gapX(piece, figure) < 0 && gapY(piece, figure) < size,
      ),
  );
  const figureTop = Math.max(
    from.top - 3 * size,
    Math.min(from.top - 0.3 * size, ...[...figures, ...captions].map(({ top }) => top)),
  );
  // Only print may reach into the next question, and it leaves the middle of that one's row free.
  const print = pieces
    .filter((piece) => isText(piece, size, 3))
    .map(({ shape }) => lowestOf(shape));
  const ownEnd = Math.max(lowestOf(from.shape), ...print) + 0.6 * size;
  const limit = to ? Math.min(Math.max(ownEnd, to.top - 1), to.top + 0.3 * size) : Infinity;
  return {
    left: Math.max(Math.min(text.left, Math.max(all.left, x - 2 * size)) - padding, 0),
    right: Math.min(Math.max(all.right, onFirstRow) + padding, right, sheet.width),
    top: Math.max(Math.min(printTop, figureTop) - padding, 0),
    bottom: Math.min(all.bottom + padding, Math.max(limit, ownEnd - 0.45 * size), sheet.height),
  };
}
