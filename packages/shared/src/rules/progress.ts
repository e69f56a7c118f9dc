// What the reviews and reflections add up to: success by week, the load ahead, and what keeps
// going wrong.
import { MISTAKE_TYPE_LABELS, type Question } from '../records/question';
import type { ReviewLog } from '../records/reviewLog';
import { dayOf, startOfStudyDay, studyDay, type Moment } from './localDay';
import { isFirstReflection } from './practice';
import { dueTime, isDue, isNew } from './schedule';
import { nameKeys } from './subjects';
import { tidySpacing } from './text';
import { isInPlay } from './today';

export const WEEKS_SHOWN = 8;
export const DAYS_AHEAD = 14;
/** Misses are ranked over this many days, and compared with as many before them. */
export const RECENT_DAYS = 14;
/** A week with fewer first tries gets no percentage. */
export const FEWEST_TRIES = 5;
const FEWEST_MISSES_FOR_TREND = 4;
const WEEK = 7;

export const CAUSE_KINDS = ['concepts', 'mistakeTypes', 'chapters'] as const;
export type CauseKind = (typeof CAUSE_KINDS)[number];

/** Seven study days, the last of which is `lastDay`. */
export interface Week {
  lastDay: number;
  tries: number;
  passes: number;
}

/** A concept, mistake type or chapter that misses were put down to. */
export interface Cause {
  key: string;
  name: string;
  /** A chapter's subject, as two subjects can each have a "Chapter 1". */
  subject?: string;
  recent: number;
  before: number;
  /** The questions behind the misses of both periods, unless retired. */
  questions: Set<Question>;
}

export interface ProgressReport extends Record<CauseKind, Cause[]> {
  /** Oldest first. */
  weeks: Week[];
  /** How many fall due on each day. Today comes first, and holds the overdue too. */
  load: number[];
  /** Whether anything was tried in the earlier period, so that trends mean something. */
  canCompare: boolean;
}

export type Trend = 'rising' | 'falling' | 'steady' | 'unknown';

/** A difference smaller than the square root of the misses is as likely to be chance. */
export function trendOf({ recent, before }: Cause, canCompare: boolean): Trend {
  if (!canCompare || recent + before < FEWEST_MISSES_FOR_TREND) return 'unknown';
  if (Math.abs(recent - before) <= Math.sqrt(recent + before)) return 'steady';
  return recent > before ? 'rising' : 'falling';
}

export function successOf({ tries, passes }: Omit<Week, 'lastDay'>): number | undefined {
  return tries < FEWEST_TRIES ? undefined : passes / tries;
}

/** Takes questions one at a time, so that a large journal can be read between frames. */
export class ProgressTally {
  private readonly today: number;
  private readonly since: number;
  private readonly weeks: Week[];
  private readonly load: number[] = Array<number>(DAYS_AHEAD).fill(0);
  private readonly causes: Record<CauseKind, Map<string, Cause>> = {
    concepts: new Map(),
    mistakeTypes: new Map(),
    chapters: new Map(),
  };
  private readonly keyOf = nameKeys();
  private canCompare = false;

  constructor(private readonly moment: Moment) {
    this.today = dayOf(moment).day;
    this.since = startOfStudyDay(this.today - WEEKS_SHOWN * WEEK + 1, moment.timezone);
    this.weeks = Array.from({ length: WEEKS_SHOWN }, (_, index) => ({
      lastDay: this.today - (WEEKS_SHOWN - 1 - index) * WEEK,
      tries: 0,
      passes: 0,
    }));
  }

  /** `logs` are the question's live ones, oldest first. */
  add(question: Question, logs: readonly ReviewLog[]): void {
    this.addLoad(question);
    const byAge = new Map<number, ReviewLog[]>();
    for (const log of logs) {
      if (log.at < this.since) continue;
      const age = Math.max(0, this.today - studyDay(log.at, this.moment.timezone));
      byAge.set(age, [...(byAge.get(age) ?? []), log]);
    }
    // A second try on the same day says little, so each day counts once.
    byAge.forEach((ofDay, age) => {
      const firstTry = ofDay.find((log) => !isFirstReflection(log, logs));
      if (firstTry) this.addTry(firstTry, age);
      if (age < 2 * RECENT_DAYS && ofDay.some(({ grade }) => grade === 'again'))
        this.addMiss(question, logs, ofDay.at(-1)!, age);
    });
  }

  report(): ProgressReport {
    const ranked = (kind: CauseKind): Cause[] =>
      [...this.causes[kind].values()]
        .filter(({ recent }) => recent > 0)
        .sort((a, b) => b.recent - a.recent || b.before - a.before || (a.key < b.key ? -1 : 1));
    return {
      weeks: this.weeks,
      load: this.load,
      canCompare: this.canCompare,
      concepts: ranked('concepts'),
      mistakeTypes: ranked('mistakeTypes'),
      chapters: ranked('chapters'),
    };
  }

  private addLoad(question: Question): void {
    const { srs } = question;
    const { timezone } = this.moment;
    if (!isInPlay(question) || isNew(srs)) return;
    if (isDue(srs, this.moment)) this.load[0] += 1;
    else if ((srs.dueDay ?? 0) < this.today + DAYS_AHEAD) {
      const ahead = studyDay(dueTime(srs, timezone), timezone) - this.today;
      if (ahead < DAYS_AHEAD) this.load[ahead] += 1;
    }
  }

  private addTry({ grade }: ReviewLog, age: number): void {
    const week = this.weeks[WEEKS_SHOWN - 1 - Math.floor(age / WEEK)];
    week.tries += 1;
    if (grade !== 'again') week.passes += 1;
    if (age >= RECENT_DAYS && age < 2 * RECENT_DAYS) this.canCompare = true;
  }

  /** A miss that names no concept or type has the one that the question was last given. */
  private addMiss(
    question: Question,
    logs: readonly ReviewLog[],
    lastOfDay: ReviewLog,
    age: number,
  ): void {
    const known = logs.slice(0, logs.indexOf(lastOfDay) + 1);
    const concept = known.findLast((log) => log.concept)?.concept;
    const type = known.findLast((log) => log.mistakeType)?.mistakeType ?? question.mistakeType;
    const count = (kind: CauseKind, name?: string, subject?: string): void => {
      if (!name || !this.keyOf(name)) return;
      const key = `${this.keyOf(subject)}\n${this.keyOf(name)}`;
      let cause = this.causes[kind].get(key);
      if (!cause) {
        const counts = { recent: 0, before: 0, questions: new Set<Question>() };
        cause = { key, name: tidySpacing(name), subject, ...counts };
        this.causes[kind].set(key, cause);
      }
      cause[age < RECENT_DAYS ? 'recent' : 'before'] += 1;
      if (isInPlay(question)) cause.questions.add(question);
    };
    count('concepts', concept);
    count('mistakeTypes', type && MISTAKE_TYPE_LABELS[type]);
    count('chapters', question.chapter, question.subject);
  }
}
