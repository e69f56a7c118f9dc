// Describes each outline in numbers of about -1 to 1: one list for each side, and one for the whole.
import type { Point, Size } from '@mistake-journal/shared';
import type { Steps } from '../steps';
import { ALONG, BESIDE, READINGS, SAMPLE_STEP, sampleAt, type Border } from './borders';
import type { Colour } from './cells';
import type { Outline } from './outlines';
import { WORKING_EDGE } from './planes';
import { FIELD } from './regions';
import { areaOf, clip, frameOf, reversed } from './shapes';
import type { Survey } from './survey';

export interface Evidence {
  sides: number[][];
  whole: number[];
}

/** Samples at each end of a side, and past it, that show whether the corner is a real one. */
const CORNER_SAMPLES = 5;

/** Squeezes any number into -1 to 1; `half` gives a half. */
const squash = (value: number, half: number): number => value / (Math.abs(value) + half);

export function* gatherEvidence({ planes, cells, outlines, totalsIn }: Survey): Steps<Evidence[]> {
  const frame = frameOf(planes);
  const everything = totalsIn(frame);
  const beyond = new Map<Border, number[]>();
  const evidence: Evidence[] = [];
  for (const outline of outlines) {
    const inside = totalsIn(outline.corners);
    const area = inside[FIELD.area] + 1;
    const colour = {
      light: cells.paperColour.light + inside[FIELD.light] / area,
      blue: cells.paperColour.blue + inside[FIELD.blue] / area,
      red: cells.paperColour.red + inside[FIELD.red] / area,
    };
    const sides = outline.borders.map((border, index) => {
      if (!beyond.has(border)) {
        const totals = totalsIn(clip(frame, reversed(border)));
        beyond.set(border, describeLeftOut(totals, everything));
      }
      const [from, to] = [outline.corners[index], outline.corners[(index + 1) % 4]];
      return describeSide(border, from, to, colour).concat(beyond.get(border)!);
    });
    const outside = everything.map((total, field) => total - inside[field]);
    outside[FIELD.area] = Math.max(0, outside[FIELD.area]);
    const whole = describeShape(outline, planes).concat(
      describeInterior(inside, outside, colour),
      describeLeftOut(outside, everything),
    );
    evidence.push({ sides, whole });
    if (evidence.length % 4 === 0) yield;
  }
  return evidence;
}

function describeSide(border: Border, from: Point, to: Point, page: Colour): number[] {
  const { totals, samples, inner, outer } = border;
  const first = Math.min(sampleAt(border, from), sampleAt(border, to));
  const last = Math.max(sampleAt(border, from), sampleAt(border, to));
  const between = (start: number, end: number, reading: number): number => {
    const low = start < 0 ? 0 : start;
    const high = end > samples ? samples : end;
    if (high <= low) return 0;
    return (totals[high * READINGS + reading] - totals[low * READINGS + reading]) / (high - low);
  };
  const mean = (reading: number): number => between(first, last, reading);
  const third = Math.round((last - first) / 3);
  const inThirds = (pick: typeof Math.min, reading: number): number =>
    pick(
      between(first, first + third, reading),
      between(first + third, last - third, reading),
      between(last - third, last, reading),
    );
  const colourAt = (side: number): Colour => ({
    light: mean(side + BESIDE.light),
    blue: mean(side + BESIDE.blue),
    red: mean(side + BESIDE.red),
  });
  const compare = (a: Colour, b: Colour): number[] => [
    squash(a.light - b.light, 30),
    squash(a.blue - b.blue, 12),
    squash(Math.hypot(a.blue - b.blue, a.red - b.red), 12),
  ];
  const beside = (side: number): number[] => [
    2 * mean(side + BESIDE.ink),
    squash(mean(side + BESIDE.writing), 0.1),
    squash(mean(side + BESIDE.farWriting), 0.1),
    squash(inThirds(Math.max, side + BESIDE.writing), 0.2),
    mean(side + BESIDE.drift),
    mean(side + BESIDE.paper),
    mean(side + BESIDE.farPaper),
    inThirds(side === inner ? Math.min : Math.max, side + BESIDE.paper),
  ];

  const [within, without] = [colourAt(inner), colourAt(outer)];
  const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
  const ownSide = beside(inner).concat(compare(within, page), length / WORKING_EDGE);
  const starts = between(first, first + CORNER_SAMPLES, ALONG.seen);
  const ends = between(last - CORNER_SAMPLES, last, ALONG.seen);
  const before = between(first - 1 - CORNER_SAMPLES, first - 1, ALONG.seen);
  const after = between(last + 1, last + 1 + CORNER_SAMPLES, ALONG.seen);
  const edge = [
    1,
    mean(ALONG.seen),
    mean(ALONG.step),
    mean(ALONG.band),
    mean(ALONG.crease),
    mean(ALONG.contrast),
    mean(ALONG.sharpness),
    squash(mean(ALONG.crossed), 0.05),
    inThirds(Math.min, ALONG.busy),
    inThirds(Math.min, ALONG.band),
    inThirds(Math.min, ALONG.seen),
    inThirds(Math.min, ALONG.contrast),
    Math.min(starts, ends),
    Math.max(starts, ends),
    Math.min(before, after),
    Math.max(before, after),
    Math.max(0, 1 - ((last - first) * SAMPLE_STEP) / length),
  ].concat(beside(outer), compare(within, without), compare(without, page));
  return ownSide.concat(border.isFrame ? edge.fill(0) : edge);
}

/** What a crop would lose. */
function describeLeftOut(lost: number[], everything: number[]): number[] {
  const area = lost[FIELD.area] + 1;
  const share = (field: number): number => lost[field] / (everything[field] + 0.5);
  return [
    squash(share(FIELD.area), 0.15),
    squash(share(FIELD.paper), 0.1),
    squash(share(FIELD.writing), 0.1),
    squash(share(FIELD.text), 0.05),
    squash(share(FIELD.writingOnPaper), 0.05),
    squash(lost[FIELD.text], 1),
    squash(lost[FIELD.writing] / area, 0.1),
    squash(lost[FIELD.clutter] / area, 0.15),
    lost[FIELD.paper] / area,
  ];
}

function describeInterior(inside: number[], outside: number[], colour: Colour): number[] {
  const mean = (field: number): number => inside[field] / (inside[FIELD.area] + 1);
  const excess = (field: number): number =>
    mean(field) - outside[field] / (outside[FIELD.area] + 1);
  const lightSpread = mean(FIELD.lightSquared) - mean(FIELD.light) ** 2;
  const colourSpread = mean(FIELD.colourSquared) - mean(FIELD.blue) ** 2 - mean(FIELD.red) ** 2;
  return [
    mean(FIELD.paper),
    squash(mean(FIELD.light), 30),
    squash(Math.hypot(colour.blue, colour.red), 30),
    squash(lightSpread, 900),
    squash(colourSpread, 80),
    squash(mean(FIELD.clutter), 0.08),
    squash(mean(FIELD.writing), 0.08),
    squash(mean(FIELD.text), 0.02),
    squash(excess(FIELD.light), 40),
    squash(excess(FIELD.blue), 15),
  ];
}

function describeShape({ corners, borders }: Outline, { width, height }: Size): number[] {
  // In units of a phone camera's usual focal length, from the middle of the photo.
  const focal = 0.85 * WORKING_EDGE;
  const rays = corners.map(([x, y]) => [(x - width / 2) / focal, (y - height / 2) / focal, 1]);
  const planes = rays.map((ray, index) => cross(ray, rays[(index + 1) % 4]));
  // Opposite sides meet in a vanishing point; a rectangle's two lie at a right angle.
  const across = unit(cross(planes[0], planes[2]));
  const down = unit(cross(planes[1], planes[3]));
  const normal = unit(cross(across, down));
  const onPage = rays.map((ray) => ray.map((value) => value / (dot(ray, normal) || 1)));
  const side = (index: number): number =>
    Math.hypot(...onPage[index].map((value, axis) => value - onPage[index + 1][axis]));
  const middle = (axis: number): number => rays.reduce((sum, ray) => sum + ray[axis], 0) / 4;
  const frameSides = borders.filter((border) => border.isFrame).length;
  const area = areaOf(corners) / (width * height);
  return [
    Math.sqrt(area),
    squash(area, 0.1),
    Number(frameSides === 0),
    Number(frameSides === 4),
    squash(Math.abs(dot(across, down)), 0.1),
    1 - Math.abs(normal[2]),
    squash(Math.abs(Math.abs(Math.log(side(0) / side(1))) - Math.log(Math.SQRT2)), 0.25),
    squash(Math.hypot(middle(0), middle(1)), 0.15),
  ];
}

function cross(a: number[], b: number[]): number[] {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

function dot(a: number[], b: number[]): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

function unit(vector: number[]): number[] {
  const length = Math.hypot(...vector);
  return vector.map((value) => value / length);
}
