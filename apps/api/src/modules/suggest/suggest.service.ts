// Orders a device's candidates by the learner's own review history, and says why.
import {
  assess,
  localReasons,
  type SuggestAnswer,
  type SuggestRequest,
} from '@mistake-journal/shared';
import type { UserDocument } from '../../models/user.model';
import { findLogs, findQuestions } from '../sync/records';

const MOST_REASONS = 3;
const FADING_BELOW = 0.9;
const AT_RISK_BELOW = 0.7;

function memoryReasons(recall = 1): string[] {
  if (recall < AT_RISK_BELOW) return ['At risk'];
  return recall < FADING_BELOW ? ['Fading'] : [];
}

export async function suggest(
  { _id: ownerId, profile }: UserDocument,
  { candidates }: SuggestRequest,
  now: number,
): Promise<SuggestAnswer> {
  const scores = new Map(candidates.map(({ questionId, score }) => [questionId, score]));
  const ids = [...scores.keys()];
  const [questions, logs] = await Promise.all([
    findQuestions(ownerId, ids),
    findLogs(ownerId, ids),
  ]);
  const moment = { now, timezone: profile.timezone };
  const suggestions = questions
    .filter(({ deleted }) => !deleted)
    .map((question) => {
      // Practice leaves the schedule alone, but it says as much about memory as any review.
      const attempts = logs.filter((log) => log.questionId === question.id && !log.deleted);
      return { question, score: scores.get(question.id)!, ...assess(question, attempts, now) };
    })
    .sort((a, b) => b.priority - a.priority || b.score - a.score)
    .map(({ question, recall }) => ({
      questionId: question.id,
      reasons: [...memoryReasons(recall), ...localReasons(question, moment)].slice(0, MOST_REASONS),
    }));
  return { suggestions };
}
