// Ordinary use on two devices, through the app's own actions.
import { DAY, HOUR, inFormat2, isWiped, MINUTE, versionsToOffer } from '@mistake-journal/shared';
import { aQuestion, testId } from '@mistake-journal/shared/testing';
import { expect, test, vi } from 'vitest';
import { saveMark } from '../../apps/mobile/src/features/marks/markActions';
import * as notebooks from '../../apps/mobile/src/features/notebooks/notebookActions';
import * as questions from '../../apps/mobile/src/features/questions/questionActions';
import {
  daysLeft,
  wipeOldTombstones,
} from '../../apps/mobile/src/features/questions/recentlyDeleted';
import { addReview, correctReflection } from '../../apps/mobile/src/features/reflection/logActions';
import { saveSettings } from '../../apps/mobile/src/features/settings/saveSettings';
import type { Device } from './support/Device';
import { household, pass, twoDevices } from './support/household';

vi.mock('../../apps/mobile/src/lib/ids', () => ({ newId: () => crypto.randomUUID() }));
vi.mock('../../apps/mobile/src/lib/scanner', () => ({ trimSources: () => {} }));

/** The steps happen a minute apart while B is offline; then both sync. */
async function apart(b: Device, ...steps: (() => Promise<unknown>)[]) {
  b.isOnline = false;
  for (const step of steps) await step().then(() => pass(MINUTE));
  b.isOnline = true;
  await pass(2 * MINUTE);
}

const reflection = { whyMissed: 'Rushed', concept: 'Signs', correctMethod: '' };
const review = (device: Device, questionId: string, id = testId()) =>
  device.journal.transact((change) =>
    addReview(change, { id, questionId, grade: 'good' }, reflection),
  );
const live = (device: Device, kind: 'notebooks' | 'marks') =>
  device.journal.entries(kind).flatMap(({ record }) => (record.deleted ? [] : record.id));

test('an answer and a photo survive a star and a notebook added elsewhere', async () => {
  const { a, b, id } = await twoDevices();
  await apart(
    b,
    async () => a.edit(id, { answer: '3', imagePaths: [await a.photograph('a.jpg')] }),
    () => questions.editQuestions(b.journal, [id], { important: true }),
    () => notebooks.addToNotebook(b.journal, 'finals', [id]),
  );
  const both = { answer: '3', imagePaths: ['a.jpg'], important: true, notebookIds: ['finals'] };
  expect([a.question(id), b.question(id)]).toMatchObject([both, both]);
  expect(await b.imageNames()).toEqual(['a.jpg']);
});

test('a bulk action does not bring back a deleted question', async () => {
  const { a, b, id } = await twoDevices();
  await apart(
    b,
    () => questions.deleteQuestions(a.journal, [id]),
    () => notebooks.addToNotebook(b.journal, 'finals', [id]),
    () => questions.editQuestions(b.journal, [id], { subject: 'Maths', tags: ['bulk'] }),
  );
  expect([a.question(id).deleted, b.question(id).deleted]).toEqual([true, true]);
});

test('corrections to different parts of a reflection both stay, and a lost one is kept', async () => {
  const { a, b, id } = await twoDevices();
  await review(a, id, 'log').then(() => pass());
  await apart(
    b,
    () =>
      correctReflection(
        a.journal,
        'log',
        { ...reflection, whyMissed: 'A', correctMethod: 'By A' },
        reflection,
      ),
    () =>
      correctReflection(
        b.journal,
        'log',
        { ...reflection, concept: 'B', correctMethod: 'By B' },
        reflection,
      ),
  );
  const [log] = a.journal.logsOf(id);
  expect(log).toMatchObject({ whyMissed: 'A', concept: 'B', correctMethod: 'By B' });
  expect(versionsToOffer(log)).toMatchObject([{ content: { correctMethod: 'By A' } }]);
});

test('two settings that are changed on two devices both stay', async () => {
  const { a, b, stored } = await twoDevices();
  await apart(
    b,
    () => saveSettings(a.journal, { reminderTime: '07:30' }),
    () => saveSettings(b.journal, { dailyLimit: 5 }),
  );
  expect(stored().user).toMatchObject({ reminderTime: '07:30', dailyLimit: 5 });
  expect(a.journal.entry('users', a.user.id).record).toEqual(stored().user);
});

test('a due question that both devices pass grows once, and keeps both reflections', async () => {
  const { a, b, id } = await twoDevices();
  await review(a, id).then(() => pass());
  vi.setSystemTime(Date.now() + 2 * DAY);
  await apart(
    b,
    () => review(a, id),
    () => review(b, id),
  );
  for (const device of [a, b]) {
    expect(device.question(id).srs.intervalDays).toBe(2.5);
    expect(device.journal.logsOf(id).map(({ whyMissed }) => whyMissed)).toHaveLength(3);
  }
});

test('twin notebooks and marks become one with both sets, late additions included', async () => {
  const { a, b, id, device } = await twoDevices();
  const [second, third] = [await b.add(), await b.add()];
  const file = async ({ journal }: Device, questionId: string, name: string) => {
    const mark = await saveMark(journal, { icon: 'flag', label: name });
    const notebook = await notebooks.createNotebook(journal, name);
    await questions.editQuestions(journal, [questionId], {
      markIds: [mark.id],
      notebookIds: [notebook.id],
    });
  };
  await apart(
    b,
    () => file(a, id, 'Finals'),
    () => file(b, second, 'finals '),
  );
  const twin = a.journal.entries('notebooks').find(({ record }) => record.deleted).record;
  await notebooks.addToNotebook(
    (await device().then(async (c) => (await pass(), c))).journal,
    twin.id,
    [third],
  );
  const exam = { id: 'exam', createdAt: 0, date: '2030-06-01', scope: { notebookId: twin.id } };
  await b.journal.transact((change) => change.save('exams', exam));
  await pass(MINUTE);
  for (const one of [a, b]) {
    const [notebookIds, markIds] = [live(one, 'notebooks'), live(one, 'marks')];
    expect([notebookIds.length, markIds.length]).toEqual([1, 1]);
    expect(one.journal.entry('exams', 'exam').record.scope).toEqual({ notebookId: notebookIds[0] });
    expect([id, second, third].map((each) => one.question(each))).toMatchObject([
      { notebookIds, markIds },
      { notebookIds, markIds },
      { notebookIds },
    ]);
  }
});

test('work on a question that is then deleted elsewhere is in Recently deleted', async () => {
  const { a, b, id } = await twoDevices();
  await notebooks.addToNotebook(b.journal, 'finals', [id]).then(() => pass());
  await apart(
    b,
    async () => b.edit(id, { answer: 'Mine', imagePaths: [await b.photograph('b.jpg')] }),
    () => review(b, id),
    () => questions.deleteQuestions(a.journal, [id]),
  );
  expect(a.question(id)).toMatchObject({ deleted: true, answer: 'Mine', notebookIds: [] });
  expect(daysLeft(a.question(id), Date.now())).toBe(30);
  vi.setSystemTime(Date.now() + 29 * DAY);
  await pass(HOUR / 2);
  await questions.restoreQuestions(a.journal, [id]).then(() => pass(MINUTE));
  expect(a.question(id)).toMatchObject({
    deleted: false,
    notebookIds: ['finals'],
    srs: { reps: 1 },
  });
  expect(await a.imageNames()).toEqual(['b.jpg']);
});

test('a journal with no server wipes a deleted question, its logs and its images after 30 days', async () => {
  const a = await household().device({ isOnline: false });
  const id = await a.add({ text: 'Secret', imagePaths: [await a.photograph('secret.jpg')] });
  await review(a, id);
  await questions.deleteQuestions(a.journal, [id]);
  vi.setSystemTime(Date.now() + 29 * DAY);
  await wipeOldTombstones(a.journal);
  expect(a.question(id).text).toBe('Secret');
  vi.setSystemTime(Date.now() + 2 * DAY);
  await wipeOldTombstones(a.journal);
  expect([a.question(id), ...a.journal.logsOf(id)].map(isWiped)).toEqual([true, true]);
  expect([...a.disk.values.values()].join()).not.toMatch(/secret|Rushed/i);
  expect(await a.imageNames()).toEqual([]);
});

test('views and derived values sync, but are not counted as changes', async () => {
  const { a, b, id } = await twoDevices();
  a.isOnline = false;
  await questions.markViewed(a.journal, id);
  await a.journal.transact((change) => change.derive('questions', { id, words: 'parabola' }));
  await a.start();
  expect(a.journal.countUnsynced()).toBe(0);
  await a.edit(id, { answer: '3' }).then(() => questions.markViewed(a.journal, id));
  expect(a.journal.countUnsynced()).toBe(1);
  await apart(a);
  expect(b.question(id)).toMatchObject({
    words: 'parabola',
    srs: { lastViewedAt: expect.any(Number) },
  });
});

test('a clock that is a year behind does not date a review, online or not', async () => {
  const { a, b, id } = await twoDevices({ skew: -365 * DAY });
  await review(a, id);
  b.isOnline = false;
  b.skew = -365 * DAY;
  await b.start().then(() => pass());
  await review(b, await b.add());
  await apart(b);
  const dates = a.journal.entries('reviewLogs').map(({ record }) => Date.now() - record.at);
  expect(dates.map((age) => age < HOUR)).toEqual([true, true]);
});

test('a format-1 device opens whole, and its unsynced edit meets one that it has not seen', async () => {
  const { a, b, id, storedQuestion } = await twoDevices();
  const { stamps: _stamps, ...seen } = a.question(id);
  await b.edit(id, { text: 'By B', imagePaths: [await b.photograph('b.jpg')] });
  a.isOnline = false;
  await pass();
  const revision = { id: 'e1', at: Date.now(), seen: [String(seen.updatedAt)] };
  const edited = { ...seen, text: 'By A', tags: ['offline'], updatedAt: revision.at, revision };
  const added = aQuestion({ ownerId: a.user.id });
  const prefix = `journal/${a.user.id}/`;
  const bucket = [edited, added].map((record) => [{ record, unsynced: true }, 0]);
  a.disk.values.set(`${prefix}questions/0`, JSON.stringify(bucket)).set(`${prefix}format`, '1');

  await a.start();
  expect([a.question(id), a.disk.values.get(`${prefix}format`)]).toEqual([inFormat2(edited), '2']);
  await apart(a);
  expect(storedQuestion(added.id)).toEqual(added);
  expect(b.question(id)).toMatchObject({
    text: 'By A',
    tags: ['offline'],
    imagePaths: ['b.jpg'],
    keptVersions: [{ content: { text: 'By B' } }],
  });
});
