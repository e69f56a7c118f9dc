// Lays a learner's taps and brush strokes over the mask that the model gave.
import type { Pixels } from '@mistake-journal/scanner';
import type { Correction, Point, Size } from '@mistake-journal/shared';
import { emptyMask } from './masks';
import { greyAt, isColouredAt, paperAt, type Paper } from './paint';
import { grown, patchesOf } from './planes';
import type { WritingMask } from './strokes';

/** Ink is darker than this share of its paper. */
const INK = 0.86;
const PEN_COLOUR = 40;
/** A stroke's pale rim, and how far a tap may slip when its image is cut again, in pixels. */
const HALO = 3;

export interface Sheet {
  /** In colour where possible, since colour tells a pen from the print that it touches. */
  picture: Pixels;
  paper: Paper;
  mask: WritingMask;
}

export function isInkAt({ picture, paper }: Sheet, at: number): boolean {
  const [x, y] = [at % picture.width, Math.floor(at / picture.width)];
  return greyAt(picture, at) < INK * paperAt(paper[1], x, y);
}

const longEdgeOf = ({ width, height }: Size): number => Math.max(width, height);

function* pixelsNear({ width, height }: Size, [x, y]: Point, reach: number): Generator<number> {
  for (let row = Math.max(Math.ceil(y - reach), 0); row <= y + reach && row < height; row++) {
    const half = Math.sqrt(reach ** 2 - (row - y) ** 2);
    for (let at = Math.max(Math.ceil(x - half), 0); at <= x + half && at < width; at++)
      yield row * width + at;
  }
}

function nearest(size: Size, [x, y]: Point, reach: number, isWanted: (at: number) => boolean) {
  const centre: Point = [x * size.width - 0.5, y * size.height - 0.5];
  const apart = (at: number): number =>
    Math.hypot((at % size.width) - centre[0], Math.floor(at / size.width) - centre[1]);
  return [...pixelsNear(size, centre, reach)]
    .filter(isWanted)
    .sort((a, b) => apart(a) - apart(b))[0] as number | undefined;
}

function brushed(size: Size, { points, width }: Correction): Set<number> {
  const reach = (width * longEdgeOf(size)) / 2;
  const pixels = new Set<number>();
  points.forEach(([x, y], index) => {
    const [toX, toY] = points[index + 1] ?? [x, y];
    const steps = Math.ceil(
      (3 * Math.hypot((toX - x) * size.width, (toY - y) * size.height)) / reach,
    );
    for (let step = 0; step <= steps; step++) {
      const share = step / (steps || 1);
      const centre: Point = [
        (x + (toX - x) * share) * size.width,
        (y + (toY - y) * share) * size.height,
      ];
      for (const at of pixelsNear(size, centre, reach)) pixels.add(at);
    }
  });
  return pixels;
}

/** The pen stroke under a tap. One that is already as the tap wants it gives nothing. */
function tapped(sheet: Sheet, { points: [point], hides }: Correction): number[] {
  const { picture, mask } = sheet;
  const seed = nearest(mask, point, HALO, (at) => isInkAt(sheet, at) && !mask.data[at] === hides);
  if (seed === undefined) return [];
  const isPen = (at: number): boolean => isColouredAt(picture, at, PEN_COLOUR);
  const isSameStroke = (at: number): boolean =>
    isInkAt(sheet, at) && !mask.data[at] === hides && (!isPen(seed) || isPen(at));
  const stroke = patchesOf(mask, isSameStroke, [seed]);
  const own = new Set(stroke[0].pixels);
  const pixels: number[] = [];
  // The rim goes with it, but not the solid part of the other ink that it touches.
  const isSolid = (at: number): boolean =>
    isInkAt(sheet, at) && !(isPen(seed) && isColouredAt(picture, at));
  grown(mask, stroke, HALO).data.forEach((isNear, at) => {
    if (isNear && (own.has(at) || !isSolid(at))) pixels.push(at);
  });
  return pixels;
}

/** Changes the sheet's mask, and gives the pixels that were brought back. */
export function correct(sheet: Sheet, corrections: readonly Correction[]): WritingMask {
  const restored = emptyMask(sheet.mask);
  for (const correction of corrections)
    for (const at of correction.isTap ? tapped(sheet, correction) : brushed(restored, correction)) {
      sheet.mask.data[at] = Number(correction.hides);
      restored.data[at] = Number(!correction.hides);
    }
  return restored;
}

/** What a tap means: it hides the nearest ink, or brings it back. Null where there is only paper. */
export function correctionAt(sheet: Sheet, point: Point, reach: number): Correction | null {
  const { width, height, data } = sheet.mask;
  const at = nearest(sheet.mask, point, reach * longEdgeOf(sheet.mask), (near) =>
    isInkAt(sheet, near),
  );
  if (at === undefined) return null;
  const place = (along: number, length: number): number =>
    Number(((along + 0.5) / length).toFixed(4));
  const points: Point[] = [[place(at % width, width), place(Math.floor(at / width), height)]];
  return { kind: 'stroke', points, width: Number(reach.toFixed(4)), hides: !data[at], isTap: true };
}
