// Tells brackets and the option letters A to E from digits, by the outline of their ink.
import type { Pixels } from '../pixels';
import { heightOf, widthOf, type Box } from './box';
import { GREEN } from './paper';

export type GlyphShape = 'open-bracket' | 'close-bracket' | 'option-letter' | 'other';

/** Where one row's ink starts and ends, as shares of the glyph's width. */
interface Row {
  from: number;
  to: number;
  hasHole: boolean;
}

function rowsOf({ data, width }: Pixels, flip: number, glyph: Box): Row[] {
  const levels: number[][] = [];
  for (let y = glyph.top; y < glyph.bottom; y++) {
    const row: number[] = [];
    for (let x = glyph.left; x < glyph.right; x++)
      row.push(data[(y * width + x) * 4 + GREEN] ^ flip);
    levels.push(row);
  }
  const paper = Math.max(...levels.map((row) => Math.max(...row)));
  return levels.map((row) => {
    // Each row has its own threshold, because a serif face's hairlines are much paler than its stems.
    const limit = Math.min(...row) * 0.55 + paper * 0.45;
    const inked = row.map((level) => level <= limit);
    const [from, to] = [inked.indexOf(true), inked.lastIndexOf(true) + 1];
    return {
      from: from / row.length,
      to: to / row.length,
      hasHole: inked.slice(from, to).includes(false),
    };
  });
}

export function shapeOf(page: Pixels, flip: number, glyph: Box): GlyphShape {
  const aspect = widthOf(glyph) / heightOf(glyph);
  if (heightOf(glyph) < 7 || aspect > 1.25) return 'other';
  const rows = rowsOf(page, flip, glyph);
  const between = (top: number, bottom: number): Row[] =>
    rows.slice(Math.floor(top * rows.length), Math.ceil(bottom * rows.length));
  const mean = (part: Row[], valueOf: (row: Row) => number): number =>
    part.reduce((sum, row) => sum + valueOf(row), 0) / part.length;
  const centre = ({ from, to }: Row): number => (from + to) / 2;
  const [head, waist, foot] = [between(0, 0.12), between(0.42, 0.58), between(0.88, 1)];

  if (aspect < 0.48) {
    const bows = [head, foot].map((end) => (mean(end, centre) - mean(waist, centre)) * aspect);
    const bow = (bows[0] + bows[1]) / 2;
    if (Math.min(...bows) > 0.05 || bow > 0.08) return 'open-bracket';
    return Math.max(...bows) < -0.06 || bow < -0.09 ? 'close-bracket' : 'other';
  }
  const legs = between(0.75, 1);
  const isA =
    mean(between(0, 0.25), ({ from, to }) => to - from) < 0.55 &&
    mean(legs, ({ from, to }) => to - from) > 0.7 &&
    foot.some(({ hasHole }) => hasHole) &&
    mean(legs, ({ hasHole }) => Number(hasHole)) >= 0.6;
  const isC =
    between(0.42, 0.64).every(({ to }) => to < 0.55) &&
    [between(0, 0.3), legs].every((end) => end.some(({ to }) => to > 0.8)) &&
    mean(waist, ({ from }) => from) < 0.15;
  const corners = Math.max(rows[0].from, rows[rows.length - 1].from);
  const hasStem =
    rows.every(({ from }) => from < 0.35) &&
    rows.filter(({ hasHole }) => hasHole).length > 0.3 * rows.length &&
    corners <= mean(between(0.15, 0.4), ({ from }) => from);
  return isA || isC || hasStem ? 'option-letter' : 'other';
}
