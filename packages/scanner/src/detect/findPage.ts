// Finds the corners of the page in a photo. docs/page-detection.md explains the method.
import type { Point, Quad } from '@mistake-journal/shared';
import type { Pixels } from '../pixels';
import type { Steps } from '../steps';
import { gatherEvidence } from './evidence';
import { intoFrame } from './intoFrame';
import { judge, type Verdict } from './judge';
import type { Outline } from './outlines';
import { WORKING_EDGE } from './planes';
import { refineSide } from './refine';
import type { Line } from './shapes';
import { surveyPhoto, type Survey } from './survey';
import network from './weights.json';

/** The long edge of the small copy that `findPage` reads best. */
export const DETECTION_LONG_EDGE = 2 * WORKING_EDGE;

/** A photo narrower than this, at working size, has no room for a page and its surroundings. */
const MIN_SHORT_EDGE = 24;
/** In log-odds: no crop is made that is more likely than this to lose content. */
const MAX_RISK = -1;

/** The page's corners in fractions of the photo, clockwise from top left; null keeps it whole. */
export function* findPage(small: Pixels): Steps<Quad | null> {
  const [short, long] = [small.width, small.height].sort((a, b) => a - b);
  if (short < MIN_SHORT_EDGE * Math.max(1, long / WORKING_EDGE)) return null;

  const survey = yield* surveyPhoto(small);
  const outline = yield* chooseOutline(survey);
  if (!outline) return null;

  const { width, height } = survey.planes;
  const scale = long / WORKING_EDGE;
  const corners = outline.corners.map(([x, y]): Point => [x * scale, y * scale]);
  const sides: Line[] = [];
  for (const [index, border] of outline.borders.entries()) {
    if (border.isFrame) sides.push(border);
    else {
      const side = refineSide(small, corners[index], corners[(index + 1) % 4]);
      sides.push({ ...side, offset: side.offset / scale });
    }
    yield;
  }
  const page = intoFrame(sides, survey.planes, survey.totalsIn);
  return page && (page.map(([x, y]) => [x / width, y / height]) as Quad);
}

/** The safe outline of most merit, unless the whole photo has more. */
function* chooseOutline(survey: Survey): Steps<Outline | undefined> {
  const verdicts: Verdict[] = [];
  for (const evidence of yield* gatherEvidence(survey)) {
    verdicts.push(judge(network, evidence));
    if (verdicts.length % 8 === 0) yield;
  }
  let best = 0;
  verdicts.forEach(({ merit, risk }, index) => {
    if (risk < MAX_RISK && merit > verdicts[best].merit) best = index;
  });
  return best > 0 ? survey.outlines[best] : undefined;
}
