// Fits a sheet to a plain scan in passes: its lines first, then its edges too, each on a flatter chart.
import type { Point, Rect } from '@mistake-journal/shared';
import { longEdgeOf } from '../geometry/view';
import type { Pixels } from '../pixels';
import { quantiles } from '../quantile';
import type { Steps } from '../steps';
import { chartOf } from './chart';
import { axisOfSide, type Sheet, type Stroke } from './Sheet';
import { findStrokes, type StrokeSearch } from './strokes';
import { terrainOf, type Terrain } from './terrain';
import { A_WORD, traceSide, type SideSearch, type Trace } from './traceSide';

/** The places of the top, right, bottom and left side, on the flat page. */
export type Sides = number[];

export interface Fit {
  strokes: Stroke[];
  /** Null where no edge runs along a side. */
  traces: (Trace | null)[];
  /** Whether an edge takes in writing that the plain scan cut off. */
  widens: boolean;
}

export interface Plain {
  /** Points along its top, right, bottom and left side. */
  sides: Point[][];
  /** Whether those are a page's, or only the photo's frame. */
  isPage: boolean;
  isChosen: boolean;
}

interface Pass {
  strokes?: StrokeSearch;
  /** How far from its last place a side is looked for, as a share of the page. */
  reach?: number;
  tolerances: number[];
}

/** Enough to tell a flat page from a curved one. */
export const FIRST_PASSES: Pass[] = [
  { strokes: { length: 3, steepest: 0.6 }, tolerances: [30, 14, 7, 4, 3] },
  { strokes: { length: 3, steepest: 0.3 }, reach: 0.12, tolerances: [16, 8, 4, 3] },
];
export const LAST_PASSES: Pass[] = [
  { reach: 0.08, tolerances: [12, 6, 3] },
  { strokes: { length: 4, steepest: 0.15 }, reach: 0.04, tolerances: [6, 3, 2] },
];
const CHART_LONG_EDGE = 1280;
/** In long edges of the picture. */
const STRAIGHT = 0.006;
const LEAST_SEEN = 0.6;
/** Of a side's length, at each end, where its neighbour may already have turned away. */
const CORNER = 0.02;

export const OUTWARD = [-1, 1, 1, -1];

export function boxOf([top, right, bottom, left]: Sides): Rect {
  return { x: left, y: top, width: right - left, height: bottom - top };
}

const sidesOfBox = ({ x, y, width, height }: Rect): Sides => [y, x + width, y + height, x];

/** A side lies on its trace. Where that has not come straight, or there is none, it takes all in. */
export function sidesOf(sheet: Sheet, plainSides: Point[][], traces: Fit['traces']): Sides {
  return plainSides.map((plain, side) => {
    const trace = traces[side];
    const outwards = (trace?.points ?? plain).map(
      (point) => OUTWARD[side] * sheet.flatOf(point)[axisOfSide(side)],
    );
    const [inner, middle, outer] = quantiles(outwards, [0.2, 0.5, 0.8]);
    const isStraight = trace && outer - inner < STRAIGHT;
    return OUTWARD[side] * (isStraight ? middle : Math.max(...outwards));
  });
}

/** A side that is known is looked for nearby, and any other anywhere beyond the writing. */
function searchesOf(terrain: Terrain, sides: Sides, known: boolean[], reach: number): SideSearch[] {
  const [core, written] = [0.2, 0.02].map((share) => sidesOfBox(terrain.writtenBox(share)));
  const ends = sides.map((place, side) => (known[side] ? place : written[side]));
  const { width, height } = boxOf(sides);
  return sides.map((place, side) => {
    const [from, to] = side % 2 ? [ends[0], ends[2]] : [ends[3], ends[1]];
    const corner = CORNER * (to - from);
    const span: SideSearch['span'] = [from + corner, to - corner];
    if (!known[side]) return { span, band: [core[side], place] };
    const by = OUTWARD[side] * reach * Math.max(width, height);
    return { span, band: [place - by, place + by], expected: place };
  });
}

export function* fitSheet(
  picture: Pixels,
  sheet: Sheet,
  { sides: plainSides, isPage }: Plain,
  passes: Pass[],
  before?: Fit,
): Steps<Fit> {
  const fit: Fit = { strokes: [], traces: [null, null, null, null], widens: false, ...before };
  for (const { strokes, reach, tolerances } of passes) {
    const sides = sidesOf(sheet, plainSides, fit.traces);
    const known = fit.traces.map((trace) => isPage || trace !== null);
    const margins = known.map((isKnown) => (reach && isKnown ? reach + 0.03 : 0));
    const span = longEdgeOf(boxOf(sides));
    const area = boxOf(sides.map((place, side) => place + OUTWARD[side] * margins[side] * span));
    const longEdge = Math.min(
      longEdgeOf(area) * Math.max(longEdgeOf(picture), 1100),
      CHART_LONG_EDGE,
    );
    const chart = yield* chartOf(picture, sheet, area, longEdge);
    if (reach) {
      const terrain = yield* terrainOf(chart);
      for (const [side, search] of searchesOf(terrain, sides, known, reach).entries()) {
        const trace = yield* traceSide(terrain, side, search);
        // Where no page was found, a line with writing beyond it must not hold the search there.
        const isEdge = trace.seen >= LEAST_SEEN && (isPage || trace.writingBeyond <= A_WORD);
        fit.traces[side] = isEdge ? trace : null;
        fit.widens ||=
          isEdge && isPage && trace.writingGained > A_WORD && trace.writingBeyond <= A_WORD;
      }
    }
    if (strokes)
      fit.strokes = yield* findStrokes(
        chart,
        boxOf(sidesOf(sheet, plainSides, fit.traces)),
        strokes,
      );
    yield* sheet.fit(fit.strokes, fit.traces, tolerances);
  }
  return fit;
}
