// One JPEG of one owner.
import { model, Schema } from 'mongoose';

export interface ImageDocument {
  ownerId: string;
  path: string;
  jpeg: Buffer;
  /** Its size, which an index can add up. Format 1 lacks it until the account's next upload. */
  bytes?: number;
  /** Set while it is out of reach. An offline edit can still bring its question back. */
  removedAt?: Date;
}

const KEPT_AFTER_REMOVAL = '30d';

export const BY_SIZE = { ownerId: 1, bytes: 1, removedAt: 1 } as const;

const schema = new Schema<ImageDocument>(
  {
    ownerId: { type: String, required: true },
    path: { type: String, required: true },
    jpeg: { type: Buffer, required: true },
    bytes: Number,
    removedAt: Date,
  },
  { versionKey: false },
)
  .index({ ownerId: 1, path: 1 }, { unique: true })
  // Answers which images are in reach without loading any.
  .index({ ownerId: 1, removedAt: 1, path: 1 })
  .index(BY_SIZE)
  .index({ removedAt: 1 }, { expires: KEPT_AFTER_REMOVAL, sparse: true });

export const ImageModel = model('Image', schema);
