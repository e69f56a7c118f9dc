// Which question a tap means. Points and boxes are in fractions of the upright page.
import type { Point, Rect } from '@mistake-journal/shared';
import type { FoundQuestion } from '../reading';

const PLAIN_BOX = { width: 0.9, height: 0.2 };
/** A tap further than this from every question is on blank paper. */
const REACH = 0.06;
/** The space under a question is its room for working, so distance downwards counts less. */
const BELOW_WEIGHT = 0.3;

/** How far a point is from a box; inside it, the deeper the more negative. */
function distanceTo({ x, y, width, height }: Rect, [tapX, tapY]: Point): number {
  const across = Math.max(x - tapX, tapX - x - width);
  const down = Math.max(y - tapY, tapY - y - height);
  if (across <= 0 && down <= 0) return down / height;
  return Math.hypot(0.3 * Math.max(0, across), Math.max(0, down) * (tapY > y ? BELOW_WEIGHT : 1));
}

export function questionAt<Question extends Pick<FoundQuestion, 'box' | 'more'>>(
  questions: Question[],
  point: Point,
): Question | undefined {
  const distances = questions.map(({ box, more }) =>
    Math.min(...[box, ...more].map((part) => distanceTo(part, point))),
  );
  const nearest = Math.min(...distances);
  return nearest <= REACH ? questions[distances.indexOf(nearest)] : undefined;
}

/** What a tap gets where no question is known. */
export function plainBoxAt([, y]: Point): Rect {
  const { width, height } = PLAIN_BOX;
  return {
    x: (1 - width) / 2,
    y: Math.min(Math.max(y - height / 2, 0), 1 - height),
    width,
    height,
  };
}
