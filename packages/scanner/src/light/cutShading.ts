// Shading that a crop cuts through touches the rim, as a shadow does, but begins and ends at crisp
// edges. Painting paper over it along the rim closes it off, so that it counts as a figure.
import type { Packed } from '../pixels';
import { sumOf, withSum } from './packed';

/** The rim is read this far in, past the blur of a page's own edge, and painted this thick. */
const INSET = 2;
/** An edge is followed this far either way, and is crisp if nearly all of it lies within a pixel. */
const REACH = 4;
const CRISP = 0.85;
const FAINTEST = 0.965;
/** The share of the paper's light. What is darker and takes in a corner is more likely the desk. */
const [DARKEST, DARKEST_ROUND_A_CORNER] = [0.3, 0.62];
/** How far the light may stray along it, as a share. */
const UNEVENNESS = 0.12;

interface RimPixel {
  at: number;
  /** The step to the outside. */
  outward: number;
  isCorner: boolean;
}

function rimOf({ width, height }: Packed): RimPixel[] {
  const rim: RimPixel[] = [];
  const ways = [1, width, -1, -width];
  let at = INSET * width + INSET;
  ways.forEach((way, side) => {
    const length = (side % 2 ? height : width) - 2 * INSET - 1;
    for (let step = 0; step < length; step++, at += way)
      rim.push({ at, outward: ways[(side + 3) % 4], isCorner: step === 0 });
  });
  return rim;
}

export function withShadingClosed(page: Packed): Packed {
  if (Math.min(page.width, page.height) < 4 * REACH) return page;
  const rim = rimOf(page);
  const pixelAt = (place: number) => rim[(place + rim.length) % rim.length];
  const light = (place: number) => sumOf(page.pixels[pixelAt(place).at]) + 1;
  /** The share of light that is left after a crisp edge here; 1 where there is none. */
  function stepAt(place: number): number {
    const [before, after] = [light(place - REACH), light(place + REACH)];
    const near = (light(place + 2) - light(place - 1)) / (after - before);
    return near > CRISP ? after / before : 1;
  }

  let pixels = page.pixels;
  for (let start = 0; start < rim.length; start++) {
    const share = stepAt(start);
    if (share > FAINTEST || share < DARKEST) continue;
    const last = start + rim.length - 2 * REACH;
    let end = start + REACH;
    const strays = () => Math.abs(light(end) / light(start + REACH) - 1) > UNEVENNESS;
    while (end < last && stepAt(end) < 1 + (1 / share - 1) / 2 && !strays()) end++;
    if (Math.abs(stepAt(end) * share - 1) > (1 - share) / 2) continue;

    const run = Array.from({ length: end - start + 2 * REACH }, (_, index) =>
      pixelAt(start - REACH + index),
    );
    if (share < DARKEST_ROUND_A_CORNER && run.some(({ isCorner }) => isCorner)) continue;
    if (pixels === page.pixels) pixels = pixels.slice();
    const [from, to] = [light(start - REACH), light(end + REACH)];
    run.forEach(({ at, outward, isCorner }, index) => {
      const paper = withSum(page.pixels[run[0].at], from + ((to - from) * index) / run.length);
      const back = isCorner ? run[Math.max(0, index - 1)].outward : 0;
      for (let out = 0; out <= INSET; out++)
        for (let along = 0; along <= INSET; along++)
          pixels[at + out * outward + along * back] = paper;
    });
    start = end;
  }
  return { ...page, pixels };
}
