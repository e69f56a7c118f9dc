// What the reader found on a batch's pages, as it lies on each page now.
import { carryRect } from '@mistake-journal/scanner';
import type { Rect } from '@mistake-journal/shared';
import { shareIn } from '../covers/rects';
import type { DraftPhoto } from '../drafts/draft';
import { isPage, type Found, type Picks, type Reading } from './batch';

/** A box stands for a question that lies this much inside it, or for one that it mostly lies in. */
const MOSTLY = 0.5;

export interface PlacedFound extends Found {
  /** Its place in the page's reading. */
  index: number;
}

export interface Findings {
  questions: PlacedFound[];
  continuation: Rect[];
}

const carried = new WeakMap<Reading, { path: string; findings: Findings }>();

/** Nothing until the page has been read. What a later crop leaves out is gone. */
export function findingsOn({ readings }: Picks, photo?: DraftPhoto): Findings | undefined {
  const reading = photo && readings[photo.key];
  if (!reading || !isPage(photo)) return undefined;
  const { path, recipe } = photo.image;
  const known = carried.get(reading);
  if (known?.path === path) return known.findings;

  const carry = (rects: Rect[]): Rect[] =>
    rects.flatMap(
      (rect) => carryRect(rect, photo.sourceSize ?? photo.image, reading.recipe, recipe) ?? [],
    );
  const questions = reading.questions.flatMap((found, index) =>
    carry([found.box]).map((box) => ({ ...found, index, box, more: carry(found.more) })),
  );
  const findings = { questions, continuation: carry(reading.continuation) };
  carried.set(reading, { path, findings });
  return findings;
}

/** The first question that a box holds, or else the one that it is a piece of. */
export function foundUnder(findings: Findings | undefined, rect: Rect): PlacedFound | undefined {
  return (
    findings?.questions.find(({ box }) => shareIn(box, rect) > MOSTLY) ??
    findings?.questions.find(({ box }) => shareIn(rect, box) > MOSTLY)
  );
}

/** Whether a box takes in the question, and not just a piece of it. */
export const takesIn = (rect: Rect, question: Rect): boolean => shareIn(question, rect) > MOSTLY;
