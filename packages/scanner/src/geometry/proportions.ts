// The true proportions of a rectangle seen in perspective, by the pinhole model of Zhang and He.
import type { Point, Quad, Size } from '@mistake-journal/shared';
import { chain, sideLengths, squareToQuad, type Matrix } from './matrix';

/** An upright photo, as far as geometry needs to know it. */
export interface Photo extends Size {
  /** In millimetres, as the 35 mm equivalent. */
  focalLength?: number;
}

const FILM_DIAGONAL = 43.27;
/** The main camera of most phones, and how widely others scatter around it (as a logarithm). */
const USUAL_FOCAL_LENGTH = 27;
const FOCAL_SCATTER = 0.35;
/** How far from square a real page's corners come out, given corners that are a little off. */
const COSINE_NOISE = 0.012;
/** The A sizes and US Letter. They only decide what the corners leave open. */
const USUAL_PAPERS = [
  { ratio: Math.SQRT2, cost: 0 },
  { ratio: 11 / 8.5, cost: 0.15 },
];
const PAPER_NOISE = 0.015;
const ON_FRAME = 0.003;
const OTHER_PAPER_COST = 2.2;
/** A shape this far from square is no rectangle: a side of it is the frame, or a free crop. */
const NO_RECTANGLE_COSINE = 0.3;
const MOST_FORESHORTENING = 2;

interface Shape {
  ratio: number;
  /** Of the angle between the sides in space; 0 for a rectangle. */
  cosine: number;
}

/** From a pixel to the direction in which the camera sees it. */
export function rayMatrix({ width, height, focalLength = USUAL_FOCAL_LENGTH }: Photo): Matrix {
  const focal = (focalLength / FILM_DIAGONAL) * Math.hypot(width, height);
  return [1, 0, -width / 2, 0, 1, -height / 2, 0, 0, focal];
}

function shapeInSpace(corners: Quad, photo: Size, focalLength: number): Shape {
  const m = chain(squareToQuad(corners), rayMatrix({ ...photo, focalLength }));
  const across = Math.hypot(m[0], m[3], m[6]);
  const down = Math.hypot(m[1], m[4], m[7]);
  return {
    ratio: across / down,
    cosine: (m[0] * m[1] + m[3] * m[4] + m[6] * m[7]) / (across * down),
  };
}

function paperCost(ratio: number): number {
  const costs = USUAL_PAPERS.map((paper) => {
    const off = Math.abs(Math.log(ratio)) - Math.log(paper.ratio);
    return paper.cost + (off / PAPER_NOISE) ** 2;
  });
  return Math.min(OTHER_PAPER_COST, ...costs);
}

/** A page that runs off the frame shows only a part, which has no usual proportions. */
function isOnFrame([x, y]: Point, { width, height }: Size): boolean {
  return Math.min(x / width, 1 - x / width, y / height, 1 - y / height) < ON_FRAME;
}

/** Solving for the focal length fails when two sides look parallel, so weigh each one instead. */
function likeliestShape(corners: Quad, photo: Size): Shape {
  const isWholeSheet = !corners.some((corner) => isOnFrame(corner, photo));
  let best = { cost: Infinity, shape: shapeInSpace(corners, photo, USUAL_FOCAL_LENGTH) };
  for (let zoom = -0.8; zoom <= 1.2; zoom += 0.01) {
    const shape = shapeInSpace(corners, photo, USUAL_FOCAL_LENGTH * Math.exp(zoom));
    const cost =
      (zoom / FOCAL_SCATTER) ** 2 +
      // Heavy-tailed, so that a shape that is no rectangle cannot drag the lens to an extreme.
      3 * Math.log1p((shape.cosine / COSINE_NOISE) ** 2 / 3) +
      (isWholeSheet ? paperCost(shape.ratio) : 0);
    if (cost < best.cost) best = { cost, shape };
  }
  return best.shape;
}

/** Width over height of the page whose corners, in pixels, are given. */
export function trueRatio(corners: Quad, photo: Photo): number {
  const [top, right, bottom, left] = sideLengths(corners);
  const seen = (top + bottom) / (left + right);
  const { ratio, cosine } = photo.focalLength
    ? shapeInSpace(corners, photo, photo.focalLength)
    : likeliestShape(corners, photo);
  const trust = Math.max(0, 1 - (cosine / NO_RECTANGLE_COSINE) ** 2);
  const correction = Math.min(Math.max(ratio / seen, 1 / MOST_FORESHORTENING), MOST_FORESHORTENING);
  return seen * correction ** trust;
}
