// Straight lines among the edges: a Hough transform in which each pixel votes near its direction.
import type { Size } from '@mistake-journal/shared';
import type { Steps } from '../steps';
import { DIRECTIONS, directionOf, type Edges } from './edges';
import { fitLine, type Line } from './shapes';

const PEAKS_PER_LINE = 4;
/** In directions, either way: how far a pixel votes, and how far off it still joins a line. */
const VOTE_SPREAD = 2;
const JOIN_SPREAD = 8;
/** In working pixels. */
const OFFSET_STEP = 2;
const JOIN_DISTANCE = 1.6;
const MIN_RUN = 7;
const MIN_LENGTH = 14;
/** Above this contrast an edge counts no more, so that a faint page can rival a bold desk. */
const FULL_CONTRAST = 10;

const unitCircle = (part: (angle: number) => number): number[] =>
  Array.from({ length: DIRECTIONS }, (_, index) => part((2 * Math.PI * index) / DIRECTIONS));
const COS = unitCircle(Math.cos);
const SIN = unitCircle(Math.sin);

/** Edge pixels sorted by direction; a line takes its own out of play. */
interface Pool {
  byDirection: number[][];
  weight: Uint8Array;
  width: number;
}

/** The best supported lines, each facing its lighter side. */
export function* findLines(edges: Edges, most: number): Steps<Line[]> {
  const pool: Pool = {
    byDirection: Array.from({ length: DIRECTIONS }, () => []),
    weight: new Uint8Array(edges.contrast.length),
    width: edges.width,
  };
  for (let index = 0; index < edges.pixels.length; index++) {
    const at = edges.pixels[index];
    pool.byDirection[edges.direction[at]].push(at);
    pool.weight[at] = edges.contrast[at] < FULL_CONTRAST ? edges.contrast[at] : FULL_CONTRAST;
  }
  yield;

  const found: { line: Line; weight: number }[] = [];
  for (const peak of yield* votePeaks(pool, edges, most * PEAKS_PER_LINE)) {
    let line = peak;
    let members: number[] = [];
    for (let round = 0; round < 2; round++) {
      members = runsAlong(line, pool);
      if (members.length < MIN_LENGTH) break;
      const xs = members.map((at) => (at % edges.width) + 0.5);
      const ys = members.map((at) => Math.floor(at / edges.width) + 0.5);
      line = fitLine(xs, ys, line);
    }
    if (members.length >= MIN_LENGTH) {
      found.push({ line, weight: members.reduce((sum, at) => sum + pool.weight[at], 0) });
      for (const at of members) pool.weight[at] = 0;
    }
    yield;
  }
  found.sort((a, b) => b.weight - a.weight);
  return found.slice(0, most).map(({ line }) => line);
}

function* votePeaks({ byDirection, weight, width }: Pool, size: Size, most: number): Steps<Line[]> {
  const reach = Math.ceil(Math.hypot(size.width, size.height) / 2 / OFFSET_STEP) + 2;
  const offsets = 2 * reach;
  const votes = new Int32Array(DIRECTIONS * offsets);
  const centreX = size.width / 2 - 0.5;
  const centreY = size.height / 2 - 0.5;
  for (let own = 0; own < DIRECTIONS; own++) {
    const pixels = byDirection[own];
    for (let turn = -VOTE_SPREAD; turn <= VOTE_SPREAD; turn++) {
      const direction = (own + turn + DIRECTIONS) % DIRECTIONS;
      const cos = COS[direction] / OFFSET_STEP;
      const sin = SIN[direction] / OFFSET_STEP;
      const origin = direction * offsets + reach - centreX * cos - centreY * sin;
      for (let index = 0; index < pixels.length; index++) {
        const at = pixels[index];
        const x = at % width;
        const cell = (origin + x * cos + ((at - x) / width) * sin) | 0;
        votes[cell] += weight[at];
        votes[cell + 1] += weight[at];
      }
    }
    if (own % 8 === 0) yield;
  }

  const peaks: number[] = [];
  const floor = (MIN_LENGTH * FULL_CONTRAST) / 2;
  for (let cell = 1; cell < votes.length - 1; cell++) {
    const count = votes[cell];
    if (count < floor || count <= votes[cell - 1] || count < votes[cell + 1]) continue;
    const before = votes[(cell - offsets + votes.length) % votes.length];
    if (count > before && count >= votes[(cell + offsets) % votes.length]) peaks.push(cell);
  }
  yield;
  peaks.sort((a, b) => votes[b] - votes[a]);
  return peaks.slice(0, most).map((cell) => {
    const nx = COS[Math.floor(cell / offsets)];
    const ny = SIN[Math.floor(cell / offsets)];
    const fromCentre = ((cell % offsets) - reach) * OFFSET_STEP;
    return { nx, ny, offset: fromCentre + (nx * size.width + ny * size.height) / 2 };
  });
}

/** The free pixels on a line that form unbroken runs; scattered ones are texture. */
function runsAlong({ nx, ny, offset }: Line, { byDirection, weight, width }: Pool): number[] {
  const facing = directionOf(nx, ny);
  const shifted = offset - (nx + ny) / 2;
  // Position along the line in the high bits and the pixel in the low, for a plain numeric sort.
  const near: number[] = [];
  for (let turn = -JOIN_SPREAD; turn <= JOIN_SPREAD; turn++) {
    const pixels = byDirection[(facing + turn + DIRECTIONS) % DIRECTIONS];
    for (let index = 0; index < pixels.length; index++) {
      const at = pixels[index];
      if (weight[at] === 0) continue;
      const x = at % width;
      const y = (at - x) / width;
      const distance = nx * x + ny * y - shifted;
      if (distance > JOIN_DISTANCE || distance < -JOIN_DISTANCE) continue;
      near.push(((ny * x - nx * y + 512) << 16) | at);
    }
  }
  const sorted = Int32Array.from(near).sort();
  const members: number[] = [];
  for (let start = 0, end = 1; end <= sorted.length; end++) {
    if (end < sorted.length && (sorted[end] >> 16) - (sorted[end - 1] >> 16) <= 3) continue;
    if (end - start >= MIN_RUN) {
      for (let index = start; index < end; index++) members.push(sorted[index] & 0xffff);
    }
    start = end;
  }
  return members;
}
