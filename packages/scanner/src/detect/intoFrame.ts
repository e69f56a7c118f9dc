// Brings corners that lie outside the photo into it, without cutting off any writing.
import type { Quad, Size } from '@mistake-journal/shared';
import { distance } from '../geometry/matrix';
import { FIELD, type RegionReader } from './regions';
import {
  areaOf,
  cornersOf,
  depth,
  frameOf,
  overlap,
  overlapRatio,
  sidesOf,
  type Line,
} from './shapes';

/** Pulling a corner in shaves a wedge off the page: at most this share, and this much writing. */
const MAX_SHAVED = 0.04;
const MAX_WRITING_SHAVED = 0.5;
/** In working pixels: less than the map of writing can resolve. */
const SLIGHT_PULL = 3;

/** Each side either stays, with its corners pulled in, or gives way to the frame. */
export function intoFrame(sides: Line[], size: Size, totalsIn: RegionReader): Quad | null {
  const frame = frameOf(size);
  const visible = overlap(cornersOf(sides), frame);
  const writing = totalsIn(visible);
  const top = topSideOf(sides);
  const upright = sides.map((_, index) => sides[(top + index) % 4]);

  let best: Quad | null = null;
  let bestFit = areaOf(visible) / areaOf(frame);
  // Bit i of `replaced` is set where side i gives way; with all four set, the photo stays whole.
  for (let replaced = 0; replaced < 15; replaced++) {
    const mixed = sidesOf(frame).map((edge, index) =>
      replaced & (1 << index) ? edge : upright[index],
    );
    const corners = cornersOf(mixed).map(([x, y]) => [
      Math.min(size.width, Math.max(0, x)),
      Math.min(size.height, Math.max(0, y)),
    ]) as Quad;
    if (!isConvex(corners)) continue;
    const fit = overlapRatio(corners, visible);
    if (fit <= bestFit) continue;
    const kept = overlap(corners, visible);
    if (areaOf(kept) < (1 - MAX_SHAVED) * areaOf(visible)) continue;
    const left = totalsIn(kept);
    // A spiral or a speckled desk passes for one of these, and writing for both.
    const shaved = [FIELD.text, FIELD.writingOnPaper].map((field) => writing[field] - left[field]);
    const pull = Math.max(...cornersOf(mixed).map((corner, at) => distance(corner, corners[at])));
    if (pull > SLIGHT_PULL && Math.min(...shaved) > MAX_WRITING_SHAVED) continue;
    best = corners;
    bestFit = fit;
  }
  return best;
}

/** The side that, with its opposite, faces most squarely down the photo. */
function topSideOf(sides: Line[]): number {
  const facing = sides.map(
    (side, index) =>
      side.ny - sides[(index + 1) % 4].nx - sides[(index + 2) % 4].ny + sides[(index + 3) % 4].nx,
  );
  return facing.indexOf(Math.max(...facing));
}

function isConvex(corners: Quad): boolean {
  return sidesOf(corners).every((side, index) => depth(side, corners[(index + 2) % 4]) > 1);
}
