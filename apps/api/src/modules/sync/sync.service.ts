// Takes in a device's changes, and hands out everyone's in the order that they were written.
import { setImmediate } from 'node:timers/promises';
import { admitPush, countRecords, keysNamedBy, LIMITS, LIST_KINDS } from '@mistake-journal/shared';
import type { ListKind, PullAnswer, PullQuery, Rejection } from '@mistake-journal/shared';
import type { PushAnswer, UncheckedPush } from '@mistake-journal/shared';
import mongoose, { type ClientSession } from 'mongoose';
import { UserModel, type UserDocument } from '../../models/user.model';
import { accountDeleted, ApiError } from '../../utils/ApiError';
import { knowsReceipts, writeAsOwner } from './ownerWrite';
import { findStamped, type StoredText } from './records';
import { lastStampOf, recordsOf, storeChanges } from './store';

export const PAGE_RECORDS = 2000;
const PAGE_CHARACTERS = 2_000_000;

const profileStampOf = (account: UserDocument): number =>
  account.profileStamp ?? account.profile.createdAt;

export async function pushChanges(account: UserDocument, push: UncheckedPush): Promise<PushAnswer> {
  if (countRecords(push) > LIMITS.pushRecords) {
    throw new ApiError(413, 'too_large', `A push can hold at most ${LIMITS.pushRecords} records.`);
  }
  let rejected: Rejection[] = [];
  const receipt = await writeAsOwner(account._id, async (write) => {
    // The database looks the records up while this process checks them.
    const [stored, checked] = await Promise.all([
      recordsOf(write, keysNamedBy(push)),
      setImmediate().then(() => admitPush(push, account.profile, Date.now())),
    ]);
    rejected = [...checked.rejected, ...(await storeChanges(checked.admitted, stored, write))];
  });
  return { rejected, receipt };
}

interface Page {
  /** As it was when the records were read. */
  account: UserDocument;
  records: StoredText[];
  cursor: number;
}

async function readPage(ownerId: string, since: number, session: ClientSession): Promise<Page> {
  const account = await UserModel.findById(ownerId, null, { session }).lean();
  if (!account) throw accountDeleted();
  const found = await findStamped(ownerId, { after: since, limit: PAGE_RECORDS }, session);
  let characters = 0;
  const last = found.findIndex(
    ({ json }, index) =>
      (characters += json.length) >= PAGE_CHARACTERS || index === PAGE_RECORDS - 1,
  );
  return last < 0
    ? { account, records: found, cursor: Math.max(since, lastStampOf(account)) }
    : { account, records: found.slice(0, last + 1), cursor: found[last].stamp };
}

async function nextPage(account: UserDocument, since: number): Promise<Page> {
  if (since >= lastStampOf(account)) return { account, records: [], cursor: since };
  // Outside one snapshot, a record that is rewritten between the two reads could be skipped.
  const session = await mongoose.startSession({ snapshot: true });
  return readPage(account._id, since, session).finally(() => session.endSession());
}

/** A `PullAnswer` as JSON text, into which the stored records are copied unparsed. */
export async function pullChanges(
  asker: UserDocument,
  { since, receipts }: PullQuery,
): Promise<string> {
  const isRestored = !(await knowsReceipts(asker, receipts));
  const { account, records, cursor } = isRestored
    ? { account: asker, records: [], cursor: 0 }
    : await nextPage(asker, since);
  const profileStamp = profileStampOf(account);
  const outline: Omit<PullAnswer, ListKind> = {
    user: since < profileStamp && profileStamp <= cursor ? account.profile : undefined,
    cursor,
    hasMore: cursor < lastStampOf(account),
    serverTime: Date.now(),
    receipt: account.receipt,
    restored: isRestored || undefined,
  };
  const lists = LIST_KINDS.map((kind) => {
    const texts = records.filter((record) => record.kind === kind).map(({ json }) => json);
    return `"${kind}":[${texts.join(',')}]`;
  });
  return `{${lists.join(',')},${JSON.stringify(outline).slice(1)}`;
}
