// The reader's jobs that give words.
import type { Pixels } from '@mistake-journal/scanner';
import { median } from '@mistake-journal/scanner/ink';
import type { Cover, Rect, Size } from '@mistake-journal/shared';
import { detectLines } from '../ocr/detect';
import { alongLine, lengthOf, turned } from '../ocr/sampling';
import {
  eitherDirection,
  readingOf,
  readPage,
  sourceOf,
  type Networks,
} from '../questions/readPage';
import { runsAcross } from '../questions/sheet';
import type { LineShape, PageReading, Print, TextLine, TextRun } from '../reading';
import { findMask } from '../writing/findWriting';
import { openingWords, printedStart } from './openings';
import { setAsText, shownPrint } from './print';
import { readAnyScript, type Readers } from './scripts';
import { linesOfRuns, readerOf } from './typeset';

export interface TextJobs {
  /** The first words of each question, after its number, from the page as it was given there. */
  readOpenings(page: Pixels, reading: PageReading): Promise<string[]>;
  /** All the print of each question, from the page as it was given there. */
  readQuestions(page: Pixels, reading: PageReading): Promise<string[]>;
  /** The print on an upright image, without what is handwritten or lies under its covers. */
  readText(page: Pixels, covers?: Cover[]): Promise<Print>;
  /** The questions of a PDF's page, from its own text. A scanned page is read like a photo. */
  findQuestionsInText(page: Pixels, runs: TextRun[]): Promise<PageReading & { openings: string[] }>;
}

/** A scanner's stamp or a page number is not the page's text. */
const FEWEST_TYPESET = 40;
const SMALL_WIDTH = 800;

function isWithin(line: LineShape, { x, y, width, height }: Rect, page: Size): boolean {
  const [across, down] = alongLine(line, lengthOf(line) / 2);
  const [dx, dy] = [across / page.width - x, down / page.height - y];
  return dx >= 0 && dx <= width && dy >= 0 && dy <= height;
}

/** Shares out the questions' opening rows, which were read together. */
function openingsOf({ questions }: PageReading, lines: TextLine[]): string[] {
  const left = [...lines];
  return questions.map(({ number, opening }) =>
    openingWords(left.splice(0, opening.length), number),
  );
}

export function createTextJobs(engines: Networks & Readers): TextJobs {
  const { run } = engines;

  async function printOn(page: Pixels, covers: Cover[]): Promise<TextLine[]> {
    // Lines come out too thin from an enlarged image, so only a small one is enlarged.
    const area = page.width < SMALL_WIDTH ? Infinity : page.width * page.height;
    const lines = await readAnyScript(
      page,
      (await detectLines(run, page, area)).filter(runsAcross),
      engines,
    );
    return lines.length > 0 ? shownPrint(lines, (await findMask(run, page)).mask, covers) : [];
  }

  async function readOpenings(page: Pixels, reading: PageReading): Promise<string[]> {
    const upright = turned(page, reading.rotation);
    const shapes = reading.questions.flatMap(({ opening }) => opening);
    const rows: TextLine[] = [];
    for (const row of await readAnyScript(upright, shapes, engines))
      rows.push(await printedStart(run, upright, row));
    return openingsOf(reading, rows);
  }

  return {
    readOpenings,

    async readQuestions(given, { rotation, questions }) {
      const page = turned(given, rotation);
      const lines = await printOn(page, []);
      const textIn = (part: Rect) => setAsText(lines.filter((line) => isWithin(line, part, page)));
      return questions.map(({ box, more }) => [box, ...more].map(textIn).join('\n'));
    },

    async readText(page, covers = []) {
      const lines = await printOn(page, covers);
      const heights = lines.flatMap(({ letters, height }) =>
        letters.map(() => height / page.height),
      );
      return { text: setAsText(lines), ...(heights.length > 0 && { lineHeight: median(heights) }) };
    },

    async findQuestionsInText(page, runs) {
      const lines = linesOfRuns(runs);
      if (lines.flatMap(({ letters }) => letters).length < FEWEST_TYPESET) {
        const reading = await readPage(page, engines);
        return { ...reading, openings: await readOpenings(page, reading) };
      }
      const read = readerOf(lines);
      const shapes = lines.map(({ spine, height }) => ({ spine, height }));
      const reading = await readingOf(await eitherDirection(sourceOf(page, shapes, read)), 0);
      const opening: TextLine[] = [];
      for (const row of reading.questions.flatMap((question) => question.opening))
        opening.push({ ...row, letters: await read(row, 0, lengthOf(row)) });
      return { ...reading, openings: openingsOf(reading, opening) };
    },
  };
}
