// A learner's own group of questions.
import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema, limitedText, syncedFields, timestampSchema } from './fields';

export const notebookNameSchema = limitedText('A notebook’s name', LIMITS.notebookNameLength).regex(
  /\S/,
  'Give the notebook a name.',
);

export const notebookSchema = z.looseObject({
  ...syncedFields,
  name: notebookNameSchema,
  /** On the tombstone of a twin: the one that took its questions. */
  mergedInto: idSchema.optional(),
  createdAt: timestampSchema,
});
export type Notebook = z.infer<typeof notebookSchema>;
