// The scanner's jobs. They take and return plain data, so that they can cross to a worker, and must
// be called one at a time. The last photo stays decoded until another is needed.
import { filterOf, LIMITS, type Recipe, type Rect, type Size } from '@mistake-journal/shared';
import { DETECTION_LONG_EDGE, findPage } from '../detect/findPage';
import type { PaintedCover } from '../geometry/covers';
import type { Finding } from '../geometry/finding';
import {
  IDENTITY,
  boundsOf,
  chain,
  invert,
  squareToRect,
  transform,
  type Matrix,
} from '../geometry/matrix';
import { inPieces, undone, type Mapping } from '../geometry/mesh';
import type { Photo } from '../geometry/proportions';
import { slicesOf } from '../geometry/slices';
import {
  PIECES_PER_SIDE,
  WHOLE_PHOTO,
  WHOLE_QUAD,
  carryOutline,
  fitWithin,
  isLevelled,
  longEdgeOf,
  pageOf,
  viewOf,
  type Framing,
  type View,
} from '../geometry/view';
import {
  LIGHTING_LONG_EDGE,
  SPECKS_LONG_EDGE,
  lightingFrom,
  measureLight,
  type Lighting,
} from '../light/lighting';
import { PhotoError } from '../photo/photoError';
import type { PhotoInput } from '../photo/photoInput';
import { SHOT_LONG_EDGE, findShotFault, type ShotFault } from '../photo/shotFault';
import type { Pixels } from '../pixels';
import { SKEW_LONG_EDGE, findSkew } from '../text/findSkew';
import type { Host } from './host';
import { openPhoto, type OpenPhoto } from './openPhoto';
import { createPainter, type Scene } from './painter';
import { disposing, imageOfPixels } from './skia';

export interface Jpeg extends Size {
  bytes: Uint8Array;
}

export interface RenderOptions {
  longEdge?: number;
  /** Painted into the pixels. */
  covers?: PaintedCover[];
}

export interface Scanner {
  /** A photo's upright size and, for a very long screenshot, the parts to cut it into. */
  measure(input: PhotoInput): Promise<{ photo: Photo; slices: Rect[] }>;
  /** One of those parts, as a photo of its own. */
  slice(input: PhotoInput, part: Rect): Promise<Jpeg>;
  find(input: PhotoInput): Promise<Finding>;
  /** Whether the shot is worth taking again. */
  fault(input: PhotoInput): Promise<ShotFault | null>;
  render(input: PhotoInput, recipe: Recipe, options?: RenderOptions): Promise<Jpeg>;
  /** Frees the decoded photo. */
  release(): Promise<void>;
}

/** A slice is encoded again when it is scanned, so it loses as little as it can now. */
const SLICE_QUALITY = 0.97;

export function createScanner(host: Host): Scanner {
  const paint = createPainter(host.Skia);
  let current: { uri: string; open: OpenPhoto } | null = null;
  let measured: { page: string; lighting: Lighting; toMap: Matrix } | null = null;

  async function release() {
    current?.open.close();
    current = null;
    measured = null;
  }

  async function opened(input: PhotoInput): Promise<OpenPhoto> {
    if (current?.uri === input.uri) return current.open;
    await release();
    current = { uri: input.uri, open: await openPhoto(host, input) };
    return current.open;
  }

  async function sceneOf(open: OpenPhoto, view: View, longEdge: number): Promise<Scene> {
    const size = fitWithin(view.size, longEdge);
    const scale = longEdgeOf(size) / longEdgeOf(view.size);
    const copy = await open.copyAt(scale);
    const toImage = chain(view.toPhoto, copy.toImage);
    return { size, image: copy.image, toImage, bend: view.bend, shrink: copy.scale / scale };
  }

  async function pixelsOf(scene: Scene): Promise<Pixels> {
    const data = await disposing((keep) => host.toPixels(paint(scene, keep), scene.size));
    return { ...scene.size, data };
  }

  async function smallCopy(open: OpenPhoto, framing: Framing, longEdge: number): Promise<Pixels> {
    return pixelsOf(await sceneOf(open, viewOf(open.photo, framing), longEdge));
  }

  async function lightingOf(open: OpenPhoto, page: View): Promise<Lighting> {
    const small = await pixelsOf(await sceneOf(open, page, LIGHTING_LONG_EDGE));
    // Asked for first, so that a graphics chip takes in the full photo while the light is measured.
    const full = await sceneOf(open, page, LIMITS.imageLongEdge);
    const light = await host.run(measureLight(small));
    const specks = await pixelsOf({ ...full, size: fitWithin(page.size, SPECKS_LONG_EDGE) });
    return host.run(lightingFrom(light, specks));
  }

  async function encode(scene: Scene, quality: number): Promise<Jpeg> {
    const bytes = await disposing((keep) => host.toJpeg(paint(scene, keep), scene.size, quality));
    return { ...scene.size, bytes };
  }

  /** The shader reads every layer through the mesh, so a flat page's light is bent back first. */
  async function bentBack(lighting: Lighting, bend: Mapping) {
    const toPlain = squareToRect(boundsOf(inPieces(WHOLE_QUAD, PIECES_PER_SIDE).map(bend)));
    const unbend = undone(bend);
    const paper = await disposing((keep) =>
      pixelsOf({
        size: { width: lighting.paper.width, height: lighting.paper.height },
        image: keep(imageOfPixels(host.Skia, lighting.paper)),
        toImage: IDENTITY,
        bend: (point) => unbend(transform(toPlain, point)),
        shrink: 1,
      }),
    );
    return { lighting: { ...lighting, paper }, toMap: invert(toPlain) };
  }

  /** Light is measured over the whole page, so that every box cut from it comes out alike. */
  async function cleanUpOf(open: OpenPhoto, recipe: Recipe): Promise<Scene['cleanUp']> {
    const filter = filterOf(recipe);
    if (filter === 'original') return undefined;
    const { corners, rotation, region } = recipe;
    const framing = corners ? pageOf(recipe) : WHOLE_PHOTO;
    const page = JSON.stringify(framing);
    if (measured?.page !== page) {
      const view = viewOf(open.photo, framing);
      const lighting = await lightingOf(open, view);
      measured = {
        page,
        lighting,
        toMap: IDENTITY,
        ...(view.bend && (await bentBack(lighting, view.bend))),
      };
    }
    // Worked out without the corners, whose rounding errors would cost the shader a perspective.
    const onPage = corners ? { corners: null, rotation, region } : recipe;
    const toPage = chain(viewOf(open.photo, onPage).toPhoto, measured.toMap);
    return { filter, lighting: measured.lighting, toPage };
  }

  return {
    release,

    async measure(input) {
      const { photo } = await opened(input);
      const slices = slicesOf(photo);
      if (slices.length > LIMITS.pagesPerScan) throw new PhotoError(input.name, 'too-long');
      return { photo, slices };
    },

    slice: (input, part) =>
      disposing(async (keep) => {
        const { image, toImage, scale } = await (await opened(input)).cut(part);
        const size = fitWithin(part, longEdgeOf(part) * scale);
        return encode({ size, image: keep(image), toImage, shrink: 1 }, SLICE_QUALITY);
      }),

    async find(input) {
      const open = await opened(input);
      const page = await smallCopy(open, WHOLE_PHOTO, DETECTION_LONG_EDGE);
      const corners = await host.run(findPage(page));
      if (corners) return { corners, skew: 0 };
      const text = await smallCopy(open, WHOLE_PHOTO, SKEW_LONG_EDGE);
      return { corners, ...(await host.run(findSkew(text))) };
    },

    async fault(input) {
      return host.run(
        findShotFault(await smallCopy(await opened(input), WHOLE_PHOTO, SHOT_LONG_EDGE)),
      );
    },

    async render(input, recipe, { longEdge = LIMITS.imageLongEdge, covers } = {}) {
      const open = await opened(input);
      const view = viewOf(open.photo, recipe);
      const cleanUp = await cleanUpOf(open, recipe);
      const outline =
        isLevelled(recipe) || recipe.mesh !== undefined
          ? carryOutline(recipe.crop ?? WHOLE_QUAD, open.photo, WHOLE_PHOTO, recipe)
          : undefined;
      const scene = await sceneOf(open, view, longEdge);
      return encode({ ...scene, cleanUp, outline, covers }, LIMITS.jpegQuality);
    },
  };
}
