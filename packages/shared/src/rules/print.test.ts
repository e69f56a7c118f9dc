import { expect, test } from 'vitest';
import { AUTOMATIC_HIDING } from '../records/hiding';
import { keyOfShown, needsReading, printedTextOf, printOf } from './print';

const unread = { path: 'a.jpg', role: 'question', width: 4, height: 3, covers: [] };
const read = (image) => ({ ...image, printed: { text: 'A parabola', of: keyOfShown(image) } });

test('an image is read once, and an answer never', () => {
  expect([unread, read(unread), { ...unread, role: 'answer' }].map(needsReading)).toEqual([
    true,
    false,
    false,
  ]);
  expect(printOf({ imagePaths: ['a.jpg'], imageInfo: [read(unread)] })).toBe('A parabola');
  expect(printedTextOf({ ...read(unread), role: 'answer' })).toBe('');
});

test('what was read before a cover was drawn is withheld, and read again', () => {
  const covered = { ...read(unread), covers: [{ kind: 'area', points: [[0, 0]] }] };
  expect(printedTextOf(covered)).toBe('');
  expect(needsReading(covered)).toBe(true);
});

test('reading waits until the handwriting is hidden', () => {
  const waiting = { ...read(unread), hiding: AUTOMATIC_HIDING };
  expect([needsReading(waiting), printedTextOf(waiting)]).toEqual([false, '']);
  const hidden = { key: '', blankPath: 'blank.jpg', paper: '#ffffff' };
  expect(needsReading({ ...waiting, hidden })).toBe(true);
});
