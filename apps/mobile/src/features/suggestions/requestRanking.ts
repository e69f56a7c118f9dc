// Asks the server to rank the candidates. Whatever goes wrong, the local list simply stays.
import { suggestAnswerSchema, type Suggestion } from '@mistake-journal/shared';
import type { Thunk } from '../../store/hooks';
import { currentJournal } from '../journal/currentJournal';
import { apiFor } from '../auth/accountApi';
import { saveRanking } from './suggestionsSlice';

const TIMEOUT_MS = 5000;

/** Whether a ranking arrived. */
export const requestRanking =
  (local: Suggestion[], signal: AbortSignal): Thunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const { auth } = getState();
    if (auth.stage !== 'signedIn') return false;
    const journal = currentJournal();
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
      await dispatch(saveRanking(journal, ranking));
      return true;
    } catch {
      return false;
    }
  };
