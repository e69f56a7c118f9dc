// What is done to one page of a batch without being asked: it is flattened, read and set upright.
import type { PageReading } from '@mistake-journal/reader';
import type { Recipe } from '@mistake-journal/shared';
import { runReader } from '../../lib/reader';
import { beginAdjusting, betterScan, finishAdjusting } from '../../lib/scanner';
import { inColour } from '../drafts/draft';
import type { OpenDraft } from '../drafts/OpenDraft';
import { photoOf } from '../drafts/photoEdits';
import type { Batch, Page, Reading } from './batch';
import { carriedBoxes } from './boxes';
import { ownTextOf } from './pdfText';

async function pictureAt(draft: OpenDraft, path: string): Promise<{ picture: string }> {
  const picture = await draft.files.uri('images', path);
  if (!picture) throw new Error('The page is not on this device.');
  return { picture };
}

function keepReadingOf(draft: OpenDraft<Batch>, { key }: Page, reading: Reading): void {
  draft.update({ readings: { ...draft.state.readings, [key]: reading } });
}

const cropOf = (recipe: Recipe): string => JSON.stringify({ ...recipe, rotation: 0, filter: 0 });

/** A new crop is read again. Until then the old outlines are carried over to it. */
export function isRead({ readings }: Batch, { key, image, pdf }: Page): boolean {
  const reading = readings[key];
  return reading && (Boolean(pdf) || cropOf(reading.recipe) === cropOf(image.recipe));
}

async function questionsOn(draft: OpenDraft, page: Page): Promise<PageReading> {
  const picture = await pictureAt(draft, page.image.path);
  const options = { isUrgent: true, signal: draft.whileShown };
  const runs = (await ownTextOf(draft, page))?.runs;
  if (!runs) return runReader('findQuestions', [picture], options);
  const { openings, ...read } = await runReader('findQuestionsInText', [picture, runs], options);
  const questions = read.questions.map((found, index) => ({ ...found, words: openings[index] }));
  return { ...read, questions };
}

export async function readPage(draft: OpenDraft<Batch>, page: Page): Promise<void> {
  const { path, recipe } = page.image;
  const read = await questionsOn(draft, page);
  const rotation = ((recipe.rotation + read.rotation) % 360) as Recipe['rotation'];
  keepReadingOf(draft, page, { ...read, path, recipe: { ...recipe, rotation } });
}

/** The first words of the questions at these places in the page's reading. */
export async function readWords(
  draft: OpenDraft<Batch>,
  page: Page,
  places: number[],
): Promise<void> {
  const reading = draft.state.readings[page.key];
  const wanted = { ...reading, questions: places.map((place) => reading.questions[place]) };
  const read = await runReader('readOpenings', [await pictureAt(draft, reading.path), wanted], {
    isUrgent: true,
    signal: draft.whileShown,
  });
  const questions = reading.questions.map((found, place) =>
    places.includes(place) ? { ...found, words: read[places.indexOf(place)] ?? '' } : found,
  );
  keepReadingOf(draft, page, { ...reading, questions });
}

/** Changes nothing if the learner has changed the page's image meanwhile. */
function replaceImage(draft: OpenDraft<Batch>, page: Page, image: Page['image']): void {
  const now = photoOf(draft, page.key);
  if (now?.image !== page.image || now.isBusy) return;
  const filter = page.filter ?? page.image.recipe.filter;
  const { photos, boxes } = draft.state;
  draft.update({
    photos: photos.map((photo) => (photo === now ? { ...now, image, filter } : photo)),
    boxes: carriedBoxes(boxes, page, image),
  });
}

/** The work that sets the page upright and in colour, if it is not yet. */
export function turnOf(draft: OpenDraft<Batch>, page: Page): (() => Promise<void>) | null {
  const { readings, adjusted } = draft.state;
  const { recipe } = page.image;
  const upright = adjusted.includes(page.key) ? recipe : (readings[page.key]?.recipe ?? recipe);
  // A batch that was begun in format 1 has its pages in their filter.
  const wanted = { ...recipe, rotation: upright.rotation, filter: inColour(recipe.filter) };
  if (wanted.rotation === recipe.rotation && wanted.filter === recipe.filter) return null;
  return async () => {
    const before = await beginAdjusting(draft.files, page.image);
    const image = await finishAdjusting(draft.files, before, wanted);
    replaceImage(draft, page, image);
  };
}

function isUntouched({ adjusted, boxes }: Batch, { key, image }: Page): boolean {
  const marks = image.covers.length + (image.hiding?.corrections.length ?? 0);
  return marks === 0 && !adjusted.includes(key) && !boxes.some(({ page }) => page === key);
}

export const mayFlatten = (batch: Batch, page: Page): boolean =>
  Boolean(page.isScan) && page.image.recipe.mesh === undefined && isUntouched(batch, page);

/** The plain scan stays once the learner has begun on it, so that nothing moves under a finger. */
export async function flattenPage(draft: OpenDraft<Batch>, page: Page): Promise<void> {
  const { files, whileShown } = draft;
  const { source } = await beginAdjusting(files, page.image);
  const flat = await betterScan(files, source, page.image, whileShown);
  if (flat && isUntouched(draft.state, page))
    replaceImage(draft, page, { ...flat, hiding: page.image.hiding });
}
