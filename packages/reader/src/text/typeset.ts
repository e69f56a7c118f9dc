// Lets the rules read a PDF's own text in place of the networks.
import { lengthOf } from '../ocr/sampling';
import { heightAt, type Read } from '../questions/sheet';
import type { LineShape, TextLine, TextRun } from '../reading';

/** Runs closer than this, in heights, are one line, as the detector would see them. */
const WORD_GAP = 0.9;
/** The share of a font's size that its letters take. */
const INKED = 0.95;

export function linesOfRuns(runs: TextRun[]): TextLine[] {
  const lines: TextLine[] = [];
  for (const run of runs
    .filter(({ text, height }) => text.trim() && height > 0)
    .sort((a, b) => a.x - b.x)) {
    const y = run.y + run.height / 2;
    let line = lines.find(
      ({ spine: [, [right, middle]], height }) =>
        Math.abs(middle - y) < 0.45 * height &&
        run.x - right < WORD_GAP * height &&
        run.x > right - height,
    );
    if (!line)
      lines.push(
        (line = {
          spine: [
            [run.x, y],
            [run.x, y],
          ],
          height: run.height * INKED,
          letters: [],
        }),
      );
    const [[left], end] = line.spine;
    if (run.x - end[0] > 0.15 * run.height)
      line.letters.push({ text: ' ', at: run.x - left, confidence: 1 });
    const characters = [...run.text];
    const step = run.width / characters.length;
    for (const [index, text] of characters.entries())
      line.letters.push({ text, at: run.x - left + (index + 0.5) * step, confidence: 1 });
    end[0] = run.x + run.width;
  }
  return lines;
}

export function readerOf(lines: TextLine[]): Read {
  return async (row: LineShape, from, to) =>
    lines
      .filter(({ spine: [[x, y]] }) => Math.abs(heightAt(row, x) - y) < 0.6 * row.height)
      .flatMap((line) => {
        const shift = line.spine[0][0] - row.spine[0][0];
        const letters = [...line.letters, { text: ' ', at: lengthOf(line), confidence: 1 }];
        return letters.map((letter) => ({ ...letter, at: letter.at + shift }));
      })
      .filter(({ at }) => at >= from && at <= to);
}
