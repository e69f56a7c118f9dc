import fc from 'fast-check';
import { expect, test } from 'vitest';
import { A_MORNING, aQuestion, seededRandom } from '../../testing';
import type { Question } from '../records/question';
import { stampEdit } from './edits';
import { mergeChanges } from './kinds';
import { jsonBytes } from './values';
import { discardVersion, imagesInUse, restoreVersion } from './versions';

const random = seededRandom(1);
const original = aQuestion({ text: 'original' });

const merge = (a: Question, b: Question) =>
  mergeChanges({ kind: 'questions', record: a }, { kind: 'questions', record: b })
    .record as Question;
const edit = (question: Question, at: number, fields: Partial<Question>) => ({
  ...question,
  ...fields,
  ...stampEdit(question, A_MORNING + at, random),
});
const texts = ({ text, otherVersions = [] }: Question) => [
  text,
  ...otherVersions.map(({ content }) => content.text),
];

test('an edit replaces the version that it was made on and keeps nothing', () => {
  const twice = edit(edit(original, 1, { text: 'one' }), 2, { text: 'two' });
  expect(merge(original, twice)).toEqual(twice);
});

test('of two edits that did not see each other the later wins and the other is kept', () => {
  const [early, late] = [edit(original, 1, { text: 'early' }), edit(original, 2, { text: 'late' })];
  expect(texts(merge(early, late))).toEqual(['late', 'early']);
});

test('two devices that made the same edit have nothing to choose between', () => {
  const merged = merge(
    edit(original, 1, { important: true }),
    edit(original, 2, { important: true }),
  );
  expect(merged.otherVersions).toBeUndefined();
});

test('a kept version gives way to its own next edit', () => {
  const early = edit(original, 1, { text: 'early' });
  const merged = merge(early, edit(original, 5, { text: 'late' }));
  expect(texts(merge(merged, edit(early, 2, { text: 'mended' })))).toEqual(['late', 'mended']);
});

test('restoring swaps the versions, clears fields that the other lacked, and keeps both images', () => {
  const early = edit(original, 1, { text: 'early', imagePaths: ['early.jpg'] });
  const late = edit(original, 2, { text: 'late', subject: 'Maths', imagePaths: ['late.jpg'] });
  const merged = merge(early, late);
  const restored = merge(merged, edit(merged, 3, restoreVersion(merged, early.revision.id)));
  expect(texts(restored)).toEqual(['early', 'late']);
  expect(restored.subject).toBeUndefined();
  expect(imagesInUse(restored)).toEqual(['early.jpg', 'late.jpg']);
});

test('a discarded version stays discarded, and discarding undoes no edit', () => {
  const early = edit(original, 1, { text: 'early' });
  const merged = merge(early, edit(original, 2, { text: 'late' }));
  const discarded = discardVersion(merged, early.revision.id);
  expect(texts(merge(merge(discarded, merged), early))).toEqual(['late']);
  expect(texts(merge(discarded, edit(merged, 3, { text: 'latest' })))).toEqual(['latest']);
});

test('a view neither brings back a deleted question nor is lost to the delete', () => {
  const viewed = { ...original, srs: { ...original.srs, lastViewedAt: A_MORNING + 9 } };
  expect(merge(viewed, edit(original, 1, { deleted: true }))).toMatchObject({
    deleted: true,
    srs: { lastViewedAt: A_MORNING + 9 },
  });
});

test('a client that hands back a revision unread still wins and loses by updatedAt alone', () => {
  const first = edit(original, 10, { text: 'first' });
  const second = edit(first, 20, { text: 'second' });
  const plain = (base: Question, at: number) => ({
    ...base,
    text: 'plain',
    updatedAt: A_MORNING + at,
  });
  expect(merge(second, plain(first, 30)).text).toBe('plain');
  expect(merge(second, plain(second, 15)).text).toBe('second');
});

test('copies merge to the same question in any order, and merging again changes nothing', () => {
  const step = fc.record({
    device: fc.nat(2),
    takesFrom: fc.option(fc.nat(2)),
    at: fc.nat(5),
    deleted: fc.boolean(),
  });
  const agreed = ({ revision, ...question }: Question) => ({ ...question, edit: revision?.id });
  const property = fc.property(fc.array(step, { maxLength: 15 }), (steps) => {
    const copies = [original, original, original];
    steps.forEach(({ device, takesFrom, at, deleted }, index) => {
      copies[device] =
        takesFrom === null
          ? edit(copies[device], at, { text: `edit ${index}`, deleted })
          : merge(copies[device], copies[takesFrom]);
    });
    const [a, b, c] = copies;
    const all = merge(merge(a, b), c);
    expect(merge(a, b)).toEqual(merge(b, a));
    expect(agreed(merge(a, merge(b, c)))).toEqual(agreed(all));
    for (const copy of copies) expect(merge(all, copy)).toEqual(all);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('jsonBytes counts UTF-8', () => {
  const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
    expect(jsonBytes(`${text}\ud800`)).toBe(Buffer.byteLength(JSON.stringify(`${text}\ud800`)));
  });
  fc.assert(property, { seed: 1 });
});
