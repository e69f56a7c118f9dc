// What saving a batch will make: its questions, and the part of a page behind each image.
import { coversInRegion, type Covered } from '@mistake-journal/scanner';
import { LIMITS, TOO_MANY_IMAGES } from '@mistake-journal/shared';
import type { Cover, ImageInfo, ImageRole, Recipe, Rect } from '@mistake-journal/shared';
import { areaOver } from '../covers/shapes';
import type { DraftPhoto } from '../drafts/draft';
import type { Batch } from './batch';
import { isQuestion, placedBoxes, type PlacedBox } from './boxes';

/** A page that has been prepared. */
export type Page = DraftPhoto & { image: ImageInfo & { recipe: Recipe; source: string } };

export interface Cut extends Covered {
  page: Page;
  recipe: Recipe;
  role: ImageRole;
}

export interface PlannedQuestion {
  id: string;
  origin: { page: number; number: number };
  cuts: Cut[];
}

/** Without boxes, each page is a question or all pages are one. */
export type Grouping = 'each-page' | 'all-pages';

export function isPage(photo: DraftPhoto): photo is Page {
  return Boolean(photo.image?.recipe);
}

function cutOf(page: Page, role: ImageRole, covers: Cover[], region?: Rect): Cut {
  const { image } = page;
  const covered = { covers, coversOutside: role === 'answer' ? undefined : image.coversOutside };
  if (!region) return { page, role, recipe: image.recipe, ...covered };
  return {
    page,
    role,
    recipe: { ...image.recipe, region },
    ...coversInRegion(covered, image, region),
  };
}

/** An answer's box is hidden in every question's box that it reaches into. */
export function cutOfBox(page: Page, box: PlacedBox, placed: readonly PlacedBox[]): Cut {
  const answers = placed.filter((other) => other.page === box.page && other.role === 'answer');
  const covers = [...page.image.covers, ...answers.map(({ rect }) => areaOver(rect))];
  return cutOf(page, box.role, box.role === 'answer' ? [] : covers, box.rect);
}

/** No pen takes the correction off a question, so its colour version is kept as the answer. */
function withCorrections(cuts: Cut[]): Cut[] {
  const inColour = (cut: Cut): Cut => ({
    ...cut,
    role: 'answer',
    covers: [],
    recipe: { ...cut.recipe, filter: 'colour' },
  });
  const losesPen = (cut: Cut): boolean => cut.recipe.filter === 'no-pen';
  const asked = cuts.filter(({ role }) => role === 'question');
  const answers = cuts.filter(({ role }) => role === 'answer');
  return [
    ...asked,
    ...answers.map((cut) => (losesPen(cut) ? inColour(cut) : cut)),
    ...asked.filter(losesPen).map(inColour),
  ];
}

function fromBoxes(pages: Page[], placed: PlacedBox[]): PlannedQuestion[] {
  const cuts = placed.map((box) => cutOfBox(pages[box.pageNumber - 1], box, placed));
  return placed.filter(isQuestion).map(({ id, pageNumber, numbers: [number] }) => ({
    id,
    origin: { page: pageNumber, number },
    cuts: cuts.filter((_, index) => placed[index].numbers.includes(number)),
  }));
}

function fromPages(pages: Page[], grouping: Grouping): PlannedQuestion[] {
  const groups =
    grouping === 'all-pages' && pages.length > 0 ? [pages] : pages.map((page) => [page]);
  return groups.map((group, index) => ({
    id: group[0].key,
    origin: { page: index + 1, number: index + 1 },
    cuts: group.map((page) => cutOf(page, 'question', page.image.covers)),
  }));
}

/** Pages that are not ready are left out. */
export function planQuestions(
  batch: Pick<Batch, 'photos' | 'boxes'>,
  grouping: Grouping,
): PlannedQuestion[] {
  const pages = batch.photos.filter(isPage);
  const placed = placedBoxes({ photos: pages, boxes: batch.boxes });
  const questions = placed.length > 0 ? fromBoxes(pages, placed) : fromPages(pages, grouping);
  return questions.map((question) => ({ ...question, cuts: withCorrections(question.cuts) }));
}

export function problemWithPlan(questions: readonly PlannedQuestion[]): string | undefined {
  const crowded = questions.find(({ cuts }) => cuts.length > LIMITS.imagesPerQuestion);
  return (
    crowded &&
    `Question ${crowded.origin.number} would have ${crowded.cuts.length} images. ${TOO_MANY_IMAGES}`
  );
}
