import { expect, test } from 'vitest';
import { RING, labelsOn, writtenOnSeries } from './optionSeries';

const label = (text, x, y) => ({ text, x, y, height: 20 });
const tickAt = (x, y) => (other) => Math.hypot(other.x - x, other.y - y) < 10;
const shown = (series) => series.flat().map(({ text, x, y }) => `${text} ${x},${y}`);

const LAYOUTS = {
  'a row': [0, 1, 2, 3].map((step) => [50 + 200 * step, 100 + 4 * step]),
  'a column': [0, 1, 2, 3].map((step) => [50, 100 + 40 * step]),
  'a square': [0, 1, 2, 3].map((step) => [50 + 400 * (step % 2), 100 + 40 * (step >> 1)]),
};

test.each(Object.entries(LAYOUTS))('a ticked, unreadable letter is placed in %s', (_, places) => {
  const all = places.map(([x, y], index) => label('ABCD'[index], x, y));
  const inStem = [label('A', 300, 20), label('B', 360, 20)];
  for (const ticked of all) {
    const read = [...inStem, ...all.filter((other) => other !== ticked)];
    expect(shown(writtenOnSeries(read, tickAt(ticked.x, ticked.y)))).toEqual(shown(all));
  }
});

test('circles are numbered by their place, the ticked one included', () => {
  const all = [...'①②③④⑤'].map((text, step) => label(text, 50 + 120 * step, 100));
  for (const ticked of all) {
    const rings = all.filter((other) => other !== ticked).map((ring) => ({ ...ring, text: RING }));
    expect(shown(writtenOnSeries(rings, tickAt(ticked.x, ticked.y)))).toEqual(shown(all));
  }
});

test('a series borrows no label from the next question', () => {
  const squareAt = (top) => LAYOUTS['a square'].map(([x, y], at) => label('ABCD'[at], x, y + top));
  const [first, second] = [squareAt(0), squareAt(120)];
  const read = [...first.filter(({ text }) => text !== 'C'), ...second];
  expect(shown(writtenOnSeries(read, tickAt(50, 140)))).toEqual(shown(first));
});

test('untouched options, circled digits in text and the corners of a figure are left alone', () => {
  const options = LAYOUTS['a row'].map(([x, y], index) => label('ABCD'[index], x, y));
  expect(writtenOnSeries(options, tickAt(700, 20))).toEqual([]);
  const inText = [50, 250, 290, 450, 650].map((x) => label(RING, x, 100));
  expect(writtenOnSeries(inText, tickAt(250, 100))).toEqual([]);
  const corners = [label('A', 200, 50), label('B', 100, 200), label('C', 300, 200)];
  expect(writtenOnSeries(corners, () => true)).toEqual([]);
});

test('only letters that stand alone are labels, with their brackets', () => {
  const letters = [...'（a）Cat9B.'].map((text, index) => ({
    text,
    at: 10 * index,
    confidence: 1,
  }));
  const spine = [0, 100].map((x) => [x, 0]);
  const texts = labelsOn({ spine, height: 20, letters }).map(({ text }) => text);
  expect(texts.filter((text) => /[a-z]/i.test(text))).toEqual(['(a)', 'B']);
});
