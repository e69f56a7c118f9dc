// The ways into a journal.
import {
  userSchema,
  type SessionAnswer,
  type SessionRequest,
  type User,
} from '@mistake-journal/shared';
import { createApiClient } from '../../lib/api';
import { readToken } from '../../lib/tokenStore';
import type { Thunk } from '../../store/hooks';
import { openJournal } from '../journal/currentJournal';
import { loadRanking } from '../suggestions/suggestionsSlice';
import { sessionChanged, type Account } from './sessionSlice';
import { rememberSession } from './storedSession';

export const NOT_A_SERVER = 'That address is not a Mistake Journal server.';

/** Opens the account's journal from the device alone, with a token or without. */
export const enter =
  (account: Account, user?: User): Thunk<Promise<void>> =>
  async (dispatch) => {
    const journal = await dispatch(openJournal(account.id));
    if (user && !journal.entry('users', user.id)) {
      await journal.transact((transaction) => transaction.putEntry('users', { record: user }));
    }
    await dispatch(loadRanking(journal));
    const hasToken = (await readToken(account.id)) !== null;
    dispatch(sessionChanged({ stage: 'signedIn', account, hasToken }));
  };

export const signIn =
  (serverUrl: string, request: SessionRequest): Thunk<Promise<void>> =>
  async (dispatch) => {
    const { data } = await createApiClient(serverUrl).post<SessionAnswer>('/auth/session', request);
    const user = userSchema.safeParse(data?.user).data;
    if (!user) throw new Error(NOT_A_SERVER);
    const account = { id: user.id, serverUrl };
    await rememberSession(account, data.token);
    await dispatch(enter(account, user));
  };

/** Takes the code alone, or the whole link that a server printed. */
export function pairingRequest(typed: string): SessionRequest {
  const identityToken = typed.replace(/^[^]*#code=/, '').trim();
  if (!identityToken) throw new Error('Enter the pairing code.');
  return { provider: 'pairing', identityToken };
}
