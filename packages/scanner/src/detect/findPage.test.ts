import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  areaOf,
  contentLost,
  examPage,
  generateScene,
  overlapRatio,
  photographed,
  smallCopy,
} from '../../testing';
import { box, Canvas } from '../../testing/scenes/canvas';
import { grey } from '../../testing/scenes/materials';
import { runToEnd } from '../steps';
import { DETECTION_LONG_EDGE, findPage } from './findPage';
import { depth, sidesOf } from './shapes';

const inPixels = (corners, { width, height }) => corners.map(([x, y]) => [x * width, y * height]);

function cornersIn(pixels) {
  const corners = runToEnd(findPage(pixels));
  return corners && inPixels(corners, pixels);
}

/** Seeds below 800 are not trained on. */
function scenes(count, options) {
  return Array.from({ length: count }, (_, seed) => {
    const scene = generateScene({ seed, ...options });
    return { ...scene, found: cornersIn(scene.pixels) };
  });
}

async function photoOf(options) {
  const photo = await photographed(await examPage({ seed: 3, width: 900 }), {
    width: 900,
    height: 1200,
    ...options,
  });
  const small = await smallCopy(photo.jpeg, DETECTION_LONG_EDGE);
  return { found: cornersIn(small), truth: inPixels(photo.corners, small) };
}

describe('findPage', () => {
  it.each([
    ['white paper on a pale desk', { binding: 'sheet', desk: 'pale' }],
    ['a spiral pad', { binding: 'pad', desk: 'wood' }],
    ['an open book', { binding: 'book', desk: 'wood' }],
  ])('finds %s, flat or curled, with pens and thumbs over the edges', (_, options) => {
    const fits = scenes(10, { framing: 'whole', shadows: 0, ...options }).filter(
      ({ found, page }) => found && overlapRatio(found, page) >= 0.9,
    );
    expect(fits.length).toBeGreaterThanOrEqual(7);
  });

  it.each([
    ['close-ups under shadows', { framing: 'close-up', shadows: 1 }],
    ['pages that run off the frame', { framing: 'off-frame', binding: 'sheet' }],
  ])('never cuts off content in %s', (_, options) => {
    const losses = scenes(16, options).map((scene) =>
      scene.found ? contentLost(scene, scene.found) : 0,
    );
    expect(Math.max(...losses)).toBe(0);
  });

  it('keeps a screenshot whole, whatever tables and figures it has', () => {
    expect(scenes(12, { framing: 'screenshot' }).filter(({ found }) => found)).toEqual([]);
  });

  it.each(['wood', 'pale', 'dark'])(
    'leaves no sliver of a %s desk, and starts top left',
    async (desk) => {
      const { found, truth } = await photoOf({ desk, tiltX: 25, tiltY: -10, roll: 8, fill: 0.8 });
      found.forEach((corner, index) => {
        expect(Math.hypot(corner[0] - truth[index][0], corner[1] - truth[index][1])).toBeLessThan(
          3,
        );
        for (const side of sidesOf(truth)) expect(depth(side, corner)).toBeGreaterThan(0);
      });
    },
  );

  it('takes the frame as the side where a page runs off it', async () => {
    const photo = await photographed(await examPage({ seed: 3, width: 900 }), {
      width: 900,
      height: 1200,
      desk: 'wood',
      tiltX: 10,
      roll: 3,
      fill: 0.8,
    });
    const { data, width } = await smallCopy(photo.jpeg, DETECTION_LONG_EDGE);
    const upperPart = { data: data.subarray(0, width * 340 * 4), width, height: 340 };
    const found = runToEnd(findPage(upperPart));
    expect(found[0][0]).toBeCloseTo(photo.corners[0][0], 1);
    expect(found[1][0]).toBeCloseTo(photo.corners[1][0], 1);
    expect(found[2][1]).toBeCloseTo(1);
    expect(found[3][1]).toBeCloseTo(1);
  });

  it('gives null or a convex, clockwise outline inside the photo, for any size and shapes', () => {
    const share = fc.double({ min: -0.3, max: 1.3, noNaN: true });
    const shape = fc.tuple(
      fc.array(fc.tuple(share, share), { minLength: 3, maxLength: 4 }),
      fc.nat(255),
    );
    const side = fc.integer({ min: 1, max: 600 });
    const property = fc.property(
      side,
      side,
      fc.array(shape, { maxLength: 5 }),
      (width, height, shapes) => {
        const canvas = new Canvas(width, height);
        canvas.fill([inPixels(box(0.1, 0.1, 0.9, 0.9), canvas)], grey(230));
        for (const [corners, level] of shapes)
          canvas.fill([inPixels(corners, canvas)], grey(level));
        const data = Uint8Array.from(
          { length: width * height * 4 },
          (_, at) => canvas.rgb[(at >> 2) * 3],
        );
        const found = runToEnd(findPage({ width, height, data }));
        if (!found) return;
        expect(areaOf(found)).toBeGreaterThan(0);
        expect(found.flat().every((value) => value >= 0 && value <= 1)).toBe(true);
        sidesOf(found).forEach((line, index) =>
          expect(depth(line, found[(index + 2) % 4])).toBeGreaterThan(0),
        );
      },
    );
    fc.assert(property, { seed: 1, numRuns: 60 });
  });

  it('works in many short steps', () => {
    expect([...findPage(generateScene({ seed: 1 }).pixels)].length).toBeGreaterThan(200);
  });
});
