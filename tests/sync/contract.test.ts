// What a sync server must do. The real one and the in-memory stand-in pass the same tests.
import { startTestServer, type TestServer } from '@mistake-journal/api/testing';
import { DAY, editRecord, LIMITS, RECORD_KINDS, replayLogs } from '@mistake-journal/shared';
import type { PushRequest } from '@mistake-journal/shared';
import { aJournal, aLog, aMark, aNotebook, aQuestion } from '@mistake-journal/shared/testing';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { noise, pullAll, standInAccount, type Account } from './support/http';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.dispose());

describe.each([
  ['the real server', () => server.signIn()],
  ['the stand-in', async () => standInAccount()],
])('%s', (_name, signIn) => {
  let account: Account;
  beforeEach(async () => void (account = await signIn()));

  async function push(changes: PushRequest) {
    const { status, body } = await account.post('/sync/push', changes);
    expect({ status, rejected: body.rejected }).toEqual({ status: 200, rejected: [] });
    return body;
  }
  const pull = (since?: number) => pullAll(account, since);
  const onlyQuestion = async () => (await pull()).questions[0];

  test('gives back every kind as it was pushed, unknown fields too, under the token’s owner', async () => {
    const odd = { text: '$gt \u0000 \ud800 "题"', later: { $set: { 'a.b': [null] } } };
    const sent = {
      questions: [aQuestion(odd)],
      reviewLogs: [aLog({ questionId: 'elsewhere' })],
      notebooks: [aNotebook()],
      marks: [aMark()],
      exams: [{ ...aMark(), createdAt: 0, date: '2030-06-01', scope: { subject: 'Maths' } }],
    };
    const user = { ...account.user, dailyLimit: 7, updatedAt: 1 };
    await push({ ...sent, user: { ...user, id: 'someone-else', createdAt: 0 } });
    const { cursor, ...pulled } = await pull();
    const owned = JSON.stringify(sent).replaceAll('"learner"', `"${account.user.id}"`);
    expect(pulled).toEqual({ ...JSON.parse(owned), user });
    expect(await pull(cursor)).toEqual({
      cursor,
      questions: [],
      reviewLogs: [],
      notebooks: [],
      marks: [],
      exams: [],
    });
  });

  test('hands out a change that is dated before the puller’s cursor', async () => {
    await push({ questions: [aQuestion({ updatedAt: Date.now() })] });
    const { cursor } = await pull();
    await push({ questions: [aQuestion({ text: 'Old', updatedAt: 1 })] });
    expect((await pull(cursor)).questions).toMatchObject([{ text: 'Old' }]);
  });

  test('pages a large journal with no gap and no repeat, logs before their question', async () => {
    const { questions, reviewLogs } = aJournal(250);
    await push({ questions });
    for (let at = 0; at < reviewLogs.length; at += LIMITS.pushRecords) {
      await push({ reviewLogs: reviewLogs.slice(at, at + LIMITS.pushRecords) });
    }
    const { body: first } = await account.get('/sync/pull?since=0');
    expect(first.hasMore).toBe(true);
    for (const { id } of first.questions) {
      expect(first.reviewLogs.filter((log) => log.questionId === id)).toHaveLength(10);
    }
    const pulled = await pull();
    expect(pulled.reviewLogs.map(({ id }) => id)).toEqual(reviewLogs.map(({ id }) => id));
    expect(pulled.questions.map(({ srs }) => srs)).toEqual(questions.map(({ srs }) => srs));
  });

  test('lets the last write win for a plain client, and breaks a tie alike in any order', async () => {
    const [first, second] = [aQuestion(), aQuestion()];
    const edits = (base: typeof first) => [
      { ...base, text: 'Tie one', updatedAt: base.updatedAt + 2 },
      { ...base, text: 'Tie two', updatedAt: base.updatedAt + 2 },
      { ...base, text: 'Older', updatedAt: base.updatedAt + 1 },
    ];
    for (const edit of [...edits(first), ...edits(second).reverse()])
      await push({ questions: [edit] });
    const { questions } = await pull();
    expect(questions.map(({ text, keptVersions }) => [text, keptVersions])).toEqual([
      ['Tie one', undefined],
      ['Tie one', undefined],
    ]);
  });

  test('takes a repeated push as no change', async () => {
    const journal = aJournal(3);
    await push(journal);
    const { cursor } = await pull();
    await push(journal);
    expect((await pull(cursor)).cursor).toBe(cursor);
  });

  test('never lets a stale copy bring back a deleted record', async () => {
    const [question, notebook] = [aQuestion(), aNotebook()];
    await push({
      questions: [{ ...question, deleted: true }],
      notebooks: [{ ...notebook, deleted: true }],
    });
    await push({ questions: [question], notebooks: [notebook] });
    expect(await pull()).toMatchObject({
      questions: [{ deleted: true }],
      notebooks: [{ deleted: true }],
    });
  });

  test('keeps the losing side of two concurrent edits', async () => {
    const base = aQuestion();
    const edited = (text, now) =>
      editRecord(base, { fields: { text }, now }, RECORD_KINDS.questions);
    await push({ questions: [edited('Late', base.updatedAt + 9)] });
    await push({ questions: [edited('Early', 0)] });
    expect(await onlyQuestion()).toMatchObject({
      text: 'Late',
      keptVersions: [{ content: { text: 'Early' } }],
    });
  });

  test('keeps srs equal to the replay of the logs, in whatever order they arrive or go', async () => {
    const { questions, reviewLogs } = aJournal(1);
    const [question] = questions;
    await push({ reviewLogs: reviewLogs.slice(5) });
    await push({ questions: [{ ...question, srs: { ...question.srs, lapses: 99 } }] });
    for (const log of reviewLogs.slice(0, 5)) await push({ reviewLogs: [log] });
    expect(await onlyQuestion()).toMatchObject({
      srs: question.srs,
      updatedAt: question.updatedAt,
    });

    const [undone, ...rest] = reviewLogs;
    await push({ reviewLogs: [{ ...undone, deleted: true, updatedAt: undone.updatedAt + 1 }] });
    expect((await onlyQuestion()).srs).toEqual(replayLogs(question, rest));
  });

  test('re-dates the future, so that it hides nothing and blocks nothing, even when repeated', async () => {
    const at = Date.now() + 365 * DAY;
    const question = aQuestion({ createdAt: at });
    const reviewLogs = [
      aLog({ questionId: question.id, at: at + 1, grade: 'again' }),
      aLog({ questionId: question.id, at, grade: 'easy' }),
    ];
    await push({ questions: [question], reviewLogs });
    const { srs, updatedAt } = await onlyQuestion();
    expect(srs).toMatchObject({ intervalDays: 0, reps: 2 });
    expect(Math.max(srs.dueAt, updatedAt)).toBeLessThan(Date.now() + DAY);

    await push({ questions: [{ ...question, text: 'Later', updatedAt: Date.now() + 1 }] });
    await push({ questions: [question], reviewLogs });
    expect(await onlyQuestion()).toMatchObject({ text: 'Later', srs });
  });

  test('rejects invalid records one by one, with the reason, and takes the rest', async () => {
    const tooLong = aQuestion({ text: 'x'.repeat(LIMITS.textLength + 1) });
    const { body } = await account.post('/sync/push', { questions: [tooLong, null, aQuestion()] });
    expect(body.rejected).toEqual([
      { id: tooLong.id, reason: expect.stringContaining('10,000 characters') },
      { id: '', reason: expect.any(String) },
    ]);
    expect((await pull()).questions).toHaveLength(1);
  });

  test('refuses a malformed or overfull request as a whole', async () => {
    const marks = Array.from({ length: LIMITS.pushRecords + 1 }, () => aMark());
    expect((await account.post('/sync/push', { marks })).status).toBe(413);
    expect((await account.post('/sync/push', { questions: {} })).status).toBe(400);
    expect((await account.get('/sync/pull?since=yesterday')).status).toBe(400);
  });

  test('vouches for its own receipts, and says so when it is shown one that it has lost', async () => {
    const { receipt } = await push({ marks: [aMark()] });
    await push({ marks: [aMark()] });
    const ask = async (receipts: string) =>
      (await account.get(`/sync/pull?receipts=${receipts}`)).body;
    expect((await ask(receipt)).restored).toBeUndefined();
    expect(await ask(`${receipt},lost`)).toMatchObject({ restored: true, cursor: 0, marks: [] });
  });

  test('keeps an image’s first bytes under the device’s path, or under one of its own', async () => {
    const [jpeg, other] = [await noise().jpeg().toBuffer(), await noise().jpeg().toBuffer()];
    expect((await account.upload(jpeg, 'a.jpg')).body.path).toBe('a.jpg');
    expect((await account.upload(other, 'a.jpg')).status).toBe(200);
    const { path } = (await account.upload(other)).body;
    expect((await account.get('/media/a.jpg')).body).toEqual(jpeg);
    expect((await account.get(`/media/${path}`)).body).toEqual(other);
    const { body } = await account.post('/media/missing', { paths: ['a.jpg', 'b.jpg'] });
    expect(body.missing).toEqual(['b.jpg']);
  });

  test('accepts only whole JPEGs', async () => {
    const jpeg = await noise().jpeg().toBuffer();
    expect((await account.upload(await noise().png().toBuffer())).status).toBe(415);
    expect((await account.upload(jpeg.subarray(0, jpeg.length - 300))).status).toBe(400);
  });

  test('removes no image that a live question uses, and returns one whose question returns', async () => {
    const [original, copy] = [
      aQuestion({ imagePaths: ['a.jpg'] }),
      aQuestion({ imagePaths: ['a.jpg'] }),
    ];
    const statuses = async () => [
      (await account.delete('/media/a.jpg')).status,
      (await account.get('/media/a.jpg')).status,
    ];
    await account.upload(await noise().jpeg().toBuffer(), 'a.jpg');
    await push({ questions: [{ ...original, deleted: true }, copy] });
    expect(await statuses()).toEqual([409, 200]);
    await push({ questions: [{ ...copy, deleted: true }] });
    expect(await statuses()).toEqual([204, 404]);
    await push({ questions: [{ ...original, updatedAt: original.updatedAt + 1 }] });
    expect(await statuses()).toEqual([409, 200]);
  });
});
