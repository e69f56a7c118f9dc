// One review of one question, with its three-part reflection.
import { z } from 'zod';
import { idSchema, limitedText, syncedFields, timestampSchema, timeZoneSchema } from './fields';
import { MISTAKE_TYPES } from './question';

export const GRADES = ['again', 'hard', 'good', 'easy'] as const;
export type Grade = (typeof GRADES)[number];

const reflectionFields = {
  whyMissed: limitedText('“Why I missed it”').default(''),
  concept: limitedText('“Concept I forgot”').default(''),
  correctMethod: limitedText('“Correct method”').default(''),
  mistakeType: z.enum(MISTAKE_TYPES).optional(),
};

export const reflectionSchema = z.object(reflectionFields);
export type Reflection = z.infer<typeof reflectionSchema>;

export const reviewLogSchema = z.looseObject({
  ...syncedFields,
  ...reflectionFields,
  questionId: idSchema,
  at: timestampSchema,
  timezone: timeZoneSchema,
  grade: z.enum(GRADES),
  /** A practice log keeps its reflection and leaves the schedule alone. */
  practice: z.boolean().optional(),
});
export type ReviewLog = z.infer<typeof reviewLogSchema>;
