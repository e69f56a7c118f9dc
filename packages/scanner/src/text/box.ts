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

/** The value below which the given share of the items' weight lies; 0 when there are none. */
export function quantile<Item>(
  items: Item[],
  share: number,
  valueOf: (item: Item) => number,
  weightOf: (item: Item) => number = () => 1,
): number {
  const sorted = items
    .map((item) => ({ value: valueOf(item), weight: weightOf(item) }))
    .sort((a, b) => a.value - b.value);
  let remaining = share * sorted.reduce((sum, { weight }) => sum + weight, 0);
  return sorted.find(({ weight }) => (remaining -= weight) <= 0)?.value ?? 0;
}
