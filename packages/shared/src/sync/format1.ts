// Reads what format 1 stored, or a format-1 app sends: whole records, each with a line of edits.
import { z } from 'zod';
import { isStamped, keptVersionsSchema, stampsSchema } from '../records/stamps';
import { baseOf, INSTANT, type Mergeable, type Parts } from './parts';
import { isEmpty } from './values';
import { withVersions } from './versions';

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

  const { revision, otherVersions, stamps: _leftBehind, ...fields } = record;
  const keep = keptVersionsSchema.safeParse(otherVersions).data ?? [];
  if (isStamped(record)) return withVersions({ ...fields, stamps: record.stamps } as R, { keep });

  const edit = revisionSchema.safeParse(revision).data;
  if (edit?.at !== record.updatedAt)
    return (keep.length ? withVersions(fields as R, { keep }) : fields) as R;
  const giveUp = edit.seen.filter((id) => !keep.some((version) => version.id === id));
  const stamps = { at: edit.at, wholeEdit: edit.id };
  return withVersions({ ...fields, stamps } as R, { keep, giveUp });
}

/** Format 1 names a copy by its edit or else by its time. */
function hasSeen(record: Mergeable, other: Mergeable, at: number): boolean {
  const name = (at === baseOf(other) && other.stamps?.wholeEdit) || String(at);
  const kept = record.keptVersions?.map(({ id }) => id) ?? [];
  return [...(record.stamps?.replaced ?? []), ...kept].includes(name);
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
  if (
    !edit.stamps?.wholeEdit ||
    edited.base === others.base ||
    hasSeen(edit, other, other.updatedAt)
  ) {
    return [edited, others];
  }
  const { base } = others;
  const rest = hasSeen(edit, other, base) ? others : { ...datedOneByOne(others, base), base };
  return [datedOneByOne(edited, base), rest];
}
