// Finds shadows that were taken for figures because they do not reach the page's rim. Print has
// edges as sharp as the writing's, while a shadow fades in over several pixels.
import type { Packed } from '../pixels';
import { median } from '../quantile';
import type { Steps } from '../steps';
import { sumOf } from './packed';

/** A pixel belongs to a patch when it has less than this share of the paper's light. */
const PATCH_LIGHT = 0.9;
/** Of the page. Smaller patches have too little edge to judge by. */
const LEAST_AREA = 0.015;
/** An edge is followed from this many pixels outside a patch to this many inside. */
const OUTSIDE = 4;
const INSIDE = 8;
/** The share of its whole fall that a soft edge makes within its steepest two pixels. */
const SOFT_EDGE = 0.55;
const SAME_LIGHT = 0.02;
const PIXELS_PER_STEP = 4096;

const [DARK, TAKEN] = [1, 2];

function hasSoftEdges({ pixels, width }: Packed, states: Uint8Array, patch: number[]): boolean {
  let [steepest, whole] = [0, 0];
  const ways = [1, -1, width, -width];
  for (const at of patch) {
    if (states[at - 1] && states[at + 1] && states[at - width] && states[at + width]) continue;
    for (const inward of ways) {
      const [from, to] = [at - OUTSIDE * inward, at + INSIDE * inward];
      const crossesEdge = states[at - inward] === 0 && states[to] === TAKEN;
      if (!crossesEdge || from < 0 || from >= pixels.length) continue;
      let [steep, darkest] = [0, sumOf(pixels[from])];
      for (let place = from + 2 * inward; place !== to; place += inward) {
        steep = Math.max(steep, sumOf(pixels[place - 2 * inward]) - sumOf(pixels[place]));
        darkest = Math.min(darkest, sumOf(pixels[place]));
      }
      steepest += steep;
      whole += sumOf(pixels[from]) - darkest;
    }
  }
  return steepest < whole * SOFT_EDGE;
}

/** The patch's pixels of middling light, which leaves out any figure that lies in the shadow. */
function floorOf({ pixels }: Packed, patch: number[]): number[] {
  const middle = median(patch.map((at) => sumOf(pixels[at])));
  return patch.filter((at) => Math.abs(sumOf(pixels[at]) - middle) <= middle * SAME_LIGHT);
}

/** Pixels that are shaded paper, although `paper` has painted over them. */
export function* findSoftShadows(page: Packed, paper: Packed): Steps<number[]> {
  const { pixels, width } = page;
  const states = new Uint8Array(pixels.length);
  for (let at = 0; at < pixels.length; at++) {
    if (pixels[at] < paper.pixels[at] * PATCH_LIGHT) states[at] = DARK;
  }
  yield;

  let shaded: number[] = [];
  const ways = [1, -1, width, -width];
  for (let first = states.indexOf(DARK); first >= 0; first = states.indexOf(DARK, first)) {
    const patch = [first];
    states[first] = TAKEN;
    for (let next = 0; next < patch.length; next++) {
      for (let way = 0; way < 4; way++) {
        const neighbour = patch[next] + ways[way];
        if (states[neighbour] !== DARK) continue;
        states[neighbour] = TAKEN;
        patch.push(neighbour);
      }
      if (patch.length > PIXELS_PER_STEP && next % PIXELS_PER_STEP === 0) yield;
    }
    if (patch.length > pixels.length * LEAST_AREA && hasSoftEdges(page, states, patch)) {
      shaded = shaded.concat(floorOf(page, patch));
    }
  }
  return shaded;
}
