// Brings times that a wrong clock put in the future back to the present.
import { isStamped, type Stamps } from '../records/stamps';
import { DAY, MINUTE } from '../rules/localDay';
import type { Change } from './kinds';

/** How far ahead of the server an edit may be dated. It outranks other edits for that long. */
export const EDIT_LEEWAY = 10 * MINUTE;
/** The same for when something was added, viewed or reviewed, which delays a question at most. */
export const EVENT_LEEWAY = 2 * DAY;

type Move = (time: number, leeway: number) => number;

function withTimes({ kind, record }: Change, move: Move): Change {
  const edit = (time: number): number => move(time, EDIT_LEEWAY);
  const event = (time: unknown): unknown =>
    typeof time === 'number' ? move(time, EVENT_LEEWAY) : time;
  const moved: Record<string, unknown> = { ...record, updatedAt: edit(record.updatedAt) };
  if (record.stamps && isStamped(record)) {
    const { at, base, parts } = record.stamps;
    const stamps: Stamps = { ...record.stamps, at: edit(at) };
    if (base !== undefined) stamps.base = edit(base);
    if (parts)
      stamps.parts = Object.fromEntries(
        Object.entries(parts).map(([key, time]) => [key, edit(time)]),
      );
    moved.stamps = stamps;
  }
  if (kind === 'reviewLogs') moved.at = event(record.at);
  else if (record.createdAt !== undefined) moved.createdAt = event(record.createdAt);
  if (kind === 'questions')
    moved.srs = { ...record.srs, lastViewedAt: event(record.srs.lastViewedAt) };
  return { kind, record: moved } as Change;
}

export function isAhead({ kind, record }: Change, now: number): boolean {
  const events =
    kind === 'reviewLogs'
      ? [record.at]
      : [record.createdAt, kind === 'questions' && record.srs.lastViewedAt];
  return (
    record.updatedAt > now + EDIT_LEEWAY || events.some((time) => Number(time) > now + EVENT_LEEWAY)
  );
}

function futureTimes(change: Change, now: number): number[] {
  if (!isAhead(change, now)) return [];
  const times: number[] = [];
  withTimes(change, (time, leeway) => {
    if (Math.floor(time) > now + leeway) times.push(Math.floor(time));
    return time;
  });
  return times;
}

/** Moves future times to just before `target`, keeping their order across all the changes. */
export function correctClocks(changes: Change[], now: number, target = now): Change[] {
  const times = changes.map((change) => futureTimes(change, now));
  const latestFirst = [...new Set(times.flat())].sort((a, b) => b - a);
  const places = new Map(latestFirst.map((time, place) => [time, place]));
  const move: Move = (time, leeway) =>
    Math.floor(time) > now + leeway
      ? target - (places.get(Math.floor(time)) ?? 0) + (time % 1)
      : time;
  return changes.map((change, index) => (times[index].length ? withTimes(change, move) : change));
}
