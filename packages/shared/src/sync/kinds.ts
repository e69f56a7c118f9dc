// The kinds of record that sync. The API, both stores and the app's state all follow this table.
import type { z } from 'zod';
import { examSchema } from '../records/exam';
import { markSchema } from '../records/mark';
import { notebookSchema } from '../records/notebook';
import { questionSchema } from '../records/question';
import { reviewLogSchema } from '../records/reviewLog';
import { userSchema } from '../records/user';
import { freshSrs } from '../rules/schedule';
import { mergeRecords } from './merge';
import type { MergeRules } from './parts';
import { sameJson } from './values';

/**
 * A row's name is its storage key, on devices and on the server, so it can never change. Rows are
 * stored and sent in this order: questions come last, after their logs and whatever they refer to.
 */
const TABLE = {
  users: { schema: userSchema },
  notebooks: { schema: notebookSchema, blank: { name: '-', createdAt: 0 } },
  marks: { schema: markSchema, blank: { icon: '-', label: '-' } },
  exams: {
    schema: examSchema,
    blank: { createdAt: 0, date: '1970-01-01', scope: { subject: '-' } },
  },
  reviewLogs: {
    schema: reviewLogSchema,
    texts: ['whyMissed', 'concept', 'correctMethod'],
    blank: { at: 0, timezone: 'UTC', grade: 'again' },
  },
  questions: {
    schema: questionSchema,
    lists: {
      tags: {},
      markIds: {},
      notebookIds: { whileDeleted: 'formerNotebookIds' },
      imagePaths: {},
      imageInfo: { by: 'path' },
    },
    texts: ['text', 'answer'],
    content: ['text', 'answer', 'imagePaths'],
    blank: { createdAt: 0, srs: freshSrs(0) },
  },
};

export type SyncKind = keyof typeof TABLE;
export type SyncRecords = { [K in SyncKind]: z.infer<(typeof TABLE)[K]['schema']> };
export type SyncRecord = SyncRecords[SyncKind];

interface KindOf<R> extends MergeRules {
  schema: z.ZodType<R>;
  /** What a wiped tombstone holds in the fields that its schema demands. */
  blank?: object;
}

export const RECORD_KINDS: { [K in SyncKind]: KindOf<SyncRecords[K]> } = TABLE;
export const SYNC_KINDS = Object.keys(TABLE) as SyncKind[];

/** The kinds that travel as arrays. An account has one user, which travels as `user`. */
export type ListKind = Exclude<SyncKind, 'users'>;
export const LIST_KINDS = SYNC_KINDS.filter((kind) => kind !== 'users');

/** An object with a value for each of `kinds`. */
export function perKind<K extends string, V>(
  kinds: readonly K[],
  make: (kind: K) => V,
): Record<K, V> {
  return Object.fromEntries(kinds.map((kind) => [kind, make(kind)])) as Record<K, V>;
}

/** A record together with its kind. */
export type Change = { [K in SyncKind]: { kind: K; record: SyncRecords[K] } }[SyncKind];

export const changeOf = (kind: SyncKind, record: SyncRecord): Change =>
  ({ kind, record }) as Change;

export const changeKey = (kind: SyncKind, id: string): string => `${kind}/${id}`;

/** Both are of one kind and have one id. */
export function mergeChanges(a: Change, b: Change): Change {
  return changeOf(a.kind, mergeRecords<SyncRecord>(a.record, b.record, RECORD_KINDS[a.kind]));
}

/** Whether two copies say the same, apart from the schedule, which follows from the logs. */
export function sayTheSame(a: Change, b: Change): boolean {
  return sameJson(withoutSchedule(a), withoutSchedule(b));
}

function withoutSchedule({ kind, record }: Change): unknown {
  return kind === 'questions' ? { ...record, srs: record.srs.lastViewedAt } : record;
}
