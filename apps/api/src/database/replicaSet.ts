// Turns a freshly started mongod into a writable one-member replica set with a password.
import { setTimeout as sleep } from 'node:timers/promises';
import { mongo } from 'mongoose';
import { logger } from '../config/logger';

export const REPLICA_SET = 'journal';
const USER = 'journal';
const AUTHENTICATION_FAILED = 18;
const POLL_MS = 40;

export interface Access {
  port: number;
  password: string;
}

export function uriOf({ port, password }: Access): string {
  const options = 'authSource=admin&directConnection=true';
  return `mongodb://${USER}:${password}@127.0.0.1:${port}/mistake-journal?${options}`;
}

export async function asAdmin<T>(uri: string, work: (admin: mongo.Db) => Promise<T>): Promise<T> {
  const client = new mongo.MongoClient(uri, { serverSelectionTimeoutMS: 5000 });
  try {
    return await work(client.db('admin'));
  } finally {
    await client.close();
  }
}

async function becomePrimary(admin: mongo.Db, host: string): Promise<void> {
  const members = [{ _id: 0, host }];
  const isPrimary = async () => (await admin.command({ hello: 1 })).isWritablePrimary as boolean;
  const status = await admin.command({ replSetGetStatus: 1 }).catch((error: unknown) => error);
  const problem = status instanceof mongo.MongoServerError ? status.codeName : undefined;
  if (problem === 'NotYetInitialized') {
    await admin.command({ replSetInitiate: { _id: REPLICA_SET, members } });
  } else if (problem === 'InvalidReplicaSetConfig') {
    // The set remembers its member's port, and the last one was taken.
    await admin.command({
      replSetReconfig: { _id: REPLICA_SET, version: 1, members },
      force: true,
    });
  } else if (status instanceof Error && problem !== 'AuthenticationFailed') {
    logger.warn({ err: status }, 'the database gave no status');
  }
  if (await isPrimary()) return;
  await sleep(POLL_MS);
  return becomePrimary(admin, host);
}

/** Safe to repeat, so a first start that was cut short is finished by the next. */
export async function prepareReplicaSet(access: Access): Promise<void> {
  const host = `127.0.0.1:${access.port}`;
  try {
    await asAdmin(uriOf(access), (admin) => becomePrimary(admin, host));
  } catch (error) {
    if ((error as mongo.MongoError).code !== AUTHENTICATION_FAILED) throw error;
    // Until its first user exists, MongoDB lets a loopback client set it up.
    await asAdmin(`mongodb://${host}/?directConnection=true`, async (admin) => {
      await becomePrimary(admin, host);
      await admin.command({ createUser: USER, pwd: access.password, roles: ['root'] });
    });
  }
}

/** The connection ends with the database, so there is no answer to wait for. */
export async function shutDown(access: Access): Promise<void> {
  const ask = (admin: mongo.Db) => admin.command({ shutdown: 1, force: true, timeoutSecs: 0 });
  await asAdmin(uriOf(access), ask).catch(() => {});
}
