// Finds the corners of the page in a photo. docs/page-detection.md explains the method.
import type { Quad } from '@mistake-journal/shared';
import type { Pixels } from '../pixels';
import type { Steps } from '../steps';
import { chooseOutline } from './choose';
import { intoFrame } from './intoFrame';
import { WORKING_EDGE } from './planes';
import { placeSides } from './placeSides';
import { surveyPhoto } from './survey';

/** The long edge of the small copy that `findPage` reads best. */
export const DETECTION_LONG_EDGE = 2 * WORKING_EDGE;

/** A photo narrower than this, at working size, has no room for a page and its surroundings. */
const MIN_SHORT_EDGE = 24;

/** The page's corners in fractions of the photo, clockwise from top left; null keeps it whole. */
export function* findPage(small: Pixels): Steps<Quad | null> {
  const [short, long] = [small.width, small.height].sort((a, b) => a - b);
  if (short < MIN_SHORT_EDGE * Math.max(1, long / WORKING_EDGE)) return null;

  const survey = yield* surveyPhoto(small);
  const outline = yield* chooseOutline(survey);
  if (!outline) return null;

  const { planes, totalsIn } = survey;
  const page = intoFrame(yield* placeSides(small, survey, outline), planes, totalsIn);
  return page && (page.map(([x, y]) => [x / planes.width, y / planes.height]) as Quad);
}
