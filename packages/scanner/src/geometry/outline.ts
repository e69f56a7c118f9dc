// A framing as the four corners that an editor shows on the turned photo, and back.
import type { Quad } from '@mistake-journal/shared';
import { squareToRect, transformQuad } from './matrix';
import type { Photo } from './proportions';
import {
  WHOLE_PHOTO,
  WHOLE_QUAD,
  insideImage,
  isLevelled,
  mappingBetween,
  viewOf,
  type Framing,
} from './view';

/** In degrees: sides that slope this little against the text were put along it. */
const ALONG_TEXT = 1.5;

const shifted = (quad: Quad, places: number) =>
  quad.map((_, at) => insideImage(quad[(at + places) % 4])) as Quad;

/** In fractions of the photo as the framing turns it, from the result's top left corner. */
export function outlineOf(photo: Photo, framing: Framing): Quad {
  const { corners, crop = WHOLE_QUAD, rotation, region } = framing;
  const turned = { corners: null, rotation };
  if (region) return shifted(WHOLE_QUAD.map(mappingBetween(photo, framing, turned)) as Quad, 0);
  const shown = (corners ?? crop).map(mappingBetween(photo, WHOLE_PHOTO, turned));
  return shifted(shown as Quad, 4 - rotation / 90);
}

/** Whether every corner was moved, onto a page: then the corners level the text themselves. */
function followsText(corners: Quad, photo: Photo, skew: number): boolean {
  if (corners.some((corner) => corner.every((value) => value === 0 || value === 1))) return false;
  const [a, b, c, d] = transformQuad(squareToRect(photo), corners);
  const across = [b[0] - a[0] + c[0] - d[0], b[1] - a[1] + c[1] - d[1]];
  const slope = (Math.atan2(across[1], across[0]) * 180) / Math.PI;
  const isUpright = a[1] === b[1] && c[1] === d[1];
  return !isUpright && Math.abs(slope - skew) < Math.max(ALONG_TEXT, Math.abs(skew) / 2);
}

/** The framing after its outline was moved. A levelled photo stays level; a mesh no longer fits. */
export function framingOfOutline(photo: Photo, outline: Quad, before: Framing): Framing {
  const { rotation, skew = 0, fan } = before;
  const upright = transformQuad(viewOf(photo, { corners: null, rotation }).toPhoto, outline);
  const corners = shifted(upright, rotation / 90);
  return isLevelled(before) && !followsText(corners, photo, skew)
    ? { corners: null, crop: corners, skew, ...(fan && { fan }), rotation }
    : { corners, rotation };
}
