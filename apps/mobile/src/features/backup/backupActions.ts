// Export and Import as the learner starts them. Each resolves with the sentence that reports it.
import { counted } from '@mistake-journal/shared';
import { format } from 'date-fns/format';
import type { IncomingFile } from '../../lib/backup/archive.types';
import { archives } from '../../lib/backup/archives';
import { logged } from '../../lib/log';
import type { OpenAccount } from '../account/OpenAccount';
import { exportJournal } from './exportJournal';
import { importJournal } from './importJournal';
import { noteBackup } from './lastBackup';
import type { Watcher } from './pace';

export interface Report {
  message: string;
  isIncomplete?: boolean;
}

export async function exportBackup(
  { id, journal, sync }: OpenAccount,
  watcher: Watcher,
): Promise<Report> {
  const now = Date.now();
  const file = await archives.create(id, `Mistake Journal ${format(now, 'yyyy-MM-dd')}.zip`);
  const download = sync && ((path: string): Promise<Uint8Array | null> => sync.downloadImage(path));
  const { questions, missingImages } = await exportJournal(journal, file, {
    ...watcher,
    download,
    now,
  }).catch(async (error: unknown) => {
    await file.discard().catch(logged('An unfinished backup was left'));
    throw error;
  });
  await file.handOver();
  await noteBackup(journal, { exportedAt: now }).catch(logged('The date of a backup was not kept'));

  const gaps = [
    missingImages > 0 &&
      `${counted(missingImages, 'image')} had not reached this device. Let it sync, then export again.`,
    journal.isDamaged() &&
      'Part of the journal could not be read on this device, and is not in it.',
  ].filter(Boolean);
  return {
    message: [`Exported ${counted(questions, 'question')}.`, ...gaps].join(' '),
    isIncomplete: gaps.length > 0,
  };
}

export async function importBackup(
  { journal }: OpenAccount,
  file: IncomingFile,
  watcher: Watcher,
): Promise<Report> {
  const wasEmpty = journal.entries('questions').length === 0;
  const { added, stayDeleted, hasChanged, exportedAt } = await importJournal(
    journal,
    file,
    watcher,
  ).finally(() => file.close());
  if (wasEmpty) await noteBackup(journal, { exportedAt });

  const without = hasChanged
    ? 'Imported. No question was new.'
    : 'Your journal already has everything in this backup.';
  const deleted = stayDeleted
    ? ` ${counted(stayDeleted, 'question')} that you deleted since stayed deleted.`
    : '';
  return { message: (added ? `Imported ${counted(added, 'question')}.` : without) + deleted };
}
