// Judges the box that a tap on a generated question gets.
import type { Point, Rect } from '@mistake-journal/shared';
import { questionAt, type PageLayout } from '../src/text/findLayout';
import type { ExamPage, ExamQuestion } from './examPage';

export type TapOutcome = 'fits' | 'cut' | 'too-large';

/** About two pixels of the copy that is analysed. */
const SLACK = 0.002;

const centreOf = ({ x, y, width, height }: Rect): Point => [x + width / 2, y + height / 2];

function holds({ x, y, width, height }: Rect, [pointX, pointY]: Point): boolean {
  const across = Math.abs(pointX - x - width / 2) <= width / 2 + SLACK;
  return across && Math.abs(pointY - y - height / 2) <= height / 2 + SLACK;
}

/** A box fits when it holds all of the question's ink and no other question's first line. */
export function tapOutcome(layout: PageLayout, page: ExamPage, question: ExamQuestion): TapOutcome {
  const box = questionAt(layout, centreOf(question.rect));
  const { x, y, width, height } = question.rect;
  if (!holds(box, [x, y]) || !holds(box, [x + width, y + height])) return 'cut';
  const others = page.questions.filter((other) => other !== question);
  const takesAnother = others.some(({ printed }) =>
    holds(box, [printed.x + 0.05, printed.y + 0.01]),
  );
  return takesAnother ? 'too-large' : 'fits';
}
