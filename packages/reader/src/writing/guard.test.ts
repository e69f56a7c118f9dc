import { expect, test } from 'vitest';
import { withoutConfidentText } from './guard';

const SIZE = { width: 400, height: 100 };
const LINE = { spine: [0, 400].map((x) => [x, 50]), height: 20 };
const LETTER = { x: 192, y: 42, width: 16, height: 16, pixels: [0] };

async function isSpared({ text = 'print', confidence = 0.99, hand = 0.7, stroke = LETTER }) {
  const letters = [...text].map((letter, at) => ({ text: letter, at: 160 + 20 * at, confidence }));
  const evidence = { picture: SIZE, page: SIZE, chances: { hand: [hand] }, lines: [LINE] };
  return (await withoutConfidentText(async () => letters, evidence, [stroke])).length === 0;
}

test('a doubtful stroke in confidently read text is spared', async () => {
  expect(await isSpared({})).toBe(true);
});

test.each([
  ['reads badly', { confidence: 0.8 }],
  ['is surely written', { hand: 0.99 }],
  ['stands alone in brackets', { text: 's(B).' }],
  ['runs out of the line, as a tick does', { stroke: { ...LETTER, y: 20, height: 40 } }],
])('a stroke that %s stays hidden', async (_, change) => {
  expect(await isSpared(change)).toBe(false);
});
