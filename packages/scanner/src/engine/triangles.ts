// A bend as triangles that cover the result, each telling the shader where to read.
import type { Size } from '@mistake-journal/shared';
import type { SkPoint, SkVertices } from '@shopify/react-native-skia';
import type { Mapping } from '../geometry/mesh';
import type { SkiaApi } from './host';
import { TRIANGLES } from './skia';

/** Straight pieces of this length, in pixels, follow a page's curve to well under a pixel. */
const CELL = 32;
/** A small picture of a whole page has the same curves in fewer pixels. */
const FEWEST_CELLS = 20;

export function trianglesOf(Skia: SkiaApi, bend: Mapping, { width, height }: Size): SkVertices {
  const [across, down] = [width, height].map((edge) =>
    Math.max(FEWEST_CELLS, Math.ceil(edge / CELL)),
  );
  const places: SkPoint[] = [];
  const reads: SkPoint[] = [];
  const corners: number[] = [];
  for (let row = 0, at = 0; row <= down; row++) {
    for (let column = 0; column <= across; column++, at++) {
      const [x, y] = bend([column / across, row / down]);
      places.push({ x: (column / across) * width, y: (row / down) * height });
      reads.push({ x: x * width, y: y * height });
      const below = at + across + 1;
      if (row < down && column < across) corners.push(at, at + 1, below, at + 1, below + 1, below);
    }
  }
  return Skia.MakeVertices(TRIANGLES, places, reads, undefined, corners);
}
