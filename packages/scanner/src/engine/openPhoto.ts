// A decoded photo, with the two copies that drawing reads: a small one and the full-size one.
import type { Rect } from '@mistake-journal/shared';
import type { SkImage } from '@shopify/react-native-skia';
import {
  boundsOf,
  chain,
  invert,
  squareToRect,
  transformQuad,
  type Matrix,
} from '../geometry/matrix';
import { TO_STORED, uprightSize } from '../geometry/orientation';
import type { Photo } from '../geometry/proportions';
import { WHOLE_QUAD, fitWithin, longEdgeOf } from '../geometry/view';
import { inspectPhoto } from '../photo/inspect';
import { PhotoError, type PhotoProblem } from '../photo/photoError';
import { openWithinLimit, type PhotoInput } from '../photo/photoInput';
import { needsDarkGround, onDarkGround } from './backdrop';
import type { Host } from './host';
import { OutOfMemory } from './skia';

const SMALL_LONG_EDGE = 1024;
/** Bounds memory and fits a graphics chip; a 24 megapixel photo still stays as it is. */
export const FULL_LONG_EDGE = 6000;

export interface Copy {
  image: SkImage;
  /** From fractions of the upright photo, or of its part, to fractions of the image. */
  toImage: Matrix;
  /** Its share of the photo's resolution. */
  scale: number;
}

export interface OpenPhoto {
  photo: Photo;
  /** The smaller copy that has at least this share of the photo's resolution. */
  copyAt(scale: number): Promise<Copy>;
  /** A part given in pixels. The caller disposes of its image. */
  cut(part: Rect): Promise<Copy>;
  close(): void;
}

export async function openPhoto(host: Host, input: PhotoInput): Promise<OpenPhoto> {
  const refuse =
    (problem: PhotoProblem) =>
    (error: unknown): never => {
      throw error instanceof OutOfMemory ? error : new PhotoError(input.name, problem, error);
    };
  const handle = await openWithinLimit(host.open, input);
  const file = inspectPhoto(await handle.read().catch(refuse('unreadable')), input.name);
  const { focalLength, format } = file;
  const undecodable = refuse(format === 'heic' ? 'heic' : 'damaged');
  const decoded = await host.decode(file, input.uri).catch(undecodable);

  const size = uprightSize(decoded.size, decoded.orientation);
  const toImage = TO_STORED[decoded.orientation];
  const toStoredPixels = chain(invert(squareToRect(size)), toImage, squareToRect(decoded.size));
  const copies = new Map<number, Copy>();
  let isOnDark: boolean | undefined;

  async function copyOf(part: Rect, longEdge: number): Promise<Copy> {
    const corners = transformQuad(chain(squareToRect(part), toStoredPixels), WHOLE_QUAD);
    const stored = boundsOf(corners.map(([x, y]) => [Math.round(x), Math.round(y)]));
    const fitted = fitWithin(stored, longEdge);
    const image = await decoded.copy(stored, fitted).catch(undecodable);
    isOnDark ??= format !== 'jpg' && (await needsDarkGround(host, image));
    return {
      image: isOnDark ? await onDarkGround(host, image) : image,
      toImage,
      scale: longEdgeOf(fitted) / longEdgeOf(part),
    };
  }

  return {
    photo: { ...size, ...(focalLength && { focalLength }) },
    async copyAt(scale) {
      const isSmallEnough = scale * longEdgeOf(size) <= SMALL_LONG_EDGE + 1;
      const edge = Math.min(longEdgeOf(size), isSmallEnough ? SMALL_LONG_EDGE : FULL_LONG_EDGE);
      const copy = copies.get(edge) ?? (await copyOf({ x: 0, y: 0, ...size }, edge));
      copies.set(edge, copy);
      return copy;
    },
    cut: (part) => copyOf(part, FULL_LONG_EDGE),
    close() {
      for (const { image } of copies.values()) image.dispose();
      decoded.close();
    },
  };
}
