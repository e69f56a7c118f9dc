// Removes image files that neither a question nor a draft names.
import { DAY, imagesNamedBy } from '@mistake-journal/shared';
import { trimSources } from '../../lib/scanner';
import type { Journal } from '../../storage/Journal';
import { filesOfDrafts } from './keptDrafts';

/** Also brings the source photos back under their limit. */
export async function removeUnused(journal: Journal, names: readonly string[]): Promise<void> {
  // An unreadable record may name any file.
  if (names.length === 0 || journal.isDamaged()) return;
  const used = await filesOfDrafts(journal);
  await journal.catchUp();
  for (const { record } of journal.entries('questions')) {
    // A deleted question's images stay until it is wiped.
    for (const path of [record, ...journal.logsOf(record.id)].flatMap(imagesNamedBy))
      used.add(path);
    record.imageInfo?.forEach(({ source }) => source && used.add(source));
  }
  for (const name of names.filter((candidate) => !used.has(candidate))) {
    for (const folder of ['images', 'sources'] as const) await journal.files.remove(folder, name);
  }
  await trimSources(journal.files, await filesOfDrafts(journal));
}

/** Source photos of wiped questions or left by a crash. Newer ones may be in use in another tab. */
export async function sweepSources(journal: Journal, now: number): Promise<void> {
  const sources = await journal.files.list('sources');
  const old = sources.flatMap(({ name, modifiedAt }) => (modifiedAt < now - DAY ? name : []));
  await removeUnused(journal, old);
}
