// The real scanner, reading photos from memory.
import { createNodeHost } from '../src/cli/nodeHost';
import { createScanner, type Scanner } from '../src/engine';
import type { PhotoInput } from '../src/photo/photoInput';

export async function scannerInMemory(): Promise<{
  scanner: Scanner;
  inputOf(bytes: Uint8Array): PhotoInput;
}> {
  const files: Uint8Array[] = [];
  const open = async (uri: string) => {
    const bytes = files[Number(uri)];
    return { length: bytes.length, read: async () => Buffer.from(bytes) };
  };
  return {
    scanner: createScanner({ ...(await createNodeHost()), open }),
    inputOf: (bytes) => ({ uri: String(files.push(bytes) - 1), name: `photo-${files.length}` }),
  };
}
