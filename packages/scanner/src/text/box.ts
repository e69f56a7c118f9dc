// Boxes in pixels, and the little arithmetic that layout analysis does with them.

/** The right and bottom edges lie just outside. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const widthOf = (box: Box): number => box.right - box.left;
export const heightOf = (box: Box): number => box.bottom - box.top;
export const centreX = (box: Box): number => (box.left + box.right) / 2;
export const centreY = (box: Box): number => (box.top + box.bottom) / 2;

/** The space between two boxes along one axis; negative where they overlap. */
export const gapX = (a: Box, b: Box): number =>
  Math.max(a.left, b.left) - Math.min(a.right, b.right);
export const gapY = (a: Box, b: Box): number =>
  Math.max(a.top, b.top) - Math.min(a.bottom, b.bottom);

export function grow(box: Box, other: Box): void {
  if (other.left < box.left) box.left = other.left;
  if (other.top < box.top) box.top = other.top;
  if (other.right > box.right) box.right = other.right;
  if (other.bottom > box.bottom) box.bottom = other.bottom;
}

export function boundsOf(boxes: Box[]): Box {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const box of boxes) grow(bounds, box);
  return bounds;
}

export function holds(area: Box, box: Box): boolean {
  const x = centreX(box);
  const y = centreY(box);
  return x >= area.left && x < area.right && y >= area.top && y < area.bottom;
}
