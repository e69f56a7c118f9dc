// Describes the printed rows of a column by how each one starts.
import { quantileBy } from '../quantile';
import { widthOf } from './box';
import { LEANS } from './columns';
import { isNumber, onSameRow, type TextLine } from './readPage';

/** The first line of a row. Distances are in letter heights. */
export interface Head {
  line: TextLine;
  /** From an arbitrary left edge that leans with the margin. */
  indent: number;
  spaceAbove: number;
  isOption: boolean;
  isNumbered: boolean;
  /** The row above is full and close, so this one probably carries its sentence on. */
  isWrapped: boolean;
}

/** The lean of the margin at which most lines start above one another. */
function leanOf(lines: TextLine[], size: number): number {
  const alignment = LEANS.map((lean) => {
    const lefts = lines.map((line) => line.left - lean * line.startY).sort((a, b) => a - b);
    let pairs = 0;
    for (let index = 0, first = 0; index < lefts.length; index++) {
      while (lefts[index] - lefts[first] > 0.4 * size) first++;
      pairs += index - first;
    }
    return pairs;
  });
  return LEANS[alignment.indexOf(Math.max(...alignment))];
}

/** Small letters and digits are easily confused, so a row's company decides which it starts with. */
function findOptionRows(rows: TextLine[][]): boolean[] {
  const lettered = rows.map((row) => row.filter(({ label }) => label === 'option').length);
  const isOptions: boolean[] = [];
  let listed: TextLine[] = [];
  rows.forEach((row, index) => {
    const [first] = row;
    const labelled = row.filter(({ label }) => label !== null).length;
    const isTerse =
      row.filter((line) => line.label !== null && widthOf(line) < 4.5 * line.size).length >= 3;
    const isAcross = isTerse || lettered[index] >= 2 || (lettered[index] === 1 && labelled >= 3);
    const isPair = labelled >= 2 && widthOf(first) < 14 * first.size;
    const below = rows
      .slice(index + 1, index + 4)
      .filter(
        (other) =>
          other.length === 1 &&
          other[0].label === 'option' &&
          Math.abs(other[0].left - first.left) < first.size,
      );
    const isListed =
      listed.length > 0
        ? listed.length < 5
        : below.length >= 2 || (below.length === 1 && widthOf(first) < 1.5 * widthOf(below[0][0]));
    const endsList =
      first.label !== null &&
      (listed.length === 2 ||
        listed.length === 3 ||
        (listed.length === 1 && lettered[index + 1] > 0)) &&
      widthOf(first) < 1.5 * Math.max(...listed.map(widthOf)) + 2 * first.size &&
      Math.abs(first.left - listed[0].left) < first.size;
    isOptions.push(isAcross || endsList || (first.label === 'option' && (isPair || isListed)));
    const runsOn =
      listed.length > 0 && first.label === null && first.left > listed[0].left + first.size / 2;
    if (!runsOn) listed = isOptions[index] && row.length === 1 ? [...listed, first] : [];
  });
  return isOptions;
}

export function headsOf(lines: TextLine[], size: number): Head[] {
  const body = quantileBy(
    lines.filter((line) => line.isSurelyPrinted),
    0.1,
    (line) => line.left,
  );
  const isLabelledPrint = (line: TextLine): boolean =>
    line.label !== null &&
    line.left > body - 5 * size &&
    line.glyphs.length > 2 &&
    line.size < 1.35 * size &&
    line.size > 0.5 * size &&
    (line.label !== 'bare-number' || line.evenness > 0.5);
  const print = lines
    .filter((line) => line.isPrinted || isLabelledPrint(line))
    .sort((a, b) => a.left - b.left);
  const rows: TextLine[][] = [];
  for (const line of print) {
    const row = rows.find((other) => onSameRow(other[other.length - 1], line));
    if (row) row.push(line);
    else rows.push([line]);
  }
  rows.sort(([a], [b]) => a.startY - b.startY);
  const lean = leanOf(
    rows.map(([line]) => line),
    size,
  );
  const rightOf = (row: TextLine[]): number => Math.max(...row.map((line) => line.right));
  const columnRight = quantileBy(rows, 0.9, rightOf);
  const optionRows = findOptionRows(rows);

  return rows.map((row, index) => {
    const [line] = row;
    const above = rows[index - 1];
    const spaceAbove = above ? (line.startY - above[0].startY) / size - 1 : Infinity;
    const isFull =
      above &&
      (!optionRows[index - 1] || above.length === 1) &&
      rightOf(above) > columnRight - 5 * size &&
      widthOf({ ...above[0], right: rightOf(above) }) > 12 * size;
    return {
      line,
      indent: (line.left - lean * line.startY) / size,
      spaceAbove,
      isOption: optionRows[index],
      // A letter with no other options near it is a misread digit, unless it is within a paragraph.
      isNumbered:
        !optionRows[index] &&
        (isNumber(line) ||
          (line.label === 'option' &&
            (spaceAbove > 1.7 ||
              !above[0].isSurelyPrinted ||
              above[0].label !== null ||
              above[0].left > line.left + size / 2))),
      isWrapped: Boolean(isFull) && spaceAbove < 1.7,
    };
  });
}
