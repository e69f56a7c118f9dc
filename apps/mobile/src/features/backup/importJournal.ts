// Merges a backup into a journal by the sync rule, so importing twice is the same as once.
import { changeOf, imagesNamedBy } from '@mistake-journal/shared';
import type { IncomingFile } from '../../lib/backup/archive.types';
import type { Journal } from '../../storage/Journal';
import { joinTwins } from '../journal/twins';
import { mergeIn, mergeSettings } from '../sync/changes';
import { Backup } from './Backup';
import { paced, type Step, type Watcher } from './pace';

export interface Imported {
  exportedAt: number;
  /** Questions that the Library did not have. */
  added: number;
  /** Questions of the backup that have been deleted here since. */
  stayDeleted: number;
  hasChanged: boolean;
}

/** Reads all of it once, so that a fault is found before anything changes. Gives its images. */
async function check(backup: Backup, step: Step): Promise<string[]> {
  const named = new Set<string>();
  backup.user();
  for (const part of backup.manifest.records) {
    for (const { record } of await backup.records(part))
      imagesNamedBy(record).forEach((path) => named.add(path));
    await step();
  }
  const images = backup.manifest.images.filter((path) => named.has(path));
  for (const path of images) await backup.image(path).then(() => step());
  return images;
}

/** If it is cut short, what has arrived is whole, and importing again brings the rest. */
export async function importJournal(
  journal: Journal,
  file: IncomingFile,
  watcher: Watcher,
): Promise<Imported> {
  const backup = await Backup.open(file);
  const { records, images, exportedAt } = backup.manifest;
  const step = paced(2 * (records.length + images.length), watcher);
  const outcome: Imported = { exportedAt, added: 0, stayDeleted: 0, hasChanged: false };

  // Images go first, so that no question arrives without its own.
  for (const path of await check(backup, step)) {
    if (!(await journal.files.uri('images', path))) {
      await journal.files.write('images', path, await backup.image(path));
      outcome.hasChanged = true;
    }
    await step();
  }

  for (const part of records) {
    const changes = await backup.records(part);
    await journal.transact((transaction) => {
      const isLive = (id: string): boolean => transaction.get('questions', id)?.deleted === false;
      for (const { kind, record } of changes) {
        const wasLive = isLive(record.id);
        if (mergeIn(transaction, changeOf(kind, { ...record, ownerId: journal.accountId })))
          outcome.hasChanged = true;
        if (kind !== 'questions' || record.deleted || wasLive) continue;
        outcome[isLive(record.id) ? 'added' : 'stayDeleted'] += 1;
      }
    });
    await step();
  }

  const user = backup.user();
  if (user?.kind === 'users' && (await mergeSettings(journal, user.record)))
    outcome.hasChanged = true;
  await joinTwins(journal);
  return outcome;
}
