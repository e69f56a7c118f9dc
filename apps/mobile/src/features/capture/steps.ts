// Takes back one step of picking, and leaves what has arrived or been improved since.
import { LIMITS } from '@mistake-journal/shared';
import { isPage, type Batch } from './batch';
import { carriedBoxes } from './boxes';

export interface Step {
  before: Batch;
  /** The page that was on show. */
  key: string;
  /** It changed or removed that page itself, and not only boxes. */
  changesPage: boolean;
}

export function restored(now: Batch, { before, key, changesPage }: Step): Partial<Batch> {
  const photos = [...now.photos];
  const wasAt = before.photos.findIndex((photo) => photo.key === key);
  const isAt = photos.findIndex((photo) => photo.key === key);
  const page = { ...before.photos[wasAt], isBusy: false };
  if (changesPage && isAt >= 0) photos[isAt] = page;
  else if (changesPage && photos.length < LIMITS.pagesPerScan) photos.splice(wasAt, 0, page);

  let { boxes } = before;
  for (const then of before.photos.filter(isPage)) {
    const since = photos.filter(isPage).find((photo) => photo.key === then.key);
    if (since) boxes = carriedBoxes(boxes, then, since.image);
  }
  return { photos, boxes, shownPage: key };
}
