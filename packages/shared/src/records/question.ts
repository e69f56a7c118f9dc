// A question and its embedded schedule.
import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema, limitedText, syncedFields, timestampSchema } from './fields';
import { imageInfoSchema, imagePathSchema } from './image';
import { editIdSchema } from './revision';

export const MISTAKE_TYPES = [
  'careless',
  'concept',
  'calculation',
  'misread',
  'time',
  'other',
] as const;
export type MistakeType = (typeof MISTAKE_TYPES)[number];

export const MISTAKE_TYPE_LABELS: Record<MistakeType, string> = {
  careless: 'Careless',
  concept: 'Concept',
  calculation: 'Calculation',
  misread: 'Misread',
  time: 'Time',
  other: 'Other',
};

export const DIFFICULTIES = [1, 2, 3, 4, 5] as const;

export const srsSchema = z.looseObject({
  dueAt: z.number(),
  /** The local date of `dueAt` after a pass, in days from 1970. It holds in any time zone. */
  dueDay: z.number().int().optional(),
  intervalDays: z.number().min(0),
  ease: z.number(),
  reps: z.number().int().min(0),
  lapses: z.number().int().min(0),
  /** Lets Today count the day's first reviews without reading the logs. */
  firstReviewedAt: timestampSchema.optional(),
  lastReviewedAt: timestampSchema.optional(),
  lastViewedAt: timestampSchema.optional(),
});
export type SrsState = z.infer<typeof srsSchema>;

export const TOO_MANY_IMAGES = `A question can have at most ${LIMITS.imagesPerQuestion} images.`;

/** Where a question was picked. */
const originSchema = z.object({
  /** Its page and its place in the batch, both counted from 1. */
  page: z.number().int().min(1),
  number: z.number().int().min(1),
  /** Its number as printed, without punctuation, and the words that follow that. */
  printedNumber: z.string().max(LIMITS.detailLength).optional(),
  opening: limitedText('A question’s first words', LIMITS.detailLength).optional(),
  /** The name of the PDF that it came from. */
  file: limitedText('A file’s name', LIMITS.detailLength).optional(),
});

const contentFields = {
  text: limitedText('The question').default(''),
  imagePaths: z.array(imagePathSchema).max(LIMITS.imagesPerQuestion, TOO_MANY_IMAGES).default([]),
  imageInfo: z.array(imageInfoSchema).max(LIMITS.imagesPerQuestion, TOO_MANY_IMAGES).optional(),
  answer: limitedText('The answer').default(''),
  subject: limitedText('A subject', LIMITS.detailLength).optional(),
  chapter: limitedText('A chapter', LIMITS.detailLength).optional(),
  examRange: limitedText('An exam range', LIMITS.detailLength).optional(),
  difficulty: z.number().int().min(1).max(5).optional(),
  mistakeType: z.enum(MISTAKE_TYPES).optional(),
  tags: z
    .array(limitedText('A tag', LIMITS.tagLength).min(1))
    .max(LIMITS.tagsPerQuestion, `A question can have at most ${LIMITS.tagsPerQuestion} tags.`)
    .default([]),
  markIds: z.array(idSchema).default([]),
  notebookIds: z.array(idSchema).default([]),
  important: z.boolean().default(false),
  /** The name that the learner gave it, in place of the one made from its words. */
  title: limitedText('A title', LIMITS.detailLength).optional(),
  origin: originSchema.optional(),
};

const hasBody = (content: { text: string; imagePaths: string[] }): boolean =>
  content.text.trim() !== '' || content.imagePaths.length > 0;
const bodyMissing = { path: ['text'], message: 'Add some text or at least one image.' };

/** What a learner can edit; forms check their values with this. */
export const questionContentSchema = z.object(contentFields).refine(hasBody, bodyMissing);
export type QuestionContent = z.infer<typeof questionContentSchema>;

export const CONTENT_KEYS = Object.keys(contentFields) as (keyof QuestionContent)[];

/** An edit that lost to a later one made without seeing it. */
const otherVersionSchema = z.object({
  id: editIdSchema,
  updatedAt: timestampSchema,
  content: z.looseObject(contentFields),
});
export type OtherVersion = z.infer<typeof otherVersionSchema>;

export const questionSchema = z
  .looseObject({
    ...syncedFields,
    ...contentFields,
    createdAt: timestampSchema,
    srs: srsSchema,
    /** Left out of Today, exams and the suggestions. */
    retired: z.boolean().optional(),
    otherVersions: z.array(otherVersionSchema).max(LIMITS.otherVersions).optional(),
  })
  .refine((question) => question.deleted || hasBody(question), bodyMissing);
export type Question = z.infer<typeof questionSchema>;
