// Session tokens on phones: one for each account, in the system's secure store.
import * as SecureStore from 'expo-secure-store';
import { logged } from './log';

const keyOf = (accountId: string): string => `token.${accountId}`;

/** One that the keystore cannot decrypt, as after a restore to a new phone, is as good as none. */
export async function readToken(accountId: string): Promise<string | null> {
  const reading = SecureStore.getItemAsync(keyOf(accountId));
  return (await reading.catch(logged('The token could not be read'))) ?? null;
}

export function writeToken(accountId: string, token: string | null): Promise<void> {
  const key = keyOf(accountId);
  return token === null ? SecureStore.deleteItemAsync(key) : SecureStore.setItemAsync(key, token);
}
