// Sets one question of the generated exam: its print, the student's working and the marking.
import { figure, FIGURE, RED_INK, verdict } from './figures';
import { asIdeographs, group, handwrite, print, widthOf, wrap, type Drawing } from './lettering';
import type { BankQuestion } from './questionBank';
import type { Random } from './random';

export interface PageStyle {
  script: 'latin' | 'cjk';
  /** Whether the lines after the first are indented past the number, or start under it. */
  indent: 'hanging' | 'flush';
  fontSize: number;
  lineHeight: number;
  marked: boolean;
  pen: string;
}

export interface TypesetQuestion {
  printed: Drawing;
  answer: Drawing | null;
  marking: Drawing | null;
}

export function typesetQuestion(
  question: BankQuestion,
  number: number,
  frame: { x: number; y: number; width: number },
  style: PageStyle,
  random: Random,
): TypesetQuestion {
  const { fontSize, lineHeight } = style;
  const translate = style.script === 'cjk' ? asIdeographs : (text: string) => text;
  const right = frame.x + frame.width;
  const inset = frame.x + fontSize * 1.9;
  const printed: Drawing[] = [];
  let baseline = frame.y + fontSize;

  const paragraph = (text: string, firstLeft: number, left: number): void => {
    wrap(translate(text), fontSize, right - firstLeft, right - left).forEach((line, index) => {
      printed.push(print(line, index ? left : firstLeft, baseline, fontSize));
      baseline += lineHeight;
    });
  };

  printed.push(print(`${number}.`, frame.x, baseline, fontSize, 'bold'));
  const stem = `${question.stem}\u00a0\u00a0[${question.marks}]`;
  paragraph(stem, inset, style.indent === 'hanging' ? inset : frame.x);
  question.parts?.forEach((part, index) => {
    printed.push(print(`(${'abc'[index]})`, inset, baseline, fontSize));
    paragraph(part, inset + fontSize * 1.7, inset + fontSize * 1.7);
  });
  if (question.options) {
    const labelled = question.options.map((option, index) => `${'ABCD'[index]}.  ${option}`);
    const fitsOneRow = labelled.every((text) => widthOf(text, fontSize) < (right - inset) / 4.5);
    const perRow = fitsOneRow ? 4 : 2;
    labelled.forEach((text, index) => {
      const left = inset + ((index % perRow) * (right - inset)) / perRow;
      printed.push(print(text, left, baseline, fontSize));
      if (index % perRow === perRow - 1) baseline += lineHeight;
    });
  }

  const isWide = frame.width > 350;
  if (question.figure) {
    const left = isWide ? right - FIGURE.width - 24 : inset + 20;
    printed.push(figure(question.figure, left, baseline - fontSize * 0.6));
    if (!isWide) baseline += FIGURE.height + 4;
  }
  if (!style.marked) return { printed: group(printed), answer: null, marking: null };

  const handSize = isWide ? 18 : 15;
  const left = inset + random.between(2, 14);
  baseline -= handSize * 0.8;
  const working = question.working.map((line) => {
    baseline += handSize * 1.1;
    return handwrite(line, left + random.between(0, 6), baseline, handSize, style.pen, random);
  });
  const answer = group(working);
  const markLeft = answer.rect.x + answer.rect.width + 8;
  const marking = [verdict(!question.correction, markLeft, baseline)];
  if (question.correction) {
    const fitsBeside = markLeft + 24 + widthOf(question.correction, handSize, 'hand') * 1.1 < right;
    const [x, y] = fitsBeside ? [markLeft + 24, baseline] : [left, baseline + handSize * 1.1];
    marking.push(handwrite(question.correction, x, y, handSize, RED_INK, random));
  }
  return { printed: group(printed), answer, marking: group(marking) };
}
