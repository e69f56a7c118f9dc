// /health answers 200 only while the database does.
import { Router } from 'express';
import mongoose from 'mongoose';
import { databaseAway } from '../../utils/ApiError';

const PING_TIMEOUT_MS = 2000;

/** The driver's own time limit does not shorten its search for a server. */
function ping(): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(databaseAway()), PING_TIMEOUT_MS);
    mongoose.connection
      .db!.command({ ping: 1 }, { timeoutMS: PING_TIMEOUT_MS })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const healthRoutes = Router().get('/', async (_request, response) => {
  await ping();
  response.set('Cache-Control', 'no-store').json({ status: 'ok' });
});
