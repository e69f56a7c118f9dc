// Pictures in and out of a worker. The browser decodes and encodes them.
/// <reference lib="dom" />
import { fitWithin, type Pixels } from '@mistake-journal/scanner';
import type { Size } from '@mistake-journal/shared';

/** Emptying the canvas frees its memory now, not at the next garbage collection. */
export async function onCanvas<Result>(
  { width, height }: Size,
  work: (context: OffscreenCanvasRenderingContext2D) => Result | Promise<Result>,
): Promise<Result> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('There is not enough memory for this image.');
  try {
    return await work(context);
  } finally {
    canvas.width = 0;
  }
}

export async function decodePicture(blob: Blob, longEdge = Infinity): Promise<Pixels> {
  const bitmap = await createImageBitmap(blob);
  const { width, height } = fitWithin(bitmap, longEdge);
  return onCanvas({ width, height }, (context) => {
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    const { data } = context.getImageData(0, 0, width, height);
    return { width, height, data: new Uint8Array(data.buffer) };
  }).finally(() => bitmap.close());
}

/** `finish` can draw over the pixels first. */
export function encodePicture(
  pixels: Pixels,
  format: ImageEncodeOptions,
  finish?: (context: OffscreenCanvasRenderingContext2D) => void,
): Promise<Uint8Array> {
  return onCanvas(pixels, async (context) => {
    const data = new Uint8ClampedArray(pixels.data.buffer as ArrayBuffer);
    context.putImageData(new ImageData(data, pixels.width), 0, 0);
    finish?.(context);
    return new Uint8Array(await (await context.canvas.convertToBlob(format)).arrayBuffer());
  });
}
