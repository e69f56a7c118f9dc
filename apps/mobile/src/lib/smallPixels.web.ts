// A small copy of a saved image as pixels, in a browser, which decodes and shrinks it off the page's thread.
import { fitWithin } from '@mistake-journal/scanner';
import type { SmallPixels } from './smallPixels';

export async function smallPixels(uri: string, longEdge: number): Promise<SmallPixels> {
  const jpeg = await (await fetch(uri)).blob();
  const whole = await createImageBitmap(jpeg);
  const { width, height } = fitWithin(whole, longEdge);
  whole.close();
  const resizing = { resizeWidth: width, resizeHeight: height, resizeQuality: 'medium' } as const;
  const copy = await createImageBitmap(jpeg, resizing);
  const canvas = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })!;
  canvas.drawImage(copy, 0, 0);
  copy.close();
  return canvas.getImageData(0, 0, width, height);
}
