import { expect, test } from 'vitest';
import { framingOfOutline, outlineOf } from './outline';
import { WHOLE_PHOTO, carryPoint, outputSize } from './view';

const PHOTO = { width: 1000, height: 1000 };
const SLOPE = Math.tan((6 * Math.PI) / 180);

test.each([0, 90, 180, 270])(
  'a levelled photo, turned by %s°, stays level as it is cropped',
  (rotation) => {
    let framing = { corners: null, skew: 6, rotation };
    const whole = outputSize(PHOTO, framing);
    for (const outline of [
      [
        [0.2, 0.1],
        [1, 0],
        [1, 1],
        [0, 1],
      ],
      [
        [0.2, 0.1],
        [0.9, 0.1],
        [0.9, 0.6],
        [0.2, 0.6],
      ],
    ]) {
      framing = framingOfOutline(PHOTO, outline, framing);
      expect(outlineOf(PHOTO, framing).flat()).toEqual(
        outline.flat().map((at) => expect.closeTo(at, 9)),
      );
      const [from, to] = [0.3, 0.7].map((x) =>
        carryPoint([x, 0.4 + x * SLOPE], PHOTO, WHOLE_PHOTO, { ...framing, rotation: 0 }),
      );
      expect(from[1]).toBeCloseTo(to[1], 9);
    }
    expect(outputSize(PHOTO, framing).height).toBeLessThan(0.6 * whole.height);
  },
);

test('four corners that are put on a page straighten it instead', () => {
  const page = [
    [0.2, 0.1],
    [0.8, 0.1 + 0.6 * SLOPE],
    [0.9, 0.8 + 0.8 * SLOPE],
    [0.1, 0.8],
  ];
  const framing = framingOfOutline(PHOTO, page, { corners: null, skew: 6, rotation: 0 });
  expect(framing).toEqual({
    corners: page.map((at) => at.map((by) => expect.closeTo(by, 9))),
    rotation: 0,
  });
});
