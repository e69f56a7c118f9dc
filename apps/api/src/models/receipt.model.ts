// Proof that one write happened. A restored backup lacks the receipts of the writes that it lost.
import { model, Schema } from 'mongoose';

export interface ReceiptDocument {
  _id: string;
  ownerId: string;
  issuedAt: Date;
}

// A device that is away for longer compares its whole journal with the server's once.
const KEPT_FOR = '180d';

const schema = new Schema<ReceiptDocument>(
  {
    _id: String,
    ownerId: { type: String, required: true, index: true },
    issuedAt: { type: Date, required: true, expires: KEPT_FOR },
  },
  { versionKey: false },
);

export const ReceiptModel = model('Receipt', schema);
