// The local suggestion score, and the reasons shown with it.
import type { Question } from '../records/question';
import type { Suggestion } from '../records/suggestion';
import { DAY, dayOf, type Moment } from './localDay';
import { lastTriedAt, type LogsOf } from './practice';
import { isDue, isNew } from './schedule';
import { isInPlay, oldestFirst } from './today';

const LAPSE_WEIGHT = 3;
const IMPORTANT_WEIGHT = 2;
const OVERDUE_WEIGHT = 2;
const UNSEEN_DAYS_CAP = 30;
const UNSEEN_DAYS_PER_POINT = 5;
const UNSEEN_DAYS_WORTH_SAYING = 3;

export type Scored = Pick<Question, 'srs' | 'important' | 'createdAt'>;

function daysUnseen({ srs, createdAt }: Scored, now: number): number {
  return Math.max(0, now - (srs.lastViewedAt ?? createdAt)) / DAY;
}

export function localScore(question: Scored, moment: Moment): number {
  return (
    LAPSE_WEIGHT * question.srs.lapses +
    (question.important ? IMPORTANT_WEIGHT : 0) +
    Math.min(daysUnseen(question, moment.now), UNSEEN_DAYS_CAP) / UNSEEN_DAYS_PER_POINT +
    (isDue(question.srs, moment) ? OVERDUE_WEIGHT : 0)
  );
}

/** Never empty, so that every suggested card can say why it is there. */
export function localReasons(question: Scored, moment: Moment): string[] {
  const { srs } = question;
  const unseen = Math.floor(daysUnseen(question, moment.now));
  const reasons: string[] = [];
  if (srs.lapses > 0) reasons.push(`Missed ${srs.lapses}×`);
  if (question.important) reasons.push('Important');
  if (isDue(srs, moment)) reasons.push(srs.dueAt < dayOf(moment).start ? 'Overdue' : 'Due today');
  if (unseen >= UNSEEN_DAYS_WORTH_SAYING) reasons.push(`Not seen ${unseen} days`);
  if (isNew(srs)) reasons.push('New');
  return reasons.length ? reasons : ['Keep it fresh'];
}

/** The best questions by local score. One tried today is left out until it falls due again. */
export function localSuggestions(
  questions: readonly Question[],
  logsOf: LogsOf,
  moment: Moment,
  count: number,
): Suggestion[] {
  const { start } = dayOf(moment);
  const isRested = ({ id, srs }: Question): boolean => {
    // The logs load after the questions, so the schedule speaks for them until then.
    const triedAt = Math.max(srs.lastReviewedAt ?? 0, lastTriedAt(logsOf(id)));
    return triedAt < start || (triedAt < srs.dueAt && isDue(srs, moment));
  };
  return questions
    .filter((question) => isInPlay(question) && isRested(question))
    .map((question) => ({ question, score: localScore(question, moment) }))
    .sort((a, b) => b.score - a.score || oldestFirst(a.question, b.question))
    .slice(0, count)
    .map(({ question, score }) => ({
      questionId: question.id,
      score,
      reasons: localReasons(question, moment),
      generatedAt: moment.now,
    }));
}
