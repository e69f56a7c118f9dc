// Runs the sync engine for the signed-in account, and ties it to the device.
import { useLayoutEffect } from 'react';
import { AppState } from 'react-native';
import { shallowEqual } from 'react-redux';
import { deviceMoment } from '../../lib/deviceTime';
import { formFile } from '../../lib/formFile';
import { showToast } from '../../lib/toast';
import { useAppDispatch, useAppSelector, type Thunk } from '../../store/hooks';
import { apiFor } from '../auth/accountApi';
import type { Account } from '../auth/authSlice';
import { SyncEngine } from './SyncEngine';
import { syncChanged } from './syncSlice';
import { NOT_STARTED } from './syncStatus';

/** Gives back the way to stop it. */
const startSync =
  (account: Account): Thunk<(() => void) | undefined> =>
  (dispatch, getState, { account: opened }) => {
    const { journal } = opened;
    // Another account is being opened; this journal must never travel with that one's token.
    if (journal.accountId !== account.id) return undefined;
    const engine: SyncEngine = new SyncEngine({
      journal,
      client: dispatch(apiFor(account)),
      formFile: (path) => formFile(journal.files, path),
      device: deviceMoment,
      onStatus(status) {
        if (!shallowEqual(status, getState().sync)) dispatch(syncChanged(status));
      },
      onRefused(reason) {
        const action = { label: 'Retry', onPress: () => engine.retry() };
        showToast(`Saved on this device, but not synced. ${reason}`, { isProblem: true, action });
      },
    });
    const appState = AppState.addEventListener('change', (state) =>
      state === 'active' ? engine.resume() : engine.pause(),
    );
    engine.resume();
    opened.syncWith(engine);
    return () => {
      appState.remove();
      opened.syncWith(undefined);
      dispatch(syncChanged(NOT_STARTED));
    };
  };

export function useSync(): void {
  const dispatch = useAppDispatch();
  const account = useAppSelector(({ auth }) =>
    auth.stage === 'signedIn' && auth.hasToken ? auth.account : undefined,
  );
  // Before the first paint, so that a journal that has yet to arrive never shows as empty.
  useLayoutEffect(() => account && dispatch(startSync(account)), [account, dispatch]);
}
