// Calls made as the signed-in account.
import type { PairingCodeAnswer } from '@mistake-journal/shared';
import type { AxiosInstance } from 'axios';
import { createApiClient, type ApiProblem } from '../../lib/api';
import { logged } from '../../lib/log';
import { showProblem } from '../../lib/toast';
import { readToken } from '../../lib/tokenStore';
import type { Thunk } from '../../store/hooks';
import type { Account } from './authSlice';
import { forgetDeleted } from './signOut';
import { followStoredAuth } from './startAuth';
import { replaceToken } from './storedAuth';

/** Only `account_deleted` clears the device. Any other 401 clears the token and nothing else. */
const takeRefusal =
  (account: Account, used: string | null, { code }: ApiProblem): Thunk<Promise<void>> =>
  async (dispatch) => {
    if (code === 'account_deleted') return dispatch(forgetDeleted(account));
    if (used !== null) await replaceToken(account.id, used, null);
    await dispatch(followStoredAuth());
  };

/** A client that only ever carries this account's token. */
export const apiFor =
  (account: Account): Thunk<AxiosInstance> =>
  (dispatch) =>
    createApiClient(account.serverUrl, {
      token: () => readToken(account.id),
      // If it cannot be stored, the next answer brings another.
      onRenewed: (used, renewed) =>
        void replaceToken(account.id, used, renewed).catch(
          logged('A renewed token was not stored'),
        ),
      onRefused: (used, problem) =>
        void dispatch(takeRefusal(account, used, problem)).catch(showProblem),
    });

export const requestPairingCode =
  (account: Account): Thunk<Promise<PairingCodeAnswer>> =>
  async (dispatch) =>
    (await dispatch(apiFor(account)).post<PairingCodeAnswer>('/auth/pairing-code')).data;

export const signOutOtherDevices =
  (account: Account): Thunk<Promise<unknown>> =>
  (dispatch) =>
    dispatch(apiFor(account)).delete('/auth/other-sessions');

export const deleteAccount =
  (account: Account): Thunk<Promise<void>> =>
  async (dispatch) => {
    const { status } = await dispatch(apiFor(account)).delete('/account');
    // A hotspot's sign-in page answers 200 to anything.
    if (status !== 204) throw new Error('The server did not confirm it, so nothing was removed.');
    await dispatch(forgetDeleted(account));
  };
