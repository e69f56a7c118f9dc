// A deleted record can be restored for 30 days. After that only its id and its stamps are left.
import { LIMITS } from '../limits';
import type { Stamped } from '../records/stamps';
import { DAY } from '../rules/localDay';
import { changeOf, RECORD_KINDS, type Change, type SyncRecord } from './kinds';
import { fateDecidedAt } from './merge';
import { withoutEmpty } from './values';

type Deletable = Stamped & { deleted?: unknown };

export function isWiped(record: Stamped): boolean {
  return record.stamps?.wiped === true;
}

/** Undefined unless it is deleted and still has its content. Late work on it gets its own 30 days. */
export function wipeTimeOf(record: Deletable): number | undefined {
  if (!record.deleted || isWiped(record)) return undefined;
  return record.updatedAt + LIMITS.daysInRecentlyDeleted * DAY;
}

export function isDueForWiping(record: Deletable, now: number): boolean {
  return (wipeTimeOf(record) ?? Infinity) <= now;
}

/** Also for the live logs of a question that is wiped. */
export function wipe({ kind, record }: Change): Change {
  const { id, ownerId, updatedAt, questionId, mergedInto } = record;
  const { schema, blank } = RECORD_KINDS[kind];
  const base = record.deleted ? fateDecidedAt(record) : updatedAt;
  const stamps = { at: updatedAt, ...(base !== updatedAt && { base }), wiped: true };
  const ids = withoutEmpty({ id, ownerId, questionId, mergedInto });
  return changeOf(
    kind,
    schema.parse({ ...blank, ...ids, updatedAt, deleted: true, stamps }) as SyncRecord,
  );
}
