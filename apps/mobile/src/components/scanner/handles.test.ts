import fc from 'fast-check';
import {
  LOUPE_SIZE,
  NO_HANDLE,
  bulgeOf,
  handleAt,
  handleNear,
  loupeCentre,
  moveHandle,
} from './handles';

const PHOTO = { width: 300, height: 400 };
const BOX = [
  [50, 50],
  [250, 50],
  [250, 350],
  [50, 350],
];
const SEEDED = { seed: 11, numRuns: 300 };
const far = fc.integer({ min: -600, max: 600 });

test('no series of drags crosses the shape or takes a handle off the photo', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(7), far, far), { maxLength: 25 }), (drags) => {
      const quad = drags.reduce(
        (from, [handle, x, y]) => moveHandle(from, handle, [x, y], PHOTO),
        BOX,
      );
      expect(bulgeOf(quad)).toBeGreaterThan(7.9);
      expect(
        quad.every(([x, y]) => x >= 0 && x <= PHOTO.width && y >= 0 && y <= PHOTO.height),
      ).toBe(true);
      for (let handle = 0; handle < 8; handle++)
        expect(handleNear(quad, ...handleAt(quad, handle))).toBe(handle);
    }),
    SEEDED,
  );
});

test('a corner follows the finger exactly, and a side moves only across itself', () => {
  expect(moveHandle(BOX, 2, [-13, 7], PHOTO)[2]).toEqual([237, 357]);
  expect(moveHandle(BOX, 4, [99, 30], PHOTO)).toEqual([[50, 80], [250, 80], BOX[2], BOX[3]]);
});

test('a side keeps the slope of its neighbours', () => {
  const leaning = [
    [100, 0],
    [200, 0],
    [300, 400],
    [0, 400],
  ];
  expect(moveHandle(leaning, 4, [0, 200], PHOTO).slice(0, 2)).toEqual([
    [50, 200],
    [250, 200],
  ]);
});

test('a touch far from every handle takes none', () => {
  expect(handleNear(BOX, 150, 200)).toBe(NO_HANDLE);
});

test('the loupe stays on the stage and clear of the finger', () => {
  const radius = LOUPE_SIZE / 2;
  const stage = { width: 360, height: 340 };
  fc.assert(
    fc.property(fc.integer({ min: 26, max: 334 }), fc.integer({ min: 26, max: 314 }), (x, y) => {
      const [left, top] = loupeCentre(x, y, stage).map((centre) => centre - radius);
      expect(
        Math.min(left, top, stage.width - left - LOUPE_SIZE, stage.height - top - LOUPE_SIZE),
      ).toBeGreaterThanOrEqual(0);
      expect(Math.hypot(left + radius - x, top + radius - y) - radius).toBeGreaterThan(60);
    }),
    SEEDED,
  );
});
