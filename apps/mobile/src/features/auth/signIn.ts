// The ways into a journal.
import { DEFAULT_SETTINGS, userSchema } from '@mistake-journal/shared';
import type { SessionAnswer, SessionRequest, User } from '@mistake-journal/shared';
import { createApiClient } from '../../lib/api';
import { deviceMoment } from '../../lib/deviceTime';
import { journalWitness } from '../../lib/journalWitness';
import { readToken } from '../../lib/tokenStore';
import type { Journal } from '../../storage/Journal';
import type { Thunk } from '../../store/hooks';
import { journalOf, openAccount } from '../account/accountActions';
import { loadRanking } from '../suggestions/storedRanking';
import { moveJournal } from '../sync/moveJournal';
import { authChanged, isOnDeviceAlone, NOBODY, type Account, type Arrival } from './authSlice';
import { showLapsed } from './signOut';
import { deviceAccount, finishErasures, forgetSignIn } from './storedAuth';
import { eraseJournal, readSignIn, rememberSignIn } from './storedAuth';

export const NOT_A_SERVER = 'That address is not a Mistake Journal server.';

async function addUser(journal: Journal, record: User): Promise<void> {
  if (journal.entry('users', record.id)) return;
  await journal.transact((transaction) => transaction.putEntry('users', { record }));
}

/** An `updatedAt` of 0 lets an account's own settings win over these, should the journal move. */
function deviceUser(id: string): User {
  const { now, timezone } = deviceMoment();
  return { ...DEFAULT_SETTINGS, id, createdAt: now, updatedAt: 0, timezone };
}

/** Opens the account's journal from the device alone, with a token or without. */
export const enter =
  (account: Account, prepare?: (journal: Journal) => Promise<void>): Thunk<Promise<void>> =>
  async (dispatch) => {
    const { journal } = await dispatch(openAccount(account.id));
    if (isOnDeviceAlone(account)) await addUser(journal, deviceUser(account.id));
    await prepare?.(journal);
    await dispatch(loadRanking());
    const hasToken = (await readToken(account.id)) !== null;
    journalWitness.write(isOnDeviceAlone(account) ? 'alone' : 'synced');
    dispatch(authChanged({ stage: 'signedIn', account, hasToken }));
  };

export const startOnThisDevice = (): Thunk<Promise<void>> => async (dispatch) =>
  dispatch(enter(await deviceAccount()));

/** Takes up a session, and brings the journal of `moving` along. */
export const arrive =
  ({ serverUrl, token, user }: Arrival, moving?: Account): Thunk<Promise<void>> =>
  async (dispatch) => {
    const account = { id: user.id, serverUrl };
    async function prepare(journal: Journal): Promise<void> {
      await addUser(journal, user);
      // Until the move is whole, the next start still opens the old journal.
      const old = moving && (await journalOf(moving.id));
      if (old) await moveJournal(old, journal).finally(() => old.close());
      await rememberSignIn(account, token);
      if (!old) return;
      // What could not be read could not be copied.
      const erase = !old.isDamaged();
      await forgetSignIn(moving, { erase });
      if (erase) await eraseJournal(old.accountId);
    }
    await finishErasures();
    await dispatch(enter(account, prepare));
  };

/** Where the device holds another journal, Sign-in first names the account and asks. */
export const signIn =
  (serverUrl: string, request: SessionRequest): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { auth } = getState();
    const { lapsed, isMoving } = auth.stage === 'signedOut' ? auth : NOBODY;
    const { data } = await createApiClient(serverUrl).post<SessionAnswer>('/auth/session', request);
    const user = userSchema.safeParse(data?.user).data;
    if (!user) throw new Error(NOT_A_SERVER);
    const arrival = { serverUrl, token: data.token, user };
    const held = lapsed ?? (await readSignIn())?.account;
    if (held && held.id !== user.id) dispatch(showLapsed(held, { isMoving, arrival }));
    else await dispatch(arrive(arrival));
  };

/** Takes the code alone, or the whole link that a server printed. */
export function pairingRequest(typed: string): SessionRequest {
  const identityToken = typed.replace(/^[^]*#code=/, '').trim();
  if (!identityToken) throw new Error('Enter the pairing code.');
  return { provider: 'pairing', identityToken };
}
