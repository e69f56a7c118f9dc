// Whether a shot is worth taking again: its writing is blurred, or glare has washed part of it out.
import type { Pixels } from '../pixels';
import { median, quantile } from '../quantile';
import type { Steps } from '../steps';

export type ShotFault = 'blurred' | 'glare';

export const SHOT_LONG_EDGE = 1024;

const GREEN = 1;
const CELL = 16;
/** A stroke is measured against the ground this far away. */
const REACH = 6;
const FAINTEST_MARK = 0.08;
const FEWEST_MARKS = 25;
/** The share of its depth by which a crisp stroke darkens from one pixel to the next. */
const LEAST_CRISPNESS = 0.26;
const BURNT_OUT = 248;
/** Paper this light is simply white. */
const WHITE_PAPER = 232;
/** Of the photo. */
const LEAST_GLARE = 0.006;
/** How much lighter ink is under glare than elsewhere, in levels. */
const WASHED_OUT = 60;

interface Cell {
  lightest: number;
  darkest: number;
  /** Across, down and on both diagonals, where there is a stroke to judge by. */
  crispness: (number | null)[];
}

function readCell({ data, width }: Pixels, first: number): Cell {
  const stride = 4 * width;
  let [lightest, darkest, inkAt] = [0, 255, first];
  for (let row = 0; row < CELL; row += 2) {
    for (let at = first + row * stride, end = at + 4 * CELL; at < end; at += 8) {
      if (data[at] > lightest) lightest = data[at];
      if (data[at] >= darkest) continue;
      darkest = data[at];
      inkAt = at;
    }
  }
  const crispness = [4, stride, stride + 4, stride - 4].map((step) => {
    const depth = Math.min(data[inkAt - REACH * step], data[inkAt + REACH * step]) - darkest;
    if (depth < FAINTEST_MARK * lightest + 4) return null;
    let steepest = 0;
    for (let at = inkAt - REACH * step; at < inkAt + REACH * step; at += step)
      steepest = Math.max(steepest, Math.abs(data[at + step] - data[at]));
    return steepest / (lightest - darkest) / (step === 4 || step === stride ? 1 : Math.SQRT2);
  });
  return { lightest, darkest, crispness };
}

/** A shaken camera blurs one direction only. */
function isBlurred(cells: Cell[]): boolean {
  const ways = [0, 1, 2, 3].map((way) => cells.flatMap(({ crispness }) => crispness[way] ?? []));
  const judged = ways.filter(({ length }) => length >= FEWEST_MARKS);
  return judged.some((marks) => quantile(marks, 0.7) < LEAST_CRISPNESS);
}

/** Bright light alone leaves the ink dark. */
function hasGlare(cells: Cell[]): boolean {
  const marked = cells.filter(({ crispness }) => crispness.some((way) => way !== null));
  const burnt = marked.filter(({ lightest }) => lightest >= BURNT_OUT);
  const others = marked.filter(({ lightest }) => lightest < WHITE_PAPER);
  const blank = cells.filter(({ darkest }) => darkest >= BURNT_OUT);
  if (blank.length < LEAST_GLARE * cells.length || others.length < marked.length / 3) return false;
  const [under, elsewhere] = [burnt, others].map((some) =>
    median(some.map(({ darkest }) => darkest)),
  );
  return burnt.length >= FEWEST_MARKS / 4 && under > elsewhere + WASHED_OUT;
}

export function* findShotFault(photo: Pixels): Steps<ShotFault | null> {
  const cells: Cell[] = [];
  for (let y = REACH; y + CELL + REACH < photo.height; y += CELL) {
    for (let x = REACH; x + CELL + REACH < photo.width; x += CELL)
      cells.push(readCell(photo, (y * photo.width + x) * 4 + GREEN));
    yield;
  }
  if (isBlurred(cells)) return 'blurred';
  return hasGlare(cells) ? 'glare' : null;
}
