// What lies along each line, as running totals, so that any stretch of it is read in one step.
import type { Point } from '@mistake-journal/shared';
import { CELL, type Cells } from './cells';
import { DIRECTIONS, directionOf, type Edges } from './edges';
import type { EdgeKinds } from './edgeKinds';
import type { Planes } from './planes';
import { reversed, type Line } from './shapes';

/** Working pixels between samples. */
export const SAMPLE_STEP = 3;

/**
 * What a sample records about the line itself: whether it is seen at all, and as which kind of
 * edge; how strong and how sharp that is; and whether writing runs across or along it.
 */
export const ALONG = {
  seen: 0,
  step: 1,
  band: 2,
  crease: 3,
  contrast: 4,
  sharpness: 5,
  crossed: 6,
  busy: 7,
} as const;
/** What it records on each side; `far` is well away from the line. */
export const BESIDE = {
  light: 0,
  blue: 1,
  red: 2,
  ink: 3,
  writing: 4,
  farWriting: 5,
  paper: 6,
  farPaper: 7,
  drift: 8,
} as const;
const ALONG_COUNT = Object.keys(ALONG).length;
const BESIDE_COUNT = Object.keys(BESIDE).length;
export const READINGS = ALONG_COUNT + 2 * BESIDE_COUNT;

const NEAR = 3;
const MIDDLE = 6;
const FAR = 14;
/** In directions: how far an edge pixel may turn from the line and still bear it out. */
const MAX_TURN = 11;
/** The contrast at which an edge is beyond doubt. */
const CLEAR_EDGE = 6;
/** What a band or a crease is worth beside a step. */
const LESSER_EDGE = 0.8;

/** A line as one side of a page, which lies where its normal points. */
export interface Border extends Line {
  /** The photo's own border, standing in where the page runs off it. */
  isFrame: boolean;
  /** Whether the inner side is the lighter one. */
  facesLight: boolean;
  /** `READINGS` running totals for each sample, after a first row of zeros. */
  totals: Float32Array;
  samples: number;
  /** A point's sample is `x·stepX + y·stepY + origin`. */
  stepX: number;
  stepY: number;
  origin: number;
  /** Where the `BESIDE` readings of each side begin. */
  inner: number;
  outer: number;
}

export interface Scenery {
  planes: Planes;
  edges: EdgeKinds;
  cells: Cells;
}

/** The sample boundary nearest to a point on the border, kept within the photo. */
export function sampleAt(border: Border, point: Point): number {
  const sample = point[0] * border.stepX + point[1] * border.stepY + border.origin + 0.5;
  return sample < 0 ? 0 : sample > border.samples ? border.samples : sample | 0;
}

/** The mean of a reading between two points of the border. */
export function meanAlong(border: Border, from: Point, to: Point, reading: number): number {
  const [start, end] = [sampleAt(border, from), sampleAt(border, to)];
  const { totals } = border;
  return (
    (totals[end * READINGS + reading] - totals[start * READINGS + reading]) / (end - start || 1)
  );
}

/** The same line with the page on its other side. */
export function turnedOver(border: Border): Border {
  const { inner, outer } = border;
  return { ...border, ...reversed(border), facesLight: false, inner: outer, outer: inner };
}

export function traceBorder(line: Line, isFrame: boolean, scenery: Scenery): Border {
  const { width, height, light, ground, blue, red } = scenery.planes;
  const { steps, bands, creases } = scenery.edges;
  const { columns, writing, paper } = scenery.cells;
  const { nx, ny, offset } = line;
  const [start, end] = spanInside(line, width, height);
  const samples = Math.max(0, Math.floor((end - start) / SAMPLE_STEP));
  const totals = new Float32Array((samples + 1) * READINGS);
  const facing = directionOf(nx, ny);
  const isUpright = Math.abs(nx) > Math.abs(ny);
  /** The contrast of the strongest edge that follows the line within `reach` pixels of `at`. */
  const edgeNear = (edges: Edges, at: number, reach: number): number => {
    const across = isUpright ? 1 : edges.width;
    let strongest = 0;
    for (let near = at - reach * across; near <= at + reach * across; near += across) {
      if (!(edges.contrast[near] > strongest)) continue;
      const turn = (edges.direction[near] - facing + DIRECTIONS + MAX_TURN) % (DIRECTIONS / 2);
      if (turn <= 2 * MAX_TURN) strongest = edges.contrast[near];
    }
    return strongest;
  };

  let x = 0;
  let y = 0;
  let cell = 0;
  let nearWriting = 0;
  /** The pixel at a distance from the sample, leaving its cell in `cell`. */
  const step = (distance: number): number => {
    const atX = x + nx * distance;
    const atY = y + ny * distance;
    const column = atX < 0 ? 0 : atX >= width ? width - 1 : atX | 0;
    const row = atY < 0 ? 0 : atY >= height ? height - 1 : atY | 0;
    cell = ((row / CELL) | 0) * columns + ((column / CELL) | 0);
    return row * width + column;
  };
  const add = (slot: number, value: number): void => {
    totals[slot + READINGS] = totals[slot] + value;
  };
  const readSide = (slot: number, sign: number): number => {
    const at = step(sign * NEAR);
    const ink = ground[at] - light[at];
    add(slot + BESIDE.light, ground[at]);
    add(slot + BESIDE.blue, blue[at]);
    add(slot + BESIDE.red, red[at]);
    add(slot + BESIDE.ink, ink / (ink + 30));
    const middle = step(sign * MIDDLE);
    nearWriting = writing[cell];
    add(slot + BESIDE.writing, nearWriting);
    add(slot + BESIDE.paper, paper[cell]);
    const far = step(sign * FAR);
    const drift = Math.abs(ground[at] - ground[far]) + Math.abs(blue[at] - blue[far]);
    add(slot + BESIDE.drift, drift / (drift + 20));
    add(slot + BESIDE.farWriting, writing[cell]);
    add(slot + BESIDE.farPaper, paper[cell]);
    return middle;
  };

  for (let sample = 0, slot = 0; sample < samples; sample++, slot += READINGS) {
    const along = start + (sample + 0.5) * SAMPLE_STEP;
    x = nx * offset + ny * along;
    y = ny * offset - nx * along;
    const centre = step(0);
    add(slot + ALONG.busy, writing[cell]);
    const band = edgeNear(bands, cell, 1);
    const contrast = edgeNear(steps, centre, 2);
    const crease = edgeNear(creases, centre, 2);
    const inner = readSide(slot + ALONG_COUNT, 1);
    const innerWriting = nearWriting;
    const outer = readSide(slot + ALONG_COUNT + BESIDE_COUNT, -1);
    const wide = Math.abs(ground[inner] - ground[outer]) + Math.abs(blue[inner] - blue[outer]);
    const asStep = contrast > CLEAR_EDGE ? 1 : contrast / CLEAR_EDGE;
    const asBand = band / (band + CLEAR_EDGE);
    const asCrease = crease / (crease + CLEAR_EDGE);
    add(slot + ALONG.seen, Math.max(asStep, LESSER_EDGE * asBand, LESSER_EDGE * asCrease));
    add(slot + ALONG.step, asStep);
    add(slot + ALONG.band, asBand);
    add(slot + ALONG.crease, asCrease);
    add(slot + ALONG.contrast, contrast / (contrast + 30));
    add(slot + ALONG.sharpness, contrast > wide ? 1 : contrast / (wide + 1));
    add(slot + ALONG.crossed, innerWriting < nearWriting ? innerWriting : nearWriting);
  }

  return {
    nx,
    ny,
    offset,
    isFrame,
    facesLight: true,
    totals,
    samples,
    stepX: ny / SAMPLE_STEP,
    stepY: -nx / SAMPLE_STEP,
    origin: -start / SAMPLE_STEP,
    inner: ALONG_COUNT,
    outer: ALONG_COUNT + BESIDE_COUNT,
  };
}

/** Where a line enters and leaves the photo, measured along it. */
function spanInside({ nx, ny, offset }: Line, width: number, height: number): [number, number] {
  const between = (base: number, slope: number, limit: number): number[] =>
    Math.abs(slope) < 1e-6
      ? [-Infinity, Infinity]
      : [-base / slope, (limit - base) / slope].sort((a, b) => a - b);
  const [leftmost, rightmost] = between(nx * offset, ny, width);
  const [topmost, lowest] = between(ny * offset, -nx, height);
  return [Math.max(leftmost, topmost), Math.min(rightmost, lowest)];
}
