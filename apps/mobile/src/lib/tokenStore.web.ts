// Session tokens in a browser, which has no secure store: one for each account.
import { z } from 'zod';
import { keyValue } from './keyValue';
import { readJson, writeJson } from './storedJson';

const keyOf = (accountId: string): string => `token/${accountId}`;

export async function readToken(accountId: string): Promise<string | null> {
  return (await readJson(keyValue, keyOf(accountId), z.string())) ?? null;
}

export function writeToken(accountId: string, token: string | null): Promise<void> {
  return writeJson(keyValue, keyOf(accountId), token ?? undefined);
}
