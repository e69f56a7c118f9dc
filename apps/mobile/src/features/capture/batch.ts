// A batch: its pages, what was read on them, the boxes picked, and the details that they share.
import { counted, imageInfoSchema, LIMITS } from '@mistake-journal/shared';
import { pointSchema, recipeSchema } from '@mistake-journal/shared';
import { z } from 'zod';
import { draftSchema, type DraftKind, type DraftPhoto } from '../drafts/draft';
import { detailsSchema, NO_DETAILS } from '../form/details';
import type { Scan } from '../../lib/scanner';

const rectSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
});

const boxSchema = z.object({
  id: z.string(),
  rect: rectSchema,
  /** The key of the photo that it lies on. That photo's image holds the covers. */
  page: z.string(),
  role: imageInfoSchema.shape.role,
  /**
   * The boxes whose questions it goes with: one for a continuation or an answer, several for a
   * shared figure. With none it is a question itself, which takes its id.
   */
  partOf: z.array(z.string()),
  /** The tap behind a plain box, which snaps to its question once the page has been read. */
  tappedAt: pointSchema.optional(),
  /** The page at whose foot the question has got to, until the next one has been read. */
  runsOnFrom: z.string().optional(),
});
export type Box = z.infer<typeof boxSchema>;

const foundSchema = z.object({
  number: z.string().nullable(),
  box: rectSchema,
  more: z.array(rectSchema),
  opening: z.array(z.object({ spine: z.array(pointSchema), height: z.number() })),
  /** What `opening` says. Read only once the question is picked. */
  words: z.string().optional(),
});
export type Found = z.infer<typeof foundSchema>;

const readingSchema = z.object({
  /** Makes the upright page that the rest is measured on. */
  recipe: recipeSchema,
  /** The image that was read, and the turn that set it upright. */
  path: z.string(),
  rotation: recipeSchema.shape.rotation,
  questions: z.array(foundSchema),
  continuation: z.array(rectSchema),
});
export type Reading = z.infer<typeof readingSchema>;

const schema = draftSchema.extend({
  step: z.enum(['camera', 'pick']),
  isScan: z.boolean(),
  shownPage: z.string().optional(),
  boxes: z.array(boxSchema),
  /** By page key. */
  readings: z.record(z.string(), readingSchema).default({}),
  /** The pages that the learner has cropped or turned, which then stay as they were left. */
  adjusted: z.array(z.string()).default([]),
  /** Images from a mark scheme, by the id of their question's box. */
  schemeAnswers: z.record(z.string(), z.array(imageInfoSchema)).default({}),
  details: detailsSchema,
});
export type Batch = z.infer<typeof schema>;

/** The part of a batch that decides what its boxes mean. */
export type Picks = Pick<Batch, 'photos' | 'boxes' | 'readings'>;

/** A page that has been prepared. */
export type Page = DraftPhoto & { image: Scan };

export function isPage(photo: DraftPhoto): photo is Page {
  return Boolean(photo.image?.recipe);
}

export const BATCH: DraftKind<Batch> = {
  place: '/camera',
  schema,
  limit: {
    photos: LIMITS.pagesPerScan,
    message: `One batch can have at most ${LIMITS.pagesPerScan} pages.`,
  },
  showsColour: true,
  fresh: () => ({
    step: 'camera',
    isScan: true,
    boxes: [],
    readings: {},
    adjusted: [],
    schemeAnswers: {},
    details: NO_DETAILS,
  }),
  summarise: ({ photos, details }) =>
    photos.length === 0
      ? undefined
      : [
          details.examRange.trim() || photos[0].pdf?.name || 'Photographed',
          counted(photos.length, 'page'),
        ].join(' · '),
};
