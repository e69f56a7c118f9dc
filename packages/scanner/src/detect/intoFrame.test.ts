import { describe, expect, it } from 'vitest';
import { intoFrame } from './intoFrame';
import { FIELD } from './regions';
import { areaOf, sidesOf } from './shapes';

const size = { width: 100, height: 200 };
const writingEverywhere = (density) => (polygon) =>
  Object.values(FIELD).map(() => areaOf(polygon) * density);
const place = (corners, density) =>
  intoFrame(sidesOf(corners), size, writingEverywhere(density))?.map((corner) =>
    corner.map((value) => Math.round(value) + 0),
  );

describe('intoFrame', () => {
  const overhanging = [
    [-4, 20],
    [80, 20],
    [80, 180],
    [10, 180],
  ];

  it('pulls in a corner that overhangs with a blank margin', () => {
    expect(place(overhanging, 0)).toEqual([
      [0, 20],
      [80, 20],
      [80, 180],
      [10, 180],
    ]);
  });

  it('gives the side to the frame where that would cut writing', () => {
    expect(place(overhanging, 0.1)).toEqual([
      [0, 20],
      [80, 20],
      [80, 180],
      [0, 180],
    ]);
  });

  it('starts from the top left, whichever side comes first', () => {
    expect(
      place(
        [
          [80, 180],
          [10, 180],
          [10, 20],
          [80, 20],
        ],
        0,
      )[0],
    ).toEqual([10, 20]);
  });

  it('keeps the whole photo when the page covers it', () => {
    expect(
      place(
        [
          [-9, -9],
          [120, -5],
          [110, 220],
          [-5, 210],
        ],
        0,
      ),
    ).toBeUndefined();
  });
});
