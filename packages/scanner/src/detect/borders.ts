// What lies along each line, as running totals, so that any stretch of it is read in one step.
import type { Point } from '@mistake-journal/shared';
import { CELL, type Cells } from './cells';
import { DIRECTIONS, directionOf, type Edges } from './edges';
import type { Planes } from './planes';
import { reversed, type Line } from './shapes';

/** Working pixels between samples. */
export const SAMPLE_STEP = 3;

/** What a sample records about the line itself. */
export const ALONG = { seen: 0, contrast: 1, sharpness: 2, crease: 3 } as const;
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
} as const;
const ALONG_COUNT = Object.keys(ALONG).length;
const BESIDE_COUNT = Object.keys(BESIDE).length;
export const READINGS = ALONG_COUNT + 2 * BESIDE_COUNT;

const NEAR = 3;
const MIDDLE = 6;
const FAR = 14;
/** In directions: how far an edge pixel may turn from the line and still bear it out. */
const MAX_TURN = 11;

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
  edges: Edges;
  cells: Cells;
}

/** The sample boundary nearest to a point on the border, kept within the photo. */
export function sampleAt(border: Border, point: Point): number {
  const sample = point[0] * border.stepX + point[1] * border.stepY + border.origin + 0.5;
  return sample < 0 ? 0 : sample > border.samples ? border.samples : sample | 0;
}

/** The same line with the page on its other side. */
export function turnedOver(border: Border): Border {
  const { inner, outer } = border;
  return { ...border, ...reversed(border), facesLight: false, inner: outer, outer: inner };
}

export function traceBorder(line: Line, isFrame: boolean, scenery: Scenery): Border {
  const { width, height, light, ground, blue, red } = scenery.planes;
  const { contrast, direction } = scenery.edges;
  const { columns, writing, paper } = scenery.cells;
  const { nx, ny, offset } = line;
  const [start, end] = spanInside(line, width, height);
  const samples = Math.max(0, Math.floor((end - start) / SAMPLE_STEP));
  const totals = new Float32Array((samples + 1) * READINGS);
  const facing = directionOf(nx, ny);
  const across = Math.abs(nx) > Math.abs(ny) ? 1 : width;

  let x = 0;
  let y = 0;
  let cell = 0;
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
    add(slot + BESIDE.writing, writing[cell]);
    add(slot + BESIDE.paper, paper[cell]);
    step(sign * FAR);
    add(slot + BESIDE.farWriting, writing[cell]);
    add(slot + BESIDE.farPaper, paper[cell]);
    return middle;
  };

  for (let sample = 0, slot = 0; sample < samples; sample++, slot += READINGS) {
    const along = start + (sample + 0.5) * SAMPLE_STEP;
    x = nx * offset + ny * along;
    y = ny * offset - nx * along;
    const centre = step(0);
    let strongest = 0;
    for (let shift = -2; shift <= 2; shift++) {
      const at = centre + shift * across;
      if (!(contrast[at] > strongest)) continue;
      const turn = (direction[at] - facing + DIRECTIONS + MAX_TURN) % (DIRECTIONS / 2);
      if (turn <= 2 * MAX_TURN) strongest = contrast[at];
    }
    const inner = readSide(slot + ALONG_COUNT, 1);
    const outer = readSide(slot + ALONG_COUNT + BESIDE_COUNT, -1);
    const wide = Math.abs(ground[inner] - ground[outer]) + Math.abs(blue[inner] - blue[outer]);
    const crease = ground[centre] - light[centre];
    add(slot + ALONG.seen, strongest > 6 ? 1 : strongest / 6);
    add(slot + ALONG.contrast, strongest / (strongest + 30));
    add(slot + ALONG.sharpness, strongest > wide ? 1 : strongest / (wide + 1));
    add(slot + ALONG.crease, crease / (crease + 20));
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
