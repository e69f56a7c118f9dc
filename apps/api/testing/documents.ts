// Puts documents into a server's database, below the API.
import mongoose from 'mongoose';
import { APP_NAME } from '../src/database/abandonedWrites';

const { BSON, MongoClient } = mongoose.mongo;

/** The documents are in Extended JSON, by collection. */
export async function insertDocuments(
  uri: string,
  documents: Record<string, object[]>,
): Promise<void> {
  const client = await MongoClient.connect(uri);
  try {
    for (const [name, list] of Object.entries(documents)) {
      await client
        .db()
        .collection(name)
        .insertMany(list.map((json) => BSON.EJSON.deserialize(json)));
    }
  } finally {
    await client.close();
  }
}

/** Locks an account as an API process does, and then goes silent as if it had died. */
export async function abandonWrite(
  uri: string,
  ownerId: string,
): Promise<{ close(): Promise<void> }> {
  const client = await MongoClient.connect(uri, { appName: APP_NAME });
  const session = client.startSession();
  session.startTransaction();
  const users = client.db().collection<{ _id: string }>('users');
  await users.updateOne({ _id: ownerId }, { $set: { receipt: 'abandoned' } }, { session });
  return { close: () => client.close() };
}
