// Where questions begin that have no numbers: at section headings, or else at paragraphs.
import { gapX, quantileBy, widthOf } from '@mistake-journal/scanner/ink';
import { liesWithin } from './columns';
import type { Start } from './sequences';
import { isLegible, isPart, isText, type Row, type Sheet } from './sheet';

const lengthOf = (rows: Row[]): number => rows.reduce((sum, row) => sum + widthOf(row), 0);

/** The rows of print. In a script that the reader cannot read, their size alone tells. */
function printedRows({ rows, size }: Sheet): Row[] {
  const text = rows.filter((row) => row.head && isText(row, size, 4));
  const legible = text.filter(isLegible);
  const printed = lengthOf(legible) > lengthOf(text) / 2 ? legible : text;
  return rows.filter((row) => printed.includes(row) || isPart(row));
}

/** Whether a page without numbers opens with a sub-part other than the first. */
export function opensMidway(sheet: Sheet): boolean {
  const { rows, size } = sheet;
  const first = rows.find(({ label }) => label?.kind === 'part');
  if (first?.label?.kind !== 'part' || !first.label.isLater) return false;
  return rows.filter((row) => row.y < first.y - size && isText(row, size, 14)).length <= 2;
}

export function findParagraphs(sheet: Sheet): Start[][] {
  const { size } = sheet;
  const printed = printedRows(sheet);
  const drops = printed.map((row) => {
    const above = printed.findLast((other) => other.y < row.y - 0.7 * size && gapX(other, row) < 0);
    return above ? row.y - above.y : Infinity;
  });
  const leading = Math.min(2.4 * size, Math.max(1.6 * size, quantileBy(drops, 0.25, Number)));
  const margin = quantileBy(printed, 0.3, ({ left }) => left, widthOf);
  const isMidway = opensMidway(sheet);

  const columns: Start[][] = [];
  let partsAt = Infinity;
  printed.forEach((row, index) => {
    const start = { row, x: row.lead?.left ?? row.left, number: null };
    const isSetIn = start.x > (columns[0]?.at(-1)?.x ?? -Infinity) + 0.8 * size;
    if (isPart(row) && isSetIn) partsAt = Math.min(partsAt, start.x);
    if (columns.length === 0) {
      const isCentred = row.left > margin + 6 * size;
      if ((isText(row, size, 7) && !isCentred) || isPart(row)) columns.push([start]);
      return;
    }
    // What is set in as far as the sub-parts goes on with one of them.
    const goesOn = isMidway || isPart(row) || start.x > partsAt - 0.5 * size;
    if (goesOn || !isText(row, size, 10) || drops[index] < 1.45 * leading) return;
    const column = columns.find(
      (other) => Math.abs(other[other.length - 1].x - start.x) < 4 * size,
    );
    if (column) column.push(start);
    else if (isText(row, size, 14) && !columns.some((other) => liesWithin(start, other, sheet)))
      columns.push([start]);
    partsAt = Infinity;
  });
  return columns;
}

/** A heading with work under it but no numbered question is a question itself. */
export function headingsWithoutQuestions(starts: Start[], { rows, size }: Sheet): Start[] {
  const headings = rows.filter((row) => row.label?.kind === 'heading');
  return headings.flatMap((row) => {
    const isBelow = (y: number, x: number) => y > row.y && Math.abs(x - row.left) < 12 * size;
    const end = headings.find((next) => isBelow(next.y, next.left))?.y ?? Infinity;
    const under = rows.filter(
      ({ y, left }) => y > row.y + size && y < end && left > row.left - 2 * size,
    );
    const isAnswered = starts.some((start) => isBelow(start.row.y, start.x) && start.row.y < end);
    const number = row.label?.kind === 'heading' ? row.label.name : null;
    return isAnswered || under.length < 2 || number === null
      ? []
      : [{ row, x: row.left, number: number || null }];
  });
}
