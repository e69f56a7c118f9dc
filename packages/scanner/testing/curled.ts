// Photographs a page that lies in a wave, as a curled sheet or a bound book's page does.
import type { Point, Quad } from '@mistake-journal/shared';
import sharp from 'sharp';
import type { Photo } from './photographed';

export interface CurlOptions {
  /** The steepest slope of the paper, in radians. */
  curl?: number;
  /** How much of the frame's height the page spans. From about 1.3 it is a close-up. */
  fill?: number;
}

const [WIDTH, HEIGHT] = [1050, 1400];
/** A 27 mm lens, in pixels. */
const FOCAL = 1092;
const DESK = [120, 84, 56];
const PAPER = 0.9;

export async function curled(page: { png: Buffer }, options: CurlOptions = {}): Promise<Photo> {
  const { curl = 0.5, fill = 0.78 } = options;
  const { data, info } = await sharp(page.png)
    .resize({ height: Math.round(fill * HEIGHT) })
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });

  // Each column of the page, in space: the paper bends without stretching.
  const columns: Point[] = [[-0.47 * info.width, FOCAL]];
  for (let column = 1; column <= info.width; column++) {
    const slope = curl * Math.cos((5 * column) / info.width);
    const [x, depth] = columns[column - 1];
    columns.push([x + Math.cos(slope), depth - Math.sin(slope)]);
  }
  const seenAt = columns.map(([x, depth]) => WIDTH / 2 + (x * FOCAL) / depth);

  const photo = new Uint8Array(WIDTH * HEIGHT * 3).map((_, at) => DESK[at % 3]);
  for (let x = 0, column = 0; x < WIDTH; x++) {
    while (seenAt[column + 1] < x + 0.5) column++;
    if (x + 0.5 < seenAt[0] || column >= info.width) continue;
    for (let y = 0; y < HEIGHT; y++) {
      const row = ((y + 0.5 - HEIGHT / 2) * columns[column][1]) / FOCAL + info.height / 2 - 0.5;
      if (row < 0 || row >= info.height - 1) continue;
      for (let channel = 0; channel < 3; channel++) {
        const at = (Math.floor(row) * info.width + column) * 3 + channel;
        const level = data[at] + (data[at + info.width * 3] - data[at]) * (row % 1);
        photo[(y * WIDTH + x) * 3 + channel] = PAPER * level;
      }
    }
  }

  function locate([x, y]: Point): Point {
    const column = Math.round(x * info.width);
    const down = ((y - 0.5) * info.height * FOCAL) / columns[column][1];
    return [seenAt[column] / WIDTH, 0.5 + down / HEIGHT];
  }
  const size = { width: WIDTH, height: HEIGHT };
  const jpeg = await sharp(photo, { raw: { ...size, channels: 3 } })
    .jpeg({ quality: 90 })
    .toBuffer();
  const corners: Quad = [locate([0, 0]), locate([1, 0]), locate([1, 1]), locate([0, 1])];
  return { ...size, jpeg, corners, locate };
}
