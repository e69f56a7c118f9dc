import { describe, expect, it } from 'vitest';
import { openingWords } from '../text/openings';
import { labelOf } from './labels';

const lettersOf = (text) => [...text].map((text, at) => ({ text, at: at * 10, confidence: 1 }));
const label = (text) => labelOf(lettersOf(text), 20);

describe('labelOf', () => {
  it.each([
    ...[
      '7 A tank',
      '7. A',
      '7) A',
      '7、一个',
      '7．一个',
      'Q7 A',
      'Question 7',
      'Problem7',
      '[7] A',
    ],
    ...['⑦ A', '第7题', '07 다음', '（ B ）7. A', '√7. A', 'roblem 7', '7(a)(i)'],
  ])('reads “%s” as question 7', (text) => {
    expect(label(text)).toMatchObject({ kind: 'number', value: 7 });
  });

  it.each(['(a) Find', '（2）求', 'B. 27', '(iv) State', '7(b)(ii)'])(
    'reads “%s” as a part',
    (text) => {
      expect(label(text).kind).toBe('part');
    },
  );

  it.each(['二、填空', '（三）阅读', 'Section B', '[4~6] 다음'])(
    'reads “%s” as a heading',
    (text) => {
      expect(label(text).kind).toBe('heading');
    },
  );

  it.each(['7×8=56', '=9.18', '2023 was', 'A tank fills', 'Q1 = 5 C'])(
    'finds no label in “%s”',
    (text) => {
      expect(label(text)).toBeNull();
    },
  );
});

describe('openingWords', () => {
  it.each([
    ['7. A tank fills', 'A tank fills'],
    ['7.最接近实际的是（A）。', '最接近实际的是…'],
    ['7. 体积是（785…', '体积是…'],
    ['7. Solve 3(x − 4) = 2x + 5', 'Solve 3(x − 4) = 2x + 5'],
    ['（ B ）7. We went to the ____ park', 'We went to the…'],
    ['7 (a) (i) Define power.', 'Define power.'],
    ['Problem 7 Does f(x) pass through (2, 8)?', 'Does f(x) pass through (2, 8)?'],
  ])('titles “%s” without its number or an answer', (text, words) => {
    expect(openingWords([{ letters: lettersOf(text) }], '7')).toBe(words);
  });
});
