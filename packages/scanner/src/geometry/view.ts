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
export type Framing = Pick<Recipe, 'corners' | 'skew' | 'fan' | 'rotation' | 'region'>;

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

const RADIANS = Math.PI / 180;
/** Bounds how much nearer one side of a fanning page is taken to be than its middle. */
const MOST_DEPTH = 0.2;

/** Makes lines parallel that meet in a far point. In pixels from the photo's centre. */
function unfanned({ width, height }: Size, [acrossWidth, acrossHeight]: Point): Matrix {
  const perX = (acrossHeight * RADIANS) / height;
  const perY = (-acrossWidth * RADIANS) / width;
  const depth = (Math.abs(perX) * width + Math.abs(perY) * height) / 2;
  const share = Math.min(1, MOST_DEPTH / depth);
  return [1, 0, 0, 0, 1, 0, perX * share, perY * share, 1];
}

/** The whole photo with its text lines level, on a ground large enough to keep its corners. */
function levelled(photo: Size, { skew = 0, fan = [0, 0] }: Framing): View {
  const { width, height } = photo;
  const [sin, cos] = [Math.sin(skew * RADIANS), Math.cos(skew * RADIANS)];
  const level = chain(
    squareToRect({ x: -width / 2, y: -height / 2, width, height }),
    [cos, sin, 0, -sin, cos, 0, 0, 0, 1],
    unfanned(photo, fan),
  );
  const ground = boundsOf(transformQuad(level, WHOLE_QUAD));
  return {
    size: { width: ground.width, height: ground.height },
    toPhoto: chain(squareToRect(ground), invert(level)),
  };
}

export function viewOf(photo: Photo, framing: Framing): View {
  const { corners, rotation, region } = framing;
  const page = corners ? straightened(photo, corners) : levelled(photo, framing);
  const turned = uprightSize(page.size, ORIENTATIONS[rotation]);
  const kept = region ?? { width: 1, height: 1 };
  return {
    size: { width: turned.width * kept.width, height: turned.height * kept.height },
    toPhoto: chain(squareToRect(kept), TO_STORED[ORIENTATIONS[rotation]], page.toPhoto),
  };
}

/** Whether it keeps the whole photo but straightens its text. */
export function isLevelled({ corners, skew, fan }: Framing): boolean {
  return !corners && Boolean(skew || fan);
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
