// Creates and deletes accounts.
import { randomUUID } from 'node:crypto';
import { DEFAULT_SETTINGS, type User } from '@mistake-journal/shared';
import mongoose from 'mongoose';
import { DeletedAccountModel } from '../../models/deletedAccount.model';
import { UserModel, type UserDocument } from '../../models/user.model';

export function findOrCreateAccount(identity: string, displayName?: string): Promise<UserDocument> {
  const id = randomUUID();
  // An `updatedAt` of 0 lets any setting made on a device win over these defaults.
  const profile: User = { id, createdAt: Date.now(), updatedAt: 0, ...DEFAULT_SETTINGS };
  if (displayName) profile.displayName = displayName;
  return UserModel.findOneAndUpdate(
    { identity },
    { $setOnInsert: { _id: id, profile } },
    { upsert: true, returnDocument: 'after' },
  )
    .lean<UserDocument>()
    .orFail();
}

/** Every model with an `ownerId` is covered, so a new collection cannot be forgotten. */
async function removeEverythingOf(ownerId: string): Promise<void> {
  await UserModel.deleteOne({ _id: ownerId });
  const owned = Object.values(mongoose.models).filter(({ schema }) => schema.path('ownerId'));
  await Promise.all(owned.map((model) => model.deleteMany({ ownerId })));
}

export async function deleteAccount({ _id }: UserDocument): Promise<void> {
  await DeletedAccountModel.updateOne({ _id }, { swept: false }, { upsert: true });
  await removeEverythingOf(_id);
}

/** Finishes deletions that a crash cut short, and removes what was still in flight during one. */
export async function sweepDeletedAccounts(): Promise<void> {
  for (const { _id } of await DeletedAccountModel.find({ swept: false }).lean()) {
    await removeEverythingOf(_id);
    await DeletedAccountModel.updateOne({ _id }, { swept: true });
  }
}
