// Lives six weeks with 300 questions, ten missed days and a Maths exam at the end.
import { describe, expect, test } from 'vitest';
import { A_MORNING, aLog, anExam, aQuestion, seededRandom } from '../../testing';
import { dailyPace, daysUntil, examQuestions, examSittingSize } from './exams';
import { inExamOrder, readinessFor, RUN_UP_DAYS } from './exams';
import { DAY, MINUTE } from './localDay';
import { countsInPractice, isPracticeOn } from './practice';
import { isNew, replayLogs } from './schedule';
import { sittingFrom, todayList } from './today';

const EXAM_DAY = 42;
const DAILY_LIMIT = 20;
const exam = anExam({ date: new Date(A_MORNING + EXAM_DAY * DAY).toISOString().slice(0, 10) });

function liveSixWeeks({ seed, size, missedFrom, sittingsADay }) {
  const random = seededRandom(seed);
  const questions = [];
  const logs = new Map();
  const life = { todaySittings: [], offeredInRunUp: new Set(), examOffers: [], questions };
  let now = A_MORNING;
  const moment = () => ({ now, timezone: 'Europe/London' });

  function sit(sitting) {
    for (const question of sitting) {
      now += MINUTE;
      const grade = random() < 0.3 ? 'again' : random() < 0.2 ? 'hard' : 'good';
      const before = logs.get(question.id);
      const practice =
        isPracticeOn(question.srs, moment()) && !countsInPractice(grade, before, moment());
      const log = aLog({
        questionId: question.id,
        at: now,
        grade,
        practice,
        seenReps: question.srs.reps,
      });
      logs.set(question.id, [...before, log]);
      question.srs = replayLogs(question, logs.get(question.id));
      if (daysUntil(exam, moment()) <= RUN_UP_DAYS) life.offeredInRunUp.add(question.id);
    }
  }

  for (let day = 0; day < EXAM_DAY; day += 1) {
    now = A_MORNING + day * DAY;
    // Six marked papers of 50 mistakes each.
    for (let index = 0; day % 5 === 0 && day < 30 && index < 50; index += 1) {
      const subject = random() < 0.4 ? 'Maths' : 'Physics';
      questions.push(aQuestion({ subject, createdAt: now + index }));
      logs.set(questions.at(-1).id, []);
    }
    if (day >= missedFrom && day < missedFrom + 10) continue;

    const daysLeft = daysUntil(exam, moment());
    if (daysLeft <= RUN_UP_DAYS) {
      const readiness = readinessFor(exam, moment());
      const ranked = examQuestions(exam.scope, questions)
        .map((question) => readiness(question, logs.get(question.id)))
        .sort(inExamOrder);
      const notYetSeen = ranked.filter(({ seen }) => seen === 'notYet').length;
      const offered = ranked.slice(0, examSittingSize(size, notYetSeen, daysLeft));
      life.examOffers.push({ offered, ranked, pace: dailyPace(notYetSeen, daysLeft) });
      sit(offered.map(({ question }) => question));
    }
    for (let count = 0; count < sittingsADay; count += 1) {
      const list = todayList(questions, moment(), DAILY_LIMIT);
      const sitting = sittingFrom(list, size);
      const taken = sitting.filter(({ srs }) => isNew(srs)).length;
      life.todaySittings.push({
        length: sitting.length,
        due: list.due.length,
        waiting: list.fresh.length,
        taken,
      });
      sit(sitting);
    }
  }
  return life;
}

describe.each([
  { seed: 1, size: 20, sittingsADay: 2, missedFrom: 16 },
  { seed: 2, size: 10, sittingsADay: 1, missedFrom: 12 },
  // These ten days end three days before the exam.
  { seed: 3, size: 'all', sittingsADay: 1, missedFrom: 29 },
])('sittings of $size, away from day $missedFrom', (habits) => {
  const { todaySittings, examOffers, offeredInRunUp, questions } = liveSixWeeks(habits);

  test('new questions are reached within three sittings, however long the backlog', () => {
    expect(questions).toHaveLength(300);
    expect(Math.max(...todaySittings.map(({ due }) => due))).toBeGreaterThan(40);
    todaySittings.forEach(({ waiting, length }, index) => {
      const reached = todaySittings.slice(index, index + 3).some(({ taken }) => taken > 0);
      if (waiting > 0) expect(reached).toBe(true);
      if (habits.size !== 'all') expect(length).toBeLessThanOrEqual(habits.size);
    });
  });

  test('every exam question is offered before its date, the weakest of those left first', () => {
    const maths = examQuestions(exam.scope, questions);
    expect(maths.length).toBeGreaterThan(100);
    expect(examOffers[0].pace).toBeLessThanOrEqual(examOffers[0].offered.length);
    expect(maths.filter(({ id }) => !offeredInRunUp.has(id))).toEqual([]);
    for (const { offered, ranked } of examOffers) {
      const left = ranked.flatMap(({ seen, missChance }) => (seen === 'notYet' ? missChance : []));
      if (left.length) expect(offered[0].missChance).toBe(Math.max(...left));
    }
  });
});

test('an exam ranks by memory on the day: often missed, then new, then well known', () => {
  const histories = {
    known: [
      ['good', 60],
      ['good', 55],
      ['easy', 40],
      ['easy', 20],
    ],
    missed: [
      ['again', 40],
      ['again', 30],
      ['again', 20],
    ],
    fresh: [],
  };
  const readiness = readinessFor(anExam({ date: '2025-03-13' }), {
    now: A_MORNING,
    timezone: 'UTC',
  });
  const ranked = Object.entries(histories).map(([text, grades]) =>
    readiness(
      aQuestion({ text, createdAt: A_MORNING - 2 * DAY }),
      grades.map(([grade, daysAgo]) =>
        aLog({ questionId: text, grade, at: A_MORNING - daysAgo * DAY }),
      ),
    ),
  );
  expect(ranked.sort(inExamOrder).map(({ question }) => question.text)).toEqual([
    'missed',
    'fresh',
    'known',
  ]);
});
