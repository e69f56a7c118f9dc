// Finds the first line of each question in a column, by its number, its outdent or the space above.
import { quantile, widthOf } from './box';
import { LEANS } from './columns';
import { isNumbered, onSameRow, type TextLine } from './readPage';

/** The first line of a row, and how far it stands from the column's left, in letter heights. */
interface Head {
  line: TextLine;
  indent: number;
  isOption: boolean;
}

/** In letter heights. Numbers of one and of two digits may be aligned on their right. */
const SAME_MARGIN = 1.1;
const INDENTED = 0.6;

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

function headsOf(lines: TextLine[], size: number): Head[] {
  const couldBePrint = (line: TextLine): boolean =>
    line.isPrinted ||
    (line.label !== null &&
      line.size < 1.25 * size &&
      line.size > 0.5 * size &&
      line.glyphs.length > 2);
  const print = lines.filter(couldBePrint);
  const first = print
    .filter((line) => !print.some((other) => other.left < line.left && onSameRow(line, other)))
    .sort((a, b) => a.startY - b.startY);
  const lean = leanOf(first, size);
  return first.map((line) => {
    const options = print.filter((other) => other.label === 'option' && onSameRow(line, other));
    return {
      line,
      indent: (line.left - lean * line.startY) / size,
      isOption: line.label === 'option' || options.length >= 2,
    };
  });
}

/** The leftmost numbers that stand above one another. Numbers further in belong to lists. */
function numberedHeads(heads: Head[], bodyIndent: number): Head[] {
  const numbered = heads.filter(({ line, indent, isOption }, index) => {
    if (isOption || !isNumbered(line) || indent > bodyIndent + 3.5) return false;
    if (line.label === 'number') return true;
    // Only its place in the margin tells a bare number from the start of a sum.
    const neighbours = [heads[index - 1], heads[index + 1]].filter(
      (head) => head && !isNumbered(head.line),
    );
    return line.isPrinted && neighbours.every((head) => head.indent > indent + INDENTED);
  });
  const groups = numbered.map(({ indent }) =>
    numbered.filter((head) => Math.abs(head.indent - indent) < SAME_MARGIN),
  );
  const largest = Math.max(...groups.map((group) => group.length));
  const [leftmost = []] = groups
    .filter((group) => group.length >= largest / 3)
    .sort((a, b) => marginOf(a) - marginOf(b) || b.length - a.length);
  const margin = marginOf(leftmost);
  return numbered.filter(({ indent }) => Math.abs(indent - margin) < SAME_MARGIN * 1.3);
}

const marginOf = (heads: Head[]): number => quantile(heads, 0.5, ({ indent }) => indent);

const couldOpen = ({ line, isOption }: Head): boolean =>
  line.isPrinted && !isOption && line.label !== 'part';

/** With no numbers to go by, it takes a repeated pattern of gaps to split a column. */
function spacedHeads(heads: Head[], bodyIndent: number, size: number): Head[] {
  const spaced = heads.filter((head, index) => {
    const gap = index === 0 ? Infinity : head.line.top - heads[index - 1].line.bottom;
    return (
      couldOpen(head) &&
      head.indent < bodyIndent + SAME_MARGIN &&
      gap > 1.8 * size &&
      widthOf(head.line) > 5 * size
    );
  });
  return spaced.length >= 3 ? spaced : [];
}

export function findStarts(lines: TextLine[], size: number): TextLine[] {
  const heads = headsOf(lines, size);
  const bodyIndent = quantile(
    heads.filter(({ line }) => line.isPrinted),
    0.2,
    ({ indent }) => indent,
    ({ line }) => line.glyphs.length,
  );
  const numbered = numberedHeads(heads, bodyIndent);
  if (numbered.length < 2) {
    const spaced = numbered.length === 0 ? spacedHeads(heads, bodyIndent, size) : numbered;
    return spaced.map(({ line }) => line);
  }

  // A tick or a fold can hide a number. Its line still stands out where the others are indented,
  // and still follows the options of the question before.
  const margin = marginOf(numbered);
  const seconds = heads.filter(
    (head, index) => numbered.includes(heads[index - 1]) && !numbered.includes(head),
  );
  const indented = seconds.filter(
    (head) => head.indent > heads[heads.indexOf(head) - 1].indent + INDENTED,
  );
  const hangs = indented.length > 0.7 * seconds.length;
  const textIndent =
    indented.length > 0 ? quantile(indented, 0.25, ({ indent }) => indent) : margin + 2 * INDENTED;
  return heads
    .filter((head, index) => {
      if (numbered.includes(head)) return true;
      if (!couldOpen(head) || head.indent < margin - 3) return false;
      if (hangs) return head.indent < (margin + textIndent) / 2 && head.line.evenness >= 0.5;
      const before = heads[index - 1];
      // A long option may run on to a second line, which then has the next option under it.
      const endsOptions =
        before?.isOption &&
        widthOf(before.line) < 0.8 * Math.max(...heads.map(({ line }) => widthOf(line)));
      return endsOptions && head.indent < margin + 2;
    })
    .map(({ line }) => line);
}
