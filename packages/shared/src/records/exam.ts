// The date on which a subject, or a notebook's questions, will be examined.
import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema, limitedText, syncedFields, timestampSchema } from './fields';

export const examSchema = z.looseObject({
  ...syncedFields,
  createdAt: timestampSchema,
  /** A calendar date, the same in every time zone. */
  date: z.iso.date('Choose the date of the exam.'),
  /** One value, so that copies never merge into an exam for both. */
  scope: z.union([
    z.object({ subject: limitedText('A subject', LIMITS.detailLength).min(1) }),
    z.object({ notebookId: idSchema }),
  ]),
});
export type Exam = z.infer<typeof examSchema>;
export type ExamScope = Exam['scope'];
