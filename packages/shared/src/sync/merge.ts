// How two copies of a record become one: part by part, the later change wins.
import type { SrsState } from '../records/question';
import { allowForUnseenEdit, inFormat2 } from './format1';
import { baseOf, partOf, putTogether, takeApart } from './parts';
import type { Mergeable, MergeRules, Part, Parts } from './parts';
import { canonicalJson, isEmpty, sameJson } from './values';
import { versionOf, withVersions } from './versions';

/** Gives the same record in any order and any number of times. */
export function mergeRecords<R extends Mergeable>(one: R, other: R, rules: MergeRules): R {
  const [a, b] = [inFormat2(one), inFormat2(other)];
  if (a.stamps?.wiped || b.stamps?.wiped) return mergeWithWiped(a, b);
  const merged = baseOf(a) >= baseOf(b) ? mergeParts(a, b, rules) : mergeParts(b, a, rules);
  if (!a.stamps && !b.stamps) delete merged.stamps;

  const views = [a, b].flatMap(({ srs }) => (srs as SrsState | undefined)?.lastViewedAt ?? []);
  if (!views.length) return merged;
  return { ...merged, srs: { ...(merged.srs as SrsState), lastViewedAt: Math.max(...views) } };
}

/** `a` is the copy that was written whole last. */
function mergeParts<R extends Mergeable>(a: R, b: R, rules: MergeRules): R {
  const sides = allowForUnseenEdit([a, takeApart(a, rules)], [b, takeApart(b, rules)]);
  const [left, right] = sides;
  const parts: Parts = { base: Math.max(left.base, right.base), byKey: new Map() };
  for (const key of new Set([...left.byKey.keys(), ...right.byKey.keys()])) {
    parts.byKey.set(key, later(partOf(left, key), partOf(right, key)));
  }

  const lost = (rules.texts ?? []).flatMap((field) =>
    sides
      .map((side) => partOf(side, field))
      .filter((part) => part.at > parts.base && part.value && !sameJson(part, partOf(parts, field)))
      .map(({ value, at }) => versionOf({ [field]: value }, at)),
  );
  const [wholeEdit] = [a, b]
    .flatMap((copy) => (baseOf(copy) === parts.base && copy.stamps?.wholeEdit) || [])
    .sort();
  const updatedAt = Math.max(a.updatedAt, b.updatedAt);
  const frame = { ...a, updatedAt, stamps: { ...a.stamps, at: updatedAt, wholeEdit } };
  return withVersions(putTogether(frame, parts, rules), {
    keep: [...lost, ...(b.keptVersions ?? [])],
    giveUp: b.stamps?.replaced,
  });
}

/** On a tie something beats nothing, so a delete wins, and then the values decide. */
function later(a: Part, b: Part): Part {
  if (a.at !== b.at) return a.at > b.at ? a : b;
  if (a.value === undefined || b.value === undefined) return a.value === undefined ? b : a;
  if (isEmpty(a.value) !== isEmpty(b.value)) return isEmpty(a.value) ? b : a;
  return a.value === b.value || canonicalJson(a.value) <= canonicalJson(b.value) ? a : b;
}

/** When the record was last deleted, restored or given new content. */
export function fateDecidedAt(record: Mergeable): number {
  return record.stamps?.parts?.deleted ?? baseOf(record);
}

/** A wiped tombstone has nothing to add to a copy that came back later, and empties any other. */
function mergeWithWiped<R extends Mergeable>(a: R, b: R): R {
  const lead = fateDecidedAt(a) - fateDecidedAt(b) || (a.stamps?.wiped ? 1 : -1);
  const winner = lead > 0 ? a : b;
  const at = Math.max(a.updatedAt, b.updatedAt);
  if (at === winner.updatedAt) return winner;
  return { ...winner, updatedAt: at, stamps: { ...winner.stamps, at, base: baseOf(winner) } };
}
