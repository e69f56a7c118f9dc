// Finds the questions whose numbers could not be read, being ringed, ticked, torn off or faint.
import { widthOf } from '@mistake-journal/scanner/ink';
import { textOf } from '../ocr/recognise';
import {
  carriesOn,
  evidenceFor,
  hangOf,
  isLevelWithWords,
  numberOn,
  showsNumber,
  type Pattern,
} from './evidence';
import { readHead } from './heads';
import { headingsBetween, type Numbered, type Start } from './sequences';
import { isPart, type Row, type Sheet } from './sheet';

/** The evidence that is needed where a number is known to be missing, and where none need be. */
const IN_A_GAP = 0.8;
const AT_AN_END = 2.8;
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
  const isInMargin = again.label?.kind === 'number' && again.label.at < 0;
  return { ...again, lead: isInMargin ? again.lead : row.lead };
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

  const byDistance = (a: Row, b: Row) => Math.abs(a.y - near.row.y) - Math.abs(b.y - near.row.y);
  const found: Row[] = [];
  for (const row of likely.sort(needed === IN_A_GAP ? byEvidence : byDistance)) {
    if (found.length === values.length) break;
    const fits = needed === IN_A_GAP || showsNumber(row, values[found.length], pattern, size);
    if (fits && evidence(row) >= needed && found.every(({ y }) => Math.abs(y - row.y) > size))
      found.push(row);
  }
  return found
    .sort(byDistance)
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

/** The questions just before a known one, back to the known one above it. */
async function missingBefore(
  pattern: Pattern,
  above: Numbered | undefined,
  elsewhere: number[],
  sheet: Sheet,
): Promise<Start[]> {
  const { near } = pattern;
  const { value } = near.label;
  const before = above && above.label.value < value ? above.label.value : 0;
  const heading = before
    ? undefined
    : headingsBetween(sheet, near.x, above?.row.y ?? 0, near.row.y).at(-1);
  const values = countFrom(value, -1, (lower) => lower > before && !elsewhere.includes(lower));
  const top = (heading ?? above?.row)?.y ?? -sheet.size;
  const look = (needed: number) =>
    search({ top, bottom: near.row.y, values, needed }, pattern, sheet);
  if (before) return look(value - before <= MOST_MISSING + 1 ? IN_A_GAP : AT_AN_END);

  let found = await look(AT_AN_END);
  // A 2 after a heading, or after a higher number, has its 1 on this page.
  if (found.length > 0 || value !== 2 || !(heading ?? above)) return found;
  if (heading) found = await inHeading(heading, sheet);
  return found.length > 0 ? found : look(IN_A_GAP);
}

/** The next but one may be legible where the next is not, and then there is a gap to fill. */
async function missingAfter(end: Search, pattern: Pattern, sheet: Sheet): Promise<Start[]> {
  const [next, ...later] = end.values;
  const row = sheet.rows.find(
    (row) =>
      row.y > end.top &&
      row.y < end.bottom &&
      later.length > 0 &&
      numberOn(row) === later[0] &&
      !isPart(row) &&
      evidenceFor(row, later, pattern, sheet) >= AT_AN_END,
  );
  if (!row) return search(end, pattern, sheet);
  const gap = { top: end.top, bottom: row.y, values: [next], needed: IN_A_GAP };
  return [...(await search(gap, pattern, sheet)), { row, x: row.left, number: String(later[0]) }];
}

/** A column with the questions added that its sequence calls for. `elsewhere` is other columns' numbers. */
export async function withMissing(
  column: Numbered[],
  elsewhere: number[],
  sheet: Sheet,
): Promise<Start[]> {
  const hang = hangOf(column, sheet);
  const starts: Start[] = [...column];
  for (const [index, near] of column.entries())
    starts.push(...(await missingBefore({ near, hang }, column[index - 1], elsewhere, sheet)));

  // The end of the column, and of each run after which the numbers start again.
  for (const [index, near] of column.entries()) {
    if (column[index + 1]?.label.value > near.label.value) continue;
    const top = near.row.y;
    const end = Math.min(sheet.height, ...starts.map(({ row }) => row.y).filter((y) => y > top));
    const bottom = headingsBetween(sheet, near.x, top, end)[0]?.y ?? end;
    const values = countFrom(near.label.value, 1, (value) => !elsewhere.includes(value));
    starts.push(
      ...(await missingAfter({ top, bottom, values, needed: AT_AN_END }, { near, hang }, sheet)),
    );
  }
  return starts.sort((a, b) => a.row.y - b.row.y);
}
