// Removes image files that neither a question nor a draft names.
import { DAY, imagesInUse } from '@mistake-journal/shared';
import type { ImageFolder } from '../../lib/imageFiles.types';
import type { Journal } from '../../storage/Journal';
import { trimSources } from '../../lib/scanner';
import { filesOfDraft } from './draft';
import { keptDrafts } from './keptDrafts';

const FOLDERS: ImageFolder[] = ['images', 'sources'];

async function filesOfDrafts(journal: Journal): Promise<string[]> {
  return (await keptDrafts(journal)).flatMap(({ draft }) => filesOfDraft(draft));
}

/** A deleted question's images stay for its undo; sync removes them. */
async function filesInUse(journal: Journal): Promise<Set<string>> {
  const used = new Set(await filesOfDrafts(journal));
  // An empty transaction first reads what other tabs have saved.
  await journal.transact(() => {});
  for (const { record } of journal.entries('questions')) {
    for (const path of imagesInUse({ ...record, deleted: false })) used.add(path);
    if (!record.deleted) record.imageInfo?.forEach(({ source }) => source && used.add(source));
  }
  return used;
}

/** Also brings the source photos back under their limit. */
export async function removeUnused(journal: Journal, names: readonly string[]): Promise<void> {
  // An unreadable record may name any file.
  if (names.length === 0 || journal.isDamaged()) return;
  const used = await filesInUse(journal);
  for (const name of names.filter((candidate) => !used.has(candidate))) {
    for (const folder of FOLDERS) await journal.files.remove(folder, name);
  }
  await trimSources(journal.files, await filesOfDrafts(journal));
}

/** Source photos of deleted questions or left by a crash. Newer ones may be in use in another tab. */
export async function sweepSources(journal: Journal, now: number): Promise<void> {
  const sources = await journal.files.list('sources');
  const old = sources.filter(({ modifiedAt }) => modifiedAt < now - DAY);
  await removeUnused(
    journal,
    old.map(({ name }) => name),
  );
}
