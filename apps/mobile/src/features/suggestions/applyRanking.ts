// Lays the server's ranking, which may be old or partial, over the local candidates.
import { startOfToday, type Moment, type Question, type Suggestion } from '@mistake-journal/shared';

/**
 * The ranked candidates take the server's order among themselves. Any other keeps its local place:
 * one that the server has not seen, or that has been reviewed since.
 */
export function applyRanking(
  candidates: Suggestion[],
  ranking: Suggestion[],
  questionOf: (id: string) => Question | undefined,
  { now, timezone }: Moment,
): Suggestion[] {
  const dayStart = startOfToday(now, timezone);
  const local = new Map(candidates.map((candidate) => [candidate.questionId, candidate]));
  const ranked = new Map<string, Suggestion>();
  for (const entry of ranking) {
    const candidate = local.get(entry.questionId);
    const question = questionOf(entry.questionId);
    if (!candidate || !question || (question.srs.lastReviewedAt ?? 0) > entry.generatedAt) continue;
    // "Not seen 14 days" stops being true when the day turns, or when the question is opened.
    const changedAt = Math.max(dayStart, question.updatedAt, question.srs.lastViewedAt ?? 0);
    const isFresh = changedAt <= entry.generatedAt && entry.reasons.length > 0;
    ranked.set(entry.questionId, isFresh ? entry : candidate);
  }
  const inOrder = [...ranked.values()];
  return candidates.map((candidate) =>
    ranked.has(candidate.questionId) ? inOrder.shift()! : candidate,
  );
}
