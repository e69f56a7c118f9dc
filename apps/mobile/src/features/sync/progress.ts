// How far a journal has got with its server, kept in one note.
import type { Receipted } from '@mistake-journal/shared';
import type { Journal } from '../../storage/Journal';

export const PROGRESS_NOTE = 'sync';

export interface Progress {
  cursor: number;
  /** The server's writes that this journal relies on, and has yet to show to it. */
  receipts: string[];
  /** What to add to this device's clock to get the server's. */
  clockOffset: number;
  /** How many unreadable buckets have been fetched again. */
  mendedBuckets: number;
}

const AT_THE_START: Progress = { cursor: 0, receipts: [], clockOffset: 0, mendedBuckets: 0 };

export async function readProgress(journal: Journal): Promise<Progress> {
  return (await journal.readNote<Progress>(PROGRESS_NOTE)) ?? AT_THE_START;
}

export function updateProgress(
  journal: Journal,
  update: (progress: Progress) => Partial<Progress>,
): Promise<void> {
  return journal.updateNote<Progress>(PROGRESS_NOTE, (progress = AT_THE_START) => ({
    ...progress,
    ...update(progress),
  }));
}

/**
 * Call it before noting that the server has something, so that a crash cannot leave that belief
 * unchecked. A newer receipt stands in for those that the server has just vouched for.
 */
export async function keepReceipt(
  journal: Journal,
  { receipt }: Partial<Receipted>,
  vouchedFor: string[] = [],
): Promise<void> {
  await updateProgress(journal, ({ receipts }) => {
    const open = receipts.filter((kept) => kept !== receipt && !vouchedFor.includes(kept));
    return { receipts: receipt ? [...open, receipt] : open };
  });
}
