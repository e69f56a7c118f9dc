// A framing as the four corners that an editor shows on the turned photo, and back.
import type { Point, Quad } from '@mistake-journal/shared';
import { transformQuad } from './matrix';
import type { Photo } from './proportions';
import { WHOLE_QUAD, between, viewOf, type Framing } from './view';

const insidePhoto = (quad: Quad) =>
  quad.map(
    (corner): Point => corner.map((value) => Math.min(1, Math.max(0, value))) as Point,
  ) as Quad;

/** In fractions of the photo as the framing turns it, from the result's top left corner. */
export function outlineOf(photo: Photo, framing: Framing): Quad {
  const turnedPhoto = viewOf(photo, { corners: null, rotation: framing.rotation });
  if (!framing.corners && !framing.region) return WHOLE_QUAD;
  return insidePhoto(transformQuad(between(viewOf(photo, framing), turnedPhoto), WHOLE_QUAD));
}

/** The framing whose outline this is. */
export function framingOfOutline(
  photo: Photo,
  outline: Quad,
  rotation: Framing['rotation'],
): Framing {
  const corners = transformQuad(viewOf(photo, { corners: null, rotation }).toPhoto, outline);
  const turns = rotation / 90;
  return {
    corners: insidePhoto(corners.map((_, at) => corners[(at + turns) % 4]) as Quad),
    rotation,
  };
}
