import { expect, test } from 'vitest';
import { answersInScheme } from './markScheme';

/** Rows of `[x, text]` cells, 40 pixels apart from y = 200, above a running foot. */
const page = (...rows) => ({
  width: 1000,
  height: 1400,
  runs: [
    ...rows.flatMap((cells, row) =>
      cells.map(([x, text]) => ({
        text,
        x,
        y: 200 + 40 * row,
        width: 9 * text.length,
        height: 18,
      })),
    ),
    { text: 'Summer mark scheme', x: 60, y: 1340, width: 200, height: 18 },
  ],
});
const row = (label, answer = 'some working', marks = '1') =>
  [
    [80, label],
    [220, answer],
    [900, marks],
  ].filter(([, text]) => text);
const HEADING = row('Question', 'Answer', 'Marks');

/** Each part as "number: page, and the rows that it takes in". */
const found = (...pages) =>
  answersInScheme(pages).map(({ number, page: at, region }) => {
    const rows = pages[at - 1].runs
      .filter(({ y }) => y >= region.y * 1400 && y < (region.y + region.height) * 1400)
      .map(({ y }) => (y - 200) / 40);
    return `${number}: ${at}, ${[...new Set(rows)].join(' ')}`;
  });

test('a table gives each answer its parts, on every page, and none of the notes for markers', () => {
  const notes = page(
    ...['1', '2', '3', '4', '5'].map((number) => row(number, 'Examiners should', '')),
  );
  expect(
    found(
      notes,
      page(HEADING, row('1(a)'), row('1(b)(i)', '2 x = 6', '2'), HEADING, row('2(a)(i)')),
      page(HEADING, row('', 'or 3 N'), row('2(b)'), row('3', '4.5 m', '3'), row('', '4 marks')),
    ),
  ).toEqual(['1: 2, 1 2', '2: 2, 4', '2: 3, 1 2', '3: 3, 3 4']);
});

test.each([
  [['1.', '2.', '3.']],
  [['Q1', 'Q2', 'Q3']],
  [['Question 1', 'Question 2', 'Question 3']],
  [['01.1', '02.1', '03.1']],
  [['1、', '2、', '3、']],
])('a list labelled %j needs no table', (labels) => {
  const rows = labels.flatMap((label) => [row(label, '', ''), row('2.5 kg', '', '')]);
  expect(found(page(...rows), page())).toEqual(['1: 1, 0 1', '2: 1, 2 3', '3: 1, 4 5']);
});

test('a key in two columns keeps each answer to its own', () => {
  const rows = [1, 2].map((number) => [
    [80, `${number}. B`],
    [540, `${number + 2}. D`],
  ]);
  const parts = answersInScheme([page(...rows)]);
  expect(parts.map(({ number, region }) => [number, region.x > 0.5, region.width < 0.6])).toEqual([
    ['1', false, true],
    ['2', false, true],
    ['3', true, true],
    ['4', true, true],
  ]);
});

test('pages without text have no answers', () => {
  expect(answersInScheme([{ width: 10, height: 10, runs: [] }])).toEqual([]);
});
