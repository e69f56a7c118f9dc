// Records a scan as one Skia picture: warp, resize and filter in a single pass over the pixels.
import { fixedColours, type Point, type ScanFilter, type Size } from '@mistake-journal/shared';
import type { SkImage, SkPicture, SkRuntimeEffect } from '@shopify/react-native-skia';
import { pathThrough, type PaintedCover } from '../geometry/covers';
import { chain, invert, squareToRect, type Matrix } from '../geometry/matrix';
import type { Mapping } from '../geometry/mesh';
import type { Lighting } from '../light/lighting';
import { shaderSource } from './filters';
import type { SkiaApi } from './host';
import { paintCovers } from './paintCovers';
import { trianglesOf } from './triangles';
import {
  CLAMP,
  INTERSECT,
  LINEAR,
  NO_MIPMAPS,
  REPLACE,
  imageOfPixels,
  made,
  type Keep,
} from './skia';

export interface Scene {
  size: Size;
  image: SkImage;
  /** From fractions of the result to fractions of the image. */
  toImage: Matrix;
  /** Applies before the matrix of every layer: it moves the point that the shader is asked for. */
  bend?: Mapping;
  /** How many of the image's pixels fall on one of the result's, along a line. */
  shrink: number;
  cleanUp?: {
    filter: Exclude<ScanFilter, 'original'>;
    lighting: Lighting;
    /** From fractions of the result to fractions of the measured page. */
    toPage: Matrix;
  };
  /** In fractions of the result, which is white beyond it. Otherwise the image's edge continues. */
  outline?: Point[];
  covers?: PaintedCover[];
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
      const { paper, black, white, depth } = cleanUp.lighting;
      layers.push(placed(keep(imageOfPixels(Skia, paper)), cleanUp.toPage));
      uniforms.push(black, 1 / (white - black), depth);
    }
    const paint = keep(Skia.Paint());
    paint.setShader(keep(effectFor(scene).makeShaderWithChildren(uniforms, layers)));

    const recorder = keep(Skia.PictureRecorder());
    const canvas = recorder.beginRecording({ x: 0, y: 0, ...size });
    canvas.save();
    if (scene.outline) {
      const path = keep(made(Skia.Path.MakeFromSVGString(pathThrough(scene.outline, size))));
      canvas.drawColor(Skia.Color(fixedColours.paper));
      canvas.clipPath(path, INTERSECT, false);
    }
    // Nothing needs to show through, and not blending saves time.
    paint.setBlendMode(REPLACE);
    if (scene.bend) canvas.drawVertices(keep(trianglesOf(Skia, scene.bend, size)), REPLACE, paint);
    else canvas.drawPaint(paint);
    canvas.restore();
    paintCovers(Skia, canvas, scene.covers ?? [], size, keep);
    return keep(recorder.finishRecordingAsPicture());
  };
}
