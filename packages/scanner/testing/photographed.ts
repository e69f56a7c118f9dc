// Photographs a page: a pinhole camera above a desk, uneven light, a shadow and sensor noise.
import type { Point, Quad, Size } from '@mistake-journal/shared';
import sharp from 'sharp';
import { seededRandom } from './random';

export interface PhotoOptions extends Partial<Size> {
  /** Chooses the angles that are not given, the shadow and the grain. */
  seed?: number;
  /** Degrees by which the page's top leans away from the camera. */
  tiltX?: number;
  /** Degrees by which the page's right side leans away from the camera. */
  tiltY?: number;
  /** Degrees clockwise by which the page is turned in the frame. */
  roll?: number;
  /** How much of the frame the page spans. From about 1.2 it is a close-up with no edge. */
  fill?: number;
  /** The lens, in 35 mm terms. */
  focalLength35?: number;
  /** False leaves the focal length out of the EXIF data. */
  exif?: boolean;
  desk?: keyof typeof DESKS;
  /** How much light a shadow across the page takes away, from 0 to 1. */
  shadow?: number;
}

export interface Photo extends Size {
  jpeg: Buffer;
  /** The page's true corners, in fractions of the photo. */
  corners: Quad;
  /** Where a point of the page lies in the photo, both in fractions. */
  locate(point: Point): Point;
}

const DESKS = { wood: [168, 122, 82], pale: [214, 212, 208], dark: [52, 58, 70] };
const PAPER = [0.96, 0.95, 0.92];
const FILM_DIAGONAL_MM = Math.hypot(36, 24);
const clamp = (value: number): number => (value < 0 ? 0 : value > 1 ? 1 : value);
const ease = (value: number): number => value * value * (3 - 2 * value);

/** The camera's two mappings between the page and the photo, in pixels from their centres. */
function aimCamera(page: Size, frame: Size, angles: number[], focal: number, fill: number) {
  const [[sinX, cosX], [sinY, cosY], [sinZ, cosZ]] = angles.map((degrees) => [
    Math.sin((degrees * Math.PI) / 180),
    Math.cos((degrees * Math.PI) / 180),
  ]);
  const roll = ([x, y, z]: number[]): number[] => [x * cosZ - y * sinZ, x * sinZ + y * cosZ, z];
  const across = roll([cosY, 0, sinY]);
  const down = roll([sinX * sinY, cosX, -sinX * cosY]);
  const corners = [-0.5, 0.5].flatMap((x) =>
    [-0.5, 0.5].map((y) => [x * page.width, y * page.height]),
  );
  const inSpace = (x: number, y: number): number[] =>
    across.map((_, i) => across[i] * x + down[i] * y);
  const distance = Math.max(
    ...corners.map(([x, y]) => {
      const [right, below, depth] = inSpace(x, y);
      const reach = Math.max(Math.abs(right) / frame.width, Math.abs(below) / frame.height);
      return (2 * focal * reach) / fill - depth;
    }),
  );
  const [a, b, d, e] = [across[0], down[0], across[1], down[1]].map((value) => value * focal);
  const [g, h] = [across[2], down[2]];
  return {
    project(x: number, y: number): Point {
      const depth = g * x + h * y + distance;
      return [(a * x + b * y) / depth, (d * x + e * y) / depth];
    },
    inverse: [
      e * distance,
      -b * distance,
      -d * distance,
      a * distance,
      d * h - e * g,
      b * g - a * h,
      a * e - b * d,
    ],
  };
}

/** Soft streaks, like the grain of wood, as one byte for each pixel of the frame. */
function deskGrain({ width, height }: Size, seed: number): Promise<Buffer> {
  const random = seededRandom(seed);
  const raw = { width: 5, height: 260, channels: 1 as const };
  const streaks = Uint8Array.from({ length: raw.width * raw.height }, () => random.whole(0, 255));
  return sharp(streaks, { raw })
    .resize(width, height, { fit: 'fill' })
    .extractChannel(0)
    .raw()
    .toBuffer();
}

export async function photographed(
  page: { png: Buffer },
  options: PhotoOptions = {},
): Promise<Photo> {
  const { seed = 1, width = 1500, height = 2000, fill = 0.88, focalLength35 = 26 } = options;
  const { desk = 'wood', shadow = 0.28, exif = true } = options;
  const random = seededRandom(seed);
  const drawn = [random.between(6, 16), random.between(-8, 8), random.between(-5, 5)];
  const angles = [options.tiltX, options.tiltY, options.roll].map((given, i) => given ?? drawn[i]);
  const focal = (focalLength35 * Math.hypot(width, height)) / FILM_DIAGONAL_MM;

  // The page is brought to about its size in the photo first, so that sampling does not alias.
  const span = Math.round(Math.max(width, height) * fill);
  const { data: sheet, info } = await sharp(page.png)
    .resize(span, span, { fit: 'inside', withoutEnlargement: true })
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const camera = aimCamera(info, { width, height }, angles, focal, fill);
  const [ux, uy, vx, vy, wx, wy, w0] = camera.inverse;
  const grain = await deskGrain({ width, height }, seed);
  const [deskColour, grainDepth] = [DESKS[desk], desk === 'wood' ? 0.16 : 0.04];
  const bearing = random.between(0.3, Math.PI - 0.3);
  const [shadowX, shadowY] = [Math.cos(bearing) / width, Math.sin(bearing) / height];
  const [halfWidth, halfHeight, stride] = [info.width / 2, info.height / 2, info.width * 3];

  const photo = new Uint8ClampedArray(width * height * 3);
  let noise = seed;
  for (let row = 0, pixel = 0; row < height; row++) {
    const y = row + 0.5 - height / 2;
    for (let column = 0; column < width; column++, pixel++) {
      const x = column + 0.5 - width / 2;
      const w = wx * x + wy * y + w0;
      const u = (ux * x + uy * y) / w;
      const v = (vx * x + vy * y) / w;
      const inside = w > 0 ? Math.min(halfWidth - Math.abs(u), halfHeight - Math.abs(v)) : -span;
      const paper = clamp(inside + 0.5);
      const contactShadow = 1 - 0.22 * ease(clamp(1 + inside / (span * 0.007)));
      const wood = (1 - paper) * contactShadow * (1 + grainDepth * (grain[pixel] / 255 - 0.5));
      const vignette = 1 - 0.22 * ((x * x) / (width * width) + (y * y) / (height * height));
      const light = vignette * (1 - shadow * ease(clamp((x * shadowX + y * shadowY - 0.1) * 9)));
      noise = (Math.imul(noise, 1664525) + 1013904223) | 0;

      const sheetX = Math.min(Math.max(u + halfWidth - 0.5, 0), info.width - 1.001);
      const sheetY = Math.min(Math.max(v + halfHeight - 0.5, 0), info.height - 1.001);
      const alongX = sheetX - (sheetX | 0);
      const alongY = sheetY - (sheetY | 0);
      for (let channel = 0; channel < 3; channel++) {
        const at = (sheetY | 0) * stride + (sheetX | 0) * 3 + channel;
        const upper = sheet[at] + (sheet[at + 3] - sheet[at]) * alongX;
        const lower = sheet[at + stride] + (sheet[at + stride + 3] - sheet[at + stride]) * alongX;
        const ink = (upper + (lower - upper) * alongY) * PAPER[channel];
        photo[pixel * 3 + channel] =
          (ink * paper + deskColour[channel] * wood) * light + (noise >> 29);
      }
    }
  }

  const image = sharp(photo, { raw: { width, height, channels: 3 } }).jpeg({ quality: 88 });
  if (exif) image.withExif({ IFD2: { FocalLengthIn35mmFilm: String(focalLength35) } });
  const locate = ([pageX, pageY]: Point): Point => {
    const [x, y] = camera.project((pageX - 0.5) * info.width, (pageY - 0.5) * info.height);
    return [x / width + 0.5, y / height + 0.5];
  };
  const corners: Quad = [locate([0, 0]), locate([1, 0]), locate([1, 1]), locate([0, 1])];
  return { jpeg: await image.toBuffer(), width, height, corners, locate };
}
