// An API process that dies inside a transaction leaves its account locked, for a minute and a half
// by MongoDB's defaults. The others, or its successor, end such transactions.
import mongoose from 'mongoose';
import { logger } from '../config/logger';
import { repeat } from '../utils/repeat';

/** Marks this program's connections, so that no other's transaction is touched. */
export const APP_NAME = 'mistake-journal';
const ABANDONED_AFTER_MS = 4000;
const LOOK_EVERY_MS = 1000;

/** A writer that was only slow is told to try again, and does. */
async function endAbandoned(): Promise<void> {
  const admin = mongoose.connection.getClient().db('admin');
  const idle = await admin
    .aggregate([
      { $currentOp: { idleSessions: true } },
      {
        $match: {
          type: 'idleSession',
          appName: APP_NAME,
          'transaction.timeInactiveMicros': { $gt: ABANDONED_AFTER_MS * 1000 },
        },
      },
    ])
    .toArray();
  if (!idle.length) return;
  await admin.command({ killSessions: idle.map(({ lsid }) => ({ id: lsid.id })) });
  logger.warn({ count: idle.length }, 'abandoned transactions were ended');
}

/** Gives back the way to stop. */
export function watchForAbandonedWrites(): () => void {
  return repeat(endAbandoned, LOOK_EVERY_MS, 'abandoned transactions could not be looked for');
}
