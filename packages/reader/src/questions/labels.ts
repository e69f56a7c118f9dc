// Tells from a row's first letters what it begins: a question, a part of one, or a section.
import type { Letter } from '../reading';

/** `Problem 7`, `7.`, `7)`, `[7]`, `7`, `⑦`, and `7.5`, which may be question 7 starting with a 5. */
export type NumberStyle = 'word' | 'dot' | 'paren' | 'bracket' | 'bare' | 'circled' | 'decimal';

export interface NumberLabel {
  kind: 'number';
  value: number;
  style: NumberStyle;
  /** How far along the row its first digit, or its word, stands. */
  at: number;
  /** And the first letter after it. */
  wordsAt: number;
  confidence: number;
  /** Whether a gap or a capital parts it from what follows. */
  setOff: boolean;
  /** As in `07`. */
  isPadded: boolean;
  /** Whether brackets for the answer stand before it. */
  afterBlank: boolean;
}

export type Label =
  | NumberLabel
  /** An option, or a sub-part, which may be a later one than the first. */
  | { kind: 'part'; isLater: boolean }
  /** Some books number their questions only this way. The name is null where it never is one. */
  | { kind: 'heading'; name: string | null };

const WORDS =
  'question|problem[ae]?|task|aufgabe|exercice|ejercicio|pregunta|questao|esercizio|soal|' +
  '问题|問題?|题目';
/** Its first letters may be torn off, or lost in the binding. */
const TORN_WORDS = 'p?r?oblem|q?u?estion';
const NUMBERS: [NumberStyle, RegExp][] = [
  [
    'word',
    new RegExp(`^[[【]?(?:${WORDS}|${TORN_WORDS}) ?[.:#]? ?(\\d{1,3})(?!\\d)[\\]】]?`, 'iu'),
  ],
  ['word', /^Q ?\.? ?(\d{1,3})(?!\d| ?[=+])/u],
  ['word', /^第 ?(\d{1,3}) ?[题題問](?![图圖)])/u],
  ['bracket', /^[[【] ?(\d{1,3}) ?[\]】]/u],
  ['dot', /^(\d{1,3}) ?(?:[.,:·。](?!\d)|、|(?=\(a\)(?! ?\(i[iv])))/u],
  ['paren', /^(\d{1,3}) ?\)/u],
  ['decimal', /^(\d{1,2})\.(?=\d)/u],
  ['bare', /^(\d{1,3})(?!\d| ?[-+×÷=*/%:<>~°.]| ?\([a-z]\))/u],
];
const CIRCLED = /^[①-⑳]/u;
/** Brackets that hold the answer, of which the reader may have seen only the end. */
const BLANK = /^(?:\(? ?[^\d\s()]? ?\)|_+) ?(?=\d)/u;
const STRAY = /^[^\p{L}\p{N}([【=≈+×÷]{1,2}(?=\d)|^[√✓vVxX] ?(?=\d{1,2}[.、])/u;

const CHINESE_NUMERAL = '[一二三四五六七八九十]{1,3}';
const HEADINGS = [
  new RegExp(`^(${CHINESE_NUMERAL}) ?[、.,]`, 'u'),
  new RegExp(`^\\((${CHINESE_NUMERAL})\\)`, 'u'),
  /^[^\p{Script=Han}\w]?()、\p{Script=Han}/u,
  /^第.{1,2}[部节章卷单]/u,
  /^(?:Section|SECTION|Part|PART) ?(?:[A-H]|[IVX]+|\d)(?![a-z])/,
  /^[[【]?(?:Exercise|EXERCISE|Example|EXAMPLE|练习|例题?|变式) ?(\d{1,3})/u,
  /^(I{1,3}|IV|VI{0,3})[.、] ?[A-Z\p{Script=Han}]/u,
  /^[[【] ?\d{1,2} ?[~～-] ?\d{1,2}/u,
];
const PART =
  /^(?:\d{0,2} ?\( ?(\d{1,2}|[a-z]|[ivx]{1,4}) ?\)|([a-h]|[ivx]{1,4})[.)]|\(?([A-E])(?:[.、)]| (?![a-z])|$))/;

/** Whether these letters may be the beginning of a label that needs more of the row. */
export function isUnfinished(letters: Letter[]): boolean {
  const spelt = spelled(letters, Infinity).text;
  if (/^\( ?[^\d\s]? ?\)? ?\d{0,2}$/u.test(spelt)) return true;
  const text = spelt.toLowerCase().replace(/[^a-z]/g, '');
  const words = `${WORDS}|section|part|exercise|example|roblem|uestion`.split('|');
  return text.length >= 2 && words.some((word) => word.startsWith(text.slice(0, 4)));
}

/** Plain characters with the letter that each came from, and a space for each wide gap. */
function spelled(letters: Letter[], height: number): { text: string; from: Letter[] } {
  let text = '';
  const from: Letter[] = [];
  letters.forEach((letter, index) => {
    const before = letters[index - 1];
    const isApart = before && /[\d.]/.test(before.text) && letter.at - before.at > 1.15 * height;
    const plain = CIRCLED.test(letter.text) ? letter.text : letter.text.normalize('NFKC');
    for (const unit of ((isApart ? ' ' : '') + plain).split('')) {
      if (unit === ' ' && (text === '' || text.endsWith(' '))) continue;
      text += unit;
      from.push(letter);
    }
  });
  return { text, from };
}

function numberOf(text: string, from: Letter[]): NumberLabel | null {
  const blank = BLANK.exec(text);
  const skipped = (blank ?? STRAY.exec(text))?.[0].length ?? 0;
  const rest = text.slice(skipped);
  const found = (style: NumberStyle, value: number, end: number): NumberLabel => ({
    kind: 'number',
    style,
    value,
    at: from[skipped].at,
    wordsAt: (from.slice(skipped + end).find(({ text }) => text !== ' ') ?? from[skipped]).at,
    confidence: Math.min(
      ...from
        .slice(skipped, skipped + end)
        .filter(({ text }) => /\p{N}/u.test(text))
        .map(({ confidence }) => confidence),
    ),
    setOff: /^(?:[A-Z]| [^a-z])/.test(rest.slice(end)),
    isPadded: rest.startsWith('0'),
    afterBlank: blank !== null,
  });
  if (CIRCLED.test(rest)) return found('circled', Number(rest[0].normalize('NFKC')), 1);
  for (const [style, pattern] of NUMBERS) {
    const match = pattern.exec(rest);
    if (!match || Number(match[1]) === 0) continue;
    // Letters of a script that the reader lacks come out as unsure digits.
    const isDot = style === 'decimal' && from[skipped + match[0].length].confidence < 0.8;
    return found(isDot ? 'dot' : style, Number(match[1]), match[0].length);
  }
  return null;
}

export function labelOf(letters: Letter[], height: number): Label | null {
  const { text, from } = spelled(letters, height);
  for (const pattern of HEADINGS) {
    const match = pattern.exec(text);
    if (match) return { kind: 'heading', name: match[1] ?? null };
  }
  const number = numberOf(text, from);
  if (number) return number;
  const part = PART.exec(text);
  return part && { kind: 'part', isLater: /^(?![1a]$)./.test(part[1] ?? part[2] ?? '') };
}

/** A question's text without the number that it is known to start with. */
export function withoutNumber(text: string, number: string | null): string {
  if (number === null) return text;
  const label = `^[[【(（]?(?:${WORDS}|${TORN_WORDS}|exercise|example|例题?|第|q)? ?[.#]? ?(?:0?${number}|\\d{1,2}(?=[.．、]\\D)|[①-⑳])`;
  return text.replace(new RegExp(`${label}[题題問]? ?[.．,:、)）\\]】]?\\s*`, 'iu'), '');
}
