// When each part of a record was last changed. The merge reads this; docs/sync.md explains it.
import { z } from 'zod';
import { LIMITS } from '../limits';

export const REMEMBERED_VERSIONS = 50;

const versionIdSchema = z.string().min(1).max(32);
const timeSchema = z.number().min(0);

export const stampsSchema = z.object({
  /** The `updatedAt` that these describe. A client that knows nothing of them leaves it behind. */
  at: timeSchema,
  /** When the record was last written whole, if not at `at`. It dates every part not in `parts`. */
  base: timeSchema.optional(),
  parts: z.record(z.string(), timeSchema).optional(),
  /** The order that a list was last given, where its members have changed since. */
  orders: z.record(z.string(), z.string().array()).optional(),
  /** Texts that the learner saw and then replaced or discarded, newest first. */
  replaced: versionIdSchema.array().max(REMEMBERED_VERSIONS).optional(),
  /** The format-1 edit that wrote the record whole. */
  wholeEdit: versionIdSchema.optional(),
  /** A tombstone whose content is gone for good. */
  wiped: z.literal(true).optional(),
});
export type Stamps = z.infer<typeof stampsSchema>;

/** What lost to a later edit that was made without seeing it. */
const keptVersionSchema = z.object({
  id: versionIdSchema,
  updatedAt: timeSchema,
  /** Only the fields that were in conflict. */
  content: z.record(z.string(), z.unknown()),
});
export type KeptVersion = z.infer<typeof keptVersionSchema>;

export const keptVersionsSchema = keptVersionSchema.array().max(LIMITS.otherVersions);

export interface Stamped {
  updatedAt: number;
  stamps?: Stamps;
}

/** False for a client that sends only `updatedAt`, or that hands the stamps back unread. */
export function isStamped(record: Stamped): boolean {
  return record.stamps?.at === record.updatedAt;
}
