// How two copies of a record become one. The table of kinds says which rule each kind follows.
import type { Question } from '../records/question';
import { remember, revisionOf, type Revised } from './edits';
import { canonicalJson } from './values';
import { keptVersions } from './versions';

type Copy = Revised & Record<string, unknown>;

export function mergeRecords<R extends Copy>(a: R, b: R): R {
  return wins(a, b) ? havingSeen(a, b) : havingSeen(b, a);
}

/** Also keeps the edit that lost, and the later view. */
export function mergeQuestions(a: Question, b: Question): Question {
  const [winner, loser] = wins(a, b) ? [a, b] : [b, a];
  const { otherVersions: _replaced, ...question } = havingSeen(winner, loser);
  const otherVersions = keptVersions(winner, loser);
  const views = [winner, loser].flatMap(({ srs }) => srs.lastViewedAt ?? []);
  const srs = views.length ? { ...winner.srs, lastViewedAt: Math.max(...views) } : winner.srs;
  return { ...question, srs, ...(otherVersions && { otherVersions }) } as Question;
}

function wins(a: Copy, b: Copy): boolean {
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

function tieBreaker(record: Copy): string {
  const { srs, ownerId, revision, otherVersions, ...edited } = record;
  return canonicalJson(edited);
}

function havingSeen<R extends Copy>(winner: R, loser: R): R {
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
