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
/** Within this share of each other, the pixels in and around a block are plain. */
const PLAIN_CONTRAST = 0.03;
const BLOCK = 6;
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

function isNearEdge({ pixels, width }: Packed, at: number): boolean {
  const rows = EDGE_REACH * width;
  if (at < rows || at + rows >= pixels.length) return false;
  const across = sumOf(pixels[at - EDGE_REACH]);
  const acrossToo = sumOf(pixels[at + EDGE_REACH]);
  const above = sumOf(pixels[at - rows]);
  const below = sumOf(pixels[at + rows]);
  const here = sumOf(pixels[at]);
  const range =
    Math.max(across, acrossToo, above, below, here) -
    Math.min(across, acrossToo, above, below, here);
  return range > here * EDGE_CONTRAST + NOISE;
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

/** Marks the pixels in blocks too even to hold an edge or a change of colour, or to lie beside one. */
function* plainPixelsOf({ pixels, width, height }: Packed): Steps<Uint8Array> {
  const isPlain = new Uint8Array(pixels.length);
  const reach = BLOCK + EDGE_REACH;
  for (let y = EDGE_REACH; y + reach <= height; y += BLOCK) {
    for (let x = EDGE_REACH; x + reach <= width; x += BLOCK) {
      const first = pixels[y * width + x];
      const most = (first >> 16) * PLAIN_CONTRAST + 1;
      let isEven = true;
      for (let row = y - EDGE_REACH; isEven && row < y + reach; row += 3) {
        const end = row * width + x + reach;
        for (let at = row * width + x - EDGE_REACH; isEven && at < end; at += 3) {
          const lighter = (pixels[at] >> 16) - (first >> 16);
          const bluer = 3 * ((pixels[at] & 255) - (first & 255)) - lighter;
          isEven = lighter < most && lighter > -most && bluer < most && bluer > -most;
        }
      }
      for (let row = y; isEven && row < y + BLOCK; row++)
        isPlain.fill(1, row * width + x, row * width + x + BLOCK);
    }
    yield;
  }
  return isPlain;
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
  const isPlain = yield* plainPixelsOf(page);

  /** Returns false when the pixel looks like paper but may not be reached as such. */
  function reach(at: number, paperBefore: number, expected: number, mayBePaper: boolean) {
    const pixel = pixels[at];
    const seen = sumOf(pixel) / trend[at];
    const isFigure =
      seen + NOISE / trend[at] < expected * FIGURE_LIGHT ||
      (seen < expected * TINTED_LIGHT && isTinted(pixel, paperBefore, usual));
    if (!isFigure && !mayBePaper) return false;
    if (isFigure) result[at] = withSum(paperBefore, expected * trend[at]);
    paper[at] = isFigure ? paperBefore : pixel;
    // Along a blurred edge the light must not fall, or the flood would creep down into the figure.
    if (isFigure || (seen < expected && isNearEdge(page, at))) light[at] = expected;
    else light[at] = Math.max(seen, expected * SOFTEST_FALL);
    const isPrint = isFigure || isCrisp(pixels, at, 1) || isCrisp(pixels, at, width);
    waiting.add(at, isPrint ? FIGURES : Math.min(FIGURES - 1, (light[at] * LEVELS_PER_UNIT) | 0));
    return true;
  }

  for (let y = 0; y < height; y++) {
    const stride = y === 0 || y === height - 1 ? 1 : Math.max(1, width - 1);
    for (let x = 0; x < width; x += stride) reach(y * width + x, 0, 0, true);
  }
  for (const at of knownPaper) if (paper[at] < 0) reach(at, 0, 0, true);

  // The rim is all reached by now, so a step across the end of a row finds nothing new.
  const ways = [-width, width, -1, 1];
  for (let done = 1, at = waiting.take(); at >= 0; done++, at = waiting.take()) {
    // What is lighter beyond a figure may be its own lit part, so the paper around gets there first.
    const mayLeave = waiting.level !== FIGURES;
    let isHeldUp = false;
    for (let way = 0; way < 4; way++) {
      const next = at + ways[way];
      if (next < 0 || next >= count || paper[next] >= 0) continue;
      if (isPlain[next] && paper[at] === pixels[at] && mayLeave) {
        // Most of a page, so it is spared the calls above, which cost an interpreter dearly.
        const seen = (pixels[next] >> 16) / trend[next];
        if (seen > light[at] * SOFTEST_FALL) {
          const level = (seen * LEVELS_PER_UNIT) | 0;
          paper[next] = pixels[next];
          light[next] = seen;
          waiting.add(next, level < FIGURES ? level : FIGURES - 1);
          continue;
        }
      }
      if (!reach(next, paper[at], light[at], mayLeave)) isHeldUp = true;
    }
    if (isHeldUp) waiting.add(at, LAST_LEVEL);
    if (done % PIXELS_PER_STEP === 0) yield;
  }
  return { pixels: result, width, height };
}
