// Smooth fields over the unit square, as uniform cubic B-splines.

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
