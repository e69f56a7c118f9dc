// A page as the rules see it: pieces of text, the rows that they begin, and the ink between them.
import type { Pixels } from '@mistake-journal/scanner';
import {
  boundsOf,
  centreX,
  centreY,
  heightOf,
  holds,
  quantileBy,
  widthOf,
  type Box,
} from '@mistake-journal/scanner/ink';
import type { Point, Size } from '@mistake-journal/shared';
import type { Letter, LineShape } from '../reading';
import type { Label } from './labels';

/** Reads from and to so many pixels along a line, or with the teacher's red left out. */
export type Read = (line: LineShape, from: number, to: number, noRed?: true) => Promise<Letter[]>;

/** What is known of a page before any of it is read. */
export interface Source extends Size {
  lines: LineShape[];
  /** All ink, and its dark cores without the red strokes. */
  marks: Box[];
  cores: Box[];
  /** How light the ground round a box is, which tells paper from the desk. */
  lightAround(box: Box): number;
  read: Read;
}

/** One line as it was detected. Fractions, blanks and pen strokes break a row into several. */
export interface Piece extends Box {
  shape: LineShape;
}

/** A piece that nothing leads up to, with all that follows it closely. */
export interface Row extends Piece {
  /** Of its middle, where it starts. */
  y: number;
  first: Piece;
  /** Undetected ink just before it, such as a lone, ringed or ticked number. */
  lead: Box | null;
  /** Its first letters; null until they are read. */
  head: Letter[] | null;
  label: Label | null;
}

export interface Sheet extends Source {
  /** The height of the page's print, the unit of every distance in the rules. */
  size: number;
  pieces: Piece[];
  /** From the top down. */
  rows: Row[];
  /** The marks that are part of no piece: figures, rules and strokes. */
  loose: Box[];
}

function pieceOf(shape: LineShape): Piece {
  const half = shape.height / 2;
  const boxes = shape.spine.map(([x, y]) => ({
    left: x,
    right: x,
    top: y - half,
    bottom: y + half,
  }));
  return { ...boundsOf(boxes), shape };
}

/** How high a line runs at some x; beyond its ends, as high as there. */
export function heightAt({ spine }: LineShape, x: number): number {
  const next = spine.findIndex(([along]) => along > x);
  if (next <= 0) return spine[next === 0 ? 0 : spine.length - 1][1];
  const [[x0, y0], [x1, y1]] = [spine[next - 1], spine[next]];
  return y0 + ((y1 - y0) * (x - x0)) / (x1 - x0);
}

/** How high a row would run at some x, bending beyond its end as the nearest longer line does. */
export function courseOf(row: Row, { pieces, size }: Sheet): (x: number) => number {
  const guides = pieces
    .filter(
      (piece) =>
        piece.right > row.right + 4 * size && piece.left < row.right && isText(piece, size, 12),
    )
    .map(({ shape }) => ({
      shape,
      away: heightAt(shape, row.right) - heightAt(row.shape, row.right),
    }))
    .filter(({ away }) => Math.abs(away) < 12 * size)
    .sort((a, b) => Math.abs(a.away) - Math.abs(b.away));
  const [guide] = guides;
  return (x) =>
    guide && x > row.right ? heightAt(guide.shape, x) - guide.away : heightAt(row.shape, x);
}

/** The size of the long lines. Handwriting is mostly larger, so this leans to the smaller ones. */
function printSize(pieces: Piece[]): number {
  const long = pieces.filter((piece) => widthOf(piece) > 8 * piece.shape.height);
  const weight = (piece: Piece): number => (widthOf(piece) / piece.shape.height) ** 2;
  return quantileBy(long.length > 0 ? long : pieces, 0.5, (piece) => piece.shape.height, weight);
}

function follows(before: Piece, piece: Piece, gap: number, size: number): boolean {
  const joint = (before.right + piece.left) / 2;
  const step = heightAt(before.shape, joint) - heightAt(piece.shape, joint);
  return (
    piece.left > Math.max(before.left, before.right - 3 * size) &&
    piece.right > before.right &&
    piece.left - before.right < gap * size &&
    Math.abs(step) < 0.6 * size
  );
}

function leadOf(first: Piece, cores: Box[], size: number): Box | null {
  const y = first.shape.spine[0][1];
  const near = cores.filter(
    (core) =>
      centreX(core) < first.left &&
      core.left > first.left - 5.5 * size &&
      Math.abs(centreY(core) - y) < 0.55 * size &&
      heightOf(core) > 0.4 * size &&
      Math.max(widthOf(core), heightOf(core)) < 2.6 * size,
  );
  const last = Math.max(...near.map(({ right }) => right));
  return near.length > 0 ? boundsOf(near.filter(({ left }) => left > last - 2.6 * size)) : null;
}

function rowFrom(first: Piece, pieces: Piece[], cores: Box[], size: number): Row {
  const members = [first];
  for (const piece of pieces) {
    const last = members[members.length - 1];
    // A number may stand far out in the margin.
    const gap = last.right - first.left < 3 * size && widthOf(piece) > 4 * size ? 4.5 : 1.3;
    if (follows(last, piece, gap, size)) members.push(piece);
  }
  const spine: Point[] = [];
  for (const point of members.flatMap(({ shape }) => shape.spine))
    if (spine.length === 0 || point[0] > spine[spine.length - 1][0]) spine.push(point);
  const height = quantileBy(members, 0.5, ({ shape }) => shape.height, widthOf);
  return {
    ...pieceOf({ spine, height }),
    y: spine[0][1],
    first,
    lead: leadOf(first, cores, size),
    head: null,
    label: null,
  };
}

export const runsAcross = ({ spine }: LineShape): boolean => {
  const [[x0, y0], [x1, y1]] = [spine[0], spine[spine.length - 1]];
  return x1 - x0 > Math.abs(y1 - y0);
};

export function sheetOf(source: Source): Sheet {
  const pieces = source.lines.filter(runsAcross).map(pieceOf);
  pieces.sort((a, b) => a.left - b.left);
  const size = printSize(pieces) || Math.max(source.width, source.height) / 80;
  const isLoose = (mark: Box): boolean =>
    !pieces.some(
      (piece) =>
        holds(piece, mark) &&
        heightOf(mark) < 2 * piece.shape.height &&
        Math.abs(centreY(mark) - heightAt(piece.shape, centreX(mark))) < piece.shape.height,
    );
  const cores = source.cores.filter((core) => heightOf(core) > 0.4 * size && isLoose(core));
  const rows = pieces
    .filter((piece) => piece.shape.height > 0.4 * size)
    .filter(
      (piece) =>
        !pieces.some(
          (before) =>
            widthOf(before) > 4 * size &&
            before.shape.height < 1.3 * size &&
            follows(before, piece, 1.1, size),
        ),
    )
    .map((piece) => rowFrom(piece, pieces, cores, size));
  rows.sort((a, b) => a.y - b.y);
  return { ...source, size, pieces, rows, loose: source.marks.filter(isLoose) };
}

/** Whether a row is of the print's size, and at least so many of its letters long. */
export function isText({ shape, ...box }: Piece, size: number, length: number): boolean {
  return widthOf(box) >= length * size && shape.height > 0.65 * size && shape.height < 1.4 * size;
}

/** Whether a row starts with letters that were read as surely as print is. */
export function isLegible({ head }: Row): boolean {
  return (head ?? []).filter(({ confidence }) => confidence > 0.95).length >= 2;
}

/** Whether a row starts a sub-part or an option. */
export function isPart({ label }: Row): boolean {
  return label?.kind === 'part' || (label?.kind === 'number' && label.style === 'circled');
}

export function lightAround({ data, width, height }: Pixels, box: Box): number {
  const within = (value: number, end: number) => Math.min(Math.max(Math.round(value), 0), end - 1);
  const levels = [0, 0.25, 0.5, 0.75, 1].flatMap((share) =>
    [box.top - 3, box.bottom + 3].map((y) => {
      const x = box.left + share * widthOf(box);
      return data[(within(y, height) * width + within(x, width)) * 4 + 2];
    }),
  );
  return quantileBy(levels, 0.3, Number);
}
