// /health answers 200 only while the database does.
import { Router } from 'express';
import mongoose from 'mongoose';

const PING_TIMEOUT_MS = 2000;

export const healthRoutes = Router().get('/', async (_request, response) => {
  await mongoose.connection.db!.command({ ping: 1 }, { timeoutMS: PING_TIMEOUT_MS });
  response.set('Cache-Control', 'no-store').json({ status: 'ok' });
});
