// Finds the connected blots of ink on a page: letters, strokes and figures.
import type { Pixels } from '../pixels';
import type { Steps } from '../steps';
import { grow, type Box } from './box';
import { GREEN, measurePaper, printDarkness, RED, type Paper } from './paper';

export interface Blot extends Box {
  /** The number of inked pixels. */
  area: number;
  /** At its darkest, as a share of the darkness of the page's print. */
  darkness: number;
}

export interface Ink {
  /** Everything darker than show-through. */
  marks: Blot[];
  /** The dark cores of the marks, in which neighbouring letters come apart. */
  cores: Blot[];
  flip: Paper['flip'];
}

/** Shares of the print's darkness. Show-through from the back stays below VISIBLE. */
const EDGE = 0.27;
const VISIBLE = 0.42;
/** The share of a mark's own darkness that its core reaches. */
const CORE = 0.55;
/** A mark that fills less of its box than this is a pen stroke, and no letter. */
const SPARSE = 0.22;

interface Growing extends Blot {
  mergedInto: Growing | null;
}

interface Run {
  left: number;
  right: number;
  blot: Growing;
}

function rootOf(blot: Growing): Growing {
  let root = blot;
  while (root.mergedInto) root = root.mergedInto;
  if (root !== blot) blot.mergedInto = root;
  return root;
}

/** Joins runs of ink, given in reading order, to those that they touch in the row above. */
function blotCollector() {
  const blots: Growing[] = [];
  const rows: Run[][] = [];
  let above: Run[] = [];
  let current: Run[] = [];
  let first = 0;
  return {
    rows,
    nextRow(): void {
      above = current;
      current = [];
      rows.push(current);
      first = 0;
    },
    add(left: number, right: number, darkness: number): void {
      while (first < above.length && above[first].right < left) first++;
      let blot: Growing | null = null;
      for (let index = first; index < above.length && above[index].left <= right; index++) {
        const touched = rootOf(above[index].blot);
        if (blot && touched !== blot) {
          grow(blot, touched);
          blot.area += touched.area;
          blot.darkness = Math.max(blot.darkness, touched.darkness);
          touched.mergedInto = blot;
        }
        blot ??= touched;
      }
      if (!blot) {
        blot = {
          left,
          top: rows.length - 1,
          right,
          bottom: 0,
          area: 0,
          mergedInto: null,
          darkness,
        };
        blots.push(blot);
      }
      if (left < blot.left) blot.left = left;
      if (right > blot.right) blot.right = right;
      if (darkness > blot.darkness) blot.darkness = darkness;
      blot.bottom = rows.length;
      blot.area += right - left;
      current.push({ left, right, blot });
    },
    finish: (): Growing[] => blots.filter((blot) => !blot.mergedInto && blot.area > 1),
  };
}

export function* findInk(page: Pixels): Steps<Ink> {
  const { data, width, height } = page;
  const paper = yield* measurePaper(page, GREEN);
  const { levels, cell, columns, flip } = paper;
  const print = printDarkness(page, paper);
  const edgeShare = 1 - Math.max(0.13, print * EDGE);
  const visible = Math.max(0.2 / print, VISIBLE);

  const marks = blotCollector();
  for (let y = 0; y < height; y++) {
    if (y % 16 === 0) yield;
    marks.nextRow();
    const row = Math.floor(y / cell) * columns;
    const start = y * width * 4;
    const end = start + width * 4;
    for (let at = start + GREEN; at < end;) {
      const column = (((at - start) >> 2) / cell) | 0;
      const level = levels[row + column];
      const edge = (level * edgeShare) | 0;
      const nextCell = start + (column + 1) * cell * 4;
      const cellEnd = nextCell < end ? nextCell : end;
      // Nearly every pixel is paper, and passes through this short loop alone.
      while (at < cellEnd && (data[at] ^ flip) >= edge) at += 4;
      if (at >= cellEnd) continue;
      const left = (at - start) >> 2;
      let darkest = 255;
      for (let x = left; x < width; x++, at += 4) {
        const green = data[at] ^ flip;
        if (green >= levels[row + ((x / cell) | 0)] * edgeShare) break;
        if (green < darkest) darkest = green;
      }
      marks.add(left, (at - start) >> 2, (1 - darkest / level) / print);
    }
  }

  const { levels: redLevels } = yield* measurePaper(page, RED);
  const cores = blotCollector();
  for (let y = 0; y < height; y++) {
    if (y % 32 === 0) yield;
    cores.nextRow();
    const row = Math.floor(y / cell) * columns;
    for (const { left, right, blot } of marks.rows[y]) {
      const mark = rootOf(blot);
      if (mark.darkness < visible) continue;
      const core = CORE * print * (mark.darkness < 1 ? mark.darkness : 1);
      const isStroke = mark.area < SPARSE * (mark.right - mark.left) * (mark.bottom - mark.top);
      const here = row + ((left / cell) | 0);
      let from = -1;
      let darkest = 0;
      for (let x = left, at = (y * width + left) * 4; x <= right; x++, at += 4) {
        const darkness = x < right ? 1 - (data[at + GREEN] ^ flip) / levels[here] : 0;
        // Red strokes are left out, so that a tick through a number leaves the number readable.
        const isCore =
          darkness > core &&
          !(isStroke && 1 - (data[at + RED] ^ flip) / redLevels[here] < 0.8 * darkness);
        if (isCore && from < 0) from = x;
        if (isCore && darkness > darkest) darkest = darkness;
        if (!isCore && from >= 0) {
          cores.add(from, x, darkest / print);
          darkest = 0;
          from = -1;
        }
      }
    }
  }
  return {
    marks: marks.finish().filter((mark) => mark.darkness >= visible),
    cores: cores.finish(),
    flip,
  };
}
