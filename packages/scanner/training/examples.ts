// Turns a generated scene into what the network learns from: each outline's evidence and worth.
import type { Point } from '@mistake-journal/shared';
import { gatherEvidence, type Evidence } from '../src/detect/evidence';
import { frameOf, overlap, overlapRatio } from '../src/detect/shapes';
import { surveyPhoto } from '../src/detect/survey';
import { runToEnd } from '../src/steps';
import { contentLost, type Scene } from '../testing/scenes/scene';

export interface Example {
  /** The evidence's lists end to end, which takes a quarter of the memory. */
  packed: Float32Array;
  sideLength: number;
  /** 1 for the exact page; far less for a crop that loses content. */
  worth: number;
  losesContent: boolean;
}

/** Keeping the whole photo is worth this much at least: more than a clumsy crop. */
const WHOLE_PHOTO_WORTH = 0.72;
const NEGLIGIBLE_LOSS = 0.004;
const CONTENT_POINTS = 400;

/** The first example is the whole photo. */
export function examplesFrom({ pixels, page, content }: Scene): Example[] {
  const survey = runToEnd(surveyPhoto(pixels));
  const scale = pixels.width / survey.planes.width;
  const every = Math.ceil(content.length / CONTENT_POINTS);
  // What a curl lifts beyond the page's straight sides comes back when the page is flattened.
  const sample = {
    content: content.filter(
      (point, index) => index % every === 0 && contentLost({ content: [point] }, page) === 0,
    ),
  };
  return runToEnd(gatherEvidence(survey)).map(({ sides, whole }, index) => {
    const crop = survey.outlines[index].corners.map(([x, y]): Point => [x * scale, y * scale]);
    const fit = page.length > 0 ? overlapRatio(overlap(crop, frameOf(pixels)), page) || 0 : 0;
    const lost = index === 0 ? 0 : contentLost(sample, crop);
    const losesContent = lost > NEGLIGIBLE_LOSS;
    const penalty = losesContent ? 0.15 + Math.min(0.8, 6 * lost) : 0;
    return {
      packed: Float32Array.from([...sides.flat(), ...whole]),
      sideLength: sides[0].length,
      worth: index === 0 ? Math.max(fit, WHOLE_PHOTO_WORTH) : fit - penalty,
      losesContent,
    };
  });
}

/** Unpacks an example, adding `jitter()` to each number. */
export function evidenceOf({ packed, sideLength }: Example, jitter = (): number => 0): Evidence {
  const read = (from: number, to: number): number[] => {
    const values = new Array<number>(to - from);
    for (let index = from; index < to; index++) values[index - from] = packed[index] + jitter();
    return values;
  };
  return {
    sides: [0, 1, 2, 3].map((side) => read(side * sideLength, (side + 1) * sideLength)),
    whole: read(4 * sideLength, packed.length),
  };
}
