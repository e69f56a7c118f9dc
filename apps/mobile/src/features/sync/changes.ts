// Translates between a journal's entries and the changes that travel to and from the server.
import {
  changeOf,
  mergeChanges,
  sayTheSame,
  type Change,
  type User,
} from '@mistake-journal/shared';
import type { Journal } from '../../storage/Journal';
import type { Transaction } from '../../storage/Transaction';

/** This device's copy of the record that `change` is about. */
export function localCopy(
  transaction: Transaction,
  { kind, record }: Change,
): { change: Change; unsynced: boolean } | undefined {
  const entry = transaction.entry(kind, record.id);
  return entry && { change: changeOf(kind, entry.record), unsynced: entry.unsynced === true };
}

/** The server has this copy. */
export function putSynced(transaction: Transaction, { kind, record }: Change): void {
  transaction.putEntry(kind, { record });
}

/** Replaces a copy that is queued, and leaves it in the queue. */
export function putQueued(transaction: Transaction, { kind, record }: Change): void {
  transaction.putEntry(kind, { ...transaction.entry(kind, record.id), record });
}

/** Merges a record from another journal into this one. Says whether that changed anything. */
export function mergeIn(transaction: Transaction, change: Change): boolean {
  const here = localCopy(transaction, change)?.change;
  const merged = here ? mergeChanges(here, change) : change;
  if (here && sayTheSame(here, merged)) return false;
  transaction.putEntry(merged.kind, { record: merged.record, unsynced: true });
  return true;
}

/** The same for another journal's settings. Who and where the learner is stays as it is here. */
export function mergeSettings(journal: Journal, other: User): Promise<boolean> {
  return journal.transact((transaction) => {
    const own = transaction.get('users', journal.accountId);
    if (!own) return false;
    const { id, createdAt, displayName, timezone, pushId } = own;
    const record = { ...other, id, createdAt, displayName, timezone, pushId };
    return mergeIn(transaction, { kind: 'users', record });
  });
}
