// What a recipe shows of a photo, and at what size.
import {
  LIMITS,
  type Point,
  type Quad,
  type Recipe,
  type Rect,
  type Size,
} from '@mistake-journal/shared';
import {
  boundsOf,
  chain,
  invert,
  sideLengths,
  squareToQuad,
  squareToRect,
  transform,
  transformQuad,
  type Matrix,
} from './matrix';
import { TO_STORED, uprightSize } from './orientation';
import { trueRatio, type Photo } from './proportions';

/** The part of a recipe that moves pixels. */
export type Framing = Pick<Recipe, 'corners' | 'skew' | 'rotation' | 'region'>;

export const WHOLE_QUAD: Quad = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
];
export const WHOLE_PHOTO: Framing = { corners: null, rotation: 0 };

export interface View {
  /** The size at which nothing is enlarged. */
  size: Size;
  /** From fractions of the view to fractions of the photo. */
  toPhoto: Matrix;
}

/** The orientation whose correction is the same turn. */
const ORIENTATIONS = { 0: 1, 90: 6, 180: 3, 270: 8 };

function straightened(photo: Photo, corners: Quad): View {
  const inPixels = transformQuad(squareToRect(photo), corners);
  const ratio = trueRatio(inPixels, photo);
  const [top, right, bottom, left] = sideLengths(inPixels);
  const longestSide = Math.max(top, right, bottom, left);
  const finestWidth = Math.max(top, bottom, left * ratio, right * ratio);
  const width = Math.min(finestWidth, longestSide, longestSide * ratio);
  return { size: { width, height: width / ratio }, toPhoto: squareToQuad(corners) };
}

/** The whole photo turned back by its skew, on a ground large enough to keep its corners. */
function levelled(photo: Size, skew: number): View {
  const sin = Math.sin((skew * Math.PI) / 180);
  const cos = Math.cos((skew * Math.PI) / 180);
  const level = chain(squareToRect(photo), [cos, sin, 0, -sin, cos, 0, 0, 0, 1]);
  const ground = boundsOf(transformQuad(level, WHOLE_QUAD));
  return {
    size: { width: ground.width, height: ground.height },
    toPhoto: chain(squareToRect(ground), invert(level)),
  };
}

export function viewOf(photo: Photo, { corners, skew = 0, rotation, region }: Framing): View {
  const page = corners ? straightened(photo, corners) : levelled(photo, skew);
  const turned = uprightSize(page.size, ORIENTATIONS[rotation]);
  const kept = region ?? { width: 1, height: 1 };
  return {
    size: { width: turned.width * kept.width, height: turned.height * kept.height },
    toPhoto: chain(squareToRect(kept), TO_STORED[ORIENTATIONS[rotation]], page.toPhoto),
  };
}

export function longEdgeOf({ width, height }: Size): number {
  return Math.max(width, height);
}

/** Whole pixels, scaled down where the long edge is longer than given. */
export function fitWithin({ width, height }: Size, longEdge: number): Size {
  const scale = Math.min(1, longEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** The size of the image that a recipe makes. */
export function outputSize(photo: Photo, framing: Framing): Size {
  return fitWithin(viewOf(photo, framing).size, LIMITS.imageLongEdge);
}

/** From fractions of one view of a photo to fractions of another. */
export function between(from: View, to: View): Matrix {
  return chain(from.toPhoto, invert(to.toPhoto));
}

/** Where a point of one image lies in another made from the same photo, both in fractions. */
export function carryPoint(point: Point, photo: Photo, from: Framing, to: Framing): Point {
  return transform(between(viewOf(photo, from), viewOf(photo, to)), point);
}

/** The smallest box that holds the same content after a page is adjusted; null if none is left. */
export function carryRect(rect: Rect, photo: Photo, from: Framing, to: Framing): Rect | null {
  const map = chain(squareToRect(rect), between(viewOf(photo, from), viewOf(photo, to)));
  const inside = (value: number) => Math.min(1, Math.max(0, value));
  const box = boundsOf(transformQuad(map, WHOLE_QUAD).map(([x, y]) => [inside(x), inside(y)]));
  return box.width > 0 && box.height > 0 ? box : null;
}

/** The same framing a quarter turn clockwise, keeping the same part of the page. */
export function turnedClockwise<Turned extends Framing>(framing: Turned): Turned {
  const { rotation, region } = framing;
  return {
    ...framing,
    rotation: (rotation + 90) % 360,
    ...(region && {
      region: {
        x: 1 - region.y - region.height,
        y: region.x,
        width: region.height,
        height: region.width,
      },
    }),
  };
}
