// Makes a smaller copy of a saved image on a phone. Only one with covers to paint needs Skia.
import { fitWithin, type PaintedCover } from '@mistake-journal/scanner';
import { LIMITS } from '@mistake-journal/shared';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { inImageQueue, withScanner } from './jobs';
import { previewOf, type Preview } from './previewOf';
import type { JobOptions } from './queue';
import { PLAIN_PHOTO } from './scans';

export interface ShrinkOptions extends JobOptions {
  longEdge: number;
  /** Painted into the pixels. */
  covers: PaintedCover[];
}

async function resized(uri: string, longEdge: number): Promise<Preview> {
  const context = ImageManipulator.manipulate(uri);
  const held: { release(): void }[] = [context];
  try {
    const whole = await context.renderAsync();
    held.push(whole);
    const small = await context.resize(fitWithin(whole, longEdge)).renderAsync();
    held.push(small);
    const { base64, width, height, ...saved } = await small.saveAsync({
      format: SaveFormat.JPEG,
      compress: LIMITS.jpegQuality,
      base64: true,
    });
    new File(saved.uri).delete();
    return { uri: `data:image/jpeg;base64,${base64}`, width, height };
  } finally {
    for (const shared of held) shared.release();
  }
}

export async function shrinkImage(uri: string, options: ShrinkOptions): Promise<Preview> {
  const { longEdge, covers } = options;
  if (!covers.length) return inImageQueue(() => resized(uri, longEdge), options);
  const jpeg = await withScanner(
    (scanner) => scanner.render({ uri, name: 'This image' }, PLAIN_PHOTO, { longEdge, covers }),
    options,
  );
  return previewOf(jpeg);
}
