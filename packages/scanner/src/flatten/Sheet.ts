// A sheet of paper in front of a pinhole camera. It may bend but not stretch, which turns the slope
// of its lines into its depth, and its depth into how far each part is foreshortened.
import type { Point, Size } from '@mistake-journal/shared';
import type { Matrix } from '../geometry/matrix';
import { lattice, patchAt, type Grid, type Patch } from '../geometry/spline';
import { median } from '../quantile';
import type { Steps } from '../steps';
import { LeastSquares } from './LeastSquares';

/** A short stretch of a line that runs level or upright on the flat page. */
export interface Stroke {
  at: Point;
  /** Of length 1. */
  along: Point;
  /** The coordinate that stays the same along it: 1 for a level line. */
  axis: 0 | 1;
  weight: number;
}

/** Points along an edge of the paper. */
export interface Edge {
  points: Point[];
  /** How unlike the paper it is beyond them, from 0 to 1. A faint edge may be a fold in a cloth. */
  contrast: number;
}

/** The top, right, bottom and left edge; null for one that was not seen. */
export type Rim = (Edge | null)[];

export const axisOfSide = (side: number): 0 | 1 => (side % 2 === 0 ? 1 : 0);

const CELLS_ALONG = 12;
/** Each knot holds a shift in x and in y, then its extra distance from the camera, as a share. */
const FIELDS = 3;
const DEPTH = 2;

// How far each thing may be off, in radians or in long edges of the picture.
export const STROKE_NOISE = 0.012;
const RIM_NOISE = 0.0015;
const STRETCH_NOISE = 0.04;
/** Of the third and the second differences between knots. */
const WAVINESS = [0.025, 0.025, 0.035];
const BENDING = [0.07, 0.07, 0.06];
const DRIFT = 0.3;
const PINNED = 1e7;

/** An edge counts by this power of its contrast, so that the lines overrule a faint one. */
const FAINTNESS = 4;

const dot = (a: number[], b: number[]) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

/** Geman and McClure's weight: what lies far off is something else, and is soon ignored. */
export const belief = (error: number, noise: number): number => (1 + (error / noise) ** 2) ** -2;

/** Points are in long edges of the plain picture, and so are those of the flat page. */
export class Sheet {
  private readonly grid: Grid;
  private readonly values: Float64Array;
  private readonly probes: { at: Point; patch: Patch }[];

  /** `toSpace` puts a point on the plane of the plain picture, as the camera sees that plane. */
  constructor(
    private readonly size: Size,
    private readonly toSpace: Matrix,
  ) {
    const [across, down] = [size.width, size.height].map((edge) =>
      Math.max(3, Math.round(CELLS_ALONG * Math.sqrt(edge))),
    );
    this.grid = { columns: across + 3, rows: down + 3 };
    this.values = new Float64Array(this.grid.columns * this.grid.rows * FIELDS);
    this.probes = lattice(Math.round(1.5 * across), Math.round(1.5 * down)).map(([x, y]) => {
      const at: Point = [x * size.width, y * size.height];
      return { at, patch: this.patchAt(at) };
    });
  }

  /** Where a point of the plain picture lies on the flat page. */
  readonly flatOf = (point: Point): Point => {
    const { knots, value } = patchAt(
      [point[0] / this.size.width, point[1] / this.size.height],
      this.grid,
    );
    return [point[0] + this.sum(knots, value, 0), point[1] + this.sum(knots, value, 1)];
  };

  /** The angle by which a stroke misses being level or upright on the flat page. */
  slopeOf({ at, along, axis }: Stroke, { knots, perX, perY } = this.patchAt(at)): number {
    return (
      along[axis] + along[0] * this.sum(knots, perX, axis) + along[1] * this.sum(knots, perY, axis)
    );
  }

  /** One round of Gauss and Newton's method for each tolerance, a multiple of the usual noise. */
  *fit(strokes: Stroke[], rim: Rim, tolerances: number[]): Steps<void> {
    const count = this.values.length;
    const patches = strokes.map(({ at }) => this.patchAt(at));
    for (const tolerance of tolerances) {
      // The last four unknowns are the places of the sides.
      const problem = new LeastSquares(count + 4);
      strokes.forEach((stroke, index) => this.level(problem, stroke, patches[index], tolerance));
      yield;
      rim.forEach((edge, side) => {
        problem.add([count + side], [1], 0, 1);
        if (edge) this.straighten(problem, edge, side, tolerance);
      });
      for (const { at, patch } of this.probes) this.keepLengths(problem, at, patch);
      yield;
      this.keepSmooth(problem);
      const change = problem.solve();
      for (let at = 0; at < count; at++) this.values[at] += change[at];
      yield;
    }
  }

  private patchAt([x, y]: Point): Patch {
    const { width, height } = this.size;
    const patch = patchAt([x / width, y / height], this.grid);
    const perX = patch.perX.map((share) => share / width);
    return { ...patch, perX, perY: patch.perY.map((share) => share / height) };
  }

  private sum(knots: number[], shares: number[], field: number): number {
    let sum = 0;
    for (let at = 0; at < 16; at++) sum += shares[at] * this.values[knots[at] * FIELDS + field];
    return sum;
  }

  private level(problem: LeastSquares, stroke: Stroke, patch: Patch, tolerance: number): void {
    const { along, axis, weight } = stroke;
    const slope = this.slopeOf(stroke, patch);
    problem.add(
      patch.knots.map((knot) => knot * FIELDS + axis),
      patch.perX.map((perX, at) => perX * along[0] + patch.perY[at] * along[1]),
      -slope,
      (weight * belief(slope, tolerance * STROKE_NOISE)) / STROKE_NOISE ** 2,
    );
  }

  private straighten(problem: LeastSquares, edge: Edge, side: number, tolerance: number): void {
    const { points, contrast } = edge;
    const axis = axisOfSide(side);
    const own = this.values.length + side;
    const places = points.map((point) => this.flatOf(point)[axis]);
    const middle = median(places);
    points.forEach((point, index) => {
      const { knots, value } = this.patchAt(point);
      const error = places[index] - middle;
      problem.add(
        [...knots.map((knot) => knot * FIELDS + axis), own],
        [...value, -1],
        -error,
        (contrast ** FAINTNESS * belief(error, 2 * tolerance * RIM_NOISE)) / RIM_NOISE ** 2,
      );
    });
  }

  /** Lengths and angles in space must be those on the flat page. */
  private keepLengths(problem: LeastSquares, [x, y]: Point, patch: Patch): void {
    const { knots, value } = patch;
    const m = this.toSpace;
    const ray = [0, 3, 6].map((row) => m[row] * x + m[row + 1] * y + m[row + 2]);
    const depth = 1 + this.sum(knots, value, DEPTH);
    const ways = [patch.perX, patch.perY].map((per, axis) => {
      const plane = [m[axis], m[axis + 3], m[axis + 6]];
      const rise = this.sum(knots, per, DEPTH);
      const inSpace = plane.map((part, at) => depth * part + rise * ray[at]);
      const flat = [0, 1].map((field) => Number(field === axis) + this.sum(knots, per, field));
      return { per, plane, inSpace, flat };
    });
    const unknowns = new Int32Array(16 * FIELDS);
    const factors = new Float64Array(16 * FIELDS);
    for (const [a, b] of [
      [ways[0], ways[0]],
      [ways[0], ways[1]],
      [ways[1], ways[1]],
    ]) {
      const byDepth = dot(a.plane, b.inSpace) + dot(b.plane, a.inSpace);
      const [aOnRay, bOnRay] = [dot(a.inSpace, ray), dot(b.inSpace, ray)];
      for (let at = 0, to = 0; at < 16; at++) {
        for (let field = 0; field < FIELDS; field++, to++) {
          unknowns[to] = knots[at] * FIELDS + field;
          factors[to] =
            field === DEPTH
              ? value[at] * byDepth + a.per[at] * bOnRay + b.per[at] * aOnRay
              : -a.per[at] * b.flat[field] - b.per[at] * a.flat[field];
        }
      }
      const gap = a.flat[0] * b.flat[0] + a.flat[1] * b.flat[1] - dot(a.inSpace, b.inSpace);
      problem.add(unknowns, factors, gap, (a === b ? 1 : 2) / (2 * STRETCH_NOISE) ** 2);
    }
  }

  private keepSmooth(problem: LeastSquares): void {
    const { columns, rows } = this.grid;
    const hold = (knots: number[], factors: number[], field: number, noise: number) => {
      const unknowns = knots.map((knot) => knot * FIELDS + field);
      const now = unknowns.reduce((sum, at, index) => sum + this.values[at] * factors[index], 0);
      problem.add(unknowns, factors, -now, noise ** -2);
    };
    for (let knot = 0; knot < columns * rows; knot++) {
      const [toRight, below] = [
        columns - 1 - (knot % columns),
        rows - 1 - Math.floor(knot / columns),
      ];
      for (let field = 0; field < FIELDS; field++) {
        hold([knot], [1], field, DRIFT);
        for (const [step, room] of [
          [1, toRight],
          [columns, below],
        ]) {
          const run = [knot, knot + step, knot + 2 * step];
          if (room >= 2) hold(run, [1, -2, 1], field, BENDING[field]);
          if (room >= 3) hold([...run, knot + 3 * step], [1, -3, 3, -1], field, WAVINESS[field]);
        }
        if (toRight === 0 || below === 0) continue;
        const square = [knot, knot + 1, knot + columns, knot + columns + 1];
        hold(square, [1, -1, -1, 1], field, BENDING[field] / Math.SQRT2);
      }
    }
    // A nearer, smaller sheet would look the same.
    const { knots, value } = patchAt([0.5, 0.5], this.grid);
    hold(knots, value, DEPTH, PINNED ** -0.5);
  }
}
