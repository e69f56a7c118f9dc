// Spares print that the network half takes for writing: losing print is the worse error.
import type { Pixels } from '@mistake-journal/scanner';
import type { Recognise } from '../ocr/recognise';
import { alongLine, lengthOf } from '../ocr/sampling';
import type { Letter, LineShape } from '../reading';
import { meanOver, type Patch } from './planes';
import type { Chances } from './predict';
import type { EvenPage } from './prepare';

/** Neat handwriting reads as well as print does, so a stroke this sure is not asked about. */
const BEYOND_DOUBT = 0.9;
const READS_AS_PRINT = 0.97;
/** In heights of the line. */
const CONTEXT = 2;
const HALF_LETTER = 0.55;
const NEXT_LETTER = 1.2;

export interface Evidence {
  picture: Pixels;
  page: EvenPage;
  chances: Chances;
  lines: LineShape[];
}

/** How far along the line a stroke lies; null unless it lies within it, as a letter would. */
function placeOn(line: LineShape, { x, y, width, height }: Patch, scale: number): number | null {
  const [middleX, middleY] = [(x + width / 2) * scale, (y + height / 2) * scale];
  const at = middleX - line.spine[0][0];
  if (at < 0 || at > lengthOf(line) || width * scale > CONTEXT * line.height) return null;
  const [spineX, spineY] = alongLine(line, at);
  const reach = Math.hypot(spineX - middleX, spineY - middleY) + (height * scale) / 2;
  return reach < 0.65 * line.height ? at : null;
}

/** An answer stands alone in its brackets or on its line, where print has another letter beside it. */
function isInConfidentText(letters: Letter[], at: number, height: number): boolean {
  const within = (reach: number) =>
    letters.filter((letter) => Math.abs(letter.at - at) < reach * height);
  const near = within(NEXT_LETTER);
  return (
    within(HALF_LETTER).length > 0 &&
    near.every(({ confidence }) => confidence >= READS_AS_PRINT) &&
    near.filter(({ text }) => /[\p{L}\p{N}]/u.test(text)).length > 1
  );
}

/** Leaves out each doubtful stroke that is part of a letter which the reader is confident of. */
export async function withoutConfidentText(
  recognise: Recognise,
  { picture, page, chances, lines }: Evidence,
  strokes: Patch[],
): Promise<Patch[]> {
  const scale = picture.width / page.width;
  const doubtful = strokes.filter((stroke) => meanOver(stroke, chances.hand) < BEYOND_DOUBT);
  const spared = new Set<Patch>();
  for (const line of lines) {
    const placed = doubtful.flatMap((stroke) => {
      const at = placeOn(line, stroke, scale);
      return at === null ? [] : { stroke, at };
    });
    if (placed.length === 0) continue;
    const places = placed.map(({ at }) => at);
    const from = Math.max(Math.min(...places) - CONTEXT * line.height, 0);
    const to = Math.min(Math.max(...places) + CONTEXT * line.height, lengthOf(line));
    const letters = await recognise(picture, line, from, to);
    for (const { stroke, at } of placed)
      if (isInConfidentText(letters, at, line.height)) spared.add(stroke);
  }
  return strokes.filter((stroke) => !spared.has(stroke));
}
