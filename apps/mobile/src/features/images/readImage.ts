// An image's bytes, for work that cannot go on without them.
import { currentJournal } from '../journal/currentJournal';
import { currentSync } from '../sync/currentSync';
import { isUnreachable } from '../sync/SyncServer';

const NOT_HERE = 'An image has not reached this device yet.';

/** From this device or else from the server. If neither has it, the error says what to do. */
export async function readImage(path: string): Promise<Uint8Array> {
  const stored = await currentJournal().files.read('images', path);
  if (stored) return stored;
  const sync = currentSync();
  if (!sync) throw new Error(`${NOT_HERE} Sign in to fetch it.`);
  const fetched = await sync.downloadImage(path).catch((error: unknown) => {
    throw isUnreachable(error) ? new Error(`${NOT_HERE} Connect, then try again.`) : error;
  });
  if (!fetched) throw new Error(`${NOT_HERE} Open the app on the device that took it.`);
  return fetched;
}
