// The colour of blank paper across a page, for the handwriting network. Unlike the filters' measure
// it spares no figures, as a grey page taken for a figure would hide none of its writing.
import { closed } from '../closing';
import type { Packed, Pixels } from '../pixels';
import { runToEnd } from '../steps';
import { isLightOnDark } from './lighting';
import { pack, unpackSmoothly } from './packed';

/** Anything darker is a desk or a picture, and is left dark. */
const DARKEST_PAPER = 80;
const SAMPLES = 9;
const SAMPLE_STEP = 3;

/** The median around each pixel of a row, which wipes dense writing; written out transposed. */
function medianAcross({ pixels, width, height }: Packed): Packed {
  const result = new Int32Array(pixels.length);
  const near = new Int32Array(SAMPLES);
  for (let y = 0; y < height; y++)
    for (let x = 0; x < width; x++) {
      for (let index = 0; index < SAMPLES; index++) {
        const column = x + (index - (SAMPLES >> 1)) * SAMPLE_STEP;
        near[index] = pixels[y * width + Math.min(Math.max(column, 0), width - 1)];
      }
      result[x * height + y] = near.sort()[SAMPLES >> 1];
    }
  return { pixels: result, width: height, height: width };
}

/** Takes a copy about 400 pixels long. Null for light marks on a dark ground. */
export function measurePaperColour(small: Pixels): Pixels | null {
  const page = runToEnd(pack(small));
  if (isLightOnDark(page)) return null;
  const paper = medianAcross(medianAcross(runToEnd(closed(page))));
  return runToEnd(unpackSmoothly(paper, DARKEST_PAPER));
}
