// A pairing code that has been issued and not yet used.
import { model, Schema } from 'mongoose';

const schema = new Schema(
  {
    /** The code's hash. */
    _id: String,
    ownerId: { type: String, required: true, index: true },
    /** The session that asked for it, if a device did. */
    sessionId: String,
    expiresAt: { type: Date, required: true, expires: 0 },
  },
  { versionKey: false },
);

export const PairingCodeModel = model('PairingCode', schema);
