// Thin, directed edges between surfaces (Canny's method on three planes, with the ink removed).
import type { Size } from '@mistake-journal/shared';
import { ROWS_PER_STEP, type Steps } from '../steps';
import type { Surfaces } from './planes';

/** Directions are counted in steps of two degrees. */
export const DIRECTIONS = 180;

export interface Edges extends Size {
  /** Indexes of the edge pixels. */
  pixels: number[];
  /** The contrast across each edge pixel, in plane units; 0 elsewhere. */
  contrast: Int16Array;
  /** The direction in which each edge pixel gets lighter or bluer. */
  direction: Uint8Array;
}

const MIN_CONTRAST = 3;

export function* findEdges({ width, height, ground, blue, red }: Surfaces): Steps<Edges> {
  const size = width * height;
  const strength = new Int32Array(size);
  const slopeX = new Int16Array(size);
  const slopeY = new Int16Array(size);
  const candidates: number[] = [];
  const floor = (4 * MIN_CONTRAST) ** 2;

  for (let y = 1; y < height - 1; y++) {
    for (let at = y * width + 1, end = at + width - 2; at < end; at++) {
      const up = at - width;
      const down = at + width;
      // Most pixels are flat, and these four differences show it at a third of the full cost.
      const lightX = ground[at + 1] - ground[at - 1];
      const lightY = ground[down] - ground[up];
      const blueX = blue[at + 1] - blue[at - 1];
      const blueY = blue[down] - blue[up];
      const lightSlope = lightX * lightX + lightY * lightY;
      const blueSlope = blueX * blueX + blueY * blueY;
      if (lightSlope + blueSlope < MIN_CONTRAST * MIN_CONTRAST) continue;

      let plane = lightSlope >= blueSlope ? ground : blue;
      const redX = red[at + 1] - red[at - 1];
      const redY = red[down] - red[up];
      if (redX * redX + redY * redY > 2 * (lightSlope + blueSlope)) plane = red;
      const falling = plane[down + 1] - plane[up - 1];
      const rising = plane[up + 1] - plane[down - 1];
      const dx = falling + rising + 2 * (plane[at + 1] - plane[at - 1]);
      const dy = falling - rising + 2 * (plane[down] - plane[up]);
      const squared = dx * dx + dy * dy;
      if (squared < floor) continue;
      strength[at] = squared;
      slopeX[at] = plane === red ? -dx : dx;
      slopeY[at] = plane === red ? -dy : dy;
      candidates.push(at);
    }
    if (y % (ROWS_PER_STEP / 2) === 0) yield;
  }

  const edges: Edges = {
    width,
    height,
    pixels: [],
    contrast: new Int16Array(size),
    direction: new Uint8Array(size),
  };
  for (let index = 0; index < candidates.length; index++) {
    if (index % 4096 === 0) yield;
    const at = candidates[index];
    const dx = slopeX[at];
    const dy = slopeY[at];
    const across = dx * dx > dy * dy ? 1 : width;
    const own = strength[at];
    if (own <= strength[at - across] || own < strength[at + across]) continue;
    edges.pixels.push(at);
    edges.contrast[at] = Math.sqrt(own) / 4;
    edges.direction[at] = directionOf(dx, dy);
  }
  return edges;
}

export function directionOf(dx: number, dy: number): number {
  return (((Math.atan2(dy, dx) / (2 * Math.PI) + 1) * DIRECTIONS + 0.5) | 0) % DIRECTIONS;
}
