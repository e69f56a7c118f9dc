// Removes image files that neither a question nor a draft names.
import { DAY, imagesNamedBy } from '@mistake-journal/shared';
import { z } from 'zod';
import type { ImageFolder } from '../../lib/imageFiles.types';
import { trimSources } from '../../lib/scanner';
import type { Journal } from '../../storage/Journal';
import { filesOfDrafts } from './keptDrafts';

const STRAYS_NOTE = 'stray-images';

async function unusedAmong(journal: Journal, names: readonly string[]): Promise<string[]> {
  // An unreadable record may name any file.
  if (names.length === 0 || journal.isDamaged()) return [];
  const used = await filesOfDrafts(journal);
  await journal.catchUp();
  for (const { record } of journal.entries('questions')) {
    // A deleted question's images stay until it is wiped.
    for (const path of [record, ...journal.logsOf(record.id)].flatMap(imagesNamedBy))
      used.add(path);
    record.imageInfo?.forEach(({ source }) => source && used.add(source));
  }
  return names.filter((name) => !used.has(name));
}

/** Also brings the source photos back under their limit. */
export async function removeUnused(journal: Journal, names: readonly string[]): Promise<void> {
  if (names.length === 0 || journal.isDamaged()) return;
  for (const name of await unusedAmong(journal, names)) {
    for (const folder of ['images', 'sources'] as const) await journal.files.remove(folder, name);
  }
  await trimSources(journal.files, await filesOfDrafts(journal));
}

async function oldFiles(journal: Journal, folder: ImageFolder, now: number): Promise<string[]> {
  const files = await journal.files.list(folder);
  return files.flatMap(({ name, modifiedAt }) => (modifiedAt < now - DAY ? name : []));
}

/** Source photos of wiped questions or left by a crash. Newer ones may be in use in another tab. */
export async function sweepSources(journal: Journal, now: number): Promise<void> {
  await removeUnused(journal, await oldFiles(journal, 'sources', now));
}

/**
 * Replaced images, for a journal that has no sync to clear them. One goes only when the sweep
 * before found it unused too, so that it outlasts an Undo.
 */
export async function sweepImages(journal: Journal, now: number): Promise<void> {
  await removeUnused(journal, (await journal.readNote(STRAYS_NOTE, z.string().array())) ?? []);
  const strays = await unusedAmong(journal, await oldFiles(journal, 'images', now));
  await journal.writeNote(STRAYS_NOTE, strays);
}
