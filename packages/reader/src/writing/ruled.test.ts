import { expect, test } from 'vitest';
import { patchesOf } from './planes';
import { isRuled } from './ruled';

const [width, height] = [200, 120];
const area = width * height;

function isLineRuled({ bow = 0, red = 0, meetsPrint = true }) {
  const page = { width, height, characterHeight: 19, colours: new Float32Array(3 * area) };
  page.colours.fill(red, 0, area);
  const [line] = patchesOf(page, (at) => {
    const x = at % width;
    const y = 10 + x / 2 + bow * Math.sin((x / 150) * Math.PI);
    return x < 150 && Math.abs(Math.floor(at / width) - y) < 1.6;
  });
  const print = new Float32Array(area).fill(Number(meetsPrint), 0, 9 * width);
  return isRuled(page, { print }, line);
}

test('a straight black line that meets print is part of a figure', () => {
  expect(isLineRuled({})).toBe(true);
});

test.each([{ bow: 3 }, { red: 0.5 }, { meetsPrint: false }])('one with %o is not', (change) => {
  expect(isLineRuled(change)).toBe(false);
});
