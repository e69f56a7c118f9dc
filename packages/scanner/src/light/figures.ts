// Tells figures from shadows. A shadow comes in from outside the page or deepens softly; a figure
// is reached only by a sudden step down. So the page is flooded from its rim, darkest parts first.
import type { Steps } from '../steps';
import { blueOf, packedOf, redOf, sumOf, type Packed } from './packed';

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
const LISTS_PER_UNIT = 256;
const LISTS = 2 * LISTS_PER_UNIT;
const PIXELS_PER_STEP = 2048;

/** How far a pixel's colour is from another's, whatever their brightness, as a share. */
function tintBetween(pixel: number, other: number): number {
  const share = sumOf(pixel) / (sumOf(other) + 1);
  const change =
    Math.abs(redOf(pixel) - redOf(other) * share) + Math.abs(blueOf(pixel) - blueOf(other) * share);
  return (change - NOISE) / (sumOf(pixel) + 1);
}

function usualColour({ pixels }: Packed): number {
  const some = Array.from(
    { length: COLOUR_SAMPLES },
    (_, index) => pixels[Math.floor(((index * 0.618034) % 1) * pixels.length)],
  );
  const [red, blue] = [redOf, blueOf].map(
    (channelOf) =>
      some.map((pixel) => channelOf(pixel) / (sumOf(pixel) + 1)).sort((a, b) => a - b)[
        COLOUR_SAMPLES >> 1
      ],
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

function withSum(pixel: number, sum: number): number {
  const [red, blue] = [redOf(pixel), blueOf(pixel)];
  const brightest = Math.max(red, blue, sumOf(pixel) - red - blue, 1);
  const gain = Math.min(sum / (sumOf(pixel) + 1), 255 / brightest);
  return packedOf(sumOf(pixel) * gain, red * gain, blue * gain);
}

/**
 * The page with every figure replaced by the paper around it. Brightness is judged against
 * `trend`, the broad fall of the light, so that a figure's lit end is not taken for paper.
 */
export function* withoutFigures(page: Packed, trend: Float32Array): Steps<Packed> {
  const { pixels, width, height } = page;
  const count = pixels.length;
  const result = pixels.slice();
  /** For each pixel reached, the nearest paper's colour, and its light as a share of the trend. */
  const paper = new Int32Array(count).fill(-1);
  const light = new Float32Array(count);
  // One first-in, first-out list of pixels for each level of light.
  const heads = new Int32Array(LISTS).fill(-1);
  const tails = new Int32Array(LISTS);
  const links = new Int32Array(count).fill(-1);
  let lowest = 0;
  const usual = usualColour(page);

  function reach(at: number, paperBefore: number, expected: number) {
    const pixel = pixels[at];
    const seen = sumOf(pixel) / trend[at];
    const isFigure =
      seen + NOISE / trend[at] < expected * FIGURE_LIGHT ||
      (seen < expected * TINTED_LIGHT &&
        tintBetween(pixel, paperBefore) > FIGURE_TINT &&
        // A step towards the page's usual colour leaves a figure that lay on the rim.
        tintBetween(pixel, usual) > tintBetween(paperBefore, usual) + FIGURE_TINT / 2);
    if (isFigure) result[at] = withSum(paperBefore, expected * trend[at]);
    paper[at] = isFigure ? paperBefore : pixel;
    // Along a blurred edge the light must not fall, or the flood would creep down into the figure.
    if (isFigure || (seen < expected && isNearEdge(page, at))) light[at] = expected;
    else light[at] = Math.max(seen, expected * SOFTEST_FALL);

    const list = Math.min(LISTS - 1, (light[at] * LISTS_PER_UNIT) | 0);
    if (heads[list] < 0) heads[list] = at;
    else links[tails[list]] = at;
    tails[list] = at;
    if (list < lowest) lowest = list;
  }

  for (let y = 0; y < height; y++) {
    const stride = y === 0 || y === height - 1 ? 1 : Math.max(1, width - 1);
    for (let x = 0; x < width; x += stride) reach(y * width + x, 0, 0);
  }

  for (let done = 1; done <= count; done++) {
    while (heads[lowest] < 0) lowest++;
    const at = heads[lowest];
    heads[lowest] = links[at];
    // The rim is all reached already, so a step across the end of a row finds nothing new.
    if (at >= width && paper[at - width] < 0) reach(at - width, paper[at], light[at]);
    if (at + width < count && paper[at + width] < 0) reach(at + width, paper[at], light[at]);
    if (at > 0 && paper[at - 1] < 0) reach(at - 1, paper[at], light[at]);
    if (at + 1 < count && paper[at + 1] < 0) reach(at + 1, paper[at], light[at]);
    if (done % PIXELS_PER_STEP === 0) yield;
  }
  return { pixels: result, width, height };
}
