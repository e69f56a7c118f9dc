// Picks the labels of options out of what was read, by their order and by how they line up.
import { alongLine } from '../ocr/sampling';
import type { TextLine } from '../reading';

export interface Label {
  text: string;
  /** Its middle, and the height of its line, in pixels. */
  x: number;
  y: number;
  height: number;
  hasStop?: boolean;
}

/** The text of a circled digit, which only its place in the series can number. */
export const RING = '○';
type Choice = (Label | null)[];

export const CIRCLED = [...'①②③④⑤'];
const bracketed = (letters: string): string[] => [...letters].map((letter) => `(${letter})`);
const SERIES = [
  ...[bracketed('ABCDE'), bracketed('abcde'), [...'ABCDE']].flatMap((texts) =>
    [5, 4, 3].map((length) => texts.slice(0, length)),
  ),
  CIRCLED,
];
/** In heights of a line. */
const WORD_GAP = 0.9;
const OUT_OF_LINE = 0.7;
const FURTHEST_DOWN = 8;
const NEAREST = 4;
const STEEPEST_SLOPE = 0.06;

/** The letters of a line that stand alone. */
export function labelsOn(line: TextLine): Label[] {
  const letters = line.letters.filter(({ text }) => text !== ' ');
  const isApart = (index: number, other: number) =>
    !/[A-Za-z]/.test(letters[other]?.text ?? '') ||
    Math.abs(letters[other].at - letters[index].at) > WORD_GAP * line.height;
  return letters.flatMap(({ text, at }, index) => {
    if (!isApart(index, index - 1) || !isApart(index, index + 1)) return [];
    const around = `${letters[index - 1]?.text}${letters[index + 1]?.text}`.normalize('NFKC');
    const [x, y] = alongLine(line, at);
    const hasStop = /[.,]$/.test(around);
    return { hasStop, text: around === '()' ? `(${text})` : text, x, y, height: line.height };
  });
}

/** Each label stands further along the row of the one before, or starts a row under the first. */
function isLinedUp(labels: Label[]): boolean {
  const [first] = labels;
  const isSlight = (offset: number, distance: number) =>
    Math.abs(offset) < OUT_OF_LINE * first.height + STEEPEST_SLOPE * distance;
  return labels.slice(1).every(({ x, y }, index) => {
    const [across, down] = [x - labels[index].x, y - labels[index].y];
    if (across > 2 * first.height) return isSlight(down, across);
    return down > OUT_OF_LINE * first.height && isSlight(x - first.x, y - first.y);
  });
}

/** Circles have nothing but their even steps to tell options from circled digits in the text. */
function isEvenlySpread(labels: Label[]): boolean {
  const steps = labels.slice(1).map(({ x }, index) => x - labels[index].x);
  const across = steps.filter((step) => step > labels[0].height);
  return across.length === 0 || Math.max(...across) < 1.2 * Math.min(...across);
}

/** Where a label that a tick made unreadable may be, going by the steps between the others. */
function placesFor(gap: number, text: string, labels: (Label | null)[]): Label[] {
  return [-1, 1].flatMap((step) =>
    [-1, 1, -2, 2, -3, 3].flatMap((leap) => {
      const [a, b, c] = [step, leap, step + leap].map((offset) => labels[gap + offset]);
      return a && b && c ? { ...a, text, x: a.x + b.x - c.x, y: a.y + b.y - c.y } : [];
    }),
  );
}

/** A step down counts for more than a step across, as the next question lies below. */
const stepBetween = (a: Label, b: Label): number => Math.abs(b.x - a.x) + 4 * Math.abs(b.y - a.y);
const lengthOf = (labels: Label[]): number =>
  labels.slice(1).reduce((sum, label, index) => sum + stepBetween(labels[index], label), 0);

/** Ways to take one label for each text, each near the one before, with one left out at most. */
function* choicesOf(texts: string[], found: Label[], taken: Choice = []): Generator<Choice> {
  if (taken.length === texts.length) return yield taken;
  const wanted = texts === CIRCLED ? RING : texts[taken.length];
  const last = taken.at(-1) ?? taken.at(-2);
  let matches = found.filter((label) => label.text === wanted && !taken.includes(label));
  if (last)
    matches = matches
      .filter(({ y }) => y > last.y - 3 * last.height && y < last.y + FURTHEST_DOWN * last.height)
      .sort((a, b) => stepBetween(last, a) - stepBetween(last, b))
      .slice(0, NEAREST);
  for (const label of matches) yield* choicesOf(texts, found, [...taken, label]);
  // A fifth letter is rare, so it is never guessed.
  if (!taken.includes(null) && texts.length > 3 && (taken.length < 4 || texts === CIRCLED))
    yield* choicesOf(texts, found, [...taken, null]);
}

/** Each series that lines up and has a label that is written on. */
export function writtenOnSeries(found: Label[], isWrittenOn: (label: Label) => boolean): Label[][] {
  const used = new Set<Label>();
  return SERIES.flatMap((texts) => {
    const completed = [...choicesOf(texts, found)].flatMap((choice) => {
      const gap = choice.indexOf(null);
      return (gap < 0 ? [null] : placesFor(gap, texts[gap], choice))
        .map((guess) => choice.flatMap((label) => label ?? guess ?? []))
        .filter((labels) => isLinedUp(labels) && (gap < 0 || isWrittenOn(labels[gap])))
        .filter((labels) => texts !== CIRCLED || isEvenlySpread(labels))
        .map((labels) => ({ labels, cost: lengthOf(labels) + (gap < 0 ? 0 : labels[0].height) }));
    });
    // The tightest series claim their labels first, so that none borrows from a neighbour.
    return completed
      .sort((a, b) => a.cost - b.cost)
      .filter(({ labels }) => {
        if (labels.some((label) => used.has(label))) return false;
        labels.forEach((label) => used.add(label));
        return true;
      })
      .map(({ labels }) => labels.map((label, index) => ({ ...label, text: texts[index] })));
  }).filter((labels) => labels.some(isWrittenOn));
}
