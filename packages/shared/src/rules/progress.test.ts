import { expect, test } from 'vitest';
import { A_MORNING, aLog, aQuestion } from '../../testing';
import { DAY, MINUTE } from './localDay';
import { ProgressTally, successOf, trendOf } from './progress';
import { replayLogs } from './schedule';

/** Each history is a question's fields and its logs, as `[days ago, grade, fields]`. */
function reportOf(...histories) {
  const tally = new ProgressTally({ now: A_MORNING + 60 * MINUTE, timezone: 'UTC' });
  for (const [fields, rows] of histories) {
    const question = aQuestion(fields);
    const logs = rows.map(([daysAgo, grade, more], index) =>
      aLog({ questionId: question.id, at: A_MORNING - daysAgo * DAY + index, grade, ...more }),
    );
    tally.add({ ...question, srs: replayLogs(question, logs) }, logs);
  }
  return tally.report();
}

const counts = (causes) => causes.map(({ name, recent, before }) => [name, recent, before]);

test('success counts each question’s first try of a day, and no first reflection', () => {
  const { weeks } = reportOf(
    [
      {},
      [
        [70, 'good'],
        [7, 'good'],
        [6, 'again'],
        [6, 'good'],
        [0, 'hard'],
      ],
    ],
    [
      {},
      [
        [2, 'again', { practice: true }],
        [2, 'good'],
      ],
    ],
  );
  expect(weeks.slice(-2)).toMatchObject([
    { tries: 1, passes: 1 },
    { tries: 3, passes: 2 },
  ]);
  expect(weeks.reduce((sum, { tries }) => sum + tries, 0)).toBe(4);
  expect(successOf(weeks.at(-1))).toBeUndefined();
  expect(successOf({ tries: 5, passes: 4 })).toBe(0.8);
});

test('the load puts the overdue on today, and leaves out the new, the retired and the distant', () => {
  const { load } = reportOf(
    [{}, [[9, 'good']]],
    [{}, [[0, 'again']]],
    [{}, [[0, 'good']]],
    [{}, [[0, 'easy']]],
    [
      {},
      [
        [2, 'easy'],
        [1, 'easy'],
        [0, 'easy'],
      ],
    ],
    [{ retired: true }, [[9, 'good']]],
    [{}, []],
  );
  expect(load).toEqual([2, 1, 0, 1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0]);
});

test('causes are ranked by recent misses, in any spelling, and a bare miss keeps the last named', () => {
  const chapter = { subject: 'Maths', chapter: 'One' };
  const report = reportOf(
    [
      chapter,
      [
        [20, 'again', { concept: 'Chain rule', mistakeType: 'concept' }],
        [3, 'again'],
        [3, 'again'],
      ],
    ],
    [{ ...chapter, mistakeType: 'time' }, [[1, 'again', { concept: 'chain  RULE' }]]],
    [{ subject: 'Physics', chapter: 'One', retired: true }, [[13, 'again', { concept: 'Units' }]]],
    [
      {},
      [
        [14, 'again', { concept: 'Limits' }],
        [2, 'good', { concept: 'Limits' }],
      ],
    ],
  );
  expect(counts(report.concepts)).toEqual([
    ['Chain rule', 2, 1],
    ['Units', 1, 0],
  ]);
  expect(report.concepts.map(({ questions }) => questions.length)).toEqual([2, 0]);
  expect(counts(report.mistakeTypes)).toEqual([
    ['Concept', 1, 1],
    ['Time', 1, 0],
  ]);
  expect(report.chapters).toMatchObject([
    { subject: 'Maths', recent: 2 },
    { subject: 'Physics', recent: 1 },
  ]);
  expect(report.canCompare).toBe(true);
});

test.each([
  [6, 1, true, 'rising'],
  [1, 6, true, 'falling'],
  [22, 19, true, 'steady'],
  [2, 0, true, 'unknown'],
  [9, 0, false, 'unknown'],
])('%d misses after %d, with an earlier period %s, is %s', (recent, before, canCompare, trend) => {
  expect(trendOf({ recent, before }, canCompare)).toBe(trend);
});
