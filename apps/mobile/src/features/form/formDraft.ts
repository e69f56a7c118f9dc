// The Add and Edit form's draft, and what it saves.
import { counted, imagesOf, LIMITS, tidySpacing, TOO_MANY_IMAGES } from '@mistake-journal/shared';
import { questionContentSchema } from '@mistake-journal/shared';
import type { Question, QuestionContent, QuestionImage } from '@mistake-journal/shared';
import { z } from 'zod';
import { draftImageSchema, draftSchema, readyImages, type DraftKind } from '../drafts/draft';
import { isMeasured } from '../images/measure';
import { detailsSchema, detailsToSave, NO_DETAILS } from './details';
import { problemsOfContent, problemsOfDetails, type Problems } from './details';

const valuesSchema = detailsSchema.extend({
  title: z.string().default(''),
  text: z.string(),
  answer: z.string(),
  difficulty: questionContentSchema.shape.difficulty,
  mistakeType: questionContentSchema.shape.mistakeType,
  markIds: z.array(z.string()),
  important: z.boolean(),
});
export type FormValues = z.infer<typeof valuesSchema>;

const schema = draftSchema.extend({
  /** The question that is being edited. A new one takes the draft's id. */
  editedId: z.string().optional(),
  values: valuesSchema,
  /** What the form opened with, so that only what differs is saved. */
  start: z.object({ values: valuesSchema, images: z.array(draftImageSchema) }),
});
export type FormDraft = z.infer<typeof schema>;

const EMPTY: FormValues = {
  ...NO_DETAILS,
  title: '',
  text: '',
  answer: '',
  markIds: [],
  important: false,
};
const SUMMARY_LENGTH = 80;
const limit = { photos: LIMITS.imagesPerQuestion, message: TOO_MANY_IMAGES };

const differs = (a: unknown, b: unknown): boolean => JSON.stringify(a) !== JSON.stringify(b);

export function formStartingWith(
  given: Partial<FormValues>,
  images: QuestionImage[] = [],
): Pick<FormDraft, 'values' | 'start' | 'photos'> {
  const values = { ...EMPTY, ...given };
  const photos = images.map((image) => ({ key: image.path, name: 'This image', image }));
  return { values, photos, start: { values, images } };
}

function changedKeys({ values, start, photos }: FormDraft): (keyof QuestionContent)[] {
  const keys = (Object.keys({ ...start.values, ...values }) as (keyof FormValues)[])
    .filter((key) => differs(values[key], start.values[key]))
    .map((key) => (key === 'tagText' ? 'tags' : key));
  const images = photos.map((photo) => photo.image);
  return differs(images, start.images) ? [...keys, 'imagePaths', 'imageInfo'] : keys;
}

function summarise(draft: FormDraft): string | undefined {
  if (changedKeys(draft).length === 0) return undefined;
  const about =
    tidySpacing(draft.values.text.slice(0, SUMMARY_LENGTH)) ||
    (draft.photos.length > 0 && counted(draft.photos.length, 'photo'));
  return [draft.editedId ? 'Edit' : 'New question', about].filter(Boolean).join(' · ');
}

export const ADD_FORM: DraftKind<FormDraft> = {
  place: '/add',
  schema,
  limit,
  fresh: () => formStartingWith({}),
  summarise,
};

export function editFormOf(question: Question): DraftKind<FormDraft> {
  const { subject = '', chapter = '', examRange = '', tags, notebookIds } = question;
  const { title = '', text, answer, difficulty, mistakeType, markIds, important } = question;
  const details = { subject, chapter, examRange, tags, notebookIds };
  const values = { ...details, title, text, answer, difficulty, mistakeType, markIds, important };
  return {
    place: `/edit/${question.id}`,
    schema,
    limit,
    fresh: () => ({
      editedId: question.id,
      borrowed: question.imagePaths,
      ...formStartingWith(values, imagesOf(question)),
    }),
    summarise,
  };
}

export function contentOf(draft: FormDraft, others: readonly Question[]): QuestionContent {
  const { tagText, ...values } = draft.values;
  const images = readyImages(draft.photos);
  return {
    ...values,
    ...detailsToSave(draft.values, others, draft.start.values),
    title: tidySpacing(values.title) || undefined,
    imagePaths: images.map((image) => image.path),
    imageInfo: images.length > 0 ? images.filter(isMeasured) : undefined,
  };
}

/** Only the fields that the form changed, so that it cannot undo an edit made elsewhere. */
export function changesOf(draft: FormDraft, content: QuestionContent): Partial<QuestionContent> {
  return Object.fromEntries(changedKeys(draft).map((key) => [key, content[key]]));
}

export function problemsOf({ values }: FormDraft, content: QuestionContent): Problems {
  return { ...problemsOfContent(content), ...problemsOfDetails(values) };
}
