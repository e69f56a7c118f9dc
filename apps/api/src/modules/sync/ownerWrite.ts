// Every write to an owner's data: one at a time, all or nothing, with a receipt.
import { randomBytes } from 'node:crypto';
import mongoose, { type ClientSession } from 'mongoose';
import { requireRoom } from '../../database/diskRoom';
import { ReceiptModel } from '../../models/receipt.model';
import { UserModel, type UserDocument } from '../../models/user.model';
import { accountDeleted } from '../../utils/ApiError';
import { lanes } from '../../utils/lanes';

export interface OwnerWrite {
  account: UserDocument;
  session: ClientSession;
}

// Waiting here is cheaper than a conflict.
const inTurn = lanes(1);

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
  return inTurn(ownerId, async () => {
    await requireRoom();
    return mongoose.connection.transaction(transact, options);
  });
}

export async function knowsReceipts(account: UserDocument, receipts: string[]): Promise<boolean> {
  const older = [...new Set(receipts)].filter((receipt) => receipt !== account.receipt);
  if (!older.length) return true;
  const known = await ReceiptModel.countDocuments({ ownerId: account._id, _id: { $in: older } });
  return known === older.length;
}
