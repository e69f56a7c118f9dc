// Takes photos into a draft: each shows at once, is stored, and is then prepared in its turn.
import { PhotoError, type PhotoInput } from '@mistake-journal/scanner';
import { counted } from '@mistake-journal/shared';
import { newId } from '../../lib/ids';
import { picker } from '../../lib/photos/picker';
import { describeProblem } from '../../lib/problems';
import { importPhoto, lastFilter, storePhoto, type ImportedPage } from '../../lib/scanner';
import { showProblem, showToast } from '../../lib/toast';
import type { DraftPhoto } from './draft';
import type { OpenDraft } from './OpenDraft';
import { changePhoto, photoOf, replacePhoto, roomIn } from './photoEdits';

function addNotice(draft: OpenDraft, notice: string): void {
  draft.update({ notices: [...draft.state.notices, notice] });
}

/** A bad file is dropped. After any other failure, such as a full disk, it can be tried again. */
function fail(draft: OpenDraft, key: string, error: unknown): void {
  if (!photoOf(draft, key)) return;
  if (!(error instanceof PhotoError)) {
    return changePhoto(draft, key, { problem: describeProblem(error) });
  }
  replacePhoto(draft, key, []);
  addNotice(draft, error.message);
}

/** A long screenshot comes back as several pages, which may not all fit. */
function arrive(draft: OpenDraft, { key, name }: DraftPhoto, pages: ImportedPage[]): void {
  if (!photoOf(draft, key)) return;
  const kept = pages.slice(0, roomIn(draft) + 1).map(({ source, image }, index) => ({
    key: index === 0 ? key : newId(),
    name: source.name,
    image,
    sourceSize: { width: source.width, height: source.height },
  }));
  replacePhoto(draft, key, kept);
  if (kept.length === pages.length) return;
  const cut = `“${name}” makes ${pages.length} images, and the last ${pages.length - kept.length} did not fit.`;
  addNotice(draft, `${cut} ${draft.kind.limit.message}`);
}

async function store(draft: OpenDraft, { key, name, uri, stored }: DraftPhoto): Promise<string> {
  if (stored) return stored;
  const { path } = await storePhoto(draft.files, { uri: uri ?? '', name });
  changePhoto(draft, key, { stored: path, uri: undefined });
  return path;
}

async function prepare(draft: OpenDraft, photo: DraftPhoto, path: string): Promise<void> {
  const filter = photo.isScan ? await lastFilter() : null;
  const { files, signal } = draft;
  arrive(draft, photo, await importPhoto(files, { path, name: photo.name }, filter, { signal }));
}

/** Storing does not wait for the preparing, because the system may clear the picker's cache. */
async function takeIn(draft: OpenDraft, photos: readonly DraftPhoto[]): Promise<void> {
  for (const photo of photos) {
    const failed = (error: unknown): void => fail(draft, photo.key, error);
    await store(draft, photo).then((path) => {
      const preparing = prepare(draft, photo, path).catch(failed);
      void draft.track(preparing.then(() => photo.uri && picker.release(photo.uri)));
    }, failed);
  }
}

/** Keeps as many as there is room for, in order, and gives their keys. */
export function addPhotos(draft: OpenDraft, inputs: PhotoInput[], isScan: boolean): string[] {
  const room = roomIn(draft);
  const added = inputs.slice(0, room).map(({ uri, name }) => ({ key: newId(), name, uri, isScan }));
  draft.update({ photos: [...draft.state.photos, ...added], picking: undefined });
  void draft.track(takeIn(draft, added));

  const leftOut = inputs.slice(room);
  leftOut.forEach(({ uri }) => picker.release(uri));
  if (leftOut.length > 0) {
    showToast(
      `${draft.kind.limit.message} Left out: the last ${counted(leftOut.length, 'photo')}.`,
    );
  }
  return added.map(({ key }) => key);
}

/** False, with a message that names the limit, when the draft can take no more. */
export function requireRoom(draft: OpenDraft): boolean {
  if (roomIn(draft) === 0) showToast(draft.kind.limit.message);
  return roomIn(draft) > 0;
}

export async function pickInto(
  draft: OpenDraft,
  from: 'library' | 'camera',
  isScan: boolean,
): Promise<string[]> {
  if (!requireRoom(draft)) return [];
  draft.update({ picking: { isScan } });
  try {
    const photos = await (from === 'camera' ? picker.take() : picker.choose(roomIn(draft)));
    return addPhotos(draft, photos, isScan);
  } finally {
    draft.update({ picking: undefined });
  }
}

export function retryPhoto(draft: OpenDraft, photo: DraftPhoto): void {
  changePhoto(draft, photo.key, { problem: undefined });
  void draft.track(takeIn(draft, [photo]));
}

/** Goes on with what was under way when the app ended. */
export function resumePhotos(draft: OpenDraft): void {
  const { photos, picking } = draft.state;
  const unprepared = photos.filter((photo) => !photo.image);
  void draft.track(takeIn(draft, unprepared));
  if (!picking) return;
  const recovering = picker
    .takeInterrupted()
    .then((late) => addPhotos(draft, late, picking.isScan));
  draft.track(recovering).catch(showProblem);
}
