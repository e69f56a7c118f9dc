import { aLog, aQuestion } from '@mistake-journal/shared/testing';
import fc from 'fast-check';
import { COLUMN_WIDTH, fitExercise, intoPages, printedSize } from './pageLayout';
import { exerciseOf } from './worksheet';

const EVERYTHING = { perPage: 2, withAnswers: true, withReflections: true };
const exercise = (fields, logs = []) => exerciseOf(aQuestion(fields), logs, EVERYTHING);

test('a short question with a photo of any shape keeps to its half of the page', () => {
  const side = fc.integer({ min: 100, max: 1400 });
  fc.assert(
    fc.property(fc.record({ width: side, height: side }), (size) => {
      const fit = fitExercise(exercise({ answer: 'x = 3' }), [[size]], 2);
      const { width, height } = printedSize(size, fit.tallestPicture);
      expect(fit.height).toBe(fit.part);
      expect(width).toBeLessThanOrEqual(Math.min(COLUMN_WIDTH, size.width));
      expect(Math.abs(width * size.height - height * size.width)).toBeLessThan(1400);
    }),
    { seed: 7 },
  );
});

test('ten photos of pages stay readable, and take a page to themselves', () => {
  const photos = Array.from({ length: 10 }, () => ({ width: 1000, height: 1400 }));
  const [short, long] = [[], photos].map((group) => ({ fit: fitExercise(exercise(), [group], 2) }));
  expect(long.fit.tallestPicture).toBeGreaterThan(300);
  expect(intoPages([short, long, short, short], 2)).toEqual([[short], [long], [short, short]]);
});

test('reflections print newest first, without empty or reused parts', () => {
  const logs = [
    aLog({ questionId: 'q', at: 1, whyMissed: 'Rushed', concept: 'Chain rule' }),
    aLog({ questionId: 'q', at: 2 }),
    aLog({ questionId: 'q', at: 3, concept: 'Chain rule' }),
  ];
  expect(exercise({}, logs).reflections).toEqual([
    { at: 3, parts: [['Concept I forgot', 'Chain rule']] },
    { at: 1, parts: [['Why I missed it', 'Rushed']] },
  ]);
});
