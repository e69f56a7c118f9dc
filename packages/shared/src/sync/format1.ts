// Reads what format 1 stored, or a format-1 app sends: whole records, each with a line of edits.
import { z } from 'zod';
import { isStamped, keptVersionsSchema, stampsSchema, type Stamps } from '../records/stamps';
import { INSTANT, type Mergeable, type Parts } from './parts';
import { isEmpty } from './values';
import { versionOf, withVersions } from './versions';

/** The layout of stored records: on devices, on the server and in backups. */
export const STORED_FORMAT = 2;

const revisionSchema = z.object({
  id: stampsSchema.shape.wholeEdit.unwrap(),
  at: z.number(),
  seen: stampsSchema.shape.replaced.unwrap(),
});

/** The one migration. It also drops stamps that an edit has left behind. */
export function inFormat2<R extends Mergeable>(record: R): R {
  const isCurrent = isStamped(record) || !record.stamps;
  if (isCurrent && !record.revision && !record.otherVersions) return record;

  const { revision, otherVersions, stamps: leftBehind, ...fields } = record;
  const keep = keptVersionsSchema.safeParse(otherVersions).data ?? [];
  if (isStamped(record)) return withVersions({ ...fields, stamps: record.stamps } as R, { keep });

  const edit = revisionSchema.safeParse(revision).data;
  if (edit?.at !== record.updatedAt)
    return (keep.length ? withVersions(fields as R, { keep }) : fields) as R;
  const giveUp = edit.seen.filter((id) => !keep.some((version) => version.id === id));
  // The stamps that it carried along unread say which copy it was made on.
  if (leftBehind) giveUp.push(nameOfParts(leftBehind), String(leftBehind.base ?? leftBehind.at));
  const stamps = { at: edit.at, wholeEdit: edit.id };
  return withVersions({ ...fields, stamps } as R, { keep, giveUp });
}

function nameOfParts({ at, parts = {} }: Stamps): string {
  return versionOf(parts, at).id;
}

function hasSeen(
  { stamps, keptVersions = [] }: Mergeable,
  ...names: (string | undefined)[]
): boolean {
  const seen = [...(stamps?.replaced ?? []), ...keptVersions.map(({ id }) => id)];
  return seen.some((name) => names.includes(name));
}

function datedOneByOne({ base: own, byKey }: Parts, base: number): Parts {
  const held = [...byKey].filter(([, { at, value }]) => at > own || !isEmpty(value));
  const earliest = base + INSTANT;
  const dated = held.map(
    ([key, part]) => [key, { ...part, at: Math.max(part.at, earliest) }] as const,
  );
  const empty = [...byKey].map(([key, part]) => [key, { ...part, at: 0 }] as const);
  return { base: 0, byKey: new Map([...empty, ...dated]) };
}

/**
 * A format-1 edit does not say what it changed. Against a copy that it has not seen, it counts as
 * setting what it holds and removing nothing, so that neither side's work is lost.
 */
export function allowForUnseenEdit(
  later: [Mergeable, Parts],
  earlier: [Mergeable, Parts],
): [Parts, Parts] {
  const [[edit, edited], [other, others]] = [later, earlier];
  const { base } = others;
  if (!edit.stamps?.wholeEdit || edited.base === base) return [edited, others];
  // Format 1 names a whole write by its edit or by its time.
  const sawBase = hasSeen(edit, other.stamps?.wholeEdit, String(base));
  const sawAll = other.stamps?.parts ? hasSeen(edit, nameOfParts(other.stamps)) : sawBase;
  if (sawAll) return [edited, others];
  return [datedOneByOne(edited, base), sawBase ? others : { ...datedOneByOne(others, base), base }];
}
