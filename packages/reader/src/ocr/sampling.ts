// Turns parts of a page into what the networks take in: blue, green and red planes from -1 to 1.
import type { Pixels } from '@mistake-journal/scanner';
import type { Point, Size } from '@mistake-journal/shared';
import type { Values } from '../models';
import type { LineShape, Rotation } from '../reading';

/** Where a column of the result starts on the page, and the step from one row to the next. */
type Column = [x: number, y: number, stepX: number, stepY: number];

/** Each value is the mean of `taps` × `taps` bilinear samples, so that shrinking loses no stroke. */
function sample(page: Pixels, size: Size, taps: number, columnAt: (x: number) => Column): Values {
  const { width, height } = size;
  const plane = width * height;
  const data = new Float32Array(3 * plane).fill(-1);
  const bytes = page.data;
  const stride = page.width * 4;
  const weight = 1 / (127.5 * taps * taps);
  for (let column = 0; column < width * taps; column++) {
    const [startX, startY, stepX, stepY] = columnAt((column + 0.5) / taps);
    for (let row = 0; row < height * taps; row++) {
      const down = (row + 0.5) / taps;
      const x = Math.min(Math.max(startX + down * stepX - 0.5, 0), page.width - 1.001);
      const y = Math.min(Math.max(startY + down * stepY - 0.5, 0), page.height - 1.001);
      const fx = x - (x | 0);
      const fy = y - (y | 0);
      const to = ((row / taps) | 0) * width + ((column / taps) | 0);
      let from = (y | 0) * stride + (x | 0) * 4;
      for (let channel = 2; channel >= 0; channel--, from++) {
        const above = bytes[from] + (bytes[from + 4] - bytes[from]) * fx;
        const below = bytes[from + stride] + (bytes[from + stride + 4] - bytes[from + stride]) * fx;
        data[channel * plane + to] += (above + (below - above) * fy) * weight;
      }
    }
  }
  return { data, dims: [1, 3, height, width] };
}

const tapsFor = (scale: number): number => Math.min(3, Math.ceil(scale / 1.5));

export function samplePage(page: Pixels, size: Size): Values {
  const [scaleX, scaleY] = [page.width / size.width, page.height / size.height];
  return sample(page, size, tapsFor(scaleY), (x) => [x * scaleX, 0, 0, scaleY]);
}

const distance = (a: Point, b: Point): number => Math.hypot(b[0] - a[0], b[1] - a[1]);

export function lengthOf({ spine }: LineShape): number {
  return spine.slice(1).reduce((sum, point, index) => sum + distance(spine[index], point), 0);
}

/** The point so far along a line, and its direction there. Past its ends it runs straight on. */
export function alongLine({ spine }: LineShape, at: number): [...Point, ...Point] {
  let index = 1;
  for (; index < spine.length - 1 && at > distance(spine[index - 1], spine[index]); index++)
    at -= distance(spine[index - 1], spine[index]);
  const [from, to] = [spine[index - 1], spine[index]];
  const length = distance(from, to) || 1;
  const [dx, dy] = [(to[0] - from[0]) / length, (to[1] - from[1]) / length];
  return [from[0] + dx * at, from[1] + dy * at, dx, dy];
}

/** A stretch of a line, unbent, at `scale` pixels of the page to one of the result. */
export function sampleLine(
  page: Pixels,
  line: LineShape,
  from: number,
  scale: number,
  size: Size,
): Values {
  const half = (size.height * scale) / 2;
  return sample(page, size, tapsFor(scale), (column) => {
    const [x, y, dx, dy] = alongLine(line, from + column * scale);
    return [x + dy * half, y - dx * half, -dy * scale, dx * scale];
  });
}

export function turned(page: Pixels, rotation: Rotation): Pixels {
  if (rotation === 0) return page;
  const [width, height] = rotation === 180 ? [page.width, page.height] : [page.height, page.width];
  const from = new Uint32Array(Uint8Array.from(page.data).buffer);
  const to = new Uint32Array(from.length);
  const [first, across, down] = {
    90: [(page.height - 1) * page.width, -page.width, 1],
    180: [from.length - 1, -1, -page.width],
    270: [page.width - 1, page.width, -1],
  }[rotation];
  for (let y = 0; y < height; y++)
    for (let x = 0; x < width; x++) to[y * width + x] = from[first + x * across + y * down];
  return { width, height, data: new Uint8Array(to.buffer) };
}
