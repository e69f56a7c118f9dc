// Runs the scanner in Node: sharp decodes and encodes, and Skia draws on the processor.
import { readFile, stat } from 'node:fs/promises';
import { createRequire } from 'node:module';
import sharp from 'sharp';
import { imageOfPixels, made, pixelsOn, type Host, type SkiaApi } from '../engine';
import { runToEnd } from '../steps';

const SKIA = '@shopify/react-native-skia/lib/commonjs';

async function loadSkia(): Promise<SkiaApi> {
  const load = createRequire(import.meta.url);
  await load(`${SKIA}/web/LoadSkiaWeb`).LoadSkiaWeb();
  return load(`${SKIA}/skia/web`).JsiSkApi(Reflect.get(globalThis, 'CanvasKit'));
}

/** Addresses are file paths. */
export async function createNodeHost(): Promise<Host> {
  const Skia = await loadSkia();
  sharp.cache(false);

  const toPixels: Host['toPixels'] = async (picture, { width, height }) =>
    pixelsOn(made(Skia.Surface.Make(width, height)), picture);

  return {
    Skia,
    toPixels,
    run: async (steps) => runToEnd(steps),
    open: async (path) => ({ length: (await stat(path)).size, read: () => readFile(path) }),

    async decode({ bytes, orientation }) {
      const photo = sharp(bytes, { autoOrient: true, failOn: 'error' });
      const { autoOrient: whole } = await photo.metadata();
      return {
        size: whole,
        orientation,
        async copy({ x, y, width, height }, size) {
          const copy = photo.clone();
          // Without a crop, sharp can shrink a JPEG while it decodes.
          if (width * height < whole.width * whole.height)
            copy.extract({ left: x, top: y, width, height });
          copy.resize({ ...size, fit: 'fill' }).toColourspace('srgb');
          return imageOfPixels(Skia, { ...size, data: await copy.ensureAlpha().raw().toBuffer() });
        },
        close() {},
      };
    },

    toJpeg: async (picture, size, quality) =>
      sharp(await toPixels(picture, size), { raw: { ...size, channels: 4 } })
        .removeAlpha()
        .jpeg({ quality: Math.round(quality * 100) })
        .toBuffer(),
  };
}
