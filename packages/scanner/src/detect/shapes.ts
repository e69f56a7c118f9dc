// Lines and convex polygons in the plane, with y pointing down.
import type { Point, Quad, Size } from '@mistake-journal/shared';

/** The points where `nx·x + ny·y = offset`. The unit normal points to the line's inner side. */
export interface Line {
  nx: number;
  ny: number;
  offset: number;
}

/** How far a point lies on the inner side of a line. */
export function depth({ nx, ny, offset }: Line, point: Point): number {
  return nx * point[0] + ny * point[1] - offset;
}

export function reversed({ nx, ny, offset }: Line): Line {
  return { nx: -nx, ny: -ny, offset: -offset };
}

/** The side of a clockwise polygon that runs from one corner to the next. */
export function lineThrough([x0, y0]: Point, [x1, y1]: Point): Line {
  const length = Math.hypot(x1 - x0, y1 - y0) || 1;
  const nx = (y0 - y1) / length;
  const ny = (x1 - x0) / length;
  return { nx, ny, offset: nx * x0 + ny * y0 };
}

export function crossing(a: Line, b: Line): Point {
  const turn = a.nx * b.ny - a.ny * b.nx;
  return [(a.offset * b.ny - b.offset * a.ny) / turn, (b.offset * a.nx - a.offset * b.nx) / turn];
}

/** The line nearest to the points (total least squares), facing the same way as `like`. */
export function fitLine(xs: number[], ys: number[], like: Line): Line {
  const count = xs.length;
  let [sumX, sumY, xx, xy, yy] = [0, 0, 0, 0, 0];
  for (let index = 0; index < count; index++) {
    const x = xs[index];
    const y = ys[index];
    sumX += x;
    sumY += y;
    xx += x * x;
    xy += x * y;
    yy += y * y;
  }
  const spread = xx - yy - (sumX * sumX - sumY * sumY) / count;
  const along = Math.atan2(2 * (xy - (sumX * sumY) / count), spread) / 2;
  const nx = -Math.sin(along);
  const ny = Math.cos(along);
  const line = { nx, ny, offset: (nx * sumX + ny * sumY) / count };
  return nx * like.nx + ny * like.ny < 0 ? reversed(line) : line;
}

/** Side `i` runs from corner `i` to the next. */
export function sidesOf(polygon: Point[]): Line[] {
  return polygon.map((corner, index) => lineThrough(corner, polygon[(index + 1) % polygon.length]));
}

export function cornersOf(sides: Line[]): Quad {
  return sides.map((side, index) => crossing(sides[(index + 3) % 4], side)) as Quad;
}

export function frameOf({ width, height }: Size): Quad {
  return [
    [0, 0],
    [width, 0],
    [width, height],
    [0, height],
  ];
}

/** Positive for a clockwise polygon. */
export function areaOf(polygon: Point[]): number {
  let twice = 0;
  for (let index = 0; index < polygon.length; index++) {
    const next = polygon[(index + 1) % polygon.length];
    twice += polygon[index][0] * next[1] - next[0] * polygon[index][1];
  }
  return twice / 2;
}

/** The part of a polygon on the inner side of a line (Sutherland and Hodgman). */
export function clip(polygon: Point[], line: Line): Point[] {
  const kept: Point[] = [];
  polygon.forEach((from, index) => {
    const to = polygon[(index + 1) % polygon.length];
    const fromDepth = depth(line, from);
    const toDepth = depth(line, to);
    if (fromDepth >= 0) kept.push(from);
    if (fromDepth * toDepth < 0) {
      const share = fromDepth / (fromDepth - toDepth);
      kept.push([from[0] + share * (to[0] - from[0]), from[1] + share * (to[1] - from[1])]);
    }
  });
  return kept;
}

/** What two convex, clockwise polygons share. */
export function overlap(a: Point[], b: Point[]): Point[] {
  return sidesOf(b).reduce(clip, a);
}

/** Intersection over union of two convex, clockwise polygons. */
export function overlapRatio(a: Point[], b: Point[]): number {
  const shared = areaOf(overlap(a, b));
  return shared / (areaOf(a) + areaOf(b) - shared);
}
