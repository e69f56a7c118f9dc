// Finds the questions whose numbers could not be read, being ringed, ticked, torn off or faint.
import { quantileBy, widthOf } from '@mistake-journal/scanner/ink';
import { readHead } from './heads';
import { headingsBetween, type Numbered, type Start } from './sequences';
import { isText, type Row, type Sheet } from './sheet';

/** The evidence that is needed where a number is known to be missing, and where none need be. */
const IN_A_GAP = 0.6;
const AT_AN_END = 2.6;

interface Search {
  sheet: Sheet;
  /** The nearest known question. */
  near: Numbered;
  /** How far the text of a question's later rows is set in from its number. */
  hang: number;
}

function hangOf(column: Numbered[], { rows, size }: Sheet): number {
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
  return hangs.length > 0 ? quantileBy(hangs, 0.5, Number) : 0;
}

/** Whether the row above runs on into this one. */
function carriesOn(row: Row, { rows, size }: Sheet): boolean {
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

function evidenceFor(row: Row, value: number, { sheet, near, hang }: Search): number {
  const { size } = sheet;
  const { label, lead, head } = row;
  if (label?.kind === 'heading' || row.left < near.x - 2 * size || row.left > near.x + 6 * size)
    return -Infinity;
  const slack = 0.6 + Math.min(1.2, (0.04 * Math.abs(row.y - near.row.y)) / size);
  const offLine = (x: number) => Math.abs(x - near.x) / size;
  const hasLead = lead !== null && offLine(lead.left) < slack + 0.4;
  const isFlush = offLine(row.left) < slack;
  const number = label?.kind === 'number' && (isFlush || hasLead) ? label : null;
  const isSubNumber = number?.style === 'decimal' && number.value === near.label.value;
  const startsBadly = (head?.[0]?.confidence ?? 1) < 0.8;
  const reads = number?.value === value ? 1.6 : number?.style === 'dot' ? 0.6 : 0;
  const stands = hasLead ? 1.2 : !isFlush ? 0 : (hang > 0.7 ? 0.7 : 0) + (startsBadly ? 0.4 : 0);
  return (
    reads +
    stands +
    (isText(row, size, 10) ? 1 : isText(row, size, 4) ? 0.3 : -1) +
    (head?.some(({ confidence }) => confidence > 0.98) ? 0.4 : 0) -
    (carriesOn(row, sheet) ? 0.9 : 0) +
    (hasLead && sheet.rows.every(({ y }) => y > row.y - size || y < row.y - 3 * size) ? 0.4 : 0) -
    (isSubNumber || (label?.kind === 'part' && !hasLead) ? 1.5 : 0)
  );
}

/** Reads the numbers' own place beside the rows that could be first ones, though no ink showed there. */
async function inTheMargin(
  value: number,
  rows: Row[],
  { sheet, near }: Search,
): Promise<Start | null> {
  const { size } = sheet;
  const isSetIn = (row: Row) =>
    row.left > near.x + size && Math.abs(row.left - near.row.first.left) < size;
  for (const row of rows.filter(
    (row) => isSetIn(row) && !row.label && !row.lead && !carriesOn(row, sheet),
  )) {
    const again = { ...row, lead: { ...row, left: near.x - 0.3 * size, right: near.x + size } };
    await readHead(again, sheet);
    if (again.label?.kind === 'number' && again.label.value === value)
      return { row: Object.assign(row, again), x: near.x, number: String(value) };
  }
  return null;
}

async function search(
  value: number,
  [top, bottom]: [number, number],
  needed: number,
  context: Search,
): Promise<Start | null> {
  const { sheet, near } = context;
  const margin = 0.7 * sheet.size;
  const evidence = (row: Row) => evidenceFor(row, value, context);
  // Where none need be missing, only something in the number's own place will do.
  const isMarked = ({ lead, label, head }: Row) =>
    needed === IN_A_GAP ||
    (label?.kind !== 'part' &&
      (lead !== null || label !== null || (head?.[0]?.confidence ?? 0) < 0.9));
  const rows = sheet.rows.filter((row) => row.y > top + margin && row.y < bottom - margin);
  const faint = await inTheMargin(value, rows, context);
  if (faint) return faint;
  const likeliest = rows
    .filter((row) => isMarked(row) && evidence(row) > needed - 1.2)
    .sort((a, b) => evidence(b) - evidence(a));
  // A second look without the red may show the number under a tick.
  for (const row of likeliest.slice(0, 2)) {
    if (evidence(row) >= needed + 1) break;
    const again = { ...row };
    await readHead(again, sheet, true);
    if (!row.head || evidence(again) > evidence(row)) Object.assign(row, again);
  }
  const [row] = likeliest.sort((a, b) => evidence(b) - evidence(a) || a.y - b.y);
  if (!row || evidence(row) < needed) return null;
  return { row, x: Math.min(near.x, row.left), number: String(value) };
}

/** To save paper, a section's first question may follow its heading on the same row. */
async function inHeading(heading: Row | undefined, sheet: Sheet): Promise<Start | null> {
  if (!heading) return null;
  const letters = await sheet.read(heading.shape, 0, Math.min(widthOf(heading), 25 * sheet.size));
  const hasFirst = /\D1[.．、]\D/u.test(letters.map(({ text }) => text).join(''));
  const runsOn = sheet.rows.some(
    ({ y, label }) =>
      Math.abs(y - heading.y) < sheet.size && label?.kind === 'number' && label.value === 1,
  );
  if (!hasFirst && !runsOn) return null;
  heading.label = null;
  return { row: heading, x: heading.left, number: '1' };
}

/** A column with the questions added that its sequence calls for. `taken` is the page's numbers. */
export async function withMissing(
  column: Numbered[],
  taken: number[],
  sheet: Sheet,
): Promise<Start[]> {
  const hang = hangOf(column, sheet);
  const isFree = (value: number) =>
    column.some(({ label }) => label.value === value) || !taken.includes(value);
  const starts: Start[] = [...column];

  for (const [index, near] of column.entries()) {
    const above: Numbered | undefined = column[index - 1];
    const heading = headingsBetween(sheet, near.x, above?.row.y ?? 0, near.row.y).at(-1);
    const step = above ? near.label.value - above.label.value : 0;
    const lowest = step > 0 ? above.label.value + 1 : 1;
    const top = (step > 0 ? above.row : (heading ?? above?.row))?.y ?? -sheet.size;
    const isGap = step > 0 ? step <= 4 : (heading ?? above) !== undefined && near.label.value === 2;
    let bottom = near.row.y;
    for (let value = near.label.value - 1; value >= lowest && isFree(value); value--) {
      const found =
        (value === 1 ? await inHeading(heading, sheet) : null) ??
        (await search(value, [top, bottom], isGap ? IN_A_GAP : AT_AN_END, { sheet, near, hang }));
      if (!found) break;
      starts.push(found);
      bottom = found.row.y;
    }
  }

  // The ends of the column, and of each run before the numbers start again.
  for (const [index, near] of column.entries()) {
    const below: Numbered | undefined = column[index + 1];
    if (below && (below.label.value > near.label.value || below.label.value === 2)) continue;
    const end = below?.row.y ?? sheet.height;
    const bottom = headingsBetween(sheet, near.x, near.row.y, end)[0]?.y ?? end;
    let top = near.row.y;
    for (let value = near.label.value + 1; isFree(value); value++) {
      const found = await search(value, [top, bottom], AT_AN_END, { sheet, near, hang });
      if (!found || starts.some(({ row }) => row === found.row)) break;
      starts.push(found);
      top = found.row.y;
    }
  }
  return starts.sort((a, b) => a.row.y - b.row.y);
}
