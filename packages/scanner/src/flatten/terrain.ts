// A chart as the page detector sees a photo: its colours without ink, its paper and its writing.
import type { Point, Rect } from '@mistake-journal/shared';
import { CELL, mapCells } from '../detect/cells';
import { findEdges } from '../detect/edges';
import { readPlanes, type Planes } from '../detect/planes';
import { quantileBy } from '../quantile';
import type { Steps } from '../steps';
import { WRITING_CELL, mapWriting } from '../writing';
import type { Chart } from './chart';

export interface Terrain extends Planes {
  /** Pixels to a unit of the flat page, and the point of that page at the first pixel. */
  scale: number;
  origin: Point;
  isShown: Uint8Array;
  /** 0 to 1: paper in light or in shadow. */
  paper: Float32Array;
  /** 0 to 1: writing on the paper's own colour. */
  writing: Float32Array;
  /** The box of the flat page that holds all but a share of the writing on each side. */
  writtenBox(share: number): Rect;
  plainOf(pixel: Point): Point;
}

const LONG_EDGE = 384;

export function* terrainOf(chart: Chart): Steps<Terrain> {
  const planes = yield* readPlanes(chart, LONG_EDGE);
  const cells = yield* mapCells(planes, yield* findEdges(planes));
  const { width, height, ground, blue, red } = planes;
  const { paperColour } = cells;
  const shrink = chart.width / width;
  const scale = chart.scale / shrink;
  const origin: Point = [chart.area.x, chart.area.y];

  const { columns, amounts } = yield* mapWriting(chart);
  const perPixel = shrink / WRITING_CELL;
  const isShown = new Uint8Array(width * height);
  const paper = new Float32Array(width * height);
  const writing = new Float32Array(width * height);
  const written: { x: number; y: number; amount: number }[] = [];
  for (let y = 0, at = 0; y < height; y++) {
    const row = Math.min(chart.height - 1, Math.floor((y + 0.5) * shrink)) * chart.width;
    for (let x = 0; x < width; x++, at++) {
      const isInner = x > 0 && y > 0 && x < width - 1 && y < height - 1;
      isShown[at] = isInner ? chart.data[(row + Math.floor((x + 0.5) * shrink)) * 4 + 3] : 0;
      const darker = Math.max(0, paperColour.light - ground[at]);
      const tint = (blue[at] - paperColour.blue) ** 2 + (red[at] - paperColour.red) ** 2;
      paper[at] = 1 / (1 + (darker / 170) ** 2 + tint / 1600);
      const text = amounts[((y * perPixel) | 0) * columns + ((x * perPixel) | 0)];
      if (text > 0) writing[at] = text * paper[at] * paper[at];
      if (x % CELL === 2 && y % CELL === 2 && writing[at] > 0.02)
        written.push({ x: origin[0] + x / scale, y: origin[1] + y / scale, amount: writing[at] });
    }
    if (y % 16 === 0) yield;
  }

  return {
    ...planes,
    ...{ scale, origin, isShown, paper, writing },
    plainOf: ([x, y]) => chart.plainOf(x * shrink, (y * chart.height) / height),
    writtenBox(share) {
      const at = (axis: 'x' | 'y', part: number) =>
        quantileBy(
          written,
          part,
          (cell) => cell[axis],
          (cell) => cell.amount,
        );
      const [x, y] = [at('x', share), at('y', share)];
      return { x, y, width: at('x', 1 - share) - x, height: at('y', 1 - share) - y };
    },
  };
}
