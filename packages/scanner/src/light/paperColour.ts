// The colour of blank paper across a page, for those who even out its light without Skia.
import type { Pixels } from '../pixels';
import { runToEnd } from '../steps';
import { measureLight } from './lighting';
import { unpackSmoothly } from './packed';

/** Anything darker is a desk or a picture, and is left dark. */
const DARKEST_PAPER = 60;

/** Takes a copy about 400 pixels long. Null for light marks on a dark ground. */
export function measurePaperColour(small: Pixels): Pixels | null {
  const light = runToEnd(measureLight(small));
  return light && runToEnd(unpackSmoothly(light.paper, DARKEST_PAPER));
}
