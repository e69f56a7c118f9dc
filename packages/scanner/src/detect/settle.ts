// Decides where each side of the chosen outline finally runs, with an eye on the writing beside it.
import type { Point } from '@mistake-journal/shared';
import type { Pixels } from '../pixels';
import type { Steps } from '../steps';
import { CELL } from './cells';
import type { Outline } from './outlines';
import { WORKING_EDGE } from './planes';
import { refineSide } from './refine';
import { FIELD } from './regions';
import { clip, frameOf, reversed, sidesOf, type Line } from './shapes';
import type { Survey } from './survey';

/** How far beyond a side to look for more of the page's text, in working pixels. */
const LOOKOUT = 10 * CELL;
/** About a short word. */
const MAX_TEXT_BEYOND = 0.5;
/** Writing to a cell, along the inside of a side, above which there is no margin to trim. */
const MAX_WRITING_IN_MARGIN = 0.2;

/** The four sides, in working pixels. */
export function* settleSides(small: Pixels, survey: Survey, outline: Outline): Steps<Line[]> {
  const { borders } = outline;
  const scale = Math.max(small.width, small.height) / WORKING_EDGE;
  const corners = outline.corners.map(([x, y]): Point => [x * scale, y * scale]);
  const frame = frameOf(survey.planes);
  const isPartial = borders.some((border) => border.isFrame);

  const sides: Line[] = [];
  for (const [index, border] of borders.entries()) {
    yield;
    /** Totals between two depths on the side's inner side, and between its neighbours. */
    const strip = (from: number, to: number): number[] => {
      const near = { ...border, offset: border.offset + from };
      const far = reversed({ ...border, offset: border.offset + to });
      const neighbours = [borders[(index + 1) % 4], borders[(index + 3) % 4]];
      return survey.totalsIn([near, far, ...neighbours].reduce(clip, frame));
    };
    if (border.isFrame) {
      sides.push(border);
    } else if (
      isPartial &&
      Math.min(
        ...[FIELD.text, FIELD.writingOnPaper].map((field) => strip(-LOOKOUT, -CELL / 2)[field]),
      ) > MAX_TEXT_BEYOND
    ) {
      // In a photo of part of a page, a line with text beyond it may be only a fold.
      const alike = sidesOf(frame).map(({ nx, ny }) => nx * border.nx + ny * border.ny);
      sides.push(sidesOf(frame)[alike.indexOf(Math.max(...alike))]);
    } else {
      const margin = strip(CELL / 2, 2 * CELL);
      const hasMargin = margin[FIELD.writing] <= MAX_WRITING_IN_MARGIN * margin[FIELD.area];
      const side = refineSide(small, corners[index], corners[(index + 1) % 4], hasMargin);
      sides.push({ ...side, offset: side.offset / scale });
    }
  }
  return sides;
}
