// Measures how a page was lit: the colour that blank paper has at each point, and how dark ink is.
import { closed, CLOSING_RADIUS } from '../closing';
import type { Packed, Pixels } from '../pixels';
import { median, quantiles } from '../quantile';
import type { Steps } from '../steps';
import { withShadingClosed } from './cutShading';
import { withoutFigures } from './figures';
import { pack, sumOf, unpackSmoothly } from './packed';
import { findSoftShadows } from './softShadows';
import { trendOf } from './trend';

export const LIGHTING_LONG_EDGE = 400;
export const SPECKS_LONG_EDGE = 96;

export interface Lighting {
  paper: Pixels;
  /** The shares of the paper's brightness that become black and white. */
  black: number;
  white: number;
  /** How much middle tones are darkened, from 0 to 1. */
  depth: number;
}

/** Dividing by less would only magnify noise. */
const DARKEST_PAPER = 14;
const SAMPLE_STRIDE = 17;
/** Paper this much darker than usual is still white, which fades show-through; more if grainy. */
const LEAST_FADE = 0.04;
const MOST_FADE = 0.14;
const FADE_PER_GRAIN = 2.8;
const DARKEST_WHITE = 0.8;
/** Black lies a little below the darkest ink, so that dark figures keep their detail. */
const INK_SHARE = 0.8;
const LIGHTEST_BLACK = 0.4;
const DEPTH = 0.3;
const DARK_PAGE = 3 * 110;

function sampled({ pixels }: Packed, valueAt: (at: number) => number): Float32Array {
  const length = Math.ceil(pixels.length / SAMPLE_STRIDE);
  return Float32Array.from({ length }, (_, index) => valueAt(index * SAMPLE_STRIDE));
}

/** A dark-mode screenshot or a blackboard: dark, with marks that are lighter than their ground. */
export function isLightOnDark(page: Packed): boolean {
  const sumAt = (at: number) => sumOf(page.pixels[at % page.pixels.length]);
  if (median(sampled(page, sumAt)) > DARK_PAGE) return false;
  const gap = (CLOSING_RADIUS + 1) * page.width;
  // Cubed, so that the few pixels that stand out decide, and not the many around them.
  const marks = sampled(page, (at) => (2 * sumAt(at + gap) - sumAt(at) - sumAt(at + 2 * gap)) ** 3);
  const total = (values: Float32Array) => values.reduce((sum, value) => sum + value, 0);
  return total(marks) > total(marks.map(Math.abs)) / 4;
}

const PLAIN_WHITE: Pixels = { width: 1, height: 1, data: Uint8Array.of(255, 255, 255, 255) };
const UNCHANGED: Lighting = {
  paper: PLAIN_WHITE,
  black: 0,
  white: 1,
  depth: 0,
};

function* paperOf(ground: Packed): Steps<Packed> {
  const trend = yield* trendOf(ground);
  const paper = yield* withoutFigures(ground, trend);
  const shaded = yield* findSoftShadows(ground, paper);
  return shaded.length > 0 ? yield* withoutFigures(ground, trend, shaded) : paper;
}

function levelsOf(specks: Packed, paper: Packed): Pick<Lighting, 'black' | 'white'> {
  const shares = Float32Array.from(specks.pixels, (speck, at) => {
    const x = Math.floor((((at % specks.width) + 0.5) * paper.width) / specks.width);
    const y = Math.floor(((Math.floor(at / specks.width) + 0.5) * paper.height) / specks.height);
    return (sumOf(speck) + 1) / (sumOf(paper.pixels[y * paper.width + x]) + 1);
  });
  const [ink, usual, light] = quantiles(shares, [0.004, 0.7, 0.9]);
  // Ink only darkens, so the spread on the light side is all grain.
  const grain = light - usual;
  const fade = Math.min(Math.max(grain * FADE_PER_GRAIN, LEAST_FADE), MOST_FADE);
  return {
    black: Math.min(ink * INK_SHARE, LIGHTEST_BLACK),
    white: Math.min(Math.max(usual, DARKEST_WHITE), 1) - fade,
  };
}

/** Null for a page whose light is best left alone. */
export type Light = { paper: Packed } | null;

export function* measureLight(small: Pixels): Steps<Light> {
  const page = yield* pack(small);
  if (isLightOnDark(page)) return null;
  return { paper: yield* paperOf(withShadingClosed(yield* closed(page))) };
}

/** `specks` are single pixels of the full-size page, which show grain and ink as they really are. */
export function* lightingFrom(light: Light, specks: Pixels): Steps<Lighting> {
  if (!light) return UNCHANGED;
  return {
    paper: yield* unpackSmoothly(light.paper, DARKEST_PAPER),
    ...levelsOf(yield* pack(specks), light.paper),
    depth: DEPTH,
  };
}
