// Reads a line word by word in a language that the main recogniser lacks letters for.
// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- every program that imports this needs it
/// <reference path="./tesseract-core.d.ts" />
import type { Pixels } from '@mistake-journal/scanner';
import { gunzipSync, strToU8 } from 'fflate';
import TesseractCore from 'tesseract.js-core/tesseract-core-simd-lstm.js';
import { loadedOnce } from '../models';
import type { LineShape } from '../reading';
import type { Runtime } from '../runtime';
import { lengthOf, sampleLine } from './sampling';

/** Between them, the last three have the accents of Spanish, Italian and Dutch too. */
export type Language = 'korean' | 'french' | 'german' | 'portuguese';

export interface Word {
  text: string;
  /** In pixels along the line. */
  from: number;
  to: number;
  confidence: number;
}

export type ReadWords = (page: Pixels, line: LineShape, language: Language) => Promise<Word[]>;

const HEIGHT = 48;
/** The strip that it sees, in heights of the line. */
const STRIP = 1.45;
const NEURAL_ENGINE = 1;
const ONE_LINE = '7';

/** Tesseract lists Korean by the syllable, and only its running text has the real spaces. */
function spacedAs(text: string, pieces: Word[]): Word[] {
  const words: Word[] = [];
  let end = 0;
  for (const piece of pieces) {
    const start = text.indexOf(piece.text, end);
    const last = words.at(-1);
    const isSyllable =
      /\p{Script=Hangul}/u.test(piece.text[0]) && /[\p{Script=Hangul}\d]$/u.test(last?.text ?? '');
    if (last && start === end && isSyllable) {
      const confidence = Math.max(last.confidence, piece.confidence);
      Object.assign(last, { text: last.text + piece.text, to: piece.to, confidence });
    } else words.push(piece);
    end = start + piece.text.length;
  }
  return words;
}

export function createWordReader(runtime: Runtime): ReadWords {
  const coreOf = loadedOnce(async (file: 'tesseract.wasm') =>
    TesseractCore({ wasmBinary: await runtime.file(file), print() {}, printErr() {} }),
  );
  const engineOf = loadedOnce(async (language: Language) => {
    const { FS, TessBaseAPI } = await coreOf('tesseract.wasm');
    FS.writeFile(`/${language}.traineddata`, gunzipSync(await runtime.file(`${language}.bin`)));
    const engine = new TessBaseAPI();
    if (engine.Init('/', language, NEURAL_ENGINE) !== 0)
      throw new Error(`Cannot load ${language}.`);
    FS.unlink(`/${language}.traineddata`);
    engine.SetVariable('tessedit_pageseg_mode', ONE_LINE);
    engine.SetVariable('preserve_interword_spaces', '1');
    return { FS, engine };
  });

  return async (page, line, language) => {
    const { FS, engine } = await engineOf(language);
    const scale = (line.height * STRIP) / HEIGHT;
    const start = -0.4 * line.height;
    const width = Math.ceil((lengthOf(line) - 2 * start) / scale);
    const { data } = sampleLine(page, line, start, scale, { width, height: HEIGHT });
    const header = strToU8(`P5 ${width} ${HEIGHT} 255\n`);
    const file = new Uint8Array(header.length + width * HEIGHT);
    file.set(header);
    const green = data.subarray(width * HEIGHT, 2 * width * HEIGHT);
    file.set(
      green.map((value) => (value + 1) * 127.5),
      header.length,
    );
    FS.writeFile('/input', file);
    engine.SetImageFile(1, 0);
    const table = engine
      .GetTSVText(0)
      .split('\n')
      .map((row) => row.split('\t'));
    const text = engine.GetUTF8Text();
    engine.Clear();
    const pieces = table
      .map((cells) => cells.slice(6))
      .filter((cells) => cells[5]?.trim())
      .map(([left, , length, , confidence, text]) => ({
        text,
        from: start + Number(left) * scale,
        to: start + (Number(left) + Number(length)) * scale,
        confidence: Number(confidence) / 100,
      }));
    return spacedAs(text, pieces);
  };
}
