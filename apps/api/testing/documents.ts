// Copies a server's documents out and in, below the API.
import mongoose from 'mongoose';

const { BSON, MongoClient } = mongoose.mongo;

/** Extended JSON, by collection. */
export type Documents = Record<string, object[]>;

async function withDatabase<Result>(
  uri: string,
  work: (database: mongoose.mongo.Db) => Promise<Result>,
): Promise<Result> {
  const client = await MongoClient.connect(uri);
  try {
    return await work(client.db());
  } finally {
    await client.close();
  }
}

export function readDocuments(uri: string, collections: string[]): Promise<Documents> {
  return withDatabase(uri, async (database) => {
    const documents: Documents = {};
    for (const name of collections) {
      const found = await database.collection(name).find().toArray();
      documents[name] = found.map((document) => BSON.EJSON.serialize(document));
    }
    return documents;
  });
}

export function insertDocuments(uri: string, documents: Documents): Promise<void> {
  return withDatabase(uri, async (database) => {
    for (const [name, list] of Object.entries(documents)) {
      await database.collection(name).insertMany(list.map((json) => BSON.EJSON.deserialize(json)));
    }
  });
}
