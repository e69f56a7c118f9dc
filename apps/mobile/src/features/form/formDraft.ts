// The Add and Edit form's draft, and what it saves.
import { counted, imagesOf, LIMITS, tidySpacing, TOO_MANY_IMAGES } from '@mistake-journal/shared';
import { editRecord, questionContentSchema, RECORD_KINDS } from '@mistake-journal/shared';
import type { Question, QuestionContent, QuestionImage } from '@mistake-journal/shared';
import { z } from 'zod';
import { draftImageSchema, draftSchema, readyImages } from '../drafts/draft';
import type { DraftKind, DraftPhoto } from '../drafts/draft';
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

/** The draft's changes, laid over the question as it now is. */
function carriedOnto(now: FormDraft['start'], draft: FormDraft): FormDraft {
  const { start } = draft;
  const edit = { fields: draft.values, opened: start.values, now: 0 };
  const values = valuesSchema.parse(
    editRecord({ ...now.values, id: '', updatedAt: 0 }, edit, RECORD_KINDS.questions),
  );
  // A text that both sides changed is still a conflict, whose loser the save keeps.
  const retyped = (['text', 'answer'] as const).filter(
    (key) => draft.values[key] !== start.values[key],
  );
  const unseen = Object.fromEntries(retyped.map((key) => [key, start.values[key]]));

  const at = (images: QuestionImage[], path?: string): QuestionImage | undefined =>
    images.find((image) => image.path === path);
  const isUntouched = ({ image }: DraftPhoto): boolean =>
    image !== undefined && !differs(image, at(start.images, image.path));
  const kept = draft.photos.flatMap((photo) => {
    const image = at(now.images, photo.image?.path);
    return isUntouched(photo) ? (image ? { ...photo, image } : []) : photo;
  });
  const added = now.images.filter(({ path }) => !at(start.images, path));
  const touched = draft.photos
    .filter((photo) => !isUntouched(photo))
    .map(({ image }) => image?.path);
  const images = now.images.map(
    (image) => (touched.includes(image.path) && at(start.images, image.path)) || image,
  );
  return {
    ...draft,
    values,
    photos: [...kept, ...formStartingWith({}, added).photos],
    borrowed: [...(draft.borrowed ?? []), ...added.map(({ path }) => path)],
    start: { values: { ...now.values, ...unseen }, images },
  };
}

export function editFormOf(question: Question): DraftKind<FormDraft> {
  const { subject = '', chapter = '', examRange = '', tags, notebookIds } = question;
  const { title = '', text, answer, difficulty, mistakeType, markIds, important } = question;
  const details = { subject, chapter, examRange, tags, notebookIds };
  const values = { ...details, title, text, answer, difficulty, mistakeType, markIds, important };
  const form = formStartingWith(values, imagesOf(question));
  return {
    place: `/edit/${question.id}`,
    schema,
    limit,
    fresh: () => ({ editedId: question.id, borrowed: question.imagePaths, ...form }),
    resumed: (draft) => (question.deleted ? draft : carriedOnto(form.start, draft)),
    summarise,
  };
}

export function contentOf(draft: FormDraft, others: readonly Question[]): QuestionContent {
  const { tagText, ...values } = draft.values;
  const images = readyImages(draft.photos);
  return {
    ...values,
    ...detailsToSave(draft.values, others, draft.editedId ? draft.start.values : undefined),
    title: tidySpacing(values.title) || undefined,
    imagePaths: images.map((image) => image.path),
    imageInfo: images.length > 0 ? images.filter(isMeasured) : undefined,
  };
}

/** Only the fields that the form changed, so that it cannot undo an edit made elsewhere. */
export function changesOf(draft: FormDraft, content: QuestionContent): Partial<QuestionContent> {
  return Object.fromEntries(changedKeys(draft).map((key) => [key, content[key]]));
}

/** The same fields as the form opened with them. */
export function openedWith({ start }: FormDraft): Partial<QuestionContent> {
  const { values, images } = start;
  return {
    ...values,
    imagePaths: images.map(({ path }) => path),
    imageInfo: images.filter(isMeasured),
  };
}

export function problemsOf({ values }: FormDraft, content: QuestionContent): Problems {
  return { ...problemsOfContent(content), ...problemsOfDetails(values) };
}
