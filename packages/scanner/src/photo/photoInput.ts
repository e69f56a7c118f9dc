// How a photo reaches the scanner.
import { LIMITS } from '@mistake-journal/shared';
import { PhotoError } from './photoError';

/** A photo's address, and the name by which messages call it. */
export interface PhotoInput {
  uri: string;
  name: string;
}

/** The length comes first, so that a file past the limit is never read. */
export interface FileHandle {
  length: number;
  read(): Promise<Uint8Array>;
}
export type OpenFile = (uri: string) => Promise<FileHandle>;

export async function openWithinLimit(open: OpenFile, input: PhotoInput): Promise<FileHandle> {
  const handle = await open(input.uri).catch((error: unknown) => {
    throw new PhotoError(input.name, 'unreadable', error);
  });
  if (handle.length > LIMITS.sourcePhotoBytes) throw new PhotoError(input.name, 'too-many-bytes');
  return handle;
}
