// Which questions a batch's boxes make, and in what order.
import type { ImageRole } from '@mistake-journal/shared';
import type { Batch, Box } from './batch';

/** A box that starts beyond this is in a page's second column. */
const SECOND_COLUMN = 0.42;

export interface PlacedBox extends Box {
  /** Counted from 1. */
  pageNumber: number;
  /** The numbers of the questions that it is in. */
  numbers: number[];
}

/**
 * The boxes in reading order, as they count now. Those of a removed page are left out, and one
 * whose questions have all gone is a question itself.
 */
export function placedBoxes({ photos, boxes }: Pick<Batch, 'photos' | 'boxes'>): PlacedBox[] {
  const pageNumbers = new Map(photos.map(({ key }, index) => [key, index + 1]));
  const column = ({ rect }: Box): number => Number(rect.x > SECOND_COLUMN);
  const live = boxes
    .map((box) => ({ ...box, pageNumber: pageNumbers.get(box.page) ?? 0 }))
    .filter(({ pageNumber }) => pageNumber > 0)
    .sort((a, b) => a.pageNumber - b.pageNumber || column(a) - column(b) || a.rect.y - b.rect.y);

  const ids = new Set(live.map(({ id }) => id));
  const attached = live.map((box) => ({ ...box, partOf: box.partOf.filter((id) => ids.has(id)) }));
  const questions = attached.filter(isQuestion);
  const numberOf = new Map(questions.map(({ id }, index) => [id, index + 1]));
  return attached.map((box) => ({
    ...box,
    role: isQuestion(box) ? 'question' : box.role,
    numbers: (isQuestion(box) ? [box.id] : box.partOf)
      .flatMap((id) => numberOf.get(id) ?? [])
      .sort((a, b) => a - b),
  }));
}

export function isQuestion({ partOf }: Box): boolean {
  return partOf.length === 0;
}

/** Puts a box with other questions, or with none on its own. What went with it goes along. */
export function joined(
  boxes: readonly Box[],
  id: string,
  partOf: string[],
  role: ImageRole,
): Box[] {
  return boxes.map((box) => {
    if (box.id === id) return { ...box, partOf, role };
    if (partOf.length === 0 || !box.partOf.includes(id)) return box;
    return {
      ...box,
      partOf: [...new Set([...box.partOf.filter((other) => other !== id), ...partOf])],
    };
  });
}

/** The question that an answer most likely belongs to: the one before it, or else the next. */
export function questionNear(placed: readonly PlacedBox[], id: string): Box | undefined {
  const index = placed.findIndex((box) => box.id === id);
  return [...placed.slice(0, index).reverse(), ...placed.slice(index + 1)].find(isQuestion);
}

export function describeBox(box: PlacedBox): { label: string; badge: string } {
  const numbers = box.numbers.join(', ');
  const questions = `${box.numbers.length > 1 ? 'questions' : 'question'} ${numbers}`;
  if (isQuestion(box)) return { label: `Question ${numbers}`, badge: numbers };
  return box.role === 'answer'
    ? { label: `Answer to ${questions}`, badge: `A ${numbers}` }
    : { label: `Part of ${questions}`, badge: `+${numbers}` };
}
