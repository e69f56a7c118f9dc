// Starts the whole app, signed in, on a journal that holds the given records.
import { aUser, testId } from '@mistake-journal/shared/testing';
import { getMockContext, renderRouter, screen } from 'expo-router/testing-library';
import { journalOf } from '../src/features/account/accountActions';
import { Journal } from '../src/storage/Journal';
import { KINDS, type Changes } from '../src/storage/kinds';
import { keyValue } from '../src/lib/keyValue';
import { writeJson } from '../src/lib/storedJson';
import { writeToken } from '../src/lib/tokenStore';

// Compiling the app takes minutes on a busy machine, so it is done before any test's clock starts.
const context = getMockContext('./app');
context.keys().forEach(context);

let opened: Journal;
const open = Journal.open;
Journal.open = async (home) => (opened = await open(home));

/** The journal that the app opened last. */
export const appJournal = () => opened;

/** Stores a fresh account's records, as if an earlier run of the app had. */
export async function storeJournal(records: Changes = {}) {
  const id = testId();
  const journal = await journalOf(id);
  const all = { ...records, users: [aUser({ ...records.users?.[0], id })] };
  await journal.transact((transaction) => {
    for (const kind of KINDS)
      all[kind]?.forEach((record) => transaction.putEntry(kind, { record }));
  });
  await writeToken(id, 'token');
  await writeJson(keyValue, 'account', { id, serverUrl: 'http://127.0.0.1:9' });
  return journal;
}

/** Starts the app on what is stored; call it again to play a restart. */
export async function startApp(initialUrl = '/') {
  renderRouter('./app', { initialUrl });
  await screen.findAllByRole('heading');
}

export async function launchApp(records: Changes = {}, initialUrl = '/') {
  await storeJournal(records);
  await startApp(initialUrl);
}
