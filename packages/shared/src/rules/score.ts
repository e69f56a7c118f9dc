// The local suggestion score, and the reasons shown with it.
import type { Question } from '../records/question';
import type { Suggestion } from '../records/suggestion';
import { DAY, startOfToday } from './localDay';
import { isDue, isNew } from './schedule';
import { oldestFirst, type Moment } from './today';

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

export function localScore(question: Scored, now: number): number {
  return (
    LAPSE_WEIGHT * question.srs.lapses +
    (question.important ? IMPORTANT_WEIGHT : 0) +
    Math.min(daysUnseen(question, now), UNSEEN_DAYS_CAP) / UNSEEN_DAYS_PER_POINT +
    (isDue(question.srs, now) ? OVERDUE_WEIGHT : 0)
  );
}

/** Never empty, so that every suggested card can say why it is there. */
export function localReasons(question: Scored, { now, timezone }: Moment): string[] {
  const { srs } = question;
  const unseen = Math.floor(daysUnseen(question, now));
  const reasons: string[] = [];
  if (srs.lapses > 0) reasons.push(`Missed ${srs.lapses}×`);
  if (question.important) reasons.push('Important');
  if (isDue(srs, now))
    reasons.push(srs.dueAt < startOfToday(now, timezone) ? 'Overdue' : 'Due today');
  if (unseen >= UNSEEN_DAYS_WORTH_SAYING) reasons.push(`Not seen ${unseen} days`);
  if (isNew(srs)) reasons.push('New');
  return reasons.length ? reasons : ['Keep it fresh'];
}

/** The best questions by local score. One reviewed today is left out unless it is due again. */
export function localSuggestions(
  questions: readonly Question[],
  moment: Moment,
  count: number,
): Suggestion[] {
  const { now, timezone } = moment;
  const dayStart = startOfToday(now, timezone);
  return questions
    .filter(
      ({ deleted, srs }) => !deleted && ((srs.lastReviewedAt ?? 0) < dayStart || isDue(srs, now)),
    )
    .map((question) => ({ question, score: localScore(question, now) }))
    .sort((a, b) => b.score - a.score || oldestFirst(a.question, b.question))
    .slice(0, count)
    .map(({ question, score }) => ({
      questionId: question.id,
      score,
      reasons: localReasons(question, moment),
      generatedAt: now,
    }));
}
