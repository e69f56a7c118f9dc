// The ways out of a journal.
import { createApiClient } from '../../lib/api';
import { logged } from '../../lib/log';
import { readToken } from '../../lib/tokenStore';
import type { Thunk } from '../../store/hooks';
import { closeAccount } from '../account/accountActions';
import {
  authChanged,
  isOnDeviceAlone,
  shownAccount,
  type Account,
  type SignedOut,
} from './authSlice';
import { eraseJournal, forgetSignIn } from './storedAuth';

const ACCOUNT_DELETED = 'The account has been deleted, and its journal removed from this device.';

export const showSignedOut =
  (notice?: string): Thunk<Promise<void>> =>
  (dispatch) => {
    dispatch(authChanged({ stage: 'signedOut', notice }));
    return dispatch(closeAccount());
  };

/** Goes to Sign-in and leaves the journal within reach. One without a server always moves. */
export const showLapsed =
  (lapsed: Account, options: Pick<SignedOut, 'notice' | 'isMoving' | 'arrival'> = {}): Thunk =>
  (dispatch) => {
    const isMoving = options.isMoving || isOnDeviceAlone(lapsed);
    dispatch(authChanged({ stage: 'signedOut', lapsed, ...options, isMoving }));
  };

const leave =
  (
    account: Account,
    { erase, notice }: { erase: boolean; notice?: string },
  ): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    await forgetSignIn(account, { erase });
    // A late answer for this account must not close the one that has signed in since.
    const shown = shownAccount(getState().auth) ?? account;
    if (shown.id === account.id) await dispatch(showSignedOut(notice));
    if (erase) await eraseJournal(account.id);
  };

export const forgetDeleted = (account: Account): Thunk<Promise<void>> =>
  leave(account, { erase: true, notice: ACCOUNT_DELETED });

/** Offline, the token is still gone from the device, and it expires unused. */
export function endSession(serverUrl: string | undefined, token: string | null): void {
  createApiClient(serverUrl, { token: async () => token })
    .delete('/auth/session')
    .catch(logged('The server did not hear of the sign-out'));
}

/** Unless it is erased, the journal stays for the same account's next sign-in. */
export const signOut =
  (account: Account, { erase }: { erase: boolean }): Thunk<Promise<void>> =>
  async (dispatch) => {
    const token = await readToken(account.id);
    await dispatch(leave(account, { erase }));
    endSession(account.serverUrl, token);
  };
