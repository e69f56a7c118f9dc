// Finds the slope of a page's text lines: the angle at which its ink falls into the sharpest rows.
import type { Pixels } from '../pixels';
import type { Steps } from '../steps';
import { GREEN, measurePaper, printDarkness } from './paper';

/** The long edge of the copy that findSkew is made for. Anything from 400 to 640 serves. */
export const SKEW_LONG_EDGE = 512;

const MAX_SKEW = 15.5;
/** The search goes further, so that a steeper page is recognised and left alone. */
const SEARCH = 18;
const COARSE_STEP = 0.75;
const FINE_STEP = 0.2;
const COARSE_POINTS = 2500;
const FINE_POINTS = 7000;
const FEWEST_POINTS = 80;
/** A smaller slope is not worth resampling the photo for. */
const STRAIGHT = 0.25;
/** How many times sharper than at a typical angle the rows must be. */
const SURE = 1.8;
/** Degrees. When the top, middle and bottom of the text differ by more, the lines fan out. */
const PARALLEL = 1.2;
const WIDEST_FAN = 9;

/** Ink pixels, measured from the centre along the supposed lines and across them. */
interface Cloud {
  along: Float32Array;
  across: Float32Array;
  radius: number;
  /** Where the first and the second third of the ink end, across the lines. */
  thirds: [number, number];
}

interface Peak {
  angle: number;
  height: number;
  isSure: boolean;
}

/**
 * The ink pixels of strokes that a level line would cross, and those that an upright one would.
 * Letters are full of both. Rules and page edges have none that count in their own direction.
 */
function* strokePixels(small: Pixels): Steps<{ level: number[]; upright: number[] }> {
  const { data, width, height } = small;
  const paper = yield* measurePaper(small, GREEN);
  const { levels, cell, columns, flip } = paper;
  const darkness = Math.max(0.1, printDarkness(small, paper) * 0.35);
  const twoRows = 8 * width;
  const level: number[] = [];
  const upright: number[] = [];
  for (let y = 2; y < height - 2; y++) {
    if (y % 32 === 0) yield;
    const row = Math.floor(y / cell) * columns;
    const rowEnd = ((y + 1) * width - 2) * 4;
    for (let column = 0, at = (y * width + 2) * 4 + GREEN; column < columns; column++) {
      const contrast = (levels[row + column] * darkness) | 0;
      const limit = levels[row + column] - contrast;
      const cellEnd = at + cell * 4 < rowEnd ? at + cell * 4 : rowEnd;
      for (; at < cellEnd; at += 4) {
        if ((data[at] ^ flip) >= limit) continue;
        const lighter = 2 * (data[at] ^ flip) + 1.5 * contrast;
        if ((data[at - 8] ^ flip) + (data[at + 8] ^ flip) > lighter) level.push(at >> 2);
        if ((data[at - twoRows] ^ flip) + (data[at + twoRows] ^ flip) > lighter)
          upright.push(at >> 2);
      }
    }
  }
  return { level, upright };
}

function cloudOf(
  pixels: number[],
  { width, height }: Pixels,
  most: number,
  isSideways: boolean,
): Cloud {
  const count = Math.min(most, pixels.length);
  const along = new Float32Array(count);
  const across = new Float32Array(count);
  for (let index = 0; index < count; index++) {
    const pixel = pixels[(((index + ((index * 0.618034) % 1)) * pixels.length) / count) | 0];
    // Spread within its pixel, or the pixel grid itself would look like level lines.
    const x = (pixel % width) + ((index * 0.754878) % 1) - width / 2;
    const y = ((pixel / width) | 0) + ((index * 0.56984) % 1) - height / 2;
    along[index] = isSideways ? y : x;
    across[index] = isSideways ? -x : y;
  }
  const sorted = across.slice().sort();
  const thirds: Cloud['thirds'] = [sorted[(count / 3) | 0], sorted[((2 * count) / 3) | 0]];
  return { along, across, radius: Math.ceil(Math.hypot(width, height) / 2) + 2, thirds };
}

/** How abruptly the amount of ink changes from row to row, in each third of the text. */
function sharpness(cloud: Cloud, degrees: number, rowHeight: number): number[] {
  const { along, across, radius, thirds } = cloud;
  // Half-rows, summed in pairs below, make the result independent of where the rows start.
  const scale = 2 / rowHeight;
  const sin = Math.sin((degrees * Math.PI) / 180) * scale;
  const cos = Math.cos((degrees * Math.PI) / 180) * scale;
  const middle = radius * scale;
  const ink = new Int32Array(Math.ceil(2 * middle) + 4);
  for (let index = 0, count = along.length; index < count; index++) {
    ink[(middle + across[index] * cos - along[index] * sin) | 0]++;
  }
  let row = 3;
  return [middle + thirds[0] * scale, middle + thirds[1] * scale, ink.length].map((end) => {
    let sum = 0;
    for (; row < end; row++) {
      const change = ink[row] + ink[row - 1] - ink[row - 2] - ink[row - 3];
      sum += change * change;
    }
    return sum;
  });
}

/** The middle of the highest peak's upper half. */
function peakOf(angles: number[], scores: number[]): Peak {
  const height = Math.max(...scores);
  const typical = [...scores].sort((a, b) => a - b)[scores.length >> 1];
  const floor = (height + typical) / 2;
  const summit = scores.indexOf(height);
  let first = summit;
  while (scores[first - 1] > floor) first--;
  let [moment, mass] = [0, 0];
  for (let index = first; scores[index] > floor; index++) {
    moment += (scores[index] - floor) * angles[index];
    mass += scores[index] - floor;
  }
  return {
    angle: mass > 0 ? moment / mass : angles[summit],
    height,
    isSure: height > SURE * typical,
  };
}

/** Tries the angles around a centre, and gives the best for the whole text and for each third. */
function* sweep(
  cloud: Cloud,
  { centre, reach, step }: { centre: number; reach: number; step: number },
  rowHeight: number,
): Steps<{ whole: Peak; thirds: Peak[] }> {
  const steps = Math.round(reach / step);
  const angles = Array.from(
    { length: 2 * steps + 1 },
    (_, index) => centre + (index - steps) * step,
  );
  const scores: number[][] = [];
  for (const angle of angles) {
    if (scores.length % 6 === 0) yield;
    scores.push(sharpness(cloud, angle, rowHeight));
  }
  return {
    whole: peakOf(
      angles,
      scores.map(([top, middle, bottom]) => top + middle + bottom),
    ),
    thirds: [0, 1, 2].map((third) =>
      peakOf(
        angles,
        scores.map((score) => score[third]),
      ),
    ),
  };
}

/** The mean slope of lines that fan out in perspective; null when they do not. */
function middleOfFan(thirds: Peak[]): number | null {
  const [top, middle, bottom] = thirds.map(({ angle }) => angle);
  const spread = Math.abs(top - bottom);
  const isInOrder = Math.abs(middle - (top + bottom) / 2) < spread / 2 + COARSE_STEP;
  if (spread < PARALLEL || spread > WIDEST_FAN || !isInOrder) return null;
  if (!thirds.every(({ isSure }) => isSure)) return null;
  const total = thirds.reduce((sum, { height }) => sum + height, 0);
  return thirds.reduce((sum, { angle, height }) => sum + (angle * height) / total, 0);
}

/** Degrees clockwise by which the text lines slope; exactly 0 when straight or unsure. */
export function* findSkew(small: Pixels): Steps<number> {
  const { level, upright } = yield* strokePixels(small);
  if (Math.min(level.length, upright.length) < FEWEST_POINTS) return 0;
  const unit = Math.max(small.width, small.height) / SKEW_LONG_EDGE;

  const wide = { centre: 0, reach: SEARCH, step: COARSE_STEP };
  const points = Math.min(COARSE_POINTS, level.length, upright.length);
  const asTaken = yield* sweep(cloudOf(level, small, points, false), wide, 3 * unit);
  const turned = yield* sweep(cloudOf(upright, small, points, true), wide, 3 * unit);
  const isSideways = turned.whole.height > 1.2 * asTaken.whole.height;
  const { whole, thirds } = isSideways ? turned : asTaken;
  if (!whole.isSure) return 0;

  let skew = middleOfFan(thirds);
  if (skew === null) {
    const dense = cloudOf(isSideways ? upright : level, small, FINE_POINTS, isSideways);
    const near = { centre: whole.angle, reach: 1.2, step: FINE_STEP };
    skew = (yield* sweep(dense, near, 1.2 * unit)).whole.angle;
  }
  const size = Math.abs(skew);
  return size < STRAIGHT || size > MAX_SKEW ? 0 : Math.round(skew * 100) / 100;
}
