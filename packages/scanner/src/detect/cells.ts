// A coarse map of the photo: each cell's colour, how much writing it holds, and how like paper it is.
import type { Steps } from '../steps';
import type { Edges } from './edges';
import { MIN_INK, PLANE_RANGE, type Planes } from './planes';

/** A cell's side, in working pixels. */
export const CELL = 4;

export interface Colour {
  light: number;
  blue: number;
  red: number;
}

export interface Cells {
  columns: number;
  rows: number;
  light: Float32Array;
  blue: Float32Array;
  red: Float32Array;
  /** The mean lightness, ink included. */
  tone: Float32Array;
  /** 0 to 1: edges between surfaces. */
  clutter: Float32Array;
  /** 0 to 1: thin dark strokes that run in several directions on an even ground. */
  writing: Float32Array;
  /** 0 to 1: how near the colour is to the paper's. */
  paper: Float32Array;
  /** The colour under the writing in the middle of the photo. */
  paperColour: Colour;
}

export function* mapCells(planes: Planes, edges: Edges): Steps<Cells> {
  const { width, height, ground } = planes;
  const columns = Math.ceil(width / CELL);
  const rows = Math.ceil(height / CELL);
  const field = (): Float32Array => new Float32Array(columns * rows);
  const [light, blue, red, tone, clutter, writing] = Array.from({ length: 6 }, field);

  for (let row = 0, cell = 0; row < rows; row++) {
    const top = Math.max(1, row * CELL);
    const bottom = Math.min(height - 1, (row + 1) * CELL);
    for (let column = 0; column < columns; column++, cell++) {
      const left = column === 0 ? 1 : column * CELL;
      const right = column === columns - 1 ? width - 1 : (column + 1) * CELL;
      let lightest = (top < bottom ? top : top - 1) * width + left - 1;
      let lightestValue = -1;
      let sum = 0;
      let xx = 0;
      let xy = 0;
      let yy = 0;
      for (let y = top; y < bottom; y++) {
        for (let at = y * width + left, end = at + right - left; at < end; at++) {
          const value = planes.light[at];
          sum += value;
          if (value > lightestValue) {
            lightestValue = value;
            lightest = at;
          }
          if (ground[at] - value < MIN_INK) continue;
          // Second differences see the middle of a stroke, where first differences vanish.
          const across = planes.light[at - 1] + planes.light[at + 1] - 2 * value;
          const down = planes.light[at - width] + planes.light[at + width] - 2 * value;
          const falling = planes.light[at - width - 1] + planes.light[at + width + 1] - 2 * value;
          const rising = planes.light[at - width + 1] + planes.light[at + width - 1] - 2 * value;
          const bend = across + down;
          if (bend <= 0) continue;
          xx += bend;
          xy += (falling - rising) >> 1;
          yy += across - down;
        }
      }
      light[cell] = ground[lightest];
      tone[cell] = sum ? sum / ((bottom - top) * (right - left)) : light[cell];
      blue[cell] = planes.blue[lightest];
      red[cell] = planes.red[lightest];
      // A ruled line or a page's shadow bends one way only, and cancels out here.
      const everyWay = xx - Math.sqrt(xy * xy + yy * yy);
      writing[cell] = everyWay > 20 ? (everyWay - 20) / (everyWay + 40) : 0;
    }
    if (row % 4 === 0) yield;
  }

  for (const at of edges.pixels) {
    const x = at % width;
    const cell = (((at - x) / width / CELL) | 0) * columns + ((x / CELL) | 0);
    const contrast = edges.contrast[at];
    clutter[cell] += contrast / (contrast + 20) / CELL;
  }
  yield;
  keepEvenGround(writing, light, columns);
  yield;
  const colours = { columns, rows, light, blue, red, writing };
  const paperColour = findPaperColour(colours);
  yield;
  const paper = light.map((value, cell) =>
    likeness(value - paperColour.light, blue[cell] - paperColour.blue, red[cell] - paperColour.red),
  );
  return { ...colours, tone, clutter, paper, paperColour };
}

/** 1 for the same colour, towards 0 for another. Light counts less, as shadows change it most. */
export function likeness(light: number, blue: number, red: number): number {
  return 1 / (1 + (light * light) / 3600 + (blue * blue + red * red) / 200);
}

/** Carpet, cables and keys have dark strokes too, but the ground beside them is uneven. */
function keepEvenGround(writing: Float32Array, light: Float32Array, columns: number): void {
  const last = writing.length - 1;
  for (let cell = 0; cell <= last; cell++) {
    if (writing[cell] === 0) continue;
    const column = cell % columns;
    const own = light[cell];
    const across = (light[column ? cell - 1 : cell] - own) ** 2;
    const onward = (light[column < columns - 1 ? cell + 1 : cell] - own) ** 2;
    const above = (light[cell >= columns ? cell - columns : cell] - own) ** 2;
    const below = (light[cell + columns <= last ? cell + columns : cell] - own) ** 2;
    writing[cell] /= 1 + (across + onward + above + below) / 900;
  }
}

function findPaperColour(cells: Omit<Cells, 'tone' | 'clutter' | 'paper' | 'paperColour'>): Colour {
  const { columns, rows, light, writing } = cells;
  const weights = light.map((value, cell) => {
    const x = ((cell % columns) + 0.5) / columns - 0.5;
    const y = (((cell / columns) | 0) + 0.5) / rows - 0.5;
    return (writing[cell] + 0.01) * Math.exp(value / 100 - 12 * (x * x + y * y));
  });
  return {
    light: weightedMedian(light, weights),
    blue: weightedMedian(cells.blue, weights),
    red: weightedMedian(cells.red, weights),
  };
}

/** Plane values are whole numbers in a small range, so a histogram sorts them. */
function weightedMedian(values: Float32Array, weights: Float32Array): number {
  const histogram = new Float64Array(2 * PLANE_RANGE);
  let half = 0;
  for (let cell = 0; cell < values.length; cell++) {
    histogram[values[cell] + PLANE_RANGE] += weights[cell];
    half += weights[cell] / 2;
  }
  let bin = 0;
  while (bin < histogram.length - 1 && (half -= histogram[bin]) > 0) bin++;
  return bin - PLANE_RANGE;
}

/** A 3×3 binomial blur of one of the map's fields. */
export function blurred(field: Float32Array, columns: number): Float32Array {
  const across = field.map((value, cell) => {
    const column = cell % columns;
    const left = column > 0 ? field[cell - 1] : value;
    return left + 2 * value + (column < columns - 1 ? field[cell + 1] : value);
  });
  return across.map(
    (value, cell) =>
      ((across[cell - columns] ?? value) + 2 * value + (across[cell + columns] ?? value)) / 16,
  );
}
