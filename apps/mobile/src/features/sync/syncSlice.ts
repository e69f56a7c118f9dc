// How sync stands, as screens read it.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SyncStatus } from './SyncEngine';

const initialState: SyncStatus = { stage: 'starting', waiting: 0, refused: 0, isClockWrong: false };

const slice = createSlice({
  name: 'sync',
  initialState,
  reducers: { syncChanged: (_state, action: PayloadAction<SyncStatus>) => action.payload },
});

export const { syncChanged } = slice.actions;
export const syncReducer = slice.reducer;
