// The IndexedDB database behind the web's adapters; localStorage would fill at about 5 MB.
import { openDB, type DBSchema, type IDBPDatabase } from 'idb';
import { logged } from './log';

interface Stores extends DBSchema {
  values: { key: string; value: string };
  files: { key: string; value: { blob: Blob; modifiedAt: number } };
}

/** Says `lost` when the browser closes the database under the app, as it does to clear it. */
export const databaseEvents = new EventTarget();

let opening: Promise<IDBPDatabase<Stores>> | undefined;
let wasOpen = false;

const sayLost = (): void => void databaseEvents.dispatchEvent(new Event('lost'));

export function browserDatabase(): Promise<IDBPDatabase<Stores>> {
  opening ??= openDB<Stores>('mistake-journal', 1, {
    upgrade(database) {
      database.createObjectStore('values');
      database.createObjectStore('files');
      // Whoever heard of the closing may have read too early to see it empty.
      if (wasOpen) sayLost();
    },
    terminated() {
      opening = undefined;
      sayLost();
    },
  }).then(
    (database) => {
      wasOpen = true;
      return database;
    },
    (error: unknown) => {
      opening = undefined;
      throw error;
    },
  );
  return opening;
}

export function keyRangeOf(prefix: string): IDBKeyRange {
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}

/** Asks the browser not to evict the journal when the disk runs low. It may decline. */
export function askToPersist(): void {
  navigator.storage?.persist().catch(logged('Lasting storage was not granted'));
}
