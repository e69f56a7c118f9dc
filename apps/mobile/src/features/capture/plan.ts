// What saving a batch will make: its questions, and the part of a page behind each image.
import { coversInRegion, type Covered } from '@mistake-journal/scanner';
import { LIMITS, tidySpacing, TOO_MANY_IMAGES } from '@mistake-journal/shared';
import type { Cover, ImageRole, Question, Recipe, Rect } from '@mistake-journal/shared';
import { areaOver } from '../covers/shapes';
import { isPage, type Batch, type Page, type Picks } from './batch';
import { isQuestion, placedBoxes, type PlacedBox } from './boxes';
import { findingsOn, takesIn, type PlacedFound } from './found';

type Origin = NonNullable<Question['origin']>;

export interface Cut extends Covered {
  page: Page;
  recipe: Recipe;
  role: ImageRole;
}

export interface PlannedQuestion {
  id: string;
  origin: Origin;
  cuts: Cut[];
}

/** Without boxes, each page is a question or all pages are one. */
export type Grouping = 'each-page' | 'all-pages';

function cutOf(page: Page, role: ImageRole, covers: Cover[], region?: Rect): Cut {
  const { image, filter = image.recipe.filter } = page;
  const { coversOutside, hiding } = image;
  const covered = { covers, hiding, coversOutside: role === 'answer' ? undefined : coversOutside };
  const recipe = filter === image.recipe.filter ? image.recipe : { ...image.recipe, filter };
  if (!region) return { page, role, recipe, ...covered };
  return { page, role, recipe: { ...recipe, region }, ...coversInRegion(covered, image, region) };
}

/** An answer's box is hidden in every question's box that it reaches into. */
export function cutOfBox(page: Page, box: PlacedBox, placed: readonly PlacedBox[]): Cut {
  const answers = placed.filter((other) => other.page === box.page && other.role === 'answer');
  const covers = [...page.image.covers, ...answers.map(({ rect }) => areaOver(rect))];
  return cutOf(page, box.role, box.role === 'answer' ? [] : covers, box.rect);
}

const answersLast = (cuts: Cut[]): Cut[] => [
  ...cuts.filter(({ role }) => role === 'question'),
  ...cuts.filter(({ role }) => role === 'answer'),
];

const clipped = (text?: string | null): string | undefined =>
  Array.from(tidySpacing(text ?? ''))
    .slice(0, LIMITS.detailLength)
    .join('') || undefined;

/** `place` is the page's in the batch. A PDF's pages keep their own numbers. */
function originOf({ pdf }: Page, place: number, number: number, found?: PlacedFound): Origin {
  return {
    page: pdf?.page ?? place,
    number,
    printedNumber: clipped(found?.number),
    opening: clipped(found?.words),
    file: clipped(pdf?.name.replace(/\.pdf$/i, '')),
  };
}

function fromBoxes(pages: Page[], placed: PlacedBox[]): PlannedQuestion[] {
  const cuts = placed.map((box) => cutOfBox(pages[box.pageNumber - 1], box, placed));
  return placed.filter(isQuestion).map(({ id, pageNumber, rect, found, places: [place] }) => {
    // A piece of a question has its number, but does not begin with its words.
    const printed = found && (takesIn(rect, found.box) ? found : { ...found, words: undefined });
    return {
      id,
      origin: originOf(pages[pageNumber - 1], pageNumber, place, printed),
      cuts: cuts.filter((_, index) => placed[index].places.includes(place)),
    };
  });
}

function fromPages(picks: Picks, pages: Page[], grouping: Grouping): PlannedQuestion[] {
  const groups =
    grouping === 'all-pages' && pages.length > 0 ? [pages] : pages.map((page) => [page]);
  return groups.map((group, index) => {
    const [only, ...others] = group.flatMap((page) => findingsOn(picks, page)?.questions ?? []);
    return {
      id: group[0].key,
      origin: originOf(group[0], index + 1, index + 1, others.length === 0 ? only : undefined),
      cuts: group.map((page) => cutOf(page, 'question', page.image.covers)),
    };
  });
}

/** Pages that are not ready are left out. */
export function planQuestions(picks: Picks, grouping: Grouping): PlannedQuestion[] {
  const pages = picks.photos.filter(isPage);
  const placed = placedBoxes({ ...picks, photos: pages });
  const questions =
    placed.length > 0 ? fromBoxes(pages, placed) : fromPages(picks, pages, grouping);
  return questions.map((question) => ({ ...question, cuts: answersLast(question.cuts) }));
}

export function problemWithPlan(
  questions: readonly PlannedQuestion[],
  schemeAnswers: Batch['schemeAnswers'],
): string | undefined {
  for (const { id, origin, cuts } of questions) {
    const count = cuts.length + (schemeAnswers[id]?.length ?? 0);
    if (count > LIMITS.imagesPerQuestion)
      return `Question ${origin.printedNumber ?? origin.number} would have ${count} images. ${TOO_MANY_IMAGES}`;
  }
  return undefined;
}
