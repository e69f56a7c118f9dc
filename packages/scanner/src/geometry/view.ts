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
import { bendOf, inPieces, undone, type Mapping } from './mesh';
import { TO_STORED, uprightSize } from './orientation';
import { trueRatio, type Photo } from './proportions';

/** The part of a recipe that moves pixels. */
export type Framing = Pick<
  Recipe,
  'corners' | 'skew' | 'fan' | 'crop' | 'mesh' | 'rotation' | 'region'
>;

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
  /** From fractions of the view to fractions of the photo, after `bend`. */
  toPhoto: Matrix;
  /** For a flattened page: where a point of the view would lie without the mesh. */
  bend?: Mapping;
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

/** The photo or its crop with the text lines level, on a ground large enough to keep its corners. */
function levelled(photo: Size, { skew = 0, fan = [0, 0], crop = WHOLE_QUAD }: Framing): View {
  const { width, height } = photo;
  const [sin, cos] = [Math.sin(skew * RADIANS), Math.cos(skew * RADIANS)];
  const level = chain(
    squareToRect({ x: -width / 2, y: -height / 2, width, height }),
    [cos, sin, 0, -sin, cos, 0, 0, 0, 1],
    unfanned(photo, fan),
  );
  const ground = boundsOf(transformQuad(level, crop));
  return {
    size: { width: ground.width, height: ground.height },
    toPhoto: chain(squareToRect(ground), invert(level)),
  };
}

export function viewOf(photo: Photo, framing: Framing): View {
  const { corners, mesh, rotation, region } = framing;
  const page = corners ? straightened(photo, corners) : levelled(photo, framing);
  const [wider, taller] = mesh?.stretch ?? [1, 1];
  const flat = { width: page.size.width * wider, height: page.size.height * taller };
  const turned = uprightSize(flat, ORIENTATIONS[rotation]);
  const kept = region ?? { width: 1, height: 1 };
  const size = { width: turned.width * kept.width, height: turned.height * kept.height };
  const toPage = chain(squareToRect(kept), TO_STORED[ORIENTATIONS[rotation]]);
  const toPhoto = chain(toPage, page.toPhoto);
  if (!mesh) return { size, toPhoto };
  const [onPage, toView] = [bendOf(mesh), invert(toPage)];
  return { size, toPhoto, bend: (point) => transform(toView, onPage(transform(toPage, point))) };
}

/** Whether it straightens the text of a photo that shows no page. */
export function isLevelled({ corners, skew, fan }: Framing): boolean {
  return !corners && Boolean(skew || fan);
}

/** What moves pixels, and nothing else, of a recipe's whole page before it is turned. */
export function pageOf({ corners, skew, fan, crop, mesh }: Framing): Framing {
  return { corners, skew, fan, crop, mesh, rotation: 0 };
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

/** Whether straight lines bend on the way from one image to the other. */
export function bendsBetween(from: Framing, to: Framing): boolean {
  return (
    Boolean(from.mesh ?? to.mesh) && JSON.stringify(pageOf(from)) !== JSON.stringify(pageOf(to))
  );
}

/** From fractions of one image to fractions of another made from the same photo. */
export function mappingBetween(photo: Photo, from: Framing, to: Framing): Mapping {
  const [before, after] = [viewOf(photo, from), viewOf(photo, to)];
  const map = chain(before.toPhoto, invert(after.toPhoto));
  if (!bendsBetween(from, to)) return (point) => transform(map, point);
  const unbend = after.bend && undone(after.bend);
  return (point) => {
    const plain = transform(map, before.bend?.(point) ?? point);
    return unbend?.(plain) ?? plain;
  };
}

/** Where a point of one image lies in another made from the same photo, both in fractions. */
export function carryPoint(point: Point, photo: Photo, from: Framing, to: Framing): Point {
  return mappingBetween(photo, from, to)(point);
}

/** Enough for the side of a whole page to follow a mesh to about a pixel. */
export const PIECES_PER_SIDE = 24;

/** A polygon as it lies in another image, with more points where its sides bend. */
export function carryOutline(outline: Point[], photo: Photo, from: Framing, to: Framing): Point[] {
  const pieces = bendsBetween(from, to) ? PIECES_PER_SIDE : 1;
  return inPieces(outline, pieces).map(mappingBetween(photo, from, to));
}

/** The smallest box that holds the same content after a page is adjusted; null if none is left. */
export function carryRect(rect: Rect, photo: Photo, from: Framing, to: Framing): Rect | null {
  const outline = carryOutline(transformQuad(squareToRect(rect), WHOLE_QUAD), photo, from, to);
  const box = boundsOf(outline.map(insideImage));
  return box.width > 0 && box.height > 0 ? box : null;
}

export function insideImage([x, y]: Point): Point {
  return [Math.min(1, Math.max(0, x)), Math.min(1, Math.max(0, y))];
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
