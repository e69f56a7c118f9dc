// Shrinks a saved image and paints its covers on a plain canvas, so a PDF never waits for Skia.
import { coverShape, fitWithin, PhotoError, type PaintedCover } from '@mistake-journal/scanner';
import { LIMITS } from '@mistake-journal/shared';
import { previewOf, type Preview } from '../previewOf';
import { onCanvas } from './browserHost';

export async function shrinkOnCanvas(
  uri: string,
  longEdge: number,
  covers: PaintedCover[],
): Promise<Preview> {
  const blob = await (await fetch(uri)).blob();
  const bitmap = await createImageBitmap(blob).catch((error: unknown) => {
    throw new PhotoError('This image', 'damaged', error);
  });
  const size = fitWithin(bitmap, longEdge);
  const jpeg = await onCanvas(size, (context) => {
    context.imageSmoothingQuality = 'medium';
    context.drawImage(bitmap, 0, 0, size.width, size.height);
    context.lineCap = context.lineJoin = 'round';
    for (const cover of covers) {
      const { path, lineWidth, isFilled } = coverShape(cover, size);
      const outline = new Path2D(path);
      context.fillStyle = context.strokeStyle = cover.colour;
      if (isFilled) context.fill(outline);
      context.lineWidth = lineWidth;
      context.stroke(outline);
    }
    return context.canvas.convertToBlob({ type: 'image/jpeg', quality: LIMITS.jpegQuality });
  }).finally(() => bitmap.close());
  return previewOf({ ...size, bytes: new Uint8Array(await jpeg.arrayBuffer()) });
}
