// Which edit made a record, and which edits it has seen. The merge rule reads this.
import { z } from 'zod';

export const REMEMBERED_EDITS = 50;

export const editIdSchema = z.string().min(1).max(32);

export const revisionSchema = z.object({
  id: editIdSchema,
  /** The `updatedAt` that this describes. A client that edits without knowing of it leaves it behind. */
  at: z.number(),
  /** Earlier edits that this one replaced or won against, newest first. */
  seen: z.array(editIdSchema).max(REMEMBERED_EDITS),
});
export type Revision = z.infer<typeof revisionSchema>;
