// Zip files in a browser. A blob that has been through IndexedDB lives on disk, so a download that
// is made of such pieces takes no memory.
import { askForFiles } from '../askForFiles';
import { browserDatabase, keyRangeOf } from '../browserDatabase';
import { logged } from '../log';
import type { Archives } from './archive.types';

const PIECE_BYTES = 4 * 1024 * 1024;

const prefixOf = (accountId: string): string => `${accountId}/backup/`;
let lastAddress = '';

async function removeLast(accountId: string, ifMadeBefore = Infinity): Promise<void> {
  const [database, pieces] = [await browserDatabase(), keyRangeOf(prefixOf(accountId))];
  const first = await database.get('files', pieces);
  if (first && first.modifiedAt < ifMadeBefore) await database.delete('files', pieces);
}

async function throughDisk(key: string, blob: Blob): Promise<Blob | undefined> {
  const database = await browserDatabase();
  await database.put('files', { blob, modifiedAt: Date.now() }, key);
  return (await database.get('files', key))?.blob;
}

export const archives: Archives = {
  removeLast,

  async create(accountId, name) {
    await removeLast(accountId);
    const pieces: Blob[] = [];
    let waiting: Uint8Array<ArrayBuffer>[] = [];
    let waitingBytes = 0;
    return {
      async append(bytes) {
        waiting.push(bytes as Uint8Array<ArrayBuffer>);
        if ((waitingBytes += bytes.length) < PIECE_BYTES) return;
        const piece = new Blob(waiting);
        [waiting, waitingBytes] = [[], 0];
        // A full store is when a backup matters most, so the piece then stays in memory.
        const stored = throughDisk(prefixOf(accountId) + pieces.length, piece);
        pieces.push((await stored.catch(logged('A piece of a backup was not stored'))) ?? piece);
      },
      async handOver() {
        URL.revokeObjectURL(lastAddress);
        lastAddress = URL.createObjectURL(
          new Blob([...pieces, ...waiting], { type: 'application/zip' }),
        );
        Object.assign(document.createElement('a'), { href: lastAddress, download: name }).click();
      },
      discard: () => removeLast(accountId),
    };
  },

  async choose() {
    const [file] = await askForFiles('.zip,application/zip');
    if (!file) return undefined;
    const read = async (offset: number, length: number): Promise<Uint8Array> =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
    return { name: file.name, size: file.size, read, close() {} };
  },
};
