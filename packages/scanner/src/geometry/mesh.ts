// A recipe's mesh as a map, from the flat page to the plainly scanned one, and back.
import type { Mesh, Point } from '@mistake-journal/shared';
import { spanAt } from './spline';

export type Mapping = (point: Point) => Point;

export const SHIFT_UNIT = 1e-4;
const MOST_ROUNDS = 60;
const CLOSE_ENOUGH = 1e-8;
/** Short of a whole step, so that the search also settles where the mesh stretches twofold. */
const STRIDE = 0.8;

export function bendOf({ columns, rows, shifts }: Mesh): Mapping {
  return ([x, y]) => {
    const across = spanAt(x, columns);
    const down = spanAt(y, rows);
    const bent: Point = [x, y];
    for (let row = 0; row < 4; row++) {
      let at = 2 * ((down.first + row) * columns + across.first);
      for (let column = 0; column < 4; column++) {
        const weight = down.values[row] * across.values[column] * SHIFT_UNIT;
        bent[0] += weight * shifts[at++];
        bent[1] += weight * shifts[at++];
      }
    }
    return bent;
  };
}

/** The inverse of a map that moves neighbouring points much alike. */
export function undone(map: Mapping): (goal: Point, within?: number) => Point {
  return (goal, within = CLOSE_ENOUGH) => {
    const point: Point = [goal[0], goal[1]];
    for (let round = 0; round < MOST_ROUNDS; round++) {
      const [x, y] = map(point);
      point[0] += STRIDE * (goal[0] - x);
      point[1] += STRIDE * (goal[1] - y);
      if (Math.abs(goal[0] - x) + Math.abs(goal[1] - y) < within) break;
    }
    return point;
  };
}

/** A path with each leg cut into pieces, so that it can follow a bend. */
export function inPieces(path: Point[], pieces: number, isClosed = true): Point[] {
  return path.flatMap(([x, y], index): Point[] => {
    const next = path[index + 1] ?? (isClosed && path[0]);
    if (!next) return [[x, y]];
    return Array.from({ length: pieces }, (_, piece) => [
      x + ((next[0] - x) * piece) / pieces,
      y + ((next[1] - y) * piece) / pieces,
    ]);
  });
}
