// Tells how many lines a paragraph can take at most. Only the printer knows its fonts, so letters
// are taken to be as wide as in the widest of them.

const WIDTHS_EM: [RegExp, number][] = [
  [/[ ijl.,:;'!|]/, 0.32],
  [/[frtI()[\]/-]/, 0.42],
  [/[mwMW@%]/, 1],
  [/[a-z\u00df-\u00ff]/, 0.6],
  [/[A-Z]/, 0.76],
  [/\t/, 1.3],
  [/[\0-\u00de]/, 0.68],
  [/\p{M}/u, 0],
  [/[\u0100-\u08ff]/, 0.75],
  [/[\u2e80-\uffef]/u, 1.02],
];
const WIDEST_EM = 1.35;

const widths = new Map<string, number>();

function widthOf(character: string): number {
  let width = widths.get(character);
  if (width === undefined) {
    width = WIDTHS_EM.find(([pattern]) => pattern.test(character))?.[1] ?? WIDEST_EM;
    widths.set(character, width);
  }
  return width;
}

/** The lines, which joined are the paragraph again. Each is sure to fit in `widthEm`. */
export function linesOf(paragraph: string, widthEm: number): string[] {
  const lines: string[] = [];
  let [start, at, width] = [0, 0, 0];
  let word = { start: 0, width: 0 };
  for (const character of paragraph) {
    const own = widthOf(character);
    if (width + own > widthEm && character !== ' ') {
      const movesDown = word.start > start;
      lines.push(paragraph.slice(start, movesDown ? word.start : at));
      if (!movesDown) word = { start: at, width: 0 };
      ({ start, width } = word);
    }
    at += character.length;
    width += own;
    word = character === ' ' ? { start: at, width: 0 } : { ...word, width: word.width + own };
  }
  return [...lines, paragraph.slice(start)];
}
