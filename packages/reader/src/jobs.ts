// The reader's jobs. They take and return plain data, so that they can cross to a worker, and must
// be called one at a time. A page is straightened, in colour, and at most READING_LONG_EDGE long.
import type { Pixels } from '@mistake-journal/scanner';
import { createModels } from './models';
import { detectLines } from './ocr/detect';
import { createRecogniser } from './ocr/recognise';
import { createWordReader } from './ocr/tesseract';
import { readPage } from './questions/readPage';
import { isPlainlyUpright } from './questions/upright';
import type { LineShape, PageReading, Rotation, TextLine } from './reading';
import type { Runtime } from './runtime';
import { createTextJobs, type TextJobs } from './text/jobs';
import { findWriting, type FoundWriting } from './writing/findWriting';

export interface ReaderJobs extends TextJobs {
  /** The questions of a page, which may lie sideways or upside down. Reads only what that takes. */
  findQuestions(page: Pixels): Promise<PageReading>;
  /** The turn alone, which is quick for a page that is plainly upright. */
  findRotation(page: Pixels): Promise<Rotation>;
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
    findWriting: (page) => findWriting({ run, recognise }, page),

    findQuestions: (page) => readPage(page, { run, recognise }),
    findRotation: async (page) =>
      (await isPlainlyUpright(run, page)) ? 0 : (await readPage(page, { run, recognise })).rotation,
    ...createTextJobs({ run, recognise, readWords: createWordReader(runtime) }),
  };
}
