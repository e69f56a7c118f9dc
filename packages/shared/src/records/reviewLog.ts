// One review of one question, with its three-part reflection.
import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  idSchema,
  imagePathSchema,
  limitedText,
  syncedFields,
  timestampSchema,
  timeZoneSchema,
} from './fields';
import { MISTAKE_TYPES } from './question';

export const GRADES = ['again', 'hard', 'good', 'easy'] as const;
export type Grade = (typeof GRADES)[number];

/** Strokes of `[x, y]` points, in thousandths of the scratch pad's width. */
export const workingSchema = z.array(z.array(z.tuple([z.number(), z.number()])).min(1));
export type Working = z.infer<typeof workingSchema>;

const reflectionFields = {
  whyMissed: limitedText('“Why I missed it”').default(''),
  concept: limitedText('“Concept I forgot”').default(''),
  correctMethod: limitedText('“Correct method”').default(''),
  /** The correct method as it was worked on the scratch pad. */
  methodWorking: workingSchema
    .refine(
      (strokes) => strokes.flat().length <= LIMITS.workingPoints,
      `The working can have at most ${LIMITS.workingPoints.toLocaleString('en-GB')} points. Take a few strokes back, or leave it out.`,
    )
    .optional(),
  /** The correct method as a photo. Reflections that reuse it share its file. */
  methodImage: z
    .object({
      imagePath: imagePathSchema,
      width: z.number().int().positive(),
      height: z.number().int().positive(),
    })
    .optional(),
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
  /** The question's `reps` as the grading device knew them. */
  seenReps: z.number().int().min(0).optional(),
});
export type ReviewLog = z.infer<typeof reviewLogSchema>;
