import { expect, test } from 'vitest';
import { aQuestion } from '../../testing';
import { keyOfShown } from './print';
import { questionTitle } from './questionLabels';
import { compareNames, distinctNames, knownSpelling } from './text';

test('names that differ only in case or spacing are one, in their commonest spelling', () => {
  const names = [
    'Physics',
    'further maths',
    'Further Maths',
    ' Further  maths',
    'Further Maths',
    undefined,
    ' ',
  ];
  expect(distinctNames(names)).toEqual(['Further Maths', 'Physics']);
  expect(knownSpelling('MOCK2 ', ['Mock 2'])).toBe('Mock 2');
  expect(knownSpelling(' Mock  3', ['Mock 2'])).toBe('Mock 3');
});

test('a space between digits makes another name', () => {
  expect(knownSpelling('Unit 11', ['Unit 1 1'])).toBe('Unit 11');
  expect(knownSpelling('unit1  1', ['Unit 1 1'])).toBe('Unit 1 1');
});

test('names are ordered by the value of their numbers', () => {
  const names = ['Week 10', 'week 2', 'Week 1'];
  expect(names.sort(compareNames)).toEqual(['Week 1', 'week 2', 'Week 10']);
});

function photoOf(text) {
  const image = { path: 'a.jpg', role: 'question', width: 9, height: 9, covers: [] };
  const imageInfo = [{ ...image, printed: { text, of: keyOfShown(image) } }];
  return { text: '', imagePaths: ['a.jpg'], imageInfo };
}

test.each([
  [{ text: '  Solve\nfor x ' }, 'Solve for x'],
  [{ text: '', examRange: 'Mock 2', origin: { page: 1, number: 3 } }, 'Mock 2 · page 1'],
  [
    {
      text: '',
      examRange: 'Mock 2',
      origin: {
        page: 1,
        number: 1,
        printedNumber: '7',
        opening: 'A tank fills at a steady rate of three litres',
      },
    },
    'Mock 2 · Q7 · A tank fills at a steady rate of…',
  ],
  [photoOf('2. Solve\nfor x'), 'Q2 · Solve for x'],
  [photoOf('2.5 litres leak out'), '2.5 litres leak out'],
  [{ text: 'Solve', title: 'The tank one' }, 'The tank one'],
  [{ text: `${'x'.repeat(300)} (copy)` }, `${'x'.repeat(160)} (copy)`],
  [{ text: '(copy)', examRange: 'Mock 2' }, 'Mock 2 · Photo question (copy)'],
])('%j is listed as %j', (fields, title) => {
  expect(questionTitle(aQuestion(fields))).toBe(title);
});
