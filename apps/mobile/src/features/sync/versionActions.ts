// What a learner can do with a text that lost to a later edit.
import { discardVersion, keepVersionAgain, swapVersion } from '@mistake-journal/shared';
import type { KeptVersion } from '@mistake-journal/shared';
import type { Journal } from '../../storage/Journal';

export interface VersionOf {
  kind: 'questions' | 'reviewLogs';
  id: string;
  version: KeptVersion;
}

/** What it replaces is kept in its place. */
export function restoreOtherVersion(
  journal: Journal,
  { kind, id, version }: VersionOf,
): Promise<void> {
  return journal.transact((transaction) => {
    const before = transaction.get(kind, id);
    if (!before?.keptVersions?.some((kept) => kept.id === version.id)) return;
    transaction.save(kind, { ...version.content, id });
    transaction.amend(kind, id, (edited) => swapVersion(edited, before, version));
  });
}

/** Resolves with the way to undo it. */
export async function discardOtherVersion(
  journal: Journal,
  { kind, id, version }: VersionOf,
): Promise<() => Promise<void>> {
  const apply = (change: typeof discardVersion): Promise<void> =>
    journal.transact((transaction) =>
      transaction.amend(kind, id, (record) => change(record, version)),
    );
  await apply(discardVersion);
  return () => apply(keepVersionAgain);
}
