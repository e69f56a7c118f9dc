// The memory model (FSRS): a question's chance of being missed, and what is at stake if it is.
import { fsrs, Rating, type FSRSState } from 'ts-fsrs';
import type { Grade, ReviewLog } from '../records/reviewLog';
import { DAY, localDay } from './localDay';
import { compareLogs } from './schedule';
import type { Scored } from './score';

const model = fsrs();

const RATINGS: Record<Grade, Rating> = {
  again: Rating.Again,
  hard: Rating.Hard,
  good: Rating.Good,
  easy: Rating.Easy,
};

const IMPORTANT_WEIGHT = 0.5;
const LAPSE_WEIGHT = 0.05;
const LAPSES_COUNTED = 5;
/** What a learner who has no history is taken to miss on a second try within the day. */
const SAME_DAY_PRIOR = { misses: 0.5, attempts: 4 };
/** Within the day, a question that was just solved is this much less likely to be missed. */
const JUST_SOLVED = 0.5;

export type Try = Pick<ReviewLog, 'id' | 'at' | 'grade' | 'timezone'>;

export interface Assessment {
  missChance: number;
  /** The chance of a miss, weighted by importance and lapses. */
  priority: number;
  /** The memory model's estimate. It has none for a question last tried under a day ago. */
  recall?: number;
}

/** Gaps are calendar days, as in the model's training data: a night's sleep counts as one. */
function memoryAfter(attempts: Try[]): FSRSState {
  const days = attempts.map(({ at, timezone }) => localDay(at, timezone));
  let memory: FSRSState | null = null;
  attempts.forEach(({ grade }, index) => {
    const gap = index ? Math.max(0, days[index] - days[index - 1]) : 0;
    memory = model.next_state(memory, gap, RATINGS[grade]);
  });
  return memory!;
}

/** FSRS counts in days, so within one the question's own record of misses stands in for it. */
function sameDayMissChance(attempts: Try[]): number {
  const misses = attempts.filter(({ grade }) => grade === 'again').length;
  const rate = (misses + SAME_DAY_PRIOR.misses) / (attempts.length + SAME_DAY_PRIOR.attempts);
  return attempts.at(-1)!.grade === 'again' ? rate : rate * JUST_SOLVED;
}

interface Trace {
  lastAt: number;
  stability: number;
  sameDayMissChance: number;
}

function traceOf(logs: readonly Try[]): Trace {
  const attempts = [...logs].sort(compareLogs);
  return {
    lastAt: attempts.at(-1)!.at,
    stability: memoryAfter(attempts).stability,
    sameDayMissChance: sameDayMissChance(attempts),
  };
}

// The app keeps a question's array of logs until one changes, so each history is read once.
const traces = new WeakMap<readonly Try[], Trace>();

function traceFor({ createdAt }: Scored, logs: readonly Try[]): Trace {
  // A question is in the journal because it was missed, so a new one starts from that miss.
  if (!logs.length) return traceOf([{ id: '', at: createdAt, grade: 'again', timezone: 'UTC' }]);
  const trace = traces.get(logs) ?? traceOf(logs);
  traces.set(logs, trace);
  return trace;
}

/** As things will stand at `at`, if the question is not tried before then. */
export function assess(question: Scored, logs: readonly Try[], at: number): Assessment {
  const trace = traceFor(question, logs);
  const days = (at - trace.lastAt) / DAY;
  const recall = days < 1 ? undefined : model.forgetting_curve(days, trace.stability);
  const missChance = recall === undefined ? trace.sameDayMissChance : 1 - recall;
  const stakes =
    1 +
    (question.important ? IMPORTANT_WEIGHT : 0) +
    LAPSE_WEIGHT * Math.min(question.srs.lapses, LAPSES_COUNTED);
  return { missChance, priority: missChance * stakes, recall };
}
