// Finds the questions whose numbers could not be read, being ringed, ticked, torn off or faint.
import { widthOf } from '@mistake-journal/scanner/ink';
import { textOf } from '../ocr/recognise';
import { carriesOn, evidenceFor, hangOf, isLevelWithWords, type Pattern } from './evidence';
import { readHead } from './heads';
import { headingsBetween, type Numbered, type Start } from './sequences';
import type { Row, Sheet } from './sheet';

/** The evidence that is needed where a number is known to be missing, and where none need be. */
const IN_A_GAP = 0.8;
const AT_AN_END = 3;
/** No more numbers than this are looked for in one place. */
const MOST_MISSING = 3;

/** A stretch of a column, and the numbers that it may hold, nearest to the known question first. */
interface Search {
  top: number;
  bottom: number;
  values: number[];
  needed: number;
}

/** Reads again where no ink showed in the number's place, or where a red tick may lie over it. */
async function secondLook(row: Row, { near }: Pattern, sheet: Sheet): Promise<Row> {
  const { size } = sheet;
  const again = { ...row };
  const isBare = !row.lead && isLevelWithWords(row, near, size);
  if (isBare) again.lead = { ...row, left: near.x - 0.3 * size, right: near.x + size };
  await readHead(again, sheet, isBare ? undefined : true);
  return again.label?.kind === 'number' || !row.head
    ? { ...again, lead: again.label ? again.lead : row.lead }
    : row;
}

async function search(
  { top, bottom, values, needed }: Search,
  pattern: Pattern,
  sheet: Sheet,
): Promise<Start[]> {
  const { size } = sheet;
  const { near } = pattern;
  const evidence = (row: Row) => evidenceFor(row, values, pattern, sheet);
  const byEvidence = (a: Row, b: Row) => evidence(b) - evidence(a);
  const likely = sheet.rows
    .filter((row) => row.y > top + 0.7 * size && row.y < bottom - 0.7 * size)
    .filter(
      (row) =>
        evidence(row) > needed - 1.6 && (needed === IN_A_GAP || !carriesOn(row, sheet) || row.lead),
    )
    .sort(byEvidence);
  for (const row of likely.slice(0, values.length > 0 ? MOST_MISSING : 0)) {
    const again =
      evidence(row) < needed + 1 || needed === IN_A_GAP
        ? await secondLook(row, pattern, sheet)
        : row;
    if (!row.head || evidence(again) > evidence(row)) Object.assign(row, again);
  }

  const found: Row[] = [];
  for (const row of likely.sort(byEvidence))
    if (
      found.length < values.length &&
      evidence(row) >= needed &&
      found.every(({ y }) => Math.abs(y - row.y) > size)
    )
      found.push(row);
  return found
    .sort((a, b) => Math.abs(a.y - near.row.y) - Math.abs(b.y - near.row.y))
    .map((row, index) => ({ row, x: Math.min(near.x, row.left), number: String(values[index]) }));
}

/** To save paper, a section's first question may follow its heading on the same row. */
async function inHeading(heading: Row, sheet: Sheet): Promise<Start[]> {
  const { rows, size } = sheet;
  const text = textOf(await sheet.read(heading.shape, 0, Math.min(widthOf(heading), 25 * size)));
  const isBeside = ({ y, label }: Row) =>
    Math.abs(y - heading.y) < size && label?.kind === 'number' && label.value === 1;
  if (!/\D1[.．、]\D/u.test(text) && !rows.some(isBeside)) return [];
  heading.label = null;
  return [{ row: heading, x: heading.left, number: '1' }];
}

/** Counts on from a number, up or down, until one that is none or that `isFree` refuses. */
function countFrom(value: number, step: 1 | -1, isFree: (value: number) => boolean): number[] {
  const values: number[] = [];
  for (value += step; value > 0 && isFree(value) && values.length < MOST_MISSING; value += step)
    values.push(value);
  return values;
}

/** A column with the questions added that its sequence calls for. `elsewhere` is other columns' numbers. */
export async function withMissing(
  column: Numbered[],
  elsewhere: number[],
  sheet: Sheet,
): Promise<Start[]> {
  const hang = hangOf(column, sheet);
  const starts: Start[] = [...column];
  const isFree = (value: number) => !elsewhere.includes(value);
  const add = (found: Start[]) =>
    starts.push(...found.filter(({ row }) => starts.every((start) => start.row !== row)));

  for (const [index, near] of column.entries()) {
    const [above, below] = [index > 0 ? column[index - 1] : undefined, column.at(index + 1)];
    const { value } = near.label;
    const before = above && above.label.value < value ? above.label.value : 0;
    const heading = before
      ? undefined
      : headingsBetween(sheet, near.x, above?.row.y ?? 0, near.row.y).at(-1);
    const values = countFrom(value, -1, (lower) => lower > before && isFree(lower));
    const isGap = before
      ? value - before <= MOST_MISSING + 1
      : value === 2 && (heading ?? above) !== undefined;
    const first = heading && value === 2 ? await inHeading(heading, sheet) : [];
    const top = (heading ?? above?.row)?.y ?? -sheet.size;
    const upwards = { top, bottom: near.row.y, values, needed: isGap ? IN_A_GAP : AT_AN_END };
    add(first.length > 0 ? first : await search(upwards, { near, hang }, sheet));

    // The end of the column, or of a run after which the numbers start again from 1.
    if (below && below.label.value !== 1) continue;
    const end = below?.row.y ?? sheet.height;
    const bottom = headingsBetween(sheet, near.x, near.row.y, end)[0]?.y ?? end;
    const downwards = {
      top: near.row.y,
      bottom,
      values: countFrom(value, 1, isFree),
      needed: AT_AN_END,
    };
    add(await search(downwards, { near, hang }, sheet));
  }
  return starts.sort((a, b) => a.row.y - b.row.y);
}
