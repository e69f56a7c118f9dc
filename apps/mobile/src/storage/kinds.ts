// The kinds of record that a journal holds.
import {
  markSchema,
  notebookSchema,
  questionSchema,
  reviewLogSchema,
  userSchema,
} from '@mistake-journal/shared';
import type { z } from 'zod';

export const SCHEMAS = {
  users: userSchema,
  notebooks: notebookSchema,
  marks: markSchema,
  reviewLogs: reviewLogSchema,
  questions: questionSchema,
};

/** What this device knows about one image file, by its path. It never leaves the device. */
export interface ImageStatus {
  id: string;
  /** `absent`: no question uses it and the server never had it. */
  onServer?: 'stored' | 'removed' | 'absent';
  unusedSince?: number;
}

export type SyncedKind = keyof typeof SCHEMAS;
export type Records = { [K in SyncedKind]: z.infer<(typeof SCHEMAS)[K]> } & { images: ImageStatus };
export type Kind = keyof Records;

/** In the order of writing: logs are the truth, so they go before the questions that follow from them. */
export const KINDS = [...Object.keys(SCHEMAS), 'images'] as Kind[];

/** A record carries its own place in the sync queue, so one write stores both. */
export interface Entry<R> {
  record: R;
  unsynced?: boolean;
}

export type Changes = { [K in Kind]?: Records[K][] };
