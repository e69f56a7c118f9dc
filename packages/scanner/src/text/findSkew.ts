// Finds the slope of a page's text lines, and how it changes where perspective fans them out.
import type { Pixels } from '../pixels';
import type { Steps } from '../steps';
import {
  cloudOf,
  beyondGutter,
  columnsApart,
  strokePixels,
  sweep,
  unfanned,
  type Cloud,
  type Peak,
} from './strokeCloud';

/** The long edge of the copy that findSkew is made for. Anything from 400 to 640 serves. */
export const SKEW_LONG_EDGE = 512;

export interface Skew {
  /** Degrees clockwise by which the lines slope at the centre; exactly 0 when straight or unsure. */
  skew: number;
  /** The degrees by which the slope grows across the width and down the height; only when sure. */
  fan?: [number, number];
}

/** Angles are in degrees. */
const MAX_SKEW = 45;
/** With the same search on the sideways page, it covers every angle. */
const WIDE_SEARCH = { centre: 0, reach: 48, step: 1 };
/** A smaller slope is not worth resampling the photo for. */
const STRAIGHT = 0.25;
/** When the top and the bottom third of the text differ by more, the lines may fan out. */
const PARALLEL = 0.9;
const WIDEST_FAN = 24;

const COARSE_POINTS = 2500;
const FINE_POINTS = 6000;
const FEWEST_POINTS = 80;
const CLEAR = 1.8;
/** Undoing a fan bends the photo, so it takes clearer rows, which it must make sharper still. */
const CLEAR_FAN = 2.3;
const FAN_GAIN = 1.15;

const toHundredths = (degrees: number): number => Math.round(degrees * 100) / 100;

function levelling(degrees: number): Skew {
  const size = Math.abs(degrees);
  return { skew: size < STRAIGHT ? 0 : toHundredths(degrees - 90 * Math.round(degrees / 90)) };
}

/** Whether the slope changes steadily from the first third of the text to the last. */
function fansOut(thirds: Peak[]): boolean {
  const [top, middle, bottom] = thirds.map(({ angle }) => angle);
  const spread = Math.abs(top - bottom);
  const isInOrder = Math.abs(middle - (top + bottom) / 2) < spread / 2 + WIDE_SEARCH.step;
  return (
    spread > PARALLEL &&
    spread < WIDEST_FAN &&
    isInOrder &&
    thirds.every(({ clarity }) => clarity > CLEAR_FAN)
  );
}

/** The slope of the middle line and its growth for each pixel across, which give the sharpest rows. */
function* fitFan(
  cloud: Cloud,
  gutter: Uint8Array | null,
  [top, middle, bottom]: Peak[],
  rowHeight: number,
): Steps<Peak & { rate: number }> {
  const guess = (bottom.angle - top.angle) / (cloud.sixths[4] - cloud.sixths[0]);
  const near = { centre: (top.angle + 2 * middle.angle + bottom.angle) / 4, reach: 0.8, step: 0.4 };
  let best = { ...middle, height: 0, rate: 0 };
  if (Math.abs(guess) * cloud.radius > 2 * WIDEST_FAN) return best;
  for (const rate of [0.7, 0.85, 1, 1.2].map((share) => share * guess)) {
    const { whole } = yield* sweep(
      columnsApart(unfanned(cloud, near.centre, rate), gutter),
      near,
      rowHeight,
    );
    if (whole.height > best.height) best = { ...whole, rate };
  }
  return best;
}

export function* findSkew(small: Pixels): Steps<Skew> {
  const { level, upright } = yield* strokePixels(small);
  const points = Math.min(COARSE_POINTS, level.length, upright.length);
  if (points < FEWEST_POINTS) return { skew: 0 };
  const unit = Math.max(small.width, small.height) / SKEW_LONG_EDGE;

  const asTaken = yield* sweep(cloudOf(level, small, points, false), WIDE_SEARCH, 3 * unit);
  const turned = yield* sweep(cloudOf(upright, small, points, true), WIDE_SEARCH, 3 * unit);
  const isSideways = turned.whole.height > 1.2 * asTaken.whole.height;
  const { whole, thirds } = isSideways ? turned : asTaken;
  if (whole.clarity < CLEAR) return { skew: 0 };

  const cloud = cloudOf(isSideways ? upright : level, small, FINE_POINTS, isSideways);
  const near = { centre: whole.angle, reach: 1.4, step: 0.2 };
  const gutter = beyondGutter(cloud, whole.angle);
  const fine = yield* sweep(columnsApart(cloud, gutter), near, 1.3 * unit);
  if (fansOut(thirds)) {
    const { angle, rate, height } = yield* fitFan(cloud, gutter, thirds, 1.3 * unit);
    const gain = height / fine.whole.height;
    const skew = toHundredths(angle - rate * cloud.sixths[2]);
    const fan = toHundredths(rate * (isSideways ? -small.width : small.height));

    if (gain > FAN_GAIN && Math.abs(fan) <= WIDEST_FAN && Math.abs(skew) <= MAX_SKEW) {
      return { skew, fan: isSideways ? [fan, 0] : [0, fan] };
    }
    if (gain > 1.05) return levelling(angle);
  }

  // Where one third is far clearer than the others, it holds the print and they hold handwriting.
  const print = thirds.findIndex((third) =>
    thirds.every((other) => other === third || third.clarity > 2 * other.clarity),
  );
  const { angle } = gutter || print < 0 ? fine.whole : fine.thirds[print];
  return levelling(angle);
}
