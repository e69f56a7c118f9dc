// Wipes what was deleted 30 days ago. Devices pull the emptied tombstones like any other change.
import { changeOf, imagesNamedBy, wipe } from '@mistake-journal/shared';
import { ApiError } from '../../utils/ApiError';
import { removeImage } from '../media/media.service';
import { forEachOwner } from './forEachOwner';
import { writeAsOwner, type OwnerWrite } from './ownerWrite';
import { findLogs, records } from './records';
import { recordsOf, storeChanges } from './store';

const RECORDS_PER_WRITE = 100;

export async function wipeOldTombstones(now = Date.now()): Promise<void> {
  const owners = await records().distinct('ownerId', { wipeAt: { $lte: now } });
  await forEachOwner(owners, async (ownerId) => {
    let outcome = { count: RECORDS_PER_WRITE, images: [] as string[] };
    while (outcome.count === RECORDS_PER_WRITE) {
      await writeAsOwner(ownerId, async (write) => void (outcome = await wipeSome(now, write)));
      for (const path of outcome.images) await removeIfUnused(ownerId, path);
    }
  });
}

async function wipeSome(
  now: number,
  write: OwnerWrite,
): Promise<{ count: number; images: string[] }> {
  const { account, session } = write;
  const options = { session, limit: RECORDS_PER_WRITE, hint: { wipeAt: 1 } };
  const due = await records()
    .find({ ownerId: account._id, wipeAt: { $lte: now } }, options)
    .toArray();
  const changes = due.map(({ kind, json }) => changeOf(kind, JSON.parse(json)));
  const logs = await findLogs(
    account._id,
    changes.map(({ record }) => record.id),
    session,
  );
  await storeChanges(
    changes.map(wipe).map((sent) => ({ sent, corrected: sent })),
    await recordsOf(write),
    write,
  );
  const images = [...changes.map(({ record }) => record), ...logs].flatMap(imagesNamedBy);
  return { count: due.length, images };
}

/** A device has usually asked for this already. */
async function removeIfUnused(ownerId: string, path: string): Promise<void> {
  await removeImage(ownerId, path).catch((error: unknown) => {
    if (!(error instanceof ApiError)) throw error;
  });
}
