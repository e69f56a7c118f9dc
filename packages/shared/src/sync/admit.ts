// What a server does with a push before merging it: check each record and correct wrong clocks.
import { z } from 'zod';
import { userSchema, type User } from '../records/user';
import { DAY, MINUTE } from '../rules/localDay';
import type { Rejection, UncheckedPush } from './contract';
import { revisionOf } from './edits';
import { changeOf, LIST_KINDS, RECORD_KINDS } from './kinds';
import type { Change, SyncKind, SyncRecord } from './kinds';
import { nestsDeeperThan } from './values';

/** How far ahead of the server an edit may be dated. It outranks other edits for that long. */
export const EDIT_LEEWAY = 10 * MINUTE;
/** The same for when something was added, viewed or reviewed, which delays a question at most. */
export const EVENT_LEEWAY = 2 * DAY;

const DEEPEST_NESTING = 16;

// Unknown fields are dropped: the profile is read on every request, so it must stay small.
const profileSchema = z.object(userSchema.shape);

export interface Admitted {
  sent: Change;
  /** The same object as `sent`, unless its times needed correcting. */
  corrected: Change;
}

export function countRecords(push: UncheckedPush): number {
  return LIST_KINDS.reduce((count, kind) => count + (push[kind]?.length ?? 0), 0);
}

export function admitPush(
  push: UncheckedPush,
  owner: Pick<User, 'id' | 'createdAt'>,
  now: number,
): { admitted: Admitted[]; rejected: Rejection[] } {
  const valid: Change[] = [];
  const rejected: Rejection[] = [];
  const judge = (kind: SyncKind, value: unknown, owned: object): void => {
    const verdict = check(kind, value);
    if (typeof verdict === 'string') rejected.push({ id: claimedId(value), reason: verdict });
    else valid.push(changeOf(kind, Object.assign(verdict, owned)));
  };
  if (push.user !== undefined)
    judge('users', push.user, { id: owner.id, createdAt: owner.createdAt });
  for (const kind of LIST_KINDS) {
    for (const value of push[kind] ?? []) judge(kind, value, { ownerId: owner.id });
  }
  const correct = clockCorrection(valid, now);
  return { admitted: valid.map((sent) => ({ sent, corrected: correct(sent) })), rejected };
}

/** The record, or the reason why it is refused. */
function check(kind: SyncKind, value: unknown): SyncRecord | string {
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

/** Moves times from the future to just before now, keeping their order within the push. */
function clockCorrection(changes: Change[], now: number): (change: Change) => Change {
  const isAhead = (time: unknown, leeway: number): time is number =>
    typeof time === 'number' && time > now + leeway;
  const futureTimes = ({ kind, record }: Change): number[] => [
    ...[record.updatedAt].filter((time) => isAhead(time, EDIT_LEEWAY)),
    ...[
      kind === 'reviewLogs' ? record.at : record.createdAt,
      kind === 'questions' && record.srs.lastViewedAt,
    ].filter((time) => isAhead(time, EVENT_LEEWAY)),
  ];
  const latestFirst = [...new Set(changes.flatMap(futureTimes))].sort((a, b) => b - a);
  if (!latestFirst.length) return (change) => change;

  const places = new Map(latestFirst.map((time, place) => [time, place]));
  const fix = <Time>(time: Time, leeway = EVENT_LEEWAY): Time | number =>
    isAhead(time, leeway) ? now - (places.get(time) ?? 0) : time;

  return (change) => {
    if (!futureTimes(change).length) return change;
    const { kind, record } = change;
    const updatedAt = fix(record.updatedAt, EDIT_LEEWAY);
    // The revision keeps the edit's name, so that a repeat of it is known for one.
    const fixed = { ...record, updatedAt, revision: { ...revisionOf(record), at: updatedAt } };
    const events =
      kind === 'reviewLogs' ? { at: fix(record.at) } : { createdAt: fix(record.createdAt) };
    const views = kind === 'questions' && {
      srs: { ...record.srs, lastViewedAt: fix(record.srs.lastViewedAt) },
    };
    return { kind, record: { ...fixed, ...events, ...views } } as Change;
  };
}
