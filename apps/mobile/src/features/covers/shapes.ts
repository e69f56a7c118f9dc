// The boxes and covers on one image, and the ways to change them. All in fractions of the image.
import { boundsOf } from '@mistake-journal/scanner';
import { LIMITS, type Cover, type Point, type Rect } from '@mistake-journal/shared';
import { centreOf, holds, overlaps } from './rects';

export interface Frame {
  id: string;
  rect: Rect;
}

export interface Markup {
  covers: Cover[];
  frames: Frame[];
}

export type Target = { kind: 'frame'; id: string } | { kind: 'cover'; index: number };

/** Moves a shape, or the corner at its top left or its bottom right. */
export type Pull = 'whole' | 'start' | 'end';

export const WHOLE_IMAGE: Rect = { x: 0, y: 0, width: 1, height: 1 };

/** A fifth of a pixel in a saved image; more digits would only make records longer. */
const PRECISION = 10_000;
const SMALLEST = 0.01;

const within = (value: number, low: number, high: number): number =>
  Math.min(Math.max(value, low), high);

export const rounded = ([x, y]: Point): Point => [
  Math.round(x * PRECISION) / PRECISION,
  Math.round(y * PRECISION) / PRECISION,
];

export const onImage = ([x, y]: Point): Point => rounded([within(x, 0, 1), within(y, 0, 1)]);

export function areaOver({ x, y, width, height }: Rect): Cover {
  const [right, bottom] = [x + width, y + height];
  const corners: Point[] = [
    [x, y],
    [right, y],
    [right, bottom],
    [x, bottom],
  ];
  return { kind: 'area', points: corners.map(rounded) };
}

/** Where an answer is usually written: the lower part of a question. */
export function coverInside({ x, y, width, height }: Rect): Cover {
  return areaOver({
    x: x + width * 0.1,
    y: y + height * 0.55,
    width: width * 0.8,
    height: height * 0.35,
  });
}

export function strokeAlong(path: readonly Point[], width: number): Cover {
  const step = Math.ceil(path.length / (LIMITS.pointsPerCover - 1));
  const kept = path.filter((_, index) => index % step === 0 || index === path.length - 1);
  return { kind: 'stroke', points: kept.map(onImage), width };
}

export function rectOf({ covers, frames }: Markup, target: Target): Rect | undefined {
  if (target.kind === 'frame') return frames.find(({ id }) => id === target.id)?.rect;
  return covers[target.index] && boundsOf(covers[target.index].points);
}

/** One axis of a pull. A shape stays on the image, unless a crop has left it over the edge. */
function pulledSpan(start: number, length: number, pull: Pull, by: number): [number, number] {
  const [back, forward] = [Math.min(0, -start), Math.max(0, 1 - start - length)];
  const slack = Math.max(0, length - SMALLEST);
  if (pull === 'whole') return [start + within(by, back, forward), length];
  if (pull === 'end') return [start, length + within(by, -slack, forward)];
  const moved = within(by, back, slack);
  return [start + moved, length - moved];
}

export function pulled(markup: Markup, target: Target, pull: Pull, [byX, byY]: Point): Markup {
  const from = rectOf(markup, target);
  if (!from) return markup;
  const [x, width] = pulledSpan(from.x, from.width, pull, byX);
  const [y, height] = pulledSpan(from.y, from.height, pull, byY);
  if (target.kind === 'frame') {
    const frame = { id: target.id, rect: { x, y, width, height } };
    return { ...markup, frames: markup.frames.map((old) => (old.id === frame.id ? frame : old)) };
  }
  // A level or upright stroke has no extent along one axis.
  const carry = ([atX, atY]: Point): Point =>
    rounded([
      x + (from.width && ((atX - from.x) * width) / from.width),
      y + (from.height && ((atY - from.y) * height) / from.height),
    ]);
  const covers = markup.covers.map((cover, index) =>
    index === target.index ? { ...cover, points: cover.points.map(carry) } : cover,
  );
  return { ...markup, covers };
}

/** A box takes with it the covers that lie in no other box. */
export function without(markup: Markup, target: Target): Markup {
  if (target.kind === 'cover') {
    return { ...markup, covers: markup.covers.filter((_, index) => index !== target.index) };
  }
  const removed = rectOf(markup, target);
  const frames = markup.frames.filter(({ id }) => id !== target.id);
  const covers = markup.covers.filter(({ points }) => {
    const bounds = boundsOf(points);
    const isInside = removed && holds(removed, centreOf(bounds));
    return !isInside || frames.some(({ rect }) => overlaps(rect, bounds));
  });
  return { frames, covers: covers.length < markup.covers.length ? covers : markup.covers };
}
