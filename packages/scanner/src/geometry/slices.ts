// Cuts a screenshot that is too long to stay readable at 2000 px into overlapping parts.
import { LIMITS, type Rect, type Size } from '@mistake-journal/shared';

/** Longer than any phone's screen or photo. */
const LONGEST_WHOLE_RATIO = 2.6;
/** A phone's text is still readable at this width. */
const READABLE_WIDTH = 800;
/** Of a part's width: several lines of text. */
const OVERLAP = 0.15;

/** The parts in pixels, from the top; none where the image can stay whole. */
export function slicesOf({ width, height }: Size): Rect[] {
  const tallest = Math.floor(LIMITS.imageLongEdge * Math.max(1, width / READABLE_WIDTH));
  if (height / width <= LONGEST_WHOLE_RATIO || height <= tallest * (1 + OVERLAP)) return [];
  const overlap = Math.round(Math.max(width, READABLE_WIDTH) * OVERLAP);
  const count = Math.ceil((height - overlap) / (tallest - overlap));
  const sliceHeight = Math.ceil((height - overlap) / count) + overlap;
  return Array.from({ length: count }, (_, index) => ({
    x: 0,
    y: Math.round((index * (height - sliceHeight)) / (count - 1)),
    width,
    height: sliceHeight,
  }));
}
