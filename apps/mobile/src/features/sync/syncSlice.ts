// How sync stands, as screens read it.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { NOT_STARTED, type SyncStatus } from './syncStatus';

const slice = createSlice({
  name: 'sync',
  initialState: NOT_STARTED,
  reducers: { syncChanged: (_state, action: PayloadAction<SyncStatus>) => action.payload },
});

export const { syncChanged } = slice.actions;
export const syncReducer = slice.reducer;
