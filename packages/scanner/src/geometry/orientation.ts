// The eight ways in which a picture can lie, numbered as in EXIF.
import type { Size } from '@mistake-journal/shared';
import { IDENTITY, type Matrix } from './matrix';

/** From fractions of the upright picture to fractions of the picture as it lies. */
export const TO_STORED: Record<number, Matrix> = {
  1: IDENTITY,
  2: [-1, 0, 1, 0, 1, 0, 0, 0, 1],
  3: [-1, 0, 1, 0, -1, 1, 0, 0, 1],
  4: [1, 0, 0, 0, -1, 1, 0, 0, 1],
  5: [0, 1, 0, 1, 0, 0, 0, 0, 1],
  6: [0, 1, 0, -1, 0, 1, 0, 0, 1],
  7: [0, -1, 1, -1, 0, 1, 0, 0, 1],
  8: [0, -1, 1, 1, 0, 0, 0, 0, 1],
};

export function uprightSize({ width, height }: Size, orientation: number): Size {
  return orientation > 4 ? { width: height, height: width } : { width, height };
}
