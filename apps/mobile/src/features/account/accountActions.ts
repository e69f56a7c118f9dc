// Opens and closes an account, and keeps the store in step with its journal.
import { perKind, SYNC_KINDS } from '@mistake-journal/shared';
import { imageFilesOf } from '../../lib/imageFiles';
import { keyValue } from '../../lib/keyValue';
import { showProblem } from '../../lib/toast';
import { Journal } from '../../storage/Journal';
import type { Changes } from '../../storage/kinds';
import type { Thunk } from '../../store/hooks';
import { journalClosed, logsLoaded, recordsChanged } from '../journal/journalSlice';
import { OpenAccount } from './OpenAccount';

export function journalOf(accountId: string): Promise<Journal> {
  return Journal.open({ accountId, store: keyValue, files: imageFilesOf(accountId) });
}

export const openAccount =
  (accountId: string): Thunk<Promise<OpenAccount>> =>
  async (dispatch, _getState, slot) => {
    await dispatch(closeAccount());
    const journal = await journalOf(accountId);
    slot.opened = new OpenAccount(journal);
    const show = ({ reviewLogs, ...records }: Changes): void => {
      const histories = [...new Set(reviewLogs?.map((log) => log.questionId))].map((id) => ({
        id,
        logs: journal.logsOf(id).filter((log) => !log.deleted),
      }));
      dispatch(recordsChanged({ ...records, histories }));
    };
    journal.subscribe(show);
    // The logs are among them only if a migration has loaded them already.
    show(
      perKind(SYNC_KINDS, (kind) => journal.entries(kind).map(({ record }) => record)) as Changes,
    );
    return slot.opened;
  };

export const openedAccount = (): Thunk<OpenAccount> => (_dispatch, _getState, slot) => slot.account;

/** Called once the first screen is up, so that Today does not wait for the logs. */
export const loadLogs = (): Thunk<Promise<void>> => (dispatch, _getState, slot) => {
  const { account } = slot;
  const show = (): void => void (account === slot.opened && dispatch(logsLoaded()));
  return account.journal.loadLogs().then(show, showProblem);
};

export const closeAccount = (): Thunk<Promise<void>> => async (dispatch, _getState, slot) => {
  await slot.opened?.close();
  dispatch(journalClosed());
};
