// Translates between a journal's entries and the changes that travel to and from the server.
import { changeOf, type Change } from '@mistake-journal/shared';
import type { Transaction } from '../../storage/Transaction';

/** This device's copy of the record that `change` is about. */
export function localCopy(
  transaction: Transaction,
  { kind, record }: Change,
): { change: Change; unsynced: boolean } | undefined {
  const entry = transaction.entry(kind, record.id);
  return entry && { change: changeOf(kind, entry.record), unsynced: entry.unsynced === true };
}

export function putChange(transaction: Transaction, change: Change, unsynced: boolean): void {
  const { kind, record } = change;
  transaction.putEntry(kind, unsynced ? { record, unsynced } : { record });
}
