// The pass through a batch's new questions, for their answers and first reflections.
import { LIMITS, TOO_MANY_IMAGES, type ImageInfo } from '@mistake-journal/shared';
import { z } from 'zod';
import { newId } from '../../lib/ids';
import type { Journal } from '../../storage/Journal';
import { draftSchema, readyImages, type DraftKind } from '../drafts/draft';
import type { OpenDraft } from '../drafts/OpenDraft';
import { awaitPhotos } from '../drafts/photoEdits';
import { isMeasured } from '../images/measure';
import { editQuestions } from '../questions/questionActions';
import { saveFirstReflection } from '../reflection/logActions';
import { EMPTY_REFLECTION, hasReflection, typedReflectionSchema } from '../reflection/reflection';

const entrySchema = z.object({
  /** Absent until it is typed in, so that an answer given elsewhere is left alone. */
  answer: z.string().optional(),
  reflection: typedReflectionSchema,
  /** Chosen beforehand, so that saving an entry again replaces its log. */
  logId: z.string(),
  /** The mistake type as it was last saved from here, so that only a change is saved again. */
  savedType: typedReflectionSchema.shape.mistakeType,
});
export type PassEntry = z.infer<typeof entrySchema>;

export const quickPassSchema = draftSchema.extend({
  /** Absent until the learner has chosen to start. */
  index: z.number().optional(),
  /** By question id. */
  entries: z.record(z.string(), entrySchema),
});
export type QuickPass = z.infer<typeof quickPassSchema>;

export const quickPassPlace = (ids: readonly string[]): string =>
  `/quick-pass?ids=${ids.join(',')}`;

export function quickPassOf(ids: readonly string[]): DraftKind<QuickPass> {
  return {
    place: quickPassPlace(ids),
    schema: quickPassSchema,
    limit: { photos: LIMITS.imagesPerQuestion, message: TOO_MANY_IMAGES },
    fresh: () => ({
      entries: Object.fromEntries(
        ids.map((id) => [id, { reflection: EMPTY_REFLECTION, logId: newId() }]),
      ),
    }),
    summarise: ({ index = 0, entries, photos }) =>
      photos.length > 0 ||
      Object.values(entries).some(({ answer, reflection }) => answer || hasReflection(reflection))
        ? `Answers and reflections · ${index + 1} of ${ids.length}`
        : undefined,
  };
}

export function changeEntry(
  draft: OpenDraft<QuickPass>,
  id: string,
  changed: Partial<PassEntry>,
): void {
  const { entries } = draft.state;
  draft.update({ entries: { ...entries, [id]: { ...entries[id], ...changed } } });
}

/** Adds answer photos to saved questions, by their ids. Doing it again adds no twins. */
export function attachAnswers(
  journal: Journal,
  answers: Record<string, ImageInfo[]>,
): Promise<void> {
  return editQuestions(journal, Object.keys(answers), ({ id, imagePaths, imageInfo = [] }) => {
    const added = answers[id]
      .filter(({ path }) => !imagePaths.includes(path))
      .map((image) => ({ ...image, role: 'answer' as const }));
    if (added.length === 0) return {};
    return {
      imagePaths: [...imagePaths, ...added.map(({ path }) => path)],
      imageInfo: [...imageInfo, ...added],
    };
  });
}

/** The draft's photos are the answer to the question on show. */
export async function saveEntry(draft: OpenDraft<QuickPass>, id: string): Promise<void> {
  await awaitPhotos(draft);
  const photos = readyImages(draft.state.photos).filter(isMeasured);
  const { answer, reflection, logId, savedType } = draft.state.entries[id];
  const { mistakeType } = reflection;
  if (draft.journal.entry('questions', id)?.record.deleted !== false)
    return draft.update({ photos: [] });
  await editQuestions(draft.journal, [id], (question) => ({
    ...(answer !== undefined && answer !== question.answer && { answer }),
    ...(mistakeType !== savedType && { mistakeType }),
  }));
  await attachAnswers(draft.journal, { [id]: photos });
  draft.update({ photos: [] });
  await saveFirstReflection(draft.journal, id, reflection, logId);
  changeEntry(draft, id, { savedType: mistakeType });
}
