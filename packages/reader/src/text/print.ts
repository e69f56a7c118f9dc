// Keeps of what was read only the print that shows, and sets it as text.
import { median } from '@mistake-journal/scanner/ink';
import type { Cover, Point, Size } from '@mistake-journal/shared';
import { textOf } from '../ocr/recognise';
import { alongLine } from '../ocr/sampling';
import { heightAt } from '../questions/sheet';
import type { Letter, LineShape, TextLine } from '../reading';
import type { WritingMask } from '../writing/strokes';

/** Below this a letter is a guess, and a line that is mostly guesses is no print. */
const GUESS = 0.4;
const LEGIBLE = 0.7;
/** Handwriting and its halo take more of a letter's square than a tick through print does. */
const WRITTEN = 0.45;
const SAMPLES = [-0.3, -0.15, 0, 0.15, 0.3];

function distanceToSegment([x, y]: Point, [x0, y0]: Point, [x1, y1]: Point): number {
  const [dx, dy] = [x1 - x0, y1 - y0];
  const share = Math.min(
    1,
    Math.max(0, ((x - x0) * dx + (y - y0) * dy) / (dx * dx + dy * dy || 1)),
  );
  return Math.hypot(x - x0 - share * dx, y - y0 - share * dy);
}

function isUnder(cover: Cover, point: Point, { width, height }: Size): boolean {
  const points = cover.points.map(([x, y]): Point => [x * width, y * height]);
  if (cover.kind === 'stroke') {
    const radius = (cover.width * Math.max(width, height)) / 2;
    return points.some(
      (to, index) => distanceToSegment(point, points[index - 1] ?? to, to) <= radius,
    );
  }
  const [x, y] = point;
  const crossings = points.filter(([x1, y1], index) => {
    const [x0, y0] = points.at(index - 1) as Point;
    return y0 > y !== y1 > y && x < x0 + ((y - y0) * (x1 - x0)) / (y1 - y0);
  });
  return crossings.length % 2 === 1;
}

/** Points across a letter's square, column by column. */
function squareOf(line: LineShape, { at }: Letter): Point[][] {
  const [x, y] = alongLine(line, at);
  return SAMPLES.map((across) =>
    SAMPLES.map((down) => [x + across * line.height, y + down * line.height]),
  );
}

export function isHandwritten(letter: Letter, line: LineShape, writing: WritingMask): boolean {
  const square = squareOf(line, letter).flat();
  const written = square.filter(
    ([x, y]) => writing.data[Math.round(y) * writing.width + Math.round(x)] > 0,
  );
  return letter.text !== ' ' && written.length >= WRITTEN * square.length;
}

/** The lines without their letters that are handwritten, covered or only guessed. */
export function shownPrint(lines: TextLine[], writing: WritingMask, covers: Cover[]): TextLine[] {
  return lines.flatMap((line) => {
    const isCovered = (letter: Letter): boolean =>
      squareOf(line, letter)[2].some((point) =>
        covers.some((cover) => isUnder(cover, point, writing)),
      );
    const shows = (letter: Letter): boolean =>
      letter.confidence > GUESS && !isHandwritten(letter, line, writing) && !isCovered(letter);
    const letters = line.letters.map((letter) =>
      shows(letter) ? letter : { ...letter, text: ' ' },
    );
    const kept = letters.filter(({ text }) => text !== ' ');
    // What is left of a handwritten line is the few letters that the mask missed.
    const isScraps =
      covers.length === 0 && kept.length < textOf(line.letters).replaceAll(' ', '').length / 3;
    const isPrint =
      kept.length > 0 && !isScraps && median(kept.map(({ confidence }) => confidence)) > LEGIBLE;
    return isPrint ? [{ ...line, letters }] : [];
  });
}

const leftOf = ({ spine }: TextLine): number => spine[0][0];

/** Row by row. Chinese has no spaces, and its words run on over the end of a row. */
export function setAsText(lines: TextLine[]): string {
  const rows: TextLine[][] = [];
  for (const line of [...lines].sort((a, b) => leftOf(a) - leftOf(b))) {
    const row = rows.find((members) => {
      const last = members[members.length - 1];
      return Math.abs(heightAt(last, leftOf(line)) - line.spine[0][1]) < 0.6 * last.height;
    });
    if (row) row.push(line);
    else rows.push([line]);
  }
  return rows
    .sort(([a], [b]) => heightAt(a, leftOf(b)) - heightAt(b, leftOf(a)))
    .map((row) =>
      row
        .map(({ letters }) => textOf(letters))
        .join(' ')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .join('\n')
    .replace(/(?<=\p{Script=Han})\s(?=\p{Script=Han})/gu, '');
}
