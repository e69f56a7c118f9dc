// What a server does with a push before merging it: check each record and correct wrong clocks.
import { z } from 'zod';
import { isStamped } from '../records/stamps';
import { userSchema, type User } from '../records/user';
import { correctClocks, isAhead } from './clocks';
import type { Rejection, UncheckedPush } from './contract';
import { inFormat2 } from './format1';
import { changeKey, changeOf, LIST_KINDS, RECORD_KINDS } from './kinds';
import type { Change, SyncKind, SyncRecord } from './kinds';
import { jsonBytes, nestsDeeperThan } from './values';
import { withVersions } from './versions';

const DEEPEST_NESTING = 16;

// The profile is read on every request, so it must stay small. Unknown fields are dropped.
const PROFILE_BYTES = 128 * 1024;
const profileSchema = z
  .object({ ...userSchema.shape, revision: z.unknown().optional() })
  .refine((user) => jsonBytes(user) <= PROFILE_BYTES, 'The settings can take at most 128 KB.');

const DATED_AHEAD = 'This change is dated in the future. Check the device’s clock.';

export interface Admitted {
  sent: Change;
  /** The same object as `sent`, unless it needed migrating or its times correcting. */
  corrected: Change;
}

export function countRecords(push: UncheckedPush): number {
  return LIST_KINDS.reduce((count, kind) => count + (push[kind]?.length ?? 0), 0);
}

/** The records that a push claims to be or to grade, before any of it is checked. */
export function keysNamedBy(push: UncheckedPush): string[] {
  const keys = new Set<string>();
  for (const kind of LIST_KINDS) {
    for (const value of push[kind] ?? []) {
      const { id, questionId } = Object(value) as Record<string, unknown>;
      if (typeof id === 'string') keys.add(changeKey(kind, id));
      if (typeof questionId === 'string') keys.add(changeKey('questions', questionId));
    }
  }
  return [...keys];
}

export function admitPush(
  push: UncheckedPush,
  owner: Pick<User, 'id' | 'createdAt'>,
  now: number,
): { admitted: Admitted[]; rejected: Rejection[] } {
  const valid: Change[] = [];
  const rejected: Rejection[] = [];
  const judge = (kind: SyncKind, value: unknown, owned: object): void => {
    const verdict = checkRecord(kind, value);
    if (typeof verdict === 'string')
      return void rejected.push({ id: claimedId(value), reason: verdict });
    const change = changeOf(kind, Object.assign(verdict, owned));
    // Stamps never change once they are shared, or a repeated push would count as a later edit.
    if (isStamped(verdict) && !verdict.revision && isAhead(change, now)) {
      rejected.push({ id: claimedId(value), reason: DATED_AHEAD, serverTime: now });
    } else valid.push(change);
  };
  if (push.user !== undefined)
    judge('users', push.user, { id: owner.id, createdAt: owner.createdAt });
  for (const kind of LIST_KINDS) {
    for (const value of push[kind] ?? []) judge(kind, value, { ownerId: owner.id });
  }
  const corrected = correctClocks(
    valid.map(({ kind, record }) => changeOf(kind, inFormat2(record))),
    now,
  );
  return {
    admitted: valid.map((sent, at) => ({ sent, corrected: remembering(sent, corrected[at]) })),
    rejected,
  };
}

/** A copy that was dated ahead counts as replaced by its correction, so that a repeat is known. */
function remembering({ record: sent }: Change, corrected: Change): Change {
  if (sent.updatedAt === corrected.record.updatedAt) return corrected;
  const giveUp = [String(sent.updatedAt)];
  return changeOf(corrected.kind, withVersions<SyncRecord>(corrected.record, { giveUp }));
}

export function isCorrectedAlready({ sent, corrected }: Admitted, stored: Change): boolean {
  const { updatedAt } = sent.record;
  const replaced = stored.record.stamps?.replaced ?? [];
  return updatedAt !== corrected.record.updatedAt && replaced.includes(String(updatedAt));
}

/** The record, or the reason why it is refused. */
export function checkRecord(kind: SyncKind, value: unknown): SyncRecord | string {
  if (nestsDeeperThan(DEEPEST_NESTING, value)) {
    return `A record can nest at most ${DEEPEST_NESTING} levels deep.`;
  }
  const result = (kind === 'users' ? profileSchema : RECORD_KINDS[kind].schema).safeParse(value);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  return path.length ? `${path.join('.')}: ${message}` : message;
}

function claimedId(value: unknown): string {
  const id = (value as { id?: unknown } | null)?.id;
  return typeof id === 'string' ? id : '';
}
