// Totals of the cell map over any convex region, from running sums along each row.
import type { Point } from '@mistake-journal/shared';
import type { Steps } from '../steps';
import { blurred, CELL, type Cells } from './cells';

export const FIELD = {
  area: 0,
  light: 1,
  blue: 2,
  red: 3,
  lightSquared: 4,
  colourSquared: 5,
  clutter: 6,
  paper: 7,
  writing: 8,
  /** Writing among more writing, away from clutter: surely text, in light or in shadow. */
  text: 9,
  /** Writing on the paper's own colour. */
  writingOnPaper: 10,
} as const;
const FIELDS = Object.keys(FIELD).length;

/** Returns each `FIELD`'s total inside a convex, clockwise polygon. */
export type RegionReader = (polygon: Point[]) => number[];

export function* makeRegionReader(cells: Cells): Steps<RegionReader> {
  const { columns, rows, light, blue, red, paper, writing, clutter, paperColour } = cells;
  const nearbyClutter = blurred(clutter, columns);
  const nearbyWriting = blurred(writing, columns);
  yield;
  const sums = new Float32Array(rows * (columns + 1) * FIELDS);
  for (let row = 0, cell = 0; row < rows; row++) {
    let slot = row * (columns + 1) * FIELDS;
    for (let column = 0; column < columns; column++, cell++, slot += FIELDS) {
      const l = light[cell] - paperColour.light;
      const b = blue[cell] - paperColour.blue;
      const r = red[cell] - paperColour.red;
      const ink = writing[cell];
      const text = (ink * nearbyWriting[cell]) / (1 + 40 * nearbyClutter[cell] ** 2);
      const values = [
        1,
        l,
        b,
        r,
        l * l,
        b * b + r * r,
        clutter[cell],
        paper[cell],
        ink,
        text,
        ink * paper[cell] ** 2,
      ];
      for (let field = 0; field < FIELDS; field++) {
        sums[slot + FIELDS + field] = sums[slot + field] + values[field];
      }
    }
    if (row % 16 === 0) yield;
  }

  return (polygon) => {
    const totals = new Array<number>(FIELDS).fill(0);
    for (let index = 0; index < polygon.length; index++) {
      const from = polygon[index];
      const to = polygon[(index + 1) % polygon.length];
      // Clockwise, the right-hand sides run down and add; the left-hand sides run up and subtract.
      const sign = to[1] > from[1] ? 1 : -1;
      const first = Math.max(0, Math.ceil(Math.min(from[1], to[1]) / CELL - 0.5));
      const past = Math.min(rows, Math.ceil(Math.max(from[1], to[1]) / CELL - 0.5));
      const slope = (to[0] - from[0]) / (to[1] - from[1]);
      let x = (from[0] + ((first + 0.5) * CELL - from[1]) * slope) / CELL + 0.5;
      for (let row = first; row < past; row++, x += slope) {
        const slot = (row * (columns + 1) + (x < 0 ? 0 : x > columns ? columns : x | 0)) * FIELDS;
        for (let field = 0; field < FIELDS; field++) totals[field] += sign * sums[slot + field];
      }
    }
    return totals;
  };
}
