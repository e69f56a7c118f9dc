// The one rule by which the app and the server merge two copies of a record.
import type { Question } from '../records/question';
import type { Change, SyncRecord } from './contract';
import { remember, revisionOf } from './edits';
import { canonicalJson, sameJson } from './values';
import { keptVersions } from './versions';

/** Gives the same record whichever copy comes first. Both are of one kind and have one id. */
export function mergeChanges(a: Change, b: Change): Change {
  const [winner, loser] = wins(a.record, b.record) ? [a.record, b.record] : [b.record, a.record];
  const merged = havingSeen(winner, loser);
  if (a.kind !== 'questions') return { kind: a.kind, record: merged } as Change;
  return { kind: a.kind, record: mergeQuestions(merged, winner as Question, loser as Question) };
}

/** Whether two copies say the same, apart from the schedule, which follows from the logs. */
export function sayTheSame(a: Change, b: Change): boolean {
  return sameJson(withoutSchedule(a), withoutSchedule(b));
}

function withoutSchedule({ kind, record }: Change): unknown {
  return kind === 'questions' ? { ...record, srs: record.srs.lastViewedAt } : record;
}

function wins(a: SyncRecord, b: SyncRecord): boolean {
  const [revisionA, revisionB] = [revisionOf(a), revisionOf(b)];
  // What an edit has seen is older than it, whatever a wrong clock wrote on either.
  const aSawB = revisionA.seen.includes(revisionB.id);
  if (aSawB !== revisionB.seen.includes(revisionA.id)) return aSawB;
  if (a.updatedAt !== b.updatedAt) {
    // One edit has two times when the server has corrected it; the first correction stands.
    return revisionA.id === revisionB.id ? a.updatedAt < b.updatedAt : a.updatedAt > b.updatedAt;
  }
  if (a.deleted !== b.deleted) return a.deleted === true;
  if (revisionA.id !== revisionB.id) return revisionA.id > revisionB.id;
  // The smaller text is also the earlier `at` or `createdAt`, where only a correction differs.
  return tieBreaker(a) <= tieBreaker(b);
}

function tieBreaker(record: SyncRecord): string {
  const { srs, ownerId, revision, otherVersions, ...edited } = record;
  return canonicalJson(edited);
}

function havingSeen(winner: SyncRecord, loser: SyncRecord): SyncRecord {
  if (!winner.revision && !loser.revision) return winner;
  const [won, lost] = [revisionOf(winner), revisionOf(loser)];
  if (won.id === lost.id) {
    const [fuller, other] = [won.seen, lost.seen].sort(
      (x, y) => y.length - x.length || (x.join() < y.join() ? -1 : 1),
    );
    return { ...winner, revision: { ...won, seen: remember(fuller, other) } };
  }
  // A stale copy must not push newer edits out of a full list.
  const isStale = won.seen.includes(lost.id);
  const learned = [lost.id, ...lost.seen].filter((id) => id !== won.id && !won.seen.includes(id));
  const seen = isStale ? remember(won.seen, learned) : remember([lost.id], won.seen, learned);
  return { ...winner, revision: { ...won, seen } };
}

function mergeQuestions(merged: SyncRecord, winner: Question, loser: Question): Question {
  const { otherVersions: _replaced, ...question } = merged as Question;
  const otherVersions = keptVersions(winner, loser);
  const views = [winner, loser].flatMap(({ srs }) => srs.lastViewedAt ?? []);
  const srs = views.length ? { ...winner.srs, lastViewedAt: Math.max(...views) } : winner.srs;
  return { ...question, srs, ...(otherVersions && { otherVersions }) } as Question;
}
