// How the crop's handles move. Everything is in points on the shown photo, and runs on the UI
// thread, where a function must be defined above those that call it.
import type { Point, Quad, Size } from '@mistake-journal/shared';

/** Handles 0 to 3 are the corners and 4 to 7 the sides, both clockwise. */
export const HANDLE_NAMES = [
  'Top left corner',
  'Top right corner',
  'Bottom right corner',
  'Bottom left corner',
  'Top side',
  'Right side',
  'Bottom side',
  'Left side',
];
export const NO_HANDLE = -1;

const GRAB_DISTANCE = 44;
/** How far each corner stays outside the line between its neighbours. */
const LEAST_BULGE = 8;
const HALVINGS = 12;

export function handleAt(quad: Quad, handle: number): Point {
  'worklet';
  if (handle < 4) return quad[handle];
  const from = quad[handle % 4];
  const to = quad[(handle + 1) % 4];
  return [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2];
}

/** The nearest one wins, so handles that crowd together can each still be reached. */
export function handleNear(quad: Quad, x: number, y: number): number {
  'worklet';
  let nearest = NO_HANDLE;
  let least = GRAB_DISTANCE;
  for (let handle = 0; handle < 8; handle++) {
    const place = handleAt(quad, handle);
    const distance = Math.hypot(place[0] - x, place[1] - y);
    if (distance < least) {
      nearest = handle;
      least = distance;
    }
  }
  return nearest;
}

/** Positive only for a shape that is convex and clockwise. */
export function bulgeOf(quad: Quad): number {
  'worklet';
  let least = Infinity;
  for (let corner = 0; corner < 4; corner++) {
    const from = quad[(corner + 3) % 4];
    const to = quad[(corner + 1) % 4];
    const across = to[0] - from[0];
    const down = to[1] - from[1];
    const cross = (quad[corner][0] - from[0]) * down - (quad[corner][1] - from[1]) * across;
    least = Math.min(least, cross / (Math.hypot(across, down) || 1));
  }
  return least;
}

function within(photo: Size, x: number, y: number): Point {
  'worklet';
  return [Math.min(Math.max(x, 0), photo.width), Math.min(Math.max(y, 0), photo.height)];
}

/** A side's ends slide along the neighbouring sides, which keeps the page's perspective. */
function dragged(start: Quad, handle: number, drag: Point, photo: Size): Quad {
  'worklet';
  const quad: Quad = [start[0], start[1], start[2], start[3]];
  if (handle < 4) {
    quad[handle] = within(photo, start[handle][0] + drag[0], start[handle][1] + drag[1]);
    return quad;
  }
  const ends = [handle % 4, (handle + 1) % 4];
  const normalX = start[ends[1]][1] - start[ends[0]][1];
  const normalY = start[ends[0]][0] - start[ends[1]][0];
  for (let index = 0; index < 2; index++) {
    const end = start[ends[index]];
    const neighbour = start[(ends[1 - index] + 2) % 4];
    const alongX = neighbour[0] - end[0];
    const alongY = neighbour[1] - end[1];
    const share = (drag[0] * normalX + drag[1] * normalY) / (alongX * normalX + alongY * normalY);
    quad[ends[index]] = within(photo, end[0] + alongX * share, end[1] + alongY * share);
  }
  return quad;
}

/** Drags a handle from where it started, as far as the shape stays convex and inside the photo. */
export function moveHandle(start: Quad, handle: number, drag: Point, photo: Size): Quad {
  'worklet';
  const needed = Math.min(LEAST_BULGE, bulgeOf(start)) - 1e-6;
  const wanted = dragged(start, handle, drag, photo);
  if (bulgeOf(wanted) >= needed) return wanted;
  let allowed = start;
  let share = 0;
  for (let halving = 1; halving <= HALVINGS; halving++) {
    const tried = share + 0.5 ** halving;
    const quad = dragged(start, handle, [drag[0] * tried, drag[1] * tried], photo);
    if (bulgeOf(quad) >= needed) {
      allowed = quad;
      share = tried;
    }
  }
  return allowed;
}

/** An SVG path around the shape. */
export function pathAround(quad: Quad): string {
  'worklet';
  return `M${quad.map((corner) => `${corner[0]} ${corner[1]}`).join('L')}Z`;
}

export const LOUPE_SIZE = 112;
const LOUPE_DISTANCE = 124;

/** The loupe's centre on the stage: above the handle, swinging inward where there is no room. */
export function loupeCentre(x: number, y: number, stage: Size): Point {
  'worklet';
  const radius = LOUPE_SIZE / 2;
  const rise = Math.min(LOUPE_DISTANCE, y - radius);
  const swing = Math.sqrt(LOUPE_DISTANCE ** 2 - rise ** 2) * (x < stage.width / 2 ? 1 : -1);
  return [Math.min(Math.max(x + swing, radius), stage.width - radius), y - rise];
}
