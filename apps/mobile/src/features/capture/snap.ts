// Turns taps into the questions that they meant, as soon as their pages have been read.
import { questionAt } from '@mistake-journal/reader';
import type { Point, Rect } from '@mistake-journal/shared';
import { newId } from '../../lib/ids';
import { holds } from '../covers/rects';
import type { DraftPhoto } from '../drafts/draft';
import type { Box, Picks } from './batch';
import { findingsOn, takesIn, type PlacedFound } from './found';

const placeOf = ({ photos }: Picks, key?: string): number =>
  photos.findIndex((photo) => photo.key === key);

const partsOf = ({ id }: Box, page: string, rects: Rect[]): Box[] =>
  rects.map((rect) => ({ id: newId(), rect, page, role: 'question', partOf: [id] }));

/** Pages of a PDF know their order. Photos follow one another unless their numbers jump. */
function follows(picks: Picks, earlier: DraftPhoto, later: DraftPhoto): boolean {
  const [from, to] = [earlier.pdf, later.pdf];
  if (from || to) return from?.path === to?.path && Number(to?.page) - Number(from?.page) === 1;
  const last = findingsOn(picks, earlier)?.questions.at(-1)?.number;
  const first = findingsOn(picks, later)?.questions.at(0)?.number;
  const step = Number(first ?? NaN) - Number(last ?? NaN);
  return Number.isNaN(step) || step === 1;
}

type Meant = { page: string; question: PlacedFound };

/** The question that runs on to the page at this place in the batch. */
function runningOnTo(picks: Picks, place: number): Meant | undefined {
  const earlier = picks.photos[place - 1];
  const findings = findingsOn(picks, earlier);
  if (!findings || !follows(picks, earlier, picks.photos[place])) return undefined;
  const question = findings.questions.at(-1);
  return question ? { page: earlier.key, question } : runningOnTo(picks, place - 1);
}

function snapped(picks: Picks, { tappedAt, ...box }: Box, at: Point): Box[] | undefined {
  const place = placeOf(picks, box.page);
  const findings = findingsOn(picks, picks.photos[place]);
  if (!findings) return undefined;

  const rest = findings.continuation.find((rect) => holds(rect, at));
  const own = rest ? undefined : questionAt(findings.questions, at);
  const meant = own ? { page: box.page, question: own } : rest && runningOnTo(picks, place);
  if (!meant) return [{ ...box, rect: rest ?? box.rect }];

  const { page, question } = meant;
  const twin = picks.boxes.find(
    (other) => !other.tappedAt && other.page === page && takesIn(other.rect, question.box),
  );
  // A piece that was taken off its question goes back to it.
  const piece = rest ?? question.more.find((rect) => holds(rect, at));
  if (twin) return piece ? [{ ...box, rect: piece, partOf: [twin.id] }] : [];
  const isLast =
    question === findingsOn(picks, picks.photos[placeOf(picks, page)])?.questions.at(-1);
  const runsOn = isLast && question.number !== null && box.partOf.length === 0;
  const whole = { ...box, page, rect: question.box, ...(runsOn && { runsOnFrom: page }) };
  return box.partOf.length > 0 ? [whole] : [whole, ...partsOf(box, page, question.more)];
}

function withItsRest(picks: Picks, { runsOnFrom, ...box }: Box): Box[] | undefined {
  const place = placeOf(picks, runsOnFrom);
  const next = picks.photos[place + 1];
  const findings = findingsOn(picks, next);
  if (place < 0 || !findings) return undefined;
  if (!follows(picks, picks.photos[place], next)) return [box];

  const unboxed = findings.continuation.filter(
    (rest) => !picks.boxes.some(({ page, rect }) => page === next.key && takesIn(rect, rest)),
  );
  const goesOn = findings.questions.length === 0;
  return [{ ...box, ...(goesOn && { runsOnFrom: next.key }) }, ...partsOf(box, next.key, unboxed)];
}

/** The same array where nothing that waits can be settled yet. */
export function settledBoxes(picks: Picks): Box[] {
  for (const box of picks.boxes) {
    const settled = box.tappedAt
      ? snapped(picks, box, box.tappedAt)
      : box.runsOnFrom && withItsRest(picks, box);
    if (!settled) continue;
    const boxes = picks.boxes.flatMap((other) => (other === box ? settled : other));
    return settledBoxes({ ...picks, boxes });
  }
  return picks.boxes;
}

/** The pages whose reading a box is waiting for. */
export function awaitedPages(picks: Picks): DraftPhoto[] {
  return picks.boxes.flatMap(({ page, tappedAt, runsOnFrom }) => {
    const place = placeOf(picks, tappedAt ? page : runsOnFrom);
    return place < 0 ? [] : (picks.photos[tappedAt ? place : place + 1] ?? []);
  });
}
