// The three ways in which a page's border shows, and the lines that each gives.
import type { Steps } from '../steps';
import { blurred, CELL, type Cells } from './cells';
import { findEdges, type Edges } from './edges';
import { findLines } from './lines';
import type { Planes } from './planes';
import { depth, type Line } from './shapes';

export interface EdgeKinds {
  /** One surface against another. */
  steps: Edges;
  /** The flanks of a spiral binding or a book's gutter, too broad for a step. One pixel a cell. */
  bands: Edges;
  /** The flanks of a thin dark line, which is all that parts one white sheet from the next. */
  creases: Edges;
}

const MOST_LINES = { steps: 28, bands: 8, creases: 6 };
/** Lines nearer than this at both ends of the photo are the same line, in working pixels. */
const SAME_LINE = 3.5;
/** Among more writing than this, a thin line is a stroke of it. */
const MAX_WRITING = 0.12;
/** A bright wire spiral hardly darkens its cells, but fills them with strokes. In plane units. */
const WIRE_DARKNESS = 25;

export function* findBands({ columns, rows, tone, writing }: Cells): Steps<Edges> {
  const shade = tone.map((value, cell) => value - WIRE_DARKNESS * writing[cell]);
  const ground = Int16Array.from(blurred(shade, columns));
  const flat = new Int16Array(ground.length);
  return yield* findEdges({ width: columns, height: rows, ground, blue: flat, red: flat });
}

export function* findCreases(planes: Planes, cells: Cells): Steps<Edges> {
  const { width, height, light, ground } = planes;
  const writing = blurred(cells.writing, cells.columns);
  const ink = new Int16Array(light.length);
  for (let y = 0, at = 0; y < height; y++) {
    const row = Math.floor(y / CELL) * cells.columns;
    for (let x = 0; x < width; x++, at++) {
      const darkness = light[at] - ground[at];
      if (darkness < -3 && writing[row + ((x / CELL) | 0)] < MAX_WRITING) ink[at] = darkness;
    }
    if (y % 64 === 0) yield;
  }
  const flat = new Int16Array(ink.length);
  return yield* findEdges({ width, height, ground: ink, blue: flat, red: flat });
}

export function* linesOfEveryKind({ steps, bands, creases }: EdgeKinds): Steps<Line[]> {
  const lines = yield* findLines(steps, MOST_LINES.steps);
  const addNew = (found: Line[], most: number): void => {
    const limit = lines.length + most;
    for (const line of found) {
      if (lines.length < limit && !lines.some((known) => isSame(known, line, steps))) {
        lines.push(line);
      }
    }
  };
  addNew(yield* findLines(creases, 2 * MOST_LINES.creases), MOST_LINES.creases);
  const coarse = yield* findLines(bands, 2 * MOST_LINES.bands);
  addNew(
    coarse.map((line) => ({ ...line, offset: line.offset * CELL })),
    MOST_LINES.bands,
  );
  return lines;
}

function isSame(known: Line, { nx, ny, offset }: Line, { width, height }: Edges): boolean {
  const middle = (ny * width - nx * height) / 2;
  const reach = (Math.abs(ny) * width + Math.abs(nx) * height) / 3;
  return [middle - reach, middle + reach].every(
    (along) =>
      Math.abs(depth(known, [nx * offset + ny * along, ny * offset - nx * along])) < SAME_LINE,
  );
}
