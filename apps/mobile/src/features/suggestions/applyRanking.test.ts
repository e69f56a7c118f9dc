import { DAY, freshSrs, HOUR, localSuggestions } from '@mistake-journal/shared';
import { A_MORNING, aQuestion } from '@mistake-journal/shared/testing';
import { applyRanking } from './applyRanking';

const moment = { now: A_MORNING, timezone: 'UTC' };
const question = (id, daysOld, srs?) => {
  const createdAt = A_MORNING - daysOld * DAY;
  return aQuestion({ id, createdAt, srs: { ...freshSrs(createdAt), ...srs } });
};
const ranked = (ids, generatedAt = A_MORNING - HOUR) =>
  ids.map((questionId) => ({ questionId, score: 0, reasons: ['Fading'], generatedAt }));

function shown(questions, ranking) {
  const questionOf = (id) => questions.find((each) => each.id === id);
  const list = applyRanking(
    localSuggestions(questions, () => [], moment, 30),
    ranking,
    questionOf,
    moment,
  );
  return list.map(({ questionId, reasons }) => `${questionId}: ${reasons[0]}`);
}

test('ranked candidates take the server’s order, and the others keep their places', () => {
  const questions = [question('a', 20), question('b', 10), question('c', 5)];
  expect(shown(questions, ranked(['c', 'gone', 'a', 'c']))).toEqual([
    'c: Fading',
    'b: Not seen 10 days',
    'a: Fading',
  ]);
});

test('yesterday’s ranking keeps its order but not its reasons', () => {
  const ranking = ranked(['b', 'a'], A_MORNING - DAY);
  expect(shown([question('a', 20), question('b', 10)], ranking)).toEqual([
    'b: Not seen 10 days',
    'a: Not seen 20 days',
  ]);
});

test('a question that was reviewed since loses the place that the server gave it', () => {
  const again = question('b', 1, { lastReviewedAt: A_MORNING - HOUR / 2, dueAt: A_MORNING });
  expect(shown([question('a', 20), again], ranked(['b', 'a']))).toEqual([
    'a: Fading',
    'b: Due today',
  ]);
});
