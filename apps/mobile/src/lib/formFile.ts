// A stored image as a part of a form. A phone's FormData takes an address, and reads the file itself.
import type { ImageFiles } from './imageFiles.types';

export async function formFile(files: ImageFiles, name: string): Promise<Blob | null> {
  const uri = await files.uri('images', name);
  return uri ? ({ uri, name, type: 'image/jpeg' } as unknown as Blob) : null;
}
