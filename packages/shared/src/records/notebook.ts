// A learner's own group of questions.
import { z } from 'zod';
import { LIMITS } from '../limits';
import { limitedText, syncedFields, timestampSchema } from './fields';

export const notebookNameSchema = limitedText('A notebook’s name', LIMITS.notebookNameLength).regex(
  /\S/,
  'Give the notebook a name.',
);

export const notebookSchema = z.looseObject({
  ...syncedFields,
  name: notebookNameSchema,
  createdAt: timestampSchema,
});
export type Notebook = z.infer<typeof notebookSchema>;
