// Chains blots into pieces of text lines, and tells print from handwriting.
import type { Steps } from '../steps';
import type { Blot } from './blots';
import { boundsOf, centreX, centreY, grow, heightOf, quantile, widthOf, type Box } from './box';

/** A stretch of text with no wide gap in it. A row of options is several of these. */
export interface Line extends Box {
  /** Left to right. Blots above one another, like the parts of an ideograph, are one glyph. */
  glyphs: Blot[];
  /** The height of its tall glyphs. */
  size: number;
  /** Where the middle of the text lies at the line's left end. */
  startY: number;
  slope: number;
  /** The share of its glyphs that stand on their neighbour's baseline; high in print. */
  evenness: number;
  /** True of print even when a handwritten answer finishes the line. */
  startsEvenly: boolean;
  /** How many glyphs are taller than punctuation, and the share of the line's length that they fill. */
  letters: number;
  coverage: number;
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
  return quantile(letters, 0.6, heightOf, heightOf) || longEdge / 80;
}

function glyphsOf(blots: Blot[]): Blot[] {
  const glyphs: Blot[] = [];
  for (const blot of blots) {
    const last = glyphs[glyphs.length - 1];
    if (last && last.right - blot.left > 0.5 * Math.min(widthOf(blot), widthOf(last))) {
      grow(last, blot);
      last.area += blot.area;
    } else {
      const { left, top, right, bottom, area } = blot;
      glyphs.push({ left, top, right, bottom, area });
    }
  }
  return glyphs;
}

export function lineOf(blots: Blot[]): Line {
  const glyphs = glyphsOf(blots);
  const size = quantile(glyphs, 0.8, heightOf);
  const letters = glyphs.filter((glyph) => heightOf(glyph) >= 0.55 * size);
  const bounds = boundsOf(glyphs);
  const half = letters.length >> 1;
  const slopes = letters.slice(0, half).map((glyph, index) => {
    const other = letters[index + half];
    return (other.bottom - glyph.bottom) / Math.max(size, centreX(other) - centreX(glyph));
  });
  const slope = half < 3 ? 0 : quantile(slopes, 0.5, (value) => value);
  const tolerance = Math.max(1.2, 0.07 * size);
  const isEven = letters.slice(1).map((glyph, index) => {
    const before = letters[index];
    return Math.abs(glyph.bottom - before.bottom - slope * (glyph.left - before.left)) <= tolerance;
  });
  return {
    ...bounds,
    glyphs,
    size,
    startY: quantile(letters.slice(0, 5), 0.5, centreY),
    slope,
    evenness: isEven.filter(Boolean).length / Math.max(1, isEven.length),
    startsEvenly: isEven.length >= 5 && isEven.slice(0, 5).every(Boolean),
    letters: letters.length,
    coverage: letters.reduce((sum, glyph) => sum + widthOf(glyph), 0) / widthOf(bounds),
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

export function* findLines(blots: Blot[], unit: number): Steps<Line[]> {
  const letters = blots
    .filter((blot) => heightOf(blot) <= TALLEST_LETTER * unit)
    .filter((blot) => widthOf(blot) < 8 * unit || heightOf(blot) > 0.7 * unit)
    .filter((blot) => heightOf(blot) < 1.5 * unit || widthOf(blot) > 0.15 * heightOf(blot))
    .sort((a, b) => a.left - b.left);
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
