// Cuts a batch's images from its pages. Each is remembered, so that it can be started early.
import type { ImageInfo } from '@mistake-journal/shared';
import { logged } from '../../lib/log';
import { saveScans, type StoredPhoto } from '../../lib/scanner';
import type { OpenDraft } from '../drafts/OpenDraft';
import type { Batch, Page } from './batch';
import { planQuestions, type Cut } from './plan';

const results = new WeakMap<OpenDraft, Map<string, Promise<unknown>>>();

/** A failure is forgotten, so that the next call tries again. */
function once<Result>(draft: OpenDraft, key: string, work: () => Promise<Result>): Promise<Result> {
  const known = results.get(draft) ?? new Map<string, Promise<unknown>>();
  results.set(draft, known);
  if (!known.has(key)) {
    const result = work();
    known.set(key, result);
    result.catch(() => known.delete(key));
  }
  return known.get(key) as Promise<Result>;
}

const sourceOf = ({ image, name }: Page): StoredPhoto => ({ path: image.source, name });

/** Cuts from the full-size photo. A whole page in colour is its own image already. */
export async function imageOf(
  draft: OpenDraft,
  { page, recipe, ...marked }: Cut,
): Promise<ImageInfo> {
  if (recipe === page.image.recipe) return { ...page.image, ...marked };
  const [scan] = await once(draft, JSON.stringify([page.image.source, recipe]), () =>
    draft.track(saveScans(draft.files, sourceOf(page), [recipe])),
  );
  return { ...scan, ...marked };
}

/** Cuts a finished page's boxes while the learner works on the next, so that saving is quick. */
export function cutAhead(draft: OpenDraft<Batch>, pageKey: string): void {
  for (const { cuts } of planQuestions(draft.state, 'each-page')) {
    // Saving meets any failure again, and reports it.
    for (const cut of cuts)
      if (cut.page.key === pageKey) imageOf(draft, cut).catch(logged('Cutting ahead failed'));
  }
}
