// Reads the first few letters of each row that could begin something, which is most of the saving
// over reading the whole page.
import { widthOf } from '@mistake-journal/scanner/ink';
import { isUnfinished, labelOf } from './labels';
import type { Row, Sheet } from './sheet';

/** In heights of the print. */
const HEAD = 3;
const LONG_HEAD = 8;
const MARGIN = 0.3;

export async function readHead(row: Row, sheet: Sheet, noRed?: true): Promise<void> {
  const { size, read } = sheet;
  // A lone number is detected too thin, and a row of fractions too tall.
  const line = { ...row.shape, height: Math.min(Math.max(row.shape.height, 0.9 * size), 1.5 * size) };
  const from = (row.lead ? row.lead.left - row.left : 0) - MARGIN * size;
  const upTo = (length: number) => Math.min(length * size, widthOf(row) + MARGIN * size);
  row.head = await read(line, from, upTo(HEAD), noRed);
  if (isUnfinished(row.head)) row.head = await read(line, from, upTo(LONG_HEAD), noRed);

  // What leads up to a row may be its number, or only a tick or a bracket.
  const own = labelOf(row.head.filter(({ at }) => at > -MARGIN * size), size);
  const whole = labelOf(row.head, size);
  row.label = whole?.kind === 'number' || whole?.kind === 'heading' ? whole : (own ?? whole);
}

function mayBegin(row: Row, { rows, size }: Sheet): boolean {
  if (row.shape.height > 1.9 * size && widthOf(row) < 12 * size) return false;
  if (widthOf(row) > 6 * size) return true;
  // A scrap of text in the midst of a column is a figure's label, an option or some working.
  return !rows.some(
    (other) =>
      other.left < row.left - 4 * size &&
      other.right > row.right &&
      Math.abs(other.y - row.y) < 10 * size,
  );
}

export async function readHeads(sheet: Sheet): Promise<void> {
  for (const row of sheet.rows) if (mayBegin(row, sheet)) await readHead(row, sheet);
}
