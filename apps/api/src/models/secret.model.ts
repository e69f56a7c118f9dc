// Generated secrets. They live in the database so that every API process has the same ones.
import { model, Schema } from 'mongoose';

const schema = new Schema(
  { _id: String, value: { type: String, required: true } },
  { versionKey: false },
);

export const SecretModel = model('Secret', schema);
