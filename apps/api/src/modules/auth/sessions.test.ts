import { createHmac } from 'node:crypto';
import { DAY, RENEWED_TOKEN_HEADER, userSchema } from '@mistake-journal/shared';
import { aLog, aNotebook, aQuestion } from '@mistake-journal/shared/testing';
import { decodeJwt } from 'jose';
import { mongo } from 'mongoose';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { clientFor, startTestServer } from '../../../testing';

let server, client, db;

beforeAll(async () => {
  server = await startTestServer();
  client = new mongo.MongoClient(server.mongoUri);
  db = client.db();
});
afterAll(async () => {
  await client.close();
  await server.dispose();
});

const redeem = (code, to = server) =>
  to.anonymous.post('/auth/session', { provider: 'pairing', identityToken: code });
const pull = (token) => clientFor(server.url, token).get('/sync/pull?since=0');
const outcomeOf = async (token) => (await pull(token)).body.error?.code ?? 'works';

/** A token byte for byte as format 1 wrote it, made without the server's library. */
function signed(claims, key) {
  const parts = [{ alg: 'HS256', typ: 'JWT' }, claims];
  const text = parts
    .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
  return `${text}.${createHmac('sha256', key).update(text).digest('base64url')}`;
}

/** The same token as it would have been issued some days ago. */
async function aged(token, days) {
  const { value } = await db.collection('secrets').findOne({ _id: 'sessions' });
  const { iat, exp, ...claims } = decodeJwt(token);
  const shift = (days * DAY) / 1000;
  return signed({ ...claims, iat: iat - shift, exp: exp - shift }, Buffer.from(value, 'hex'));
}

describe('a pairing code', () => {
  it('signs in once, however many try it at the same time', async () => {
    const code = await server.pairingCode('Sam');
    const answers = await Promise.all([redeem(code), redeem(code), redeem(code)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
    const { user } = answers.find(({ status }) => status === 200).body;
    expect(userSchema.parse(user)).toMatchObject({
      displayName: 'Sam',
      reminderTime: '19:00',
      dailyLimit: 20,
    });
  });

  it('is read as people type it, and so is the name', async () => {
    const { user } = await server.signIn('Zoë');
    const code = await server.pairingCode(' zoe\u0308 ');
    expect((await redeem(` ${code.toLowerCase().replace('-', ' – ')}\n`)).body.user.id).toBe(
      user.id,
    );
  });

  it('lasts ten minutes, and is not stored as it is', async () => {
    const account = await server.signIn();
    const { body } = await account.post('/auth/pairing-code');
    expect((body.expiresAt - Date.now()) / 60_000).toBeCloseTo(10, 0);
    const codes = db.collection('pairingcodes');
    expect(JSON.stringify(await codes.find().toArray())).not.toContain(body.code.slice(0, 5));
    await codes.updateMany({ ownerId: account.user.id }, { $set: { expiresAt: new Date() } });
    expect((await redeem(body.code)).body.error.code).toBe('invalid_code');
  });

  it('comes only from a signed-in device, for its own account', async () => {
    const account = await server.signIn();
    const { body } = await account.post('/auth/pairing-code', { name: 'Sam' });
    expect((await redeem(body.code)).body.user.id).toBe(account.user.id);
    expect((await server.anonymous.post('/auth/pairing-code')).status).toBe(401);
  });

  it('ends when its device asks for a new one, and leaves the terminal’s alone', async () => {
    const account = await server.signIn();
    const ask = async () => (await account.post('/auth/pairing-code')).body.code;
    const codes = [await server.pairingCode(account.name), await ask(), await ask()];
    const answers = await Promise.all(codes.map((code) => redeem(code)));
    expect(answers.map(({ status }) => status)).toEqual([200, 401, 200]);
  });

  it('is limited in attempts, without locking out those who are signed in', async () => {
    const account = await server.signIn();
    const second = await startTestServer({ env: { MONGODB_URI: server.mongoUri } });
    const statuses = [];
    while (statuses.length < 31) statuses.push((await redeem('WRONG', second)).status);
    const signedIn = await clientFor(second.url, account.token).get('/sync/pull?since=0');
    await second.dispose();
    expect(statuses).toEqual([...Array(30).fill(401), 429]);
    expect(signedIn.status).toBe(200);
  });
});

describe('a session token', () => {
  it('renews with use, and expires without', async () => {
    const { token } = await server.signIn();
    expect((await pull(token)).headers.get(RENEWED_TOKEN_HEADER)).toBeNull();
    const renewed = (await pull(await aged(token, 179))).headers.get(RENEWED_TOKEN_HEADER);
    expect(await outcomeOf(await aged(renewed, 179))).toBe('works');
    expect(await outcomeOf(await aged(token, 181))).toBe('unauthorized');
  });

  it('is refused when missing or not signed by this server', async () => {
    const forged = signed(decodeJwt((await server.signIn()).token), 'another secret');
    for (const token of [undefined, 'nonsense', forged])
      expect(await outcomeOf(token)).toBe('unauthorized');
  });

  it('stops at sign-out, with its renewals, while other devices carry on', async () => {
    const phone = await server.signIn();
    const tablet = await server.signIn(phone.name);
    const renewed = (await pull(await aged(phone.token, 2))).headers.get(RENEWED_TOKEN_HEADER);
    expect((await phone.delete('/auth/session')).status).toBe(204);
    const outcomes = await Promise.all([phone.token, renewed, tablet.token].map(outcomeOf));
    expect(outcomes).toEqual(['unauthorized', 'unauthorized', 'works']);
  });

  it('can be revoked from another device, with any code that it asked for', async () => {
    const phone = await server.signIn();
    const lost = await server.signIn(phone.name);
    const { code } = (await lost.post('/auth/pairing-code')).body;
    await phone.delete('/auth/other-sessions');
    expect(await outcomeOf(phone.token)).toBe('works');
    expect(await outcomeOf(lost.token)).toBe('unauthorized');
    expect((await redeem(code)).status).toBe(401);
  });

  it('does not say "deleted" of an account that a restored backup merely lacks', async () => {
    const { token, user } = await server.signIn();
    await db.collection('users').deleteOne({ _id: user.id });
    expect(await outcomeOf(token)).toBe('unauthorized');
  });
});

describe('deleting an account', () => {
  async function filledAccount() {
    const account = await server.signIn();
    const create = { width: 8, height: 8, channels: 3, background: 'white' };
    const question = aQuestion({ imagePaths: ['page.jpg'] });
    await account.upload(await sharp({ create }).jpeg().toBuffer(), 'page.jpg');
    await account.post('/auth/pairing-code');
    const reviewLogs = [aLog({ questionId: question.id })];
    await account.post('/sync/push', {
      questions: [question],
      reviewLogs,
      notebooks: [aNotebook()],
    });
    return account;
  }

  async function collectionsNaming({ user }) {
    const naming = [];
    for (const collection of await db.collections()) {
      const text = JSON.stringify(await collection.find().toArray());
      if (text.includes(user.id)) naming.push(collection.collectionName);
    }
    return naming.sort();
  }

  it('leaves only its id, tells its other devices, and touches nobody else', async () => {
    const [leaving, staying] = [await filledAccount(), await filledAccount()];
    const tablet = await server.signIn(leaving.name);
    const held = await collectionsNaming(staying);
    expect(held.length).toBeGreaterThan(3);

    expect((await leaving.delete('/account')).status).toBe(204);
    expect(await collectionsNaming(leaving)).toEqual(['deletedaccounts']);
    expect(await collectionsNaming(staying)).toEqual(held);
    const anew = await server.signIn(leaving.name);
    expect((await pull(anew.token)).body.questions).toEqual([]);
    expect(await outcomeOf(tablet.token)).toBe('account_deleted');
  });
});

describe('bad requests', () => {
  it.each([
    ['broken JSON', '{"provider":', 400, /not a valid JSON/],
    ['no body', undefined, 400, /expected object/],
    ['an unknown provider', { provider: 'fax', identityToken: 'x' }, 400, /^provider/],
    [
      'a token that is not text',
      { provider: 'pairing', identityToken: { $ne: '' } },
      400,
      /^identityToken/,
    ],
    ['an oversize body', { identityToken: 'x'.repeat(100_000) }, 413, /64 KB/],
  ])('%s gets a 4xx that names the cause', async (_, body, status, message) => {
    const answer = await server.anonymous.post('/auth/session', body);
    expect([answer.status, answer.body.error.message]).toEqual([
      status,
      expect.stringMatching(message),
    ]);
  });
});

it('keeps the private database behind its password', async () => {
  const stranger = new mongo.MongoClient(server.mongoUri.replace(/\/\/.*@/, '//'));
  await expect(stranger.db().collection('users').findOne()).rejects.toThrow(/authentication/);
  await stranger.close();
});
