// What the app and the server send each other to sync.
import { z } from 'zod';
import type { Mark } from '../records/mark';
import type { Notebook } from '../records/notebook';
import type { Question } from '../records/question';
import type { ReviewLog } from '../records/reviewLog';
import type { User } from '../records/user';

export interface SyncRecords {
  questions: Question;
  reviewLogs: ReviewLog;
  notebooks: Notebook;
  marks: Mark;
  user: User;
}
export type SyncKind = keyof SyncRecords;
export type SyncRecord = SyncRecords[SyncKind];

/** A record together with its kind. */
export type Change = { [Kind in SyncKind]: { kind: Kind; record: SyncRecords[Kind] } }[SyncKind];

/** Questions come last, so that whatever they refer to has arrived before them. */
export const LIST_KINDS = ['notebooks', 'marks', 'reviewLogs', 'questions'] as const;
export type ListKind = (typeof LIST_KINDS)[number];

export type Changes = { [Kind in ListKind]: SyncRecords[Kind][] } & { user?: User };
export type PushRequest = Partial<Changes>;

export interface Rejection {
  id: string;
  reason: string;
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

const listOfRecords = z.array(z.unknown()).optional();

/** The outline only: each record is judged by itself, so that a bad one holds up no other. */
export const pushRequestSchema = z.object({
  questions: listOfRecords,
  reviewLogs: listOfRecords,
  notebooks: listOfRecords,
  marks: listOfRecords,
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

export function changeKey(kind: SyncKind, id: string): string {
  return `${kind}/${id}`;
}

export function listChanges(changes: Partial<Changes>): Change[] {
  const listed = LIST_KINDS.flatMap((kind) =>
    (changes[kind] ?? []).map((record) => ({ kind, record }) as Change),
  );
  return changes.user ? [{ kind: 'user', record: changes.user }, ...listed] : listed;
}

export function groupChanges(changes: readonly Change[]): Changes {
  const grouped: Changes = { questions: [], reviewLogs: [], notebooks: [], marks: [] };
  for (const { kind, record } of changes) {
    if (kind === 'user') grouped.user = record;
    else (grouped[kind] as SyncRecord[]).push(record);
  }
  return grouped;
}
