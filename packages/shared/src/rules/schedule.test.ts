import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { A_MORNING, aLog, aQuestion } from '../../testing';
import { GRADES } from '../records/reviewLog';
import { DAY, HOUR, MINUTE } from './localDay';
import { applyGrade, dueTime, freshSrs, isDue, replayLogs } from './schedule';

const SEEDED = { seed: 7, numRuns: 200 };
// Half-hour changes, changes at midnight, and both sides of the date line.
const ZONES = [
  'UTC',
  'Europe/London',
  'America/Santiago',
  'America/Havana',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const grading = fc.record({
  grade: fc.constantFrom(...GRADES),
  at: fc.integer({ min: Date.UTC(2024, 0), max: Date.UTC(2028, 0) }),
  timezone: fc.constantFrom(...ZONES),
});
const question = aQuestion();
const history = fc
  .array(fc.tuple(grading, fc.boolean(), fc.boolean()), { maxLength: 10 })
  .map((rows) =>
    rows.map(([fields, practice, tied]) =>
      aLog({ ...fields, questionId: question.id, practice, ...(tied && { at: A_MORNING }) }),
    ),
  );

const after = (...grades) =>
  grades.reduce(
    (srs, grade) => applyGrade(srs, { grade, at: A_MORNING, timezone: 'UTC' }),
    freshSrs(0),
  );
const inUtc = (now) => ({ now, timezone: 'UTC' });
const dateIn = (timeZone, at) => new Date(at).toLocaleDateString('en-CA', { timeZone });

describe('a grade', () => {
  test.each([
    [['good'], 1, 2.5],
    [['hard'], 1, 2.35],
    [['easy'], 3.25, 2.65],
    [['good', 'good'], 2.5, 2.5],
    [['good', 'good', 'hard'], 3, 2.35],
    [['good', 'easy'], 3.25, 2.65],
    [['good', 'again'], 0, 2.3],
    [['good', 'again', 'good'], 1, 2.3],
    [['again', 'easy'], 2.99, 2.45],
  ])('%j gives %d days and an ease of %d', (grades, intervalDays, ease) => {
    expect(after(...grades)).toMatchObject({
      intervalDays: expect.closeTo(intervalDays),
      ease,
      reps: grades.length,
    });
  });

  test('of Again is a lapse, due exactly 10 minutes later', () => {
    const srs = after('again');
    expect(srs.lapses).toBe(1);
    expect(isDue(srs, inUtc(A_MORNING + 10 * MINUTE - 1))).toBe(false);
    expect(isDue(srs, inUtc(A_MORNING + 10 * MINUTE))).toBe(true);
  });

  test('keeps the ease at 1.3 or more and the interval within a hundred years', () => {
    expect(after(...Array(10).fill('again')).ease).toBe(1.3);
    expect(after(...Array(30).fill('easy')).intervalDays).toBe(36_500);
  });

  test.each([
    ['Europe/London', '2025-03-30T00:30Z', '2025-03-31T03:00Z'],
    ['Europe/London', '2025-10-26T00:30Z', '2025-10-27T04:00Z'],
    ['America/Santiago', '2025-09-06T15:00Z', '2025-09-07T07:00Z'],
    ['America/Santiago', '2025-04-05T15:00Z', '2025-04-06T08:00Z'],
    ['America/Havana', '2025-11-01T15:00Z', '2025-11-02T09:00Z'],
    // 03:00 leaps to 04:00 in spring, and 04:00 falls back to 03:00 in autumn.
    ['Europe/Athens', '2025-03-29T12:00Z', '2025-03-30T01:00Z'],
    ['Europe/Athens', '2025-10-25T12:00Z', '2025-10-26T02:00Z'],
    ['UTC', '2025-03-10T23:55Z', '2025-03-11T04:00Z'],
    ['UTC', '2025-03-11T03:55Z', '2025-03-12T04:00Z'],
  ])('of Good in %s at %s is due at %s', (timezone, at, due) => {
    const srs = applyGrade(freshSrs(0), { grade: 'good', at: Date.parse(at), timezone });
    expect(srs.dueAt).toBe(Date.parse(due));
  });

  test('falls due at 04:00 on the right local date, in any zone', () => {
    const passing = grading.filter(({ grade }) => grade !== 'again');
    fc.assert(
      fc.property(passing, fc.integer({ min: 0, max: 200 }), (given, intervalDays) => {
        const srs = applyGrade({ ...freshSrs(0), intervalDays }, given);
        const date =
          Date.parse(dateIn(given.timezone, given.at)) + Math.round(srs.intervalDays) * DAY;
        expect(dateIn(given.timezone, srs.dueAt)).toBe(dateIn('UTC', date));
        const time = new Date(srs.dueAt).toLocaleTimeString('en-GB', { timeZone: given.timezone });
        expect(time).toBe('04:00:00');
      }),
      SEEDED,
    );
  });
});

describe('after a flight', () => {
  const passedIn = (timezone, at) =>
    applyGrade(freshSrs(0), { grade: 'good', at: Date.parse(at), timezone });

  test.each([
    [
      'west',
      'Asia/Tokyo',
      '2025-03-10T10:00+09:00',
      'America/Los_Angeles',
      '2025-03-11T04:00-07:00',
    ],
    ['west', 'Europe/London', '2025-03-10T09:00Z', 'America/Los_Angeles', '2025-03-11T04:00-07:00'],
    [
      'east',
      'America/Los_Angeles',
      '2025-03-10T20:00-07:00',
      'Asia/Tokyo',
      '2025-03-12T04:00+09:00',
    ],
    [
      'a little east',
      'Europe/London',
      '2025-03-10T09:00Z',
      'Europe/Paris',
      '2025-03-11T05:00+01:00',
    ],
  ])('%s from %s at %s, a pass is due in %s at %s', (_way, from, at, timezone, due) => {
    expect(dueTime(passedIn(from, at), timezone)).toBe(Date.parse(due));
  });

  test('a question is due from its due time, and not a moment before', () => {
    fc.assert(
      fc.property(grading, fc.constantFrom(...ZONES), (given, timezone) => {
        const srs = applyGrade(freshSrs(0), given);
        const now = dueTime(srs, timezone);
        expect(isDue(srs, { now, timezone })).toBe(true);
        expect(isDue(srs, { now: now - 1, timezone })).toBe(false);
      }),
      SEEDED,
    );
  });
});

describe('replay', () => {
  const replayed = (...logs) =>
    replayLogs(
      question,
      logs.map(([grade, hours, seenReps]) =>
        aLog({ questionId: question.id, grade, at: A_MORNING + hours * HOUR, seenReps }),
      ),
    );

  test.each([
    ['two devices that pass one due question count once', ['good', 1, 0], 1],
    ['a second pass that was asked for counts', ['good', 1, 1], 2.5],
    ['a pass from a device long offline counts once it is due again', ['good', 30, 0], 2.5],
    ['a miss on the other device always counts', ['again', 1, 0], 0],
    ['a log of format 1 counts as it always did', ['good', 1, undefined], 2.5],
  ])('%s', (_name, second, intervalDays) => {
    expect(replayed(['good', 0, 0], second)).toMatchObject({ intervalDays, reps: 2 });
  });

  test('does not depend on the order in which logs arrive', () => {
    const twoOrders = history.chain((logs) =>
      fc.tuple(fc.constant(logs), fc.shuffledSubarray(logs, { minLength: logs.length })),
    );
    fc.assert(
      fc.property(twoOrders, ([logs, shuffled]) => {
        expect(replayLogs(question, shuffled)).toEqual(replayLogs(question, logs));
      }),
      SEEDED,
    );
  });

  test('gives what the preview of the last grade promised', () => {
    fc.assert(
      fc.property(history, grading, (logs, given) => {
        const latest = aLog({ ...given, at: given.at + 1500 * DAY, questionId: question.id });
        const preview = applyGrade(replayLogs(question, logs), latest);
        expect(replayLogs(question, [...logs, latest])).toEqual(preview);
      }),
      SEEDED,
    );
  });

  test('skips practice and deleted logs, and keeps when the question was last viewed', () => {
    const logs = [{ practice: true }, { deleted: true }].map((fields) =>
      aLog({ ...fields, questionId: 'q' }),
    );
    expect(replayLogs({ createdAt: 5, srs: { lastViewedAt: 9 } }, logs)).toEqual({
      ...freshSrs(5),
      lastViewedAt: 9,
    });
  });
});

test('a log from a time zone that this device does not know is scheduled in the device’s own', () => {
  const own = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const gradedIn = (timezone) =>
    replayLogs(question, [
      aLog({ questionId: question.id, grade: 'good', at: A_MORNING, timezone }),
    ]);
  expect(gradedIn('Europe/Newtown')).toEqual(gradedIn(own));
});
