// Keeps an account's images within STORAGE_PER_ACCOUNT_MB.
import { env } from '../../config/env';
import { BY_SIZE, ImageModel } from '../../models/image.model';
import { UserModel, type UserDocument } from '../../models/user.model';
import { ApiError } from '../../utils/ApiError';
import type { OwnerWrite } from '../sync/ownerWrite';

/** Format 1 noted no sizes. This can take longer than a transaction may, so it comes before one. */
export async function measureOldImages({ _id, imageBytes }: UserDocument): Promise<void> {
  if (imageBytes !== undefined) return;
  const measure = [{ $set: { bytes: { $binarySize: '$jpeg' } } }];
  await ImageModel.collection.updateMany({ ownerId: _id, bytes: { $exists: false } }, measure);
}

async function count({ account, session }: OwnerWrite): Promise<{ all: number; inUse: number }> {
  const [totals] = await ImageModel.aggregate([
    { $match: { ownerId: account._id } },
    {
      $group: {
        _id: null,
        all: { $sum: '$bytes' },
        inUse: { $sum: { $cond: ['$removedAt', 0, '$bytes'] } },
      },
    },
  ])
    .hint(BY_SIZE)
    .session(session);
  return totals ?? { all: 0, inUse: 0 };
}

/**
 * Deleting frees room at once, though removed images are kept for 30 days; with those, an account
 * may hold twice its allowance. The running total only overstates, so it is recounted at the limit.
 */
export async function chargeForImage(bytes: number, write: OwnerWrite): Promise<void> {
  const { account, session } = write;
  const megabytes = env().STORAGE_PER_ACCOUNT_MB;
  const allowed = megabytes * 2 ** 20;
  let held = account.imageBytes ?? Infinity;
  if (held + bytes > allowed) {
    const { all, inUse } = await count(write);
    const full = `Your account’s ${megabytes.toLocaleString('en-GB')} MB for photos is full.`;
    if (inUse + bytes > allowed) {
      throw new ApiError(413, 'storage_full', `${full} Delete some questions to make room.`);
    }
    if (all + bytes > 2 * allowed) {
      throw new ApiError(413, 'storage_full', `${full} Deleted photos make room after 30 days.`);
    }
    held = all;
  }
  await UserModel.updateOne({ _id: account._id }, { imageBytes: held + bytes }, { session });
}
