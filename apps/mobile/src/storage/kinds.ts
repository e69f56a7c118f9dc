// What a journal holds: the synced kinds of record, and what stays on this device.
import { SYNC_KINDS, type SyncRecords } from '@mistake-journal/shared';

/** What this device knows about one image file, by its path. It never leaves the device. */
export interface ImageStatus {
  id: string;
  /** `absent`: no question uses it and the server never had it. */
  onServer?: 'stored' | 'removed' | 'absent';
  unusedSince?: number;
}

export type Records = SyncRecords & { images: ImageStatus };
export type Kind = keyof Records;

/** In the order of writing. */
export const KINDS: Kind[] = [...SYNC_KINDS, 'images'];

/** A record carries its own place in the sync queue, so one write stores both. */
export interface Entry<R> {
  record: R;
  unsynced?: boolean;
  /** All that waits is nothing that the learner changed, such as a view. */
  isQuiet?: boolean;
}

export type Changes = { [K in Kind]?: Records[K][] };
