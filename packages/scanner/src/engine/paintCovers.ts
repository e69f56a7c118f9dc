// Paints covers into an image's pixels, for copies that leave the app.
import type { Size } from '@mistake-journal/shared';
import type { SkCanvas } from '@shopify/react-native-skia';
import { coverShape, type PaintedCover } from '../geometry/covers';
import type { SkiaApi } from './host';
import { ROUND, STROKE, made, type Keep } from './skia';

export function paintCovers(
  Skia: SkiaApi,
  canvas: SkCanvas,
  covers: PaintedCover[],
  size: Size,
  keep: Keep,
): void {
  for (const cover of covers) {
    const { path, lineWidth, isFilled } = coverShape(cover, size);
    const outline = keep(made(Skia.Path.MakeFromSVGString(path)));
    const paint = keep(Skia.Paint());
    paint.setColor(Skia.Color(cover.colour));
    if (isFilled) canvas.drawPath(outline, paint);
    paint.setStyle(STROKE);
    paint.setStrokeCap(ROUND);
    paint.setStrokeJoin(ROUND);
    paint.setStrokeWidth(lineWidth);
    canvas.drawPath(outline, paint);
  }
}
