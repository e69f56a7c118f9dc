import { ownerOfAnswer } from './answerOwner';
import { describeBox, placedBoxes, withoutBoxes } from './boxes';
import { planQuestions, problemWithPlan } from './plan';
import { settledBoxes } from './snap';
import { restored } from './steps';

const RECIPE = { corners: null, rotation: 0, filter: 'colour' };
const page = (key, more = {}) => ({
  key,
  filter: 'clean',
  image: { path: key, width: 1000, height: 1400, covers: [], source: key, recipe: RECIPE },
  ...more,
});
const at = (x, y, width = 0.4, height = 0.2) => ({ x, y, width, height });
const box = (id, onPage, rect, more = {}) => ({
  id,
  page: onPage,
  rect,
  role: 'question',
  partOf: [],
  ...more,
});
const tap = (id, onPage, point) => box(id, onPage, at(0.05, 0.4, 0.9), { tappedAt: point });
const reading = (questions, continuation = []) => ({
  recipe: RECIPE,
  continuation,
  questions: Object.entries(questions).map(([number, rect]) => ({ number, box: rect, more: [] })),
});
const picks = (keys, boxes, readings = {}) => ({
  photos: [...keys].map((key) => page(key)),
  boxes,
  readings,
});
const labels = (state) =>
  placedBoxes({ ...state, boxes: settledBoxes(state) }).map(
    (one) => `${one.page}: ${describeBox(one).label}`,
  );

describe('a tap', () => {
  const readings = {
    a: reading({ 6: at(0.1, 0.1), 7: at(0.1, 0.6) }),
    b: reading({}, [at(0.1, 0.1, 0.8, 0.8)]),
    c: reading({ 8: at(0.1, 0.5) }, [at(0.1, 0.1)]),
  };

  test('keeps its plain box until the page is read, and then snaps to the question', () => {
    const waiting = picks('a', [tap('q', 'a', [0.2, 0.2])]);
    expect(settledBoxes(waiting)).toBe(waiting.boxes);
    const [snapped] = settledBoxes({ ...waiting, readings });
    expect(snapped).toEqual(box('q', 'a', expect.objectContaining({ y: expect.closeTo(0.1) })));
  });

  test('made twice gives one question', () => {
    const taps = [tap('q', 'a', [0.2, 0.15]), tap('twin', 'a', [0.3, 0.25])];
    expect(labels(picks('a', taps, readings))).toEqual(['a: Question 6']);
  });

  test.each([
    ['a', [0.2, 0.7]],
    ['c', [0.2, 0.2]],
  ])('on page %s brings the whole of a question that runs over three pages', (key, point) => {
    expect(labels(picks('abc', [tap('q', key, point)], readings))).toEqual([
      'a: Question 7',
      'b: Part of question 7',
      'c: Part of question 7',
    ]);
  });

  test('brings nothing from a page that does not follow', () => {
    const taps = [tap('q', 'a', [0.2, 0.7])];
    const jump = { ...readings, c: reading({ 12: at(0.1, 0.5) }, [at(0.1, 0.1)]) };
    expect(labels(picks('ac', taps, jump))).toEqual(['a: Question 7']);
    const photos = [page('a', { pdf: { page: 1 } }), page('b', { pdf: { page: 4 } })];
    expect(labels({ photos, boxes: taps, readings })).toEqual(['a: Question 7']);
  });
});

describe('an answer', () => {
  const ownerIn = (state) => {
    const placed = placedBoxes(state);
    return ownerOfAnswer(
      placed,
      placed.find(({ id }) => id === 'answer'),
    )?.id;
  };

  test('in the right half belongs to the question beside it, or above it in its own column', () => {
    const wide = [box('first', 'a', at(0.05, 0.1, 0.9)), box('second', 'a', at(0.05, 0.32))];
    const answer = box('answer', 'a', at(0.55, 0.34, 0.3, 0.1));
    const last = box('third', 'a', at(0.05, 0.6, 0.9));
    expect(ownerIn(picks('a', [...wide, last, answer]))).toBe('second');
    const columns = [box('left', 'a', at(0.05, 0.3)), box('right', 'a', at(0.52, 0.1))];
    expect(ownerIn(picks('a', [...columns, answer]))).toBe('right');
  });

  test('on a mark scheme goes by its number, and a printed question is asked about', () => {
    const rows = { 1: at(0.1, 0.1), 2: at(0.1, 0.4), 3: at(0.1, 0.7) };
    const readings = { a: reading(rows), b: reading(rows) };
    const picked = [box('one', 'a', rows[1]), box('two', 'a', rows[2])];
    expect(ownerIn(picks('ab', [...picked, box('answer', 'b', rows[1])], readings))).toBe('one');
    expect(
      ownerIn(picks('ab', [...picked, box('answer', 'a', rows[3])], readings)),
    ).toBeUndefined();
    expect(ownerIn(picks('ab', [...picked, box('answer', 'b', rows[1])]))).toBeUndefined();
  });

  test('goes with its question or that one’s page, while a shared figure stays', () => {
    const boxes = [
      box('q', 'a', at(0.1, 0.1)),
      box('other', 'b', at(0.1, 0.1)),
      box('answer', 'b', at(0.1, 0.4), { role: 'answer', partOf: ['q'] }),
      box('figure', 'b', at(0.1, 0.7), { partOf: ['q', 'other'] }),
    ];
    expect(withoutBoxes(boxes, ['q']).map(({ id }) => id)).toEqual(['other', 'figure']);
    expect(placedBoxes(picks('b', boxes)).map(({ id }) => id)).toEqual(['other', 'figure']);
  });

  test('is covered where it reaches into its question', () => {
    const answer = box('answer', 'a', at(0.1, 0.2), { role: 'answer', partOf: ['q'] });
    const [{ cuts }] = planQuestions(
      picks('a', [box('q', 'a', at(0.1, 0.1)), answer]),
      'each-page',
    );
    expect(cuts).toMatchObject([{ covers: [{ kind: 'area' }] }, { role: 'answer', covers: [] }]);
  });
});

test('a question is saved in its filter, with its printed number and its PDF’s page', () => {
  const readings = { a: reading({ 7: at(0.1, 0.1) }) };
  readings.a.questions[0].words = 'A tank fills';
  const photos = [page('a', { pdf: { name: 'Mock 2.pdf', page: 9 } })];
  expect(
    planQuestions({ photos, readings, boxes: [box('q', 'a', at(0.1, 0.1))] }, 'each-page'),
  ).toMatchObject([
    {
      origin: { page: 9, printedNumber: '7', opening: 'A tank fills', file: 'Mock 2' },
      cuts: [{ recipe: { filter: 'clean' } }],
    },
  ]);
});

test('a part whose question went with a removed page stands alone', () => {
  const boxes = [box('q', 'gone', at(0.1, 0.8)), box('rest', 'b', at(0.1, 0), { partOf: ['q'] })];
  expect(planQuestions(picks('b', boxes), 'each-page')).toMatchObject([{ id: 'rest' }]);
});

test('a mark scheme’s answers count toward a question’s images', () => {
  const plan = planQuestions(picks('abcdefghi', []), 'all-pages');
  expect(problemWithPlan(plan, { a: [{}] })).toBeUndefined();
  expect(problemWithPlan(plan, { a: [{}, {}] })).toMatch(/11 images.*at most 10/);
});

test('Undo brings a page back, and leaves boxes on their writing where another has turned', () => {
  const before = picks('ab', [box('q', 'b', at(0.1, 0.2, 0.4, 0.1))]);
  const turned = page('b');
  turned.image = { ...turned.image, path: 'turned', recipe: { ...RECIPE, rotation: 180 } };
  const { photos, boxes } = restored({ photos: [turned] }, { before, key: 'a', changesPage: true });
  expect(photos.map(({ image }) => image.path)).toEqual(['a', 'turned']);
  expect(boxes[0].rect).toMatchObject({ x: expect.closeTo(0.5), y: expect.closeTo(0.7) });
});
