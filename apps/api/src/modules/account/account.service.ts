// Creates and deletes accounts.
import { randomUUID } from 'node:crypto';
import { DEFAULT_SETTINGS, type User } from '@mistake-journal/shared';
import mongoose from 'mongoose';
import { DeletedAccountModel } from '../../models/deletedAccount.model';
import { UserModel, type UserDocument } from '../../models/user.model';
import { revokeAppleToken } from '../auth/apple.service';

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

export async function isDeleted(_id: string): Promise<boolean> {
  return (await DeletedAccountModel.exists({ _id })) !== null;
}

/** Every model with an `ownerId` is covered, so a new collection cannot be forgotten. */
async function removeEverythingOf(ownerId: string): Promise<void> {
  await UserModel.deleteOne({ _id: ownerId });
  const owned = Object.values(mongoose.models).filter(({ schema }) => schema.path('ownerId'));
  await Promise.all(owned.map((model) => model.deleteMany({ ownerId })));
}

/** Whether nothing is left to revoke. A failure is tried again by the next sweep. */
async function revokeAtApple(_id: string, refreshToken?: string | null): Promise<boolean> {
  if (!refreshToken) return true;
  if (!(await revokeAppleToken(refreshToken))) return false;
  await DeletedAccountModel.updateOne({ _id }, { $unset: { appleRefreshToken: 1 } });
  return true;
}

export async function deleteAccount({ _id, appleRefreshToken }: UserDocument): Promise<void> {
  await DeletedAccountModel.updateOne(
    { _id },
    { swept: false, appleRefreshToken },
    { upsert: true },
  );
  await removeEverythingOf(_id);
  await revokeAtApple(_id, appleRefreshToken);
}

/** Finishes deletions that a crash cut short, and removes what was still in flight during one. */
export async function sweepDeletedAccounts(): Promise<void> {
  for (const { _id, appleRefreshToken } of await DeletedAccountModel.find({
    swept: false,
  }).lean()) {
    await removeEverythingOf(_id);
    const swept = await revokeAtApple(_id, appleRefreshToken);
    await DeletedAccountModel.updateOne({ _id }, { swept });
  }
}
