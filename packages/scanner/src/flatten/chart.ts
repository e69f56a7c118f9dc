// A part of the page as it looks so far, redrawn from the plain picture. Each pass reads a flatter one.
import type { Point, Rect } from '@mistake-journal/shared';
import { undone } from '../geometry/mesh';
import { lattice } from '../geometry/spline';
import type { Pixels } from '../pixels';
import { ROWS_PER_STEP, type Steps } from '../steps';
import type { Sheet } from './Sheet';

/** Alpha is 0 beyond the photo. Places on it are points of the flat page. */
export interface Chart extends Pixels {
  area: Rect;
  /** Pixels to a unit of the flat page. */
  scale: number;
  /** From one of its pixels to the plain picture. */
  plainOf(x: number, y: number): Point;
}

const CELL = 32;

/** `plain` has alpha 0 beyond the photo. */
export function* chartOf(plain: Pixels, sheet: Sheet, area: Rect, longEdge: number): Steps<Chart> {
  const scale = longEdge / Math.max(area.width, area.height);
  const [across, down] = [area.width, area.height].map((edge) => Math.ceil((edge * scale) / CELL));
  const [width, height] = [across * CELL, down * CELL];
  const toPlain = undone(sheet.flatOf);
  const nodes: Point[] = [];
  for (const [x, y] of lattice(across, down)) {
    nodes.push(toPlain([area.x + (x * width) / scale, area.y + (y * height) / scale], 1e-5));
    if (nodes.length % 32 === 0) yield;
  }

  function plainOf(x: number, y: number): Point {
    const column = Math.max(0, Math.min(across - 1, Math.floor(x / CELL)));
    const row = Math.max(0, Math.min(down - 1, Math.floor(y / CELL)));
    const [s, t, at] = [x / CELL - column, y / CELL - row, row * (across + 1) + column];
    const [a, b, c, d] = [nodes[at], nodes[at + 1], nodes[at + across + 1], nodes[at + across + 2]];
    const mix = (axis: number) =>
      (a[axis] * (1 - s) + b[axis] * s) * (1 - t) + (c[axis] * (1 - s) + d[axis] * s) * t;
    return [mix(0), mix(1)];
  }

  const data = new Uint8Array(width * height * 4);
  const source = plain.data;
  const unit = Math.max(plain.width, plain.height);
  const [lastX, lastY, stride] = [plain.width - 1.001, plain.height - 1.001, plain.width * 4];
  for (let y = 0, to = 0; y < height; y++) {
    for (let start = 0; start < width; start += CELL) {
      const from = plainOf(start + 0.5, y + 0.5);
      const end = plainOf(start + CELL - 0.5, y + 0.5);
      const stepX = ((end[0] - from[0]) * unit) / (CELL - 1);
      const stepY = ((end[1] - from[1]) * unit) / (CELL - 1);
      for (let step = 0; step < CELL; step++, to += 4) {
        const wantedX = from[0] * unit - 0.5 + step * stepX;
        const wantedY = from[1] * unit - 0.5 + step * stepY;
        const atX = wantedX > 0 ? (wantedX < lastX ? wantedX : lastX) : 0;
        const atY = wantedY > 0 ? (wantedY < lastY ? wantedY : lastY) : 0;
        const s = atX - (atX | 0);
        const t = atY - (atY | 0);
        const first = (atY | 0) * stride + (atX | 0) * 4;
        for (let channel = 0, at = first; channel < 3; channel++, at++) {
          const upper = source[at] + (source[at + 4] - source[at]) * s;
          const lower = source[at + stride] + (source[at + stride + 4] - source[at + stride]) * s;
          data[to + channel] = upper + (lower - upper) * t + 0.5;
        }
        if (atX === wantedX && atY === wantedY) data[to + 3] = source[first + 3];
      }
    }
    if (y % ROWS_PER_STEP === 0) yield;
  }
  return { data, width, height, area, scale, plainOf };
}
