// Takes photos into a draft: each shows at once, is stored, and is then prepared in its turn.
import { PhotoError, type PhotoInput } from '@mistake-journal/scanner';
import { AUTOMATIC_HIDING, counted, type Hiding } from '@mistake-journal/shared';
import { newId } from '../../lib/ids';
import { picker } from '../../lib/photos/picker';
import { isPdf } from '../../lib/photos/types';
import type { PdfFile } from '../../lib/reader/pdfFile';
import { describeProblem } from '../../lib/problems';
import { importPhoto, lastFilter, storePhoto, type ImportedPage } from '../../lib/scanner';
import { showProblem, showToast } from '../../lib/toast';
import { inColour, type DraftPhoto } from './draft';
import type { OpenDraft } from './OpenDraft';
import { hasOwnText, storePdfPage } from './pdfPages';
import { changePhoto, photoOf, replacePhoto, roomIn } from './photoEdits';

function addNotice(draft: OpenDraft, notice: string): void {
  draft.update({ notices: [...draft.state.notices, notice] });
}

/** A bad file is dropped, and gives false. Any other failure, such as a full disk, can be retried. */
function fail(draft: OpenDraft, key: string, error: unknown): boolean {
  if (!photoOf(draft, key)) return true;
  if (!(error instanceof PhotoError)) {
    changePhoto(draft, key, { problem: describeProblem(error) });
    return true;
  }
  replacePhoto(draft, key, []);
  const name = error.fileName;
  const forPdf = `“${name}” is a PDF. To pick questions from it, open the camera and tap Files.`;
  addNotice(draft, isPdf({ name }) ? forPdf : error.message);
  return false;
}

/** A long screenshot comes back as several pages, which may not all fit. */
function arrive(draft: OpenDraft, photo: DraftPhoto, pages: ImportedPage[], hiding: Hiding): void {
  const { key, name, isScan, filter, pdf } = photo;
  if (!photoOf(draft, key)) return;
  const kept = pages.slice(0, roomIn(draft) + 1).map(({ source, image }, index) => ({
    ...(index === 0 ? { key } : { key: newId(), cutFrom: key }),
    name: source.name,
    image: { ...image, hiding },
    sourceSize: { width: source.width, height: source.height },
    isScan,
    filter,
    pdf,
  }));
  replacePhoto(draft, key, kept);
  if (kept.length === pages.length) return;
  const cut = `“${name}” makes ${pages.length} images, and the last ${pages.length - kept.length} did not fit.`;
  addNotice(draft, `${cut} ${draft.kind.limit.message}`);
}

async function store(draft: OpenDraft, photo: DraftPhoto): Promise<string> {
  const { key, name, uri = '', stored, pdf } = photo;
  if (stored) return stored;
  const path = pdf
    ? await storePdfPage(draft, pdf)
    : (await storePhoto(draft.files, { uri, name })).path;
  changePhoto(draft, key, { stored: path, uri: undefined });
  return path;
}

/** A PDF's own print needs no hiding, and a photo that comes late follows the draft's switch. */
async function hidingFor(draft: OpenDraft, { pdf }: DraftPhoto): Promise<Hiding> {
  const isOff = pdf
    ? await hasOwnText(draft, pdf)
    : draft.state.photos.some((other) => !other.pdf && other.image?.hiding?.isOn === false);
  return isOff ? { ...AUTOMATIC_HIDING, isOn: false } : AUTOMATIC_HIDING;
}

async function prepare(draft: OpenDraft, photo: DraftPhoto, path: string): Promise<void> {
  const { files, signal, kind } = draft;
  const filter = photo.isScan ? await lastFilter() : null;
  const shown = filter && kind.showsColour ? inColour(filter) : filter;
  const pages = await importPhoto(files, { path, name: photo.name }, shown, { signal });
  arrive(
    draft,
    { ...photo, ...(filter && filter !== shown && { filter }) },
    pages,
    await hidingFor(draft, photo),
  );
}

/**
 * Resolves with how many were no usable photo. Storing does not wait for the preparing, because
 * the system may clear the picker's cache.
 */
async function takeIn(draft: OpenDraft, photos: readonly DraftPhoto[]): Promise<number> {
  const outcomes: Promise<boolean>[] = [];
  for (const photo of photos) {
    const stored = store(draft, photo);
    const release = (): unknown => photo.uri && picker.release(photo.uri);
    const ready = stored.then((path) => prepare(draft, photo, path).finally(release));
    outcomes.push(ready.then(() => true).catch((error) => fail(draft, photo.key, error)));
    await Promise.allSettled([stored]);
  }
  return (await Promise.all(outcomes)).filter((isUsable) => !isUsable).length;
}

/** Shows the photos at once, and prepares them in their turn. */
function admit(draft: OpenDraft, photos: DraftPhoto[]): Promise<number> {
  draft.update({ photos: [...draft.state.photos, ...photos], picking: undefined });
  return draft.track(takeIn(draft, photos));
}

/** Keeps as many as there is room for, in order, and gives their keys. A bad file takes no place. */
export function addPhotos(draft: OpenDraft, inputs: PhotoInput[], isScan: boolean): string[] {
  const { message } = draft.kind.limit;
  const waiting = inputs.map(({ uri, name }) => ({ key: newId(), name, uri, isScan }));
  const keys = waiting.map(({ key }) => key).slice(0, roomIn(draft));

  async function fill(): Promise<void> {
    let dropped;
    do dropped = await admit(draft, waiting.splice(0, roomIn(draft)));
    while (dropped > 0 && waiting.length > 0 && !draft.signal.aborted);
    waiting.forEach(({ uri }) => picker.release(uri));
    if (waiting.length > 0 && !draft.signal.aborted)
      showToast(`${message} Left out: the last ${counted(waiting.length, 'photo')}.`);
  }
  if (keys.length < inputs.length) showToast(message);
  void draft.track(fill());
  return keys;
}

/** A PDF's pages stay as they are: uncropped, and without a filter. Gives their keys. */
export async function addPdfPages(
  draft: OpenDraft,
  { uri, path, name }: PdfFile,
  pages: readonly number[],
): Promise<string[]> {
  await draft.files.adopt('sources', path, uri);
  const photos = pages
    .slice(0, roomIn(draft))
    .map((page) => ({ key: newId(), name: `${name}, page ${page}`, pdf: { path, name, page } }));
  void admit(draft, photos);
  return photos.map(({ key }) => key);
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
