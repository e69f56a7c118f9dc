// Zip files on a phone: written to the cache for the Share sheet, and read where they were picked.
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Archives } from './archive.types';

const ZIP = 'application/zip';
// Android's file providers disagree about what a zip is.
const ZIP_TYPES = [ZIP, 'application/x-zip-compressed', 'application/octet-stream'];

const folderOf = (accountId: string): Directory => new Directory(Paths.cache, 'backups', accountId);

async function removeLast(accountId: string, ifMadeBefore = Infinity): Promise<void> {
  const files = folderOf(accountId).exists ? folderOf(accountId).list() : [];
  for (const file of files) {
    if (file instanceof File && (file.lastModified ?? 0) < ifMadeBefore) file.delete();
  }
}

export const archives: Archives = {
  removeLast,

  async create(accountId, name) {
    await removeLast(accountId);
    folderOf(accountId).create({ intermediates: true, idempotent: true });
    const file = new File(folderOf(accountId), name);
    file.create();
    const handle = file.open(FileMode.WriteOnly);
    return {
      append: async (bytes) => handle.writeBytes(bytes),
      async handOver() {
        handle.close();
        await shareAsync(file.uri, { mimeType: ZIP, UTI: 'public.zip-archive', dialogTitle: name });
      },
      async discard() {
        handle.close();
        await removeLast(accountId);
      },
    };
  },

  async choose() {
    const { result: file } = await File.pickFileAsync({ mimeTypes: ZIP_TYPES });
    if (!file) return undefined;
    const handle = file.open(FileMode.ReadOnly);
    return {
      name: file.name,
      size: handle.size ?? file.size,
      async read(offset, length) {
        handle.offset = offset;
        return length ? handle.readBytes(length) : new Uint8Array();
      },
      close: () => handle.close(),
    };
  },
};
