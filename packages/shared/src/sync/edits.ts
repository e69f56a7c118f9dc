// Changes a record, and stamps only the parts that really changed.
import { inFormat2 } from './format1';
import { INSTANT, partOf, putTogether, takeApart, valuesOf } from './parts';
import type { Fields, Mergeable, MergeRules, Parts } from './parts';
import { sameJson } from './values';
import { repeats, versionOf, withVersions } from './versions';

/** Adding at the end and removing say nothing about the order. */
function isReordered(before: string[], after: string[]): boolean {
  const stayed = before.filter((member) => after.includes(member));
  return stayed.some((member, place) => after[place] !== member);
}

function changedValues(before: Fields, after: Fields, rules: MergeRules): Map<string, unknown> {
  const [old, next] = [valuesOf(before, rules), valuesOf(after, rules)];
  const keys = [...new Set([...next.keys(), ...old.keys()])].filter((key) =>
    rules.lists && Object.keys(rules.lists).includes(key)
      ? isReordered(old.get(key) as string[], next.get(key) as string[])
      : !sameJson(old.get(key), next.get(key)),
  );
  return new Map(keys.map((key) => [key, next.get(key)]));
}

/** Members that are added together are an instant apart, which keeps their order in any merge. */
function stampEdit({ byKey }: Parts, changes: Map<string, unknown>, at: number): void {
  const added = new Map<string, number>();
  changes.forEach((value, key) => {
    const [list, ...member] = key.split('/');
    const isAdded = member.length === 1 && value === true;
    const place = isAdded ? (added.get(list) ?? 0) : 0;
    if (isAdded) added.set(list, place + 1);
    byKey.set(key, { at: at + place * INSTANT, value });
  });
}

export interface Edit {
  fields: Fields;
  /** The same fields as the learner saw them, if the record may have changed since. */
  opened?: Fields;
  now: number;
}

/** A learner's edit. It is later than all that the record holds, whatever the clock says. */
export function editRecord<R extends Mergeable>(stored: R, edit: Edit, rules: MergeRules): R {
  const record = inFormat2(stored);
  const { fields, opened, now } = edit;
  const seen = Object.keys(fields).map((field) => [field, (opened ?? record)[field]]);
  const before: Fields = { ...record, ...Object.fromEntries(seen) };
  const changes = changedValues(before, { ...record, ...fields }, rules);
  if (!changes.size) return stored;
  const isContent = (key: string): boolean => rules.content?.includes(key.split('/')[0]) ?? false;
  if (!changes.has('deleted') && [...changes.keys()].some(isContent)) changes.set('deleted', false);

  const parts = takeApart(record, rules);
  const texts = (rules.texts ?? []).filter((field) => changes.has(field) && record[field]);
  const versions = (wereSeen: boolean): ReturnType<typeof versionOf>[] =>
    texts
      .filter((field) => (before[field] === record[field]) === wereSeen)
      .map((field) => versionOf({ [field]: record[field] }, partOf(parts, field).at));
  const repeated = record.keptVersions?.filter((version) => repeats(record, version)) ?? [];
  const giveUp = [...versions(true), ...repeated].map(({ id }) => id);
  const keep = versions(false);

  const at = Math.max(now, record.updatedAt + 1);
  stampEdit(parts, changes, at);
  const frame = { ...record, updatedAt: at, stamps: { ...record.stamps, at, wiped: undefined } };
  return withVersions(putTogether(frame, parts, rules), { keep, giveUp });
}

/**
 * Writes values that a device worked out by itself. Each is dated an instant after the value that
 * it replaces, so any edit of that part wins over it, and `updatedAt` stays.
 */
export function deriveFields<R extends Mergeable>(stored: R, fields: Fields, rules: MergeRules): R {
  const record = inFormat2(stored);
  const changes = changedValues(record, { ...record, ...fields }, rules);
  if (!changes.size || record.stamps?.wiped) return stored;
  const parts = takeApart(record, rules);
  changes.forEach((value, key) =>
    parts.byKey.set(key, { at: partOf(parts, key).at + INSTANT, value }),
  );
  return putTogether(record, parts, rules);
}
