// Removes image files that neither a question nor a draft names.
import { DAY, imagesInUse } from '@mistake-journal/shared';
import type { ImageFolder } from '../../lib/imageFiles.types';
import type { Journal } from '../../lib/journal/Journal';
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

export async function removeUnused(journal: Journal, names: ReadonlySet<string>): Promise<void> {
  // An unreadable record may name any file.
  if (names.size === 0 || journal.isDamaged()) return;
  const used = await filesInUse(journal);
  for (const name of names) {
    if (used.has(name)) continue;
    for (const folder of FOLDERS) await journal.files.remove(folder, name);
  }
}

/** Finds what a crash left behind. Newer files may belong to work under way in another tab. */
export async function sweepFiles(journal: Journal, now: number): Promise<void> {
  const files = await Promise.all(FOLDERS.map((folder) => journal.files.list(folder)));
  const old = files.flat().filter(({ modifiedAt }) => modifiedAt < now - DAY);
  await removeUnused(journal, new Set(old.map(({ name }) => name)));
}
