// Recognises how a line opens: with a question's number, an option's letter or a part's brackets.
import type { Blot } from './blots';
import { centreY, heightOf, widthOf } from './box';
import type { GlyphShape } from './glyphShape';
import type { Line } from './lines';

/** "12." and "12)" are numbers; "12" before a wide space is a bare one; "(a)" opens a part. */
export type Label = 'number' | 'bare-number' | 'option' | 'part';

/** Ideographs and most capitals are wider than this share of their height. */
const WIDEST_DIGIT = 0.82;
/** In pixels: in smaller print, two digits may touch. */
const SMALL_PRINT = 20;
const SMALLEST_LEGIBLE = 8;

const isNarrow = (glyph: Blot): boolean => widthOf(glyph) <= WIDEST_DIGIT * heightOf(glyph);

function standsLike(digit: Blot, other: Blot): boolean {
  const slack = Math.max(1, 0.12 * heightOf(digit));
  return Math.abs(other.top - digit.top) <= slack && Math.abs(other.bottom - digit.bottom) <= slack;
}

function isDotAfter(digit: Blot, dot: Blot): boolean {
  const height = heightOf(digit);
  return (
    Math.max(heightOf(dot), widthOf(dot)) <= 0.45 * height &&
    centreY(dot) > digit.bottom - 0.3 * height &&
    dot.left - digit.right < 0.7 * height
  );
}

/** A number in a box, in a ring or on a coloured patch. */
function isBadge(badge: Blot, next: Blot, size: number): boolean {
  const height = heightOf(badge);
  return (
    height > 1.3 * size &&
    height < 2.4 * size &&
    widthOf(badge) > 0.85 * height &&
    next.left - badge.right > 0.25 * size &&
    next.top >= badge.top - 1 &&
    next.bottom <= badge.bottom + 1
  );
}

/** The Q of "Q7" is round, and as tall as the digit but for its tail. */
function isQ(glyph: Blot, digit: Blot): boolean {
  const height = heightOf(digit);
  return (
    widthOf(glyph) > 0.85 * height &&
    widthOf(glyph) < 1.25 * height &&
    Math.abs(glyph.top - digit.top) <= 0.12 * height &&
    glyph.bottom > digit.bottom &&
    glyph.bottom - digit.bottom < 0.4 * height &&
    digit.left - glyph.right < 0.3 * height
  );
}

/** Two or three characters of any shape, a dot and a wide space: "Q12.", "iv." or a blurred "10.". */
function isLongTag(glyphs: Blot[], size: number): boolean {
  const dot = glyphs
    .slice(0, 4)
    .findIndex((glyph, index) => index > 0 && isDotAfter(glyphs[index - 1], glyph));
  if (dot < 0 || !glyphs[dot + 1]) return false;
  const length = glyphs[dot - 1].right - glyphs[0].left;
  return (
    length > 1.3 * size &&
    length < 2.5 * size &&
    glyphs[dot + 1].left - glyphs[dot].right > 1.2 * size &&
    glyphs.slice(0, dot).every((glyph) => heightOf(glyph) > 0.8 * size)
  );
}

export function labelOf(
  { glyphs, size }: Pick<Line, 'glyphs' | 'size'>,
  shapeOf: (glyph: Blot) => GlyphShape,
  wideSpace = 0.75,
): Label | null {
  const [first, second] = glyphs;
  if (!second) return null;
  if (isBadge(first, second, size)) return 'bare-number';
  if (isQ(first, second)) {
    const label = labelOf({ glyphs: glyphs.slice(1), size }, shapeOf, 0.3);
    if (label === 'number' || label === 'bare-number') return 'number';
  }
  const height = heightOf(first);
  if (height < Math.max(SMALLEST_LEGIBLE, 0.55 * size) || height > 1.6 * size) return null;
  if (
    widthOf(first) < 0.2 * height &&
    height > 1.1 * size &&
    second.left - first.right > 0.4 * size
  )
    return null;
  if (isLongTag(glyphs, size)) return 'number';
  const shape = shapeOf(first);
  if (shape === 'open-bracket' && !isDotAfter(first, second)) return 'part';
  if (shape === 'close-bracket') return null;
  const isLowerCase = height < 0.8 * size && !isNarrow(first) && widthOf(first) < 1.1 * height;
  if (isLowerCase && (isDotAfter(first, second) || shapeOf(second) === 'close-bracket'))
    return 'option';
  const isPair =
    height < SMALL_PRINT && widthOf(first) > 1.12 * height && widthOf(first) < 1.7 * height;
  const isWideDigit =
    widthOf(first) <= height &&
    standsLike(first, second) &&
    glyphs.length > 2 &&
    glyphs[2].left - second.right > height;
  if (shape !== 'option-letter' && !isNarrow(first) && !isPair && !isWideDigit) return null;

  let count = 1;
  for (; shape === 'other' && count < Math.min(3, glyphs.length); count++) {
    const glyph = glyphs[count];
    const isClose = glyph.left - glyphs[count - 1].right < 0.45 * height;
    if (!isClose || widthOf(glyph) > height || !standsLike(first, glyph)) break;
  }
  const [last, next, following] = glyphs.slice(count - 1);
  if (!next) return null;
  const isSpaced = next.left - last.right > wideSpace * height;
  const isClosed = isDotAfter(last, next) || (!isSpaced && shapeOf(next) === 'close-bracket');
  if (shape === 'option-letter') return isClosed || isSpaced ? 'option' : null;
  if (!isClosed)
    return isSpaced && count < 3 && widthOf(last) > 0.24 * height ? 'bare-number' : null;
  if (!following) return null;
  const isDecimal =
    following.left - next.right < 0.33 * height &&
    isNarrow(following) &&
    standsLike(last, following);
  return isDecimal ? null : 'number';
}
