// Which way a paragraph runs. Text engines go by its first letter, which misleads them in
// "f(x) = 3 هي دالة" and in "שלום means peace".

export type Direction = 'ltr' | 'rtl';

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LETTER = /\p{L}/u;
/** Single letters are variables, and tell nothing of the language around them. */
const WORDS = /\p{L}[\p{L}\p{M}]+/gu;
/** Less than half, since right-to-left prose borrows Latin words far more than the other way. */
const RIGHT_TO_LEFT_SHARE = 0.4;
const MARKS: Record<Direction, string> = { ltr: '\u200e', rtl: '\u200f' };

export function hasRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT.test(text);
}

function directionOfFirstLetter(text: string): Direction {
  return hasRightToLeft(LETTER.exec(text)?.[0] ?? '') ? 'rtl' : 'ltr';
}

/** The direction of most of its words. */
export function directionOf(paragraph: string): Direction {
  if (!hasRightToLeft(paragraph)) return 'ltr';
  const words = paragraph.match(WORDS);
  if (!words) return directionOfFirstLetter(paragraph);
  return words.filter(hasRightToLeft).length > words.length * RIGHT_TO_LEFT_SHARE ? 'rtl' : 'ltr';
}

/** For showing only: an invisible mark leads each paragraph whose first letter would mislead. */
export function withDirections(text: string): string {
  return text.replace(/[^\n]+/g, (paragraph) => {
    const direction = directionOf(paragraph);
    return direction === directionOfFirstLetter(paragraph)
      ? paragraph
      : MARKS[direction] + paragraph;
  });
}
