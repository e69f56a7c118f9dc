// How much a row whose number could not be read looks like the first row of a question.
import { median, widthOf } from '@mistake-journal/scanner/ink';
import { textOf } from '../ocr/recognise';
import type { Numbered } from './sequences';
import { isLegible, isText, type Row, type Sheet } from './sheet';

/** What the known questions of a column say about the others. */
export interface Pattern {
  /** The nearest known question. */
  near: Numbered;
  /** How far a question's later rows are set in from its number, in heights of the print. */
  hang: number;
}

export function hangOf(column: Numbered[], { rows, size }: Sheet): number {
  const hangs = column.flatMap(({ row, x }) => {
    const next = rows.find(
      (other) =>
        other.y > row.y + 0.7 * size &&
        other.y < row.y + 3 * size &&
        Math.abs(other.left - x) < 4 * size &&
        isText(other, size, 4),
    );
    return next && next.label?.kind !== 'number' ? [(next.left - x) / size] : [];
  });
  return hangs.length > 0 ? median(hangs) : 0;
}

/** Whether the row above runs on into this one. */
export function carriesOn(row: Row, { rows, size }: Sheet): boolean {
  return rows.some(
    (above) =>
      above.y < row.y - 0.7 * size &&
      above.y > row.y - 2.3 * size &&
      Math.abs(above.left - row.left) < 3 * size &&
      above.right > row.right - 2 * size &&
      isText(above, size, 15) &&
      above.label?.kind !== 'heading',
  );
}

/** A margin drifts the more, the further away it is followed. */
const slackAt = (row: Row, near: Numbered, size: number): number =>
  0.6 * size + Math.min(1.2 * size, 0.04 * Math.abs(row.y - near.row.y));

/** Whether a row begins where the known question's words do, after its number. */
export function isLevelWithWords(row: Row, near: Numbered, size: number): boolean {
  const { wordsAt } = near.label;
  return Math.abs(row.left - near.row.left - wordsAt + 0.4 * size) < 0.7 * slackAt(row, near, size);
}

/** Whether there is ink in the number's own place, apart from the row's words. */
function isMarked(row: Row, near: Numbered, size: number): boolean {
  const isApart = widthOf(row.first) < 2.2 * size && widthOf(row) > 5 * size;
  const mark = row.lead ?? (isApart ? row.first : null);
  return mark !== null && Math.abs(mark.left - near.x) < slackAt(row, near, size) + 0.4 * size;
}

/** The number that a row starts with. A ring may read as brackets, which sub-parts have up to 4. */
export function numberOn({ label, head }: Row): number | undefined {
  if (label?.kind === 'number') return label.style === 'decimal' ? undefined : label.value;
  const bracketed = Number(/^[(（](\d+)/.exec(textOf(head ?? []))?.[1]);
  return bracketed > 4 ? bracketed : undefined;
}

/** Where no number need be missing, a row must show the next, or something illegible in its place. */
export function showsNumber(row: Row, value: number, { near }: Pattern, size: number): boolean {
  if (numberOn(row) === value) return true;
  const { label } = row;
  const isAnother =
    label?.kind === 'number' && (label.confidence > 0.9 || label.style === 'circled');
  if (isAnother || label?.kind === 'part' || near.label.style === 'word') return false;
  const sure = (row.head ?? []).map(({ confidence }) => confidence > 0.93);
  if (isLegible(near.row) && !row.head?.length) return false;
  if (row.lead && isMarked(row, near, size)) return isLevelWithWords(row, near, size) || !sure[0];
  const isFlush = Math.abs(row.left - near.x) < slackAt(row, near, size);
  // Hangul is never read surely, so there the mark has to stand apart.
  const isUnread = sure.slice(0, 1).every((is) => !is) || (row.head?.[0].at ?? 0) > 1.2 * size;
  return (
    isFlush &&
    isUnread &&
    (isMarked(row, near, size) || (isLegible(near.row) && sure.includes(true)))
  );
}

export function evidenceFor(
  row: Row,
  values: number[],
  { near, hang }: Pattern,
  sheet: Sheet,
): number {
  const { rows, size } = sheet;
  const { label, head } = row;
  if (label?.kind === 'heading' || row.left < near.x - 2 * size || row.left > near.x + 6 * size)
    return -Infinity;
  const hasMark = isMarked(row, near, size);
  const isFlush = Math.abs(row.left - near.x) < slackAt(row, near, size);
  const number = label?.kind === 'number' && (isFlush || hasMark) ? label : null;
  const isSubNumber = number?.style === 'decimal' && number.value === near.label.value;
  const startsBadly = (head?.[0]?.confidence ?? 1) < 0.8;
  const hasRoomAbove = rows.every(({ y }) => y > row.y - size || y < row.y - 2.8 * size);

  const isRead = (isFlush || hasMark) && values.includes(number?.value ?? numberOn(row) ?? 0);
  const reads = isRead ? 1.6 : number?.style === 'dot' ? 0.6 : 0;
  const stands = hasMark ? 1.2 : isFlush ? (hang > 0.7 ? 0.7 : 0) + (startsBadly ? 0.6 : 0) : 0;
  const linesUp = isLevelWithWords(row, near, size) || (hasMark && isFlush) ? 0.5 : 0;
  const length = isText(row, size, 4) ? Math.min(1.4, 0.1 + widthOf(row) / (14 * size)) : -1;
  return (
    reads +
    stands +
    linesUp +
    length +
    (head?.some(({ confidence }) => confidence > 0.98) ? 0.4 : 0) +
    (hasMark && hasRoomAbove && head?.length ? 0.4 : 0) -
    (carriesOn(row, sheet) ? 0.9 : 0) -
    (isSubNumber || (label?.kind === 'part' && !isRead) ? 2 : 0)
  );
}
