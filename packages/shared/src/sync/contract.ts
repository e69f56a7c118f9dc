// What the app and the server send each other to sync.
import { z } from 'zod';
import type { User } from '../records/user';
import { changeOf, LIST_KINDS, perKind } from './kinds';
import type { Change, ListKind, SyncRecord, SyncRecords } from './kinds';

export type Changes = { [Kind in ListKind]: SyncRecords[Kind][] } & { user?: User };
export type PushRequest = Partial<Changes>;

export interface Rejection {
  id: string;
  reason: string;
  code?: 'storage_full';
  /** The record is dated in the future. The device dates it by this, and sends it again. */
  serverTime?: number;
}

/**
 * A receipt names one write on the server. A device shows its receipts when it pulls, and a server
 * that does not know one of them has been restored from an older backup.
 */
export interface Receipted {
  receipt: string;
}

export interface PushAnswer extends Receipted {
  rejected: Rejection[];
}

export interface PullAnswer extends Changes, Partial<Receipted> {
  cursor: number;
  hasMore: boolean;
  serverTime: number;
  /** The server has lost writes: the answer is empty and its cursor is 0. */
  restored?: true;
}

export interface UploadAnswer extends Receipted {
  path: string;
}

export interface MissingImagesAnswer extends Partial<Receipted> {
  missing: string[];
}

export const RECEIPTS_PER_PULL = 100;
export const PATHS_PER_CHECK = 500;

/** The outline only: each record is judged by itself, so that a bad one holds up no other. */
export const pushRequestSchema = z.object({
  ...perKind(LIST_KINDS, () => z.array(z.unknown()).optional()),
  user: z.unknown().optional(),
});
export type UncheckedPush = z.infer<typeof pushRequestSchema>;

export const pullQuerySchema = z.object({
  since: z
    .string()
    .regex(/^\d{1,15}$/, 'since is 0 or the cursor of an earlier pull.')
    .transform(Number)
    .default(0),
  receipts: z
    .string()
    .transform((list) => list.split(',').filter(Boolean))
    .pipe(z.array(z.string().regex(/^[\w-]{1,32}$/)).max(RECEIPTS_PER_PULL))
    .default([]),
});
export type PullQuery = z.infer<typeof pullQuerySchema>;

export function listChanges(changes: Partial<Changes>): Change[] {
  const listed = LIST_KINDS.flatMap((kind) =>
    (changes[kind] ?? []).map((record) => changeOf(kind, record)),
  );
  return changes.user ? [{ kind: 'users', record: changes.user }, ...listed] : listed;
}

export function groupChanges(changes: readonly Change[]): Changes {
  const grouped: Changes = perKind(LIST_KINDS, () => []);
  for (const { kind, record } of changes) {
    if (kind === 'users') grouped.user = record;
    else (grouped[kind] as SyncRecord[]).push(record);
  }
  return grouped;
}
