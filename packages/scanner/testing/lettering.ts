// Draws print and handwriting as SVG outlines, so that no font of the machine is involved.
import { createRequire } from 'node:module';
import type { Rect } from '@mistake-journal/shared';
import opentype from 'opentype.js';
import { seededRandom, type Random } from './random';

/** A piece of SVG and the rectangle that its ink fills. */
export interface Drawing {
  svg: string;
  rect: Rect;
}

const FONT_FILES = {
  regular: 'stix-two-text/files/stix-two-text-latin-400-normal.woff',
  italic: 'stix-two-text/files/stix-two-text-latin-400-italic.woff',
  bold: 'stix-two-text/files/stix-two-text-latin-700-normal.woff',
  hand: 'caveat/files/caveat-latin-400-normal.woff',
  chinese: 'zcool-xiaowei/files/zcool-xiaowei-chinese-simplified-400-normal.woff',
  korean: 'nanum-gothic/files/nanum-gothic-korean-400-normal.woff',
  hebrew: 'noto-sans-hebrew/files/noto-sans-hebrew-hebrew-400-normal.woff',
};
export type Face = keyof typeof FONT_FILES;
export const PRINT_COLOUR = '#16171b';

const IDEOGRAPH = /[\u4e00-\u9fff]/;
/** A letter that stands alone is a variable, and is set in italics. */
const VARIABLE = /((?<![A-Za-z])[nxy](?![A-Za-z]))/;
const fonts = new Map<Face, opentype.Font>();

function fontOf(face: Face): opentype.Font {
  const font =
    fonts.get(face) ??
    opentype.loadSync(createRequire(import.meta.url).resolve(`@fontsource/${FONT_FILES[face]}`));
  fonts.set(face, font);
  return font;
}

export function group(drawings: Drawing[]): Drawing {
  const rects = drawings.map(({ rect }) => rect);
  const x = Math.min(...rects.map((rect) => rect.x));
  const y = Math.min(...rects.map((rect) => rect.y));
  const width = Math.max(...rects.map((rect) => rect.x + rect.width)) - x;
  const height = Math.max(...rects.map((rect) => rect.y + rect.height)) - y;
  return { svg: drawings.map(({ svg }) => svg).join(''), rect: { x, y, width, height } };
}

/** Strokes in a square: not a real character, but as dense and as evenly spaced as one. */
function ideograph(character: string, x: number, y: number, size: number): opentype.Path {
  const random = seededRandom(character.charCodeAt(0));
  const path = new opentype.Path();
  const bar = (left: number, top: number, width: number, height: number, lean = 0): void => {
    const [fromX, fromY] = [x + left * size, y + (top - 0.82) * size];
    path.moveTo(fromX, fromY);
    path.lineTo(fromX + width * size, fromY);
    path.lineTo(fromX + (width + lean) * size, fromY + height * size);
    path.lineTo(fromX + lean * size, fromY + height * size);
    path.close();
  };
  for (let count = random.whole(3, 5), index = 0; index < count; index++) {
    const left = random.between(0.05, 0.4);
    bar(left, 0.08 + (0.78 * index) / (count - 1), random.between(0.7, 0.95) - left, 0.04);
  }
  for (let count = random.whole(2, 4), index = 0; index < count; index++) {
    const top = random.between(0, 0.35);
    const [left, lean] = [0.18 + (0.58 * index) / (count - 1), random.pick([0, 0, -0.12, 0.12])];
    bar(left, top, 0.06, random.between(0.65, 0.92) - top, lean);
  }
  return path;
}

function runsOf(text: string, face: Face): { text: string; face: Face }[] {
  // These fonts hold their own script alone.
  if (face === 'chinese' || face === 'korean' || face === 'hebrew')
    return text
      .split(/([ -~]+)/)
      .map((run, index) => ({ text: run, face: index % 2 ? 'regular' : face }));
  return text
    .split(VARIABLE)
    .flatMap((part, index) =>
      part
        .split(/([\u4e00-\u9fff])/)
        .map((run) => ({ text: run, face: index % 2 && face === 'regular' ? 'italic' : face })),
    );
}

const isMadeUp = ({ text, face }: { text: string; face: Face }): boolean =>
  face !== 'chinese' && IDEOGRAPH.test(text);

export function widthOf(text: string, size: number, face: Face = 'regular'): number {
  return runsOf(text, face).reduce(
    (sum, run) => sum + (isMadeUp(run) ? size : fontOf(run.face).getAdvanceWidth(run.text, size)),
    0,
  );
}

/** One line of text whose baseline starts at (x, y). */
export function print(
  text: string,
  x: number,
  y: number,
  size: number,
  face: Face = 'regular',
  colour = PRINT_COLOUR,
): Drawing {
  const path = new opentype.Path();
  for (const run of runsOf(text, face)) {
    path.extend(
      isMadeUp(run)
        ? ideograph(run.text, x, y, size)
        : fontOf(run.face).getPath(run.text, x, y, size),
    );
    x += widthOf(run.text, size, run.face);
  }
  const { x1, y1, x2, y2 } = path.getBoundingBox();
  return {
    svg: `<path d="${path.toPathData(2)}" fill="${colour}"/>`,
    rect: { x: x1, y: y1, width: x2 - x1, height: y2 - y1 },
  };
}

/** Like print, but each word wanders a little in size and from the baseline. */
export function handwrite(
  text: string,
  x: number,
  y: number,
  size: number,
  colour: string,
  random: Random,
): Drawing {
  const slope = random.between(-0.025, 0.012);
  let offset = 0;
  return group(
    text.split(' ').map((word) => {
      const wordSize = size * random.between(0.94, 1.06);
      const baseline = y + offset * slope + random.between(-0.03, 0.03) * size;
      const drawing = print(word, x + offset, baseline, wordSize, 'hand', colour);
      offset += widthOf(word, wordSize, 'hand') + size * random.between(0.24, 0.34);
      return drawing;
    }),
  );
}

/** Breaks text into lines: the first at most `firstWidth` wide, the others `width`. */
export function wrap(
  text: string,
  size: number,
  firstWidth: number,
  width: number,
  face?: Face,
): string[] {
  const lines = [''];
  for (const word of text.split(/(?<=[ \u4e00-\u9fff])/)) {
    const room = lines.length === 1 ? firstWidth : width;
    if (widthOf((lines[lines.length - 1] + word).trimEnd(), size, face) > room) lines.push(word);
    else lines[lines.length - 1] += word;
  }
  return lines.map((line) => line.trimEnd());
}

/** Stands in for Chinese text: each word becomes an ideograph or two, and the maths stays. */
export function asIdeographs(text: string): string {
  return text.replace(/ ?[A-Za-z]{2,} ?/g, (word) =>
    [...word.trim().slice(0, Math.ceil(word.trim().length / 3))]
      .map((letter, index) => String.fromCharCode(0x4e00 + letter.charCodeAt(0) * (7 + index)))
      .join(''),
  );
}
