// The app's sync engine against the stand-in: what happens to records.
import { DAY, HOUR, LIMITS, MINUTE } from '@mistake-journal/shared';
import { aJournal, aUser, refusal, StandInServer, testId } from '@mistake-journal/shared/testing';
import { expect, test } from 'vitest';
import { countUnsynced } from '../../apps/mobile/src/features/sync/backlog';
import { moveJournal } from '../../apps/mobile/src/features/sync/moveJournal';
import { Device } from './support/Device';
import { household, pass, twoDevices } from './support/household';
import type { Link } from './support/link';

const onPush = (device: Device, link: Link): void => {
  const usual = device.link;
  device.link = (request) => (request.path === '/sync/push' ? link(request) : usual(request));
};

test('a change is pushed at once and reaches another device by its next poll', async () => {
  const { a, b, storedQuestion } = await twoDevices();
  const id = await a.add();
  await pass(1);
  expect(storedQuestion(id)).toBeDefined();
  await pass(5000);
  expect(b.question(id)).toEqual(a.question(id));
});

test('nothing is polled in the background, and resuming pulls at once', async () => {
  const { a, b } = await twoDevices();
  b.engine.pause();
  const id = await a.add();
  await pass(MINUTE);
  expect(b.question(id)).toBeUndefined();
  b.engine.resume();
  await pass(1);
  expect(b.question(id)).toBeDefined();
});

test.each([0, -HOUR])(
  'A edits offline at 10:00, B pulls at 10:05, A pushes at 10:10: B gets it (clock off by %i ms)',
  async (skew) => {
    const { a, b, id } = await twoDevices();
    Object.assign(a, { isOnline: false, skew });
    await a.edit(id, { text: 'Edited offline' });
    await pass(5 * MINUTE);
    await b.add();
    await pass(5 * MINUTE);
    a.isOnline = true;
    await pass();
    expect(b.question(id).text).toBe('Edited offline');
  },
);

test('A grades Again offline while B views and retags: both end with the lapse, log and tag', async () => {
  const { a, b, id } = await twoDevices();
  a.isOnline = false;
  await b.view(id);
  await b.edit(id, { tags: ['algebra'] });
  await pass();
  await a.view(id);
  const logId = await a.grade(id, 'again');
  a.isOnline = true;
  await pass();
  for (const device of [a, b]) {
    expect(device.question(id)).toMatchObject({ tags: ['algebra'], srs: { lapses: 1 } });
    expect(device.question(id).keptVersions).toBeUndefined();
    expect(device.journal.logsOf(id)).toMatchObject([{ id: logId }]);
  }
});

test('a stale copy never brings back what was deleted, but a later edit does', async () => {
  const { a, b, id } = await twoDevices();
  a.isOnline = false;
  await b.edit(id, { deleted: true });
  await pass();
  await a.view(id);
  await a.grade(id, 'good');
  a.isOnline = true;
  await pass();
  expect([a, b].map((device) => device.question(id).deleted)).toEqual([true, true]);
  await a.edit(id, { text: 'Back again' });
  await pass();
  expect(b.question(id)).toMatchObject({ deleted: false, text: 'Back again' });
});

test('the later of two concurrent edits wins even from a slow clock, and the other is kept', async () => {
  const { a, b, id } = await twoDevices({ skew: -HOUR });
  a.isOnline = false;
  await b.edit(id, { text: 'Earlier' });
  await pass();
  await a.edit(id, { text: 'Later' });
  a.isOnline = true;
  await pass();
  expect(b.question(id)).toMatchObject({
    text: 'Later',
    keptVersions: [{ content: { text: 'Earlier' } }],
  });
});

test('a clock that jumps a year ahead neither hides a question nor blocks later edits', async () => {
  const { a, b, id } = await twoDevices();
  a.skew = 365 * DAY;
  await a.edit(id, { text: 'From the future' });
  await a.grade(id, 'good');
  await pass(1);
  b.isOnline = false;
  await pass();
  await b.edit(id, { text: 'Really later' });
  b.isOnline = true;
  await pass();
  expect(a.question(id).text).toBe('Really later');
  expect(a.question(id).srs.dueAt).toBeLessThanOrEqual(Date.now() + DAY);
  expect([a.status?.isClockWrong, b.status?.isClockWrong]).toEqual([true, false]);
});

test('an edit made while its push is in flight is not dropped', async () => {
  const { a, b, id, server } = await twoDevices();
  onPush(a, async (request) => {
    if (a.question(id).text === 'First') await a.edit(id, { text: 'Second' });
    return server.answer(request);
  });
  await a.edit(id, { text: 'First' });
  await pass();
  expect(b.question(id).text).toBe('Second');
  expect(b.question(id).keptVersions).toBeUndefined();
});

test('a 401 with a full queue loses nothing', async () => {
  const { server, stored, device } = household();
  const a = await device({ link: async () => refusal(401, 'unauthorized') });
  const { questions, reviewLogs } = aJournal(60);
  await a.journal.transact((transaction) => {
    questions.forEach((question) => transaction.save('questions', question));
    reviewLogs.forEach((log) => transaction.save('reviewLogs', log));
  });
  await a.add({ imagePaths: [await a.photograph('page.jpg')] });
  await pass();
  expect(await countUnsynced(a.journal)).toBe(662);

  a.link = (request) => server.answer(request);
  await a.start();
  await pass();
  expect([stored().questions.length, stored().reviewLogs.length]).toEqual([61, 600]);
  expect([...server.images().keys()]).toEqual(['page.jpg']);
  expect(await countUnsynced(a.journal)).toBe(0);
});

test.each([408, 429, 500])('a %i is retried ever more slowly, with no toast', async (status) => {
  const { a, id, server, storedQuestion } = await twoDevices();
  const times: number[] = [];
  onPush(a, async (request) =>
    times.push(Date.now()) > 5 ? server.answer(request) : refusal(status, 'busy'),
  );
  await a.edit(id, { text: 'Patient' });
  await pass(2 * MINUTE);
  const gaps = times.slice(1).map((time, index) => time - times[index]);
  gaps.slice(1).forEach((gap, index) => expect(gap).toBeGreaterThan(gaps[index]));
  expect(gaps).toHaveLength(5);
  expect(storedQuestion(id).text).toBe('Patient');
  expect(a.toasts).toEqual([]);
});

test.each(['by itself', 'with its whole request'])(
  'a record refused %s is kept, holds up no other, is announced once and can be retried',
  async (how) => {
    const { a, server, stored } = await twoDevices();
    let isStrict = true;
    onPush(a, async (request) => {
      const body = JSON.stringify(request.body);
      if (!isStrict || !body.includes('Odd one')) return server.answer(request);
      if (how !== 'by itself') return refusal(400, 'bad_request', 'Not this one.');
      return server.answer({ ...request, body: JSON.parse(body.replace('"Odd one"', '5')) });
    });
    a.isOnline = false;
    const [, odd] = [await a.add(), await a.add({ text: 'Odd one' }), await a.add()];
    a.isOnline = true;
    await pass(MINUTE);
    expect(stored().questions).toHaveLength(3);
    expect(a.question(odd).text).toBe('Odd one');
    expect(a.toasts).toHaveLength(1);
    expect(a.status).toMatchObject({ stage: 'synced', refused: 1 });

    isStrict = false;
    a.engine.retry();
    await pass();
    expect(stored().questions).toHaveLength(4);
    expect(a.status).toMatchObject({ refused: 0, waiting: 0 });
  },
);

test('large records are split over pushes that stay within the limit', async () => {
  const { a, server, stored } = await twoDevices();
  const sizes: number[] = [];
  onPush(a, (request) => {
    sizes.push(Buffer.byteLength(JSON.stringify(request.body)));
    return server.answer(request);
  });
  const long = '题'.repeat(LIMITS.textLength);
  const { questions } = aJournal(100, { logsEach: 0 });
  await a.journal.transact((transaction) =>
    questions.forEach((one) => transaction.save('questions', { ...one, text: long, answer: long })),
  );
  await pass();
  expect(stored().questions).toHaveLength(101);
  expect(Math.max(...sizes)).toBeLessThanOrEqual(LIMITS.pushBytes);
});

test('after a restore from backup the devices put back what the server lacks, and only that', async () => {
  const { a, b, id, server, storedQuestion } = await twoDevices();
  const untouched = await a.add();
  await pass();
  const restore = server.backUp();
  b.isOnline = false;
  await a.edit(id, { imagePaths: [await a.photograph('page.jpg')] });
  await a.grade(id, 'again');
  await pass();

  a.isOnline = false;
  restore();
  // B never saw what was lost, and its push moves the server past A's cursor.
  b.isOnline = true;
  await b.add();
  await pass();
  let sent = '';
  onPush(a, (request) => ((sent += JSON.stringify(request.body)), server.answer(request)));
  a.isOnline = true;
  await pass();
  expect(storedQuestion(id)).toMatchObject({ imagePaths: ['page.jpg'], srs: { lapses: 1 } });
  expect(await b.imageNames()).toEqual(['page.jpg']);
  expect(sent).not.toContain(untouched);
});

test('a device fetches again what it can no longer read from its own disk', async () => {
  const { a, id } = await twoDevices();
  const bucket = [...a.disk.values.keys()].find((key) => key.includes('/questions/'))!;
  a.disk.values.set(bucket, '[[{"rec');
  await a.start();
  await pass();
  expect(a.question(id).text).toBe('Solve 2x = 6.');
});

test('the time zone follows the device in use, and undoes no setting made elsewhere', async () => {
  const { a, b, stored } = await twoDevices();
  a.isOnline = false;
  await a.journal.transact((change) => change.save('users', { id: a.user.id, dailyLimit: 5 }));
  await pass();
  b.timezone = 'Asia/Seoul';
  b.engine.resume();
  await pass(MINUTE);
  expect(stored().user?.timezone).toBe('Asia/Seoul');
  a.isOnline = true;
  await pass();
  expect(stored().user?.dailyLimit).toBe(5);
});

test('a journal whose server is gone moves into a new account, from two devices with no twins', async () => {
  const { a, b, id } = await twoDevices();
  await a.edit(id, { imagePaths: [await a.photograph('page.jpg')] });
  await a.grade(id, 'hard');
  await a.journal.transact((change) => change.save('users', { id: a.user.id, dailyLimit: 5 }));
  await a.journal.writeNote('draft', 'Half typed');
  await pass();

  const server = new StandInServer(aUser({ id: testId(), updatedAt: 0 }));
  for (const old of [b, a]) {
    old.engine.stop();
    const moved = await new Device(server.user, (request) => server.answer(request)).start();
    await moveJournal(old.journal, moved.journal);
    await pass();
    expect(await moved.journal.readNoteText('draft')).toBe(old === a ? '"Half typed"' : undefined);
  }
  expect(server.changes().map(({ record }) => record)).toMatchObject([
    { dailyLimit: 5 },
    { grade: 'hard' },
    { id, ownerId: server.user.id, srs: { reps: 1 } },
  ]);
  expect([...server.images().keys()]).toEqual(['page.jpg']);
});
