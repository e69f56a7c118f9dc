import { assess, DAY, HOUR, replayLogs } from '@mistake-journal/shared';
import { aLog, aQuestion } from '@mistake-journal/shared/testing';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer } from '../../../testing';

const now = Date.now();

/** A question with reviews given as [grade, days ago]. */
function reviewed(reviews, fields) {
  const question = aQuestion({ createdAt: now - 100 * DAY, ...fields });
  const logs = reviews.map(([grade, days]) =>
    aLog({ questionId: question.id, grade, at: now - days * DAY }),
  );
  return { question: { ...question, srs: replayLogs(question, logs) }, logs };
}
const priorityOf = ({ question, logs }) => assess(question, logs, now).priority;

const secure = () =>
  reviewed([
    ['easy', 60],
    ['easy', 40],
    ['easy', 2],
  ]);
const shaky = (fields) =>
  reviewed(
    [
      ['again', 22],
      ['again', 21],
      ['hard', 20],
    ],
    fields,
  );

describe('the ranking', () => {
  it('grows with time, weak answers and importance', () => {
    expect(priorityOf(reviewed([['good', 30]]))).toBeGreaterThan(
      priorityOf(reviewed([['good', 3]])),
    );
    expect(priorityOf(reviewed([['hard', 3]]))).toBeGreaterThan(
      priorityOf(reviewed([['easy', 3]])),
    );
    expect(priorityOf(shaky({ important: true }))).toBeGreaterThan(priorityOf(shaky()));
  });

  it('puts a new question, or one missed an hour ago, above one that is well known', () => {
    expect(priorityOf(reviewed([], { createdAt: now }))).toBeGreaterThan(priorityOf(secure()));
    expect(priorityOf(reviewed([['again', HOUR / DAY]]))).toBeGreaterThan(priorityOf(secure()));
  });

  it('takes logs in any order, and from the future', () => {
    const { question, logs } = shaky();
    expect(priorityOf({ question, logs: logs.toReversed() })).toBe(priorityOf({ question, logs }));
    expect(priorityOf(reviewed([['good', -1]]))).toBeGreaterThan(0);
  });
});

describe('POST /suggest', () => {
  let server;
  beforeAll(async () => void (server = await startTestServer()));
  afterAll(() => server.dispose());

  async function accountWith(...histories) {
    const account = await server.signIn();
    const questions = histories.map(({ question }) => question);
    await account.post('/sync/push', {
      questions,
      reviewLogs: histories.flatMap(({ logs }) => logs),
    });
    return account;
  }
  const candidatesOf = (...histories) => ({
    candidates: histories.map(({ question }, index) => ({
      questionId: question.id,
      score: 30 - index,
    })),
  });

  it('reorders the candidates by their history, with short reasons', async () => {
    const [known, weak] = [secure(), shaky({ important: true })];
    const { body } = await (
      await accountWith(known, weak)
    ).post('/suggest', candidatesOf(known, weak, weak));
    expect(body.suggestions).toEqual([
      { questionId: weak.question.id, reasons: ['At risk', 'Missed 2×', 'Important'] },
      { questionId: known.question.id, reasons: [expect.any(String)] },
    ]);
  });

  it('says nothing of deleted questions, or of another account’s', async () => {
    const [theirs, deleted] = [shaky(), shaky({ deleted: true })];
    await accountWith(theirs);
    const { body } = await (
      await accountWith(deleted)
    ).post('/suggest', candidatesOf(theirs, deleted));
    expect(body).toEqual({ suggestions: [] });
  });

  it('refuses strangers, and more than 30 candidates', async () => {
    const tooMany = candidatesOf(...Array.from({ length: 31 }, secure));
    const { status, body } = await (await server.signIn()).post('/suggest', tooMany);
    expect([status, body.error.message]).toEqual([400, expect.stringContaining('at most 30')]);
    expect((await server.anonymous.post('/suggest', { candidates: [] })).status).toBe(401);
  });
});
