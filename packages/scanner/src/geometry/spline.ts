// Smooth fields over the unit square, as uniform cubic B-splines.
import type { Point } from '@mistake-journal/shared';

export interface Grid {
  columns: number;
  rows: number;
}

/** What the four control values from `first` on contribute at a place, and to its slope. */
export interface Span {
  first: number;
  values: number[];
  slopes: number[];
}

/** Beyond 0 and 1 the field keeps the value that it has there. */
export function spanAt(place: number, knots: number): Span {
  const cells = knots - 3;
  const scaled = Math.min(1, Math.max(0, place)) * cells;
  const first = Math.min(cells - 1, Math.floor(scaled));
  const t = scaled - first;
  const s = 1 - t;
  const half = cells / 2;
  return {
    first,
    values: [
      (s * s * s) / 6,
      2 / 3 - t * t * (1 - t / 2),
      2 / 3 - s * s * (1 - s / 2),
      (t * t * t) / 6,
    ],
    slopes: [-s * s * half, t * (3 * t - 4) * half, s * (4 - 3 * s) * half, t * t * half],
  };
}

/** The sixteen control values that decide a field at a point, with their shares in it and its slopes. */
export interface Patch {
  knots: number[];
  value: number[];
  perX: number[];
  perY: number[];
}

export function patchAt([x, y]: Point, { columns, rows }: Grid): Patch {
  const across = spanAt(x, columns);
  const down = spanAt(y, rows);
  const patch: Patch = { knots: [], value: [], perX: [], perY: [] };
  for (let row = 0; row < 4; row++) {
    for (let column = 0; column < 4; column++) {
      patch.knots.push((down.first + row) * columns + across.first + column);
      patch.value.push(down.values[row] * across.values[column]);
      patch.perX.push(down.values[row] * across.slopes[column]);
      patch.perY.push(down.slopes[row] * across.values[column]);
    }
  }
  return patch;
}

/** Evenly spread points of the unit square, row by row, with its rim. */
export function lattice(across: number, down: number): Point[] {
  return Array.from({ length: (across + 1) * (down + 1) }, (_, at) => [
    (at % (across + 1)) / across,
    Math.floor(at / (across + 1)) / down,
  ]);
}
