// Tells figures from shadows. A shadow comes in from outside the page or deepens softly; a figure
// is reached only by a sudden step down. So the page is flooded from its rim, darkest parts first.
import type { Packed } from '../pixels';
import { median } from '../quantile';
import type { Steps } from '../steps';
import { LAST_LEVEL, LevelQueue } from './LevelQueue';
import { blueOf, packedOf, redOf, sumOf, withSum } from './packed';

/** Below this share of the light expected there, a pixel is a figure. */
const FIGURE_LIGHT = 0.96;
/** The share of its light that paper keeps from one pixel to the next, away from edges. */
const SOFTEST_FALL = 0.98;
/** An edge is a change of this share within EDGE_REACH pixels. */
const EDGE_CONTRAST = 0.05;
const EDGE_REACH = 2;
/** A change of colour by this share makes a figure too: a highlighter, a pale panel. */
const FIGURE_TINT = 0.03;
const TINTED_LIGHT = 1.03;
/** In levels of red, green and blue added up; it matters in deep shade. */
const NOISE = 4;
const COLOUR_SAMPLES = 201;
const LEVELS_PER_UNIT = 256;
/** Figures wait until all open paper is flooded, so that each part takes the nearest paper's light. */
const FIGURES = LAST_LEVEL - 1;
/** A printed edge makes this share of its change within one pixel on either side. */
const CRISP_EDGE = 0.7;
const PIXELS_PER_STEP = 2048;

/** How far a pixel's colour is from another's, whatever their brightness, as a share. */
function tintBetween(pixel: number, other: number): number {
  const share = sumOf(pixel) / (sumOf(other) + 1);
  const change =
    Math.abs(redOf(pixel) - redOf(other) * share) + Math.abs(blueOf(pixel) - blueOf(other) * share);
  return (change - NOISE) / (sumOf(pixel) + 1);
}

/** A step towards the page's usual colour is not into a figure, but out of one on the rim. */
function isTinted(pixel: number, paper: number, usual: number): boolean {
  return (
    tintBetween(pixel, paper) > FIGURE_TINT &&
    tintBetween(pixel, usual) > tintBetween(paper, usual) + FIGURE_TINT / 2
  );
}

function usualColour({ pixels }: Packed): number {
  const some = Array.from(
    { length: COLOUR_SAMPLES },
    (_, index) => pixels[Math.floor(((index * 0.618034) % 1) * pixels.length)],
  );
  const [red, blue] = [redOf, blueOf].map((channelOf) =>
    median(some.map((pixel) => channelOf(pixel) / (sumOf(pixel) + 1))),
  );
  return packedOf(255, red * 255, blue * 255);
}

function isNearEdge(pixels: Int32Array, at: number, width: number): boolean {
  const rows = EDGE_REACH * width;
  if (at < rows || at + rows >= pixels.length) return false;
  // Packed pixels are in the order of their brightness.
  const left = pixels[at - EDGE_REACH];
  const right = pixels[at + EDGE_REACH];
  const above = pixels[at - rows];
  const below = pixels[at + rows];
  const here = pixels[at];
  const lightest = Math.max(left, right, above, below, here) >> 16;
  return (
    lightest - (Math.min(left, right, above, below, here) >> 16) >
    (here >> 16) * EDGE_CONTRAST + NOISE
  );
}

/** The flood must not run along a printed edge: from a shadow's edge it would enter the figure. */
function isCrisp(pixels: Int32Array, at: number, stride: number): boolean {
  if (at < 3 * stride || at + 3 * stride >= pixels.length) return false;
  const near = Math.abs(sumOf(pixels[at + stride]) - sumOf(pixels[at - stride]));
  if (near < sumOf(pixels[at]) * EDGE_CONTRAST + NOISE) return false;
  return (
    near > CRISP_EDGE * Math.abs(sumOf(pixels[at + 3 * stride]) - sumOf(pixels[at - 3 * stride]))
  );
}

/**
 * The page with every figure replaced by the paper around it. Brightness is judged against
 * `trend`, the broad fall of the light, so that a figure's lit end is not taken for paper.
 */
export function* withoutFigures(
  page: Packed,
  trend: Float32Array,
  knownPaper: number[] = [],
): Steps<Packed> {
  const { pixels, width, height } = page;
  const count = pixels.length;
  const result = pixels.slice();
  /** For each pixel reached, the nearest paper's colour, and its light as a share of the trend. */
  const paper = new Int32Array(count).fill(-1);
  const light = new Float32Array(count);
  const waiting = new LevelQueue(count);
  const usual = usualColour(page);

  /** Returns false when the pixel looks like paper but may not be reached as such. */
  function reach(at: number, paperBefore: number, expected: number, mayBePaper: boolean) {
    // This runs for every pixel, where a call costs an interpreter dearly, so quick tests come first.
    const pixel = pixels[at];
    const sum = pixel >> 16;
    const seen = sum / trend[at];
    const share = sum / ((paperBefore >> 16) + 1);
    const redder = ((pixel >> 8) & 255) - ((paperBefore >> 8) & 255) * share;
    const bluer = (pixel & 255) - (paperBefore & 255) * share;
    const mayBeTinted =
      2 * (redder * redder + bluer * bluer) > sum * sum * FIGURE_TINT * FIGURE_TINT;
    const isFigure =
      seen + NOISE / trend[at] < expected * FIGURE_LIGHT ||
      (mayBeTinted && seen < expected * TINTED_LIGHT && isTinted(pixel, paperBefore, usual));
    if (!isFigure && !mayBePaper) return false;
    if (isFigure) result[at] = withSum(paperBefore, expected * trend[at]);
    paper[at] = isFigure ? paperBefore : pixel;
    // Along a blurred edge the light must not fall, or the flood would creep down into the figure.
    const isHeld = isFigure || (seen < expected && isNearEdge(pixels, at, width));
    const least = isHeld ? expected : expected * SOFTEST_FALL;
    const level = (light[at] = seen > least && !isHeld ? seen : least) * LEVELS_PER_UNIT;
    const across = (pixels[at + 1] >> 16) - (pixels[at - 1] >> 16);
    const down = (pixels[at + width] >> 16) - (pixels[at - width] >> 16);
    const mayBeCrisp = across * across + down * down > sum * sum * EDGE_CONTRAST * EDGE_CONTRAST;
    const isPrint =
      isFigure || (mayBeCrisp && (isCrisp(pixels, at, 1) || isCrisp(pixels, at, width)));
    waiting.add(at, isPrint ? FIGURES : level < FIGURES ? level | 0 : FIGURES - 1);
    return true;
  }

  /** Returns false when nothing is left to flood. */
  function floodSome(): boolean {
    for (let done = 0; done < PIXELS_PER_STEP; done++) {
      const at = waiting.take();
      if (at < 0) return false;
      // What is lighter beyond a figure may be its own lit part, so the paper around gets there first.
      const mayLeave = waiting.level !== FIGURES;
      const colour = paper[at];
      const expected = light[at];
      // The rim is all reached by now, so a step across the end of a row finds nothing new.
      const up = paper[at - width] < 0 && !reach(at - width, colour, expected, mayLeave);
      const down = paper[at + width] < 0 && !reach(at + width, colour, expected, mayLeave);
      const left = paper[at - 1] < 0 && !reach(at - 1, colour, expected, mayLeave);
      const right = paper[at + 1] < 0 && !reach(at + 1, colour, expected, mayLeave);
      if (up || down || left || right) waiting.add(at, LAST_LEVEL);
    }
    return true;
  }

  for (let y = 0; y < height; y++) {
    const stride = y === 0 || y === height - 1 ? 1 : Math.max(1, width - 1);
    for (let x = 0; x < width; x += stride) reach(y * width + x, 0, 0, true);
  }
  for (const at of knownPaper) if (paper[at] < 0) reach(at, 0, 0, true);
  while (floodSome()) yield;
  return { pixels: result, width, height };
}
