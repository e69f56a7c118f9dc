// The direction of lines of text, rules and bars, in small windows all over the page: the angle at
// which the edges of the ink in a window fall into the sharpest rows. It needs no letters, so it
// serves every script, and a page that lies sideways.
import type { Point, Rect } from '@mistake-journal/shared';
import { ROWS_PER_STEP, type Steps } from '../steps';
import type { Chart } from './chart';
import type { Stroke } from './Sheet';

export interface StrokeSearch {
  /** A window's length, in cells. */
  length: number;
  /** The steepest slope that is tried. */
  steepest: number;
}

/** In pixels of the chart. */
const CELL = 24;
const CELLS_ACROSS = 2;
/** Changes of lightness, as natural logarithms. Bold ink counts little more than faint. */
const FAINTEST_EDGE = 0.035;
const BOLD_EDGE = 0.25;
const FEWEST_EDGES = 12;
/** How much sharper the rows must be than at any other slope. Handwriting rarely gets there. */
const [LEAST_CLARITY, FULL_CLARITY] = [0.25, 0.6];
/** The sharpness of one faint rule across a window, for each cell of its length, squared. */
const ONE_RULE = 8;
/** In slopes tried, each of which moves a window's end by a pixel. */
const PEAK_WIDTH = 3;

const LOG_OF_SUM = Float32Array.from({ length: 4 * 255 + 1 }, (_, sum) => Math.log(40 + sum));

/** Not a number beyond the photo, so that its frame makes no edge. */
function lightOf({ data }: Chart): Float32Array {
  const light = new Float32Array(data.length / 4);
  for (let at = 0, from = 0; at < light.length; at++, from += 4)
    light[at] = data[from + 3] ? LOG_OF_SUM[data[from] + 2 * data[from + 1] + data[from + 2]] : NaN;
  return light;
}

interface Edges {
  /** For each cell: the places along and across the lines, and the signed strength, in turn. */
  cells: number[][];
  columns: number;
}

function* edgesOf(light: Float32Array, chart: Chart, part: Rect, axis: number): Steps<Edges> {
  const [start, top] = axis ? [part.x, part.y] : [part.y, part.x];
  const [length, breadth] = axis ? [part.width, part.height] : [part.height, part.width];
  const [onward, next] = axis ? [1, chart.width] : [chart.width, 1];
  const columns = Math.ceil(length / CELL);
  const cells = Array.from({ length: columns * Math.ceil(breadth / CELL) }, (): number[] => []);
  for (let along = 0; along < length - 1; along += 2) {
    let at = (start + along) * onward + top * next;
    let [twoBack, oneBack, before, rise] = [NaN, NaN, NaN, NaN];
    for (let across = 0; across < breadth; across++, at += next) {
      const here = (light[at] + light[at + onward]) / 2;
      const after = here - twoBack;
      const isPeak =
        rise > FAINTEST_EDGE
          ? rise > before && rise >= after
          : rise < -FAINTEST_EDGE && rise < before && rise <= after;
      if (isPeak) {
        const place = across - 1.5 + (after - before) / (2 * (2 * rise - before - after));
        const cell = ((place / CELL) | 0) * columns + ((along / CELL) | 0);
        cells[cell].push(start + along + 1, top + place, rise / (Math.abs(rise) + BOLD_EDGE));
      }
      twoBack = oneBack;
      oneBack = here;
      before = rise;
      rise = after;
    }
    if (along % (2 * ROWS_PER_STEP) === 0) yield;
  }
  return { cells, columns };
}

const rows = new Float32Array(16 * CELL);

function sharpness(edges: number[], [along, across]: Point, slope: number): number {
  const origin = rows.length / 2 - across + slope * along;
  for (let at = 0; at < edges.length; at += 3) {
    const place = origin + edges[at + 1] - slope * edges[at];
    const row = place | 0;
    const share = (place - row) * edges[at + 2];
    rows[row] += edges[at + 2] - share;
    rows[row + 1] += share;
  }
  let sum = 0;
  // Rows are summed in pairs, which makes the result nearly independent of where they start.
  for (let row = 1; row < rows.length; row++) {
    const pair = rows[row - 1] + rows[row];
    sum += pair * pair;
    rows[row - 1] = 0;
  }
  return sum / 2;
}

function middleOf(edges: number[]): Point {
  let [along, across, total] = [0, 0, 0];
  for (let at = 0; at < edges.length; at += 3) {
    const weight = Math.abs(edges[at + 2]);
    along += weight * edges[at];
    across += weight * edges[at + 1];
    total += weight;
  }
  return [along / total, across / total];
}

function readWindow(edges: number[], { length, steepest }: StrokeSearch) {
  const middle = middleOf(edges);
  const step = 2 / (length * CELL);
  const steps = Math.ceil(steepest / step) + PEAK_WIDTH;
  const scores = Array.from({ length: 2 * steps + 1 }, (_, index) =>
    sharpness(edges, middle, (index - steps) * step),
  );
  const best = scores.indexOf(Math.max(...scores));
  if (Math.abs(best - steps) > steps - PEAK_WIDTH) return null;
  const [before, peak, after] = scores.slice(best - 1, best + 2);
  const rival = Math.max(...scores.filter((_, index) => Math.abs(index - best) >= PEAK_WIDTH));
  const clarity = (1 - rival / peak - LEAST_CLARITY) / (FULL_CLARITY - LEAST_CLARITY);
  if (!(clarity > 0)) return null;
  return {
    middle,
    slope: (best - steps + (after - before) / (2 * (2 * peak - before - after))) * step,
    weight: (Math.min(1, clarity) * peak) / (peak + ONE_RULE * length ** 2),
  };
}

/** Those within a box of the flat page, as they lie on the plain picture. */
export function* findStrokes(chart: Chart, box: Rect, search: StrokeSearch): Steps<Stroke[]> {
  const { area, scale, width, height, plainOf } = chart;
  const [x, y] = [box.x - area.x, box.y - area.y].map((at) => Math.max(0, Math.round(at * scale)));
  const part = {
    x,
    y,
    width: Math.min(width - x, Math.round(box.width * scale)),
    height: Math.min(height - y, Math.round(box.height * scale)),
  };
  const light = lightOf(chart);
  const strokes: Stroke[] = [];
  for (const axis of [0, 1] as const) {
    const { cells, columns } = yield* edgesOf(light, chart, part, axis);
    const placed = (along: number, across: number) =>
      axis ? plainOf(along, across) : plainOf(across, along);
    for (let first = 0; first < cells.length; first += CELLS_ACROSS * columns) {
      for (let column = 0; column + search.length <= columns + 1; column += search.length >> 1) {
        const end = Math.min(columns, column + search.length);
        const edges = ([] as number[]).concat(
          ...cells.slice(first + column, first + end),
          ...cells.slice(first + columns + column, first + columns + end),
        );
        const seen = edges.length >= 3 * FEWEST_EDGES && readWindow(edges, search);
        if (!seen) continue;
        const [along, across] = seen.middle;
        const [from, to] = [-CELL, CELL].map((by) => placed(along + by, across + by * seen.slope));
        const reach = Math.hypot(to[0] - from[0], to[1] - from[1]);
        strokes.push({
          at: placed(along, across),
          along: [(to[0] - from[0]) / reach, (to[1] - from[1]) / reach],
          axis,
          weight: seen.weight,
        });
        yield;
      }
    }
  }
  return strokes;
}
