// Clears out image files that nothing uses, and keeps the downloaded ones within the cache's cap.
import { DAY, MINUTE } from '@mistake-journal/shared';
import type { ImageStatus } from '../../../storage/kinds';
import { filesOfDrafts } from '../../drafts/keptDrafts';
import type { ImageStock } from './ImageStock';
import { imagesByNeed } from './need';

/** Outlasts Undo. After that the server can give the image back, should its question return. */
export const KEPT_AFTER_REMOVAL = MINUTE;
/** A file that never reached the server is the only copy, so it waits as long as the server would. */
export const KEPT_AS_ONLY_COPY = 30 * DAY;

export interface Tidying {
  stock: ImageStock;
  cacheBytes: number;
  now: number;
  isWatched(path: string): boolean;
}

export async function tidyImages(tidying: Tidying): Promise<void> {
  const { stock, isWatched } = tidying;
  await stock.look({ everywhere: true });
  const drafted = await filesOfDrafts(stock.journal);
  const isSpared = (path: string): boolean => drafted.has(path) || isWatched(path);
  const restorable = stock.restorable();
  await dropUnused(tidying, (path) => isSpared(path) || restorable.has(path));

  // Asked afresh: what the server had last month, it may since have lost or expired.
  const { found, missing } = await stock.askServer(
    [...stock.used()].filter((path) => stock.held.has(path)),
  );
  const lost = missing.filter((path) => stock.statusOf(path).onServer === 'stored');
  await stock.record(lost.map((id) => ({ id })));
  await evict(tidying, new Set(found), isSpared);
}

async function dropUnused(
  { stock, now }: Tidying,
  isSpared: (path: string) => boolean,
): Promise<void> {
  const newlyUnused: ImageStatus[] = [];
  for (const path of [...stock.held.keys()]) {
    const status = stock.statusOf(path);
    // One that is still stored waits until the server has been told to remove it.
    if (stock.used().has(path) || isSpared(path) || status.onServer === 'stored') continue;
    const keptFor = status.onServer === 'removed' ? KEPT_AFTER_REMOVAL : KEPT_AS_ONLY_COPY;
    if (status.unusedSince === undefined) newlyUnused.push({ ...status, unusedSince: now });
    else if (now - status.unusedSince >= keptFor) await stock.drop(path);
  }
  await stock.record(newlyUnused);
}

async function evict(
  { stock, cacheBytes, now }: Tidying,
  onServer: Set<string>,
  isSpared: (path: string) => boolean,
): Promise<void> {
  const sizeOf = (path: string): number => stock.held.get(path) ?? 0;
  const cached = imagesByNeed(stock.journal, now).filter((path) => onServer.has(path));
  let excess = cached.reduce((bytes, path) => bytes + sizeOf(path), -cacheBytes);
  for (const path of cached.reverse()) {
    if (excess <= 0) return;
    if (isSpared(path)) continue;
    excess -= sizeOf(path);
    await stock.drop(path);
  }
}
