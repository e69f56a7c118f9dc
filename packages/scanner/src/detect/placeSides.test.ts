import { describe, expect, it } from 'vitest';
import { box, Canvas } from '../../testing/scenes/canvas';
import { grey } from '../../testing/scenes/materials';
import { runToEnd } from '../steps';
import { traceBorder } from './borders';
import { placeSides } from './placeSides';
import { cornersOf, sidesOf } from './shapes';
import { surveyPhoto } from './survey';

const SIZE = 512;
const [PAPER, DESK, INK] = [230, 70, 20];
const ALL = [0, 0, SIZE, SIZE];

/** A row of small crosses, which reads as writing. */
const lineOfText = (left, right, y) =>
  Array.from({ length: (right - left) / 10 }, (_, index) => left + 10 * index).flatMap((x) => [
    [[x, y + 3, x + 8, y + 5], INK],
    [[x + 3, y, x + 5, y + 8], INK],
  ]);
const QUESTION = [200, 220, 240].flatMap((y) => lineOfText(150, 360, y));

/** Paints the rectangles, and returns where a proposed `[left, top, right, bottom]` ends up. */
function placed(rectangles, proposed) {
  const canvas = new Canvas(SIZE, SIZE);
  for (const [bounds, level] of rectangles) canvas.fill([box(...bounds)], grey(level));
  const data = Uint8Array.from({ length: SIZE * SIZE * 4 }, (_, at) => canvas.rgb[(at >> 2) * 3]);
  const small = { width: SIZE, height: SIZE, data };
  const survey = runToEnd(surveyPhoto(small));
  const corners = box(...proposed.map((value) => value / 2));
  const borders = sidesOf(corners).map((side, index) =>
    traceBorder(side, proposed[(index + 1) % 4] % SIZE === 0, survey),
  );
  const points = cornersOf(runToEnd(placeSides(small, survey, { borders, corners, support: 0 })));
  const [xs, ys] = [0, 1].map((axis) => points.map((point) => 2 * point[axis]));
  return [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)];
}

const near = (bounds) => bounds.map((value) => expect.closeTo(value, -0.7));

describe('placeSides', () => {
  it('keeps a real edge with only desk beyond it', () => {
    const page = [0, 0, 420, 400];
    expect(placed([[ALL, DESK], [page, PAPER], ...QUESTION], page)).toEqual(near(page));
  });

  it('does not crop to a figure with paper all round it and text outside', () => {
    const figure = [100, 150, 420, 400];
    const scene = [[ALL, PAPER], [figure, 215], ...QUESTION, ...lineOfText(120, 400, 30)];
    expect(placed(scene, figure)).toEqual(near(ALL));
  });

  it('does not cut at a fold when the next question comes after a blank space', () => {
    const fold = [[0, 299, SIZE, 301], 170];
    const scene = [[ALL, PAPER], fold, ...QUESTION, ...lineOfText(120, 400, 470)];
    expect(placed(scene, [0, 0, SIZE, 300])).toEqual(near(ALL));
  });

  it('widens a side that runs through text, as far as the edge of the paper', () => {
    const page = [80, 60, 430, 450];
    const text = [150, 162, 174, 186].flatMap((y) => lineOfText(110, 400, y));
    const scene = [[ALL, DESK], [page, PAPER], ...text, ...QUESTION];
    expect(placed(scene, [80, 190, 430, 450])).toEqual(near(page));
  });

  it('keeps a heading on a banner along the frame', () => {
    const scene = [[ALL, PAPER], [[0, 0, SIZE, 26], 100], ...lineOfText(40, 200, 8), ...QUESTION];
    expect(placed(scene, [0, 26, SIZE, SIZE])).toEqual(near(ALL));
  });
});
