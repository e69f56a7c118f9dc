import { describe, expect, test } from 'vitest';
import { A_MORNING, aLog, aQuestion } from '../../testing';
import { DAY, HOUR, MINUTE } from './localDay';
import { replayLogs } from './schedule';
import { localScore, localSuggestions } from './score';
import { todayList } from './today';

const moment = { now: A_MORNING, timezone: 'UTC' };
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
  test('has the most overdue first, and nothing deleted or not yet due', () => {
    const questions = [
      reviewed('due today', [['good', DAY]]),
      reviewed('overdue', [['good', 9 * DAY]]),
      reviewed('tomorrow', [['good', HOUR]]),
      reviewed('deleted', [['good', 9 * DAY]], { deleted: true }),
    ];
    expect(texts(todayList(questions, moment, 20).due)).toEqual(['overdue', 'due today']);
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
    expect(localScore(missed, A_MORNING)).toBeCloseTo(3 * 2 + 2 + 14 / 5 + 2);
    expect(localScore(reviewed('never viewed', []), A_MORNING)).toBe(30 / 5);
  });

  test('come best first, with their reasons', () => {
    const suggestions = localSuggestions([aQuestion(), missed], moment, 10);
    expect(suggestions.map(({ reasons }) => reasons)).toEqual([
      ['Missed 2×', 'Important', 'Overdue', 'Not seen 14 days'],
      ['New'],
    ]);
  });

  test('leave out a question reviewed today unless it is due again', () => {
    const back = reviewed('back', [['again', 11 * MINUTE]]);
    const questions = [
      reviewed('passed', [['good', HOUR]]),
      reviewed('waiting', [['again', MINUTE]]),
      back,
    ];
    expect(localSuggestions(questions, moment, 10).map(({ questionId }) => questionId)).toEqual([
      back.id,
    ]);
  });
});
