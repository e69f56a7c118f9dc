// Tells the lines of a printed figure from strokes: no hand draws that straight.
import type { Patch } from './planes';
import type { Chances } from './predict';
import type { EvenPage } from './prepare';

/** In heights of a character. */
const SHORTEST = 3;
/** How much wider than its own thickness a straight line spreads. */
const MOST_SPREAD = 1.15;
const MOST_COLOUR = 0.08;
const MEETS_WITHIN = 3;

const meanOf = (values: number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

function centred(values: number[]): number[] {
  const mean = meanOf(values);
  return values.map((value) => value - mean);
}

function isStraight({ pixels }: Patch, stride: number, length: number): boolean {
  const xs = centred(pixels.map((at) => at % stride));
  const ys = centred(pixels.map((at) => Math.floor(at / stride)));
  const covariance = (a: number[], b: number[]) => meanOf(a.map((value, at) => value * b[at]));
  const [xx, yy, xy] = [covariance(xs, xs), covariance(ys, ys), covariance(xs, ys)];
  const varianceAcross = (xx + yy) / 2 - Math.hypot((xx - yy) / 2, xy);
  // A band of even thickness t has the variance t² / 12.
  return Math.sqrt(12 * Math.max(varianceAcross, 0)) < (MOST_SPREAD * pixels.length) / length;
}

/** Long, dead straight, without colour, and meeting print. */
export function isRuled(page: EvenPage, { print }: Chances, stroke: Patch): boolean {
  const { width, height, colours, characterHeight } = page;
  const length = Math.hypot(stroke.width, stroke.height);
  if (length < SHORTEST * characterHeight || !isStraight(stroke, width, length)) return false;
  const redOverBlue = meanOf(
    stroke.pixels.map((at) => colours[at] - colours[at + 2 * width * height]),
  );
  const steps = [-width, -1, 1, width].map((step) => step * MEETS_WITHIN);
  return (
    Math.abs(redOverBlue) < MOST_COLOUR &&
    stroke.pixels.some((at) => steps.some((step) => print[at + step] > 0.5))
  );
}
