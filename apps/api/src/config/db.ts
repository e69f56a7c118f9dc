// Connects Mongoose to MONGODB_URI, or to the private database.
import mongoose from 'mongoose';
import { APP_NAME } from '../database/abandonedWrites';
import { runningDatabaseUri, startPrivateDatabase } from '../database/privateDatabase';
import { SetupError } from '../utils/SetupError';
import { env } from './env';

export interface Database {
  uri: string;
  /** Resolves when a database that this process started has ended. */
  ended?: Promise<unknown>;
  close(): Promise<void>;
}

async function connect(uri: string): Promise<void> {
  const options = { serverSelectionTimeoutMS: 10_000, w: 'majority', appName: APP_NAME } as const;
  const { connection } = await mongoose.connect(uri, options).catch((error: Error) => {
    throw new SetupError(`MongoDB cannot be reached: ${error.message}`);
  });
  const { setName, msg } = await connection.db!.admin().command({ hello: 1 });
  if (!setName && msg !== 'isdbgrid') {
    throw new SetupError(
      'MONGODB_URI must be a replica set or a sharded cluster: sync needs transactions.',
    );
  }
  await Promise.all(Object.values(mongoose.models).map((model) => model.createIndexes()));
}

/** With `share`, a private database that a server is already running is used as it is. */
export async function openDatabase({ share = false } = {}): Promise<Database> {
  const { MONGODB_URI, DATA_DIR } = env();
  const given = MONGODB_URI ?? (share ? await runningDatabaseUri(DATA_DIR) : undefined);
  const own = given ? undefined : await startPrivateDatabase(DATA_DIR);
  const uri = own?.uri ?? given!;
  const close = async (): Promise<void> => {
    await mongoose.disconnect();
    await own?.stop();
  };
  try {
    await connect(uri);
  } catch (error) {
    await close();
    throw error;
  }
  return { uri, ended: own?.ended, close };
}
