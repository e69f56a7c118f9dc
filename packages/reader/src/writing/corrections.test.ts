import { expect, test } from 'vitest';
import { correct, correctionAt } from './corrections';
import { emptyMask, maskBetween, maskInRegion, runsOf } from './masks';
import { paintOver, paperUnder } from './paint';

const SIZE = { width: 200, height: 120 };
const paperAt = (x) => [150 + x / 2, 145 + x / 2, 120 + x / 2];
const PRINT = (x, y) => y >= 58 && y < 62 && x > 20 && x < 180;
const TICK = (x, y) => x >= 98 && x < 102 && y > 30 && y < 57;
const PENCIL = (x, y) => y >= 98 && y < 101 && x > 30 && x < 70;

/** Shaded cream paper, with a printed rule, a red tick that ends on it, and a pencil line. */
function marked() {
  const data = new Uint8Array(SIZE.width * SIZE.height * 4).fill(255);
  for (let at = 0; at < data.length / 4; at++) {
    const [x, y] = [at % SIZE.width, Math.floor(at / SIZE.width)];
    const ink = PRINT(x, y)
      ? [20, 20, 20]
      : TICK(x, y - 1)
        ? [200, 30, 40]
        : PENCIL(x, y) && [90, 90, 90];
    data.set(ink || paperAt(x), at * 4);
  }
  return { ...SIZE, data };
}

function sheetOf(mask = emptyMask(SIZE)) {
  const picture = marked();
  return { picture, mask, paper: paperUnder(picture, mask) };
}
const colourAt = ({ data }, x, y) => [...data.subarray((y * SIZE.width + x) * 4).subarray(0, 3)];
const expectPaper = (picture, x, y) =>
  colourAt(picture, x, y).forEach((level, channel) =>
    expect(Math.abs(level - paperAt(x)[channel])).toBeLessThan(4),
  );
const tap = (sheet, x, y) => correctionAt(sheet, [x / SIZE.width, y / SIZE.height], 0.04);

test('a tap near a red tick hides it all, in the colour of the paper there, and keeps the print', () => {
  const sheet = sheetOf();
  correct(sheet, [tap(sheet, 105, 40)]);
  const blank = paintOver(sheet.picture, sheet.mask);
  for (const y of [33, 45, 56]) expectPaper(blank, 99, y);
  expect(colourAt(blank, 99, 59)).toEqual([20, 20, 20]);
  expect(colourAt(blank, 50, 99)).toEqual([90, 90, 90]);
});

test('a second tap brings the stroke back, and one on bare paper does nothing', () => {
  const sheet = sheetOf();
  correct(sheet, [tap(sheet, 50, 99)]);
  const back = tap(sheet, 35, 99);
  expect(back).toMatchObject({ hides: false, isTap: true });
  correct(sheet, [back]);
  expect(paintOver(sheet.picture, sheet.mask).data).toEqual(sheet.picture.data);
  expect(tap(sheet, 150, 15)).toBeNull();
});

test('the brush works both ways, and the later stroke wins', () => {
  const sheet = sheetOf();
  const stroke = (from, to, hides) => ({
    kind: 'stroke',
    points: [
      [from, 0.83],
      [to, 0.83],
    ],
    width: 0.05,
    hides,
  });
  correct(sheet, [stroke(0.1, 0.4, true), stroke(0.3, 0.4, false)]);
  const blank = paintOver(sheet.picture, sheet.mask);
  expectPaper(blank, 40, 99);
  expect(colourAt(blank, 65, 99)).toEqual([90, 90, 90]);
});

test('what was hidden is recovered from the blank, and the corrections can be laid on it again', () => {
  const first = sheetOf();
  const corrections = [tap(first, 100, 40)];
  correct(first, corrections);
  const blank = paintOver(first.picture, first.mask);
  const again = sheetOf(maskBetween(first.picture, blank));
  correct(again, corrections);
  const repainted = paintOver(again.picture, again.mask);
  expectPaper(repainted, 99, 45);
  expect(colourAt(repainted, 99, 58)).toEqual([20, 20, 20]);
});

test('a box gets its own part of the page’s mask, at its own size', () => {
  const page = emptyMask({ width: 4, height: 4 });
  page.data[15] = page.data[0] = 255;
  const box = maskInRegion(
    runsOf(page),
    { x: 0.5, y: 0.75, width: 0.5, height: 0.25 },
    { width: 4, height: 1 },
  );
  expect([...box.data]).toEqual([0, 0, 255, 255]);
});
