// What the reviews and reflections add up to: success by week, the load ahead, and what keeps
// going wrong.
import { MISTAKE_TYPE_LABELS, type MistakeType, type Question } from '../records/question';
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
  questions: Question[];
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
  /** Today's first. */
  private readonly dayStarts: number[];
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
    this.dayStarts = Array.from({ length: WEEKS_SHOWN * WEEK }, (_, age) =>
      startOfStudyDay(this.today - age, moment.timezone),
    );
    this.since = Math.min(...this.dayStarts);
    this.weeks = Array.from({ length: WEEKS_SHOWN }, (_, index) => ({
      lastDay: this.today - (WEEKS_SHOWN - 1 - index) * WEEK,
      tries: 0,
      passes: 0,
    }));
  }

  /** `logs` are the question's live ones, oldest first. */
  add(question: Question, logs: readonly ReviewLog[]): void {
    this.addLoad(question);
    // From the latest back, a day at a time: a second try on the same day says little.
    let last = logs.length - 1;
    while (last >= 0 && logs[last].at >= this.since) {
      const age = this.ageOf(logs[last]);
      let firstTry: ReviewLog | undefined;
      let wasMissed = false;
      let index = last;
      do {
        if (!isFirstReflection(logs[index], logs)) firstTry = logs[index];
        wasMissed ||= logs[index].grade === 'again';
        index -= 1;
      } while (index >= 0 && logs[index].at >= this.dayStarts[age]);
      if (firstTry) this.addTry(firstTry, age);
      if (wasMissed && age < 2 * RECENT_DAYS) this.addMiss(question, logs, last, age);
      last = index;
    }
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
  private addMiss(question: Question, logs: readonly ReviewLog[], last: number, age: number): void {
    let concept = '';
    let type: MistakeType | undefined;
    for (let index = last; index >= 0 && !(concept && type); index -= 1) {
      concept ||= logs[index].concept;
      type ??= logs[index].mistakeType;
    }
    type ??= question.mistakeType;
    for (const cause of [
      this.causeNamed('concepts', concept),
      this.causeNamed('mistakeTypes', type && MISTAKE_TYPE_LABELS[type]),
      this.causeNamed('chapters', question.chapter, question.subject),
    ]) {
      if (!cause) continue;
      if (age < RECENT_DAYS) cause.recent += 1;
      else cause.before += 1;
      if (isInPlay(question) && cause.questions.at(-1) !== question) cause.questions.push(question);
    }
  }

  private causeNamed(kind: CauseKind, name?: string, subject?: string): Cause | undefined {
    const own = name && this.keyOf(name);
    if (!own) return undefined;
    const key = subject ? `${this.keyOf(subject)}\n${own}` : own;
    let cause = this.causes[kind].get(key);
    if (!cause) {
      cause = { key, name: tidySpacing(name), subject, recent: 0, before: 0, questions: [] };
      this.causes[kind].set(key, cause);
    }
    return cause;
  }

  /** In study days. */
  private ageOf({ at }: ReviewLog): number {
    let age = 0;
    while (at < this.dayStarts[age]) age += 1;
    return age;
  }
}
