import fc from 'fast-check';
import { expect, test } from 'vitest';
import { A_MORNING, aQuestion } from '../../testing';
import { questionSchema, type Question } from '../records/question';
import { deriveFields, editRecord } from './edits';
import { imagesInUse, imagesNamedBy } from './files';
import { inFormat2 } from './format1';
import { mergeChanges, RECORD_KINDS } from './kinds';
import { wipe } from './tombstones';
import { jsonBytes } from './values';
import { discardVersion, keepVersionAgain, swapVersion, versionsToOffer } from './versions';

const rules = RECORD_KINDS.questions;
const info = (path, more = {}) => ({
  path,
  role: 'question',
  width: 9,
  height: 9,
  covers: [],
  ...more,
});
const images = (...paths) => ({ imagePaths: paths, imageInfo: paths.map((path) => info(path)) });
const cover = { kind: 'area', points: [[0, 0]] };
const original = aQuestion({
  text: 'original',
  tags: ['old'],
  notebookIds: ['red'],
  ...images('a.jpg'),
});

const asSent = (record) => JSON.parse(JSON.stringify(record));
const change = (record) => ({ kind: 'questions', record: asSent(record) }) as const;
function merge(a, b): Question {
  const { record } = mergeChanges(change(a), change(b));
  expect(mergeChanges(change(b), change(a)).record).toEqual(record);
  return record as Question;
}
const edit = (question, at, fields, opened?) =>
  editRecord(question, { fields, opened, now: A_MORNING + at }, rules);
const texts = (question) => [
  question.text,
  ...versionsToOffer(question).map(({ content }) => content.text),
];

test('an edit replaces the version that it was made on and keeps nothing', () => {
  const twice = edit(edit(original, 1, { text: 'one' }), 2, { text: 'two' });
  expect(merge(original, twice)).toEqual(twice);
  expect(edit(twice, 3, { text: 'two', tags: ['old'] })).toBe(twice);
});

test('fields merge one by one, unknown ones too, and lists member by member', () => {
  const a = edit(original, 1, {
    answer: '4',
    tags: ['a/b'],
    later: 1,
    ...images('a.jpg', 'z.jpg', 'y.jpg'),
  });
  const b = edit(original, 2, { important: true, tags: ['old', '__proto__'], ...images('b.jpg') });
  expect(merge(a, b)).toMatchObject({
    answer: '4',
    important: true,
    later: 1,
    tags: ['a/b', '__proto__'],
    ...images('z.jpg', 'y.jpg', 'b.jpg'),
    updatedAt: b.updatedAt,
  });
});

test('an image that is adjusted keeps its place when another is added elsewhere', () => {
  const two = edit(original, 1, images('a.jpg', 'b.jpg'));
  const merged = merge(
    edit(two, 2, images('turned.jpg', 'b.jpg')),
    edit(two, 3, images('a.jpg', 'b.jpg', 'c.jpg')),
  );
  expect(merged).toMatchObject(images('turned.jpg', 'b.jpg', 'c.jpg'));
});

test('edits that together pass a limit lose nothing and are still accepted', () => {
  const six = (name) => images('a.jpg', ...[1, 2, 3, 4, 5, 6].map((n) => `${name}${n}.jpg`));
  const merged = merge(edit(original, 1, six('x')), edit(original, 2, six('y')));
  expect(questionSchema.parse(merged).imagePaths).toHaveLength(13);
  expect(questionSchema.safeParse({ ...merged, stamps: undefined }).success).toBe(false);
});

test('a derived value is no edit, revives nothing, and loses to any edit of its part', () => {
  const derive = (fields) => deriveFields(original, { imageInfo: [info('a.jpg', fields)] }, rules);
  const read = derive({ words: 'parabola' });
  const covered = edit(original, 1, { imageInfo: [info('a.jpg', { covers: [cover] })] });
  expect(read.updatedAt).toBe(original.updatedAt);
  expect(merge(read, covered).imageInfo).toEqual([
    info('a.jpg', { words: 'parabola', covers: [cover] }),
  ]);
  expect(merge(read, edit(original, 1, { deleted: true })).deleted).toBe(true);
  expect(merge(derive({ covers: [cover, cover] }), covered).imageInfo).toEqual(covered.imageInfo);
});

test('of two texts that did not see each other the later wins and the other is kept', () => {
  const [early, late] = [edit(original, 1, { text: 'early' }), edit(original, 5, { text: 'late' })];
  const merged = merge(early, late);
  expect(texts(merged)).toEqual(['late', 'early']);
  expect(texts(merge(merged, edit(early, 2, { text: 'mended' })))).toEqual(['late', 'mended']);
  expect(texts(merge(early, edit(original, 2, { text: 'early' })))).toEqual(['early']);
  expect(texts(edit(early, 2, { text: 'late' }, { text: 'original' }))).toEqual(['late', 'early']);
});

test('restoring swaps the texts; a discard holds, and can be taken back', () => {
  const early = edit(original, 1, { text: 'early' });
  const merged = merge(early, edit(original, 2, { text: 'late' }));
  const [version] = merged.keptVersions;
  const restored = swapVersion(edit(merged, 3, version.content), merged, version);
  expect(texts(merge(merged, restored))).toEqual(['early', 'late']);
  const discarded = merge(merge(discardVersion(merged, version), merged), early);
  expect(texts(discarded)).toEqual(['late']);
  expect(texts(merge(discarded, keepVersionAgain(discarded, version)))).toEqual(['late', 'early']);
});

test('only later content brings back a deleted question, with its notebooks', () => {
  const deleted = edit(original, 5, { deleted: true });
  const viewed = { ...original, srs: { ...original.srs, lastViewedAt: A_MORNING + 9 } };
  expect(deleted.notebookIds).toEqual([]);
  expect(merge(viewed, deleted)).toMatchObject({ deleted: true, srs: viewed.srs });
  expect(merge(deleted, edit(original, 9, { important: true, tags: [] })).deleted).toBe(true);
  expect(merge(deleted, edit(original, 1, { text: 'work' }))).toMatchObject({
    deleted: true,
    text: 'work',
  });
  expect(merge(deleted, edit(original, 9, { text: 'work' }))).toMatchObject({
    deleted: false,
    notebookIds: ['red'],
  });
});

test('a wiped tombstone holds no content, and empties any copy but one that came back', () => {
  const deleted = edit(edit(original, 1, { tags: ['secret'] }), 5, { deleted: true });
  const wiped = wipe(change(deleted)).record;
  expect(JSON.stringify(wiped)).not.toMatch(/original|secret|jpg|red/);
  for (const copy of [original, deleted]) expect(merge(wiped, copy)).toEqual(wiped);
  expect(merge(wiped, edit(original, 9, { important: true }))).toMatchObject({
    text: '',
    deleted: true,
  });
  const revived = edit(original, 9, { answer: '4' });
  expect(merge(wiped, revived)).toEqual(revived);
});

test('a client that hands back the stamps unread wins and loses by updatedAt alone', () => {
  const first = edit(original, 10, { text: 'first' });
  const second = edit(first, 20, { text: 'second', tags: ['new'] });
  const plain = (at) => ({ ...first, text: 'plain', updatedAt: A_MORNING + at });
  expect(merge(second, plain(30))).toMatchObject({ text: 'plain', tags: ['old'] });
  expect(merge(second, plain(30)).keptVersions).toBeUndefined();
  expect(merge(second, plain(15))).toMatchObject({ text: 'second', tags: ['new'] });
});

function inFormat1(record, at, id, fields) {
  const seen = [record.revision?.id ?? String(record.updatedAt), ...(record.revision?.seen ?? [])];
  return {
    ...record,
    ...fields,
    updatedAt: A_MORNING + at,
    revision: { id, at: A_MORNING + at, seen },
  };
}

test('a format-1 edit replaces what it has seen, removals included', () => {
  for (const seen of [
    original,
    edit(original, 1, { text: 'new' }),
    inFormat1(original, 1, 'e1', { text: 'new' }),
  ]) {
    const merged = merge(seen, inFormat1(seen, 2, 'e2', { text: 'newer', tags: [] }));
    expect([texts(merged), merged.tags, merged.revision]).toEqual([['newer'], [], undefined]);
  }
});

test('a format-1 edit loses nothing of a copy that it has not seen, nor the copy of it', () => {
  const theirs = { text: 'theirs', answer: '4', ...images('a.jpg', 'b.jpg') };
  const unaware = inFormat1(original, 5, 'e2', { text: 'ours', tags: ['old', 'new'] });
  for (const other of [edit(original, 1, theirs), inFormat1(original, 1, 'e1', theirs)]) {
    const merged = merge(other, unaware);
    expect(texts(merged)).toEqual(['ours', 'theirs']);
    expect(merged).toMatchObject({ answer: '4', tags: ['old', 'new'] });
    expect(merged.imagePaths.toSorted()).toEqual(['a.jpg', 'b.jpg']);
    expect(merge(merged, unaware)).toEqual(merged);
  }
  expect(texts(merge(unaware, edit(original, 9, theirs)))).toEqual(['theirs', 'ours']);
});

test('a format-1 app may edit twice in a row, and an older edit that arrives between is kept', () => {
  const first = inFormat2(inFormat1(original, 5, 'e1', { text: 'first' }));
  expect(texts(merge(first, inFormat1(first, 6, 'e2', { text: 'second' })))).toEqual(['second']);
  const pulled = edit(original, 5, { important: true });
  const stored = merge(pulled, edit(original, 1, { answer: 'late' }));
  expect(merge(stored, inFormat1(pulled, 6, 'e1', { subject: 'Maths' })).answer).toBe('late');
});

test('the versions that format 1 kept are still offered, and their images kept', () => {
  const otherVersions = [
    { id: 'e1', updatedAt: 1, content: { text: 'lost', imagePaths: ['lost.jpg'] } },
  ];
  const stored = { ...inFormat1(inFormat1(original, 1, 'e1', {}), 2, 'e2', {}), otherVersions };
  expect(texts(merge(inFormat2(stored), original))).toEqual(['original', 'lost']);
  expect(imagesInUse(inFormat2(stored))).toEqual(['a.jpg', 'lost.jpg']);
});

test('a record names every file in a property called …Path, at any depth', () => {
  const record = {
    ...original,
    imageInfo: [info('a.jpg', { hidden: { blankPath: 'b.jpg', oddPath: '../c' } })],
  };
  expect(imagesNamedBy({ ...record, deleted: true })).toEqual(['a.jpg', 'b.jpg']);
  expect(imagesInUse({ ...record, deleted: true })).toEqual([]);
});

test('copies merge to the same question in any order, and merging again changes nothing', () => {
  const members = fc.shuffledSubarray(['a', 'b', 'c']);
  const fields = fc.record(
    {
      text: fc.constantFrom('x', 'y', 'z'),
      deleted: fc.boolean(),
      subject: fc.constantFrom('M', undefined),
      tags: members,
      notebookIds: members,
      imagePaths: members,
    },
    { requiredKeys: [] },
  );
  const step = fc.record({
    device: fc.nat(2),
    takesFrom: fc.option(fc.nat(2), { freq: 2 }),
    at: fc.nat(5),
    fields,
  });
  const property = fc.property(fc.array(step, { maxLength: 15 }), (steps) => {
    const copies = [original, original, original];
    for (const { device, takesFrom, at, fields } of steps) {
      copies[device] =
        takesFrom === null
          ? edit(copies[device], at, fields)
          : merge(copies[device], copies[takesFrom]);
    }
    const [a, b, c] = copies;
    const all = merge(merge(a, b), c);
    expect(merge(a, merge(b, c))).toEqual(all);
    for (const copy of copies) expect(merge(all, copy)).toEqual(all);
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

test('jsonBytes counts UTF-8', () => {
  const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
    expect(jsonBytes(`${text}\ud800`)).toBe(Buffer.byteLength(JSON.stringify(`${text}\ud800`)));
  });
  fc.assert(property, { seed: 1 });
});
