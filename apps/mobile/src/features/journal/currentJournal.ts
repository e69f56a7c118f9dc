// Opens the signed-in account's journal, and keeps the store in step with it.
import { imageFilesOf } from '../../lib/imageFiles';
import { Journal } from '../../storage/Journal';
import type { Changes } from '../../storage/kinds';
import { keyValue } from '../../lib/keyValue';
import { showProblem } from '../../lib/toast';
import type { Thunk } from '../../store/hooks';
import { journalClosed, logsLoaded, recordsChanged } from './journalSlice';

let current: Journal | undefined;

/** Take it once at the start of a long job, so that the job cannot end in another account. */
export function currentJournal(): Journal {
  if (!current) throw new Error('Sign in to use your journal.');
  return current;
}

export function journalOf(accountId: string): Promise<Journal> {
  return Journal.open({ accountId, store: keyValue, files: imageFilesOf(accountId) });
}

export const openJournal =
  (accountId: string): Thunk<Promise<Journal>> =>
  async (dispatch) => {
    await dispatch(closeJournal());
    const journal = await journalOf(accountId);
    current = journal;

    const show = ({ reviewLogs, ...records }: Changes): void => {
      const histories = [...new Set(reviewLogs?.map((log) => log.questionId))].map((id) => ({
        id,
        logs: journal.logsOf(id).filter((log) => !log.deleted),
      }));
      dispatch(recordsChanged({ ...records, histories }));
    };
    journal.subscribe(show);
    show({
      users: journal.entries('users').map((entry) => entry.record),
      questions: journal.entries('questions').map((entry) => entry.record),
      notebooks: journal.entries('notebooks').map((entry) => entry.record),
      marks: journal.entries('marks').map((entry) => entry.record),
    });
    return journal;
  };

/** Called once the first screen is up, so that Today does not wait for the logs. */
export const loadLogs = (): Thunk<Promise<void>> => async (dispatch) => {
  const journal = currentJournal();
  try {
    await journal.loadLogs();
    if (journal === current) dispatch(logsLoaded());
  } catch (error) {
    showProblem(error);
  }
};

/** Screens that are still leaving may ask for the closed journal; it refuses their writes. */
export const closeJournal = (): Thunk<Promise<void>> => async (dispatch) => {
  await current?.close();
  dispatch(journalClosed());
};
