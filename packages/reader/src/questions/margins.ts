// How far a question may reach to each side: up to the next column, or to the facing page.
import { centreY, widthOf } from '@mistake-journal/scanner/ink';
import { readHead } from './heads';
import type { Start } from './sequences';
import { isPart, isText, type Piece, type Row, type Sheet } from './sheet';

export interface Column {
  starts: Start[];
  /** Where its rows of print end. */
  printRight: number;
  /** The rows beside it that are none of its own. */
  foreign: Row[];
}

export const nearestTo = (y: number, starts: Start[]): Start =>
  starts.reduce((a, b) => (Math.abs(b.row.y - y) < Math.abs(a.row.y - y) ? b : a));

/** The rows that begin at a column's margin. */
export function rowsAlong(starts: Start[], { rows, size }: Sheet): Row[] {
  return rows.filter((row) => {
    const indent = (row.left - nearestTo(row.y, starts).x) / size;
    return indent > -3.5 && indent < 5;
  });
}

const reachesOver = (piece: Piece, row: Row, size: number): boolean =>
  piece.left < row.left - 6 * size &&
  piece.right > row.left + 0.5 * size &&
  Math.abs(centreY(piece) - row.y) < 25 * size;

export async function columnOf(starts: Start[], sheet: Sheet): Promise<Column> {
  const { size } = sheet;
  const own = rowsAlong(starts, sheet).filter((row) => isText(row, size, 3));
  const printRight = Math.max(
    ...[...own, ...starts.map(({ row }) => row)].map(({ right }) => right),
  );
  // Options may stand further right than any row reaches.
  for (const row of sheet.rows)
    if (!row.head && row.left > printRight - 0.5 * size && isText(row, size, 4))
      await readHead(row, sheet);
  const beside = sheet.rows.filter(
    (row) =>
      row.left > printRight - 0.5 * size &&
      row.shape.height < 1.4 * size &&
      (widthOf(row) > 4 * size || row.right > sheet.width - 5 * size) &&
      !isPart(row) &&
      !sheet.pieces.some((piece) => reachesOver(piece, row, size)),
  );
  // Rows that stop short of the margin leave room for options, and so prove no margin.
  const isMargin =
    own.filter((row) => row.right > printRight - 3 * size && isText(row, size, 16)).length > 0;
  const stack = beside.filter(
    (row) => beside.filter((other) => Math.abs(other.left - row.left) < 3 * size).length >= 3,
  );
  const owners = new Set(
    stack.map((row) => starts.findLast((start) => start.row.y < centreY(row))),
  );
  const isForeign =
    isMargin && (owners.size > 1 || stack.filter((row) => isText(row, size, 8)).length >= 4);
  return { starts, printRight, foreign: isForeign ? stack : [] };
}

/** A strip of the facing page shows the beginnings of its questions, and no more. */
export function isCutOff(column: Column, columns: Column[], { width, size }: Sheet): boolean {
  const breadth = ({ starts, printRight }: Column) => printRight - starts[0].x;
  const widest = Math.max(...columns.map(breadth));
  return width - column.starts[0].x < 0.45 * widest && column.printRight > width - 6 * size;
}

export function rightLimitOf(
  start: Start,
  column: Column,
  columns: Column[],
  sheet: Sheet,
): number {
  const { size } = sheet;
  const edges = columns.flatMap(({ starts }) => {
    const { x } = nearestTo(start.row.y, starts);
    if (x < start.x + 5 * size || x < start.row.first.right - 2 * size) return [];
    // In some books a question's later rows begin further out than its number.
    const lefts = rowsAlong(starts, sheet)
      .filter((row) => Math.abs(row.y - start.row.y) < 12 * size && row.right > x + 3 * size)
      .map(({ left }) => left);
    return [Math.min(x, ...lefts)];
  });
  const away = ({ y }: Row) => Math.abs(y - start.row.y - 3 * size);
  const beside = [...column.foreign].sort((a, b) => away(a) - away(b)).slice(0, 4);
  return Math.min(sheet.width + size, ...beside.map(({ left }) => left), ...edges) - 0.3 * size;
}
