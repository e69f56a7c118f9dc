// Changes to the photos that a draft already holds.
import { turnedClockwise } from '@mistake-journal/scanner';
import type { Recipe } from '@mistake-journal/shared';
import { beginAdjusting, finishAdjusting, type Scan } from '../../lib/scanner';
import { showToast, showUndoToast } from '../../lib/toast';
import type { DraftPhoto } from './draft';
import type { OpenDraft } from './OpenDraft';

export function photoOf(draft: OpenDraft, key: string): DraftPhoto | undefined {
  return draft.state.photos.find((photo) => photo.key === key);
}

export function roomIn(draft: OpenDraft): number {
  return Math.max(0, draft.kind.limit.photos - draft.state.photos.length);
}

export function replacePhoto(draft: OpenDraft, key: string, others: DraftPhoto[]): void {
  const { photos } = draft.state;
  draft.update({ photos: photos.flatMap((photo) => (photo.key === key ? others : photo)) });
}

export function changePhoto(draft: OpenDraft, key: string, fields: Partial<DraftPhoto>): void {
  const photo = photoOf(draft, key);
  if (photo) replacePhoto(draft, key, [{ ...photo, ...fields }]);
}

export function placePhoto(draft: OpenDraft, photo: DraftPhoto, index: number): void {
  const photos = draft.state.photos.filter(({ key }) => key !== photo.key);
  photos.splice(index, 0, photo);
  draft.update({ photos });
}

/** Its files stay until the draft ends, so that it can be put back. */
export function removePhoto(draft: OpenDraft, photo: DraftPhoto, message: string): void {
  const index = draft.state.photos.findIndex(({ key }) => key === photo.key);
  const putBack = (): void => {
    if (roomIn(draft) === 0) showToast(draft.kind.limit.message);
    else placePhoto(draft, { ...photo, isBusy: false }, index);
  };
  replacePhoto(draft, photo.key, []);
  if (photo.image) showUndoToast(message, putBack, draft.whileShown);
  else showToast(message);
}

/** Waits for the photos before a save, and fails if the save would quietly leave one out. */
export async function awaitPhotos(draft: OpenDraft): Promise<void> {
  const noticesSeen = draft.state.notices.length;
  await draft.whenIdle();
  const { notices, photos } = draft.state;
  const failed = photos.find((photo) => !photo.image);
  if (failed) throw new Error(`“${failed.name}” is not ready. Try it again, or leave it out.`);
  if (notices.length > noticesSeen)
    throw new Error('A photo was left out. Save again to go on without it.');
}

/** Makes a photo's image again with another recipe. The photo shows as busy meanwhile. */
export function rescanPhoto(
  draft: OpenDraft,
  { key, image }: DraftPhoto,
  recipeFor: (current: Recipe) => Recipe,
  keep: (image: Scan) => void,
): Promise<void> {
  async function work(): Promise<void> {
    if (!image) return;
    changePhoto(draft, key, { isBusy: true });
    try {
      const before = await beginAdjusting(draft.files, image);
      keep(await finishAdjusting(draft.files, before, recipeFor(before.recipe)));
    } finally {
      changePhoto(draft, key, { isBusy: false });
    }
  }
  return draft.track(work());
}

export function turnPhoto(draft: OpenDraft, photo: DraftPhoto): Promise<void> {
  return rescanPhoto(draft, photo, turnedClockwise, (image) =>
    changePhoto(draft, photo.key, { image }),
  );
}
