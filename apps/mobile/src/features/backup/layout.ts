// What a backup's zip holds. docs/backup.md describes it for people.
import {
  idSchema,
  imagePathSchema,
  LIMITS,
  LIST_KINDS,
  timestampSchema,
} from '@mistake-journal/shared';
import { z } from 'zod';

export const APP_NAME = 'mistake-journal';
export const MANIFEST = 'journal.json';
export const READABLE_PAGE = 'index.html';
export const imageEntry = (path: string): string => `images/${path}`;

/** A file of records ends once it is this long, so that none needs much memory. */
export const PART_CHARACTERS = 500_000;
/** A full part with one more record of the largest size. */
export const LARGEST_JSON = 4 * LIMITS.pushBytes;

/** Enough to tell whose file it is, whatever its format. */
export const labelSchema = z.object({ app: z.literal(APP_NAME), format: z.number() });

export const manifestSchema = labelSchema.extend({
  exportedAt: timestampSchema,
  user: z.looseObject({ id: idSchema }).optional(),
  records: z.object({ kind: z.enum(LIST_KINDS), file: z.string() }).array(),
  images: imagePathSchema.array(),
});
export type Manifest = z.infer<typeof manifestSchema>;
