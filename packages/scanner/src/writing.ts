// Where a picture has writing, however faint: thin dark strokes that run both ways on an even ground.
// A rule runs one way only, and stone, cloth and wood have no even ground.
import type { Pixels } from './pixels';
import type { Steps } from './steps';

/** In pixels: about a letter, where a page is 1000 long. */
export const WRITING_CELL = 12;

export interface WritingMap {
  columns: number;
  /** 0 to 1 for each cell. A lone mark counts for little. */
  amounts: Float32Array;
}

const GREEN = 1;
/** How far to either side of a stroke the ground is, and how much darker the stroke must be. */
const REACH = 3;
const FAINTEST = 0.07;
const FEWEST_CROSSINGS = 2;
/** The ground is what lies within this share of the cell's contrast from its lightest pixel. */
const GROUND_BAND = 0.2;
const LEAST_GROUND = 0.25;

function isWritten({ data, width }: Pixels, first: number): boolean {
  const [beside, below, stride] = [4 * REACH, 4 * REACH * width, 4 * width];
  let [lightest, darkest] = [0, 255];
  for (let row = 0; row < WRITING_CELL; row += 2) {
    for (let at = first + row * stride, end = at + 4 * WRITING_CELL; at < end; at += 4) {
      if (data[at] > lightest) lightest = data[at];
      if (data[at] < darkest) darkest = data[at];
    }
  }
  const contrast = lightest - darkest;
  if (contrast < FAINTEST * lightest + 4) return false;
  const [groundLevel, depth] = [lightest - GROUND_BAND * contrast, contrast / 3];
  let [ground, across, down] = [0, 0, 0];
  for (let row = 0; row < WRITING_CELL; row += 2) {
    for (let at = first + row * stride, end = at + 4 * WRITING_CELL; at < end; at += 4) {
      const lighter = data[at] + depth;
      if (data[at] >= groundLevel) ground++;
      if (data[at - beside] > lighter && data[at + beside] > lighter) across++;
      if (data[at - below] > lighter && data[at + below] > lighter) down++;
    }
  }
  return (
    ground > (LEAST_GROUND * WRITING_CELL ** 2) / 2 && Math.min(across, down) >= FEWEST_CROSSINGS
  );
}

export function* mapWriting(picture: Pixels): Steps<WritingMap> {
  const [columns, rows] = [picture.width, picture.height].map((edge) =>
    Math.floor(edge / WRITING_CELL),
  );
  const marks = new Uint8Array(columns * rows);
  for (let row = 0; row < rows; row++) {
    for (let column = 0; column < columns; column++) {
      const first = (row * picture.width + column) * WRITING_CELL * 4;
      if (picture.data[first + 3] && isWritten(picture, first + GREEN))
        marks[row * columns + column] = 1;
    }
    yield;
  }
  const around = [-columns - 1, -columns, 1 - columns, -1, 1, columns - 1, columns, columns + 1];
  const amounts = Float32Array.from(marks, (mark, cell) =>
    mark ? Math.min(1, around.filter((step) => marks[cell + step]).length / 3) ** 2 : 0,
  );
  return { columns, amounts };
}
