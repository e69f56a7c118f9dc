// The diagrams of the generated exam, and the teacher's ticks and crosses.
import { group, print, PRINT_COLOUR, type Drawing } from './lettering';

export const RED_INK = '#d3232f';
/** Every diagram is drawn in a frame of this size. */
export const FIGURE = { width: 130, height: 86 };

type Label = [text: string, x: number, y: number];
const bar = (count: number, index: number): string =>
  `<path d="M${28 + index * 24} 72v${-count * 9}h16v${count * 9}z" fill="#a9adb5"/>`;

const FIGURES = {
  triangle: {
    shapes: '<path d="M12 72H108V14Z" fill="#e9eaee"/><path d="M100 72v-8h8"/>',
    labels: [
      ['A', 1, 78],
      ['B', 111, 12],
      ['C', 111, 78],
      ['13 cm', 32, 38],
      ['5 cm', 111, 46],
    ],
  },
  parabola: {
    shapes:
      '<path d="M4 46H122m-5-2.5 5 2.5-5 2.5M44 86V3m-2.5 5 2.5-5 2.5 5"/><path d="M19 8Q60 148 101 8" stroke-width="1.2"/>',
    labels: [
      ['x', 121, 57],
      ['y', 49, 8],
      ['−1', 17, 56],
      ['3', 90, 56],
      ['O', 35, 43],
    ],
  },
  circle: {
    shapes:
      '<circle cx="62" cy="46" r="36"/><path d="M32.5 66.6 62 46l29.5 20.6L54 10.9Z"/><path d="M55 51q7 6 14 0"/>',
    labels: [
      ['P', 22, 75],
      ['Q', 95, 75],
      ['R', 48, 7],
      ['O', 57, 42],
      ['110°', 53, 66],
    ],
  },
  bars: {
    shapes: `<path d="M18 2V72H128"/>${[3, 7, 6, 4].map(bar).join('')}`,
    labels: [
      ['1', 34, 83],
      ['2', 58, 83],
      ['3', 82, 83],
      ['4', 106, 83],
      ['4', 9, 39],
      ['7', 9, 12],
    ],
  },
} satisfies Record<string, { shapes: string; labels: Label[] }>;
export type FigureName = keyof typeof FIGURES;

export function figure(name: FigureName, x: number, y: number): Drawing {
  const { shapes, labels } = FIGURES[name];
  const style = `fill="none" stroke="${PRINT_COLOUR}" stroke-width="0.8" stroke-linejoin="round"`;
  return group([
    {
      svg: `<g transform="translate(${x} ${y})" ${style}>${shapes}</g>`,
      rect: { x: x + 28, y: y + 14, width: 68, height: 58 },
    },
    ...labels.map(([text, left, baseline]) => print(text, x + left, y + baseline, 9)),
  ]);
}

/** A tick or a cross that stands on the baseline at (x, y). */
export function verdict(isRight: boolean, x: number, y: number): Drawing {
  const strokes = isRight ? 'm0-6q3 3 5 7q5-10 14-16' : 'm1-12q6 6 12 13m0-14q-7 6-12 14';
  return {
    svg: `<path d="M${x} ${y}${strokes}" fill="none" stroke="${RED_INK}" stroke-width="1.5" stroke-linecap="round" stroke-linejoin="round"/>`,
    rect: { x: x - 1, y: y - 16, width: isRight ? 21 : 15, height: 18 },
  };
}
