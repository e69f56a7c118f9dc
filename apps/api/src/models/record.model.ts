// A synced record of any kind but the user. One collection holds them all, so a pull is one range.
import type { ListKind } from '@mistake-journal/shared';
import { model, Schema } from 'mongoose';

export interface RecordDocument {
  /** `<ownerId>/<kind>/<id>`. */
  _id: string;
  ownerId: string;
  kind: ListKind;
  /** When the server last wrote it. Unique and increasing for each owner; pulls page by it. */
  stamp: number;
  /** The record as devices get it. As text, it needs no parsing to be sent and may hold any key. */
  json: string;
  /** On a review log. */
  questionId?: string;
  /** On a live question or log that has images. */
  images?: string[];
  /** On a tombstone that still has its content. */
  wipeAt?: number;
}

const schema = new Schema<RecordDocument>(
  {
    _id: String,
    ownerId: { type: String, required: true },
    kind: { type: String, required: true },
    stamp: { type: Number, required: true },
    json: { type: String, required: true },
    questionId: String,
    images: { type: [String], default: undefined },
    wipeAt: Number,
  },
  { versionKey: false },
)
  .index({ ownerId: 1, stamp: 1 })
  .index({ wipeAt: 1 }, { sparse: true })
  .index(
    { ownerId: 1, questionId: 1 },
    { partialFilterExpression: { questionId: { $exists: true } } },
  )
  .index({ ownerId: 1, images: 1 }, { partialFilterExpression: { images: { $exists: true } } });

export const RecordModel = model('Record', schema);
