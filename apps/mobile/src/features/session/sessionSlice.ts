// Who is signed in on this device.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Account {
  id: string;
  serverUrl: string;
}

export type SessionState =
  | { stage: 'starting' }
  | { stage: 'unreadable'; problem: string }
  | { stage: 'signedOut'; problem?: string }
  | { stage: 'signedIn'; account: Account };

const slice = createSlice({
  name: 'session',
  initialState: { stage: 'starting' } as SessionState,
  reducers: {
    sessionChanged: (_state, action: PayloadAction<SessionState>) => action.payload,
  },
});

export const { sessionChanged } = slice.actions;
export const sessionReducer = slice.reducer;
