// A batch: photographed pages, the boxes drawn on them, and the details that they share.
import { counted, imageInfoSchema, LIMITS } from '@mistake-journal/shared';
import { z } from 'zod';
import { draftSchema, type DraftKind } from '../drafts/draft';
import { detailsSchema, NO_DETAILS } from '../form/details';

const boxSchema = z.object({
  id: z.string(),
  rect: z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() }),
  /** The key of the photo that it lies on. That photo's image holds the covers. */
  page: z.string(),
  role: imageInfoSchema.shape.role,
  /**
   * The boxes whose questions it goes with: one for a continuation or an answer, several for a
   * shared figure. With none it is a question itself, which takes its id.
   */
  partOf: z.array(z.string()),
});
export type Box = z.infer<typeof boxSchema>;

const schema = draftSchema.extend({
  step: z.enum(['camera', 'pick']),
  isScan: z.boolean(),
  shownPage: z.string().optional(),
  boxes: z.array(boxSchema),
  details: detailsSchema,
});
export type Batch = z.infer<typeof schema>;

export const BATCH: DraftKind<Batch> = {
  place: '/camera',
  schema,
  limit: {
    photos: LIMITS.pagesPerScan,
    message: `One batch can have at most ${LIMITS.pagesPerScan} pages.`,
  },
  fresh: () => ({ step: 'camera', isScan: true, boxes: [], details: NO_DETAILS }),
  summarise: ({ photos, details }) =>
    photos.length === 0
      ? undefined
      : [details.examRange.trim() || 'Photographed', counted(photos.length, 'page')].join(' · '),
};
