// Which stored format a journal is in, and its migration from format 1.
import { inFormat2, STORED_FORMAT, SYNC_KINDS, type SyncRecord } from '@mistake-journal/shared';
import { z } from 'zod';
import type { KeyValueStore } from '../lib/keyValue.types';
import { log } from '../lib/log';
import { readJson, writeJson } from '../lib/storedJson';
import type { Entry, Kind, Records } from './kinds';
import type { Transaction } from './Transaction';

interface FormatKey {
  store: KeyValueStore;
  key: string;
}

interface Migrated {
  entries<K extends Kind>(kind: K): Entry<Records[K]>[];
  transact(change: (transaction: Transaction) => void): Promise<void>;
}

/** Resolves with whether the journal needs migrating. */
export async function checkFormat({ store, key }: FormatKey): Promise<boolean> {
  const format = await readJson(store, key, z.number());
  if (format === undefined) await writeJson(store, key, STORED_FORMAT);
  else if (format > STORED_FORMAT) {
    throw new Error('This journal was saved by a newer version of the app. Update the app.');
  }
  return format !== undefined && format < STORED_FORMAT;
}

/** It can be repeated, and the journal works without it, so a full disk only puts it off. */
export async function migrate(journal: Migrated, { store, key }: FormatKey): Promise<void> {
  try {
    await journal.transact((transaction) => {
      for (const kind of SYNC_KINDS) {
        for (const entry of journal.entries(kind)) {
          const record = inFormat2<SyncRecord>(entry.record);
          // Storing a question also replays its schedule by this format's rules.
          if (record !== entry.record || kind === 'questions') {
            transaction.putEntry(kind, { ...entry, record });
          }
        }
      }
    });
    await writeJson(store, key, STORED_FORMAT);
  } catch (error) {
    log.warn('The journal was not migrated', error);
  }
}
