// Finds the first line of each question in a column, by its number, its outdent or its likeness
// to the other first lines.
import { quantileBy } from '../quantile';
import { heightOf, widthOf } from './box';
import { headsOf, type Head } from './heads';
import type { TextLine } from './readPage';

/** In letter heights. Numbers of one and of two digits may be aligned on their right. */
const SAME_MARGIN = 1.2;
const INDENTED = 0.6;

const marginOf = (heads: Head[]): number => quantileBy(heads, 0.5, ({ indent }) => indent);

/** The leftmost heads that stand above one another, leaving out strays. */
function leftmostGroup(
  heads: Head[],
  reach: number,
  isEnough: (count: number, most: number) => boolean,
): Head[] {
  const groups = heads.map(({ indent }) =>
    heads.filter((head) => Math.abs(head.indent - indent) < reach),
  );
  const most = Math.max(...groups.map((group) => group.length));
  const [leftmost = []] = groups
    .filter((group) => isEnough(group.length, most))
    .sort((a, b) => marginOf(a) - marginOf(b) || b.length - a.length);
  return leftmost;
}

/** The numbers in the margin. Those further in belong to lists inside a question. */
function numberedHeads(heads: Head[]): Head[] {
  const body = quantileBy(
    heads.filter(({ line }) => line.isSurelyPrinted),
    0.2,
    ({ indent }) => indent,
    ({ line }) => line.glyphs.length,
  );
  const numbered = heads.filter(({ line, indent, isNumbered, isWrapped }, index) => {
    const carriesOn =
      line.label === 'bare-number' &&
      isWrapped &&
      !heads[index - 1].isNumbered &&
      heads[index - 1].indent < indent + INDENTED;
    return isNumbered && !carriesOn && indent < body + 3.5;
  });
  const near = leftmostGroup(numbered, SAME_MARGIN, (count, most) => count >= most / 3);
  const group = near.filter(
    ({ line, indent }) => line.label !== 'option' || indent < marginOf(near) + INDENTED,
  );
  // Sums and handwriting also start with digits, so a number with no fellows must be beyond doubt.
  const sure = group.filter(({ line }) => line.isSurelyPrinted);
  const isPair = sure.length === 2 && sure[0].line.label === sure[1].line.label;
  if (isPair || (sure.length >= 1 && group.filter(({ line }) => line.isPrinted).length >= 3)) {
    // A sentence that ends in a number can wrap just before it. It then lacks the usual space above.
    const clear = group.filter(({ isWrapped, spaceAbove }) => !isWrapped && spaceAbove < Infinity);
    const usualSpace =
      clear.length >= 2 ? quantileBy(clear, 0.25, ({ spaceAbove }) => spaceAbove) : 0;
    const wrapSpace = quantileBy(
      heads.filter((head) => head.isWrapped && !head.isNumbered),
      0.5,
      ({ spaceAbove }) => spaceAbove,
    );
    return group.filter(
      ({ isWrapped, spaceAbove }) =>
        !isWrapped || spaceAbove > wrapSpace + 0.12 || usualSpace < wrapSpace + 0.3,
    );
  }
  return sure.filter((head) => {
    const above = heads[heads.indexOf(head) - 1];
    const isInParagraph =
      head.isWrapped ||
      (head.spaceAbove < 1.8 &&
        Math.abs(above.indent - head.indent) < SAME_MARGIN &&
        !above.isOption);
    return head.line.label === 'number' && !isInParagraph;
  });
}

/** Where the lines inside questions start, if that is to the right of the margin. */
function hangingIndent(heads: Head[], margin: number, numbers: number): number | null {
  const inner = heads.filter((head) => !head.isNumbered && (head.isWrapped || head.isOption));
  const indented = inner.filter(({ indent }) => indent > margin + INDENTED);
  const flush = inner.filter((head) => !indented.includes(head));
  const wraps = (some: Head[]): number => some.filter(({ isWrapped }) => isWrapped).length;
  const hangs =
    indented.length + numbers >= 3 &&
    indented.length > flush.length &&
    wraps(indented) >= 1.5 * wraps(flush);
  return hangs ? quantileBy(indented, 0.3, ({ indent }) => indent) : null;
}

/** Whether two lines open with the same word, such as "Question". */
function openAlike(a: TextLine, b: TextLine): boolean {
  const slack = Math.max(1, 0.08 * a.size);
  return a.glyphs.slice(0, 6).every((glyph, index) => {
    const other = b.glyphs[index];
    return (
      other &&
      Math.abs(glyph.right - a.left - (other.right - b.left)) <= 2 * slack &&
      Math.abs(heightOf(glyph) - heightOf(other)) <= slack &&
      Math.abs(glyph.area - other.area) < 0.3 * glyph.area
    );
  });
}

/** Short headings that repeat, such as "Question 1" and "Question 2". */
function headings(heads: Head[], size: number): Head[] {
  const short = heads.filter(
    ({ line, isOption }) => line.isSurelyPrinted && !isOption && widthOf(line) < 20 * size,
  );
  const [alike = []] = short
    .map(({ line, indent }) =>
      short.filter(
        (other) => Math.abs(other.indent - indent) < INDENTED && openAlike(line, other.line),
      ),
    )
    .sort((a, b) => b.length - a.length);
  // A heading has text under it, unlike the rows of a table.
  const isTable = alike.some(
    (head) =>
      alike.includes(heads[heads.indexOf(head) + 1]) &&
      heads[heads.indexOf(head) + 1].spaceAbove < 2.2,
  );
  return alike.length >= 3 && !isTable ? alike : [];
}

/** With nothing else to go by, it takes a repeated pattern of gaps to split a column. */
function spacedHeads(openers: Head[], heads: Head[], size: number): Head[] {
  const sure = heads.filter(({ line }) => line.isSurelyPrinted);
  const spaceAbove = (head: Head): number =>
    (head.line.startY - (sure[sure.indexOf(head) - 1]?.line.startY ?? -Infinity)) / size - 1;
  const spaced = openers.filter((head) => sure.includes(head) && spaceAbove(head) > 2.2);
  const usualSpace = quantileBy(spaced, 0.5, spaceAbove);
  const alike = spaced.filter((head) => spaceAbove(head) > 0.4 * usualSpace);
  return alike.length >= Math.max(3, 0.5 * openers.length) ? alike : [];
}

export function findStarts(lines: TextLine[], size: number): TextLine[] {
  const heads = headsOf(lines, size);
  const numbered = numberedHeads(heads);
  const sure = heads.filter(({ line }) => line.isSurelyPrinted);
  const margin = marginOf(
    numbered.length > 0 ? numbered : leftmostGroup(sure, INDENTED, (count) => count >= 2),
  );
  const textIndent = hangingIndent(heads, margin, numbered.length);
  const repeated = headings(
    heads.filter(({ indent }) => indent < margin + INDENTED),
    size,
  );
  if (repeated.length > 2 * numbered.length) return repeated.map(({ line }) => line);
  const printed = heads.filter(({ line, indent }) => line.isPrinted && indent > margin - 3);

  // A tick or a fold can hide a number. Its line still stands out where the others are indented,
  // and elsewhere it still follows the options of the question before.
  let others: Head[];
  if (textIndent !== null) {
    const outdented = printed.filter((head) => {
      const above = heads[heads.indexOf(head) - 1];
      const carriesOn =
        head.isWrapped && !above.isNumbered && above.indent < head.indent + INDENTED;
      return head.indent < (margin + textIndent) / 2 && !carriesOn;
    });
    const parts = outdented.filter(({ line }) => line.label === 'part');
    const partsAreNumbers =
      numbered.length === 0 && parts.length >= Math.max(4, 0.7 * outdented.length);
    others = outdented.filter(
      (head) =>
        (partsAreNumbers || !parts.includes(head)) &&
        (head.line.isSurelyPrinted || numbered.length >= 2),
    );
  } else {
    const openers = printed.filter(
      ({ line, indent, isOption, isWrapped }) =>
        indent < margin + (numbered.length >= 2 ? 4 : SAME_MARGIN) &&
        !isOption &&
        !isWrapped &&
        line.label !== 'part',
    );
    const afterOptions = openers.filter(
      (head) => head.spaceAbove < 5 && heads[heads.indexOf(head) - 1]?.isOption,
    );
    others =
      numbered.length >= 2
        ? afterOptions
        : numbered.length === 0
          ? spacedHeads(
              openers,
              heads.filter(({ indent }) => indent < margin + 6),
              size,
            )
          : [];
  }
  // Without numbers to vouch for the margin, a few outdents may be the parts of one question.
  if (textIndent !== null && numbered.length < 2 && others.length < 4 + numbered.length)
    others = [];
  return heads
    .filter((head) => numbered.includes(head) || others.includes(head))
    .map(({ line }) => line);
}
