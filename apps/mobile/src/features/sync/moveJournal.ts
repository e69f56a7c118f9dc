// Moves a journal that has no server, or has lost it, into the learner's account.
import { changeOf, LIST_KINDS } from '@mistake-journal/shared';
import type { Journal } from '../../storage/Journal';
import type { Transaction } from '../../storage/Transaction';
import { joinTwins } from '../journal/twins';
import { mergeIn, mergeSettings } from './changes';
import { PROGRESS_NOTE } from './progress';

/** It only copies, so a failed move can be repeated. The old journal is the caller's to erase. */
export async function moveJournal(from: Journal, to: Journal): Promise<void> {
  if (from.accountId === to.accountId) return;
  await from.catchUp();
  await copyFiles(from, to);
  for (const name of await from.noteNames('')) {
    if (name === PROGRESS_NOTE) continue;
    const note = (await to.readNoteText(name)) ?? (await from.readNoteText(name));
    if (note !== undefined) await to.writeNoteText(name, note);
  }
  await to.transact((transaction) => copyRecords(from, transaction, to.accountId));
  const user = from.entry('users', from.accountId)?.record;
  if (user) await mergeSettings(to, user);
  await joinTwins(to);
}

async function copyFiles(from: Journal, to: Journal): Promise<void> {
  for (const folder of ['images', 'sources'] as const) {
    for (const { name } of await from.files.list(folder)) {
      const bytes = await from.files.read(folder, name);
      if (bytes) await to.files.write(folder, name, bytes);
    }
  }
}

/** Records keep their ids, so several devices can move their copies of one journal and get no twins. */
function copyRecords(from: Journal, transaction: Transaction, ownerId: string): void {
  for (const kind of LIST_KINDS) {
    for (const { record } of from.entries(kind)) {
      mergeIn(transaction, changeOf(kind, { ...record, ownerId }));
    }
  }
}
