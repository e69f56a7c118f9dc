// Stores, serves and removes an owner's images.
import { randomUUID } from 'node:crypto';
import type { MissingImagesAnswer, UploadAnswer } from '@mistake-journal/shared';
import { requireRoom } from '../../database/diskRoom';
import { ImageModel } from '../../models/image.model';
import { UserModel, type UserDocument } from '../../models/user.model';
import { ApiError } from '../../utils/ApiError';
import { writeAsOwner, type OwnerWrite } from '../sync/ownerWrite';
import { isImageInUse } from '../sync/records';
import { chargeForImage, measureOldImages } from './allowance';
import { checkJpeg } from './jpeg';

const IN_REACH = { removedAt: null };
const BRING_BACK = { $unset: { removedAt: true } };

const noSuchImage = (): ApiError => new ApiError(404, 'not_found', 'There is no such image.');

/** A path keeps its first bytes, so repeating an upload changes nothing. */
export async function storeImage(
  account: UserDocument,
  jpeg: Buffer,
  path = `${randomUUID()}.jpg`,
): Promise<UploadAnswer> {
  const ownerId = account._id;
  await requireRoom();
  await checkJpeg(jpeg);
  await measureOldImages(account);
  const receipt = await writeAsOwner(ownerId, async (write) => {
    const { session } = write;
    const { matchedCount } = await ImageModel.updateOne({ ownerId, path }, BRING_BACK, { session });
    if (matchedCount) return;
    await chargeForImage(jpeg.length, write);
    await ImageModel.collection.insertOne({ ownerId, path, jpeg, bytes: jpeg.length }, { session });
  });
  return { path, receipt };
}

export async function readImage(ownerId: string, path: string): Promise<Buffer> {
  const image = await ImageModel.findOne({ ownerId, path, ...IN_REACH });
  if (!image) throw noSuchImage();
  return image.jpeg;
}

export async function findMissingImages(
  ownerId: string,
  paths: string[],
): Promise<MissingImagesAnswer> {
  const found = await ImageModel.find({ ownerId, path: { $in: paths }, ...IN_REACH })
    .select('path -_id')
    .lean();
  const stored = new Set(found.map(({ path }) => path));
  // Read afterwards, so that the receipt vouches for every image that was found.
  const account = await UserModel.findById(ownerId).select('receipt').lean();
  return { missing: paths.filter((path) => !stored.has(path)), receipt: account?.receipt };
}

export async function removeImage(ownerId: string, path: string): Promise<void> {
  await writeAsOwner(ownerId, async ({ session }) => {
    if (!(await ImageModel.exists({ ownerId, path }).session(session))) throw noSuchImage();
    if (await isImageInUse(ownerId, path, session)) {
      throw new ApiError(409, 'image_in_use', 'A question still uses this image.');
    }
    const removal = { removedAt: new Date() };
    await ImageModel.updateOne({ ownerId, path, ...IN_REACH }, removal, { session });
  });
}

/** For images whose question is live again. */
export async function bringBackImages(
  paths: string[],
  { account, session }: OwnerWrite,
): Promise<void> {
  if (!paths.length) return;
  const removed = { ownerId: account._id, path: { $in: paths }, removedAt: { $gt: new Date(0) } };
  await ImageModel.updateMany(removed, BRING_BACK, { session });
}
