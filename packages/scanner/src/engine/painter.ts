// Records a scan as one Skia picture: warp, resize and filter in a single pass over the pixels.
import { fixedColours, type Cover, type ScanFilter, type Size } from '@mistake-journal/shared';
import type { SkImage, SkPicture, SkRuntimeEffect } from '@shopify/react-native-skia';
import { pathThrough } from '../geometry/covers';
import { chain, invert, squareToRect, transformQuad, type Matrix } from '../geometry/matrix';
import { WHOLE_QUAD } from '../geometry/view';
import type { Lighting } from '../light/lighting';
import { shaderSource } from './filters';
import type { SkiaApi } from './host';
import { paintCovers } from './paintCovers';
import { CLAMP, LINEAR, NO_MIPMAPS, REPLACE, imageOfPixels, made, type Keep } from './skia';

export interface Scene {
  size: Size;
  image: SkImage;
  /** From fractions of the result to fractions of the image. */
  toImage: Matrix;
  /** How many of the image's pixels fall on one of the result's, along a line. */
  shrink: number;
  cleanUp?: {
    filter: Exclude<ScanFilter, 'original'>;
    lighting: Lighting;
    /** From fractions of the result to fractions of the measured page. */
    toPage: Matrix;
  };
  /** Beyond the image's edge the result is white; otherwise the edge's pixels continue. */
  whiteOutside?: boolean;
  covers?: Cover[];
}

const SHRINK_PER_SAMPLE = 2.3;
const MOST_SAMPLES_PER_SIDE = 3;

export type Painter = (scene: Scene, keep: Keep) => SkPicture;

export function createPainter(Skia: SkiaApi): Painter {
  const effects = new Map<string, SkRuntimeEffect>();

  function effectFor({ cleanUp, shrink }: Scene): SkRuntimeEffect {
    const samples = Math.min(Math.ceil(shrink / SHRINK_PER_SAMPLE), MOST_SAMPLES_PER_SIDE);
    const source = shaderSource(cleanUp?.filter ?? 'original', samples);
    const effect = effects.get(source) ?? made(Skia.RuntimeEffect.Make(source));
    effects.set(source, effect);
    return effect;
  }

  return (scene, keep) => {
    const { size, cleanUp } = scene;
    const placed = (image: SkImage, toImage: Matrix) => {
      const toFractions = invert(squareToRect({ width: image.width(), height: image.height() }));
      const matrix = keep(Skia.Matrix(chain(toFractions, invert(toImage), squareToRect(size))));
      return keep(image.makeShaderOptions(CLAMP, CLAMP, LINEAR, NO_MIPMAPS, matrix));
    };

    const layers = [placed(scene.image, scene.toImage)];
    const uniforms = [];
    if (cleanUp) {
      const { paper, ground, black, white, depth } = cleanUp.lighting;
      for (const map of [paper, ground])
        layers.push(placed(keep(imageOfPixels(Skia, map)), cleanUp.toPage));
      uniforms.push(black, 1 / (white - black), depth);
    }
    const paint = keep(Skia.Paint());
    paint.setShader(keep(effectFor(scene).makeShaderWithChildren(uniforms, layers)));

    const recorder = keep(Skia.PictureRecorder());
    const canvas = recorder.beginRecording({ x: 0, y: 0, ...size });
    if (scene.whiteOutside) {
      const outline = pathThrough(transformQuad(invert(scene.toImage), WHOLE_QUAD), size);
      canvas.drawColor(Skia.Color(fixedColours.paper));
      canvas.drawPath(keep(made(Skia.Path.MakeFromSVGString(outline))), paint);
    } else {
      // Nothing lies underneath, and not blending saves time.
      paint.setBlendMode(REPLACE);
      canvas.drawPaint(paint);
    }
    paintCovers(Skia, canvas, scene.covers ?? [], size, keep);
    return keep(recorder.finishRecordingAsPicture());
  };
}
