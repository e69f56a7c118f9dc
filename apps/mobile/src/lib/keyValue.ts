// The key-value store on phones, where one copy of the app runs at a time.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from './keyValue.types';

export const keyValue: KeyValueStore = {
  isShared: false,
  async getMany(keys) {
    if (!keys.length) return [];
    const values = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => values.get(key) ?? null);
  },
  async setMany(pairs) {
    if (pairs.length) await AsyncStorage.multiSet(pairs);
  },
  async removeMany(keys) {
    if (keys.length) await AsyncStorage.multiRemove(keys);
  },
  async keysStartingWith(prefix) {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  },
  exclusively: (_name, work) => work(),
  announce: () => {},
  onAnnounced: () => () => {},
};
