import { LIMITS } from '@mistake-journal/shared';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { carryCovers, coversInRegion } from './covers';
import {
  distance,
  invert,
  sideLengths,
  squareToQuad,
  squareToRect,
  transform,
  transformQuad,
} from './matrix';
import { framingOfOutline, outlineOf } from './outline';
import { trueRatio } from './proportions';
import { slicesOf } from './slices';
import {
  WHOLE_PHOTO,
  WHOLE_QUAD,
  carryPoint,
  carryRect,
  outputSize,
  turnedClockwise,
  viewOf,
} from './view';

fc.configureGlobal({ seed: 2024, numRuns: 300 });

const between = (min, max) =>
  fc.integer({ min: 0, max: 10_000 }).map((step) => min + ((max - min) * step) / 10_000);
const point = fc.tuple(between(0, 1), between(0, 1));
const inset = fc.tuple(between(0, 0.25), between(0, 0.25));
const quad = fc
  .tuple(inset, inset, inset, inset)
  .map((insets) =>
    WHOLE_QUAD.map((corner, at) => corner.map((value, axis) => Math.abs(value - insets[at][axis]))),
  );
const photo = fc.record({
  width: fc.integer({ min: 400, max: 6000 }),
  height: fc.integer({ min: 400, max: 6000 }),
});
const rotation = fc.constantFrom(0, 90, 180, 270);
const region = fc.record({
  x: between(0, 0.5),
  y: between(0, 0.5),
  width: between(0.1, 0.5),
  height: between(0.1, 0.5),
});
const levelling = fc.record({
  corners: fc.constant(null),
  skew: between(-15, 15),
  fan: fc.option(fc.tuple(fc.constant(0), between(-24, 24)), { nil: undefined }),
  rotation,
});
const page = fc.oneof(fc.record({ corners: quad, rotation }), levelling);
const framing = fc
  .tuple(page, fc.option(region, { nil: undefined }))
  .map(([whole, part]) => ({ ...whole, region: part }));

const expectSame = (a, b) => expect(distance(a, b)).toBeLessThan(1e-6);
const inPhoto = (at, size, shown) => transform(viewOf(size, shown).toPhoto, at);

describe('the homography', () => {
  test('takes the square to the corners, and its inverse brings every point back', () => {
    fc.assert(
      fc.property(quad, point, (corners, at) => {
        const map = squareToQuad(corners);
        transformQuad(map, WHOLE_QUAD).forEach((corner, index) =>
          expectSame(corner, corners[index]),
        );
        expectSame(transform(invert(map), transform(map, at)), at);
      }),
    );
  });
});

describe('true proportions', () => {
  const FRAME = { width: 3024, height: 4032 };

  /** A page's corners through a pinhole, tilted by 35° about an axis that points in `direction`. */
  function seen({ ratio, direction, focalLength, shift, jitter }) {
    const focal = (focalLength / 43.27) * Math.hypot(FRAME.width, FRAME.height);
    const tilt = (35 * Math.PI) / 180;
    const [axisX, axisY] = [Math.cos(direction), Math.sin(direction)];
    return WHOLE_QUAD.map(([u, v], corner) => {
      const [x, y] = [(u - 0.5) * ratio * 2100, (v - 0.5) * 2100];
      const [along, across] = [x * axisX + y * axisY, y * axisX - x * axisY];
      const scale = focal / (focal + across * Math.sin(tilt));
      const flat = across * Math.cos(tilt);
      return [along * axisX - flat * axisY, along * axisY + flat * axisX].map(
        (value, axis) =>
          (value + shift[axis]) * scale +
          [FRAME.width, FRAME.height][axis] / 2 +
          jitter[corner][axis],
      );
    });
  }

  const off = (most) => fc.tuple(between(-most, most), between(-most, most));
  const shot = (ratio, focalLength) =>
    fc.record({
      ratio,
      focalLength,
      // One axis, where two sides stay parallel, or both.
      direction: fc.oneof(fc.constantFrom(0, Math.PI / 2), between(0, 2 * Math.PI)),
      shift: off(200),
      jitter: fc.tuple(off(4), off(4), off(4), off(4)),
    });
  const errorOf = (scene, known) =>
    Math.abs(trueRatio(seen(scene), { ...FRAME, ...known }) / scene.ratio - 1);

  test('any page tilted by 35° comes out within 3% with the focal length', () => {
    fc.assert(
      fc.property(shot(between(0.5, 1.2), between(22, 70)), (scene) => {
        expect(errorOf(scene, { focalLength: scene.focalLength })).toBeLessThan(0.03);
      }),
    );
  });

  test('A4 and US Letter tilted by 35° come out within 3% without it, from a usual lens', () => {
    fc.assert(
      fc.property(shot(fc.constantFrom(Math.SQRT1_2, 8.5 / 11), between(26, 28)), (scene) => {
        expect(errorOf({ ...scene, jitter: scene.jitter.map(() => [0, 0]) }, {})).toBeLessThan(
          0.03,
        );
      }),
    );
  });

  test('from any other lens, the worst is that one is taken for the other', () => {
    fc.assert(
      fc.property(shot(fc.constant(Math.SQRT1_2), between(22, 38)), (scene) => {
        expect(errorOf(scene, {})).toBeLessThan(0.11);
      }),
    );
  });

  test('an upright box keeps its own proportions', () => {
    fc.assert(
      fc.property(photo, region, (size, box) => {
        const corners = transformQuad(squareToRect(box), WHOLE_QUAD);
        const { width, height } = viewOf(size, { corners, rotation: 0 }).size;
        expectSame([width, height], [box.width * size.width, box.height * size.height]);
      }),
    );
  });
});

describe('a view', () => {
  test('fits 2000 px, and is never longer than the page is in the photo', () => {
    fc.assert(
      fc.property(photo, quad, rotation, (size, corners, turn) => {
        const { width, height } = outputSize(size, { corners, rotation: turn });
        const longest = Math.max(...sideLengths(transformQuad(squareToRect(size), corners)));
        expect(Math.max(width, height)).toBeLessThanOrEqual(
          Math.min(LIMITS.imageLongEdge, longest + 0.5),
        );
        expect(Math.min(width, height)).toBeGreaterThan(0);
      }),
    );
  });

  test('of a levelled photo keeps all four of its corners', () => {
    fc.assert(
      fc.property(photo, levelling, (size, level) => {
        for (const value of WHOLE_QUAD.flatMap((corner) =>
          carryPoint(corner, size, WHOLE_PHOTO, level),
        )) {
          expect(Math.abs(value - 0.5)).toBeLessThan(0.5 + 1e-9);
        }
      }),
    );
  });

  test('makes sloping and fanning lines level', () => {
    const size = { width: 1000, height: 800 };
    const level = { corners: null, rotation: 0, skew: 4, fan: [0, 8] };
    for (const y of [0.1, 0.5, 0.9]) {
      const rise = (Math.tan(((4 + 8 * (y - 0.5)) * Math.PI) / 180) * 400) / size.height;
      const ends = [-1, 1].map((side) =>
        carryPoint([0.5 + 0.4 * side, y + rise * side], size, WHOLE_PHOTO, level),
      );
      expect(ends[0][1]).toBeCloseTo(ends[1][1], 2);
    }
  });

  test('turned clockwise shows the same pixels, with the top left at the top right', () => {
    fc.assert(
      fc.property(photo, framing, point, (size, shown, [x, y]) => {
        expectSame(carryPoint([x, y], size, shown, turnedClockwise(shown)), [1 - y, x]);
      }),
    );
  });

  test('is the same after a trip through the outline that the editor shows', () => {
    fc.assert(
      fc.property(
        photo,
        quad,
        rotation,
        fc.option(region, { nil: undefined }),
        point,
        (size, corners, turn, part, at) => {
          const shown = { corners, rotation: turn, region: part };
          const again = framingOfOutline(size, outlineOf(size, shown), shown);
          expectSame(inPhoto(at, size, again), inPhoto(at, size, shown));
        },
      ),
    );
  });
});

describe('covers', () => {
  test('stay on the same pixels of the photo under any other framing that shows them', () => {
    fc.assert(
      fc.property(photo, framing, framing, point, (size, from, to, at) => {
        const there = carryPoint(at, size, from, to);
        const { covers: carried } = carryCovers(
          { covers: [{ kind: 'stroke', points: [at], width: 0.02 }] },
          size,
          from,
          to,
        );
        if (there.every((value) => value >= 0 && value <= 1)) expect(carried).toHaveLength(1);
        for (const { points } of carried)
          expectSame(inPhoto(points[0], size, to), inPhoto(at, size, from));
      }),
    );
  });

  test('carry from a page into a box, at the same width in pixels, and those outside return with a wider crop', () => {
    const stroke = { kind: 'stroke', points: [[0.3, 0.3]], width: 0.01 };
    const outside = {
      kind: 'area',
      points: transformQuad(squareToRect({ x: 0.1, y: 0.7, width: 0.5, height: 0.1 }), WHOLE_QUAD),
    };
    const box = { x: 0.2, y: 0.25, width: 0.4, height: 0.1 };
    const page = { width: 1000, height: 2000 };
    const cut = coversInRegion({ covers: [stroke, outside] }, page, box);
    const [kept, ...others] = cut.covers;
    expect(others).toEqual([]);
    expectSame(kept.points[0], [0.25, 0.5]);
    expect(kept.width * 400).toBeCloseTo(20);

    const whole = { corners: null, rotation: 0 };
    const widened = carryCovers(cut, page, { ...whole, region: box }, whole);
    expect(widened.coversOutside).toBeUndefined();
    expectSame(widened.covers[1].points[0], [0.1, 0.7]);
  });

  test('a box follows its content, and is gone when the crop leaves it out', () => {
    const size = { width: 800, height: 600 };
    const box = { x: 0, y: 0, width: 0.25, height: 0.5 };
    expect(carryRect(box, size, WHOLE_PHOTO, turnedClockwise(WHOLE_PHOTO))).toEqual({
      x: 0.5,
      y: 0,
      width: 0.5,
      height: 0.25,
    });
    expect(
      carryRect(box, size, WHOLE_PHOTO, { ...WHOLE_PHOTO, region: { ...box, x: 0.5 } }),
    ).toBeNull();
  });
});

describe('slices', () => {
  test('leave photos and ordinary screenshots whole', () => {
    for (const [width, height] of [
      [3024, 4032],
      [1170, 2532],
      [1440, 3200],
      [406, 900],
      [8000, 1500],
      [500, 2000],
    ]) {
      expect(slicesOf({ width, height })).toEqual([]);
    }
  });

  test('cover a long screenshot with overlaps, and each stays readable at 2000 px', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 320, max: 1440 }),
        fc.integer({ min: 5000, max: 40_000 }),
        (width, height) => {
          const slices = slicesOf({ width, height });
          expect(slices[0].y).toBe(0);
          expect(slices.at(-1).y + slices.at(-1).height).toBe(height);
          slices
            .slice(1)
            .forEach((slice, at) =>
              expect(slices[at].y + slices[at].height - slice.y).toBeGreaterThan(100),
            );
          expect(outputSize(slices[0], WHOLE_PHOTO).width).toBeGreaterThanOrEqual(
            Math.min(width, 799),
          );
        },
      ),
    );
  });
});
