// A map from the flat page to the plain one, as the mesh that a recipe stores.
import type { Mesh, Point } from '@mistake-journal/shared';
import { SHIFT_UNIT, type Mapping } from '../geometry/mesh';
import { lattice, patchAt, type Grid } from '../geometry/spline';
import { LeastSquares } from './LeastSquares';

const GRID: Grid = { columns: 12, rows: 12 };
const SAMPLES = 22;
/** Holds the outer control values, which the samples hardly touch. */
const EVENNESS = 1e-5;

export function meshOf(bend: Mapping, stretch: Point): Mesh {
  const count = GRID.columns * GRID.rows;
  const problems = [new LeastSquares(count), new LeastSquares(count)];
  for (const point of lattice(SAMPLES, SAMPLES)) {
    const { knots, value } = patchAt(point, GRID);
    const bent = bend(point);
    problems.forEach((problem, axis) => {
      problem.add(knots, value, bent[axis] - point[axis], 1);
      for (const at of [0, 14]) problem.add([knots[at], knots[at + 1]], [1, -1], 0, EVENNESS);
    });
  }
  const [xs, ys] = problems.map((problem) => problem.solve());
  return {
    ...GRID,
    shifts: [...xs].flatMap((x, at) => [x, ys[at]].map((by) => Math.round(by / SHIFT_UNIT) || 0)),
    stretch: [Number(stretch[0].toFixed(4)), Number(stretch[1].toFixed(4))],
  };
}
