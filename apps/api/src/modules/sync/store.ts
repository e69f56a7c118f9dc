// Merges changes into an owner's records, within the owner's cap.
import { changeKey, isWiped, LIMITS, planWrites } from '@mistake-journal/shared';
import type { Admitted, Change, Rejection, StoredRecords, Write } from '@mistake-journal/shared';
import { UserModel, type UserDocument } from '../../models/user.model';
import { bringBackImages } from '../media/media.service';
import type { OwnerWrite } from './ownerWrite';
import { findLogs, findRecords, toDocument, writeDocuments } from './records';

type Usage = NonNullable<UserDocument['usage']>;

const FULL = `This account is full: it can hold ${LIMITS.recordsPerAccount.toLocaleString('en-GB')} questions and reviews, with ${LIMITS.recordCharactersPerAccount / 1e9} GB of text.`;

// A new account's only record is its profile, which dates from its creation.
export const lastStampOf = (account: UserDocument): number =>
  account.stamp ?? account.profile.createdAt;

/** Reads the `expected` records at once, and any other when it is asked for. */
export async function recordsOf(
  { account, session }: OwnerWrite,
  expected: string[] = [],
): Promise<StoredRecords> {
  const known = new Map<string, Change | undefined>();
  known.set(changeKey('users', account._id), { kind: 'users', record: account.profile });
  async function learn(keys: string[]): Promise<void> {
    const unknown = keys.filter((key) => !known.has(key));
    if (!unknown.length) return;
    const found = await findRecords(account._id, unknown, session);
    for (const key of unknown) known.set(key, undefined);
    for (const change of found) known.set(changeKey(change.kind, change.record.id), change);
  }
  await learn(expected);
  return {
    async find(keys) {
      await learn(keys);
      return keys.map((key) => known.get(key)).filter((change) => change !== undefined);
    },
    logsOf: (questionIds) => findLogs(account._id, questionIds, session),
  };
}

const lengthOf = (change?: Change): number => (change ? JSON.stringify(change.record).length : 0);

/** What a full account cannot take. Settings and deletes always go in. */
function isTurnedAway({ change, before }: Write, { records, characters }: Usage): boolean {
  const isDelete =
    before && change.record.deleted && (!before.record.deleted || isWiped(change.record));
  if (change.kind === 'users' || isDelete) return false;
  if (!before && records >= LIMITS.recordsPerAccount) return true;
  return characters >= LIMITS.recordCharactersPerAccount && lengthOf(change) > lengthOf(before);
}

/** The stamps are taken under the owner's lock, so they become visible in their own order. */
export async function storeChanges(
  admitted: Admitted[],
  stored: StoredRecords,
  write: OwnerWrite,
): Promise<Rejection[]> {
  const { account, session } = write;
  const usage = { records: 0, characters: 0, ...account.usage };
  const planned = await planWrites(admitted, stored);
  const refused = new Set(
    planned.filter((one) => isTurnedAway(one, usage)).map(({ change }) => change.record.id),
  );
  const allowed = admitted.filter(({ sent }) => !refused.has(sent.record.id));
  // Planned again, as a question's schedule must not count a log that was turned away.
  const writes = refused.size ? await planWrites(allowed, stored) : planned;
  const rejected = admitted
    .filter(({ sent }) => refused.has(sent.record.id))
    .map(({ sent }): Rejection => ({ id: sent.record.id, reason: FULL, code: 'storage_full' }));
  if (!writes.length) return rejected;

  const firstStamp = Math.max(Date.now(), lastStampOf(account) + 1);
  const stamp = firstStamp + writes.length - 1;
  const profile = writes.find(({ change }) => change.kind === 'users')?.change.record;
  const documents = writes
    .filter(({ change }) => change.kind !== 'users')
    .map(({ change, before }, index) => {
      const document = toDocument(account._id, change, firstStamp + index);
      usage.records += before ? 0 : 1;
      usage.characters += document.json.length - lengthOf(before);
      return { document, isNew: !before };
    });
  await writeDocuments(documents, session);
  await bringBackImages(
    documents.flatMap(({ document }) => document.images ?? []),
    write,
  );
  await UserModel.updateOne(
    { _id: account._id },
    { stamp, usage, ...(profile && { profile, profileStamp: stamp }) },
    { session },
  );
  return rejected;
}
