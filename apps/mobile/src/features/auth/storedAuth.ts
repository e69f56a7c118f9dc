// What the device remembers of sessions between starts. Browser tabs share it, and take turns.
import { newId } from '../../lib/ids';
import { journalWitness } from '../../lib/journalWitness';
import { archives } from '../../lib/backup/archives';
import { keyValue } from '../../lib/keyValue';
import { readJson, writeJson } from '../../lib/storedJson';
import { readToken, writeToken } from '../../lib/tokenStore';
import { journalOf } from '../account/accountActions';
import { accountSchema, type Account } from './authSlice';

const LAST_ACCOUNT = 'account';
const DEVICE_ACCOUNT = 'device-account';
/** Under it, the accounts that were signed out of or switched from. */
const LEFT = 'left/';
const JOURNAL_FORMAT_KEY = /^journal\/([^/]+)\/format$/;
const TO_ERASE = 'erase/';
const SIGN_INS = 'sign-ins';

const readAccount = (key: string): Promise<Account | undefined> =>
  readJson(keyValue, key, accountSchema);

/** A given account, or the last to sign in, or else the device's own, with how it stands. */
export function readSignIn(
  wanted?: Account,
): Promise<{ account: Account; hasToken: boolean } | undefined> {
  return keyValue.exclusively(SIGN_INS, async () => {
    const [last, own] = await Promise.all([LAST_ACCOUNT, DEVICE_ACCOUNT].map(readAccount));
    const account = wanted ?? last ?? own;
    if (!account) return undefined;
    const hasToken = (await readToken(account.id)) !== null;
    return hasToken || [last?.id, own?.id].includes(account.id) ? { account, hasToken } : undefined;
  });
}

/** The accounts whose journal is here and does not sync, each with its server where that is known. */
export function dormantAccounts(): Promise<Account[]> {
  return keyValue.exclusively(SIGN_INS, async () => {
    const [last, own] = await Promise.all([LAST_ACCOUNT, DEVICE_ACCOUNT].map(readAccount));
    const keys = await keyValue.keysStartingWith('journal/');
    const accounts: Account[] = [];
    for (const id of keys.flatMap((key) => JOURNAL_FORMAT_KEY.exec(key)?.[1] ?? [])) {
      if (id === own?.id || (id === last?.id && (await readToken(id)) !== null)) continue;
      accounts.push(id === last?.id ? last : ((await readAccount(LEFT + id)) ?? { id }));
    }
    return accounts;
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

export async function eraseJournal(accountId: string): Promise<void> {
  await (await journalOf(accountId)).erase();
  await archives.removeLast(accountId);
}

/** Repeats each erasure once, in case a crash cut it short or a late write came after it. */
export function finishErasures(): Promise<void> {
  return keyValue.exclusively(SIGN_INS, async () => {
    for (const key of await keyValue.keysStartingWith(TO_ERASE)) {
      await eraseJournal(key.slice(TO_ERASE.length));
      await keyValue.removeMany([key]);
    }
  });
}

/** The account of the journal that has no server, made at first need. */
export function deviceAccount(): Promise<Account> {
  return change(async () => {
    const account = (await readAccount(DEVICE_ACCOUNT)) ?? { id: newId() };
    await writeJson(keyValue, DEVICE_ACCOUNT, account);
    return account;
  });
}

export function rememberSignIn(account: Account, token: string): Promise<void> {
  return change(async () => {
    const last = await readAccount(LAST_ACCOUNT);
    if (last) await writeJson(keyValue, LEFT + last.id, last);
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
export function forgetSignIn(account: Account, { erase }: { erase: boolean }): Promise<void> {
  return change(async () => {
    const { id } = account;
    journalWitness.write(undefined);
    if (erase) await writeJson(keyValue, TO_ERASE + id, true);
    await writeJson(keyValue, LEFT + id, erase ? undefined : account);
    for (const key of [LAST_ACCOUNT, DEVICE_ACCOUNT]) {
      if ((await readAccount(key))?.id === id) await keyValue.removeMany([key]);
    }
    await writeToken(id, null);
  });
}
