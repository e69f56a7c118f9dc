// Image files on phones. Only names are stored elsewhere, because iOS moves the document folder.
import { Directory, File, Paths } from 'expo-file-system';
import { getInfoAsync, readDirectoryAsync } from 'expo-file-system/legacy';
import pLimit from 'p-limit';
import type { ImageFiles, ImageFolder, StoredFile } from './imageFiles.types';

const LOOK_UPS_AT_ONCE = 8;

/** Only the older functions list and measure files off the JS thread. */
async function filesIn({ uri }: Directory): Promise<StoredFile[]> {
  const lookUp = async (name: string): Promise<StoredFile[]> => {
    const info = await getInfoAsync(`${uri.replace(/\/$/, '')}/${name}`);
    return info.exists ? [{ name, size: info.size, modifiedAt: info.modificationTime * 1000 }] : [];
  };
  return (await pLimit(LOOK_UPS_AT_ONCE).map(await readDirectoryAsync(uri), lookUp)).flat();
}

export function imageFilesOf(accountId: string): ImageFiles {
  const root = new Directory(Paths.document, 'journals', accountId);
  const fileAt = (folder: ImageFolder, name: string): File => new File(root, folder, name);

  // A file gets its real name only once it is whole, so a crash cannot leave half an image.
  async function store(target: File, fill: (partial: File) => void | Promise<void>): Promise<void> {
    const staging = new Directory(root, 'partial');
    for (const directory of [staging, target.parentDirectory]) {
      directory.create({ intermediates: true, idempotent: true });
    }
    const partial = (): File => new File(staging, target.name);
    try {
      await fill(partial());
      await partial().move(target, { overwrite: true });
    } finally {
      if (partial().exists) partial().delete();
    }
  }

  return {
    write: (folder, name, bytes) => store(fileAt(folder, name), (partial) => partial.write(bytes)),
    adopt: (folder, name, uri) =>
      store(fileAt(folder, name), (partial) => new File(uri).copy(partial, { overwrite: true })),
    async read(folder, name) {
      const file = fileAt(folder, name);
      return file.exists ? file.bytes() : null;
    },
    async uri(folder, name) {
      const file = fileAt(folder, name);
      return file.exists ? file.uri : null;
    },
    async list(folder) {
      const directory = new Directory(root, folder);
      return directory.exists ? filesIn(directory) : [];
    },
    async remove(folder, name) {
      const file = fileAt(folder, name);
      if (file.exists) file.delete();
    },
    async removeAll() {
      if (root.exists) root.delete();
    },
  };
}
