// Every write to an owner's data: one at a time, all or nothing, with a receipt.
import { randomBytes } from 'node:crypto';
import mongoose, { type ClientSession } from 'mongoose';
import pLimit, { type LimitFunction } from 'p-limit';
import { ReceiptModel } from '../../models/receipt.model';
import { UserModel, type UserDocument } from '../../models/user.model';
import { accountDeleted } from '../../utils/ApiError';

export interface OwnerWrite {
  account: UserDocument;
  session: ClientSession;
}

/** A queue for each owner with a write under way. Waiting here is cheaper than a conflict. */
const queues = new Map<string, LimitFunction>();

function inTurn<Result>(ownerId: string, work: () => Promise<Result>): Promise<Result> {
  const queue = queues.get(ownerId) ?? pLimit(1);
  queues.set(ownerId, queue);
  return queue(() => work().finally(() => queue.pendingCount === 0 && queues.delete(ownerId)));
}

/** Resolves with the receipt. `write` runs again if another process got there first. */
export function writeAsOwner(
  ownerId: string,
  write: (context: OwnerWrite) => Promise<void>,
): Promise<string> {
  const transact = async (session: ClientSession): Promise<string> => {
    const receipt = randomBytes(9).toString('base64url');
    // Writing the account first makes it the lock between API processes.
    const account = await UserModel.findByIdAndUpdate(ownerId, { receipt }, { session }).lean();
    if (!account) throw accountDeleted();
    await write({ account, session });
    await ReceiptModel.insertOne({ _id: receipt, ownerId, issuedAt: new Date() }, { session });
    return receipt;
  };
  const options = { readConcern: 'snapshot', writeConcern: { w: 'majority' } } as const;
  return inTurn(ownerId, () => mongoose.connection.transaction(transact, options));
}

export async function knowsReceipts(account: UserDocument, receipts: string[]): Promise<boolean> {
  const older = [...new Set(receipts)].filter((receipt) => receipt !== account.receipt);
  if (!older.length) return true;
  const known = await ReceiptModel.countDocuments({ ownerId: account._id, _id: { $in: older } });
  return known === older.length;
}
