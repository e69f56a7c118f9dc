// A cover's shape, and how it stays on the same pixels when its image is turned, cropped or cut.
import { LIMITS } from '@mistake-journal/shared';
import type { Cover, ImageInfo, Point, Rect, Size } from '@mistake-journal/shared';
import { boundsOf, distance, squareToRect, transform } from './matrix';
import { inPieces, type Mapping } from './mesh';
import type { Photo } from './proportions';
import {
  WHOLE_PHOTO,
  bendsBetween,
  longEdgeOf,
  mappingBetween,
  viewOf,
  type Framing,
} from './view';

/** An area's outline is stroked too, which rounds its corners without uncovering anything. */
const AREA_ROUNDING = 0.008;

/** Round a cover as wide as its image. */
const POINTS_ACROSS_IMAGE = 48;

export type PaintedCover = Cover & { colour: string };

/** What every surface draws for a cover, in pixels: a line with round ends and joins. */
export interface CoverShape {
  path: string;
  lineWidth: number;
  isFilled: boolean;
}

/** An SVG path through points given in fractions. */
export function pathThrough(points: Point[], { width, height }: Size): string {
  const places = points.map(([x, y]) => `${(x * width).toFixed(2)} ${(y * height).toFixed(2)}`);
  // A canvas drops a line of no length, and a single tap has to leave a dot.
  return `M${places.join('L')}${new Set(places).size === 1 ? 'h0.01' : ''}`;
}

export function coverShape(cover: Cover, size: Size): CoverShape {
  const isFilled = cover.kind === 'area';
  const path = pathThrough(cover.points, size) + (isFilled ? 'Z' : '');
  return { path, isFilled, lineWidth: (isFilled ? AREA_ROUNDING : cover.width) * longEdgeOf(size) };
}

/** The most that the map stretches any direction at these points, so a stroke never thins. */
function stretchAt(points: Point[], map: Mapping, from: Size, to: Size): number {
  const inPixels = (point: Point) => transform(squareToRect(to), map(point));
  const stretches = points.flatMap(([x, y]) => {
    const origin = inPixels([x, y]);
    return [
      distance(origin, inPixels([x + 1 / from.width, y])),
      distance(origin, inPixels([x, y + 1 / from.height])),
    ];
  });
  return Math.max(...stretches);
}

/** A cover's points, with enough between them to follow a mesh. */
function pliable({ kind, points }: Cover): Point[] {
  const { width, height } = boundsOf(points);
  const wanted = Math.ceil((POINTS_ACROSS_IMAGE * Math.max(width, height)) / points.length);
  const pieces = Math.min(wanted, Math.floor(LIMITS.pointsPerCover / points.length));
  return inPieces(points, Math.max(1, pieces), kind === 'area');
}

function reachesInto(cover: Cover, size: Size): boolean {
  const reach = cover.kind === 'stroke' ? (cover.width * longEdgeOf(size)) / 2 : 0;
  const { x, y, width, height } = boundsOf(cover.points);
  const [reachX, reachY] = [reach / size.width, reach / size.height];
  return x - reachX < 1 && x + width + reachX > 0 && y - reachY < 1 && y + height + reachY > 0;
}

export type Covered = Pick<ImageInfo, 'covers' | 'coversOutside' | 'hiding'>;

/**
 * Moves covers and corrections from one image of a photo to another. One that is partly outside
 * stays whole, so its points may lie beyond 0 and 1; one wholly outside waits for a wider crop.
 */
export function carryCovers(image: Covered, photo: Photo, from: Framing, to: Framing): Covered {
  const [before, after] = [viewOf(photo, from), viewOf(photo, to)];
  const map = mappingBetween(photo, from, to);
  const bends = bendsBetween(from, to);
  const carry = <Shape extends Cover>(cover: Shape): Shape => {
    const points = (bends ? pliable(cover) : cover.points).map(map);
    if (cover.kind === 'area') return { ...cover, points };
    const pixels = cover.width * longEdgeOf(before.size);
    const stretch = stretchAt(cover.points, map, before.size, after.size);
    return { ...cover, points, width: (pixels * stretch) / longEdgeOf(after.size) };
  };
  const carried = [...image.covers, ...(image.coversOutside ?? [])].map(carry);
  const { hiding } = image;
  const inside = carried.filter((cover) => reachesInto(cover, after.size));
  const covers = inside.slice(0, LIMITS.coversPerImage);
  const outside = carried.filter((cover) => !covers.includes(cover));
  return {
    ...(hiding && { hiding: { ...hiding, corrections: hiding.corrections.map(carry) } }),
    covers,
    coversOutside: outside.length > 0 ? outside.slice(0, LIMITS.coversPerImage) : undefined,
  };
}

/** Covers drawn on a page, as they lie on a box cut from it. */
export function coversInRegion(image: Covered, page: Size, region: Rect): Covered {
  return carryCovers(image, page, WHOLE_PHOTO, { ...WHOLE_PHOTO, region });
}
