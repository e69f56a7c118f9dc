// Follows one edge of the paper, however it curves: the smoothest path along the clearest change of
// colour that has paper within it and no writing beyond, by dynamic programming.
import type { Point } from '@mistake-journal/shared';
import { CELL } from '../detect/cells';
import type { Steps } from '../steps';
import type { Terrain } from './terrain';
import { axisOfSide, type Edge } from './Sheet';

/** In units of the flat page. */
export interface SideSearch {
  /** From end to end of the side. */
  span: [number, number];
  /** From the innermost to the outermost place where it may run. */
  band: [number, number];
  /** Where it is expected, if anywhere. */
  expected?: number;
}

export interface Trace extends Edge {
  /** The share of the side along which it was seen, leaving aside what lies beyond the photo. */
  seen: number;
  /** How much the colour changes again further out, as it does beyond a banner: 0 to 1. */
  changeBeyond: number;
  /** The writing on paper beyond it, in cells. */
  writingBeyond: number;
  /** The writing that it touches. */
  writingAlong: number;
  /** How much more of it lies beyond the place where the side was expected. */
  writingGained: number;
}

/** In cells of writing. */
export const A_WORD = 3;

/** In pixels of the terrain. */
const LEG = 8;
const STEEPEST = 5;
const FAR = 12;
/** In plane units: the step that counts half, and the one that counts as seen. */
const CLEAR_STEP = 9;
const SEEN = 0.3;
/** What a leg scores beyond the photo, and what it pays for turning, straying and losing writing. */
const UNSEEN = 0.2;
const TURN_COST = 0.06;
const SLOPE_COST = 0.012;
const STRAY_COST = 0.004;
const WRITING_COST = 1.5;

const SLOPES = 2 * STEEPEST + 1;

/** The terrain along a side, row after row outwards. */
function stripOf(terrain: Terrain, side: number, { span, band }: SideSearch) {
  const { width, height, scale, origin } = terrain;
  const axis = axisOfSide(side);
  const outward = side === 1 || side === 2 ? 1 : -1;
  const legs = Math.max(1, Math.floor(((span[1] - span[0]) * scale) / LEG));
  const start = Math.round(((span[0] + span[1]) / 2 - origin[1 - axis]) * scale - (legs * LEG) / 2);
  const inner = Math.round((band[0] - origin[axis]) * scale);
  const placeOf = (along: number, depth: number): Point =>
    axis ? [start + along, inner + outward * depth] : [inner + outward * depth, start + along];
  const [alongLimit, depthLimit] = axis ? [width - 1, height - 1] : [height - 1, width - 1];
  const [alongStep, depthStep] = axis ? [1, width] : [width, 1];
  const pixelAt = (along: number, depth: number): number =>
    Math.max(0, Math.min(alongLimit, start + along)) * alongStep +
    Math.max(0, Math.min(depthLimit, inner + outward * depth - (outward < 0 ? 1 : 0))) * depthStep;
  const depthOf = (place: number) => outward * ((place - origin[axis]) * scale - inner);
  return { legs, depths: Math.max(1, Math.round(depthOf(band[1]))), placeOf, pixelAt, depthOf };
}

export function* traceSide(terrain: Terrain, side: number, search: SideSearch): Steps<Trace> {
  const { ground, light, blue, red, paper, writing, isShown } = terrain;
  const { legs, depths, placeOf, pixelAt, depthOf } = stripOf(terrain, side, search);
  const expected = search.expected === undefined ? undefined : depthOf(search.expected);

  /** How clearly a leg runs along an edge of the paper; negative beyond the photo. */
  function edgeAlong(leg: number, from: number, slope: number): number {
    let [lighter, bluer, redder, darker] = [0, 0, 0, 0];
    for (let along = 1; along < LEG; along += 2) {
      const depth = from + Math.round((slope * along) / LEG);
      const inside = pixelAt(leg * LEG + along, depth - 1);
      const outside = pixelAt(leg * LEG + along, depth);
      const within = 2 * inside - outside;
      const without = 2 * outside - inside;
      if (!isShown[without] || !isShown[within]) return -1;
      lighter += ground[inside] + ground[within] - ground[outside] - ground[without];
      bluer += blue[inside] + blue[within] - blue[outside] - blue[without];
      redder += red[inside] + red[within] - red[outside] - red[without];
      darker += ground[outside] - light[outside];
    }
    // A thin shadow is all that parts white paper from a white desk.
    const step = Math.sqrt(lighter * lighter + 2 * (bluer * bluer + redder * redder)) / LEG;
    const size = Math.max(step, Math.min(darker / LEG, CLEAR_STEP));
    return (size * (0.85 + Math.min(0.15, size / 400))) / (size + CLEAR_STEP);
  }

  function contrastAt(leg: number, depth: number, near = -3, far = FAR): number {
    const inside = pixelAt((leg + 0.5) * LEG, depth + near);
    while (far > near && !isShown[pixelAt((leg + 0.5) * LEG, depth + far)]) far--;
    const outside = pixelAt((leg + 0.5) * LEG, depth + far);
    const change = Math.hypot(
      (ground[inside] - ground[outside]) / 2,
      blue[inside] - blue[outside],
      red[inside] - red[outside],
    );
    return change / (change + CLEAR_STEP);
  }

  const losses: Float32Array[] = [];
  const turns: Int8Array[] = [];
  let totals = new Float32Array(depths * SLOPES);
  for (let leg = 0; leg < legs; leg++) {
    const lost = new Float32Array(depths + FAR + CELL);
    for (let depth = depths + FAR - 1; depth >= 0; depth--) {
      const inked = [2, 6].map((along) => writing[pixelAt(leg * LEG + along, depth + CELL)]);
      lost[depth] = lost[depth + 1] + (inked[0] + inked[1]) / CELL;
    }
    const next = new Float32Array(depths * SLOPES).fill(-Infinity);
    const turned = new Int8Array(depths * SLOPES);
    for (let from = 0; from < depths; from++) {
      // Beyond a bar or a rule the paper goes on, and within a line on the desk there is none.
      const worth =
        paper[pixelAt((leg + 0.5) * LEG, from - 5)] * (0.6 + 0.4 * contrastAt(leg, from));
      const stray = expected === undefined ? 0 : STRAY_COST * Math.abs(from - expected);
      const onWriting = writing[pixelAt((leg + 0.5) * LEG, from - 1)] / 2;
      const cost = stray + onWriting + WRITING_COST * Math.min(4, lost[from]);
      for (let way = 0; way < SLOPES; way++) {
        const slope = way - STEEPEST;
        if (from + slope < 0 || from + slope >= depths) continue;
        let [best, bestTurn] = [-Infinity, 0];
        for (let turn = Math.max(-3, -way); turn <= 3 && way + turn < SLOPES; turn++) {
          const total = totals[from * SLOPES + way + turn] - TURN_COST * turn * turn;
          if (total > best) [best, bestTurn] = [total, turn];
        }
        const edge = edgeAlong(leg, from, slope);
        const state = (from + slope) * SLOPES + way;
        next[state] =
          best + (edge < 0 ? UNSEEN : edge * worth) - cost - SLOPE_COST * Math.abs(slope);
        turned[state] = bestTurn;
      }
    }
    totals = next;
    losses.push(lost);
    turns.push(turned);
    yield;
  }

  const trace: Trace = {
    points: [],
    seen: 0,
    contrast: 0,
    changeBeyond: 0,
    writingBeyond: 0,
    writingAlong: 0,
    writingGained: 0,
  };
  let shown = 0;
  let state = totals.reduce((best, total, at) => (total > totals[best] ? at : best), 0);
  for (let leg = legs - 1; leg >= 0; leg--) {
    const slope = (state % SLOPES) - STEEPEST;
    const from = Math.floor(state / SLOPES) - slope;
    const edge = edgeAlong(leg, from, slope);
    shown += Number(edge >= 0);
    trace.writingBeyond += losses[leg][from] ?? 0;
    trace.writingGained +=
      (losses[leg][Math.round(expected ?? from)] ?? 0) - (losses[leg][from] ?? 0);
    for (const by of [-CELL, -1, 2])
      trace.writingAlong += writing[pixelAt((leg + 0.5) * LEG, from + by)];
    if (edge > SEEN) {
      trace.points.unshift(terrain.plainOf(placeOf((leg + 0.5) * LEG, from + slope / 2)));
      trace.contrast += contrastAt(leg, from);
      trace.changeBeyond += contrastAt(leg, from, 4, 2 * FAR);
    }
    state = from * SLOPES + slope + STEEPEST + turns[leg][state];
  }
  trace.seen = trace.points.length / Math.max(shown, legs / 2);
  trace.contrast /= Math.max(1, trace.points.length);
  trace.changeBeyond /= Math.max(1, trace.points.length);
  return trace;
}
