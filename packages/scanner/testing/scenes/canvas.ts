// A small anti-aliased rasteriser, so that a scene needs no fonts and is the same everywhere.
import type { Point, Size } from '@mistake-journal/shared';

export type Rgb = [number, number, number];
export type Paint = Rgb | ((x: number, y: number) => Rgb);

export interface Brush {
  opacity?: number;
  /** The radius by which the shape's rim is blurred, in pixels. */
  blur?: number;
  /** Multiplies what is there by the paint (255 leaves it), as ink and shadows do. */
  darken?: boolean;
}

export class Canvas implements Size {
  readonly rgb: Float32Array;
  private readonly cover: Float32Array;

  constructor(
    readonly width: number,
    readonly height: number,
  ) {
    this.rgb = new Float32Array(width * height * 3);
    this.cover = new Float32Array(width * height + 2);
  }

  /** Paints the union of polygons that all turn the same way. */
  fill(polygons: Point[][], paint: Paint, { opacity = 1, blur = 0, darken }: Brush = {}): void {
    const { width, height, cover, rgb } = this;
    let [left, top, right, bottom] = [width, height, 0, 0];
    for (const polygon of polygons) {
      for (let index = 0; index < polygon.length; index++) {
        const from = polygon[index];
        this.addEdge(from, polygon[(index + 1) % polygon.length]);
        left = Math.min(left, from[0]);
        top = Math.min(top, from[1]);
        right = Math.max(right, from[0]);
        bottom = Math.max(bottom, from[1]);
      }
    }
    const radius = Math.round(blur / 2);
    const rim = 2 * radius + 2;
    left = Math.max(0, Math.floor(left) - rim);
    top = Math.max(0, Math.floor(top) - rim);
    right = Math.min(width, Math.ceil(right) + rim);
    bottom = Math.min(height, Math.ceil(bottom) + rim);
    if (top >= bottom) return;
    for (let y = top; y < bottom; y++) {
      for (let at = y * width + left, sum = 0; at < y * width + right; at++) {
        sum += cover[at];
        cover[at] = Math.min(1, Math.abs(sum));
      }
    }
    for (let pass = 0; radius > 0 && pass < 2; pass++) {
      for (let y = top; y < bottom; y++) boxBlur(cover, y * width + left, 1, right - left, radius);
      for (let x = left; x < right; x++)
        boxBlur(cover, top * width + x, width, bottom - top, radius);
    }
    const colour = Float64Array.from(typeof paint === 'function' ? [0, 0, 0] : paint);
    for (let y = top; y < bottom; y++) {
      for (let x = left, at = y * width + left; x < right; x++, at++) {
        const share = cover[at] * opacity;
        cover[at] = 0;
        if (share < 0.002) continue;
        // A texture changes little from one pixel to the next, and is the dearest part.
        if (typeof paint === 'function' && (x % 2 === 0 || share < 0.99)) {
          const next = paint(x, y);
          for (let channel = 0; channel < 3; channel++) colour[channel] = next[channel];
        }
        for (let channel = 0, to = at * 3; channel < 3; channel++, to++) {
          const goal = darken ? rgb[to] * colour[channel] * (1 / 255) : colour[channel];
          rgb[to] += (goal - rgb[to]) * share;
        }
      }
    }
  }

  /** Adds an edge's signed height to the pixels that it crosses, a third of a row at a time. */
  private addEdge(from: Point, to: Point): void {
    const { width, height, cover } = this;
    const sign = to[1] > from[1] ? 1 : -1;
    const slope = (to[0] - from[0]) / (to[1] - from[1]);
    const end = Math.min(height, Math.max(from[1], to[1])) * 3;
    for (let third = Math.max(0, Math.min(from[1], to[1])) * 3; third < end;) {
      const next = Math.min(end, Math.floor(third) + 1);
      const x = Math.max(0, from[0] + ((third + next) / 6 - from[1]) * slope);
      if (x < width) {
        const column = Math.floor(x);
        const at = Math.floor(third / 3) * width + column;
        const amount = (sign * (next - third)) / 3;
        cover[at] += amount * (1 - x + column);
        if (column + 1 < width) cover[at + 1] += amount * (x - column);
      }
      third = next;
    }
  }
}

const scratch = new Float32Array(4096);

function boxBlur(values: Float32Array, start: number, stride: number, count: number, r: number) {
  for (let index = 0; index < count; index++) scratch[index] = values[start + index * stride];
  let sum = scratch[0] * (r + 1);
  for (let index = 0; index < r; index++) sum += scratch[Math.min(count - 1, index)];
  for (let index = 0; index < count; index++) {
    sum += scratch[Math.min(count - 1, index + r)] - scratch[Math.max(0, index - r - 1)];
    values[start + index * stride] = sum / (2 * r + 1);
  }
}

export function box(left: number, top: number, right: number, bottom: number): Point[] {
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ];
}

export function oval([x, y]: Point, radiusX: number, radiusY = radiusX): Point[] {
  return Array.from({ length: 16 }, (_, index) => [
    x + radiusX * Math.cos((index * Math.PI) / 8),
    y + radiusY * Math.sin((index * Math.PI) / 8),
  ]);
}

/** A line of some thickness through the points, as one polygon for each leg. */
export function stroke(points: Point[], thickness: number): Point[][] {
  return points.slice(1).map(([x1, y1], index) => {
    const [x0, y0] = points[index];
    const scale = thickness / 2 / (Math.hypot(x1 - x0, y1 - y0) || 1);
    const [dx, dy] = [(y1 - y0) * scale, (x0 - x1) * scale];
    return [
      [x0 + dx, y0 + dy],
      [x1 + dx, y1 + dy],
      [x1 - dx, y1 - dy],
      [x0 - dx, y0 - dy],
    ];
  });
}

/** Turns a polygon about a point, then moves it. */
export function placed(polygon: Point[], about: Point, angle: number, by: Point = [0, 0]): Point[] {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return polygon.map(([x, y]) => [
    about[0] + by[0] + (x - about[0]) * cos - (y - about[1]) * sin,
    about[1] + by[1] + (x - about[0]) * sin + (y - about[1]) * cos,
  ]);
}
