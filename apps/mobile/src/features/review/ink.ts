// What is drawn on the scratch pad and on the question's images.

/** Coordinates are thousandths of a surface's width, so a drawing follows it through any resize. */
export const INK_WIDTH = 1000;

/** The surface under the question. Any other surface is an image, named by its path. */
export const PAD = '/pad';

export type InkPoint = [x: number, y: number];

export interface Stroke {
  surface: string;
  points: InkPoint[];
}

/** An SVG path that curves through the points' midpoints. A single point is a dot. */
export function pathOf(points: readonly InkPoint[]): string {
  const curves = points.map(([x, y], index) => {
    const [nextX, nextY] = points[index + 1] ?? [x + 0.1, y];
    return `Q${x} ${y} ${(x + nextX) / 2} ${(y + nextY) / 2}`;
  });
  return `M${points[0].join(' ')}${curves.join('')}`;
}

/** How far down the strokes reach. */
export function depthOf(strokes: readonly Stroke[]): number {
  return strokes.flatMap(({ points }) => points).reduce((most, [, y]) => Math.max(most, y), 0);
}
