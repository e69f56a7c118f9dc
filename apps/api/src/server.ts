// Starts the database and the HTTP server, and stops them in the opposite order.
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app';
import { openDatabase, type Database } from './config/db';
import { env } from './config/env';
import { logger } from './config/logger';
import { watchForAbandonedWrites } from './database/abandonedWrites';
import { sweepDeletedAccounts } from './modules/account/account.service';
import { loadSigningKey } from './modules/auth/token.service';
import { migrateAccounts } from './modules/sync/migration';
import { wipeOldTombstones } from './modules/sync/wipe';
import { SetupError } from './utils/SetupError';

const GRACE_MS = 10_000;
const SWEEP_EVERY_MS = 10 * 60_000;
// Longer than the app's poll and a proxy's idle time, so neither meets a closing connection.
const KEEP_ALIVE_MS = 65_000;
// Node's own limit of five minutes would end an upload that is slow but still moving.
const SLOWEST_UPLOAD_MS = 2 * 60 * 60_000;
const STALLED_MS = 180_000;

export interface RunningServer {
  port: number;
  database: Database;
  stop(): Promise<void>;
}

async function listen(server: Server): Promise<void> {
  const { PORT, HOST } = env();
  await once(server.listen(PORT, HOST), 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      error.code === 'EADDRINUSE'
        ? `Port ${PORT} is already in use. Stop what is using it, or set PORT to another number.`
        : `The server cannot listen on ${HOST}, port ${PORT} (${error.code}).`,
    );
  });
}

/** Lets requests in flight finish, for a while. */
async function close(server: Server): Promise<void> {
  const dropIdle = setInterval(() => server.closeIdleConnections(), 50);
  const dropAll = setTimeout(() => server.closeAllConnections(), GRACE_MS);
  await new Promise((resolve) => server.close(resolve));
  clearInterval(dropIdle);
  clearTimeout(dropAll);
}

/** Fails at once on a busy port, before anything slow is done. */
export async function checkPort(): Promise<void> {
  const probe = createServer();
  await listen(probe);
  probe.closeAllConnections();
  await close(probe);
}

async function sweep(): Promise<void> {
  for (const chore of [sweepDeletedAccounts, migrateAccounts, wipeOldTombstones]) {
    await chore().catch((err: unknown) => logger.warn({ err }, `${chore.name} failed`));
  }
}

export async function startServer(webFolder?: string): Promise<RunningServer> {
  logger.level = env().LOG_LEVEL;
  await checkPort();
  const database = await openDatabase();
  const patience = { keepAliveTimeout: KEEP_ALIVE_MS, requestTimeout: SLOWEST_UPLOAD_MS };
  const server = createServer(patience, createApp(webFolder)).setTimeout(STALLED_MS);
  try {
    await loadSigningKey();
    await listen(server);
  } catch (error) {
    await database.close();
    throw error;
  }
  void sweep();
  const sweeper = setInterval(sweep, SWEEP_EVERY_MS);
  const stopWatching = watchForAbandonedWrites();
  return {
    port: (server.address() as AddressInfo).port,
    database,
    async stop() {
      clearInterval(sweeper);
      await close(server);
      stopWatching();
      await database.close();
    },
  };
}
