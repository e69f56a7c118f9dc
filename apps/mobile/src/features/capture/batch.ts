// A batch: photographed pages, the boxes drawn on them, and the details that they share.
import { counted, LIMITS, type ImageRole } from '@mistake-journal/shared';
import type { Frame } from '../covers/shapes';
import type { Draft, DraftKind } from '../drafts/draft';
import { NO_DETAILS, type Details } from '../form/details';

export interface Box extends Frame {
  /** The key of the photo that it lies on. That photo's image holds the covers. */
  page: string;
  role: ImageRole;
  /**
   * The boxes whose questions it goes with: one for a continuation or an answer, several for a
   * shared figure. With none it is a question itself, which takes its id.
   */
  partOf: string[];
}

export interface Batch extends Draft {
  step: 'camera' | 'pick';
  isScan: boolean;
  shownPage?: string;
  boxes: Box[];
  details: Details;
}

export const BATCH: DraftKind<Batch> = {
  place: '/camera',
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
