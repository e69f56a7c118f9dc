// Every way to close four borders into a convex outline, cut down to the best supported.
import type { Point, Quad, Size } from '@mistake-journal/shared';
import type { Steps } from '../steps';
import { ALONG, READINGS, SAMPLE_STEP, sampleAt, type Border } from './borders';
import { crossing } from './shapes';

export interface Outline {
  /** Clockwise; border `i` runs from corner `i` to the next. */
  borders: Border[];
  corners: Quad;
  support: number;
}

const SHORTLIST = 140;
/** The sine of the sharpest and the bluntest corner, 30° and 150°. */
const MIN_TURN = 0.5;
/** How far outside the photo a corner may lie, as a share of its size. */
const MAX_OVERHANG = 0.25;
/** In samples. */
const MIN_SIDE = 18 / SAMPLE_STEP;
/** A side must be seen along this share of its length. */
const MIN_SEEN = 0.25;
/** With one real side there is no page shape to straighten; levelling serves better. */
const MAX_FRAME_SIDES = 2;

interface Corner {
  point: Point;
  /** The index of the border that leaves this corner. */
  next: number;
  /** Its position along the borders that arrive and leave. */
  arrives: number;
  leaves: number;
}

export function* findOutlines(borders: Border[], size: Size): Steps<Outline[]> {
  const table = borders.map(() => new Array<Corner | undefined>(borders.length));
  const onward: Corner[][] = [];
  for (const [index, border] of borders.entries()) {
    borders.forEach((other, next) => (table[index][next] = meet(border, other, next, size)));
    onward.push(table[index].filter((corner) => corner !== undefined));
    if (index % 8 === 0) yield;
  }

  let outlines: Outline[] = [];
  let bar = -Infinity;
  const keepBest = (): void => {
    outlines = outlines.sort((a, b) => b.support - a.support).slice(0, SHORTLIST);
    if (outlines.length === SHORTLIST) bar = outlines[SHORTLIST - 1].support;
  };
  // Each outline is met once, from its border with the lowest index.
  for (let first = 0; first < borders.length; first++) {
    for (const b of onward[first]) {
      if (b.next < first) continue;
      for (const c of onward[b.next]) {
        if (c.next <= first) continue;
        const second = sideSupport(borders[b.next], b, c);
        if (second === -Infinity) continue;
        const choices = onward[c.next];
        for (let index = choices.length - 1; index >= 0 && choices[index].next > first; index--) {
          const d = choices[index];
          const a = table[d.next][first];
          if (!a || a.leaves + MIN_SIDE > b.arrives) continue;
          let sum = second + sideSupport(borders[c.next], c, d);
          if (sum === -Infinity) continue;
          sum += sideSupport(borders[d.next], d, a) + sideSupport(borders[first], a, b);
          const arrivals = a.arrives + b.arrives + c.arrives + d.arrives;
          const support = sum / Math.sqrt(arrivals - a.leaves - b.leaves - c.leaves - d.leaves);
          if (!(support > bar)) continue;
          const sides = [borders[first], borders[b.next], borders[c.next], borders[d.next]];
          if (sides.filter((side) => side.isFrame).length > MAX_FRAME_SIDES) continue;
          outlines.push({ borders: sides, corners: [a.point, b.point, c.point, d.point], support });
          if (outlines.length > 2 * SHORTLIST) keepBest();
        }
      }
      yield;
    }
  }
  keepBest();
  return outlines;
}

function meet(from: Border, to: Border, next: number, size: Size): Corner | undefined {
  if (from.nx * to.ny - from.ny * to.nx < MIN_TURN) return undefined;
  const point = crossing(from, to);
  const overhang = Math.max(
    Math.abs(point[0] / size.width - 0.5),
    Math.abs(point[1] / size.height - 0.5),
  );
  if (overhang > 0.5 + MAX_OVERHANG) return undefined;
  return { point, next, arrives: position(from, point), leaves: position(to, point) };
}

/** Samples counted clockwise, which on a turned border is backwards. */
function position(border: Border, point: Point): number {
  return border.facesLight ? sampleAt(border, point) : -sampleAt(border, point);
}

/** Seen length less unseen length, or -Infinity where the stretch cannot be a side. */
function sideSupport(border: Border, from: Corner, to: Corner): number {
  const length = to.arrives - from.leaves;
  if (length < MIN_SIDE) return -Infinity;
  if (border.isFrame) return 0.2 * length;
  const { totals, facesLight } = border;
  const seen = facesLight
    ? totals[to.arrives * READINGS + ALONG.seen] - totals[from.leaves * READINGS + ALONG.seen]
    : totals[-from.leaves * READINGS + ALONG.seen] - totals[-to.arrives * READINGS + ALONG.seen];
  if (seen < MIN_SEEN * length) return -Infinity;
  return (facesLight ? 2 : 1.6) * seen - length;
}
