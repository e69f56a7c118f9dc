// Signing in, and coming back signed in without the server.
import type { User } from '@mistake-journal/shared';
import type { AxiosInstance } from 'axios';
import { createApiClient } from '../../lib/api';
import { keyValue } from '../../lib/keyValue';
import { defaultServerUrl, takeLinkedCode } from '../../lib/launch';
import { describeProblem } from '../../lib/problems';
import { readJson, writeJson } from '../../lib/storedJson';
import { readToken, writeToken } from '../../lib/tokenStore';
import type { Thunk } from '../../store/hooks';
import { openJournal } from '../journal/currentJournal';
import { sessionChanged, type Account } from './sessionSlice';

const LAST_ACCOUNT = 'account';

const enter =
  (account: Account, user?: User): Thunk<Promise<void>> =>
  async (dispatch) => {
    const journal = await dispatch(openJournal(account.id));
    if (user && !journal.entry('users', user.id)) {
      await journal.transact((transaction) => transaction.putEntry('users', { record: user }));
    }
    dispatch(sessionChanged({ stage: 'signedIn', account }));
  };

export const signInWithCode =
  (serverUrl: string, code: string): Thunk<Promise<void>> =>
  async (dispatch) => {
    const { data } = await createApiClient(serverUrl).post<{ token: string; user: User }>(
      '/auth/session',
      { provider: 'pairing', identityToken: code },
    );
    const account = { id: data.user.id, serverUrl };
    await writeToken(account.id, data.token);
    await writeJson(keyValue, LAST_ACCOUNT, account);
    await dispatch(enter(account, data.user));
  };

export const resumeSession = (): Thunk<Promise<void>> => async (dispatch) => {
  let problem: string | undefined;
  const code = takeLinkedCode();
  if (code) {
    try {
      return await dispatch(signInWithCode(defaultServerUrl(), code));
    } catch (error) {
      problem = describeProblem(error);
    }
  }
  try {
    const account = await readJson<Account>(keyValue, LAST_ACCOUNT);
    if (account && (await readToken(account.id))) await dispatch(enter(account));
    else dispatch(sessionChanged({ stage: 'signedOut', problem }));
  } catch (error) {
    dispatch(sessionChanged({ stage: 'unreadable', problem: describeProblem(error) }));
  }
};

/** A client that only ever carries this account's token. A 401 clears that and nothing else. */
export const apiFor =
  (account: Account): Thunk<AxiosInstance> =>
  (dispatch) =>
    createApiClient(account.serverUrl, {
      token: () => readToken(account.id),
      onRefused(problem) {
        void writeToken(account.id, null);
        dispatch(sessionChanged({ stage: 'signedOut', problem: problem.message }));
      },
    });
