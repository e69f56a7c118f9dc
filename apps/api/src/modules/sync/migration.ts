// Brings accounts from stored format 1 to format 2. Both can be served, so it runs in the background.
import { changeOf, inFormat2, replayLogs, STORED_FORMAT } from '@mistake-journal/shared';
import type { Change, SyncRecord } from '@mistake-journal/shared';
import { UserModel } from '../../models/user.model';
import { forEachOwner } from './forEachOwner';
import { writeAsOwner, type OwnerWrite } from './ownerWrite';
import { findLogs, findStamped, records, toDocument, writeDocuments } from './records';

const RECORDS_PER_WRITE = 500;

export async function migrateAccounts(): Promise<void> {
  await forEachOwner(await UserModel.distinct('_id', { format: null }), async (ownerId) => {
    let after: number | undefined = 0;
    while (after !== undefined) {
      const from: number = after;
      await writeAsOwner(ownerId, async (write) => void (after = await migratePage(from, write)));
    }
    await writeAsOwner(ownerId, finish);
  });
}

/** Records keep their stamps: devices migrate their own copies. Resolves with the last, if any. */
async function migratePage(
  after: number,
  { account, session }: OwnerWrite,
): Promise<number | undefined> {
  const stored = await findStamped(account._id, { after, limit: RECORDS_PER_WRITE }, session);
  const changes = stored.map(({ kind, json }) =>
    changeOf(kind, inFormat2<SyncRecord>(JSON.parse(json))),
  );
  const questionIds = changes.flatMap(({ kind, record }) =>
    kind === 'questions' ? record.id : [],
  );
  const logs = await findLogs(account._id, questionIds, session);
  const replayed = (change: Change): Change => {
    if (change.kind !== 'questions') return change;
    const own = logs.filter(({ questionId }) => questionId === change.record.id);
    return { ...change, record: { ...change.record, srs: replayLogs(change.record, own) } };
  };
  const writes = changes
    .map((change, index) => toDocument(account._id, replayed(change), stored[index].stamp))
    .filter(({ json, wipeAt }, index) => json !== stored[index].json || wipeAt !== undefined)
    .map((document) => ({ document, isNew: false }));
  await writeDocuments(writes, session);
  return stored.at(-1)?.stamp;
}

async function finish({ account, session }: OwnerWrite): Promise<void> {
  const totals = { _id: null, records: { $sum: 1 }, characters: { $sum: { $strLenCP: '$json' } } };
  const usage = await records()
    .aggregate([{ $match: { ownerId: account._id } }, { $group: totals }, { $unset: '_id' }], {
      session,
    })
    .next();
  const migrated = {
    format: STORED_FORMAT,
    profile: inFormat2(account.profile),
    ...(usage && { usage }),
  };
  await UserModel.updateOne({ _id: account._id }, migrated, { session });
}
