// A generated question with four options, of which the student has ringed B.
import { handwrite, print, seededRandom } from '@mistake-journal/scanner/testing';
import type { Rect } from '@mistake-journal/shared';
import sharp from 'sharp';

const [WIDTH, HEIGHT] = [1000, 460];

/** `marks` are the boxes of the options' letters, in fractions. */
export async function ringedOption(): Promise<{ png: Buffer; marks: Rect[] }> {
  const baselines = [190, 260, 330, 400];
  const drawings = [
    print('4. How fast does the train leave the station?', 40, 90, 34),
    ...baselines.map((y, row) =>
      print(`${'ABCD'[row]}. ${12 * row + 7} metres in a second`, 80, y, 34),
    ),
    handwrite('O', 62, 272, 76, '#d22', seededRandom(1)),
    handwrite('38 / 2 = 19', 520, 300, 50, '#1f3fa8', seededRandom(1)),
  ];
  const svg = `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" fill="white"/>${drawings.map((drawing) => drawing.svg).join('')}</svg>`;
  const size = { width: 32 / WIDTH, height: 32 / HEIGHT };
  return {
    png: await sharp(Buffer.from(svg)).png().toBuffer(),
    marks: baselines.map((y) => ({ x: 80 / WIDTH, y: (y - 28) / HEIGHT, ...size })),
  };
}
