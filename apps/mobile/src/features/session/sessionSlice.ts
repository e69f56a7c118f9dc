// Who is signed in on this device.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Account {
  id: string;
  serverUrl: string;
}

export interface SignedOut {
  stage: 'signedOut';
  notice?: string;
  /** An account that did not sign out, so its journal can still be opened. */
  lapsed?: Account;
  /** Whether the lapsed account's journal is to be moved into the next account. */
  isMoving?: boolean;
}

export type SessionState =
  | { stage: 'starting' }
  | { stage: 'unreadable'; problem: string }
  | SignedOut
  /** Without a token the journal works as ever, and its changes wait. */
  | { stage: 'signedIn'; account: Account; hasToken: boolean };

/** The account whose journal is open, or is offered by Sign-in. */
export function shownAccount(session: SessionState): Account | undefined {
  if (session.stage === 'signedIn') return session.account;
  return session.stage === 'signedOut' ? session.lapsed : undefined;
}

const slice = createSlice({
  name: 'session',
  initialState: { stage: 'starting' } as SessionState,
  reducers: {
    sessionChanged: (_state, action: PayloadAction<SessionState>) => action.payload,
  },
});

export const { sessionChanged } = slice.actions;
export const sessionReducer = slice.reducer;
