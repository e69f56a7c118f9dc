// What is drawn on the scratch pad and on the question's images.
import type { Working } from '@mistake-journal/shared';
import { z } from 'zod';

/** Coordinates are thousandths of a surface's width, so a drawing follows it through any resize. */
export const INK_WIDTH = 1000;

const FINEST_STEP = 4;

/** The surface under the question. Any other surface is an image, named by its path. */
export const PAD = '/pad';

export type InkPoint = [x: number, y: number];

const pointsSchema = z.array(z.tuple([z.number(), z.number()]));
const strokeSchema = z.object({ surface: z.string(), points: pointsSchema });
export type Stroke = z.infer<typeof strokeSchema>;

/** Unreadable ink must not cost the words that are stored beside it. */
export const inkSchema = z.array(strokeSchema).readonly().catch([]);

/** The pad's strokes, as a reflection keeps them. */
export function workingOf(ink: readonly Stroke[]): Working | undefined {
  const strokes = ink.flatMap(({ surface, points }) => (surface === PAD ? [points] : []));
  return strokes.length ? strokes : undefined;
}

/** Without the points that lie too close to the one before to change the line. */
export function thinned(points: readonly InkPoint[]): InkPoint[] {
  const kept: InkPoint[] = [];
  points.forEach((point, index) => {
    const last = kept.at(-1);
    const isEnd = !last || index === points.length - 1;
    if (isEnd || Math.hypot(point[0] - last[0], point[1] - last[1]) >= FINEST_STEP)
      kept.push(point);
  });
  return kept;
}

/** An SVG path that curves through the points' midpoints. A single point is a dot. */
export function pathOf(points: readonly InkPoint[]): string {
  const curves = points.map(([x, y], index) => {
    const [nextX, nextY] = points[index + 1] ?? [x + 0.1, y];
    return `Q${x} ${y} ${(x + nextX) / 2} ${(y + nextY) / 2}`;
  });
  return `M${points[0].join(' ')}${curves.join('')}`;
}

/** The stretch of the surface, from top to bottom, that has ink on it. */
export function spanOf(strokes: Working = []): { top: number; bottom: number } {
  const ys = strokes.flatMap((points) => points.map(([, y]) => y));
  return {
    top: ys.reduce((a, b) => Math.min(a, b), Infinity),
    bottom: ys.reduce((a, b) => Math.max(a, b), 0),
  };
}
