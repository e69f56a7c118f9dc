// Keeps the server's last ranking on the device between starts.
import { suggestionSchema } from '@mistake-journal/shared';
import { logged } from '../../lib/log';
import type { Thunk } from '../../store/hooks';
import { ranked } from './suggestionsSlice';

export const RANKING_NOTE = 'suggestions';

/** It is only a cache, so one that cannot be read is an empty one. */
export const loadRanking =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, { account }) => {
    const cached = await account.journal
      .readNote(RANKING_NOTE, suggestionSchema.array())
      .catch(logged('The last ranking could not be read'));
    if (cached) dispatch(ranked(cached));
  };
