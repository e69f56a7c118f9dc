// Asks the server to rank the candidates. Whatever goes wrong, the local list simply stays.
import { suggestAnswerSchema, type Suggestion } from '@mistake-journal/shared';
import { log } from '../../lib/log';
import type { Thunk } from '../../store/hooks';
import { apiFor } from '../auth/accountApi';
import { RANKING_NOTE } from './storedRanking';
import { ranked } from './suggestionsSlice';

const TIMEOUT_MS = 5000;

/** Whether a ranking arrived. */
export const requestRanking =
  (local: Suggestion[], signal: AbortSignal): Thunk<Promise<boolean>> =>
  async (dispatch, getState, { account }) => {
    const { auth } = getState();
    if (auth.stage !== 'signedIn') return false;
    const generatedAt = Date.now();
    const candidates = local.map(({ questionId, score }) => ({ questionId, score }));
    try {
      const client = dispatch(apiFor(auth.account));
      const { data } = await client.post(
        '/suggest',
        { candidates },
        { timeout: TIMEOUT_MS, signal },
      );
      const ranking = suggestAnswerSchema
        .parse(data)
        .suggestions.flatMap(({ questionId, reasons }) => {
          const candidate = local.find((each) => each.questionId === questionId);
          return candidate ? { ...candidate, reasons, generatedAt } : [];
        });
      if (signal.aborted) return false;
      dispatch(ranked(ranking));
      await account.journal.writeNote(RANKING_NOTE, ranking);
      return true;
    } catch (error) {
      log.warn('Suggestions were not ranked', error);
      return false;
    }
  };
