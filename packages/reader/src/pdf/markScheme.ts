// Finds each question's answer in a mark scheme: a table, a list, or a key in several columns.
import type { Rect } from '@mistake-journal/shared';
import { rowsOf, textOfRow, type PageText, type Run } from './pageText';

/** An answer that runs over pages or columns has several. */
export interface SchemePart {
  number: string;
  /** Counted from 1. */
  page: number;
  /** In fractions of the page, with blank paper still around it. */
  region: Rect;
}

const HEADING = /^(question|qu?n?|item|题号|번호|문항)\s*(number|no|번호)?\.?$/i;
/** "7", "7.", "Q7", "7(b)(ii)", "7b" or "07.2", but not the decimal "7.2". */
const LABEL =
  /^(?:q(?:uestion)?\.?\s*)?(?:0(\d)(\.\d)|(\d{1,3})(\s*\(\w{1,4}\)|[a-h]\b)?)(?:[.)、:](?!\d)|\s|\(|$)/i;
/** Of a page's height: where running heads and feet lie. */
const MARGIN = 0.13;
/** Of a page's width: how far the labels of one column stray. */
const COLUMN_SLACK = 0.06;

interface Label extends Run {
  number: number;
  /** It names a part, so the same number may come again. */
  isPart: boolean;
  page: number;
  /** The left edge of its column. */
  column: number;
  isFirstColumn: boolean;
}

interface Sheet extends PageText {
  /** Without running heads and feet. */
  rows: Run[][];
  headings: Run[];
  foot: number;
}

function sheetsOf(pages: readonly PageText[]): Sheet[] {
  const allRows = pages.map(({ runs }) => rowsOf(runs));
  const keyOf = (row: Run[]): string => textOfRow(row).replace(/[\d\s]/g, '');
  const pagesWith = new Map<string, number>();
  for (const key of allRows.flatMap((rows) => [...new Set(rows.map(keyOf))]))
    pagesWith.set(key, (pagesWith.get(key) ?? 0) + 1);

  return pages.map((page, index) => {
    const isFurniture = (row: Run[]): boolean => {
      const [key, place] = [keyOf(row), row[0].y / page.height];
      const repeats = key.length > 3 && Number(pagesWith.get(key)) > Math.max(1, pages.length / 2);
      const isPageNumber = key === '' && row.length === 1 && row[0].x > page.width / 3;
      return Math.min(place, 1 - place) < MARGIN && (repeats || isPageNumber);
    };
    const isHeading = (row: Run[]): boolean => row.length > 1 && HEADING.test(row[0].text);
    const feet = allRows[index].filter((row) => isFurniture(row) && row[0].y > page.height / 2);
    return {
      ...page,
      rows: allRows[index].filter((row) => !isFurniture(row) && !isHeading(row)),
      headings: allRows[index].filter(isHeading).map(([first]) => first),
      foot: feet.length > 0 ? feet[0][0].y - feet[0][0].height : page.height,
    };
  });
}

/** Whatever could be a label, in reading order. */
function labelsOn({ rows, width }: Sheet, page: number): Label[] {
  const labels = rows.flatMap((row) =>
    row.flatMap((cell, index) => {
      const [, padded, paddedPart, number = padded, part = paddedPart] =
        LABEL.exec(cell.text) ?? [];
      const isMarks = index > 0 && index === row.length - 1 && /^\d+$/.test(cell.text);
      if (!number || isMarks) return [];
      return { ...cell, number: Number(number), isPart: Boolean(part), page, column: cell.x };
    }),
  );
  labels.sort((a, b) => a.x - b.x);
  labels.forEach((label, index) => {
    const left = labels[index - 1];
    if (left && label.x - left.column < COLUMN_SLACK * width) label.column = left.column;
  });
  return labels
    .map((label) => ({ ...label, isFirstColumn: label.column === labels[0].column }))
    .sort((a, b) => a.column - b.column || a.y - b.y);
}

/** What a number adds to a sequence. One that skips a number adds little, and a repeat nothing. */
const WORTH = { inFirstColumn: 10, further: 7, afterGap: 1 };

/** The longest run of labels that counts upwards. */
function sequenceOf(labels: Label[]): Label[] {
  type Link = { label: Label; score: number; before?: Link };
  const bestFor = new Map<number, Link>();
  for (const label of labels) {
    const worth = label.isFirstColumn ? WORTH.inFirstColumn : WORTH.further;
    const links = [0, worth, WORTH.afterGap].flatMap((gain, step): Link[] => {
      const before = bestFor.get(label.number - step);
      const isNextPart = label.isPart && before?.label.isPart;
      return before && (step > 0 || isNextPart)
        ? [{ label, before, score: before.score + gain }]
        : [];
    });
    const [link] = [...links, { label, score: worth }].sort((a, b) => b.score - a.score);
    // The later wins a tie, since numbered notes for markers come before the answers.
    if (link.score >= (bestFor.get(label.number)?.score ?? 0)) bestFor.set(label.number, link);
  }
  const sequence: Label[] = [];
  let link: Link | undefined = [...bestFor.values()].sort((a, b) => b.score - a.score)[0];
  for (; link; link = link.before) sequence.unshift(link.label);
  return sequence;
}

const topOf = ({ y, height }: Run): number => y - 0.6 * height;

/** One column of a page. What stands above its first label ends the answer before. */
function partsIn(sheet: Sheet, labels: Label[], span: number[], before?: Label): [Label, Rect][] {
  const [left, right] = span;
  const cells = sheet.rows.flat().filter(({ x }) => x >= left && x < right);
  const starts = labels.filter((label, index) => label.number !== labels[index - 1]?.number);
  const tops: [Label, number][] = starts.map((label) => [label, topOf(label)]);
  const [first] = cells;
  if (before && first && first.y + first.height < (starts[0]?.y ?? Infinity)) {
    if (before.number === starts[0]?.number) tops.shift();
    tops.unshift([before, topOf(first)]);
  }
  return tops.map(([label, top], index) => {
    const next = tops[index + 1]?.[1] ?? sheet.foot;
    // A table's heading between two answers belongs to neither.
    const last = cells.findLast(({ y }) => y < next);
    const heading = sheet.headings.find(({ y }) => last && y > last.y && y < next);
    const bottom = heading ? topOf(heading) - heading.height / 2 : next + label.height / 4;
    const { width, height } = sheet;
    const [y, end] = [Math.max(0, top), Math.min(bottom, height)];
    // A one-line answer such as "B" would be tiny beside the whole width of its table.
    const line = cells.filter((cell) => cell.y >= y && cell.y < end);
    const isBrief = line.length === 3 && (end - y < 3 * label.height || line[1].text.length <= 2);
    const words = isBrief && line[1];
    const stop = words ? words.x + words.width + 12 * label.height : right;
    return [
      label,
      {
        x: left / width,
        y: y / height,
        width: (Math.min(stop, right) - left) / width,
        height: (end - y) / height,
      },
    ];
  });
}

export function answersInScheme(pages: readonly PageText[]): SchemePart[] {
  const sheets = sheetsOf(pages);
  // Where there is a table, only its first column counts, and nothing that comes before it.
  const tableAt = sheets.findIndex(({ headings }) => headings.length > 0);
  let heading: Run | undefined;
  const candidates = sheets.flatMap((sheet, index) => {
    heading = sheet.headings[0] ?? heading;
    const head = heading;
    const isInTable = ({ x, y }: Label): boolean =>
      head !== undefined &&
      (index > tableAt || y > head.y) &&
      (x < head.x + head.width || sheet.rows.some((row) => row.length > 3));
    return labelsOn(sheet, index + 1).filter((label) => tableAt < 0 || isInTable(label));
  });
  const sequence = sequenceOf(candidates);

  return sheets.flatMap((sheet, index) => {
    const page = index + 1;
    const own = sequence.filter((label) => label.page === page);
    const hasEnded = !sequence.some((label) => label.page >= page);
    const edges = [...new Set(own.map(({ column }) => column))];
    const bounds = [0, ...edges.slice(1).map((x) => x - sheet.width / 100), sheet.width];
    return bounds.slice(1).flatMap((right, column) => {
      const labels = own.filter((label) => label.column === edges[column]);
      const before = labels.length
        ? sequence[sequence.indexOf(labels[0]) - 1]
        : sequence.findLast(
            (label) => label.page < page && (!hasEnded || sheet.headings.length > 0),
          );
      return partsIn(sheet, labels, [bounds[column], right], column === 0 ? before : undefined)
        .filter(([, region]) => region.height > 0)
        .map(([{ number }, region]) => ({ number: String(number), page, region }));
    });
  });
}
