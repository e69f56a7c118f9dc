// Which questions a batch's boxes make, in what order, and what they are called.
import { carryPoint, carryRect } from '@mistake-journal/scanner';
import type { ImageRole, Rect } from '@mistake-journal/shared';
import { inOneColumn } from '../covers/rects';
import type { Box, Page, Picks } from './batch';
import { findingsOn, foundUnder, type PlacedFound } from './found';

export interface PlacedBox extends Box {
  /** Counted from 1. */
  pageNumber: number;
  /** The printed question that it lies on. */
  found?: PlacedFound;
  /** The places in the batch of the questions that it is in, counted from 1. */
  places: number[];
  /** What those questions are called: by their printed numbers, or else by their places. */
  names: string[];
}

export function isQuestion({ partOf }: Pick<Box, 'partOf'>): boolean {
  return partOf.length === 0;
}

/** In the reader's order where it knows every box, and otherwise column by column. */
function inReadingOrder<Item extends { rect: Rect; found?: PlacedFound }>(boxes: Item[]): Item[] {
  const isKnown = boxes.every(({ found }) => found);
  const rank = ({ rect, found }: Item): number =>
    isKnown && found
      ? found.index
      : Math.min(
          rect.x,
          ...boxes.flatMap((box) => (inOneColumn(box.rect, rect) ? box.rect.x : [])),
        );
  const ranks = new Map(boxes.map((box) => [box, rank(box)]));
  return boxes.sort((a, b) => Number(ranks.get(a)) - Number(ranks.get(b)) || a.rect.y - b.rect.y);
}

/**
 * The boxes in reading order, as they count now. Those of a removed page are left out, and so are
 * the answers to its questions. Any other part of one is a question itself.
 */
export function placedBoxes(picks: Picks): PlacedBox[] {
  const live = picks.photos.flatMap((photo, index) => {
    const findings = findingsOn(picks, photo);
    const own = picks.boxes.filter(({ page }) => page === photo.key);
    return inReadingOrder(
      own.map((box) => ({ ...box, pageNumber: index + 1, found: foundUnder(findings, box.rect) })),
    );
  });
  const ids = new Set(live.map(({ id }) => id));
  const attached = live
    .map((box) => ({ ...box, partOf: box.partOf.filter((id) => ids.has(id)) }))
    .filter((box) => box.role === 'question' || !isQuestion(box));

  const questions = attached.filter(isQuestion);
  const placeOf = new Map(questions.map(({ id }, index) => [id, index + 1]));
  // Among printed numbers, a bare place could be taken for one.
  const mark = questions.some(({ found }) => found?.number) ? '#' : '';
  return attached.map((box) => {
    const places = (isQuestion(box) ? [box.id] : box.partOf)
      .flatMap((id) => placeOf.get(id) ?? [])
      .sort((a, b) => a - b);
    const names = places.map((place) => questions[place - 1].found?.number ?? `${mark}${place}`);
    return { ...box, places, names };
  });
}

/** Puts a box with other questions, or with none on its own. What went with it goes along. */
export function joined(
  boxes: readonly Box[],
  id: string,
  partOf: string[],
  role: ImageRole,
): Box[] {
  const isOwn = partOf.length === 0;
  return boxes.map((box) => {
    if (box.id === id)
      return { ...box, partOf, role: isOwn ? 'question' : role, runsOnFrom: undefined };
    if (isOwn || !box.partOf.includes(id)) return box;
    return {
      ...box,
      role: role === 'answer' ? role : box.role,
      partOf: [...new Set([...box.partOf.filter((other) => other !== id), ...partOf])],
    };
  });
}

/** A question takes its answers and its other parts with it, but no figure that another shares. */
export function withoutBoxes(boxes: readonly Box[], ids: readonly string[]): Box[] {
  const isGone = (id: string): boolean => ids.includes(id);
  return boxes
    .filter((box) => !isGone(box.id) && (isQuestion(box) || !box.partOf.every(isGone)))
    .map((box) => ({ ...box, partOf: box.partOf.filter((id) => !isGone(id)) }));
}

/** Keeps a page's boxes on the same writing when its image is made anew. */
export function carriedBoxes(boxes: readonly Box[], from: Page, to: Page['image']): Box[] {
  const frames = [from.sourceSize ?? from.image, from.image.recipe, to.recipe] as const;
  const cropped: string[] = [];
  const carried = boxes.map((box) => {
    if (box.page !== from.key || from.image.path === to.path) return box;
    const rect = carryRect(box.rect, ...frames);
    if (!rect) cropped.push(box.id);
    const tappedAt = box.tappedAt && carryPoint(box.tappedAt, ...frames);
    return { ...box, rect: rect ?? box.rect, tappedAt };
  });
  return withoutBoxes(carried, cropped);
}

export function describeBox(box: PlacedBox): { label: string; badge: string } {
  const names = box.names.join(', ');
  const questions = `${box.names.length > 1 ? 'questions' : 'question'} ${names}`;
  if (isQuestion(box)) return { label: `Question ${names}`, badge: names };
  return box.role === 'answer'
    ? { label: `Answer to ${questions}`, badge: `Answer ${names}` }
    : { label: `Part of ${questions}`, badge: `+${names}` };
}
