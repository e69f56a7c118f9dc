// Decides where each side of the chosen outline finally runs, with an eye on the writing beside it.
import type { Point } from '@mistake-journal/shared';
import type { Pixels } from '../pixels';
import type { Steps } from '../steps';
import { ALONG, meanAlong, type Border } from './borders';
import { CELL } from './cells';
import type { Outline } from './outlines';
import { WORKING_EDGE } from './planes';
import { refineSide } from './refine';
import { FIELD } from './regions';
import { clip, depth, frameOf, reversed, sidesOf, type Line } from './shapes';
import type { Survey } from './survey';

/** How far beyond a side to look for more of the page's text, in working pixels. */
const LOOKOUT = 10 * CELL;
const EVERYTHING = 2 * WORKING_EDGE;
/** A share of the photo too small to risk a heading on a banner, or an answer at the very edge. */
const THIN_STRIP = 0.06;
/** About a short word. */
const A_WORD = 0.5;
/** With less likeness to the paper than this, what looks like text is a pattern on the desk. */
const MIN_PAPER_BEYOND = 0.12;
/** Likeness to the paper, just beyond a side, above which the page may well go on. */
const PAPER_GOES_ON = 0.6;
/** Writing to a cell, along the inside of a side, above which there is no margin to trim. */
const MAX_WRITING_IN_MARGIN = 0.2;
/** The share of a side along which a step or a band shows, where the paper really ends. */
const AN_EDGE = 0.45;
/** Writing to a cell, on both flanks of a side, where it runs through text. */
const THROUGH_WRITING = 0.1;
/** The cosine of the angle within which a line may stand in for a side. */
const ALIKE = 0.9;

/** The four sides, in working pixels; the frame's stand in for those that might cut off text. */
export function* placeSides(small: Pixels, survey: Survey, outline: Outline): Steps<Line[]> {
  const { borders } = outline;
  const frame = frameOf(survey.planes);
  const sides: Line[] = [...borders];
  /** Totals between two depths on a side's inner side, and between its neighbours. */
  const strip = (index: number, from: number, to: number): number[] => {
    const side = sides[index];
    const near = { ...side, offset: side.offset + from };
    const far = reversed({ ...side, offset: side.offset + to });
    const neighbours = [sides[(index + 1) % 4], sides[(index + 3) % 4]];
    return survey.totalsIn([near, far, ...neighbours].reduce(clip, frame));
  };
  const paperGoesOn = (index: number): boolean => {
    const beyond = strip(index, -4 * CELL, -CELL);
    return beyond[FIELD.paper] > PAPER_GOES_ON * beyond[FIELD.area];
  };
  const hasTextBeyond = (index: number): boolean => {
    // Past a fold, the next question may come only after a blank space for the answer.
    const beyond = strip(index, paperGoesOn(index) ? -EVERYTHING : -LOOKOUT, -CELL / 2);
    return (
      beyond[FIELD.paper] > MIN_PAPER_BEYOND * beyond[FIELD.area] &&
      Math.min(beyond[FIELD.text], beyond[FIELD.writingOnPaper]) > A_WORD
    );
  };
  const risksMoreThanItTrims = (index: number): boolean =>
    strip(index, -EVERYTHING, 0)[FIELD.area] < THIN_STRIP * survey.totalsIn(frame)[FIELD.area] &&
    strip(index, -EVERYTHING, 2 * CELL)[FIELD.writing] > A_WORD;

  let real = [0, 1, 2, 3].filter((index) => !borders[index].isFrame);
  const isPartial = real.length < 4;
  // A box with paper all round it and text outside is a table or a figure.
  if (!isPartial && real.every(paperGoesOn) && real.some(hasTextBeyond)) return sidesOf(frame);

  // Round a whole page, text beyond a side may be the facing page's. Text across it is not.
  for (const index of isPartial ? [] : real) {
    const ends: Ends = [outline.corners[index], outline.corners[(index + 1) % 4]];
    const cutsText = (): boolean => paperGoesOn(index) && hasTextBeyond(index);
    const isCrossed = meanAlong(borders[index], ...ends, ALONG.crossed) > THROUGH_WRITING;
    if (!isCrossed || isEdge(borders[index], ends) || !cutsText()) continue;
    const wider = edgesBeyond(survey, borders[index], ends);
    for (const side of [...wider, mostAlike(sidesOf(frame), borders[index])]) {
      sides[index] = side;
      if (!cutsText()) break;
    }
    real = real.filter((other) => other !== index);
  }

  // In a photo of part of a page, a line with text beyond it may be only a fold. When it gives
  // way its neighbours grow longer, so they are looked at again.
  while (isPartial) {
    yield;
    const doubtful = real.find((index) => hasTextBeyond(index) || risksMoreThanItTrims(index));
    if (doubtful === undefined) break;
    sides[doubtful] = mostAlike(sidesOf(frame), borders[doubtful]);
    real = real.filter((index) => index !== doubtful);
  }

  const scale = Math.max(small.width, small.height) / WORKING_EDGE;
  const corners = outline.corners.map(([x, y]): Point => [x * scale, y * scale]);
  for (const index of real) {
    yield;
    const margin = strip(index, CELL / 2, 2 * CELL);
    // Part of a page is mostly a marked one, where a single word may touch the edge.
    const allowed = isPartial ? A_WORD : MAX_WRITING_IN_MARGIN * margin[FIELD.area];
    const hasMargin = margin[FIELD.writing] <= allowed;
    const side = refineSide(small, corners[index], corners[(index + 1) % 4], hasMargin);
    sides[index] = { ...side, offset: side.offset / scale };
  }
  return sides;
}

type Ends = readonly [Point, Point];

function isEdge(border: Border, ends: Ends): boolean {
  return [ALONG.step, ALONG.band].some((kind) => meanAlong(border, ...ends, kind) > AN_EDGE);
}

/** Those that run alongside a side and further out, the nearest first. */
function edgesBeyond({ outlines }: Survey, side: Line, ends: Ends): Line[] {
  const gapTo = (line: Line): number => Math.min(...ends.map((end) => depth(line, end)));
  return [...new Set(outlines.flatMap(({ borders }) => borders))]
    .filter((other) => other.nx * side.nx + other.ny * side.ny > ALIKE && gapTo(other) > CELL)
    .filter((other) => meanAlong(other, ...ends, ALONG.step) > AN_EDGE)
    .sort((a, b) => gapTo(a) - gapTo(b));
}

function mostAlike(lines: Line[], { nx, ny }: Line): Line {
  const alike = lines.map((line) => line.nx * nx + line.ny * ny);
  return lines[alike.indexOf(Math.max(...alike))];
}
