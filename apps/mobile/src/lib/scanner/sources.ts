// The full-size photos behind scans, which stay on this device so that a scan can be redone.
import { PhotoError, openWithinLimit, type Photo, type PhotoInput } from '@mistake-journal/scanner';
import { LIMITS } from '@mistake-journal/shared';
import { newImagePath } from '../ids';
import type { ImageFiles } from '../imageFiles.types';
import { openFile } from './openFile';

/** A file in the `sources` folder. Plain data, so a draft can hold it. */
export interface StoredPhoto {
  path: string;
  /** What messages call it. */
  name: string;
}

/** A stored photo that has been read: its upright size and focal length are known. */
export type Source = StoredPhoto & Photo;

/** Copies a photo out of the picker's cache at once, without waiting for the queue. */
export async function storePhoto(files: ImageFiles, input: PhotoInput): Promise<StoredPhoto> {
  await openWithinLimit(openFile, input);
  const path = newImagePath();
  await files.adopt('sources', path, input.uri);
  return { path, name: input.name };
}

export async function inputOf(files: ImageFiles, { path, name }: StoredPhoto): Promise<PhotoInput> {
  const uri = await files.uri('sources', path);
  if (!uri) throw new PhotoError(name, 'unreadable');
  return { uri, name };
}

/** Drops the oldest sources until the rest fit the limit, but none that a draft names. */
export async function trimSources(files: ImageFiles, inDrafts: Iterable<string>): Promise<void> {
  const kept = new Set(inDrafts);
  const sources = await files.list('sources');
  let excess = sources.reduce((sum, { size }) => sum + size, 0) - LIMITS.keptSourceBytes;
  for (const { name, size } of sources.sort((a, b) => a.modifiedAt - b.modifiedAt)) {
    if (excess <= 0) return;
    if (kept.has(name)) continue;
    await files.remove('sources', name);
    excess -= size;
  }
}
