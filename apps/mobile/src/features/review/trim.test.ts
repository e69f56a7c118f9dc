import { trimOf, UNTRIMMED } from './trim';

/** A 200 × 100 copy with marks as `[left, top, width, height, colour]`. */
function paperWith(marks, paper = 250) {
  const data = new Uint8Array(200 * 100 * 4).fill(paper);
  for (const [left, top, width, height, colour = [20, 20, 20]] of marks)
    for (let y = top; y < top + height; y += 1)
      for (let x = left; x < left + width; x += 1) data.set(colour, 4 * (200 * y + x));
  return { width: 200, height: 100, data };
}

const inPixels = ({ x, y, width, height }) =>
  [200 * x, 100 * y, 200 * width, 100 * height].map(Math.round);

test.each([
  ['a line', paperWith([[30, 20, 120, 6]]), [26, 16, 128, 14]],
  [
    'a faint line far from it',
    paperWith([
      [30, 20, 120, 6],
      [172, 70, 9, 1, [225, 225, 225]],
    ]),
    [26, 16, 159, 59],
  ],
  [
    'a full stop, but no dust',
    paperWith([
      [30, 20, 120, 6],
      [155, 25, 1, 1],
      [3, 90, 2, 2],
    ]),
    [26, 16, 134, 14],
  ],
  ['a highlight', paperWith([[30, 20, 120, 6, [255, 255, 120]]]), [26, 16, 128, 14]],
  [
    'light print on a dark screenshot',
    paperWith([[30, 20, 120, 6, [240, 240, 240]]], 18),
    [26, 16, 128, 14],
  ],
  ['one word, not blown up', paperWith([[0, 0, 10, 6]]), [0, 0, 80, 14]],
  ['a narrow column, not made taller', paperWith([[90, 0, 20, 100]]), [35, 0, 130, 100]],
])('a trim keeps %s', (_name, pixels, box) => {
  expect(inPixels(trimOf(pixels))).toEqual(box);
});

test('blank paper stays whole', () => {
  expect(trimOf(paperWith([]))).toBe(UNTRIMMED);
});
