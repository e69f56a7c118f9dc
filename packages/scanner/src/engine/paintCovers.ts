// Paints covers into an image's pixels, for copies that leave the app.
import { fixedColours, type Cover, type Point, type Size } from '@mistake-journal/shared';
import type { SkCanvas, SkPath } from '@shopify/react-native-skia';
import type { SkiaApi } from './host';
import { ROUND, STROKE, made, type Keep } from './skia';

/** A line through points given in fractions. It starts with a dot, so that one point shows too. */
export function pathThrough(Skia: SkiaApi, points: Point[], { width, height }: Size): SkPath {
  const places = points.map(([x, y]) => `${(x * width).toFixed(2)} ${(y * height).toFixed(2)}`);
  return made(Skia.Path.MakeFromSVGString(`M${places[0]}L${places.join('L')}`));
}

export function paintCovers(
  Skia: SkiaApi,
  canvas: SkCanvas,
  covers: Cover[],
  size: Size,
  keep: Keep,
): void {
  for (const cover of covers) {
    const paint = keep(Skia.Paint());
    paint.setColor(Skia.Color(fixedColours.cover));
    if (cover.kind === 'stroke') {
      paint.setStyle(STROKE);
      paint.setStrokeCap(ROUND);
      paint.setStrokeJoin(ROUND);
      paint.setStrokeWidth(cover.width * Math.max(size.width, size.height));
    }
    canvas.drawPath(keep(pathThrough(Skia, cover.points, size)), paint);
  }
}
