import { expect, test } from 'vitest';
import { inTiles } from './predict';

test.each([
  [2, 2],
  [897, 33],
  [1850, 1001],
])('the tiles of a %i by %i page fit together, and none is large', async (width, height) => {
  const area = width * height;
  const colours = Float32Array.from({ length: 3 * area }, (_, at) => at % 9973);
  // A network that gives back its red and green planes.
  const echo = async (_, { data, dims }) => {
    expect([dims[2] % 32, dims[3] % 32]).toEqual([0, 0]);
    expect(dims[2] * dims[3]).toBeLessThanOrEqual(1024 * 1024);
    return { data, dims };
  };
  const { hand, print } = await inTiles(echo, { width, height, colours });
  expect(hand.every((value, at) => value === colours[at])).toBe(true);
  expect(print.every((value, at) => value === colours[area + at])).toBe(true);
});
