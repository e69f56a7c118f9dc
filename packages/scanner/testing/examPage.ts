// A generated A4 page of a marked exam, with the true place of everything on it.
import type { Rect, Size } from '@mistake-journal/shared';
import sharp from 'sharp';
import { RED_INK } from './figures';
import { group, handwrite, print, PRINT_COLOUR, widthOf, type Drawing } from './lettering';
import { QUESTION_BANK } from './questionBank';
import { seededRandom, type Random } from './random';
import { typesetQuestion, type PageStyle } from './typesetQuestion';

export interface ExamPageOptions {
  /** Chooses the questions, the pen and the handwriting. */
  seed?: number;
  /** In pixels; the height follows from A4. */
  width?: number;
  columns?: 1 | 2;
  /** At most this many questions; by default, as many as fit. */
  questions?: number;
  firstNumber?: number;
  title?: string;
  /** False leaves out the student's answers and the teacher's marks. */
  marked?: boolean;
  pen?: keyof typeof PENS;
  script?: PageStyle['script'];
  indent?: PageStyle['indent'];
  /** A tight page has little more room between questions than between lines. */
  spacing?: 'roomy' | 'tight';
}

/** Rectangles are fractions of the page, and fit the ink exactly. */
export interface ExamQuestion {
  number: number;
  stem: string;
  /** Everything that belongs to the question: the three rectangles below together. */
  rect: Rect;
  printed: Rect;
  answer: Rect | null;
  /** The teacher's red tick, or the cross and the correction. */
  marking: Rect | null;
  isWrong: boolean;
}

export interface ExamPage extends Size {
  png: Buffer;
  questions: ExamQuestion[];
}

const A4 = { width: 595, height: 842 };
const MARGIN = 48;
const GUTTER = 30;
const BODY = { top: 122, bottom: 782 };
const PENS = { blue: '#1f3fa8', pencil: '#63666d' };

function furniture(title: string, style: PageStyle, columns: number, random: Random): string {
  const right = A4.width - MARGIN;
  const rule = (path: string, width: number): string =>
    `<path d="${path}" stroke="${PRINT_COLOUR}" stroke-width="${width}"/>`;
  const footer = 'Turn over';
  const drawings = [
    print(title, MARGIN, 68, 21, 'bold'),
    print('Higher tier · Answer all questions', MARGIN, 88, 10.5, 'italic'),
    print('Class', right - 150, 88, 10.5),
    print(footer, right - widthOf(footer, 9, 'italic'), 810, 9, 'italic'),
  ];
  if (style.marked) {
    drawings.push(
      handwrite('10B, seat 17', right - 112, 87, 18, style.pen, random),
      handwrite(`${random.whole(58, 74)}%`, right - 50, 60, 27, RED_INK, random),
    );
  }
  return [
    group(drawings).svg,
    rule(`M${right - 120} 90H${right}`, 0.4),
    rule(`M${MARGIN} 102H${right}`, 1.2),
    columns === 2 ? rule(`M${A4.width / 2} ${BODY.top}V${BODY.bottom}`, 0.4) : '',
  ].join('');
}

function inFractions({ rect }: Drawing): Rect {
  return {
    x: rect.x / A4.width,
    y: rect.y / A4.height,
    width: rect.width / A4.width,
    height: rect.height / A4.height,
  };
}

export async function examPage(options: ExamPageOptions = {}): Promise<ExamPage> {
  const { seed = 1, width = 1240, columns = 1, firstNumber = 1, spacing = 'roomy' } = options;
  const random = seededRandom(seed);
  const fontSize = columns === 1 ? 12 : 10.5;
  const style: PageStyle = {
    script: options.script ?? 'latin',
    indent: options.indent ?? 'hanging',
    fontSize,
    lineHeight: fontSize * (options.script === 'cjk' ? 1.65 : 1.4),
    marked: options.marked ?? true,
    pen: PENS[options.pen ?? (seed % 3 ? 'blue' : 'pencil')],
  };
  const gap = spacing === 'tight' ? fontSize * 0.55 : style.marked ? 22 : 40;
  const columnWidth = (A4.width - 2 * MARGIN - (columns - 1) * GUTTER) / columns;

  let svg = furniture(options.title ?? 'Mathematics · Mock 2', style, columns, random);
  const questions: ExamQuestion[] = [];
  let [column, y] = [0, BODY.top];
  while (column < columns && questions.length < (options.questions ?? Infinity)) {
    const source =
      QUESTION_BANK[(Math.abs(seed - 1) * 5 + questions.length) % QUESTION_BANK.length];
    const number = firstNumber + questions.length;
    const frame = { x: MARGIN + column * (columnWidth + GUTTER), y, width: columnWidth };
    const { printed, answer, marking } = typesetQuestion(source, number, frame, style, random);
    const whole = group([printed, answer, marking].filter((drawing) => drawing !== null));
    const bottom = whole.rect.y + whole.rect.height;
    if (bottom > BODY.bottom) {
      [column, y] = [column + 1, BODY.top];
      continue;
    }
    svg += whole.svg;
    y = bottom + gap;
    questions.push({
      number,
      stem: source.stem,
      rect: inFractions(whole),
      printed: inFractions(printed),
      answer: answer && inFractions(answer),
      marking: marking && inFractions(marking),
      isWrong: style.marked && source.correction !== undefined,
    });
  }

  const height = Math.round((width * A4.height) / A4.width);
  const sheet = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${A4.width} ${A4.height}" preserveAspectRatio="none">${svg}</svg>`;
  const png = await sharp(Buffer.from(sheet))
    .flatten({ background: '#fff' })
    .png({ compressionLevel: 2 })
    .toBuffer();
  return { png, width, height, questions };
}
