// Image files on phones. Only names are stored elsewhere, because iOS moves the document folder.
import { Directory, File, Paths } from 'expo-file-system';
import type { ImageFiles, ImageFolder } from './imageFiles.types';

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
      return (directory.exists ? directory.list() : [])
        .filter((item) => item instanceof File)
        .map((file) => ({ name: file.name, size: file.size, modifiedAt: file.lastModified ?? 0 }));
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
