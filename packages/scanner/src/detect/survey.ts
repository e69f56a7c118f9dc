// From pixels to the outlines that might be the page.
import type { Pixels } from '../pixels';
import type { Steps } from '../steps';
import { traceBorder, turnedOver, type Border, type Scenery } from './borders';
import { mapCells } from './cells';
import { findEdges } from './edges';
import { findLines } from './lines';
import { findOutlines, type Outline } from './outlines';
import { readPlanes } from './planes';
import { frameOf, sidesOf } from './shapes';

export interface Survey extends Scenery {
  outlines: Outline[];
}

export function* surveyPhoto(small: Pixels): Steps<Survey> {
  const planes = yield* readPlanes(small);
  const edges = yield* findEdges(planes);
  const cells = yield* mapCells(planes, edges);
  const scenery = { planes, edges, cells };
  const borders: Border[] = [];
  for (const line of yield* findLines(edges, planes)) {
    const border = traceBorder(line, false, scenery);
    borders.push(border, turnedOver(border));
    yield;
  }
  for (const side of sidesOf(frameOf(planes))) borders.push(traceBorder(side, true, scenery));
  return { ...scenery, outlines: yield* findOutlines(borders, planes) };
}
