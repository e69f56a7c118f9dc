import { describe, expect, test } from 'vitest';
import { A_MORNING, aLog, aQuestion } from '../../testing';
import { DAY, HOUR, MINUTE } from './localDay';
import { replayLogs } from './schedule';
import { localScore, localSuggestions } from './score';
import { sittingFrom, todayList } from './today';

const moment = { now: A_MORNING, timezone: 'UTC' };
const noLogs = () => [];
const texts = (questions) => questions.map(({ text }) => text);

/** A question from 40 days ago with its grades, each given so long before now. */
function reviewed(text, grades, fields = {}) {
  const question = aQuestion({ text, createdAt: A_MORNING - 40 * DAY, ...fields });
  const logs = grades.map(([grade, ago]) =>
    aLog({ questionId: question.id, grade, at: A_MORNING - ago }),
  );
  return { ...question, srs: replayLogs(question, logs) };
}

describe('the Today list', () => {
  test('has the most overdue first, and nothing deleted, retired or not yet due', () => {
    const questions = [
      reviewed('due today', [['good', DAY]]),
      reviewed('overdue', [['good', 9 * DAY]]),
      reviewed('tomorrow', [['good', HOUR]]),
      reviewed('deleted', [['good', 9 * DAY]], { deleted: true }),
      reviewed('retired', [['good', 9 * DAY]], { retired: true }),
      aQuestion({ retired: true }),
    ];
    expect(texts(todayList(questions, moment, 20).due)).toEqual(['overdue', 'due today']);
    expect(todayList(questions, moment, 20).fresh).toEqual([]);
  });

  test('takes new questions oldest first, within what is left of the daily limit', () => {
    const fresh = [3, 1, 2].map((age) =>
      aQuestion({ text: `${age} days old`, createdAt: A_MORNING - age * DAY }),
    );
    const questions = [...fresh, reviewed('started today', [['good', HOUR]])];
    expect(texts(todayList(questions, moment, 3).fresh)).toEqual(['3 days old', '2 days old']);
    expect(todayList(questions, moment, 0).fresh).toEqual([]);
    expect(todayList(questions, { ...moment, now: A_MORNING + DAY }, 3).fresh).toHaveLength(3);
  });
});

test('the daily limit refills at 04:00, and deleting a question frees no place', () => {
  const questions = [aQuestion(), reviewed('gone', [['good', HOUR]], { deleted: true })];
  const freshAfter = (wait) => todayList(questions, { ...moment, now: A_MORNING + wait }, 1).fresh;
  expect(freshAfter(19 * HOUR - 1)).toEqual([]);
  expect(freshAfter(19 * HOUR)).toHaveLength(1);
});

test.each([
  [20, 277, 20, [15, 5]],
  [10, 277, 20, [7, 3]],
  [20, 277, 2, [18, 2]],
  [20, 4, 20, [4, 16]],
  [20, 4, 3, [4, 3]],
  ['all', 277, 20, [277, 20]],
])('a sitting of %s from %d due and %d new takes %j', (size, dueCount, newCount, taken) => {
  const [due, fresh] = [dueCount, newCount].map((length) =>
    Array.from({ length }, () => aQuestion()),
  );
  expect(sittingFrom({ due, fresh }, size)).toEqual([
    ...due.slice(0, taken[0]),
    ...fresh.slice(0, taken[1]),
  ]);
});

describe('local suggestions', () => {
  const missed = reviewed(
    'missed',
    [
      ['again', 20 * DAY],
      ['again', 14 * DAY],
    ],
    { important: true },
  );
  missed.srs.lastViewedAt = A_MORNING - 14 * DAY;

  test('score lapses, importance, days unseen and being overdue', () => {
    expect(localScore(missed, moment)).toBeCloseTo(3 * 2 + 2 + 14 / 5 + 2);
    expect(localScore(reviewed('never viewed', []), moment)).toBe(30 / 5);
  });

  test('come best first, with their reasons', () => {
    const suggestions = localSuggestions([aQuestion(), missed], noLogs, moment, 10);
    expect(suggestions.map(({ reasons }) => reasons)).toEqual([
      ['Missed 2×', 'Important', 'Overdue', 'Not seen 14 days'],
      ['New'],
    ]);
  });

  test('leave out what is retired or was practised today, but not what was just saved', () => {
    const [practised, saved] = [reviewed('practised', [['good', 9 * DAY]]), aQuestion()];
    const logsOf = (questionId) => [
      questionId === saved.id
        ? aLog({ questionId, practice: true, grade: 'again' })
        : aLog({ questionId, practice: true, seenReps: 1 }),
    ];
    const suggested = (questions, logs) =>
      localSuggestions(questions, logs, moment, 10).map(({ questionId }) => questionId);
    expect(suggested([practised, saved], logsOf)).toEqual([saved.id]);
    expect(suggested([{ ...missed, retired: true }], noLogs)).toEqual([]);
  });

  test('leave out a question reviewed today unless it is due again', () => {
    const back = reviewed('back', [['again', 11 * MINUTE]]);
    const questions = [
      reviewed('passed', [['good', HOUR]]),
      reviewed('waiting', [['again', MINUTE]]),
      back,
    ];
    expect(
      localSuggestions(questions, noLogs, moment, 10).map(({ questionId }) => questionId),
    ).toEqual([back.id]);
  });
});
