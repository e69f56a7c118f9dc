// What a fitted sheet may change: which traced edges the scan is cut along, and whether it is
// flattened at all. In doubt the plain scan stays.
import type { Mesh, Point } from '@mistake-journal/shared';
import { bendOf } from '../geometry/mesh';
import { lattice } from '../geometry/spline';
import { quantile, quantileBy } from '../quantile';
import { STROKE_NOISE, axisOfSide, belief, type Sheet } from './Sheet';
import type { Fit, Plain } from './survey';
import type { Trace } from './traceSide';

/** In cells of writing. */
const A_WORD = 3;
/** An edge with no page found around it needs this much of it seen, against this much contrast. */
const [CLEARLY_SEEN, CLEAR_CONTRAST] = [0.8, 0.75];
// In long edges of the picture.
const STRAIGHT_EDGE = 0.006;
const AT_THE_CORNER = 0.025;
const NOTICEABLE = 0.004;

const spreadOf = (values: number[]) => quantile(values, 0.95) - quantile(values, 0.05);

export function sidesToKeep(sheet: Sheet, { traces }: Fit, plain: Plain): (Trace | null)[] {
  const sound = traces.map((trace, side) => {
    if (!trace) return null;
    const placeOf = (point: Point) => sheet.flatOf(point)[axisOfSide(side)];
    const places = trace.points.map(placeOf);
    if (trace.writingBeyond > A_WORD) return null;
    if (quantile(places, 0.8) - quantile(places, 0.2) > STRAIGHT_EDGE) return null;
    const ends = [plain.sides[side][0], plain.sides[side][plain.sides[side].length - 1]];
    const meetsCorners = ends.every(
      (end) => Math.abs(placeOf(end) - quantile(places, 0.5)) < AT_THE_CORNER,
    );
    return plain.isChosen && !(plain.isPage && meetsCorners) ? null : trace;
  });
  if (plain.isPage || sound.every(Boolean)) return sound;
  const clear = sound.map((trace) =>
    trace && trace.seen > CLEARLY_SEEN && trace.contrast > CLEAR_CONTRAST ? trace : null,
  );
  return clear;
}

/** The share of all strokes that must come level, and the least weight of them. */
const LEAST_GAIN = 0.12;
const FEWEST_GAINED = 6;

function linesAreBent(sheet: Sheet, { strokes }: Fit): boolean {
  let [total, gained] = [0, 0];
  for (const stroke of strokes) {
    const [before, after] = [stroke.along[stroke.axis], sheet.slopeOf(stroke)];
    total += stroke.weight;
    gained += stroke.weight * (belief(after, 1.5 * STROKE_NOISE) - belief(before, 1.5 * STROKE_NOISE));
  }
  const left = quantileBy(strokes, 0.5, (s) => Math.abs(sheet.slopeOf(s)), (s) => s.weight);
  const was = quantileBy(strokes, 0.75, (s) => Math.abs(s.along[s.axis]), (s) => s.weight);
  globalThis.NOTE += ` n${total.toFixed(0)} g${(gained / total).toFixed(2)} left${(left*57).toFixed(2)} was${(was*57).toFixed(2)}`;
  return gained > Math.max(FEWEST_GAINED, LEAST_GAIN * total);
}

export function isWorthFlattening(sheet: Sheet, fit: Fit, kept: (Trace | null)[], plain: Plain): boolean {
  const bows = kept.map((trace, side) => trace ? spreadOf(trace.points.map((point) => point[axisOfSide(side)])) : 0);
  globalThis.NOTE += ` bow${(100*Math.max(...bows)).toFixed(1)}`;
  const isBent = linesAreBent(sheet, fit);
  return isBent || (kept.every(Boolean) && (!plain.isPage || Math.max(...bows) > 3 * NOTICEABLE));
}

/** Neighbouring points may part or close up by this factor. More is a fold, or a failed fit. */
const MOST_STRETCH = 2.2;
const CHECKS = 12;

export function isSound(mesh: Mesh): boolean {
  const bend = bendOf(mesh);
  const step = 1 / CHECKS;
  const points = lattice(CHECKS, CHECKS).map(bend);
  const areas = points.flatMap(([x, y], at) => {
    const [right, below] = [points[at + 1], points[at + CHECKS + 1]];
    if (!below || at % (CHECKS + 1) === CHECKS) return [];
    return ((right[0] - x) * (below[1] - y) - (right[1] - y) * (below[0] - x)) / step ** 2;
  });
  return areas.every((area) => area > MOST_STRETCH ** -2 && area < MOST_STRETCH);
}
