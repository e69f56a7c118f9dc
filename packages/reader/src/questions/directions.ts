// Shows the rules a right-to-left page in a mirror, so that they need know only one direction.
import type { Box } from '@mistake-journal/scanner/ink';
import type { Point, Size } from '@mistake-journal/shared';
import { lengthOf } from '../ocr/sampling';
import type { Letter, LineShape } from '../reading';
import type { Source } from './sheet';

const BRACKETS = '()[]';

export const mirroredBox = (box: Box, { width }: Size): Box => ({
  ...box,
  left: width - box.right,
  right: width - box.left,
});

export const mirroredLine = (line: LineShape, { width }: Size): LineShape => ({
  ...line,
  spine: line.spine.map(([x, y]): Point => [width - x, y]).reverse(),
});

/** Letters in the order that they are read from the right. A number's digits keep theirs. */
function fromTheRight(letters: Letter[], length: number): Letter[] {
  const runs: Letter[][] = [];
  for (const letter of letters) {
    const isDigit = /\d/.test(letter.text);
    const last = runs[0]?.at(-1);
    if (isDigit && last && /\d/.test(last.text)) runs[0].push(letter);
    else runs.unshift([letter]);
  }
  const places = letters.map(({ at }) => length - at).reverse();
  return runs.flat().map((letter, index) => {
    const bracket = BRACKETS.indexOf(letter.text.normalize('NFKC'));
    return {
      ...letter,
      at: places[index],
      text: bracket < 0 ? letter.text : BRACKETS[bracket ^ 1],
    };
  });
}

export function mirrored(source: Source): Source {
  const box = (seen: Box) => mirroredBox(seen, source);
  return {
    ...source,
    lines: source.lines.map((line) => mirroredLine(line, source)),
    marks: source.marks.map(box),
    cores: source.cores.map(box),
    lightAround: (seen) => source.lightAround(box(seen)),
    async read(line, from, to, noRed) {
      const length = lengthOf(line);
      const letters = await source.read(
        mirroredLine(line, source),
        length - to,
        length - from,
        noRed,
      );
      return fromTheRight(letters, length);
    },
  };
}
