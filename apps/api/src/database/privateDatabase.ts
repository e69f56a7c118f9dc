// The MongoDB that the server runs for itself under DATA_DIR when it is given no MONGODB_URI.
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { chmod, mkdir, readFile, realpath, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { logger } from '../config/logger';
import { freePort, isListening } from '../utils/ports';
import { SetupError } from '../utils/SetupError';
import { freeBytes, ROOM_TO_START, tendSpare, watchRoom } from './diskRoom';
import { checkCachedProgram, mongodProgram } from './program';
import {
  asAdmin,
  prepareReplicaSet,
  REPLICA_SET,
  shutDown,
  uriOf,
  type Access,
} from './replicaSet';

const KEEPER = fileURLToPath(new URL('./keeper.mjs', import.meta.url));
const HANDOVER_MS = 8000;
const START_ATTEMPTS = 4;
const POLL_MS = 50;

export interface PrivateDatabase {
  uri: string;
  /** Resolves when the database has ended, whether or not it was asked to. */
  ended: Promise<unknown>;
  stop(): Promise<void>;
}

const filesIn = (dataDir: string) => ({
  data: join(dataDir, 'database'),
  access: join(dataDir, 'database.json'),
  key: join(dataDir, 'database.key'),
  log: join(dataDir, 'database.log'),
});
type Files = ReturnType<typeof filesIn>;

async function readAccess(files: Files): Promise<Access | undefined> {
  return existsSync(files.access) ? JSON.parse(await readFile(files.access, 'utf8')) : undefined;
}

async function writeSecret(file: string, text: string): Promise<void> {
  await writeFile(`${file}.new`, text, { mode: 0o600, flush: true });
  await rename(`${file}.new`, file);
}

/** The address of this folder's database, if a server is running it now. */
export async function runningDatabaseUri(dataDir: string): Promise<string | undefined> {
  const files = filesIn(dataDir);
  const access = await readAccess(files);
  if (!access || !(await isListening(access.port))) return undefined;
  const uri = uriOf(access);
  // A copied folder has the same port and password as its original.
  const isOurs = await asAdmin(uri, async (admin) => {
    const { parsed } = await admin.command({ getCmdLineOpts: 1 });
    return parsed.storage.dbPath === (await realpath(files.data));
  }).catch((err: unknown) => logger.warn({ err }, 'another program has the database’s last port'));
  return isOurs ? uri : undefined;
}

async function mongodArguments(files: Files, port: number): Promise<string[]> {
  const options = {
    dbpath: await realpath(files.data),
    port,
    bind_ip: '127.0.0.1',
    replSet: REPLICA_SET,
    keyFile: files.key,
    // Each image is also written to the oplog and the journal, which only a checkpoint lets go of.
    oplogSize: 32,
    syncdelay: 2,
    wiredTigerEngineConfigString: 'log=(file_max=16MB,prealloc=false)',
    wiredTigerCacheSizeGB: 1,
    // A slow query is logged with its text, which would put questions in the log.
    slowOpSampleRate: 0,
  };
  const parameters = [
    // Nothing reads further back, and an idle database should not touch a disk that may be full.
    'minSnapshotHistoryWindowInSeconds=10',
    'writePeriodicNoops=false',
    'shutdownTimeoutMillisForSignaledShutdown=0',
    'diagnosticDataCollectionEnabled=false',
  ];
  return [
    ...Object.entries(options).map(([name, value]) => `--${name}=${value}`),
    ...parameters.flatMap((parameter) => ['--setParameter', parameter]),
    '--quiet',
    ...(process.platform === 'win32' ? [] : ['--nounixsocket']),
  ];
}

async function launch(files: Files, access: Access): Promise<PrivateDatabase | undefined> {
  const args = [
    KEEPER,
    files.log,
    await mongodProgram(),
    ...(await mongodArguments(files, access.port)),
  ];
  // Detached, so that Ctrl-C reaches only the server, which finishes its requests first.
  const keeper = spawn(process.execPath, args, {
    detached: true,
    stdio: ['pipe', 'ignore', 'ignore'],
    windowsHide: true,
  });
  const ended = once(keeper, 'exit');
  let hasEnded = false;
  void ended.then(() => (hasEnded = true));
  // It may end first.
  keeper.stdin.on('error', () => {});
  const stop = async (): Promise<void> => {
    keeper.stdin.destroy();
    await ended;
  };
  while (!(await isListening(access.port))) {
    if (hasEnded) return undefined;
    await sleep(POLL_MS);
  }
  try {
    await writeSecret(files.access, JSON.stringify(access));
    await prepareReplicaSet(access);
  } catch (error) {
    await stop();
    throw error;
  }
  keeper.stdin.write('up');
  const stopWatching = watchRoom(dirname(files.data));
  return {
    uri: uriOf(access),
    ended,
    async stop() {
      stopWatching();
      // Windows has no signal that lets a program finish its work, so it is asked first.
      if (!hasEnded && (await isListening(access.port))) await shutDown(access);
      await stop();
    },
  };
}

export async function startPrivateDatabase(dataDir: string): Promise<PrivateDatabase> {
  const files = filesIn(dataDir);
  await mkdir(files.data, { recursive: true, mode: 0o700 }).catch((error: Error) => {
    throw new SetupError(`DATA_DIR cannot be written to (${error.message}).`);
  });

  // The last server's database may still be closing.
  const deadline = Date.now() + HANDOVER_MS;
  while (await runningDatabaseUri(dataDir)) {
    if (Date.now() > deadline) {
      throw new SetupError(`Another server is using ${dataDir}. Stop it, or set another DATA_DIR.`);
    }
    await sleep(POLL_MS * 4);
  }

  await tendSpare(dataDir);
  if ((await freeBytes(dataDir)) < ROOM_TO_START) {
    throw new SetupError(
      `The disk that holds ${dataDir} is full. Free some space, then start again.`,
    );
  }

  if (!existsSync(files.key)) await writeSecret(files.key, randomBytes(96).toString('base64'));
  // MongoDB refuses a key that others can read, as one restored from a backup may be.
  await chmod(files.key, 0o600);
  await writeFile(files.log, '', { mode: 0o600 });
  const last = await readAccess(files);
  const password = last?.password ?? randomBytes(24).toString('hex');

  for (let attempt = 1; attempt <= START_ATTEMPTS; attempt += 1) {
    const database = await launch(files, { password, port: await freePort(last?.port) });
    if (database) return database;
    await checkCachedProgram();
    await sleep(attempt * 500);
  }
  throw new SetupError(`MongoDB did not start. Its log is ${files.log}.`);
}
