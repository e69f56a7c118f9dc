// The line of edits behind a record. It tells a stale copy from an edit made at the same time.
import { REMEMBERED_EDITS, type Revision } from '../records/revision';

export interface Revised {
  updatedAt: number;
  revision?: Revision;
}

/** A first version, or an edit by a client that writes no revisions, is named by its time. */
export function revisionOf({ updatedAt, revision }: Revised): Revision {
  if (revision?.at === updatedAt) return revision;
  const seen = revision && revision.at < updatedAt ? remember([revision.id], revision.seen) : [];
  return { id: String(updatedAt), at: updatedAt, seen };
}

export function isNamedByTime(revision: Revision): boolean {
  return /^\d+$/.test(revision.id);
}

export function remember(...editIds: string[][]): string[] {
  return [...new Set(editIds.flat())].slice(0, REMEMBERED_EDITS);
}

/** The time and revision for an edit of `previous`. It is always later, whatever the clock says. */
export function stampEdit(previous: Revised, now: number, random = Math.random): Required<Revised> {
  const updatedAt = Math.max(now, previous.updatedAt + 1);
  const replaced = revisionOf(previous);
  const id = `e${Math.floor(random() * 2 ** 40).toString(36)}`;
  return {
    updatedAt,
    revision: { id, at: updatedAt, seen: remember([replaced.id], replaced.seen) },
  };
}
