// Deleted questions that can still be restored, and the wipe that ends that.
import { changeOf, DAY, imagesNamedBy, isDueForWiping, LIST_KINDS } from '@mistake-journal/shared';
import { wipe, wipeTimeOf, type Change, type Question } from '@mistake-journal/shared';
import { createSelector } from '@reduxjs/toolkit';
import type { Journal } from '../../storage/Journal';
import type { State } from '../../store/hooks';
import { removeUnused } from '../drafts/unusedFiles';
import { readProgress } from '../sync/progress';

/** The latest first. */
export const selectRestorable = createSelector(
  [(state: State) => state.journal.questions.rows, (_state: State, now: number) => now],
  (rows, now): Question[] =>
    rows
      .filter((question) => daysLeft(question, now) > 0)
      .sort((a, b) => b.updatedAt - a.updatedAt),
);

export function daysLeft(question: Question, now: number): number {
  return Math.ceil(((wipeTimeOf(question) ?? 0) - Math.max(now, question.updatedAt)) / DAY);
}

/** A journal that has a server leaves this to it, as a device's clock may be wrong. */
export async function wipeOldTombstones(journal: Journal): Promise<void> {
  if ((await readProgress(journal)).cursor > 0) return;
  const wiped = await journal.transact((transaction) => {
    const due = LIST_KINDS.flatMap((kind) =>
      journal
        .entries(kind)
        .filter(({ record }) => isDueForWiping(record, transaction.now))
        .map(({ record }) => changeOf(kind, record)),
    );
    const logs = due.flatMap(({ record }) => transaction.logsOf(record.id));
    const changes = [...due, ...logs.map((record): Change => ({ kind: 'reviewLogs', record }))];
    for (const change of changes)
      transaction.amend(change.kind, change.record.id, () => wipe(change).record);
    return changes;
  });
  await removeUnused(
    journal,
    wiped.flatMap(({ record }) => imagesNamedBy(record)),
  );
}
