// Moves a side onto the paper's edge to a fraction of a pixel, then just inside it.
import type { Point } from '@mistake-journal/shared';
import type { Pixels } from '../pixels';
import { median, quantile } from '../quantile';
import { lineThrough, type Line } from './shapes';

const PROBES = 32;
/** How far a probe looks either side of the line, in pixels of the small copy. */
const REACH = 6;
/** Three grey levels, summed over a probe's sixteen bytes. */
const MIN_RISE = 3 * 16;
/** A probe further than this from the fitted line has met a pen, a thumb or ink. */
const MAX_BOW = 2.5;
/** Paper is never quite flat: this share of its edge must end up outside the crop. */
const SHARE_OUTSIDE = 0.85;
/** Clears the blur of the edge itself. */
const INSET = 0.6;

type Rise = [light: number, blue: number];

interface Probe {
  /** From 0 at the side's start to 1 at its end. */
  along: number;
  inward: number;
}

/** The corners are in pixels of the small copy. A side with no margin keeps all of the paper. */
export function refineSide(small: Pixels, from: Point, to: Point, hasMargin: boolean): Line {
  const side = lineThrough(from, to);
  const pointAt = (along: number, inward: number): Point => [
    from[0] + (to[0] - from[0]) * along + side.nx * inward,
    from[1] + (to[1] - from[1]) * along + side.ny * inward,
  ];
  const places = Array.from({ length: PROBES }, (_, index) => (index + 1) / (PROBES + 1));
  const profiles = places.map((along) => riseAcross(small, pointAt(along, 0), side));
  const [byLight, byBlue] = usualRise(profiles);
  const probes = profiles.flatMap((profile, index): Probe[] => {
    const inward = nearestPeak(profile.map(([light, blue]) => light * byLight + blue * byBlue));
    return inward === undefined ? [] : [{ along: places[index], inward }];
  });
  if (probes.length < PROBES / 3) return side;

  // Theil and Sen's line, which up to a quarter of the probes cannot move.
  const half = probes.length >> 1;
  const slopes = probes.slice(half).map((probe, index) => {
    return (probe.inward - probes[index].inward) / (probe.along - probes[index].along);
  });
  const slope = median(slopes);
  const offsets = probes.map(({ along, inward }) => inward - slope * along);
  const middle = median(offsets);
  const onEdge = offsets.filter((offset) => Math.abs(offset - middle) <= MAX_BOW);
  if (onEdge.length < PROBES / 3) return side;
  const start = hasMargin
    ? quantile(onEdge, SHARE_OUTSIDE) + INSET
    : quantile(onEdge, 1 - SHARE_OUTSIDE);
  return lineThrough(pointAt(0, start), pointAt(1, start + slope));
}

/** How fast light and blue grow towards the page, from the outside in. */
function riseAcross(small: Pixels, [x, y]: Point, { nx, ny }: Line): Rise[] {
  const { width, height, data } = small;
  const colours: Rise[] = [];
  for (let inward = -REACH - 1; inward <= REACH + 1; inward++) {
    let [r, g, b] = [0, 0, 0];
    for (let along = -3; along <= 3; along += 2) {
      const column = Math.min(width - 1, Math.max(0, x + nx * inward + ny * along)) | 0;
      const row = Math.min(height - 1, Math.max(0, y + ny * inward - nx * along)) | 0;
      const at = (row * width + column) * 4;
      r += data[at];
      g += data[at + 1];
      b += data[at + 2];
    }
    colours.push([r + g + g + b, 2 * (b + b - r - g)]);
  }
  return colours.slice(2).map(([light, blue], index) => {
    return [light - colours[index][0], blue - colours[index][1]];
  });
}

/** The mean direction of the change in colour right at the line. */
function usualRise(profiles: Rise[][]): Rise {
  let [light, blue] = [0, 0];
  for (const rise of profiles.flatMap((profile) => profile.slice(REACH - 2, REACH + 3))) {
    const size = Math.hypot(...rise) + MIN_RISE;
    light += rise[0] / size;
    blue += rise[1] / size;
  }
  const length = Math.hypot(light, blue) || 1;
  return [light / length, blue / length];
}

/** How far inward a clear peak lies. Nearness counts for more than height, as ink is bolder than edges. */
function nearestPeak(rises: number[]): number | undefined {
  let best: number | undefined;
  let bestScore = 0;
  for (let index = 1; index < rises.length - 1; index++) {
    const [before, peak, after] = rises.slice(index - 1, index + 2);
    if (peak < MIN_RISE || peak <= before || peak < after) continue;
    const inward = index - REACH + (after - before) / (2 * (2 * peak - before - after));
    const score = peak / (peak + 4 * MIN_RISE) / (1 + (inward / MAX_BOW) ** 2);
    if (score > bestScore) [best, bestScore] = [inward, score];
  }
  return best;
}
