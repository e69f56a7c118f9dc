// A mask in the forms that it travels in: as runs, and as the difference between two pictures.
import type { Pixels } from '@mistake-journal/scanner';
import type { Rect, Size } from '@mistake-journal/shared';
import { greyAt } from './paint';
import { grown, patchesOf } from './planes';
import type { WritingMask } from './strokes';

/** More than a second JPEG encoding changes a pixel. */
const LIGHTENED = 20;
const HALO = 2;

/** The places, row after row, at which the mask turns on and off again. */
export interface MaskRuns extends Size {
  edges: number[];
}

export function runsOf({ width, height, data }: WritingMask): MaskRuns {
  const edges = [];
  for (let at = 0; at <= data.length; at++) if (!data[at] !== !data[at - 1]) edges.push(at);
  return { width, height, edges };
}

export const emptyMask = ({ width, height }: Size): WritingMask => ({
  width,
  height,
  data: new Uint8Array(width * height),
});

/** The part of a page's mask that lies in a region, at the size of the image cut from there. */
export function maskInRegion(runs: MaskRuns, region: Rect, size: Size): WritingMask {
  const page = emptyMask(runs);
  for (let at = 0; at < runs.edges.length; at += 2)
    page.data.fill(255, runs.edges[at], runs.edges[at + 1]);
  const placesAlong = (count: number, start: number, span: number, length: number): Int32Array =>
    Int32Array.from({ length: count }, (_, index) =>
      Math.min(Math.max((start + ((index + 0.5) / count) * span) * length, 0), length - 1),
    );
  const columns = placesAlong(size.width, region.x, region.width, page.width);
  const mask = emptyMask(size);
  placesAlong(size.height, region.y, region.height, page.height).forEach((row, y) => {
    for (let x = 0; x < size.width; x++)
      mask.data[y * size.width + x] = page.data[row * page.width + columns[x]];
  });
  return mask;
}

/** What was painted over, so that a blank image can be corrected without the model. */
export function maskBetween(picture: Pixels, blank: Pixels): WritingMask {
  const lightening = (at: number): number => greyAt(blank, at) - greyAt(picture, at);
  const strokes = patchesOf(picture, (at) => lightening(at) > LIGHTENED);
  const mask = grown(picture, strokes, HALO);
  for (const { pixels } of strokes) {
    const paper = Math.max(...pixels.slice(0, 64).map((at) => greyAt(blank, at)));
    // The halo must not take in the print that the stroke crossed.
    for (const at of pixels)
      for (let down = -HALO; down <= HALO; down++)
        for (let near = at + down * mask.width - HALO, left = 2 * HALO; left >= 0; near++, left--)
          if (greyAt(blank, near) < paper - 2 * LIGHTENED) mask.data[near] = 0;
  }
  return mask;
}
