// Single JSON values in a key-value store.
import type { KeyValueStore } from './keyValue.types';

export async function readJson<Value>(
  store: KeyValueStore,
  key: string,
): Promise<Value | undefined> {
  const [json] = await store.getMany([key]);
  return json === null ? undefined : (JSON.parse(json) as Value);
}

/** Writing `undefined` removes the value. */
export function writeJson(store: KeyValueStore, key: string, value: unknown): Promise<void> {
  return value === undefined
    ? store.removeMany([key])
    : store.setMany([[key, JSON.stringify(value)]]);
}
