// How large a photo has to be on paper for its print to be read. Measures are in CSS pixels.
import type { QuestionImage, Size } from '@mistake-journal/shared';

/** 9 pt. */
const PRINT_SIZE = 12;
/** A paper's 10.5 pt comes to 9 pt when its A4 page is this large. */
const PAGE_AT_PRINT_SIZE = { short: 680, long: 962 };
/** The page reader's lines measure 0.7 to 1 of their type's size, in Latin, Chinese and Korean. */
const LINE_HEIGHT_EM = 0.86;
/** Guards a diagram whose only words are a large heading. */
const LEAST_SHARE_OF_GUESS = 1 / 5;
/** A photo may give up this much, which leaves 8 pt, to keep to its page. */
export const LEAST_SHRINK = 0.89;
/** Two lines, so that a line that one piece cuts is whole in the next. */
const OVERLAP = 3 * PRINT_SIZE;

/** Until a photo has been read, it is taken for a part of an ordinary page, and never enlarged. */
function guessedScale({ width, height }: Size, { recipe }: QuestionImage): number {
  const page = [width / (recipe?.region?.width ?? 1), height / (recipe?.region?.height ?? 1)];
  const { short, long } = PAGE_AT_PRINT_SIZE;
  return Math.min(1, short / Math.min(...page), long / Math.max(...page));
}

/** The size that gives its print 9 pt, or as near as the width of the paper allows. */
export function readableSize(image: QuestionImage, pixels: Size, widest: number): Size {
  const { width = pixels.width, height = pixels.height } = image;
  const guess = guessedScale({ width, height }, image);
  const lineHeight = image.printed?.lineHeight;
  const measured = lineHeight && (PRINT_SIZE * LINE_HEIGHT_EM) / (lineHeight * height);
  const wanted = measured ? Math.max(measured, guess * LEAST_SHARE_OF_GUESS) : guess;
  return scaled({ width, height }, Math.min(wanted, widest / width));
}

export function scaled({ width, height }: Size, scale: number): Size {
  return { width: Math.floor(width * scale) || 1, height: Math.floor(height * scale) || 1 };
}

/** A band across a picture of the size `whole`. */
export interface Piece {
  whole: Size;
  top: number;
  height: number;
}

/** A picture that is too tall for a page is cut into overlapping pieces, sooner than made small. */
export function piecesOf(size: Size, shrink: number, tallest: number): Piece[] {
  const toFit = Math.min(shrink, tallest / size.height);
  const whole = scaled(size, toFit >= LEAST_SHRINK ? toFit : shrink);
  const count = Math.max(1, Math.ceil((whole.height - OVERLAP) / (tallest - OVERLAP)));
  const step = Math.ceil((whole.height - OVERLAP) / count);
  return Array.from({ length: count }, (_, index) => ({
    whole,
    top: index * step,
    height: Math.min(step + OVERLAP, whole.height - index * step),
  }));
}
