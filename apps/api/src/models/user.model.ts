// An account: who signs in to it, and the User record that its devices share.
import { STORED_FORMAT, type User } from '@mistake-journal/shared';
import { model, Schema } from 'mongoose';

export interface UserDocument {
  /** The `ownerId` of everything that the account holds. */
  _id: string;
  /** `apple:<sub>`, `google:<sub>` or `pairing:<name>`. */
  identity: string;
  /** The only part that devices see. */
  profile: User;
  /** Tokens from an earlier epoch no longer work, except those of the session that ended it. */
  sessionEpoch: number;
  keptSession?: string;
  /** Sessions that were signed out, kept until their last token would have expired. */
  revokedSessions: { id: string; until: number }[];
  /** Kept only to give Apple's access back when the account is deleted. */
  appleRefreshToken?: string;
  /** The last stamp given to a record, and the profile's own. Absent until the first write. */
  stamp?: number;
  profileStamp?: number;
  /** The receipt of the last write. */
  receipt?: string;
  /** The stored format of its records. Absent for format 1. */
  format?: number;
  /** How many records it holds, and the length of their text. */
  usage?: { records: number; characters: number };
  /** No less than the size of its images, removed ones included. Absent until it is counted. */
  imageBytes?: number;
}

const schema = new Schema<UserDocument>(
  {
    _id: String,
    identity: { type: String, required: true, unique: true },
    profile: { type: Schema.Types.Mixed, required: true },
    sessionEpoch: { type: Number, default: 0 },
    keptSession: String,
    revokedSessions: [{ _id: false, id: String, until: Number }],
    appleRefreshToken: String,
    stamp: Number,
    profileStamp: Number,
    receipt: String,
    format: { type: Number, default: STORED_FORMAT, index: true },
    usage: Schema.Types.Mixed,
    imageBytes: Number,
  },
  { versionKey: false },
);

export const UserModel = model('User', schema);
