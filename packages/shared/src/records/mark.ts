// An icon and a label that a learner puts on questions.
import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema, limitedText, syncedFields } from './fields';

export const markLabelSchema = limitedText('A mark’s label', LIMITS.markLabelLength).regex(
  /\S/,
  'Give the mark a label.',
);

export const markSchema = z.looseObject({
  ...syncedFields,
  /** A lucide icon's name. */
  icon: z.string().min(1).max(64),
  label: markLabelSchema,
  /** On the tombstone of a twin: the one that took its questions. */
  mergedInto: idSchema.optional(),
});
export type Mark = z.infer<typeof markSchema>;
