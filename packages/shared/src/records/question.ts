// A question and its embedded schedule.
import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema, imagePathSchema, limitedText, syncedFields, timestampSchema } from './fields';
import { imageInfoSchema } from './image';
import { isStamped } from './stamps';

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
const TOO_MANY_TAGS = `A question can have at most ${LIMITS.tagsPerQuestion} tags.`;
const MOST_MERGED_MEMBERS = 200;

const tagSchema = limitedText('A tag', LIMITS.tagLength).min(1);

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
  tags: z.array(tagSchema).max(LIMITS.tagsPerQuestion, TOO_MANY_TAGS).default([]),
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

export const questionSchema = z
  .looseObject({
    ...syncedFields,
    ...contentFields,
    createdAt: timestampSchema,
    srs: srsSchema,
    /** Left out of Today, exams and the suggestions. */
    retired: z.boolean().optional(),
    imagePaths: z.array(imagePathSchema).max(MOST_MERGED_MEMBERS).default([]),
    imageInfo: z.array(imageInfoSchema).max(MOST_MERGED_MEMBERS).optional(),
    tags: z.array(tagSchema).max(MOST_MERGED_MEMBERS).default([]),
    /** While it is deleted: the notebooks that it goes back into. */
    formerNotebookIds: z.array(idSchema).optional(),
  })
  .superRefine((question, context) => {
    // Edits that each keep these rules can break them together, and a merge must lose nothing.
    if (isStamped(question)) return;
    const refuse = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    const images = Math.max(question.imagePaths.length, question.imageInfo?.length ?? 0);
    if (images > LIMITS.imagesPerQuestion) refuse('imagePaths', TOO_MANY_IMAGES);
    if (question.tags.length > LIMITS.tagsPerQuestion) refuse('tags', TOO_MANY_TAGS);
    if (!question.deleted && !hasBody(question)) refuse('text', bodyMissing.message);
  });
export type Question = z.infer<typeof questionSchema>;
