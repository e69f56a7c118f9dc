// A generated, answered paper in one of several languages and ways of numbering, with the true
// place of each question.
import {
  group,
  handwrite,
  print,
  seededRandom,
  widthOf,
  wrap,
  type Drawing,
} from '@mistake-journal/scanner/testing';
import type { Rect, Size } from '@mistake-journal/shared';
import sharp from 'sharp';
import { WORDINGS, type Wording } from './wordings';

export interface PaperOptions {
  language?: keyof typeof WORDINGS;
  /** How a number is printed, with # for its digits; empty for none. */
  label?: string;
  /** What is drawn on every number. */
  frame?: 'box' | 'ring';
  /** The places of the questions whose numbers the student has scribbled over. */
  scribbled?: number[];
  first?: number;
  count?: number;
  columns?: 1 | 2;
  /** A second section begins at this place, and numbers from 1 again. */
  sectionAt?: number;
  /** The page opens with the last part of the question before. */
  opensMidway?: boolean;
  /** The first column ends with the stem of this question, and its parts go on in the second. */
  breaksAt?: number;
  squared?: boolean;
  /** A strip of the next page shows on the right. */
  facing?: boolean;
}

export interface PaperQuestion {
  number: string | null;
  stem: string;
  /** Its print and its working, in fractions of the page: one part for each column. */
  parts: Rect[];
}

export interface Paper extends Size {
  png: Buffer;
  questions: PaperQuestion[];
}

const PAGE = { width: 595, height: 842 };
const MARGIN = 44;
const GUTTER = 26;
const TOP = 110;
const SIZE = 11;
const LEADING = 17;
const PEN = '#1f3fa8';

/** Right-to-left text as it stands on the page. Numbers keep their order. */
const inVisualOrder = (text: string): string =>
  (text.match(/\d+|./gu) ?? [])
    .reverse()
    .join('')
    .replace(/[()]/g, (bracket) => (bracket === '(' ? ')' : '('));

function framed({ rect }: Drawing, frame: 'box' | 'ring' | 'scribble'): string {
  const [x, y] = [rect.x + rect.width / 2, rect.y + rect.height / 2];
  const shape = {
    box: `<rect x="${x - 7.5}" y="${y - 7}" width="15" height="14" stroke="#111" stroke-width="0.7"`,
    ring: `<circle cx="${x}" cy="${y}" r="7.5" stroke="#111" stroke-width="0.7"`,
    scribble: `<path d="M${x - 6} ${y + 4}l3 -10 1 11 3 -11 1 11 3 -10" stroke="${PEN}" stroke-width="1.6"`,
  };
  return `${shape[frame]} fill="none"/>`;
}

function grid(): string {
  const lines = Array.from(
    { length: 60 },
    (_, index) => `M${index * 14.2} 0v842M0 ${index * 14.2}h595`,
  );
  return `<path d="${lines.join('')}" stroke="#8c9bb0" stroke-width="0.5"/>`;
}

export async function paper(options: PaperOptions = {}): Promise<Paper> {
  const { language = 'english', label = '#.', first = 1, count = 5, columns = 1 } = options;
  const { face, title, headings, questions: bank }: Wording = WORDINGS[language];
  const random = seededRandom(first);
  const room = PAGE.width - (options.facing ? 70 : 0) - 2 * MARGIN;
  const width = (room - (columns - 1) * GUTTER) / columns;
  const set = (text: string, x: number, y: number, size = SIZE): Drawing =>
    language === 'hebrew'
      ? print(inVisualOrder(text), PAGE.width - x - widthOf(text, size, face), y, size, face)
      : print(text, x, y, size, face);

  let svg =
    (options.squared ? grid() : '') + set(title, 200, 62, 18).svg + print('3', 295, 812, 10).svg;
  let [left, y] = [MARGIN, TOP];
  const paragraph = (text: string, inset: number): Drawing[] =>
    wrap(text, SIZE, width - inset, width - inset, face).map((row) =>
      set(row, left + inset, (y += LEADING)),
    );
  const nextColumn = () => ([left, y] = [left + width + GUTTER, TOP]);
  const inFractions = (drawings: Drawing[]): Rect => {
    const { svg: drawn, rect } = group(drawings);
    svg += drawn;
    return {
      x: rect.x / PAGE.width,
      y: rect.y / PAGE.height,
      width: rect.width / PAGE.width,
      height: rect.height / PAGE.height,
    };
  };

  if (options.opensMidway) inFractions(paragraph(bank[1][2], 24));
  const questions: PaperQuestion[] = [];
  for (let place = 0, value = first; place < count; place++, value++) {
    if (columns === 2 && options.breaksAt === undefined && place === Math.ceil(count / 2))
      nextColumn();
    if (options.sectionAt !== undefined && (place === 0 || place === options.sectionAt)) {
      svg += set(headings[Math.sign(place)], left, (y += 1.6 * LEADING), 12).svg;
      value = 1;
    }
    y += 0.8 * LEADING;
    const [stem, ...parts] = bank[place % bank.length];
    const numbers = label ? [set(label.replace('#', String(value)), left, y + LEADING)] : [];
    if (options.frame) svg += framed(numbers[0], options.frame);
    if (options.scribbled?.includes(place)) svg += framed(numbers[0], 'scribble');
    if (label.length > 4) y += LEADING;
    const inset = label && label.length <= 4 ? 24 : 0;
    const stretches = [[...numbers, ...paragraph(stem, inset)]];
    if (place === options.breaksAt) {
      nextColumn();
      stretches.push([]);
    }
    const last = stretches[stretches.length - 1];
    last.push(...parts.flatMap((part) => paragraph(part, inset)));
    const across = language === 'hebrew' ? PAGE.width - left - 170 : left + 30;
    last.push(
      handwrite(`${7 + place}.5 x 2 = ${15 + 2 * place}`, across, (y += 24), 19, PEN, random),
    );
    questions.push({
      number: label ? String(value) : null,
      stem,
      parts: stretches.map(inFractions),
    });
  }
  for (let row = 0; options.facing && row < 16; row++) {
    const number = row % 4 === 0 ? `${first + count + row / 4}. ` : '';
    svg += set(number + bank[row % bank.length][0], PAGE.width - 60, TOP + row * 2 * LEADING).svg;
  }

  const size = { width: 1240, height: 1754 };
  const sheet = `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}" viewBox="0 0 ${PAGE.width} ${PAGE.height}">${svg}</svg>`;
  const png = await sharp(Buffer.from(sheet))
    .flatten({ background: '#fff' })
    .png({ compressionLevel: 2 })
    .toBuffer();
  return { ...size, png, questions };
}
