// Reads a line of Chinese or unaccented Latin text, letter by letter.
import type { Pixels } from '@mistake-journal/scanner';
import { strFromU8 } from 'fflate';
import { loadedOnce, type RunModel } from '../models';
import type { Letter, LineShape } from '../reading';
import type { Runtime } from '../runtime';
import { lengthOf, sampleLine } from './sampling';

const HEIGHT = 48;
/** The network gives a letter or a blank for every so many columns. */
const STRIDE = 8;
/** The strip that it sees, in heights of the line. */
const STRIP = 1.15;

/** Reads from and to so many pixels along the line; by default all of it, and red ink too. */
export type Recognise = (
  page: Pixels,
  line: LineShape,
  from?: number,
  to?: number,
  noRed?: true,
) => Promise<Letter[]>;

export function createRecogniser(runtime: Runtime, run: RunModel): Recognise {
  const alphabetOf = loadedOnce(async (file: 'characters.bin') => {
    const characters = strFromU8(await runtime.file(file)).split(/\r?\n/);
    return ['', ...characters.filter(Boolean), ' '];
  });

  return async (page, line, from = 0, to = lengthOf(line), noRed) => {
    const alphabet = await alphabetOf('characters.bin');
    const scale = (line.height * STRIP) / HEIGHT;
    const width = Math.max(2, Math.ceil((to - from) / scale / STRIDE)) * STRIDE;
    const strip = sampleLine(page, line, from, scale, { width, height: HEIGHT });
    // Red ink is as light as paper in the red plane.
    const plane = width * HEIGHT;
    if (noRed) strip.data.copyWithin(0, 2 * plane).copyWithin(plane, 2 * plane);
    const { data, dims } = await run('line-recogniser.onnx', strip);
    const [, steps, classes] = dims;

    const letters: Letter[] = [];
    let previous = 0;
    for (let step = 0; step < steps; step++) {
      const scores = data.subarray(step * classes, (step + 1) * classes);
      let best = 0;
      for (let index = 1; index < classes; index++) if (scores[index] > scores[best]) best = index;
      const confidence = scores[best];
      if (best !== 0 && best !== previous)
        letters.push({
          text: alphabet[best],
          at: from + (step + 0.5) * STRIDE * scale,
          confidence,
        });
      else if (best !== 0) {
        const last = letters[letters.length - 1];
        last.confidence = Math.max(last.confidence, confidence);
      }
      previous = best;
    }
    return letters;
  };
}

export const textOf = (letters: Letter[]): string => letters.map(({ text }) => text).join('');
