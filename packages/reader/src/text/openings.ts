// A question's first words, for its title. A title shows before the answer, so they stop short of
// anything that could be one.
import type { Pixels } from '@mistake-journal/scanner';
import type { Point } from '@mistake-journal/shared';
import type { RunModel } from '../models';
import { textOf } from '../ocr/recognise';
import { withoutNumber } from '../questions/labels';
import type { TextLine } from '../reading';
import { findMask } from '../writing/findWriting';
import { isHandwritten } from './print';

const UNSURE = 0.6;
/** Letters this near the start, in heights of the line, may be the number or a mark on it. */
const NUMBER_ZONE = 2;
/** The paper above and below a row that the search for handwriting sees, in the same unit. */
const BAND = 2;
/** Brackets before the words that hold an answer or the marks, and a first sub-part's label. */
const LEADING_BRACKETS = /^(?:[(（][^()（）]{0,8}[)）] ?|[^()（）]{0,3}[)）] ?)+/u;
/** Brackets that hold little and no formula, or that never close, and ruled blanks. */
const BLANK =
  /(?<![a-zA-Z])[(（](?: ?[^()（）\s,，+−×-]){0,3} ?[)）]|[(（][^)）]{0,3}…?$|_|\.{4}|…/u;

/** A row up to its first letter that is handwritten or unsure. */
export async function printedStart(run: RunModel, page: Pixels, line: TextLine): Promise<TextLine> {
  const heights = line.spine.map(([, y]) => y);
  const top = Math.max(0, Math.floor(Math.min(...heights) - BAND * line.height));
  const bottom = Math.min(page.height, Math.ceil(Math.max(...heights) + BAND * line.height));
  const data = page.data.subarray(top * page.width * 4, bottom * page.width * 4);
  const { mask } = await findMask(run, { width: page.width, height: bottom - top, data });
  const inBand = { ...line, spine: line.spine.map(([x, y]): Point => [x, y - top]) };
  // Formulas among Hangul are read badly throughout, and only leave gaps.
  const isKorean = /\p{Script=Hangul}/u.test(textOf(line.letters));

  const letters = [];
  for (const letter of line.letters) {
    const isWritten = isHandwritten(letter, inBand, mask);
    const isUnsure = letter.confidence < UNSURE && /[\p{L}\p{N}]/u.test(letter.text);
    if (!isWritten && !isUnsure) letters.push(letter);
    else if (letter.at > NUMBER_ZONE * line.height && (isWritten || !isKorean))
      return { ...line, letters: [...letters, { ...letter, text: '…' }] };
  }
  return { ...line, letters };
}

export function openingWords(rows: TextLine[], number: string | null): string {
  const text = rows
    .map(({ letters }) => textOf(letters))
    .join(' ')
    .replace(/\s+/g, ' ')
    .trim();
  const words = withoutNumber(text.replace(LEADING_BRACKETS, ''), number).replace(
    LEADING_BRACKETS,
    '',
  );
  const [beforeBlank, ...rest] = words.split(BLANK);
  const start = beforeBlank.replace(/^[.,，、．\s]+|[\s,，]+$/gu, '');
  // A stray letter is all that comes of a script that cannot be read.
  if (start.length <= 1) return '';
  return rest.length > 0 && !/[.。?？]$/u.test(start) ? `${start}…` : start;
}
