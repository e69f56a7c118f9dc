// Whose answer a box is, where its number or its place on the page leaves no doubt.
import type { Rect } from '@mistake-journal/shared';
import { centreOf, holds, inOneColumn, sharedHeight, sharedWidth } from '../covers/rects';
import { isQuestion, type PlacedBox } from './boxes';
import { takesIn } from './found';

/** Further below a question than this, other questions may lie in between. */
const FURTHEST_BELOW = 0.12;

function byPlace(answer: Rect, questions: PlacedBox[]): PlacedBox | undefined {
  const around = questions.find(({ rect }) => holds(rect, centreOf(answer)));
  const [above] = questions
    .filter(({ rect }) => rect.y < answer.y && inOneColumn(rect, answer))
    .filter(({ rect }) => sharedHeight(rect, answer) > -FURTHEST_BELOW)
    .sort((a, b) => b.rect.y - a.rect.y);
  const [beside] = questions
    .filter(({ rect }) => sharedHeight(rect, answer) > Math.min(rect.height, answer.height) / 2)
    .sort((a, b) => sharedWidth(b.rect, answer) - sharedWidth(a.rect, answer));
  // A question beside it is in the other column, unless the one above spans them both.
  const isOtherColumn = above && beside && !inOneColumn(above.rect, beside.rect);
  return around ?? (isOtherColumn ? above : (beside ?? above));
}

/** Nothing where the learner has to be asked, as for a box that is itself a printed question. */
export function ownerOfAnswer(placed: readonly PlacedBox[], box: PlacedBox): PlacedBox | undefined {
  const questions = placed.filter((other) => isQuestion(other) && other.id !== box.id);
  const here = questions.filter(({ page }) => page === box.page);
  const { found, rect, tappedAt } = box;
  if (tappedAt) return undefined;
  if (!found) return byPlace(rect, here);

  const isWhole = takesIn(rect, found.box);
  const under = here.find((other) => other.found === found);
  if (under) return under;
  // On a mark scheme, the same number stands on another page.
  const [namesake, another] = questions.filter(
    (other) => found.number && other.page !== box.page && other.found?.number === found.number,
  );
  if (namesake) return another ? undefined : namesake;
  return isWhole || found.number ? undefined : byPlace(rect, here);
}
