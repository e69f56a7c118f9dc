import { createHash } from 'node:crypto';
import { RENEWED_TOKEN_HEADER } from '@mistake-journal/shared';
import { aQuestion, aUser, testId } from '@mistake-journal/shared/testing';
import AsyncStorage from '@react-native-async-storage/async-storage';
import axios, { AxiosError } from 'axios';
import { signInAsync } from 'expo-apple-authentication';
import { exchangeCodeAsync } from 'expo-auth-session';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { getItemAsync } from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { journalOf } from '../src/features/account/accountActions';
import { apiFor } from '../src/features/auth/accountApi';
import { readToken, writeToken } from '../src/lib/tokenStore';
import { createStore } from '../src/features/appStore';
import { appJournal, startApp, storeJournal } from './launchApp';

jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: () => crypto.randomUUID(),
    getRandomValues: (bytes) => crypto.getRandomValues(bytes),
    digestStringAsync: async (_, text, options) =>
      crypto
        .createHash('sha256')
        .update(text)
        .digest(options?.encoding ?? 'hex'),
  };
});
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = require('../app.json').expo;
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(),
}));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
  AppleAuthenticationButton: ({ onPress }) =>
    require('react').createElement(require('react-native').Button, {
      title: 'Apple’s button',
      onPress,
    }),
}));

const sha256 = (text, encoding = 'hex') => createHash('sha256').update(text).digest(encoding);
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const today = () => screen.findByText('Nothing due — add a question');
let user, routes, calls;

const sessionRequest = () => JSON.parse(calls.find(({ url }) => url === '/auth/session').data);

beforeEach(async () => {
  await AsyncStorage.clear();
  user = aUser({ id: testId() });
  calls = [];
  routes = {
    '/auth/providers': () => ({
      data: { apple: true, google: { ios: 'ios-id', android: 'android-id' } },
    }),
    '/auth/providers/google': () => ({
      data: {
        authorizationEndpoint: 'https://id.test/auth',
        tokenEndpoint: 'https://id.test/token',
      },
    }),
    '/auth/session': () => ({ data: { token: 'fresh', user } }),
  };
  axios.defaults.adapter = async (config) => {
    calls.push(config);
    const answer = await routes[config.url]?.();
    const response = answer && { status: 200, headers: {}, ...answer, config };
    if (response?.status === 200) return response;
    throw new AxiosError('Failed', undefined, config, undefined, response);
  };
});

async function chooseServer(address = '192.168.1.20:4600') {
  await startApp();
  fireEvent.changeText(screen.getByLabelText('Server address'), address);
  fireEvent(screen.getByLabelText('Server address'), 'blur');
}

test('a phone signs in with an address and a code, and keeps its token in the secure store', async () => {
  await chooseServer();
  fireEvent.changeText(screen.getByLabelText('Pairing code'), ' abcde-23456 ');
  press('Sign in');
  await today();
  expect(calls.at(-1).baseURL).toBe('http://192.168.1.20:4600');
  expect(sessionRequest()).toEqual({ provider: 'pairing', identityToken: 'abcde-23456' });
  expect(await readToken(user.id)).toBe('fresh');
  expect(
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),
  ).not.toContain('fresh');
});

test('offline on first launch, it says "Connect to sign in"', async () => {
  routes = {};
  await chooseServer();
  expect(await screen.findByText('Connect to sign in')).toBeVisible();
});

test('Google is asked with PKCE and a nonce, for this platform’s client', async () => {
  let query;
  openAuthSessionAsync.mockImplementation(async (url, redirect) => {
    query = Object.fromEntries(new URL(url).searchParams);
    return { type: 'success', url: `${redirect}?state=${query.state}&code=granted` };
  });
  exchangeCodeAsync.mockResolvedValue({ idToken: 'from-google' });
  await chooseServer();
  await screen.findByText('Continue with Google');
  press('Continue with Google');
  await today();

  const [{ code, extraParams }] = exchangeCodeAsync.mock.lastCall;
  expect([code, sessionRequest().identityToken]).toEqual(['granted', 'from-google']);
  expect(query).toMatchObject({
    client_id: `${Platform.OS}-id`,
    redirect_uri: 'app.mistakejournal:/sign-in',
    response_type: 'code',
    code_challenge: sha256(extraParams.code_verifier, 'base64url'),
    nonce: sha256(sessionRequest().nonce),
  });
});

test('Apple signs in on iOS, and Android is pointed to "Link a device"', async () => {
  const fullName = { givenName: 'Grace', familyName: null };
  signInAsync.mockResolvedValue({
    identityToken: 'from-apple',
    authorizationCode: 'once',
    fullName,
  });
  await chooseServer();
  if (Platform.OS !== 'ios') {
    expect(await screen.findByText(/For an Apple account/)).toBeVisible();
    return;
  }
  fireEvent.press(await screen.findByText('Apple’s button'));
  await today();
  const { nonce, ...request } = sessionRequest();
  expect(request).toEqual({
    provider: 'apple',
    identityToken: 'from-apple',
    authorizationCode: 'once',
    displayName: 'Grace',
  });
  expect(signInAsync.mock.lastCall[0].nonce).toBe(sha256(nonce));
});

test('without its token, a journal still opens through "Continue offline"', async () => {
  const { accountId } = await storeJournal({ questions: [aQuestion({ text: 'Still here' })] });
  await writeToken(accountId, null);
  await startApp();
  press('Continue offline');
  expect(await screen.findByText('Still here')).toBeVisible();
});

test('a token that the keystore cannot decrypt counts as signed out', async () => {
  await storeJournal({ questions: [aQuestion({ text: 'Still here' })] });
  const undecryptable = () => Promise.reject(new Error('Could not decrypt the value'));
  await getItemAsync.withImplementation(undecryptable, async () => {
    await startApp();
    press('Continue offline');
    expect(await screen.findByText('Still here')).toBeVisible();
  });
});

test('a journal starts on the device, calls nothing, and later moves into an account', async () => {
  user.displayName = 'Sam';
  await startApp();
  press('Start on this device');
  await today();
  await act(() =>
    appJournal().transact((transaction) =>
      transaction.save('questions', aQuestion({ text: 'Made alone' })),
    ),
  );
  screen.unmount();
  await startApp();
  await screen.findByText('Made alone');
  expect(screen.queryByText(/Offline|Signed out|Sync/)).toBeNull();
  expect(calls).toEqual([]);

  const { accountId } = appJournal();
  act(() => router.navigate('/settings'));
  fireEvent.press(await screen.findByText('Sync with my other devices'));
  fireEvent.changeText(await screen.findByLabelText('Server address'), '192.168.1.20:4600');
  fireEvent.changeText(screen.getByLabelText('Pairing code'), 'abcde-23456');
  press('Sign in');
  await screen.findByText('Move your journal into the account “Sam”?');
  press('Move my journal');
  await screen.findByText('Made alone');
  const moved = await journalOf(user.id);
  expect([...moved.unsynced('questions')]).toMatchObject([{ text: 'Made alone' }]);
  expect((await AsyncStorage.getAllKeys()).join()).not.toContain(`journal/${accountId}`);
});

test.each([
  [
    'a renewal replaces the token',
    { headers: { [RENEWED_TOKEN_HEADER]: 'renewed' } },
    'old',
    'renewed',
  ],
  ['a 401 clears the token', { status: 401 }, 'old', null],
  [
    'a late renewal does not undo a sign-out',
    { headers: { [RENEWED_TOKEN_HEADER]: 'renewed' } },
    null,
    null,
  ],
  ['a late 401 does not undo a new sign-in', { status: 401 }, 'newer', 'newer'],
])('%s', async (_, answer, meanwhile, expected) => {
  jest.useRealTimers();
  await writeToken(user.id, 'old');
  routes['/sync/pull'] = () => writeToken(user.id, meanwhile).then(() => answer);
  const client = createStore().dispatch(apiFor({ id: user.id, serverUrl: 'http://localhost' }));
  await client.get('/sync/pull').catch(() => {});
  await new Promise((resolve) => setTimeout(resolve));
  expect(await readToken(user.id)).toBe(expected);
});
