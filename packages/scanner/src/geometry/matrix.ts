// Projective maps of the plane, as 3×3 matrices row by row, which is also Skia's order.
import type { Point, Quad, Rect, Size } from '@mistake-journal/shared';

export type Matrix = readonly number[];

export const IDENTITY: Matrix = [1, 0, 0, 0, 1, 0, 0, 0, 1];

/** Keeps a point beyond the horizon far away on its own side, instead of flipping it. */
const NEAREST_DEPTH = 1e-3;

export function transform(m: Matrix, [x, y]: Point): Point {
  const depth = Math.max(m[6] * x + m[7] * y + m[8], NEAREST_DEPTH);
  return [(m[0] * x + m[1] * y + m[2]) / depth, (m[3] * x + m[4] * y + m[5]) / depth];
}

/** One map that applies the given ones from first to last. */
export function chain(...maps: Matrix[]): Matrix {
  return maps.reduce((first, next) =>
    first.map((_, index) => {
      const column = index % 3;
      const row = index - column;
      return (
        next[row] * first[column] +
        next[row + 1] * first[column + 3] +
        next[row + 2] * first[column + 6]
      );
    }),
  );
}

export function invert([a, b, c, d, e, f, g, h, i]: Matrix): Matrix {
  const adjugate = [
    [e * i - f * h, c * h - b * i, b * f - c * e],
    [f * g - d * i, a * i - c * g, c * d - a * f],
    [d * h - e * g, b * g - a * h, a * e - b * d],
  ].flat();
  const determinant = a * adjugate[0] + b * adjugate[3] + c * adjugate[6];
  return adjugate.map((value) => value / determinant);
}

/** Takes the unit square to a rectangle; for a size, fractions to pixels. */
export function squareToRect({ x = 0, y = 0, width, height }: Size & Partial<Rect>): Matrix {
  return [width, 0, x, 0, height, y, 0, 0, 1];
}

/** The homography that takes the unit square's corners to the quadrilateral's. */
export function squareToQuad([[x0, y0], [x1, y1], [x2, y2], [x3, y3]]: Quad): Matrix {
  const gapX = x0 - x1 + x2 - x3;
  const gapY = y0 - y1 + y2 - y3;
  const determinant = (x1 - x2) * (y3 - y2) - (x3 - x2) * (y1 - y2);
  const g = (gapX * (y3 - y2) - gapY * (x3 - x2)) / determinant;
  const h = (gapY * (x1 - x2) - gapX * (y1 - y2)) / determinant;
  return [
    x1 * (1 + g) - x0,
    x3 * (1 + h) - x0,
    x0,
    y1 * (1 + g) - y0,
    y3 * (1 + h) - y0,
    y0,
    g,
    h,
    1,
  ];
}

export function transformQuad(m: Matrix, quad: Quad): Quad {
  return quad.map((corner) => transform(m, corner)) as Quad;
}

export function distance(a: Point, b: Point): number {
  return Math.hypot(a[0] - b[0], a[1] - b[1]);
}

/** Top, right, bottom, left. */
export function sideLengths(quad: Quad): number[] {
  return quad.map((corner, index) => distance(corner, quad[(index + 1) % 4]));
}

export function boundsOf(points: Point[]): Rect {
  const xs = points.map(([x]) => x);
  const ys = points.map(([, y]) => y);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}
