// Looks into, and fills up, a browser's storage.
import type { Page } from '@playwright/test';

/** The stored image files, as "folder/name". */
export function storedFiles(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const done = <Value>(request: IDBRequest<Value>) =>
      new Promise<Value>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('mistake-journal'));
    const keys = await done(database.transaction('files').objectStore('files').getAllKeys());
    database.close();
    return keys.map((key) => String(key).split('/').slice(1).join('/')).sort();
  });
}

/** Makes every write fail as on a full disk, until the returned function is called. */
export async function fillDisk(page: Page): Promise<() => Promise<void>> {
  const restore = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('There is no room.', 'QuotaExceededError');
    };
    return () => void (IDBObjectStore.prototype.put = put);
  });
  return () => restore.evaluate((undo) => undo());
}
