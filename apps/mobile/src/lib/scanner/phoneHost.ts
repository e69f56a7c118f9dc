// Runs the scanner on phones. Skia's calls block their thread, so decoding, drawing and encoding
// happen on a worklet runtime of their own; analysis runs on the JS thread in short steps.
import type { Steps } from '@mistake-journal/scanner';
import {
  createScanner,
  made,
  rgbaInfo,
  type DecodedPhoto,
  type PhotoFile,
  type Scanner,
} from '@mistake-journal/scanner/engine';
import type { Rect, Size } from '@mistake-journal/shared';
import {
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  type SkImage,
  type SkPicture,
  type SkSurface,
} from '@shopify/react-native-skia';
import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';
import { readableBySkia } from './convertForSkia';
import { openFile } from './openFile';

/** Half a frame, so that touches and typing get the other half. */
const STEP_MS = 8;
const { Linear } = FilterMode;
const { Linear: SMOOTH_MIPMAPS } = MipmapMode;
const { JPEG } = ImageFormat;

async function inShortSteps<Result>(steps: Steps<Result>): Promise<Result> {
  for (;;) {
    const pauseAt = performance.now() + STEP_MS;
    do {
      const step = steps.next();
      if (step.done) return step.value;
    } while (performance.now() < pauseAt);
    // A timer would wait for the next frame, which doubles the time. This waits only for touches.
    await new Promise((resume) => requestIdleCallback(resume));
  }
}

function drawImage(surface: SkSurface, image: SkImage, part: Rect, size: Size) {
  'worklet';
  // On phones `drawImageRectOptions` ignores mipmaps, and small print would break up as it shrinks.
  const canvas = surface.getCanvas();
  canvas.scale(size.width / part.width, size.height / part.height);
  canvas.drawImageOptions(image, -part.x, -part.y, Linear, SMOOTH_MIPMAPS);
}

function drawPixels(surface: SkSurface, picture: SkPicture, info: ReturnType<typeof rgbaInfo>) {
  'worklet';
  const canvas = surface.getCanvas();
  canvas.drawPicture(picture);
  return canvas.readPixels(0, 0, info) as Uint8Array | null;
}

function drawJpeg(surface: SkSurface, picture: SkPicture, quality: number) {
  'worklet';
  surface.getCanvas().drawPicture(picture);
  const image = surface.makeImageSnapshot();
  const bytes = image.encodeToBytes(JPEG, quality);
  image.dispose();
  return bytes;
}

// Surfaces are in main memory: a graphics context belongs to one thread, limits an image's size,
// and may not be used once iOS has moved the app to the background.
const surfaceOf = ({ width, height }: Size) => made(Skia.Surface.Make(width, height));

async function onSurface<Result>(size: Size, work: (surface: SkSurface) => Promise<Result | null>) {
  const surface = surfaceOf(size);
  return made(await work(surface).finally(() => surface.dispose()));
}

export function createPhoneScanner(): Scanner {
  const runtime = createWorkletRuntime({ name: 'scanner' });

  async function decode(file: PhotoFile, uri: string): Promise<DecodedPhoto> {
    const { bytes, orientation } = await readableBySkia(file, uri);
    const data = Skia.Data.fromBytes(bytes);
    // This reads the header only; the pixels are decoded when they are first drawn.
    const encoded = Skia.Image.MakeImageFromEncoded(data);
    data.dispose();
    if (!encoded) throw new Error('Skia cannot read this file.');
    const size = { width: encoded.width(), height: encoded.height() };
    const whole = surfaceOf(size);
    await runOnRuntimeAsync(runtime, drawImage, whole, encoded, { x: 0, y: 0, ...size }, size);
    encoded.dispose();

    return {
      size,
      orientation,
      async copy(part, copySize) {
        // A snapshot shares the surface's pixels.
        const image = whole.makeImageSnapshot();
        if (copySize.width === size.width && copySize.height === size.height) return image;
        return onSurface(copySize, async (surface) => {
          await runOnRuntimeAsync(runtime, drawImage, surface, image, part, copySize);
          return surface.makeImageSnapshot();
        }).finally(() => image.dispose());
      },
      close: () => whole.dispose(),
    };
  }

  return createScanner({
    Skia,
    decode,
    open: openFile,
    run: inShortSteps,
    toPixels: (picture, size) =>
      onSurface(size, (surface) =>
        runOnRuntimeAsync(runtime, drawPixels, surface, picture, rgbaInfo(size)),
      ),
    toJpeg: (picture, size, quality) =>
      onSurface(size, (surface) =>
        runOnRuntimeAsync(runtime, drawJpeg, surface, picture, Math.round(quality * 100)),
      ),
  });
}
