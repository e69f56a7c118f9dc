// The reader's jobs. They take and return plain data, so that they can cross to a worker, and must
// be called one at a time. A page is straightened, in colour, and at most READING_LONG_EDGE long.
import type { Pixels } from '@mistake-journal/scanner';
import { createModels } from './models';
import { detectLines } from './ocr/detect';
import { createRecogniser, textOf } from './ocr/recognise';
import { turned } from './ocr/sampling';
import { readPage } from './questions/readPage';
import type { LineShape, PageReading, TextLine } from './reading';
import type { Runtime } from './runtime';
import { findWriting, type FoundWriting } from './writing/findWriting';

export interface ReaderJobs {
  /** The questions of a page, which may lie sideways or upside down. Reads only what that takes. */
  findQuestions(page: Pixels): Promise<PageReading>;
  /** The first words of each question, after its number, from the page as it was given there. */
  readOpenings(page: Pixels, reading: PageReading): Promise<string[]>;
  /** All the print on an upright image, a row to a line. */
  readText(page: Pixels): Promise<string>;
  /** Where the lines of text lie, unread. */
  findLines(page: Pixels): Promise<LineShape[]>;
  /** Every line with its letters, handwriting too. */
  readLines(page: Pixels): Promise<TextLine[]>;
  /** The handwriting on an upright page, or on a question cut from one. */
  findWriting(page: Pixels): Promise<FoundWriting>;
}

export function createJobs(runtime: Runtime): ReaderJobs {
  const run = createModels(runtime);
  const recognise = createRecogniser(runtime, run);

  async function read(page: Pixels, shapes: LineShape[]): Promise<TextLine[]> {
    const lines: TextLine[] = [];
    for (const shape of shapes) lines.push({ ...shape, letters: await recognise(page, shape) });
    return lines;
  }
  const findLines = (page: Pixels) => detectLines(run, page);
  const readLines = async (page: Pixels) => read(page, await findLines(page));

  return {
    findLines,
    readLines,
    findWriting: (page) => findWriting(run, page),

    findQuestions: (page) => readPage(page, { run, recognise }),

    async readOpenings(page, { rotation, questions }) {
      const upright = turned(page, rotation);
      const openings: string[] = [];
      for (const { opening } of questions)
        openings.push((await read(upright, opening)).map((line) => textOf(line.letters)).join(' '));
      return openings;
    },

    readText: async (page) =>
      (await readLines(page)).map((line) => textOf(line.letters)).join('\n'),
  };
}
