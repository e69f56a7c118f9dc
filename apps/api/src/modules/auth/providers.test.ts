import { createHash, generateKeyPairSync } from 'node:crypto';
import { jwtVerify, UnsecuredJWT } from 'jose';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { clientFor, startOpenIdServer, startTestServer } from '../../../testing';

const appleKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const sha256 = (text) => createHash('sha256').update(text).digest('hex');
const AUDIENCE = { apple: 'app.mistakejournal', google: 'ios-client' };
const issuers = {};
let server;

beforeAll(async () => {
  issuers.apple = await startOpenIdServer();
  issuers.google = await startOpenIdServer();
  const pem = appleKey.privateKey.export({ type: 'pkcs8', format: 'pem' });
  server = await startTestServer({
    env: {
      APPLE_ISSUER: issuers.apple.url,
      APPLE_CLIENT_ID: AUDIENCE.apple,
      APPLE_TEAM_ID: 'TEAM123456',
      APPLE_KEY_ID: 'KEY1234567',
      APPLE_PRIVATE_KEY: pem.replaceAll('\n', '\\n'),
      GOOGLE_ISSUER: issuers.google.url,
      GOOGLE_WEB_CLIENT_ID: 'web-client',
      GOOGLE_IOS_CLIENT_ID: AUDIENCE.google,
    },
  });
});
beforeEach(() =>
  Object.values(issuers).forEach((issuer) => Object.assign(issuer, { calls: [], isDown: false })),
);
afterAll(async () => {
  await server.dispose();
  Object.values(issuers).forEach((issuer) => issuer.stop());
});

const tokenOf = (provider, claims, expiresIn) =>
  issuers[provider].identityToken(
    { sub: 'learner', aud: AUDIENCE[provider], ...claims },
    expiresIn,
  );

async function signIn(provider, token, extras, to = server) {
  return to.anonymous.post('/auth/session', { provider, identityToken: await token, ...extras });
}

describe.each(['apple', 'google'])('signing in with %s', (provider) => {
  it('gives the same person the same account, and another person another', async () => {
    const first = await signIn(provider, tokenOf(provider, { email: 'a@example.com' }));
    const again = await signIn(provider, tokenOf(provider, { email: 'b@example.com' }));
    const other = await signIn(
      provider,
      tokenOf(provider, { sub: 'other', email: 'a@example.com' }),
    );
    expect(again.body.user.id).toBe(first.body.user.id);
    expect(other.body.user.id).not.toBe(first.body.user.id);
    expect((await clientFor(server.url, first.body.token).get('/sync/pull?since=0')).status).toBe(
      200,
    );
  });

  it('refuses a token with the wrong signature, issuer, audience or expiry', async () => {
    const genuine = { iss: issuers[provider].url, aud: AUDIENCE[provider], sub: 'learner' };
    const [header, , signature] = (await tokenOf(provider)).split('.');
    const [, otherClaims] = (await tokenOf(provider, { sub: 'other' })).split('.');
    const tokens = {
      altered: [header, otherClaims, signature].join('.'),
      signedElsewhere: tokenOf(provider === 'apple' ? 'google' : 'apple', genuine),
      unsigned: new UnsecuredJWT(genuine).setExpirationTime('1h').encode(),
      issuer: tokenOf(provider, { iss: 'https://example.com' }),
      audience: tokenOf(provider, { aud: 'another-app' }),
      noAudience: tokenOf(provider, { aud: undefined }),
      noSubject: tokenOf(provider, { sub: undefined }),
      expired: tokenOf(provider, {}, -120),
      gibberish: 'not a token',
    };
    for (const [fault, token] of Object.entries(tokens)) {
      const { status, body } = await signIn(provider, token);
      expect([fault, status, body.error?.code]).toEqual([fault, 401, 'invalid_token']);
    }
  });

  it('takes a token with a nonce only from whoever made the nonce', async () => {
    const token = await tokenOf(provider, { nonce: sha256('secret') });
    expect((await signIn(provider, token)).status).toBe(401);
    expect((await signIn(provider, token, { nonce: sha256('secret') })).status).toBe(401);
    expect((await signIn(provider, token, { nonce: 'secret' })).status).toBe(200);
  });
});

it('keeps the same subject at two providers apart', async () => {
  const apple = await signIn('apple', tokenOf('apple'));
  const google = await signIn('google', tokenOf('google'));
  expect(apple.body.user.id).not.toBe(google.body.user.id);
});

it('accepts Google’s issuer without its scheme, any of its client ids, and the name in its token', async () => {
  const claims = {
    sub: 'named',
    iss: new URL(issuers.google.url).host,
    aud: 'web-client',
    name: 'Ada',
  };
  expect((await signIn('google', tokenOf('google', claims))).body.user.displayName).toBe('Ada');
});

it('keeps the name that Apple gives only the first time', async () => {
  await signIn('apple', tokenOf('apple', { sub: 'once' }), { displayName: 'Grace' });
  expect((await signIn('apple', tokenOf('apple', { sub: 'once' }))).body.user.displayName).toBe(
    'Grace',
  );
});

describe('deleting an Apple account', () => {
  const revocations = () => issuers.apple.calls.filter(({ path }) => path === '/revoke');

  async function appleAccount(sub) {
    const { body } = await signIn('apple', tokenOf('apple', { sub }), {
      authorizationCode: 'one-time',
    });
    return clientFor(server.url, body.token);
  }

  it('revokes its token, with a client secret made as Apple describes', async () => {
    await (await appleAccount('leaving')).delete('/account');
    const exchange = issuers.apple.calls.find(({ path }) => path === '/token');
    expect(exchange.form).toMatchObject({ grant_type: 'authorization_code', code: 'one-time' });
    const [{ form }] = revocations();
    expect(form).toMatchObject({
      client_id: AUDIENCE.apple,
      token: expect.stringMatching(/^[\w-]{36}$/),
      token_type_hint: 'refresh_token',
    });
    const expected = { issuer: 'TEAM123456', subject: AUDIENCE.apple, audience: issuers.apple.url };
    const { protectedHeader } = await jwtVerify(form.client_secret, appleKey.publicKey, expected);
    expect(protectedHeader).toEqual({ alg: 'ES256', kid: 'KEY1234567' });
  });

  it('goes ahead while Apple is down, and revokes later', async () => {
    const account = await appleAccount('unlucky');
    issuers.apple.isDown = true;
    expect((await account.delete('/account')).status).toBe(204);
    await server.stop();
    Object.assign(issuers.apple, { isDown: false, calls: [] });
    await server.start();
    await expect.poll(revocations, { timeout: 20_000 }).toHaveLength(1);
  });
});

it('never contacts a provider that is off, and says when one that is on cannot be reached', async () => {
  const partly = await startTestServer({
    env: {
      MONGODB_URI: server.mongoUri,
      APPLE_ISSUER: issuers.apple.url,
      GOOGLE_ISSUER: issuers.google.url,
      GOOGLE_IOS_CLIENT_ID: AUDIENCE.google,
    },
  });
  const offered = await partly.anonymous.get('/auth/providers');
  const apple = await signIn('apple', tokenOf('apple'), {}, partly);
  issuers.google.isDown = true;
  const whileDown = await signIn('google', tokenOf('google'), {}, partly);
  issuers.google.isDown = false;
  const afterwards = await signIn('google', tokenOf('google'), {}, partly);
  await partly.dispose();

  expect(offered.body).toEqual({ apple: false, google: { ios: AUDIENCE.google } });
  expect(apple.body.error.code).toBe('provider_off');
  expect(issuers.apple.calls).toEqual([]);
  expect([whileDown.status, afterwards.status]).toEqual([503, 200]);
});
