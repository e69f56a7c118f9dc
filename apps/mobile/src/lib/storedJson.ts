// Single JSON values in a key-value store.
import type { z } from 'zod';
import type { KeyValueStore } from './keyValue.types';

export async function readJson<Value>(
  store: KeyValueStore,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  const [json] = await store.getMany([key]);
  return json === null ? undefined : schema.parse(JSON.parse(json));
}

/** Writing `undefined` removes the value. */
export function writeJson(store: KeyValueStore, key: string, value: unknown): Promise<void> {
  return value === undefined
    ? store.removeMany([key])
    : store.setMany([[key, JSON.stringify(value)]]);
}
