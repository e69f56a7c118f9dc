// The server at its limits: an account's allowance, a full disk, and a database that stalls.
import { appendFile, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { abandonWrite, canMakeDisks, insertDocuments } from '@mistake-journal/api/testing';
import { startTestServer } from '@mistake-journal/api/testing';
import { LIMITS } from '@mistake-journal/shared';
import { aQuestion } from '@mistake-journal/shared/testing';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { noise, pullAll } from '../sync/support/http';

const PATIENCE = { timeout: 40_000 };
const jpeg = await noise().jpeg().toBuffer();
const outcomeOf = ({ status, body }) => body?.error?.code ?? status;
const push = (account, text) => account.post('/sync/push', { questions: [aQuestion({ text })] });

let server;
beforeAll(async () => {
  const roomForTwo = String((2.5 * jpeg.length) / 2 ** 20);
  server = await startTestServer({ env: { STORAGE_PER_ACCOUNT_MB: roomForTwo } });
});
afterAll(() => server.dispose());

describe('STORAGE_PER_ACCOUNT_MB', () => {
  const upload = async (account, ...names) =>
    (await Promise.all(names.map((name) => account.upload(jpeg, `${name}.jpg`)))).map(outcomeOf);

  it('refuses images past it, and nothing else', async () => {
    const account = await server.signIn();
    await upload(account, 'a');
    expect((await upload(account, 'b', 'c', 'd')).sort()).toEqual([
      200,
      'storage_full',
      'storage_full',
    ]);
    expect(await upload(account, 'a')).toEqual([200]);
    expect((await push(account, 'Still syncs')).status).toBe(200);
    expect(await upload(await server.signIn(), 'e')).toEqual([200]);
  });

  it('has room again after a removal, until removed images take as much again', async () => {
    const account = await server.signIn();
    const outcomes = [];
    for (const name of 'abcdef') {
      outcomes.push(...(await upload(account, name)));
      await account.delete(`/media/${name}.jpg`);
    }
    expect(outcomes).toEqual([200, 200, 200, 200, 200, 'storage_full']);
  });

  it('counts the images that format 1 stored', async () => {
    const account = await server.signIn();
    const stored = { $binary: { base64: jpeg.toString('base64'), subType: '00' } };
    const images = ['a.jpg', 'b.jpg'].map((path) => ({
      ownerId: account.user.id,
      path,
      jpeg: stored,
    }));
    await insertDocuments(server.mongoUri, { images });
    expect(await upload(account, 'c')).toEqual(['storage_full']);
  });
});

it('gives back the memory set aside for uploads that were cut off', async () => {
  const account = await server.signIn();
  const headers = {
    authorization: `Bearer ${account.token}`,
    'content-type': 'multipart/form-data; boundary=cut',
    'content-length': LIMITS.uploadBytes,
  };
  const start = '--cut\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';
  const uploads = Array.from({ length: 20 }, () =>
    request(`${server.url}/media`, { method: 'POST', headers }).on('error', () => {}),
  );
  await Promise.all(uploads.map((upload) => new Promise((sent) => upload.write(start, sent))));
  // Another account is not held up meanwhile.
  expect((await (await server.signIn()).upload(jpeg)).status).toBe(200);
  uploads.forEach((upload) => upload.destroy());
  expect((await account.upload(jpeg)).status).toBe(200);
});

it('ends a transaction that another API process abandoned', async () => {
  const account = await server.signIn();
  const abandoned = await abandonWrite(server.mongoUri, account.user.id);
  onTestFinished(abandoned.close);
  expect((await push(account, 'After it')).status).toBe(200);
  // MongoDB would have ended it too, but only after a minute, and without this line.
  await expect.poll(() => server.log, PATIENCE).toContain('abandoned transactions were ended');
});

it.skipIf(process.platform === 'win32')(
  'fails /health by its own limit, not the driver’s',
  async () => {
    const other = await startTestServer();
    const api = await startTestServer({ env: { MONGODB_URI: other.mongoUri } });
    onTestFinished(() => api.dispose());
    const account = await api.signIn();
    await other.dispose();
    await api.anonymous.get('/health');

    const ended = [];
    const note = (name) => (answer) => ended.push([name, outcomeOf(answer)]);
    await Promise.all([
      account.get('/sync/pull?since=0').then(note('pull')),
      sleep(2000).then(() => api.anonymous.get('/health').then(note('health'))),
    ]);
    expect(ended).toEqual([
      ['health', 'unavailable'],
      ['pull', 'unavailable'],
    ]);
  },
);

describe.skipIf(!canMakeDisks())('a full disk', { timeout: 180_000 }, () => {
  async function serverOnSmallDisk() {
    const small = await startTestServer({ diskMegabytes: 320 });
    onTestFinished(() => small.dispose());
    const account = await small.signIn();
    await push(account, 'Before');
    await account.upload(jpeg, 'before.jpg');
    const filler = join(small.seenDataDir, 'filler');
    return {
      small,
      account,
      async fill() {
        const fits = () =>
          appendFile(filler, Buffer.alloc(2 ** 22)).then(
            () => true,
            () => false,
          );
        while (await fits());
      },
      empty: () => rm(filler),
    };
  }
  const textsOf = async (account) => (await pullAll(account)).questions.map(({ text }) => text);

  it('refuses writes by name, serves reads, and carries on when there is room', async () => {
    const { small, account, fill, empty } = await serverOnSmallDisk();
    await fill();
    expect(await push(account, 'Refused')).toMatchObject({
      status: 507,
      body: { error: { code: 'disk_full', message: expect.stringContaining('disk is full') } },
    });
    expect(outcomeOf(await account.upload(jpeg, 'refused.jpg'))).toBe('disk_full');
    await expect.poll(() => small.log, PATIENCE).toContain('the disk under DATA_DIR is full');
    expect(await textsOf(account)).toEqual(['Before']);
    expect((await account.get('/media/before.jpg')).body).toEqual(jpeg);

    await empty();
    expect((await push(account, 'After')).status).toBe(200);
    expect(await textsOf(account)).toEqual(['Before', 'After']);
  });

  it('outlasts a database that ends while the disk is full', async () => {
    const { small, account, fill, empty } = await serverOnSmallDisk();
    await fill();
    await small.killDatabase('SIGABRT');
    expect(outcomeOf(await push(account, 'Refused'))).toBe('disk_full');
    await empty();
    await expect.poll(() => small.anonymous.get('/health').then(outcomeOf), PATIENCE).toBe(200);
    expect(await textsOf(account)).toEqual(['Before']);
  });
});
