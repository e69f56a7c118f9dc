// The text that a PDF's page holds, and its rows.
import type { Rect, Size } from '@mistake-journal/shared';

export type Run = Rect & { text: string };

/** Runs are in the pixels of the size, in no order. */
export interface PageText extends Size {
  runs: Run[];
}

/** Of the letters' height. A narrower gap lies within a word, and a wider one between cells. */
const [WORD_GAP, CELL_GAP] = [0.15, 0.9];

function cellsOf(row: Run[]): Run[] {
  const cells: Run[] = [];
  for (const run of row.sort((a, b) => a.x - b.x)) {
    const cell = cells.at(-1);
    const gap = cell ? (run.x - cell.x - cell.width) / run.height : Infinity;
    if (cell && gap < CELL_GAP) {
      cell.text += (gap > WORD_GAP ? ' ' : '') + run.text;
      cell.width = run.x + run.width - cell.x;
    } else cells.push({ ...run });
  }
  return cells;
}

/** From the top, each as its cells from the left. */
export function rowsOf(runs: readonly Run[]): Run[][] {
  const middleOf = ({ y, height }: Run): number => y + height / 2;
  const rows: Run[][] = [];
  for (const run of [...runs].sort((a, b) => middleOf(a) - middleOf(b))) {
    const row = rows.at(-1);
    const reach = row && Math.max(row[0].height, run.height) / 2;
    if (row && middleOf(run) - middleOf(row[0]) < Number(reach)) row.push(run);
    else rows.push([run]);
  }
  return rows.map(cellsOf);
}

export const textOfRow = (row: readonly Run[]): string => row.map(({ text }) => text).join(' ');

/** What stands in a part of the page, a row to a line, with its letters' usual share of its height. */
export function printIn(page: PageText, part: Rect): { text: string; lineHeight?: number } {
  const runs = page.runs.filter(({ x, y, width, height }) => {
    const [across, down] = [
      (x + width / 2) / page.width - part.x,
      (y + height / 2) / page.height - part.y,
    ];
    return across >= 0 && across <= part.width && down >= 0 && down <= part.height;
  });
  const heights = runs
    .map(({ height }) => height / page.height / part.height)
    .sort((a, b) => a - b);
  // Answer lines are set as rows of dots.
  const text = rowsOf(runs)
    .map(textOfRow)
    .join('\n')
    .replace(/\.{4,}/g, '…');
  return { text, lineHeight: heights.at(heights.length >> 1) };
}
