// What only the real server can show: isolation, bad bodies, several processes and kill -9.
import { startTestServer, type Client, type TestServer } from '@mistake-journal/api/testing';
import { LIMITS } from '@mistake-journal/shared';
import { aLog, aMark, aQuestion } from '@mistake-journal/shared/testing';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { noise, pullAll } from './support/http';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.dispose());

const idsOf = (records: { id: string }[]) => records.map(({ id }) => id).sort();

test('no route shows or changes another account’s data', async () => {
  const [owner, other] = [await server.signIn(), await server.signIn()];
  const question = aQuestion({ ownerId: owner.user.id, imagePaths: ['used.jpg'] });
  const jpeg = await noise().jpeg().toBuffer();
  await owner.upload(jpeg, 'used.jpg');
  await owner.upload(jpeg, 'spare.jpg');
  const { receipt } = (await owner.post('/sync/push', { questions: [question] })).body;
  const before = await pullAll(owner);

  expect((await pullAll(other)).questions).toEqual([]);
  expect((await other.get(`/sync/pull?receipts=${receipt}`)).body.restored).toBe(true);
  expect((await other.get('/media/used.jpg')).status).toBe(404);
  expect((await other.delete('/media/used.jpg')).status).toBe(404);
  expect((await other.delete('/media/spare.jpg')).status).toBe(404);
  expect((await other.post('/media/missing', { paths: ['used.jpg'] })).body.missing).toHaveLength(
    1,
  );
  await other.upload(await noise().jpeg().toBuffer(), 'used.jpg');
  await other.post('/sync/push', {
    questions: [{ ...question, deleted: true, updatedAt: Date.now() }],
    reviewLogs: [aLog({ questionId: question.id, ownerId: owner.user.id })],
    user: { ...owner.user, dailyLimit: 1, updatedAt: Date.now() },
  });
  expect((await other.delete('/media/used.jpg')).status).toBe(204);
  await owner.post('/sync/push', { questions: [question] });

  expect(await pullAll(owner)).toEqual(before);
  expect((await owner.get('/media/used.jpg')).body).toEqual(jpeg);
  expect((await owner.get('/media/spare.jpg')).body).toEqual(jpeg);
});

test('every route needs a token', async () => {
  const { anonymous } = server;
  const answers = await Promise.all([
    anonymous.post('/sync/push', {}),
    anonymous.get('/sync/pull?since=0'),
    anonymous.upload(Buffer.from('x')),
    anonymous.post('/media/missing', { paths: [] }),
    anonymous.get('/media/a.jpg'),
    anonymous.delete('/media/a.jpg'),
  ]);
  expect(answers.map(({ status }) => status)).toEqual(Array(6).fill(401));
});

test('malformed and oversize bodies get a 4xx that names the cause', async () => {
  const account = await server.signIn();
  const jpeg = await noise().jpeg().toBuffer();
  const hugePicture = Buffer.from(jpeg);
  hugePicture.writeUInt32BE(0x4000_4000, jpeg.indexOf(Buffer.from([0xff, 0xc0])) + 5);
  const holed = Buffer.concat([jpeg.subarray(0, 1500), jpeg.subarray(-2)]);
  const cases = [
    [account.post('/sync/push', '{"questions":['), 400, /valid JSON/],
    [account.post('/sync/push', []), 400, /expected object/],
    [account.post('/sync/push'), 400, /expected object/],
    [account.post('/sync/push', { marks: ['x'.repeat(LIMITS.pushBytes)] }), 413, /5 MB/],
    [account.get('/sync/pull?since=1&since=2'), 400, /since/],
    [account.get('/sync/pull?since=-1'), 400, /since/],
    [account.post('/media', {}), 400, /one JPEG/],
    [account.post('/media', new FormData()), 400, /one JPEG/],
    [account.upload(jpeg, '../a.jpg'), 400, /plain file name/],
    [account.upload(Buffer.alloc(0)), 415, /not a JPEG/],
    [account.upload(holed), 400, /damaged/],
    [account.upload(hugePicture), 413, /50 megapixels/],
    [account.upload(Buffer.concat([jpeg, Buffer.alloc(LIMITS.uploadBytes)])), 413, /8 MB/],
    [account.post('/media/missing', { paths: [{ $ne: '' }] }), 400, /paths/],
    [account.get('/media/%00%2F..'), 404, /no such image/],
  ] as const;
  for (const [answer, status, message] of cases) {
    expect(await answer).toMatchObject({
      status,
      body: { error: { message: expect.stringMatching(message) } },
    });
  }

  const deep = `${'['.repeat(50_000)}${']'.repeat(50_000)}`;
  const nested = JSON.stringify({ marks: [aMark({ extra: 0 })] }).replace(
    '"extra":0',
    `"extra":${deep}`,
  );
  expect((await account.post('/sync/push', nested)).body.rejected[0].reason).toMatch(/16 levels/);
});

test('an upload of exactly the limit is taken', async () => {
  const jpeg = Buffer.concat([await noise().jpeg().toBuffer()], LIMITS.uploadBytes);
  expect((await (await server.signIn()).upload(jpeg)).status).toBe(200);
});

test('with two API processes and concurrent writers, no poller misses a change', async () => {
  const second = await startTestServer({ env: { MONGODB_URI: server.mongoUri } });
  onTestFinished(() => second.dispose());
  const first = await server.signIn();
  const clients = [first, await second.signIn(first.name)];
  const shared = aQuestion();
  const written: string[] = [];
  let isWriting = true;

  async function write(client: Client) {
    for (let round = 0; round < 12; round += 1) {
      const log = aLog({ questionId: shared.id, grade: 'again' });
      const { status } = await client.post('/sync/push', {
        questions: [shared],
        reviewLogs: [log],
      });
      expect(status).toBe(200);
      written.push(log.id);
    }
  }
  async function poll(turn: number) {
    const seen = { logs: [] as { id: string }[], lapses: 0 };
    for (let since = 0, isLast = false; !isLast; turn += 1) {
      isLast = !isWriting;
      const { reviewLogs, questions, cursor } = await pullAll(clients[turn % 2], since);
      seen.logs.push(...reviewLogs);
      seen.lapses = questions.at(-1)?.srs.lapses ?? seen.lapses;
      since = cursor;
    }
    return seen;
  }

  const pollers = Promise.all([poll(0), poll(1)]);
  const writers = Array.from({ length: 8 }, (_, index) => write(clients[index % 2]));
  await Promise.all(writers).finally(() => (isWriting = false));
  for (const { logs, lapses } of await pollers) {
    expect(idsOf(logs)).toEqual(written.sort());
    expect(lapses).toBe(96);
  }
}, 180_000);

test.each([
  ['the API', () => server.kill().then(() => server.start())],
  ['the database', () => server.killDatabase()],
])(
  'after kill -9 of %s, every acknowledged write is there',
  async (_victim, kill) => {
    const account = await server.signIn();
    const jpeg = await noise().jpeg().toBuffer();
    const [questionIds, paths] = [[] as string[], [] as string[]];
    let isWriting = true;
    async function write() {
      while (isWriting) {
        const question = aQuestion();
        try {
          const pushed = await account.post('/sync/push', { questions: [question] });
          if (pushed.status === 200) questionIds.push(question.id);
          const uploaded = await account.upload(jpeg);
          if (uploaded.status === 200) paths.push(uploaded.body.path);
        } catch {
          await new Promise((resolve) => setTimeout(resolve, 100));
        }
      }
    }
    const untilWritten = (count: number) =>
      vi.waitUntil(() => paths.length >= count, { timeout: 120_000, interval: 5 });

    const writers = Promise.all([write(), write(), write()]);
    await untilWritten(15);
    await kill();
    await untilWritten(paths.length + 15).finally(() => (isWriting = false));
    await writers;

    expect(idsOf((await pullAll(account)).questions)).toEqual(expect.arrayContaining(questionIds));
    expect((await account.post('/media/missing', { paths })).body.missing).toEqual([]);
  },
  240_000,
);
