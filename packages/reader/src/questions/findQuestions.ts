// Finds the questions on an upright page whose rows run from left to right.
import { gapX, widthOf, type Box } from '@mistake-journal/scanner/ink';
import type { LineShape } from '../reading';
import { findColumns } from './columns';
import { boxOf, type Stretch } from './contents';
import { columnOf, isCutOff, nearestTo, rightLimitOf, rowsAlong, type Column } from './margins';
import { withMissing } from './missing';
import { findParagraphs, headingsWithoutQuestions, opensMidway } from './paragraphs';
import { readHeads } from './heads';
import type { Numbered, Start } from './sequences';
import { isLegible, isPart, isText, type Row, type Sheet } from './sheet';

/** In pixels. */
export interface Layout {
  questions: { number: string | null; box: Box; more: Box[]; opening: LineShape[] }[];
  continuation: Box[];
}

/** The room for an answer's brackets before a number, in heights of the print. */
const BLANK = 4.5;

const countsInSteps = (column: Numbered[]): boolean =>
  column.slice(1).some(({ label }, index) => label.value - column[index].label.value > 1);

async function findStarts(sheet: Sheet): Promise<Start[][]> {
  let numbered = findColumns(sheet);
  // Short items may be numbered across the page, and then the margin shows only some.
  if (numbered.length === 0 || numbered.some(countsInSteps)) {
    await readHeads(sheet, true);
    numbered = findColumns(sheet);
  }

  const columns: Start[][] = [];
  for (const column of numbered) {
    const elsewhere = numbered.flatMap((other) =>
      other === column ? [] : other.map(({ label }) => label.value),
    );
    columns.push(await withMissing(column, elsewhere, sheet));
  }
  for (const start of headingsWithoutQuestions(columns.flat(), sheet)) {
    const column = columns.find(
      (starts) => Math.abs(nearestTo(start.row.y, starts).x - start.x) < 8 * sheet.size,
    );
    column?.push(start);
    column?.sort((a, b) => a.row.y - b.row.y);
    if (!column) columns.push([start]);
  }
  return columns.length > 0 ? columns : findParagraphs(sheet);
}

/** A short row just above a question 1, at its margin, names the section. */
function titleAbove({ row, x, number }: Start, { rows, size }: Sheet): Row[] {
  if (number !== '1') return [];
  return rows.filter(
    (above) =>
      above.y < row.y - size &&
      above.y > row.y - 3 * size &&
      above.left < x + size &&
      above.right > x &&
      isText(above, size, 3) &&
      above.label === null &&
      isLegible(above) &&
      widthOf(above) < 0.6 * widthOf(row),
  );
}

function stretchOf(start: Start, column: Column, columns: Column[], sheet: Sheet): Stretch {
  const { size } = sheet;
  const { row: from, x } = start;
  const right = rightLimitOf(start, column, columns, sheet);
  const starts = columns.flatMap((other) => other.starts);
  const breaks = [
    ...starts.flatMap((other) => [other.row, ...titleAbove(other, sheet)]),
    ...sheet.rows.filter((row) => row.label?.kind === 'heading'),
  ];
  const [to = null] = breaks
    .filter(
      (row) =>
        row.y > from.y + 0.6 * size &&
        row.left < Math.min(right, Math.max(column.printRight, x + 8 * size)),
    )
    .filter((row) => row.first.right > x + 2 * size || row.left > x - 4 * size)
    .sort((a, b) => a.y - b.y);
  const afterBlank = column.starts.some(
    ({ row }) => row.label?.kind === 'number' && row.label.afterBlank,
  );
  return { x: afterBlank ? x - BLANK * size : x, right, printRight: column.printRight, from, to };
}

/** What stands above a column's first question and is no heading, nor the head of the page. */
function leadIn(column: Column, columns: Column[], sheet: Sheet): Box[] {
  const { size } = sheet;
  const [first] = column.starts;
  if (!/^\d+$/.test(first.number ?? '')) return [];
  const stretch = stretchOf(first, column, columns, sheet);
  const above = rowsAlong(column.starts, sheet).filter(
    (row) => row.y < first.row.y - size && row.first.right < stretch.right + size,
  );
  const to = above.find((row) => row.label?.kind === 'heading') ?? first.row;
  const body = above.filter(
    (row) => row.y < to.y && (row.label?.kind === 'part' || isText(row, size, 12)),
  );
  const hasParts = body.some((row) => row.label?.kind === 'part');
  const from = body.find(
    (row, index) =>
      row.label?.kind === 'part' ||
      (widthOf(row) > 0.7 * (column.printRight - first.x) &&
        (body[index + 1]?.y ?? Infinity) < row.y + 3 * size),
  );
  if (!from || (first.number === '1' && (to === first.row || !hasParts))) return [];
  return [boxOf({ ...stretch, from, to }, sheet)];
}

/** The rows that a title is taken from: the first, and the next where that holds little else. */
function openingOf({ from, to }: Stretch, box: Box, { rows, size }: Sheet): LineShape[] {
  const next = rows.find(
    (row) =>
      row.y > from.y + 0.7 * size &&
      row.y < (to?.y ?? box.bottom) &&
      gapX(row, box) < 0 &&
      isText(row, size, 6),
  );
  return next && widthOf(from) < 6.5 * size && !isPart(next) && next.shape.height < 1.2 * size
    ? [from.shape, next.shape]
    : [from.shape];
}

/** Keeps a box from reaching over the first row of the question above it. */
function below(box: Box, from: Row, above: Stretch | undefined): Box {
  if (!above) return box;
  return { ...box, top: Math.max(box.top, Math.min(above.from.bottom, from.top + 1)) };
}

export async function layoutOf(sheet: Sheet): Promise<Layout> {
  const columns: Column[] = [];
  for (const starts of await findStarts(sheet)) columns.push(await columnOf(starts, sheet));
  const isAbove = (a: Column, b: Column) => a.starts[a.starts.length - 1].row.y < b.starts[0].row.y;
  columns.sort((a, b) =>
    a.printRight > b.starts[0].x && b.printRight > a.starts[0].x
      ? isAbove(a, b)
        ? -1
        : 1
      : a.starts[0].x - b.starts[0].x,
  );

  const layout: Layout = { questions: [], continuation: [] };
  for (const column of columns.filter((column) => !isCutOff(column, columns, sheet))) {
    const last = layout.questions.at(-1);
    const isBeside = last && last.box.right < column.starts[0].x + sheet.size;
    if (!last) layout.continuation = leadIn(column, columns, sheet);
    else if (isBeside) last.more = leadIn(column, columns, sheet);
    const stretches = column.starts.map((start) => stretchOf(start, column, columns, sheet));
    stretches.forEach((stretch, index) => {
      const box = below(boxOf(stretch, sheet), stretch.from, stretches[index - 1]);
      const { number } = column.starts[index];
      layout.questions.push({ number, box, more: [], opening: openingOf(stretch, box, sheet) });
    });
  }
  const isMidway = layout.questions.every(({ number }) => number === null) && opensMidway(sheet);
  return isMidway
    ? { questions: [], continuation: layout.questions.map(({ box }) => box) }
    : layout;
}
