// How boxes lie to one another. All in fractions of one image.
import type { Point, Rect } from '@mistake-journal/shared';

export function holds({ x, y, width, height }: Rect, [atX, atY]: Point): boolean {
  return atX >= x && atX <= x + width && atY >= y && atY <= y + height;
}

export const centreOf = ({ x, y, width, height }: Rect): Point => [x + width / 2, y + height / 2];

export const areaOf = ({ width, height }: Rect): number => width * height;

/** How much of their widths two boxes have in common. Where they are apart, minus the gap. */
export const sharedWidth = (a: Rect, b: Rect): number =>
  Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);

export const sharedHeight = (a: Rect, b: Rect): number =>
  Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);

export const overlaps = (a: Rect, b: Rect): boolean =>
  sharedWidth(a, b) >= 0 && sharedHeight(a, b) >= 0;

/** The share of a box that lies in another. */
export const shareIn = (part: Rect, other: Rect): number =>
  overlaps(part, other) ? (sharedWidth(part, other) * sharedHeight(part, other)) / areaOf(part) : 0;

/** Whether the narrower lies mostly over or under the other. */
export const inOneColumn = (a: Rect, b: Rect): boolean =>
  sharedWidth(a, b) > Math.min(a.width, b.width) / 2;
