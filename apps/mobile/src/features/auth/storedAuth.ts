// What the device remembers of sessions between starts. Browser tabs share it, and take turns.
import { keyValue } from '../../lib/keyValue';
import { readJson, writeJson } from '../../lib/storedJson';
import { readToken, writeToken } from '../../lib/tokenStore';
import { journalOf } from '../account/accountActions';
import { accountSchema, type Account } from './authSlice';

const LAST_ACCOUNT = 'account';
const TO_ERASE = 'erase/';
const SIGN_INS = 'sign-ins';

const readLastAccount = (): Promise<Account | undefined> =>
  readJson(keyValue, LAST_ACCOUNT, accountSchema);

/** The last account to sign in, or a given one, with how it stands. */
export function readSignIn(
  wanted?: Account,
): Promise<{ account: Account; hasToken: boolean } | undefined> {
  return keyValue.exclusively(SIGN_INS, async () => {
    const last = await readLastAccount();
    const account = wanted ?? last;
    if (!account) return undefined;
    const hasToken = (await readToken(account.id)) !== null;
    return hasToken || account.id === last?.id ? { account, hasToken } : undefined;
  });
}

export const onAuthChanged = (listener: () => void): (() => void) =>
  keyValue.onAnnounced(SIGN_INS, listener);

async function change<Result>(work: () => Promise<Result>): Promise<Result> {
  try {
    return await keyValue.exclusively(SIGN_INS, work);
  } finally {
    keyValue.announce(SIGN_INS);
  }
}

export const eraseJournal = async (accountId: string): Promise<void> =>
  (await journalOf(accountId)).erase();

/** Repeats each erasure once, in case a crash cut it short or a late write came after it. */
export function finishErasures(): Promise<void> {
  return keyValue.exclusively(SIGN_INS, async () => {
    for (const key of await keyValue.keysStartingWith(TO_ERASE)) {
      await eraseJournal(key.slice(TO_ERASE.length));
      await keyValue.removeMany([key]);
    }
  });
}

export function rememberSignIn(account: Account, token: string): Promise<void> {
  return change(async () => {
    await writeToken(account.id, token);
    await writeJson(keyValue, LAST_ACCOUNT, account);
  });
}

/** Does nothing when the account has had another token since. */
export function replaceToken(accountId: string, used: string, next: string | null): Promise<void> {
  return change(async () => {
    if ((await readToken(accountId)) === used) await writeToken(accountId, next);
  });
}

/** With `erase`, the journal is marked, so that it goes even if the app ends this moment. */
export function forgetSignIn(accountId: string, { erase }: { erase: boolean }): Promise<void> {
  return change(async () => {
    if (erase) await writeJson(keyValue, TO_ERASE + accountId, true);
    if ((await readLastAccount())?.id === accountId) await keyValue.removeMany([LAST_ACCOUNT]);
    await writeToken(accountId, null);
  });
}
