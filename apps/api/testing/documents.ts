// Puts documents into a server's database, below the API.
import mongoose from 'mongoose';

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
