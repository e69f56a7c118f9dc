// What a finger does to an image's boxes and covers, decided by where it comes down.
import { boundsOf } from '@mistake-journal/scanner';
import type { Cover, Point, Rect } from '@mistake-journal/shared';
import { areaOf, holds } from './rects';
import { areaOver, onImage, pulled, rectOf, strokeAlong } from './shapes';
import type { Markup, Pull, Target } from './shapes';

export type Tool = 'box' | 'cover' | 'brush';

export interface Scene {
  markup: Markup;
  selected?: Target;
  tool: Tool;
  /** The image's size on the screen at its present zoom, in points. */
  shown: Point;
}

export type Grip =
  | { does: 'pull'; target: Target; pull: Pull }
  | { does: 'frame'; id: string }
  | { does: 'area' }
  | { does: 'stroke' };

// In points on the screen, so that zooming in gives a finer brush and a closer aim.
const REACH = 22;
const NUMBER_REACH = 16;
/** How far below a box's top its number lies, clear of the handle of the box above. */
export const NUMBER_DROP = 20;
const BRUSH = 14;
const SMALLEST_FRAME = 12;
const THINNEST_AREA = 6;

const apart = ({ shown }: Scene, a: Point, b: Point): number =>
  Math.hypot((a[0] - b[0]) * shown[0], (a[1] - b[1]) * shown[1]);

/**
 * Only two corners resize. The bottom left stays free, because that is where the drag for the
 * next question's box begins. The top right carries a box's number.
 */
function handlesOf({ shown }: Scene, { x, y, width, height }: Rect): Record<Pull, Point> {
  const drop = Math.min(NUMBER_DROP / shown[1], height / 2);
  return { start: [x, y], end: [x + width, y + height], whole: [x + width, y + drop] };
}

function touchesStroke(scene: Scene, { points }: Cover, reach: number, at: Point): boolean {
  const [scaleX, scaleY] = scene.shown;
  return points.some((from, index) => {
    const to = points[index + 1] ?? from;
    const [alongX, alongY] = [(to[0] - from[0]) * scaleX, (to[1] - from[1]) * scaleY];
    const reached = (at[0] - from[0]) * scaleX * alongX + (at[1] - from[1]) * scaleY * alongY;
    const share = Math.min(1, Math.max(0, reached / (alongX ** 2 + alongY ** 2) || 0));
    const nearest: Point = [
      from[0] + (to[0] - from[0]) * share,
      from[1] + (to[1] - from[1]) * share,
    ];
    return apart(scene, nearest, at) <= reach;
  });
}

function isOnCover(scene: Scene, cover: Cover | undefined, at: Point): boolean {
  if (cover?.kind !== 'stroke') return cover ? holds(boundsOf(cover.points), at) : false;
  const halfWidth = (cover.width * Math.max(...scene.shown)) / 2;
  return touchesStroke(scene, cover, Math.max(halfWidth, REACH / 2), at);
}

/** Of the boxes given, the one whose number is there. */
export function numberAt<Box extends { rect: Rect }>(
  scene: Scene,
  boxes: readonly Box[],
  at: Point,
): Box | undefined {
  const gapTo = ({ rect }: Box): number => apart(scene, handlesOf(scene, rect).whole, at);
  // Inside another box, only a tap on the number itself is meant for it.
  const reachOf = (box: Box): number =>
    boxes.some((other) => other !== box && holds(other.rect, at)) ? NUMBER_REACH / 2 : NUMBER_REACH;
  return boxes.filter((box) => gapTo(box) <= reachOf(box)).sort((a, b) => gapTo(a) - gapTo(b))[0];
}

/** The topmost cover there, or else the smallest box. */
export function targetAt(scene: Scene, at: Point): Target | undefined {
  const { covers, frames } = scene.markup;
  const index = covers.map((cover) => isOnCover(scene, cover, at)).lastIndexOf(true);
  if (index >= 0) return { kind: 'cover', index };
  const [frame] = frames
    .filter(({ rect }) => holds(rect, at))
    .sort((a, b) => areaOf(a.rect) - areaOf(b.rect));
  return frame && { kind: 'frame', id: frame.id };
}

/** Only the selected shape has handles, so that on a dense page no other catches a drag. */
function handleAt(scene: Scene, target: Target, at: Point): Pull | undefined {
  const rect = rectOf(scene.markup, target);
  if (!rect) return undefined;
  const pulls: Pull[] = target.kind === 'frame' ? ['start', 'end', 'whole'] : ['start', 'end'];
  const gapTo = (pull: Pull): number => apart(scene, handlesOf(scene, rect)[pull], at);
  const [nearest] = pulls.sort((a, b) => gapTo(a) - gapTo(b));
  if (gapTo(nearest) <= REACH) return nearest;
  const cover = target.kind === 'cover' ? scene.markup.covers[target.index] : undefined;
  return isOnCover(scene, cover, at) ? 'whole' : undefined;
}

/** Wherever it starts, a drag draws what the tool draws, unless it takes hold of the selection. */
export function gripAt(scene: Scene, at: Point, newFrameId: string): Grip {
  const { selected, tool } = scene;
  if (tool === 'brush') return { does: 'stroke' };
  const isMovable = selected && (tool === 'box' || selected.kind === 'cover');
  const pull = isMovable && handleAt(scene, selected, at);
  if (pull) return { does: 'pull', target: selected, pull };
  return tool === 'cover' ? { does: 'area' } : { does: 'frame', id: newFrameId };
}

/** The markup after a drag along the path. One that is too small to mean anything changes nothing. */
export function dragged({ markup, shown }: Scene, grip: Grip, path: readonly Point[]): Markup {
  const [from, to] = [path[0], path[path.length - 1]];
  if (grip.does === 'pull') {
    return pulled(markup, grip.target, grip.pull, [to[0] - from[0], to[1] - from[1]]);
  }
  const rect = boundsOf([onImage(from), onImage(to)]);
  const thickness = Math.min(rect.width * shown[0], rect.height * shown[1]);
  if (grip.does === 'frame') {
    const frames = [...markup.frames, { id: grip.id, rect }];
    return thickness < SMALLEST_FRAME ? markup : { ...markup, frames };
  }
  // A swipe along a line of writing makes no area, but is plainly meant to hide that line.
  const isArea = grip.does === 'area' && thickness >= THINNEST_AREA;
  const line = grip.does === 'stroke' ? path : [from, to];
  const cover = isArea ? areaOver(rect) : strokeAlong(line, BRUSH / Math.max(...shown));
  return { ...markup, covers: [...markup.covers, cover] };
}
