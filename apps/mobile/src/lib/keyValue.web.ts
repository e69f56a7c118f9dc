// The key-value store in a browser, which all of its tabs share.
import { askToPersist, browserDatabase, databaseEvents, keyRangeOf } from './browserDatabase';
import type { KeyValueStore } from './keyValue.types';

const otherTabs = new BroadcastChannel('mistake-journal');

askToPersist();

export const keyValue: KeyValueStore = {
  isShared: true,
  async getMany(keys) {
    const { store } = (await browserDatabase()).transaction('values');
    return Promise.all(keys.map(async (key) => (await store.get(key)) ?? null));
  },
  async setMany(pairs) {
    const write = (await browserDatabase()).transaction('values', 'readwrite');
    await Promise.all([write.done, ...pairs.map(([key, value]) => write.store.put(value, key))]);
  },
  async removeMany(keys) {
    const write = (await browserDatabase()).transaction('values', 'readwrite');
    await Promise.all([write.done, ...keys.map((key) => write.store.delete(key))]);
  },
  async keysStartingWith(prefix) {
    return (await browserDatabase()).getAllKeys('values', keyRangeOf(prefix));
  },
  exclusively: async (name, work) => navigator.locks.request(name, work),
  announce: (name) => otherTabs.postMessage(name),
  onAnnounced(name, listener) {
    const hear = (event: MessageEvent): void => {
      if (event.data === name) listener();
    };
    otherTabs.addEventListener('message', hear);
    databaseEvents.addEventListener('lost', listener);
    return () => {
      otherTabs.removeEventListener('message', hear);
      databaseEvents.removeEventListener('lost', listener);
    };
  },
};
