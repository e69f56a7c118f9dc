// Runs the scanner in a web worker: the browser decodes and encodes, and Skia draws.
import { runToEnd } from '@mistake-journal/scanner';
import { imageOfPixels, made, pixelsOn, type Host } from '@mistake-journal/scanner/engine';
import type { Size } from '@mistake-journal/shared';
import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import { openFile } from '../openFile.web';
import { openGraphics } from './graphics';

/** Emptying the canvas frees its memory now, not at the next garbage collection. */
export async function onCanvas<Result>(
  { width, height }: Size,
  work: (context: OffscreenCanvasRenderingContext2D) => Result | Promise<Result>,
): Promise<Result> {
  const canvas = new OffscreenCanvas(width, height);
  try {
    return await work(made(canvas.getContext('2d', { willReadFrequently: true })));
  } finally {
    canvas.width = 0;
  }
}

export async function createBrowserHost(): Promise<Host> {
  await LoadSkiaWeb({ locateFile: (file) => new URL(file, self.location.href).href });
  const Skia = JsiSkApi(CanvasKit);
  const graphics = openGraphics();

  const toPixels: Host['toPixels'] = async (picture, size) =>
    graphics
      ? graphics.draw(picture, size)
      : pixelsOn(made(Skia.Surface.Make(size.width, size.height)), picture);

  return {
    Skia,
    toPixels,
    open: openFile,
    run: async (steps) => runToEnd(steps),

    async decode({ bytes, orientation }) {
      const blob = new Blob([bytes as Uint8Array<ArrayBuffer>]);
      const bitmap = await createImageBitmap(blob, { premultiplyAlpha: 'premultiply' });
      return {
        orientation,
        size: { width: bitmap.width, height: bitmap.height },
        async copy({ x, y, width, height }, size) {
          const isWhole = size.width === bitmap.width && size.height === bitmap.height;
          if (graphics && isWhole) return graphics.upload(bitmap);
          return onCanvas(size, (context) => {
            context.imageSmoothingQuality = 'medium';
            context.drawImage(bitmap, x, y, width, height, 0, 0, size.width, size.height);
            const { data } = context.getImageData(0, 0, size.width, size.height);
            return imageOfPixels(Skia, { ...size, data: new Uint8Array(data.buffer) });
          });
        },
        close: () => bitmap.close(),
      };
    },

    async toJpeg(picture, size, quality) {
      const pixels = new Uint8ClampedArray((await toPixels(picture, size)).buffer as ArrayBuffer);
      const jpeg = await onCanvas(size, (context) => {
        context.putImageData(new ImageData(pixels, size.width), 0, 0);
        return context.canvas.convertToBlob({ type: 'image/jpeg', quality });
      });
      return new Uint8Array(await jpeg.arrayBuffer());
    },
  };
}
