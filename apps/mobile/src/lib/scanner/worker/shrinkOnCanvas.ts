// Shrinks a saved image and paints its covers on a plain canvas, so a PDF never waits for Skia.
import { fitWithin, PhotoError } from '@mistake-journal/scanner';
import { fixedColours, LIMITS, type Cover, type Size } from '@mistake-journal/shared';
import { previewOf, type Preview } from '../previewOf';
import { onCanvas } from './browserHost';

function paintCover(context: OffscreenCanvasRenderingContext2D, cover: Cover, size: Size): void {
  const { width, height } = size;
  const [[startX, startY]] = cover.points;
  context.beginPath();
  // A canvas drops a line of no length, and a single tap has to leave a dot.
  context.moveTo(startX * width + 0.01, startY * height);
  for (const [x, y] of cover.points) context.lineTo(x * width, y * height);
  if (cover.kind === 'area') return context.fill();
  context.lineWidth = cover.width * Math.max(width, height);
  context.stroke();
}

export async function shrinkOnCanvas(
  uri: string,
  longEdge: number,
  covers: Cover[],
): Promise<Preview> {
  const blob = await (await fetch(uri)).blob();
  const bitmap = await createImageBitmap(blob).catch(() => {
    throw new PhotoError('This image', 'damaged');
  });
  const size = fitWithin(bitmap, longEdge);
  const jpeg = await onCanvas(size, (context) => {
    context.imageSmoothingQuality = 'medium';
    context.drawImage(bitmap, 0, 0, size.width, size.height);
    context.fillStyle = context.strokeStyle = fixedColours.cover;
    context.lineCap = context.lineJoin = 'round';
    for (const cover of covers) paintCover(context, cover, size);
    return context.canvas.convertToBlob({ type: 'image/jpeg', quality: LIMITS.jpegQuality });
  }).finally(() => bitmap.close());
  return previewOf({ ...size, bytes: new Uint8Array(await jpeg.arrayBuffer()) });
}
