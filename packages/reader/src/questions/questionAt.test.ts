import fc from 'fast-check';
import { expect, test } from 'vitest';
import { plainBoxAt, questionAt } from './questionAt';

const questions = [
  { box: { x: 0.1, y: 0.1, width: 0.3, height: 0.1 }, more: [] },
  {
    box: { x: 0.1, y: 0.5, width: 0.3, height: 0.1 },
    more: [{ x: 0.6, y: 0.3, width: 0.3, height: 0.1 }],
  },
];

test('the space under a question, and its rest in the next column, count as that question', () => {
  expect(questionAt(questions, [0.3, 0.3])).toBe(questions[0]);
  expect(questionAt(questions, [0.3, 0.49])).toBe(questions[1]);
  expect(questionAt(questions, [0.7, 0.35])).toBe(questions[1]);
  expect(questionAt(questions, [0.9, 0.95])).toBeUndefined();
});

test('a plain box lies on the page, at the height of the tap', () => {
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  const property = fc.property(fraction, fraction, (x, y) => {
    const box = plainBoxAt([x, y]);
    expect(box.y).toBeGreaterThanOrEqual(0);
    expect(box.y + box.height).toBeLessThanOrEqual(1 + 1e-9);
    expect(Math.abs(y - box.y - box.height / 2)).toBeLessThanOrEqual(box.height / 2 + 1e-9);
  });
  fc.assert(property, { seed: 1 });
});
