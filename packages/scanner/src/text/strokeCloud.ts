// The strokes of a page as a cloud of points, and the angle at which they fall into sharp rows.
import type { Pixels } from '../pixels';
import { median, quantiles } from '../quantile';
import type { Steps } from '../steps';
import { GREEN, measurePaper, printDarkness } from './paper';

const RADIANS = Math.PI / 180;

/** Ink pixels, measured from the centre along the supposed lines and across them. */
export interface Cloud {
  along: Float32Array;
  across: Float32Array;
  radius: number;
  /** The five places across the lines that divide the ink into sixths. */
  sixths: number[];
}

export interface Peak {
  angle: number;
  height: number;
  /** How many times sharper the rows are than at a typical angle. */
  clarity: number;
}

/**
 * The ink pixels of strokes that a level line would cross, and those that an upright one would.
 * Letters are full of both. Rules and page edges have none that count in their own direction.
 */
export function* strokePixels(small: Pixels): Steps<{ level: number[]; upright: number[] }> {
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

export function cloudOf(
  pixels: number[],
  { width, height }: Pixels,
  most: number,
  isSideways: boolean,
): Cloud {
  const count = Math.min(most, pixels.length);
  const along = new Float32Array(count);
  const across = new Float32Array(count);
  let state = 1;
  const scatter = (): number => (state = (state * 16807) % 2147483647) / 2147483647;
  for (let index = 0; index < count; index++) {
    const pixel = pixels[(((index + scatter()) * pixels.length) / count) | 0];
    const x = (pixel % width) + 0.5 - width / 2;
    const y = ((pixel / width) | 0) + 0.5 - height / 2;
    along[index] = isSideways ? y : x;
    // Spread within its pixel, or the pixel grid itself would look like level lines.
    across[index] = (isSideways ? -x : y) + ((index * 0.618034) % 1) - 0.5;
  }
  const some = across.filter((_, index) => index % 8 === 0);
  const sixths = quantiles(some, [1 / 6, 2 / 6, 3 / 6, 4 / 6, 5 / 6]);
  return { along, across, radius: Math.ceil(0.7 * Math.hypot(width, height)), sixths };
}

/** The cloud with lines made parallel whose slope grew by `rate` degrees for each pixel across. */
export function unfanned(cloud: Cloud, degrees: number, rate: number): Cloud {
  const { along, sixths } = cloud;
  const [slope, spread] = [Math.tan(degrees * RADIANS), rate * RADIANS];
  const across = new Float32Array(along.length);
  for (let index = 0, count = along.length; index < count; index++) {
    const middleLine = sixths[2] + slope * along[index];
    across[index] = middleLine + (cloud.across[index] - middleLine) / (1 + spread * along[index]);
  }
  return { ...cloud, across };
}

/** Which points lie beyond an empty strip down the middle of the text; null without such a strip. */
export function beyondGutter({ along, across, radius }: Cloud, degrees: number): Uint8Array | null {
  const count = along.length;
  const slope = Math.tan(degrees * RADIANS);
  const stripWidth = radius / 200;
  const strips = new Int32Array(400);
  const stripOf = new Int16Array(count);
  for (let index = 0; index < count; index++) {
    stripOf[index] = (along[index] + slope * across[index] + radius) / stripWidth;
    strips[stripOf[index]]++;
  }
  const usual = count / strips.filter(Boolean).length;
  let [gutter, least] = [0, 0.25 * usual];
  for (let strip = 1, before = 0; strip < 399 && before < 0.85 * count; before += strips[strip++]) {
    const ink = strips[strip] + strips[strip + 1];
    if (before > 0.15 * count && ink < least) [gutter, least] = [strip, ink];
  }
  return gutter > 0 ? Uint8Array.from(stripOf, (strip) => Number(strip > gutter)) : null;
}

/** The cloud with its columns moved apart, so that one's lines cannot line up with the other's. */
export function columnsApart(cloud: Cloud, beyond: Uint8Array | null): Cloud {
  if (!beyond) return cloud;
  const across = cloud.across.map(
    (value, index) => value + (beyond[index] - 0.5) * 1.5 * cloud.radius,
  );
  return { ...cloud, across, radius: 1.75 * cloud.radius };
}

/** How abruptly the amount of ink changes from row to row, in each third of the text. */
function sharpness(cloud: Cloud, degrees: number, rowHeight: number): number[] {
  const { along, across, radius, sixths } = cloud;
  // Half-rows, summed in pairs below, make the result independent of where the rows start.
  const scale = 2 / rowHeight;
  const sin = Math.sin(degrees * RADIANS) * scale;
  const cos = Math.cos(degrees * RADIANS) * scale;
  const middle = radius * scale;
  const ink = new Int32Array(Math.ceil(2 * middle) + 4);
  for (let index = 0, count = along.length; index < count; index++) {
    ink[(middle + across[index] * cos - along[index] * sin) | 0]++;
  }
  let row = 3;
  return [middle + sixths[1] * scale, middle + sixths[3] * scale, ink.length].map((end) => {
    let sum = 0;
    for (; row < end; row++) {
      const change = ink[row] + ink[row - 1] - ink[row - 2] - ink[row - 3];
      sum += change * change;
    }
    return sum;
  });
}

/** The middle of the highest peak's upper part. */
function peakOf(angles: number[], scores: number[]): Peak {
  const height = Math.max(...scores);
  const typical = median(scores);
  const floor = typical + 0.6 * (height - typical);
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
    clarity: height / typical,
  };
}

/** Tries the angles around a centre, and gives the best for the whole text and for each third. */
export function* sweep(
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
