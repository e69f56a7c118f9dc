// What a fitted sheet may change: which traced edges the scan is cut along, and whether it is
// flattened at all. In doubt the plain scan stays.
import type { Mesh, Point } from '@mistake-journal/shared';
import { bendOf } from '../geometry/mesh';
import { lattice } from '../geometry/spline';
import { quantiles } from '../quantile';
import { STROKE_NOISE, axisOfSide, belief, type Sheet } from './Sheet';
import { OUTWARD, type Fit, type Plain } from './survey';
import { A_WORD, type Trace } from './traceSide';

/** What an edge needs where no page was found: on its own, and as one of a sheet's. */
const ALONE = { seen: 0.8, contrast: 0.75 };
const AMONG_OTHERS = { seen: 0.7, contrast: 0.55 };
const EVEN_DESK = 0.6;

// In long edges of the picture.
const MOST_CROOKED = 0.03;
const AT_THE_CORNER = 0.025;
const TOUCHING = 0.012;
const NO_BOW = 0.007;
const NOTICEABLE_BOW = 0.012;

/** The share of all strokes that must come level, and the least weight of them. */
const LEAST_GAIN = 0.12;
const FEWEST_GAINED = 8;
/** In radians, as a root mean square. Nobody sees less, and a flatbed scanner leaves as much. */
const NOTICEABLE_SLOPE = 0.016;

const isClear = (trace: Trace, least: typeof ALONE) =>
  trace.seen > least.seen && trace.contrast > least.contrast;

const isSheet = (edges: Fit['traces']) => edges.filter(Boolean).length >= 3;

const outwardsOf = (points: Point[], side: number) =>
  points.map((point) => OUTWARD[side] * point[axisOfSide(side)]);

function isEdge(sheet: Sheet, trace: Trace, side: number, plain: Plain): boolean {
  const places = outwardsOf(trace.points.map(sheet.flatOf), side);
  const [inner, middle, outer] = quantiles(places, [0.2, 0.5, 0.8]);
  if (trace.writingBeyond > A_WORD || outer - inner > MOST_CROOKED) return false;
  const isBare = trace.writingAlong < A_WORD / 2;
  if (!plain.isPage) return isBare && !plain.isChosen;
  const ends = [plain.sides[side][0], plain.sides[side][plain.sides[side].length - 1]];
  if (plain.isChosen) {
    const corners = outwardsOf(ends.map(sheet.flatOf), side);
    return corners.every((corner) => Math.abs(corner - middle) < AT_THE_CORNER);
  }
  // What runs wholly inside the page that was found is a rule or a banner, unless the desk shows.
  const [usual, reach] = quantiles(outwardsOf(trace.points, side), [0.5, 0.99]).map(
    (place) => place - outwardsOf(ends, side)[0],
  );
  if (usual < 0 && !isBare) return false;
  return reach > -TOUCHING || (isClear(trace, ALONE) && trace.changeBeyond < EVEN_DESK);
}

/** The traces that the scan is cut along. */
export function sidesToKeep(sheet: Sheet, { traces }: Fit, plain: Plain): Fit['traces'] {
  const edges = traces.map((trace, side) =>
    trace && isEdge(sheet, trace, side, plain) ? trace : null,
  );
  if (plain.isPage) return edges;
  const clear = (least: typeof ALONE) =>
    edges.map((edge) => (edge && isClear(edge, least) ? edge : null));
  return isSheet(clear(AMONG_OTHERS)) ? clear(AMONG_OTHERS) : clear(ALONE);
}

/** Handwriting slopes too, but no sheet brings all of it level. */
function linesAreBent(sheet: Sheet, { strokes }: Fit): boolean {
  let [total, gained, squares] = [0, 0, 0];
  for (const stroke of strokes) {
    const before = stroke.along[stroke.axis];
    const [wasLevel, isLevel] = [before, sheet.slopeOf(stroke)].map((slope) =>
      belief(slope, 1.5 * STROKE_NOISE),
    );
    total += stroke.weight;
    gained += stroke.weight * (isLevel - wasLevel);
    squares += stroke.weight * isLevel * before * before;
  }
  return (
    gained > Math.max(FEWEST_GAINED, LEAST_GAIN * total) && squares > total * NOTICEABLE_SLOPE ** 2
  );
}

/** How far the most crooked of a page's edges strays in the plain scan; null unless all four show. */
function bowOf(edges: Fit['traces']): number | null {
  if (!edges.every((edge) => edge !== null)) return null;
  const bows = edges.map(({ points }, side) => {
    const [inner, outer] = quantiles(outwardsOf(points, side), [0.05, 0.95]);
    return outer - inner;
  });
  return Math.max(...bows);
}

export function isWorthFlattening(
  sheet: Sheet,
  fit: Fit,
  edges: Fit['traces'],
  plain: Plain,
): boolean {
  if (!plain.isPage) return isSheet(edges) || linesAreBent(sheet, fit);
  if (fit.widens && !plain.isChosen) return true;
  const bow = bowOf(edges);
  // Paper with four straight edges is flat, whatever was drawn on it.
  if (bow !== null && (bow < NO_BOW || bow > NOTICEABLE_BOW)) return bow > NOTICEABLE_BOW;
  return linesAreBent(sheet, fit);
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
