// From pixels to the outlines that might be the page.
import type { Pixels } from '../pixels';
import type { Steps } from '../steps';
import { traceBorder, turnedOver, type Border, type Scenery } from './borders';
import { mapCells } from './cells';
import { findBands, findCreases, linesOfEveryKind } from './edgeKinds';
import { findEdges } from './edges';
import { findOutlines, type Outline } from './outlines';
import { readPlanes } from './planes';
import { makeRegionReader, type RegionReader } from './regions';
import { frameOf, sidesOf } from './shapes';

export interface Survey extends Scenery {
  totalsIn: RegionReader;
  /** The first is the whole photo. */
  outlines: Outline[];
}

export function* surveyPhoto(small: Pixels): Steps<Survey> {
  const planes = yield* readPlanes(small);
  const steps = yield* findEdges(planes);
  const cells = yield* mapCells(planes, steps);
  const bands = yield* findBands(cells);
  const creases = yield* findCreases(planes, cells);
  const scenery = { planes, cells, edges: { steps, bands, creases } };

  const borders: Border[] = [];
  for (const line of yield* linesOfEveryKind(scenery.edges)) {
    const border = traceBorder(line, false, scenery);
    borders.push(border, turnedOver(border));
    yield;
  }
  const corners = frameOf(planes);
  const frame = sidesOf(corners).map((side) => traceBorder(side, true, scenery));
  const outlines = yield* findOutlines([...borders, ...frame], planes);
  const totalsIn = yield* makeRegionReader(cells);
  return { ...scenery, totalsIn, outlines: [{ borders: frame, corners, support: 0 }, ...outlines] };
}
