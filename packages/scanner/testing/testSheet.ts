// A small page of marks at known places, and a way to read what a scan made of them.
import type { Point } from '@mistake-journal/shared';
import sharp from 'sharp';

export const SHEET = { width: 600, height: 848 };

/** The middle of each mark, in fractions of the sheet. */
export const MARKS = {
  blackSquare: [0.15, 0.1],
  greyPanel: [0.65, 0.16],
  greenSquare: [0.2, 0.85],
  print: [0.5, 0.35],
  pencil: [0.5, 0.42],
  showThrough: [0.5, 0.48],
  redPen: [0.3, 0.56],
  printUnderRedPen: [0.7, 0.56],
  bluePen: [0.3, 0.64],
  highlightedPrint: [0.6, 0.75],
  decimalPoint: [0.8, 0.88],
  blankLeft: [0.06, 0.5],
  blankRight: [0.94, 0.5],
} satisfies Record<string, Point>;

function box([x, y]: Point, width: number, height: number, fill: string): string {
  const place = `x="${Math.round(x * SHEET.width - width / 2)}" y="${Math.round(y * SHEET.height - height / 2)}"`;
  return `<rect ${place} width="${width}" height="${height}" fill="${fill}" style="mix-blend-mode:multiply"/>`;
}

/** With `light`, an SVG shape that is multiplied over the page: a shadow or a colour cast. */
export async function testSheet(
  light = '',
): Promise<{ png: Buffer; width: number; height: number }> {
  const shapes = [
    box(MARKS.blackSquare, 70, 70, '#181818'),
    box(MARKS.greyPanel, 220, 140, '#b4b4b4'),
    box(MARKS.greenSquare, 90, 90, '#30a050'),
    box(MARKS.print, 400, 3, '#202020'),
    box(MARKS.pencil, 400, 3, '#c0c0c0'),
    box(MARKS.showThrough, 400, 4, '#f6f6f6'),
    box([0.5, MARKS.redPen[1]], 400, 4, '#e03038'),
    box(MARKS.printUnderRedPen, 4, 40, '#202020'),
    box([0.5, MARKS.bluePen[1]], 400, 4, '#3848b8'),
    box(MARKS.highlightedPrint, 240, 26, '#ffa0b8'),
    box(MARKS.highlightedPrint, 200, 3, '#303030'),
    box(MARKS.decimalPoint, 3, 3, '#202020'),
    `<g style="mix-blend-mode:multiply">${light}</g>`,
  ];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SHEET.width}" height="${SHEET.height}">
    <rect width="100%" height="100%" fill="white"/>${shapes.join('')}</svg>`;
  return { ...SHEET, png: await sharp(Buffer.from(svg)).png().toBuffer() };
}

export interface Picture {
  width: number;
  height: number;
  /** Red, green and blue at a point given in fractions. */
  colourAt(point: Point): number[];
  greyAt(point: Point): number;
}

export async function pictureOf(image: Uint8Array): Promise<Picture> {
  const { data, info } = await sharp(image)
    .removeAlpha()
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const colourAt = ([x, y]: Point) => {
    const at = (Math.floor(y * height) * width + Math.floor(x * width)) * 3;
    return [...data.subarray(at, at + 3)];
  };
  return {
    width,
    height,
    colourAt,
    greyAt: (point) => colourAt(point).reduce((a, b) => a + b) / 3,
  };
}
