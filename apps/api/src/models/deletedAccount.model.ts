// All that is left of a deleted account: its random id, so that its other devices can be told.
import { model, Schema } from 'mongoose';

const schema = new Schema(
  {
    _id: { type: String, required: true },
    swept: { type: Boolean, default: false, index: true },
    /** Present until Apple has confirmed that it is revoked. */
    appleRefreshToken: String,
  },
  { versionKey: false },
);

export const DeletedAccountModel = model('DeletedAccount', schema);
