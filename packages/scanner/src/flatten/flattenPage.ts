// Flattens a curved page, and leaves a flat one alone. docs/flattening.md explains the method.
import type { Point, Quad, Recipe, Size } from '@mistake-journal/shared';
import {
  chain,
  distance,
  invert,
  squareToRect,
  transform,
  transformQuad,
} from '../geometry/matrix';
import { inPieces, undone } from '../geometry/mesh';
import { rayMatrix, type Photo } from '../geometry/proportions';
import { WHOLE_QUAD, insideImage, longEdgeOf, viewOf, type Framing } from '../geometry/view';
import type { Pixels } from '../pixels';
import type { Steps } from '../steps';
import { isSound, isWorthFlattening, sidesToKeep } from './decide';
import { meshOf } from './meshOf';
import { Sheet } from './Sheet';
import { FIRST_PASSES, LAST_PASSES, OUTWARD, boxOf, fitSheet, sidesOf } from './survey';

export const FLATTENING_LONG_EDGE = 1500;

/** A curled edge lies up to this share of the page beyond its straight side. */
const MARGIN = 0.14;
/** Clears the blur of an edge, and its small ripples. In long edges of the picture. */
const INSET = 0.003;
const MOST_PULL = 0.05;
const PIECES = 12;
/** Of the photo: the blur of its frame, which must not pass for an edge. */
const RIM = 0.004;

export interface FlatteningJob {
  photo: Photo;
  /** The plain scan's. */
  framing: Framing;
  /** The student chose the outline, so it may bend but not move. */
  isChosen?: boolean;
}

/** The plain scan, unturned, with what lies around it. */
export function surroundingsOf({ corners, skew, fan, crop }: Framing): Recipe {
  const margin = corners ? MARGIN : 0;
  const region = { x: -margin, y: -margin, width: 1 + 2 * margin, height: 1 + 2 * margin };
  return { corners, skew, fan, crop, rotation: 0, region, filter: 'original' };
}

/** A corner that is pulled far would leave a shape that no smooth mesh can undo. */
function nearlyInside(corner: Point): Point {
  return distance(corner, insideImage(corner)) < MOST_PULL ? insideImage(corner) : corner;
}

/** With alpha 0 beyond the photo. */
function* withPhotoMarked(picture: Pixels, toPhoto: readonly number[]): Steps<Pixels> {
  const { width, height } = picture;
  const data = picture.data.slice();
  const inner = { x: RIM, y: RIM, width: 1 - 2 * RIM, height: 1 - 2 * RIM };
  const m = chain(invert(squareToRect(picture)), toPhoto, invert(squareToRect(inner)));
  for (let y = 0.5, at = 3; y < height; y++) {
    for (let x = 0.5; x < width; x++, at += 4) {
      const depth = m[6] * x + m[7] * y + m[8];
      const across = m[0] * x + m[1] * y + m[2];
      const down = m[3] * x + m[4] * y + m[5];
      data[at] = across > 0 && down > 0 && across < depth && down < depth ? 1 : 0;
    }
    if (y % 32 < 1) yield;
  }
  return { width, height, data };
}

/** Scaled so that a unit of the picture is about a unit in space. */
function planeInSpace(photo: Photo, toPhoto: readonly number[]): number[] {
  const m = chain(toPhoto, squareToRect(photo), rayMatrix(photo));
  const unit = Math.sqrt(Math.hypot(m[0], m[3], m[6]) * Math.hypot(m[1], m[4], m[7]));
  return m.map((value) => value / unit);
}

/**
 * The framing of the whole page with its mesh, or null where the plain scan is right as it is.
 * The picture is what `surroundingsOf` shows.
 */
export function* flattenPage(picture: Pixels, job: FlatteningJob): Steps<Framing | null> {
  const { photo, framing, isChosen = false } = job;
  const around = surroundingsOf(framing);
  const view = viewOf(photo, around);
  const unit = longEdgeOf(picture);
  const size: Size = { width: picture.width / unit, height: picture.height / unit };
  const toPhoto = chain(invert(squareToRect(size)), view.toPhoto);
  const outline = transformQuad(invert(toPhoto), framing.corners ?? framing.crop ?? WHOLE_QUAD);
  // A levelled photo's frame is turned, so each of its sides stands for the whole of it.
  const plainSides = outline.map((corner, side) =>
    framing.corners
      ? inPieces([corner, outline[(side + 1) % 4]], PIECES, false)
      : inPieces(outline, PIECES),
  );

  const sheet = new Sheet(size, planeInSpace(photo, toPhoto));
  const plain = { sides: plainSides, isPage: framing.corners !== null, isChosen };
  const marked = yield* withPhotoMarked(picture, view.toPhoto);
  const rough = yield* fitSheet(marked, sheet, plain, FIRST_PASSES);
  if (!isWorthFlattening(sheet, rough, rough.traces, plain)) return null;
  const fit = yield* fitSheet(marked, sheet, plain, LAST_PASSES, rough);
  const kept = sidesToKeep(sheet, fit, plain);
  if (!isWorthFlattening(sheet, fit, kept, plain)) return null;

  const sides = sidesOf(sheet, plainSides, kept).map((place, side) =>
    kept[side] ? place - OUTWARD[side] * INSET : place,
  );
  const box = boxOf(sides);
  const toPlain = undone(sheet.flatOf);
  const inPhoto = (point: Point) =>
    transform(toPhoto, toPlain(transform(squareToRect(box), point)));
  const hasNewCorners = !isChosen && kept.some(Boolean);
  const corners = WHOLE_QUAD.map((corner) => nearlyInside(inPhoto(corner))) as Quad;
  const { skew, fan, crop, rotation } = framing;
  const page: Framing = hasNewCorners
    ? { corners, rotation: 0 }
    : {
        corners: framing.corners,
        ...(skew && { skew }),
        ...(fan && { fan }),
        ...(crop && { crop }),
        rotation: 0,
      };

  const straight = viewOf(photo, page);
  const toPage = invert(straight.toPhoto);
  // About as many pixels as the plain scan has, in the flat page's proportions.
  const scale = longEdgeOf(view.size);
  const mesh = meshOf(
    (point) => transform(toPage, inPhoto(point)),
    [(box.width * scale) / straight.size.width, (box.height * scale) / straight.size.height],
  );
  return isSound(mesh) ? { ...page, mesh, rotation } : null;
}
