// Finds the corners of the page in a photo.
import type { Quad } from '@mistake-journal/shared';
import type { Pixels } from '../pixels';
import type { Steps } from '../steps';
import { eachRowInside } from './cells';
import { WORKING_EDGE } from './planes';
import { surveyPhoto } from './survey';

/** The long edge of the small copy that `findPage` reads best. */
export const DETECTION_LONG_EDGE = 2 * WORKING_EDGE;

/** The page's corners in fractions of the photo, clockwise from top left; null keeps it whole. */
export function* findPage(small: Pixels): Steps<Quad | null> {
  const { planes, cells, outlines } = yield* surveyPhoto(small);
  const onPaper = cells.writing.map((amount, cell) => amount * cells.paper[cell]);
  const total = onPaper.reduce((sum, amount) => sum + amount, 0);
  const page = outlines.find(({ corners }) => {
    let kept = 0;
    eachRowInside(corners, cells, (row, from, to) => {
      for (let column = from; column < to; column++) kept += onPaper[row * cells.columns + column];
    });
    return kept > 0.95 * total;
  });
  if (!page) return null;
  const downward = page.borders.map((border) => border.ny);
  const top = downward.indexOf(Math.max(...downward));
  const within = (share: number): number => Math.min(1, Math.max(0, share));
  return page.corners.map((_, index) => {
    const [x, y] = page.corners[(top + index) % 4];
    return [within(x / planes.width), within(y / planes.height)];
  }) as Quad;
}
