// How far a journal has got with its server, kept in one note.
import type { Receipted } from '@mistake-journal/shared';
import { z } from 'zod';
import type { Journal } from '../../storage/Journal';

export const PROGRESS_NOTE = 'sync';
/** A clock that is this close to the server's counts as right. */
export const CLOCK_TOLERANCE_MS = 5000;

const progressSchema = z.object({
  cursor: z.number(),
  /** The server's writes that this journal relies on, and has yet to show to it. */
  receipts: z.string().array(),
  /** What to add to this device's clock to get the server's. */
  clockOffset: z.number(),
  /** How many unreadable buckets have been fetched again. */
  mendedBuckets: z.number(),
});
export type Progress = z.infer<typeof progressSchema>;

const AT_THE_START: Progress = { cursor: 0, receipts: [], clockOffset: 0, mendedBuckets: 0 };

export async function readProgress(journal: Journal): Promise<Progress> {
  return (await journal.readNote(PROGRESS_NOTE, progressSchema)) ?? AT_THE_START;
}

export function updateProgress(
  journal: Journal,
  update: (progress: Progress) => Partial<Progress>,
): Promise<void> {
  return journal.updateNote(PROGRESS_NOTE, progressSchema, (progress = AT_THE_START) => ({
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
