// A seeded photo of a page, with the truth about where the page and its content are.
import type { Point, Size } from '@mistake-journal/shared';
import { areaOf, depth, frameOf, overlap, sidesOf } from '../../src/detect/shapes';
import type { Pixels } from '../../src/pixels';
import { seededRandom, type Random } from '../random';
import { box, Canvas } from './canvas';
import { castGlare, castShadow, develop } from './lighting';
import { anyColour, grey, paleColour, paperColour, warmed } from './materials';
import { drawPapers, type Binding, type DrawnPage } from './papers';
import { aimCamera, type Framing } from './stage';
import { drawDesk, drawIntruders } from './surroundings';

/** Whatever is left out is chosen by the seed. */
export interface SceneOptions {
  seed: number;
  framing?: Framing;
  binding?: Binding;
  desk?: 'pale' | 'wood' | 'any';
  shadows?: number;
}

export interface Scene {
  pixels: Pixels;
  framing: Framing;
  /** The part of the page that is in the photo, clockwise, in pixels. */
  page: Point[];
  /** Points on the writing and the figures in the photo, in pixels. */
  content: Point[];
}

const LONG_EDGE = 512;
const repeated = <Name extends string>(counts: Record<Name, number>): Name[] =>
  (Object.keys(counts) as Name[]).flatMap((name) => Array<Name>(counts[name]).fill(name));
const FRAMINGS = repeated({ whole: 11, 'off-frame': 4, 'close-up': 6, screenshot: 1 });
const BINDINGS = repeated({ sheet: 4, stack: 1, pad: 3, book: 2 });

export function generateScene(options: SceneOptions): Scene {
  return arrangeScene(options)();
}

/** Lays out the desk once. Each call of the result photographs it in another light. */
export function arrangeScene(options: SceneOptions): () => Scene {
  const random = seededRandom(options.seed);
  const framing = options.framing ?? random.pick(FRAMINGS);
  const isPhoto = framing !== 'screenshot';
  const binding = options.binding ?? (isPhoto ? random.pick(BINDINGS) : 'sheet');
  const isOpen = binding === 'book' || (binding === 'pad' && random.chance(0.6));
  const isSpread = isOpen && random.chance(0.2);
  const tall = random.chance(0.85) ? random.between(1.25, 1.5) : random.between(0.65, 2.2);
  const size = photoSize(random, framing, isSpread);
  const project = aimCamera(random, framing, size, box(isSpread ? -1 : 0, 0, 1, tall));
  const canvas = new Canvas(size.width, size.height);
  const stage = { random, canvas, project, tall };

  const paper = isPhoto ? paperColour(random) : grey(255);
  const desk = options.desk ?? random.pick(['pale', 'pale', 'wood', 'any', 'any'] as const);
  const wood = warmed(grey(random.between(60, 190)), random.between(0.25, 0.8));
  const colours = { pale: paleColour(random, paper), wood, any: anyColour(random) };
  drawDesk(stage, colours[desk], desk === 'pale' ? 0.3 : 1);
  const pages = drawPapers(stage, binding, paper, isOpen);
  if (isPhoto) drawIntruders(stage);
  const unlit = canvas.rgb.slice();
  const subject = subjectOf(pages, size);

  return () => {
    canvas.rgb.set(unlit);
    const shadows = isPhoto ? (options.shadows ?? random.pick([0, 0, 1, 1, 2])) : 0;
    for (let count = 0; count < shadows; count++) castShadow(random, canvas);
    if (isPhoto && random.chance(0.15)) castGlare(random, canvas);
    return { pixels: develop(random, canvas, isPhoto ? 1 : 0), framing, ...subject };
  };
}

function photoSize(random: Random, framing: Framing, isSpread: boolean): Size {
  const isCropped = framing === 'close-up' || framing === 'screenshot';
  const shape =
    isCropped && random.chance(0.5)
      ? random.between(0.3, 1)
      : random.pick([0.75, 0.75, 0.5625, 0.46]);
  const short = Math.round(LONG_EDGE * shape);
  return random.chance(isCropped || isSpread ? 0.6 : 0.25)
    ? { width: LONG_EDGE, height: short }
    : { width: short, height: LONG_EDGE };
}

/** A facing page is left out only where the photo shows the page whole and little of the other. */
function subjectOf([page, facing]: DrawnPage[], size: Size): Pick<Scene, 'page' | 'content'> {
  const frame = frameOf(size);
  const shown = ({ corners }: DrawnPage): number =>
    areaOf(overlap(corners, frame)) / areaOf(corners);
  let { corners, content } = page;
  if (
    facing &&
    (shown(facing) > 0.7 || (shown(page) < 0.93 && shown(facing) > 0.2 * shown(page)))
  ) {
    corners = [facing.corners[0], corners[1], corners[2], facing.corners[3]];
    content = [...content, ...facing.content];
  }
  const sides = sidesOf(frame);
  return {
    page: overlap(corners, frame),
    content: content.filter((point) => sides.every((side) => depth(side, point) > 0)),
  };
}

/** The share of a scene's content that lies more than a pixel outside a crop. */
export function contentLost({ content }: Pick<Scene, 'content'>, crop: Point[]): number {
  const sides = sidesOf(crop);
  let lost = 0;
  for (const point of content) {
    let side = 0;
    while (side < sides.length && depth(sides[side], point) >= -1) side++;
    if (side < sides.length) lost++;
  }
  return lost / Math.max(1, content.length);
}
