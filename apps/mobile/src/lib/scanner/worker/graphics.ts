// The worker's one WebGL context. Skia's own MakeOffscreen would leak a context with every call.
import { FULL_LONG_EDGE, made, pixelsOn } from '@mistake-journal/scanner/engine';
import type { Size } from '@mistake-journal/shared';
import type { SkImage, SkPicture } from '@shopify/react-native-skia';
import { JsiSkImage } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkImage';
import { JsiSkSurface } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';

/** Enough to reuse the surfaces of one scan for the next. */
const CACHE_BYTES = 32 * 2 ** 20;

export interface Graphics {
  upload(bitmap: ImageBitmap): SkImage;
  draw(picture: SkPicture, size: Size): Uint8Array;
}

/** Null where the browser offers no WebGL that can hold a photo. */
export function openGraphics(): Graphics | null {
  const canvas = new OffscreenCanvas(1, 1);
  const gl = canvas.getContext('webgl2', { antialias: false });
  if (!gl || gl.getParameter(gl.MAX_TEXTURE_SIZE) < FULL_LONG_EDGE) return null;
  const handle = CanvasKit.GetWebGLContext(canvas as unknown as HTMLCanvasElement);
  const context = made(CanvasKit.MakeWebGLContext(handle));
  context.setResourceCacheLimitBytes(CACHE_BYTES);
  const uploads = made(CanvasKit.MakeRenderTarget(context, 1, 1));

  return {
    upload(bitmap) {
      const image = made(uploads.makeImageFromTextureSource(bitmap, undefined, true));
      // Starts the transfer now, beside whatever the worker does next.
      gl.flush();
      return new JsiSkImage(CanvasKit, image);
    },
    draw(picture, { width, height }) {
      const surface = made(CanvasKit.MakeRenderTarget(context, width, height));
      const pixels = pixelsOn(new JsiSkSurface(CanvasKit, surface), picture);
      // A lost context reads as black instead of failing.
      if (gl.isContextLost()) throw new Error('The graphics context was lost.');
      return pixels;
    },
  };
}
