// Tells figures from shadows. A shadow comes in from outside the page or deepens softly; a figure
// is reached only by a sudden step down. So the page is flooded from its rim, darkest parts first.
import type { Size } from '@mistake-journal/shared';
import type { Steps } from '../steps';
import { blueOf, redOf, sumOf } from './closing';

/** The share of its light that paper keeps from one pixel to the next. */
const GENTLEST_DROP = 0.94;
/** Grey levels of noise, which matter in deep shade. */
const NOISE = 2;
const LEVELS = 3 * 255 + 1;
const PIXELS_PER_STEP = 8192;

function isSuddenDrop(from: number, to: number): boolean {
  return (
    sumOf(to) + NOISE * 3 < sumOf(from) * GENTLEST_DROP ||
    redOf(to) + NOISE * 3 < redOf(from) * GENTLEST_DROP ||
    blueOf(to) + NOISE * 3 < blueOf(from) * GENTLEST_DROP
  );
}

/** The closed page with every figure replaced by the paper around it. */
export function* withoutFigures(closed: Int32Array, { width, height }: Size): Steps<Int32Array> {
  const paper = new Int32Array(closed.length).fill(-1);
  // One first-in, first-out list of pixels per brightness.
  const heads = new Int32Array(LEVELS).fill(-1);
  const tails = new Int32Array(LEVELS);
  const links = new Int32Array(closed.length).fill(-1);
  let level = 0;

  function reach(at: number, from: number) {
    paper[at] = isSuddenDrop(from, closed[at]) ? from : closed[at];
    const list = sumOf(paper[at]);
    if (heads[list] < 0) heads[list] = at;
    else links[tails[list]] = at;
    tails[list] = at;
    if (list < level) level = list;
  }

  for (let y = 0; y < height; y++) {
    const stride = y === 0 || y === height - 1 ? 1 : Math.max(1, width - 1);
    for (let x = 0; x < width; x += stride) reach(y * width + x, 0);
  }

  for (let done = 1; done <= closed.length; done++) {
    while (heads[level] < 0) level++;
    const at = heads[level];
    heads[level] = links[at];
    // The rim is all reached already, so stepping across the end of a row finds nothing new.
    if (at >= width && paper[at - width] < 0) reach(at - width, paper[at]);
    if (at + width < closed.length && paper[at + width] < 0) reach(at + width, paper[at]);
    if (at > 0 && paper[at - 1] < 0) reach(at - 1, paper[at]);
    if (at + 1 < closed.length && paper[at + 1] < 0) reach(at + 1, paper[at]);
    if (done % PIXELS_PER_STEP === 0) yield;
  }
  return paper;
}
