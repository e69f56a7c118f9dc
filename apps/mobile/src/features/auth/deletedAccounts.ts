// A device that is signed out hears nothing through sync, so it asks whether its accounts still exist.
import type { AccountStanding } from '@mistake-journal/shared';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { createApiClient } from '../../lib/api';
import { launch } from '../../lib/launch';
import { logged } from '../../lib/log';
import { useAppDispatch, useAppSelector, type Thunk } from '../../store/hooks';
import { forgetDeleted } from './signOut';
import { dormantAccounts } from './storedAuth';

const ASK_EVERY_MS = 30_000;

/** Each account is named only to its own server, which alone may have it erased. */
const eraseDeleted = (): Thunk<Promise<unknown>> => async (dispatch) => {
  const asking = (await dormantAccounts()).map(async (account) => {
    // Format 1 did not note the server of an account that signed out.
    const serverUrl = account.serverUrl ?? launch.defaultServerUrl();
    if (!serverUrl) return;
    const client = createApiClient(serverUrl);
    const { data } = await client.get<AccountStanding>(`/account/${account.id}/standing`);
    if (data?.deleted === true) await dispatch(forgetDeleted(account));
  });
  return Promise.all(asking);
};

export function useDeletionWatch(): void {
  const dispatch = useAppDispatch();
  const stage = useAppSelector(({ auth }) => auth.stage);
  useEffect(() => {
    if (stage !== 'signedIn' && stage !== 'signedOut') return undefined;
    const ask = (): void =>
      void dispatch(eraseDeleted()).catch(logged('A signed-out account’s server was not reached'));
    ask();
    const timer = stage === 'signedOut' ? setInterval(ask, ASK_EVERY_MS) : undefined;
    const appState = AppState.addEventListener('change', (state) => state === 'active' && ask());
    return () => {
      clearInterval(timer);
      appState.remove();
    };
  }, [dispatch, stage]);
}
