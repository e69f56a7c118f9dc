// Texts that lost to a later edit, kept until the learner decides on them.
import { LIMITS } from '../limits';
import { REMEMBERED_VERSIONS, type KeptVersion } from '../records/stamps';
import type { Fields, Mergeable } from './parts';
import { canonicalJson, sameJson, withoutEmpty } from './values';

/** Every device gives a version the same id, and ids sort by time. The hash is FNV-1a. */
export function versionOf(content: Fields, at: number, salt = ''): KeptVersion {
  const text = salt + canonicalJson(content);
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  const updatedAt = Math.floor(at);
  return { id: `${updatedAt.toString(36)}-${(hash >>> 0).toString(36)}`, updatedAt, content };
}

/** Adds versions to those that a record keeps, and gives up others for good. */
export function withVersions<R extends Mergeable>(
  record: R,
  { keep = [], giveUp = [] }: { keep?: KeptVersion[]; giveUp?: string[] },
): R {
  const { keptVersions: before = [], stamps = { at: record.updatedAt }, ...rest } = record;
  const replaced = [...new Set([...giveUp, ...(stamps.replaced ?? [])])].sort().reverse();
  const keptVersions = [...new Map([...keep, ...before].map((one) => [one.id, one])).values()]
    .filter(({ id }) => !replaced.includes(id))
    .sort((a, b) => b.updatedAt - a.updatedAt || (a.id < b.id ? -1 : 1))
    .slice(0, LIMITS.otherVersions);
  return {
    ...rest,
    ...withoutEmpty({ keptVersions }),
    stamps: withoutEmpty({ ...stamps, replaced: replaced.slice(0, REMEMBERED_VERSIONS) }),
  } as R;
}

export function repeats(record: Fields, { content }: KeptVersion): boolean {
  return Object.entries(content).every(([field, value]) => sameJson(record[field], value));
}

/** The kept versions that differ from the record, newest first. */
export function versionsToOffer(record: Mergeable): KeptVersion[] {
  return record.keptVersions?.filter((version) => !repeats(record, version)) ?? [];
}

/** Not an edit: it leaves `updatedAt` alone. */
export function discardVersion<R extends Mergeable>(record: R, { id }: KeptVersion): R {
  return withVersions(record, { giveUp: [id] });
}

/** Takes a discard back. The version needs a new id, as other devices may know of the discard. */
export function keepVersionAgain<R extends Mergeable>(record: R, version: KeptVersion): R {
  const { content, updatedAt, id } = version;
  return withVersions(record, { keep: [versionOf(content, updatedAt, id)] });
}

/** For a record that has just been edited to say what `version` says: keeps what it said before. */
export function swapVersion<R extends Mergeable>(edited: R, before: R, version: KeptVersion): R {
  const content = Object.keys(version.content).map((field) => [field, before[field]]);
  const kept = versionOf(Object.fromEntries(content), before.updatedAt, version.id);
  return withVersions(edited, { keep: [kept], giveUp: [version.id] });
}
