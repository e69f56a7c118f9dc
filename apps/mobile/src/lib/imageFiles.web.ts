// Image files in a browser: blobs in IndexedDB.
import { browserDatabase, keyRangeOf } from './browserDatabase';
import type { ImageFiles, ImageFolder } from './imageFiles.types';

export function imageFilesOf(accountId: string): ImageFiles {
  const root = `${accountId}/`;
  const keyOf = (folder: ImageFolder, name: string): string => `${root}${folder}/${name}`;
  // Stored blobs stay on disk, so an address for each costs next to no memory.
  const addresses = new Map<string, string>();

  function forget(key: string): void {
    const address = addresses.get(key);
    if (address) URL.revokeObjectURL(address);
    addresses.delete(key);
  }

  async function store(key: string, blob: Blob): Promise<void> {
    await (await browserDatabase()).put('files', { blob, modifiedAt: Date.now() }, key);
    forget(key);
  }

  async function load(key: string): Promise<Blob | undefined> {
    return (await (await browserDatabase()).get('files', key))?.blob;
  }

  return {
    write: (folder, name, bytes) =>
      store(
        keyOf(folder, name),
        new Blob([bytes as Uint8Array<ArrayBuffer>], { type: 'image/jpeg' }),
      ),
    adopt: async (folder, name, uri) => store(keyOf(folder, name), await (await fetch(uri)).blob()),
    async read(folder, name) {
      const blob = await load(keyOf(folder, name));
      return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
    },
    async uri(folder, name) {
      const key = keyOf(folder, name);
      const blob = await load(key);
      if (!blob) forget(key);
      else if (!addresses.has(key)) addresses.set(key, URL.createObjectURL(blob));
      return addresses.get(key) ?? null;
    },
    async list(folder) {
      const prefix = keyOf(folder, '');
      const { store: files } = (await browserDatabase()).transaction('files');
      const range = keyRangeOf(prefix);
      const [keys, values] = await Promise.all([files.getAllKeys(range), files.getAll(range)]);
      return values.map(({ blob, modifiedAt }, index) => ({
        name: keys[index].slice(prefix.length),
        size: blob.size,
        modifiedAt,
      }));
    },
    async remove(folder, name) {
      await (await browserDatabase()).delete('files', keyOf(folder, name));
      forget(keyOf(folder, name));
    },
    async removeAll() {
      await (await browserDatabase()).delete('files', keyRangeOf(root));
      [...addresses.keys()].forEach(forget);
    },
  };
}
