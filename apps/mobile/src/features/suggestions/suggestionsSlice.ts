// The server's last ranking, which is kept on the device between starts.
import type { Suggestion } from '@mistake-journal/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'suggestions',
  initialState: [] as Suggestion[],
  reducers: { ranked: (_state, action: PayloadAction<Suggestion[]>) => action.payload },
});

export const { ranked } = slice.actions;
export const suggestionsReducer = slice.reducer;
