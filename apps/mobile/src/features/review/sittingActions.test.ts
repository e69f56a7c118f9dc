import { GRADES, HOUR, localDay, MINUTE, MISTAKE_TYPES } from '@mistake-journal/shared';
import { A_MORNING, aJournal, aLog, aQuestion } from '@mistake-journal/shared/testing';
import fc from 'fast-check';
import { storeJournal } from '../../../test/launchApp';
import { deviceMoment } from '../../lib/deviceTime';
import { createStore } from '../appStore';
import { openAccount } from '../account/accountActions';
import { selectLogs, selectQuestion, selectQuestions } from '../journal/selectors';
import { deleteQuestions } from '../questions/questionActions';
import { addReview } from '../reflection/logActions';
import { saveSettings } from '../settings/saveSettings';
import { EMPTY_REFLECTION, followedBy } from '../reflection/reflection';
import { addStroke, editAttempt } from './attemptActions';
import { intervalWords } from './gradeWords';
import { PAD } from './ink';
import { selectAttempt, selectSteps, selectTurn } from './selectors';
import { selectUnfinished } from './remaining';
import { gradeTurn, reveal, setPractice, skip, undo } from './sittingActions';
import { beginSitting, endSitting, restoreSitting, resumeSitting } from './sittings';

let now;
beforeEach(() => {
  now = A_MORNING;
  jest.spyOn(Date, 'now').mockImplementation(() => now);
});
afterEach(() => jest.restoreAllMocks());

let account;
async function start(accountId = account.id) {
  await account?.close();
  const store = createStore();
  account = await store.dispatch(openAccount(accountId));
  await store.dispatch(restoreSitting());
  return store;
}

async function sittingOn(records) {
  const store = await start((await storeJournal(records)).accountId);
  store.dispatch(beginSitting(records.questions.map(({ id }) => id)));
  return store;
}

async function grade(store, chosen) {
  store.dispatch(reveal());
  await store.dispatch(gradeTurn(chosen));
}

const schedulesAndLogs = (state) =>
  selectQuestions(state).map(({ id, srs }) => ({ srs, logs: selectLogs(state, id) }));

const words = fc.string({ unit: 'grapheme', maxLength: 12 }).map((text) => text.trim());
const aMove = fc.record({
  grade: fc.option(fc.constantFrom(...GRADES), { freq: 6 }),
  practice: fc.boolean(),
  wait: fc.constantFrom(0, 0, MINUTE, 11 * MINUTE, 20 * HOUR),
  reflection: fc.record({
    whyMissed: words,
    concept: words,
    correctMethod: words,
    mistakeType: fc.constantFrom(undefined, ...MISTAKE_TYPES),
  }),
});

test('undo is a round trip: each step back restores the schedules, the logs and the texts', async () => {
  const property = fc.asyncProperty(
    fc.nat(),
    fc.array(aMove, { maxLength: 8 }),
    async (seed, moves) => {
      const store = await sittingOn(aJournal(4, { seed, logsEach: seed % 4 }));
      const trail = [];
      for (const move of moves) {
        const questionId = selectTurn(store.getState())?.questionId;
        if (!questionId) break;
        now += move.wait;
        store.dispatch(setPractice(move.practice));
        store.dispatch(editAttempt(questionId, { reflection: move.reflection }));
        trail.unshift({ questionId, move, before: schedulesAndLogs(store.getState()) });
        if (move.grade) await grade(store, move.grade);
        else store.dispatch(skip());
      }
      for (const { questionId, move, before } of trail) {
        const typedSince = selectAttempt(store.getState(), questionId).reflection;
        await store.dispatch(undo());
        const state = store.getState();
        expect(schedulesAndLogs(state)).toEqual(before);
        expect(selectTurn(state).questionId).toBe(questionId);
        // A question that came back can have later words too, and both are kept.
        const expected = move.grade ? followedBy(move.reflection, typedSince) : typedSince;
        expect(selectAttempt(state, questionId).reflection).toEqual(expected);
        if (move.grade) expect(expected.whyMissed.startsWith(move.reflection.whyMissed)).toBe(true);
      }
      expect(selectSteps(store.getState())).toEqual([]);
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 60 });
});

test('a grade gives the wait that its button showed, also after a review from a fast clock', async () => {
  const question = aQuestion();
  const reviewLogs = [-200, -100, 1].map((hours) =>
    aLog({ questionId: question.id, at: now + hours * HOUR, grade: hours > 0 ? 'easy' : 'good' }),
  );
  const store = await sittingOn({ questions: [question], reviewLogs });
  const srs = () => selectQuestion(store.getState(), question.id).srs;
  const { timezone } = deviceMoment();
  const shown = intervalWords(srs(), 'hard', { now, timezone });
  store.dispatch(setPractice(false));
  await grade(store, 'hard');
  expect(`${localDay(srs().dueAt, timezone) - localDay(srs().lastReviewedAt, timezone)} d`).toBe(
    shown,
  );
  expect(selectLogs(store.getState(), question.id).at(-1).grade).toBe('hard');
});

test('a kill between storing a grade or an undo and noting it repeats and loses nothing', async () => {
  const questions = [aQuestion(), aQuestion()];
  const reflection = { ...EMPTY_REFLECTION, concept: 'Limits' };
  const killedAfter = async (store, action) => {
    await account.drafts.whenStored();
    jest.spyOn(account.journal, 'writeNote').mockResolvedValue();
    await store.dispatch(action);
    return start();
  };
  let store = await sittingOn({ questions });
  store.dispatch(reveal());
  store.dispatch(editAttempt(questions[0].id, { reflection }));

  store = await killedAfter(store, gradeTurn('good'));
  expect(selectTurn(store.getState()).questionId).toBe(questions[1].id);
  expect(selectLogs(store.getState(), questions[0].id)).toMatchObject([reflection]);

  store = await killedAfter(store, undo());
  expect(selectTurn(store.getState())).toMatchObject({
    questionId: questions[0].id,
    isRevealed: true,
  });
  expect(selectAttempt(store.getState(), questions[0].id).reflection).toEqual(reflection);
});

test('an ended sitting keeps what was typed for a question, but not its working', async () => {
  const { id } = aQuestion();
  const reflection = { ...EMPTY_REFLECTION, whyMissed: 'Half a tho' };
  const store = await sittingOn({ questions: [aQuestion({ id })] });
  store.dispatch(editAttempt(id, { reflection }));
  store.dispatch(addStroke(id, { surface: PAD, points: [[1, 2]] }));
  // Deleted for a moment, as by a slip that is then undone.
  const bringBack = await deleteQuestions(account.journal, [id]);
  store.dispatch(endSitting());
  await bringBack();
  expect(selectAttempt((await start()).getState(), id)).toEqual({ reflection, ink: [] });
});

/** Questions that are not due for three more days. */
function notDue(count) {
  const questions = Array.from({ length: count }, () => aQuestion());
  const reviewLogs = questions.map(({ id }) =>
    aLog({ questionId: id, at: now - HOUR, grade: 'easy' }),
  );
  return { questions, reviewLogs };
}

const lastLog = (store, { id }) => selectLogs(store.getState(), id).at(-1);
const unfinished = (store) => selectUnfinished(store.getState(), deviceMoment());

describe('Practice', () => {
  test('is on for a question that is not due, where only the day’s first miss counts', async () => {
    const records = notDue(1);
    const [question] = records.questions;
    const store = await sittingOn(records);
    const kept = [];
    for (const [wait, chosen] of [
      [0, 'easy'],
      [0, 'again'],
      [0, 'again'],
      [0, 'good'],
      [11 * MINUTE, 'good'],
      [0, 'again'],
    ]) {
      now += wait + 1000;
      store.dispatch(beginSitting([question.id]));
      await grade(store, chosen);
      kept.push(Boolean(lastLog(store, question).practice));
    }
    expect(kept).toEqual([true, false, true, true, false, true]);
  });

  test.each([
    [true, () => ({ questions: [aQuestion(), aQuestion(), aQuestion()] })],
    [false, () => notDue(3)],
  ])('set to %s holds through grades, undo and a restart', async (isOn, recordsFor) => {
    const records = recordsFor();
    let store = await sittingOn(records);
    store.dispatch(setPractice(isOn));
    await grade(store, 'good');
    await store.dispatch(undo());
    await grade(store, 'good');
    await grade(store, 'good');
    store = await start();
    await grade(store, 'good');
    expect(records.questions.map((each) => Boolean(lastLog(store, each).practice))).toEqual([
      isOn,
      isOn,
      isOn,
    ]);
  });
});

describe('an unfinished sitting', () => {
  const fresh = (count) =>
    Array.from({ length: count }, (_, createdAt) => aQuestion({ createdAt }));
  const reviewElsewhere = ({ id }) =>
    account.journal.transact((transaction) =>
      addReview(transaction, { id: `elsewhere-${id}`, questionId: id, grade: 'good' }),
    );

  test('waits, with its working, while others come and go', async () => {
    const questions = fresh(4);
    let store = await sittingOn({ questions });
    await grade(store, 'good');
    store.dispatch(addStroke(questions[1].id, { surface: PAD, points: [[1, 2]] }));
    store.dispatch(beginSitting([questions[3].id]));
    await grade(store, 'good');
    store.dispatch(endSitting());
    store.dispatch(beginSitting([questions[2].id]));
    store.dispatch(reveal());

    store = await start();
    expect(unfinished(store)).toMatchObject({ number: 2, total: 3 });
    store.dispatch(resumeSitting(unfinished(store).id));
    expect(selectTurn(store.getState()).questionId).toBe(questions[1].id);
    expect(selectAttempt(store.getState(), questions[1].id).ink).toHaveLength(1);
  });

  test.each([[{ isToday: true }], [{}]])(
    '%j leaves out what was finished elsewhere',
    async (options) => {
      const questions = fresh(4);
      const store = await sittingOn({ questions });
      store.dispatch(
        beginSitting(
          questions.map(({ id }) => id),
          options,
        ),
      );
      await grade(store, 'again');
      store.dispatch(reveal());
      now += 11 * MINUTE;
      for (const question of questions.slice(0, 3)) await reviewElsewhere(question);
      expect(unfinished(store)).toMatchObject({ number: 2, total: 2 });
      store.dispatch(resumeSitting(unfinished(store).id));
      expect(selectTurn(store.getState()).questionId).toBe(questions[3].id);

      await reviewElsewhere(questions[3]);
      expect(unfinished(store)).toBeUndefined();
    },
  );

  test('from Today keeps to a lowered daily limit, which a deletion does not raise', async () => {
    const questions = fresh(6);
    const store = await sittingOn({ questions });
    store.dispatch(
      beginSitting(
        questions.map(({ id }) => id),
        { isToday: true },
      ),
    );
    await grade(store, 'good');
    await grade(store, 'good');
    await deleteQuestions(account.journal, [questions[0].id]);
    await saveSettings(account.journal, { dailyLimit: 3 });
    store.dispatch(resumeSitting(unfinished(store).id));
    await grade(store, 'good');
    expect(selectTurn(store.getState())).toBeUndefined();
  });
});

test('a sitting that is replaced or ended leaves nothing behind', async () => {
  const questions = [aQuestion(), aQuestion()];
  const store = await sittingOn({ questions });
  store.dispatch(beginSitting([questions[1].id]));
  const restarted = await start();
  expect(selectTurn(restarted.getState()).questionId).toBe(questions[1].id);
  restarted.dispatch(endSitting());
  await account.drafts.whenStored();
  expect(await account.journal.noteNames('drafts/')).toEqual([]);
});
