// A stored image as a part of a form, in a browser.
import type { ImageFiles } from './imageFiles.types';

export async function formFile(files: ImageFiles, name: string): Promise<Blob | null> {
  const bytes = await files.read('images', name);
  return bytes && new File([bytes as Uint8Array<ArrayBuffer>], name, { type: 'image/jpeg' });
}
