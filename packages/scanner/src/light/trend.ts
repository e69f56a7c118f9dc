// The broad fall of the light across a page, with figures and small shadows left out.
import { closed } from '../closing';
import type { Packed } from '../pixels';
import { ROWS_PER_STEP, type Steps } from '../steps';
import { withoutFigures } from './figures';
import { sumOf } from './packed';

const CELL = 8;
const BLUR_CELLS = 2;
const WHITE = 3 * 255;

/** Every second pixel serves, since the writing is gone. */
function brightestPerCell({ pixels, width, height }: Packed): Packed {
  const [columns, rows] = [Math.ceil(width / CELL), Math.ceil(height / CELL)];
  const cells = new Int32Array(columns * rows);
  for (let y = 0; y < height; y += 2) {
    for (let x = 0; x < width; x += 2) {
      const cell = ((y / CELL) | 0) * columns + ((x / CELL) | 0);
      if (pixels[y * width + x] > cells[cell]) cells[cell] = pixels[y * width + x];
    }
  }
  return { pixels: cells, width: columns, height: rows };
}

/** Blurs each row of cells and stretches it to `length` pixels, written out transposed. */
function* stretched(cells: Float32Array, columns: number, length: number): Steps<Float32Array> {
  const rows = cells.length / columns;
  const result = new Float32Array(length * rows);
  // One cell of margin on both sides.
  const blurred = new Float32Array(columns + 2);
  for (let row = 0; row < rows; row++) {
    for (let column = -1; column <= columns; column++) {
      let sum = 0;
      for (let near = column - BLUR_CELLS; near <= column + BLUR_CELLS; near++) {
        sum += cells[row * columns + (near < 0 ? 0 : near < columns ? near : columns - 1)];
      }
      blurred[column + 1] = sum / (2 * BLUR_CELLS + 1);
    }
    for (let x = 0; x < length; x++) {
      const place = (x + 0.5) / CELL + 0.5;
      const left = place | 0;
      result[x * rows + row] = blurred[left] + (blurred[left + 1] - blurred[left]) * (place - left);
    }
    if (row % ROWS_PER_STEP === 0) yield;
  }
  return result;
}

/** For each pixel, as red, green and blue added up; never 0. */
export function* trendOf(page: Packed): Steps<Float32Array> {
  const cells = yield* closed(brightestPerCell(page));
  const paper = yield* withoutFigures(cells, new Float32Array(cells.pixels.length).fill(WHITE));
  const sums = Float32Array.from(paper.pixels, (pixel) => sumOf(pixel) + 1);
  const wide = yield* stretched(sums, cells.width, page.width);
  return yield* stretched(wide, cells.height, page.height);
}
