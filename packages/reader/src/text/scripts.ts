// Reads lines in whichever script they are. The main recogniser is best at Chinese, digits and
// signs, but has no Hangul, drops accents and loses spaces, so Tesseract's words are laid over it.
import type { Pixels } from '@mistake-journal/scanner';
import { textOf, type Recognise } from '../ocr/recognise';
import { lengthOf } from '../ocr/sampling';
import type { Language, ReadWords, Word } from '../ocr/tesseract';
import type { Letter, LineShape, TextLine } from '../reading';

export interface Readers {
  recognise: Recognise;
  readWords: ReadWords;
}

const PROBES = 3;
const LATIN_LANGUAGES: Language[] = ['french', 'german', 'portuguese'];
const HANGUL = /\p{Script=Hangul}/gu;
const HAN = /\p{Script=Han}/gu;
const LATIN = /\p{Script=Latin}/gu;
const ACCENTED = /[À-ÖØ-öø-ž]/u;
const ENGLISH = /\b(?:the|of|and|is|what|which|that|with)\b/i;

const count = (text: string, pattern: RegExp): number => text.match(pattern)?.length ?? 0;
const sureText = (letters: Letter[]): string =>
  textOf(letters.filter(({ confidence }) => confidence > 0.9));
const wordsText = (words: Word[]): string => words.map(({ text }) => text).join(' ');

/** How much of a line, in its heights, has no letter that was surely read. */
function unreadOf(line: TextLine): number {
  const text = sureText(line.letters);
  return lengthOf(line) / line.height - count(text, HAN) * 0.6 - text.length * 0.6;
}

function isLatin({ letters }: TextLine): boolean {
  const text = sureText(letters);
  return count(text, LATIN) >= Math.max(6, text.length / 2) && count(text, HAN) === 0;
}

const most = (lines: TextLine[], measure: (line: TextLine) => number): TextLine[] =>
  [...lines].sort((a, b) => measure(b) - measure(a)).slice(0, PROBES);

async function isKorean(page: Pixels, lines: TextLine[], { readWords }: Readers): Promise<boolean> {
  if (
    count(lines.map(({ letters }) => sureText(letters)).join(''), HAN) > Math.max(8, lines.length)
  )
    return false;
  let syllables = 0;
  for (const line of most(lines, unreadOf).filter((line) => unreadOf(line) > 3)) {
    const words = await readWords(page, line, 'korean');
    syllables += count(wordsText(words.filter(({ confidence }) => confidence > 0.88)), HANGUL);
    if (syllables >= 5) return true;
  }
  return false;
}

/** The language that reads the longest lines most surely. Any of them reads English. */
async function latinLanguage(
  page: Pixels,
  lines: TextLine[],
  { readWords }: Readers,
): Promise<Language> {
  let best = { language: LATIN_LANGUAGES[0], sureness: 0 };
  for (const language of LATIN_LANGUAGES) {
    const words: Word[] = [];
    for (const line of most(lines, ({ letters }) => letters.length))
      words.push(...(await readWords(page, line, language)));
    const text = wordsText(words);
    if (ENGLISH.test(text) && !ACCENTED.test(text)) break;
    const sureness =
      words.reduce((sum, word) => sum + word.confidence * word.text.length, 0) / text.length;
    if (sureness > best.sureness) best = { language, sureness };
  }
  return best.language;
}

function lettersOf({ text, from, to, confidence }: Word): Letter[] {
  const characters = [...text];
  const step = (to - from) / characters.length;
  return characters.map((text, index) => ({ text, at: from + (index + 0.5) * step, confidence }));
}

const spaceAt = (at: number): Letter => ({ text: ' ', at, confidence: 1 });

/** Each word takes the letters nearest to it, and replaces them where `isBetter` says so. */
function overlaid(
  letters: Letter[],
  words: Word[],
  isBetter: (word: Word, own: Letter[]) => boolean,
): Letter[] {
  if (words.length === 0) return letters;
  const bounds = words.slice(1).map((word, index) => (words[index].to + word.from) / 2);
  return words.flatMap((word, index) => {
    const own = letters.filter(
      ({ at }) => at >= (bounds[index - 1] ?? -Infinity) && at < (bounds[index] ?? Infinity),
    );
    return [...(isBetter(word, own) ? lettersOf(word) : own), spaceAt(bounds[index] ?? word.to)];
  });
}

const isBetterHangul = (word: Word, own: Letter[]): boolean =>
  count(word.text, HANGUL) > 0 &&
  word.confidence > 0.4 &&
  count(sureText(own), LATIN) < 3 &&
  count(sureText(own), HAN) < 2;

const isBetterLatin = (word: Word, own: Letter[]): boolean =>
  word.confidence > (ACCENTED.test(word.text) ? 0.6 : 0.9) &&
  (count(word.text, LATIN) >= 2 || ACCENTED.test(word.text)) &&
  Math.abs(word.text.length - textOf(own).trim().length) <= 3;

export async function readAnyScript(
  page: Pixels,
  shapes: LineShape[],
  readers: Readers,
): Promise<TextLine[]> {
  const lines: TextLine[] = [];
  for (const shape of shapes)
    lines.push({ ...shape, letters: await readers.recognise(page, shape) });

  const latin = lines.filter(isLatin);
  const language = latin.length > 0 ? await latinLanguage(page, latin, readers) : null;
  const hasKorean = await isKorean(page, lines, readers);
  for (const line of lines) {
    if (hasKorean && unreadOf(line) > (latin.includes(line) ? 5 : 1)) {
      const words = await readers.readWords(page, line, 'korean');
      line.letters = overlaid(line.letters, words, isBetterHangul);
    } else if (language && latin.includes(line))
      line.letters = overlaid(
        line.letters,
        await readers.readWords(page, line, language),
        isBetterLatin,
      );
  }
  return lines;
}
