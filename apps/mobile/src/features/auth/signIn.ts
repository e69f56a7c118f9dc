// The ways into a journal.
import { userSchema, type SessionAnswer, type SessionRequest } from '@mistake-journal/shared';
import { createApiClient } from '../../lib/api';
import type { Journal } from '../../storage/Journal';
import { readToken } from '../../lib/tokenStore';
import type { Thunk } from '../../store/hooks';
import { journalOf, openAccount } from '../account/accountActions';
import { loadRanking } from '../suggestions/storedRanking';
import { moveJournal } from '../sync/moveJournal';
import { authChanged, type Account } from './authSlice';
import { finishErasures, forgetSignIn, rememberSignIn } from './storedAuth';

export const NOT_A_SERVER = 'That address is not a Mistake Journal server.';

/** Opens the account's journal from the device alone, with a token or without. */
export const enter =
  (account: Account, prepare?: (journal: Journal) => Promise<void>): Thunk<Promise<void>> =>
  async (dispatch) => {
    const { journal } = await dispatch(openAccount(account.id));
    await prepare?.(journal);
    await dispatch(loadRanking());
    const hasToken = (await readToken(account.id)) !== null;
    dispatch(authChanged({ stage: 'signedIn', account, hasToken }));
  };

export const signIn =
  (serverUrl: string, request: SessionRequest): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { auth } = getState();
    const moving = auth.stage === 'signedOut' && auth.isMoving ? auth.lapsed : undefined;
    const { data } = await createApiClient(serverUrl).post<SessionAnswer>('/auth/session', request);
    const user = userSchema.safeParse(data?.user).data;
    if (!user) throw new Error(NOT_A_SERVER);
    const account = { id: user.id, serverUrl };
    async function prepare(journal: Journal): Promise<void> {
      if (!journal.entry('users', account.id)) {
        await journal.transact((transaction) => transaction.putEntry('users', { record: user! }));
      }
      // Until the move is whole, the next start still opens the old journal.
      const old = moving && moving.id !== account.id ? await journalOf(moving.id) : undefined;
      if (old) await moveJournal(old, journal).finally(() => old.close());
      await rememberSignIn(account, data.token);
      if (old) await forgetSignIn(old.accountId, { erase: false });
    }
    await finishErasures();
    await dispatch(enter(account, prepare));
  };

/** Takes the code alone, or the whole link that a server printed. */
export function pairingRequest(typed: string): SessionRequest {
  const identityToken = typed.replace(/^[^]*#code=/, '').trim();
  if (!identityToken) throw new Error('Enter the pairing code.');
  return { provider: 'pairing', identityToken };
}
