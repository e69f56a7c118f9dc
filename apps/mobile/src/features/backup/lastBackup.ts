// When this device last exported its journal, and whether another export is overdue.
import { DAY, type Question } from '@mistake-journal/shared';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { z } from 'zod';
import { logged } from '../../lib/log';
import { watched } from '../../lib/watched';
import type { Journal } from '../../storage/Journal';
import { useAccount } from '../account/useAccount';

const NOTE = 'backup';
const MENTION_AFTER = 30 * DAY;

const schema = z.object({
  exportedAt: z.number().optional(),
  /** When the learner last answered Today's mention with "Not now". */
  putOffAt: z.number().optional(),
});
export type LastBackup = z.infer<typeof schema>;

const latestNote = watched<LastBackup>();

export async function noteBackup(journal: Journal, fields: LastBackup): Promise<void> {
  await journal.updateNote(NOTE, schema, (note) => ({ ...note, ...fields }));
  latestNote.set(fields);
}

/** Undefined until it has been read. */
export function useLastBackup(): LastBackup | undefined {
  const { journal } = useAccount();
  const [last, setLast] = useState<LastBackup>();
  useFocusEffect(
    useCallback(() => {
      const read = (): void =>
        void journal
          .readNote(NOTE, schema)
          .then((note = {}) => setLast(note), logged('The date of a backup was not read'));
      read();
      return latestNote.subscribe(read);
    }, [journal]),
  );
  return last;
}

/** There is work that no export holds, and 30 days have passed without one. */
export function isBackupOverdue(
  questions: readonly Question[],
  last: LastBackup,
  now: number,
): boolean {
  const { exportedAt = 0, putOffAt = 0 } = last;
  const begunAt = questions.reduce((first, { createdAt }) => Math.min(first, createdAt), now);
  if (now - Math.max(begunAt, exportedAt, putOffAt) < MENTION_AFTER) return false;
  return questions.some(
    ({ updatedAt, srs }) => Math.max(updatedAt, srs.lastReviewedAt ?? 0) > exportedAt,
  );
}
