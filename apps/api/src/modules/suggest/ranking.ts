// How much a question needs reviewing now: its chance of being missed, weighted by what is at stake.
import {
  compareLogs,
  DAY,
  localDay,
  type Grade,
  type ReviewLog,
  type Scored,
} from '@mistake-journal/shared';
import { fsrs, Rating, type FSRSState } from 'ts-fsrs';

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

export type Attempt = Pick<ReviewLog, 'id' | 'at' | 'grade' | 'timezone'>;

export interface Assessment {
  priority: number;
  /** The memory model's estimate. It has none for a question last tried under a day ago. */
  recall?: number;
}

/** Gaps are calendar days, as in the model's training data: a night's sleep counts as one. */
function memoryAfter(attempts: Attempt[]): FSRSState {
  const days = attempts.map(({ at, timezone }) => localDay(at, timezone));
  let memory: FSRSState | null = null;
  attempts.forEach(({ grade }, index) => {
    const gap = index ? Math.max(0, days[index] - days[index - 1]) : 0;
    memory = model.next_state(memory, gap, RATINGS[grade]);
  });
  return memory!;
}

/** FSRS counts in days, so within one the question's own record of misses stands in for it. */
function sameDayMissChance(attempts: Attempt[]): number {
  const misses = attempts.filter(({ grade }) => grade === 'again').length;
  const rate = (misses + SAME_DAY_PRIOR.misses) / (attempts.length + SAME_DAY_PRIOR.attempts);
  return attempts.at(-1)!.grade === 'again' ? rate : rate * JUST_SOLVED;
}

export function assess(question: Scored, logs: readonly Attempt[], now: number): Assessment {
  // A question is in the journal because it was missed, so a new one starts from that miss.
  const attempts: Attempt[] = logs.length
    ? [...logs].sort(compareLogs)
    : [{ id: '', at: question.createdAt, grade: 'again', timezone: 'UTC' }];
  const days = (now - attempts.at(-1)!.at) / DAY;
  const recall =
    days < 1 ? undefined : model.forgetting_curve(days, memoryAfter(attempts).stability);
  const missChance = recall === undefined ? sameDayMissChance(attempts) : 1 - recall;
  const stakes =
    1 +
    (question.important ? IMPORTANT_WEIGHT : 0) +
    LAPSE_WEIGHT * Math.min(question.srs.lapses, LAPSES_COUNTED);
  return { priority: missChance * stakes, recall };
}
