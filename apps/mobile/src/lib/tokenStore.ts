// Session tokens on phones: one for each account, in the system's secure store.
import * as SecureStore from 'expo-secure-store';

const keyOf = (accountId: string): string => `token.${accountId}`;

export function readToken(accountId: string): Promise<string | null> {
  return SecureStore.getItemAsync(keyOf(accountId));
}

export function writeToken(accountId: string, token: string | null): Promise<void> {
  const key = keyOf(accountId);
  return token === null ? SecureStore.deleteItemAsync(key) : SecureStore.setItemAsync(key, token);
}
