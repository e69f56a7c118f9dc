// Measures how a page was lit: the colour that blank paper has at each point, and how dark ink is.
import type { Pixels } from '../pixels';
import type { Steps } from '../steps';
import { blueOf, closed, redOf, sumOf } from './closing';
import { withoutFigures } from './figures';

export const LIGHTING_LONG_EDGE = 400;
const CLOSING_RADIUS = 3;

export interface Lighting {
  paper: Pixels;
  /** The shares of the paper's brightness that become black and white. */
  black: number;
  white: number;
  /** How much middle tones are darkened, from 0 to 1. */
  depth: number;
}

export function* measureLighting(page: Pixels): Steps<Lighting> {
  const packed = yield* withoutFigures(yield* closed(page, CLOSING_RADIUS), page);
  const data = new Uint8Array(page.data.length);
  for (let at = 0; at < packed.length; at++) {
    const p = packed[at];
    data.set([redOf(p), sumOf(p) - redOf(p) - blueOf(p), blueOf(p), 255], at * 4);
  }
  return { paper: { ...page, data }, black: 0.15, white: 0.93, depth: 0.4 };
}
