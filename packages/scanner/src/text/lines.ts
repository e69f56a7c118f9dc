// Chains blots into pieces of text lines, and tells print from handwriting.
import { quantileBy } from '../quantile';
import type { Steps } from '../steps';
import type { Blot } from './blots';
import { boundsOf, centreX, centreY, grow, heightOf, widthOf, type Box } from './box';

/** A stretch of text with no wide gap in it. A row of options is several of these. */
export interface Line extends Box {
  /** Left to right. Blots above one another, like the parts of an ideograph, are one glyph. */
  glyphs: Blot[];
  /** The height of its tall glyphs. */
  size: number;
  /** Where the middle of the text lies at the line's two ends. */
  startY: number;
  endY: number;
  darkness: number;
  slope: number;
  /** The share of its glyphs that stand on their neighbour's baseline; high in print. */
  evenness: number;
  /** True of print even when a handwritten answer finishes the line. */
  startsEvenly: boolean;
  /** How many glyphs are taller than punctuation. */
  letters: number;
  /** The share of the line that is ink; low in the pieces of a grid or a rule. */
  density: number;
}

interface Chain {
  blots: Blot[];
  right: number;
  letterRight: number;
  /** The band that the latest letters fill. It drifts with them, so a line may slope or curl. */
  top: number;
  bottom: number;
}

/** In letter heights. */
const WIDEST_SPACE = 1.3;
const TALLEST_LETTER = 2.6;
const SMALLEST_LETTER = 0.4;

/** A first guess at the height of the page's letters. */
export function letterHeight(blots: Blot[], longEdge: number): number {
  const letters = blots.filter(
    (blot) =>
      heightOf(blot) >= 5 && heightOf(blot) < longEdge / 10 && widthOf(blot) < 3 * heightOf(blot),
  );
  return quantileBy(letters, 0.6, heightOf, heightOf) || longEdge / 80;
}

const isStacked = (left: Blot, right: Blot): boolean =>
  left.right - right.left > 0.5 * Math.min(widthOf(left), widthOf(right));

function absorb(blot: Blot, piece: Blot): void {
  grow(blot, piece);
  blot.area += piece.area;
  blot.darkness = Math.max(blot.darkness, piece.darkness);
}

function glyphsOf(blots: Blot[]): Blot[] {
  const glyphs: Blot[] = [];
  for (const blot of blots) {
    const last = glyphs[glyphs.length - 1];
    if (last && isStacked(last, blot)) {
      absorb(last, blot);
    } else {
      const { left, top, right, bottom, area, darkness } = blot;
      glyphs.push({ left, top, right, bottom, area, darkness });
    }
  }
  return glyphs;
}

export function lineOf(blots: Blot[]): Line {
  const glyphs = glyphsOf(blots);
  const size = quantileBy(glyphs, 0.8, heightOf);
  const letters = glyphs.filter((glyph) => heightOf(glyph) >= 0.55 * size);
  const bounds = boundsOf(glyphs);
  const half = letters.length >> 1;
  const slopes = letters.slice(0, half).map((glyph, index) => {
    const other = letters[index + half];
    return (other.bottom - glyph.bottom) / Math.max(size, centreX(other) - centreX(glyph));
  });
  const slope = half < 3 ? 0 : quantileBy(slopes, 0.5, (value) => value);
  const tolerance = Math.max(1.2, 0.07 * size);
  const standsWith = (before: Blot, glyph: Blot): boolean =>
    Math.abs(glyph.bottom - before.bottom - slope * (glyph.left - before.left)) <= tolerance;
  const even = letters.slice(1).filter((glyph, index) => standsWith(letters[index], glyph));
  const opening = letters.slice(0, 1);
  for (const glyph of letters.slice(1, 8))
    if (standsWith(opening[opening.length - 1], glyph)) opening.push(glyph);
  return {
    ...bounds,
    glyphs,
    size,
    startY: quantileBy(letters.slice(0, 5), 0.5, centreY),
    endY: quantileBy(letters.slice(-5), 0.5, centreY),
    darkness: quantileBy(letters, 0.5, (glyph) => glyph.darkness),
    slope,
    evenness: even.length / Math.max(1, letters.length - 1),
    startsEvenly: opening.length >= 6,
    letters: letters.length,
    density: glyphs.reduce((sum, glyph) => sum + glyph.area, 0) / (widthOf(bounds) * size),
  };
}

/** How well a blot continues a chain; 0 or less when it does not. */
function fit(chain: Chain, blot: Blot, unit: number): number {
  const band = chain.bottom - chain.top;
  const height = blot.bottom - blot.top;
  const slack = height < SMALLEST_LETTER * unit ? 0.25 * band : 0;
  const overlap = Math.min(chain.bottom + slack, blot.bottom) - Math.max(chain.top, blot.top);
  if (overlap < 0.5 * Math.min(band, height)) return 0;
  const gap = Math.max(0, blot.left - chain.right);
  // A stray stroke in the margin must not become the start of the line beside it.
  if (chain.blots.length <= 2 && band > 1.6 * Math.max(height, 0.8 * unit) && gap > 0.8 * unit)
    return 0;
  return overlap / Math.max(band, height) / (1 + gap / unit);
}

/** Puts together the pieces of a glyph that lie just above one another. Blots go left to right. */
function* mend(blots: Blot[], unit: number): Steps<Blot[]> {
  const mended: Blot[] = [];
  for (let index = 0; index < blots.length; index++) {
    if (index % 200 === 0) yield;
    const blot = blots[index];
    let piece: Blot | undefined;
    for (
      let at = mended.length - 1;
      !piece && at >= 0 && mended[at].left > blot.left - unit;
      at--
    ) {
      const other = mended[at];
      if (other.top - blot.bottom > 0.15 * unit || blot.top - other.bottom > 0.15 * unit) continue;
      const height = Math.max(blot.bottom, other.bottom) - Math.min(blot.top, other.top);
      if (height < 1.4 * unit && isStacked(other, blot)) piece = other;
    }
    if (piece) absorb(piece, blot);
    else mended.push(blot);
  }
  return mended;
}

export function* findLines(blots: Blot[], unit: number): Steps<Line[]> {
  const pieces = blots
    .filter((blot) => heightOf(blot) <= TALLEST_LETTER * unit)
    .filter((blot) => widthOf(blot) < 8 * unit || heightOf(blot) > 0.7 * unit)
    .filter((blot) => heightOf(blot) < 1.5 * unit || widthOf(blot) > 0.15 * heightOf(blot))
    .sort((a, b) => a.left - b.left);
  const letters = yield* mend(pieces, unit);
  const chains: Chain[] = [];
  let open: Chain[] = [];
  for (let index = 0; index < letters.length; index++) {
    const blot = letters[index];
    if (index % 100 === 0) {
      open = open.filter(
        (chain) => blot.left - chain.right <= WIDEST_SPACE * TALLEST_LETTER * unit,
      );
      yield;
    }
    let best: Chain | undefined;
    let bestFit = 0;
    for (let at = 0; at < open.length; at++) {
      const chain = open[at];
      if (chain.top > blot.bottom || chain.bottom + unit < blot.top) continue;
      if (blot.left - chain.right > WIDEST_SPACE * Math.max(unit, chain.bottom - chain.top))
        continue;
      const score = fit(chain, blot, unit);
      if (score > bestFit) [best, bestFit] = [chain, score];
    }
    const height = heightOf(blot);
    if (best) {
      best.blots.push(blot);
      // Dots do not carry a line on, or a dotted rule would join two columns.
      if (
        Math.max(height, widthOf(blot)) >= SMALLEST_LETTER * unit ||
        blot.left - best.letterRight < 0.5 * unit
      )
        best.right = Math.max(best.right, blot.right);
      if (Math.max(height, widthOf(blot)) >= SMALLEST_LETTER * unit) best.letterRight = best.right;
      const ratio = height / (best.bottom - best.top);
      const isYoung = best.blots.length <= 3;
      const pull = ratio < 0.65 || (ratio > 1.7 && !isYoung) ? 0 : isYoung ? 0.6 : 0.3;
      best.top += (blot.top - best.top) * pull;
      best.bottom += (blot.bottom - best.bottom) * pull;
    } else if (height >= SMALLEST_LETTER * unit) {
      const chain = {
        blots: [blot],
        right: blot.right,
        letterRight: blot.right,
        top: blot.top,
        bottom: blot.bottom,
      };
      chains.push(chain);
      open.push(chain);
    }
  }
  const lines: Line[] = [];
  const ends: Chain[] = [];
  for (let index = 0; index < chains.length; index++) {
    if (index % 20 === 0) yield;
    const chain = chains[index];
    const line = lineOf(chain.blots);
    // A loose stroke of one glyph can start a rival chain, which then takes the line over.
    const before = ends.findIndex(
      (end) =>
        Math.abs(end.right - line.left) < WIDEST_SPACE * unit &&
        Math.abs((end.top + end.bottom) / 2 - line.startY) < 0.4 * line.size &&
        end.blots.length > 2,
    );
    if (before >= 0) {
      chain.blots = [...ends[before].blots, ...chain.blots].sort((a, b) => a.left - b.left);
      [lines[before], ends[before]] = [lineOf(chain.blots), chain];
    } else {
      lines.push(line);
      ends.push(chain);
    }
  }
  return lines;
}
