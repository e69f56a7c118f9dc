// Picks, from all rows that start with a number, those that run in sequence and line up.
import { widthOf } from '@mistake-journal/scanner/ink';
import type { NumberLabel, NumberStyle } from './labels';
import { isText, type Row, type Sheet } from './sheet';

/** Where a question begins. */
export interface Start {
  row: Row;
  /** The left edge of its number. */
  x: number;
  number: string | null;
}

export interface Numbered extends Start {
  label: NumberLabel;
  /** How much it looks like a question by itself; from 1 it can stand alone. */
  score: number;
}

export interface Sequence {
  /** From the top down. */
  starts: Numbered[];
  score: number;
}

const STYLE_SCORES: Record<NumberStyle, number> = {
  word: 2,
  dot: 0.8,
  bracket: 0.8,
  paren: 0.5,
  circled: 0.3,
  bare: -0.1,
  decimal: -0.6,
};
/** What a step from one number to the next is worth; any other costs. */
const STEP_SCORES: Record<number, number> = { 0: -2.5, 1: 1.3, 2: 0.3, 3: -0.3 };
const OUT_OF_SEQUENCE = -1.4;
/** Styles that a smudged or missed dot turns into each other. */
const DOTTED: NumberStyle[] = ['dot', 'bare', 'decimal'];

function scored(row: Row, label: NumberLabel, { rows, size }: Sheet): Numbered {
  const x = row.left + label.at - 0.35 * size;
  const isIndented = rows.some(
    (other) => isText(other, size, 10) && other.left < x - size && other.right > x + 3 * size,
  );
  const hasText = widthOf(row) > 5 * size;
  const scale = row.shape.height / size;
  const score =
    STYLE_SCORES[label.style] +
    (hasText ? 0.4 : -0.2) +
    (isIndented ? 0 : 0.3) +
    (label.style === 'bare' && label.setOff && hasText ? 0.5 : 0) -
    (scale > 1.45 || scale < 0.55 ? 1 : 0) -
    (label.value > 99 ? 0.5 : 0) -
    (label.confidence < 0.75 ? 0.7 : label.confidence < 0.9 ? 0.3 : 0);
  return { row, x, number: String(label.value), label, score };
}

/** The section headings in a stretch of the column whose numbers stand at x. */
export function headingsBetween(
  { rows, size }: Sheet,
  x: number,
  top: number,
  bottom: number,
): Row[] {
  return rows.filter(
    ({ label, y, left }) =>
      label?.kind === 'heading' &&
      y > top &&
      y < bottom &&
      left > x - 8 * size &&
      left < x + 14 * size,
  );
}

function linkScore(above: Numbered, below: Numbered, sheet: Sheet): number {
  const down = (below.row.y - above.row.y) / sheet.size;
  if (down < 0.7) return -Infinity;
  const step = below.label.value - above.label.value;
  const isNewSection = headingsBetween(sheet, below.x, above.row.y, below.row.y).length > 0;
  // A margin drifts in perspective, and numbers may be set flush with their last digit.
  const slack = 0.5 + Math.min(0.05 * down, 1.5) + (isNewSection ? 3.5 : 0);
  const offLine = Math.max(0, Math.abs(below.x - above.x) / sheet.size - slack);
  const isClear = [above, below].every(
    ({ label }) => label.setOff || STYLE_SCORES[label.style] > 0,
  );
  if (offLine > (!isClear ? 0.4 : step === 1 ? 2.5 : 0.8)) return -Infinity;

  const styles = [above.label.style, below.label.style];
  const isDotted = styles.every((style) => DOTTED.includes(style));
  const restyled = styles[0] === styles[1] ? 0 : isDotted ? 0.4 : 1.8;
  // Working is full of decimals, and a list under "Problem 7" is part of it.
  if (styles.every((style) => style === 'decimal'))
    return Math.min(STEP_SCORES[step] ?? OUT_OF_SEQUENCE, -0.1);
  if (styles.includes('word') && restyled > 0 && step !== 1) return -Infinity;
  // Korean sentences end in what reads as "01.".
  if (step < 1 && below.label.isPadded && !above.label.isPadded && !isNewSection) return -Infinity;
  if (!(step in STEP_SCORES) && offLine > (below.label.value === 2 ? 0.6 : 0) && !isNewSection)
    return -Infinity;
  const restart = isNewSection ? 0.6 : -0.8;
  const sequence = STEP_SCORES[step] ?? (below.label.value === 1 ? restart : OUT_OF_SEQUENCE);
  // A 2 after a higher number follows a 1 that could not be read.
  const renumbered = below.label.value === 2 && step < 0 ? (isNewSection ? 1.2 : 0.8) : 0;
  return sequence + renumbered - restyled - 0.7 * offLine;
}

function bestSequence(candidates: Numbered[], sheet: Sheet): Sequence {
  const best: Sequence[] = [];
  for (const start of candidates) {
    let longest: Sequence = { starts: [start], score: start.score };
    for (const { starts, score } of best) {
      const total = score + linkScore(starts[starts.length - 1], start, sheet) + start.score;
      if (total > longest.score) longest = { starts: [...starts, start], score: total };
    }
    best.push(longest);
  }
  return best.reduce((a, b) => (b.score > a.score ? b : a));
}

/** In 5, 1, 2, 3, 6 the run from 1 is a list within question 5. */
function withoutInnerLists(starts: Numbered[]): Numbered[] {
  const values = starts.map(({ label }) => label.value);
  for (let first = 1; first < values.length; first++) {
    if (values[first] !== 1) continue;
    let end = first + 1;
    while (values[end] === values[end - 1] + 1) end++;
    if (values[end] === values[first - 1] + 1)
      return withoutInnerLists([...starts.slice(0, first), ...starts.slice(end)]);
  }
  return starts;
}

/** Every run of numbers in some styles that could be a column of questions, the likeliest first. */
export function findSequences(sheet: Sheet, styles: NumberStyle[]): Sequence[] {
  let candidates = sheet.rows.flatMap((row) =>
    row.label?.kind === 'number' && styles.includes(row.label.style)
      ? [scored(row, row.label, sheet)]
      : [],
  );
  const sequences: Sequence[] = [];
  while (candidates.length > 0) {
    const { starts, score } = bestSequence(candidates, sheet);
    if (score < 0) break;
    sequences.push({ starts: withoutInnerLists(starts), score });
    candidates = candidates.filter((candidate) => !starts.includes(candidate));
  }
  return sequences;
}
