import { aJournal, aLog, aQuestion } from '@mistake-journal/shared/testing';
import fc from 'fast-check';
import { imageFilesOf } from '../lib/imageFiles';
import { describeProblem } from '../lib/problems';
import { Journal } from './Journal';
import { KINDS } from './kinds';

/** A disk that can fill up or fail to read. Like iOS's, it stores a write's values one by one. */
function aDisk({ isShared = false } = {}) {
  let turn = Promise.resolve();
  const disk = {
    isShared,
    values: new Map(),
    written: 0,
    writesLeft: Infinity,
    unreadable: /^$/,
    async getMany(keys) {
      if (keys.some((key) => disk.unreadable.test(key))) throw new Error('I/O error');
      return keys.map((key) => disk.values.get(key) ?? null);
    },
    async setMany(pairs) {
      for (const [key, value] of pairs) {
        if (disk.writesLeft-- <= 0) throw new Error('database or disk is full');
        disk.values.set(key, value);
        disk.written += value.length;
      }
    },
    removeMany: async (keys) => keys.forEach((key) => disk.values.delete(key)),
    keysStartingWith: async (prefix) =>
      [...disk.values.keys()].filter((key) => key.startsWith(prefix)),
    exclusively: (_name, work) => (turn = turn.then(work, work)),
    announce() {},
    onAnnounced: () => () => {},
  };
  return disk;
}

const open = (store, accountId = 'learner') =>
  Journal.open({ accountId, store, files: imageFilesOf(accountId) });
const save = (journal, fields, kind = 'questions') =>
  journal.transact((change) => change.save(kind, fields));
const textsIn = (journal) =>
  Object.fromEntries(journal.entries('questions').map(({ record }) => [record.id, record.text]));

async function filled(disk, records) {
  const journal = await open(disk);
  await journal.transact((change) => {
    for (const kind of KINDS) records[kind]?.forEach((record) => change.putEntry(kind, { record }));
  });
  return journal;
}

test('a saved question comes back queued for sync, with fields that this version does not know', async () => {
  const disk = aDisk();
  const { id } = await save(await open(disk), aQuestion({ fromTheFuture: 1 }));
  await save(await open(disk), { id, answer: '42' });
  expect((await open(disk)).entry('questions', id)).toMatchObject({
    unsynced: true,
    record: { answer: '42', fromTheFuture: 1 },
  });
  expect((await open(disk, 'someone-else')).entries('questions')).toEqual([]);
});

test('grading writes no more in a large journal than two buckets', async () => {
  const disk = aDisk();
  const records = aJournal(1000);
  const journal = await filled(disk, records);
  disk.written = 0;
  await save(journal, aLog({ questionId: records.questions[500].id }), 'reviewLogs');
  expect(disk.written).toBeLessThan(70_000);
});

test('it opens without reading the logs', async () => {
  const disk = aDisk();
  await filled(disk, aJournal(3));
  disk.unreadable = /reviewLogs/;
  expect((await open(disk)).entries('questions')).toHaveLength(3);
});

test('a failed read opens nothing and writes nothing', async () => {
  const disk = aDisk();
  await filled(disk, aJournal(3));
  const before = new Map(disk.values);
  disk.unreadable = /questions/;
  await expect(open(disk)).rejects.toThrow('I/O error');
  disk.unreadable = /reviewLogs/;
  await expect(save(await open(disk), aQuestion())).rejects.toThrow('I/O error');
  expect(disk.values).toEqual(before);
});

test('a full disk refuses the write, says so, and takes it once there is room', async () => {
  const disk = aDisk();
  const journal = await filled(disk, {});
  const question = aQuestion();
  disk.writesLeft = 0;
  expect(await save(journal, question).catch(describeProblem)).toMatch(/out of storage space/);
  expect(journal.entries('questions')).toEqual([]);
  disk.writesLeft = Infinity;
  await save(journal, question);
  expect(textsIn(await open(disk))).toEqual({ [question.id]: question.text });
});

test('a damaged bucket is left as it is while the journal goes on', async () => {
  const disk = aDisk();
  await filled(disk, aJournal(1));
  const [key] = await disk.keysStartingWith('journal/learner/questions/');
  disk.values.set(key, '[[{"record":{"te');
  const journal = await open(disk);
  await save(journal, aQuestion());
  expect(journal.isDamaged()).toBe(true);
  expect(disk.values.get(key)).toBe('[[{"record":{"te');
});

test('a crash between a log and its question is mended at the next start', async () => {
  const disk = aDisk();
  const question = aQuestion();
  const journal = await filled(disk, { questions: [question] });
  disk.writesLeft = 1;
  await expect(
    save(journal, aLog({ questionId: question.id, grade: 'again' }), 'reviewLogs'),
  ).rejects.toThrow();
  disk.writesLeft = Infinity;
  const restarted = await open(disk);
  await restarted.loadLogs();
  await restarted.close();
  expect(restarted.entry('questions', question.id).record.srs.lapses).toBe(1);
});

test('a journal in a newer format is refused', async () => {
  const disk = aDisk();
  disk.values.set('journal/learner/format', '99');
  await expect(open(disk)).rejects.toThrow('newer version');
});

test('two tabs keep each other’s edits as records grow and move, in buckets of bounded size', async () => {
  const edit = fc.record({ tab: fc.nat(1), id: fc.nat(40), length: fc.constantFrom(1, 500, 9000) });
  await fc.assert(
    fc.asyncProperty(fc.array(edit, { minLength: 150, maxLength: 200 }), async (edits) => {
      const disk = aDisk({ isShared: true });
      const tabs = [await open(disk), await open(disk)];
      const expected = {};
      for (const [step, { tab, id, length }] of edits.entries()) {
        expected[id] = `${step} ${'x'.repeat(length)}`;
        await save(tabs[tab], aQuestion({ id: String(id), text: expected[id] }));
      }
      expect(textsIn(await open(disk))).toEqual(expected);
      expect(Math.max(...[...disk.values.values()].map((json) => json.length))).toBeLessThan(
        66_000,
      );
    }),
    { seed: 3, numRuns: 5 },
  );
});
