// Decides which runs of numbers are columns of questions, and which are lists, options or tables
// inside a question.
import { widthOf } from '@mistake-journal/scanner/ink';
import type { NumberStyle } from './labels';
import {
  findSequences,
  headingsBetween,
  type Numbered,
  type Sequence,
  type Start,
} from './sequences';
import { isText, type Sheet } from './sheet';

const PLAIN: NumberStyle[] = ['word', 'dot', 'paren', 'bracket', 'bare', 'decimal'];
const CONVINCING = 1;

/** Whether a start lies in the text of one of a column's questions. */
export function liesWithin(start: Start, column: Start[], sheet: Sheet): boolean {
  const { rows, size } = sheet;
  const index = column.findLastIndex(({ row }) => row.y < start.row.y + 0.6 * size);
  const owner = column[Math.max(index, 0)];
  if (index < 0 || start.x < owner.x - 4 * size) return false;
  if (headingsBetween(sheet, owner.x, owner.row.y, start.row.y).length > 0) return false;
  if (start.x < owner.x + 6 * size) return true;
  const end = column[index + 1]?.row.y ?? start.row.y;
  return rows.some(
    (row) =>
      row.y >= owner.row.y &&
      row.y <= end &&
      row.left > owner.x - 4 * size &&
      row.left < owner.x + 4 * size &&
      row.right > start.x + 2 * size &&
      isText(row, size, 6),
  );
}

const valuesOf = ({ starts }: Sequence): number[] => starts.map(({ label }) => label.value);

/** Whether `inner` only counts the statements or steps of questions that stand further out. */
function isListIn(inner: Sequence, outer: Sequence, sheet: Sheet): boolean {
  const [first] = inner.starts;
  const owner = outer.starts.findLast(({ row }) => row.y < first.row.y);
  if (!owner || first.label.value !== 1 || first.label.style === 'word') return false;
  const standsOut = owner.label.style === 'word' || owner.x < first.x - 0.8 * sheet.size;
  return outer.score >= CONVINCING && standsOut && liesWithin(first, outer.starts, sheet);
}

function isAnotherColumn(sequence: Sequence, columns: Sequence[], sheet: Sheet): boolean {
  const { starts, score } = sequence;
  const isInside = (start: Numbered) =>
    columns.some((column) => liesWithin(start, column.starts, sheet));
  if (starts.filter(isInside).length > starts.length / 2) return false;
  const [taken, values] = [columns.flatMap(valuesOf), valuesOf(sequence)];
  const joinsOn =
    values.every((value) => !taken.includes(value)) &&
    values.some((value) => taken.some((other) => Math.abs(other - value) <= 2));
  const isProse = starts.some(({ row }) => isText(row, sheet.size, 12));
  const isNext = values.some((value) => taken.includes(value - 1) || taken.includes(value + 1));
  const isDotted = starts.every(({ label }) => label.style !== 'bare');
  if (joinsOn) return score >= (isProse && isNext && isDotted ? 0 : CONVINCING);
  return isProse && score >= 1.4 && starts.some(({ score }) => score >= 1.1);
}

function columnsAmong(sequences: Sequence[], sheet: Sheet): Sequence[] {
  const outermost = sequences.filter(
    (inner) => !sequences.some((outer) => outer !== inner && isListIn(inner, outer, sheet)),
  );
  const isWorded = ({ starts }: Sequence) => Number(starts[0].label.style === 'word');
  outermost.sort((a, b) => isWorded(b) - isWorded(a));
  const columns: Sequence[] = [];
  // Twice, as a weak run may join on to one that was taken after it.
  for (const sequence of [...outermost, ...outermost]) {
    if (columns.includes(sequence)) continue;
    const isColumn =
      columns.length === 0
        ? sequence.score >= CONVINCING &&
          (sequence.starts.length > 4 ||
            sequence.starts.some(({ row }) => widthOf(row) > 2.5 * sheet.size))
        : isAnotherColumn(sequence, columns, sheet);
    if (isColumn) columns.push(sequence);
  }
  return columns;
}

const proseAbove = ({ starts: [first] }: Sequence, { rows, size }: Sheet): number =>
  rows.filter((row) => row.y < first.row.y - size && isText(row, size, 14)).length;

/** A few bare numbers from 1 on consecutive rows, after some prose, count its statements. */
function isStatements(sequence: Sequence, sheet: Sheet): boolean {
  const { starts } = sequence;
  const isNext = ({ row, label }: Numbered, index: number) =>
    label.style === 'bare' &&
    label.value === index + 1 &&
    row.y - starts[0].row.y <= 2.5 * index * sheet.size;
  return (
    starts.length > 1 &&
    starts.length <= 4 &&
    starts.every(isNext) &&
    proseAbove(sequence, sheet) > 0
  );
}

/** The numbered questions of each column, from the top down. */
export function findColumns(sheet: Sheet): Numbered[][] {
  const plain = findSequences(sheet, PLAIN).filter((sequence) => !isStatements(sequence, sheet));
  // Circled numbers are options or paragraphs, unless the page begins with them and has no others.
  const circled = findSequences(sheet, ['circled']);
  const leads = circled.some((sequence) => proseAbove(sequence, sheet) <= 2) ? circled : [];
  const outside = plain.filter((inner) => !leads.some((outer) => isListIn(inner, outer, sheet)));
  const columns = columnsAmong(outside, sheet);
  return (columns.length > 0 ? columns : columnsAmong(leads, sheet)).map(({ starts }) => starts);
}
