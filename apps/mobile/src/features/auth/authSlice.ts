// Who is signed in on this device.
import type { SessionAnswer } from '@mistake-journal/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

/** Without a server, it is a journal that lives on this device alone. */
export const accountSchema = z.object({ id: z.string(), serverUrl: z.string().optional() });
export type Account = z.infer<typeof accountSchema>;

/** A session that a server has granted. */
export interface Arrival extends SessionAnswer {
  serverUrl: string;
}

export interface SignedOut {
  stage: 'signedOut';
  notice?: string;
  /** An account that did not sign out, so its journal can still be opened. */
  lapsed?: Account;
  /** Whether the lapsed account's journal is to be moved into the next account. */
  isMoving?: boolean;
  /** A session in another account than the lapsed one, which waits for the learner's yes. */
  arrival?: Arrival;
}

export const NOBODY: SignedOut = { stage: 'signedOut' };

export type AuthState =
  | { stage: 'starting' }
  | { stage: 'unreadable'; problem: string }
  | SignedOut
  /** Without a token the journal works as ever, and its changes wait. */
  | { stage: 'signedIn'; account: Account; hasToken: boolean };

/** The account whose journal is open, or is offered by Sign-in. */
export function shownAccount(auth: AuthState): Account | undefined {
  if (auth.stage === 'signedIn') return auth.account;
  return auth.stage === 'signedOut' ? auth.lapsed : undefined;
}

export const isOnDeviceAlone = (account: Account): boolean => account.serverUrl === undefined;

export const selectIsOnDeviceAlone = ({ auth }: { auth: AuthState }): boolean =>
  auth.stage === 'signedIn' && isOnDeviceAlone(auth.account);

const slice = createSlice({
  name: 'auth',
  initialState: { stage: 'starting' } as AuthState,
  reducers: {
    authChanged: (_state, action: PayloadAction<AuthState>) => action.payload,
  },
});

export const { authChanged } = slice.actions;
export const authReducer = slice.reducer;
