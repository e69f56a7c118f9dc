// Reads the first few letters of each row that could begin something, which is most of the saving
// over reading the whole page.
import { gapX, widthOf } from '@mistake-journal/scanner/ink';
import { isUnfinished, labelOf } from './labels';
import { isText, type Row, type Sheet } from './sheet';

/** In heights of the print. */
const HEAD = 2.7;
const LONG_HEAD = 8;
const MARGIN = 0.3;

export async function readHead(row: Row, sheet: Sheet, noRed?: true): Promise<void> {
  const { size, read } = sheet;
  // A lone number is detected too thin, and a row of fractions too tall.
  const line = {
    ...row.shape,
    height: Math.min(Math.max(row.shape.height, 0.9 * size), 1.5 * size),
  };
  const from = (row.lead ? row.lead.left - row.left : 0) - MARGIN * size;
  const upTo = (length: number) => Math.min(length * size, widthOf(row) + MARGIN * size);
  let head = await read(line, from, upTo(HEAD), noRed);
  if (isUnfinished(head)) head = await read(line, from, upTo(LONG_HEAD), noRed);
  row.head = head;

  // What leads up to a row may be its number, or only a tick or a bracket.
  const own = labelOf(
    head.filter(({ at }) => at > -MARGIN * size),
    size,
  );
  const whole = labelOf(head, size);
  row.label = whole?.kind === 'number' || whole?.kind === 'heading' ? whole : (own ?? whole);
}

/** A row in the midst of a column is an option, a figure's label or some working. */
function isInTheMidst(row: Row, { rows, size }: Sheet): boolean {
  return rows.some(
    (other) =>
      other.left < row.left - 5.5 * size &&
      other.right > row.left + 2 * size &&
      // A title runs across both columns.
      other.shape.height < 1.3 * size &&
      Math.abs(other.y - row.y) < 8 * size,
  );
}

const isOverhead = (other: Row, row: Row, size: number): boolean =>
  other.y < row.y && other.y > row.y - 2.5 * size && gapX(other, row) < 0;

/** Reads the unread rows at the margins of columns, or else `everywhere`. */
export async function readHeads(sheet: Sheet, everywhere = false): Promise<void> {
  const { rows, size } = sheet;
  for (const row of rows) {
    const isProse = isText(row, size, 16) && !rows.some((other) => isOverhead(other, row, size));
    const isScrawl = row.shape.height > 1.7 * size && widthOf(row) < 12 * size;
    if (row.head === null && !isScrawl && (everywhere || isProse || !isInTheMidst(row, sheet)))
      await readHead(row, sheet);
  }
}
