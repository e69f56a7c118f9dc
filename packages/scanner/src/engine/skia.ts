// Small helpers over the Skia object that the host passes in.
import type { Size } from '@mistake-journal/shared';
import type { ImageInfo, SkImage, SkPicture, SkSurface } from '@shopify/react-native-skia';
import type { Pixels } from '../pixels';
import type { SkiaApi } from './host';

// The values of Skia's enums. Importing the enums would load Skia, and React with it.
export const CLAMP = 0;
export const LINEAR = 1;
export const NO_MIPMAPS = 0;
export const REPLACE = 1;
export const INTERSECT = 1;
export const TRIANGLES = 0;
export const STROKE = 1;
export const ROUND = 1;
const PREMULTIPLIED = 2;
const UNPREMULTIPLIED = 3;
const RGBA_8888 = 4;

/** Marks a Skia object for disposal, which no garbage collector does in WebAssembly. */
export type Keep = <Held extends { dispose(): void }>(held: Held) => Held;

export async function disposing<Result>(work: (keep: Keep) => Promise<Result>): Promise<Result> {
  const kept: { dispose(): void }[] = [];
  try {
    return await work((held) => {
      kept.push(held);
      return held;
    });
  } finally {
    for (const held of kept.reverse()) held.dispose();
  }
}

/** No fault of the photo, which is therefore kept for another try. */
export class OutOfMemory extends Error {}

export function made<Made>(value: Made | null | undefined): Made {
  if (value == null) throw new OutOfMemory('There is not enough memory to work on this photo.');
  return value;
}

/** Reading back what was drawn, which is opaque, needs no conversion in this layout. */
export function rgbaInfo({ width, height }: Size): ImageInfo {
  return { width, height, alphaType: PREMULTIPLIED, colorType: RGBA_8888 };
}

/** Draws a picture, returns its RGBA bytes and disposes of the surface. */
export function pixelsOn(surface: SkSurface, picture: SkPicture): Uint8Array {
  try {
    const canvas = surface.getCanvas();
    canvas.drawPicture(picture);
    const size = { width: surface.width(), height: surface.height() };
    return made(canvas.readPixels(0, 0, rgbaInfo(size))) as Uint8Array;
  } finally {
    surface.dispose();
  }
}

export function imageOfPixels(Skia: SkiaApi, pixels: Pixels): SkImage {
  const data = Skia.Data.fromBytes(pixels.data);
  const image = Skia.Image.MakeImage(
    { ...rgbaInfo(pixels), alphaType: UNPREMULTIPLIED },
    data,
    pixels.width * 4,
  );
  data.dispose();
  return made(image);
}
