// The server's last ranking, which is kept on the device between starts.
import type { Suggestion } from '@mistake-journal/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Journal } from '../../storage/Journal';
import type { Thunk } from '../../store/hooks';

const NOTE = 'suggestions';

const slice = createSlice({
  name: 'suggestions',
  initialState: [] as Suggestion[],
  reducers: { ranked: (_state, action: PayloadAction<Suggestion[]>) => action.payload },
});

export const suggestionsReducer = slice.reducer;

/** It is only a cache, so one that cannot be read is an empty one. */
export const loadRanking =
  (journal: Journal): Thunk<Promise<void>> =>
  async (dispatch) => {
    const cached = await journal.readNote<Suggestion[]>(NOTE).catch(() => undefined);
    if (cached) dispatch(slice.actions.ranked(cached));
  };

export const saveRanking =
  (journal: Journal, ranking: Suggestion[]): Thunk<Promise<void>> =>
  (dispatch) => {
    dispatch(slice.actions.ranked(ranking));
    return journal.writeNote(NOTE, ranking);
  };
