// Translates between a journal's entries and the changes that travel to and from the server.
import { LIST_KINDS, type Change, type SyncKind, type SyncRecord } from '@mistake-journal/shared';
import type { Entry, SyncedKind } from '../../storage/kinds';
import type { Transaction } from '../../storage/Transaction';

/** In the order of sending. */
export const SYNC_KINDS: SyncKind[] = ['user', ...LIST_KINDS];

export const shelfOf = (kind: SyncKind): SyncedKind => (kind === 'user' ? 'users' : kind);

export const changeOf = (kind: SyncKind, record: SyncRecord): Change =>
  ({ kind, record }) as Change;

/** This device's copy of the record that `change` is about. */
export function localCopy(
  transaction: Transaction,
  { kind, record }: Change,
): { change: Change; unsynced: boolean } | undefined {
  const entry: Entry<SyncRecord> | undefined = transaction.entry(shelfOf(kind), record.id);
  return entry && { change: changeOf(kind, entry.record), unsynced: entry.unsynced === true };
}

export function putChange(transaction: Transaction, change: Change, unsynced: boolean): void {
  const { kind, record } = change;
  transaction.putEntry(shelfOf(kind), unsynced ? { record, unsynced } : { record });
}
