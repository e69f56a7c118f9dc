import { planQuestions, problemWithPlan } from './plan';

const page = (key, filter = 'clean') => ({
  key,
  image: {
    width: 1000,
    height: 1400,
    covers: [],
    source: key,
    recipe: { corners: null, rotation: 0, filter },
  },
});
const box = (id, onPage, y, more = {}) => ({
  id,
  page: onPage,
  rect: { x: 0.1, y, width: 0.3, height: 0.2 },
  role: 'question',
  partOf: [],
  ...more,
});

test('an answer box that reaches into its question is covered there', () => {
  const boxes = [box('q', 'a', 0.1), box('answer', 'a', 0.2, { role: 'answer', partOf: ['q'] })];
  const [{ cuts }] = planQuestions({ photos: [page('a')], boxes }, 'each-page');
  expect(cuts).toMatchObject([{ covers: [{ kind: 'area' }] }, { role: 'answer', covers: [] }]);
});

test('a part whose question went with a removed page stands alone', () => {
  const boxes = [box('q', 'gone', 0.8), box('rest', 'b', 0, { partOf: ['q'] })];
  expect(planQuestions({ photos: [page('b')], boxes }, 'each-page')).toMatchObject([
    { id: 'rest' },
  ]);
});

test('No pen keeps each colour version as an answer, and these count toward the limit', () => {
  const photos = [...'abcdef'].map((key) => page(key, 'no-pen'));
  const plan = planQuestions({ photos, boxes: [] }, 'all-pages');
  expect(plan[0].cuts[6]).toMatchObject({ role: 'answer', recipe: { filter: 'colour' } });
  expect(problemWithPlan(plan)).toMatch(/12 images.*at most 10/);
});
