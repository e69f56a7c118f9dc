// A phone's storage, in memory. As on iOS, writing several values is not atomic.
import type { ImageFiles, ImageFolder } from '../../../apps/mobile/src/lib/imageFiles.types';
import type { KeyValueStore } from '../../../apps/mobile/src/lib/keyValue.types';

export class Disk {
  readonly values = new Map<string, string>();
  readonly files = new Map<string, Uint8Array>();
  /** How many more writes succeed, before the power goes or the disk is full. */
  writesLeft = Infinity;
  private runs = 0;

  /** For one run of the app. Whatever an earlier run still has under way can no longer write. */
  mount(accountId: string): { store: KeyValueStore; files: ImageFiles } {
    const run = (this.runs += 1);
    const write = (change: () => unknown): void => {
      if (run !== this.runs || this.writesLeft <= 0) throw new Error('ENOSPC');
      this.writesLeft -= 1;
      change();
    };
    const keyOf = (folder: ImageFolder, name = ''): string => `${accountId}/${folder}/${name}`;
    const under = (map: Map<string, unknown>, prefix: string): string[] =>
      [...map.keys()].filter((key) => key.startsWith(prefix));
    return {
      store: {
        isShared: false,
        getMany: async (keys) => keys.map((key) => this.values.get(key) ?? null),
        setMany: async (pairs) => pairs.forEach((pair) => write(() => this.values.set(...pair))),
        removeMany: async (keys) => keys.forEach((key) => write(() => this.values.delete(key))),
        keysStartingWith: async (prefix) => under(this.values, prefix),
        exclusively: (_name, work) => work(),
        announce: () => {},
        onAnnounced: () => () => {},
      },
      files: {
        write: async (folder, name, bytes) =>
          write(() => this.files.set(keyOf(folder, name), bytes)),
        adopt: () => Promise.reject(new Error('Sync adopts no file.')),
        read: async (folder, name) => this.files.get(keyOf(folder, name)) ?? null,
        uri: async (folder, name) => (this.files.has(keyOf(folder, name)) ? name : null),
        list: async (folder) =>
          under(this.files, keyOf(folder)).map((key) => ({
            name: key.slice(keyOf(folder).length),
            size: this.files.get(key)!.length,
            modifiedAt: 0,
          })),
        remove: async (folder, name) => write(() => this.files.delete(keyOf(folder, name))),
        removeAll: async () =>
          under(this.files, `${accountId}/`).forEach((key) => write(() => this.files.delete(key))),
      },
    };
  }
}
