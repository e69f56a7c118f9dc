// /auth
import { Router } from 'express';
import { jsonBody } from '../../middleware/jsonBody';
import { signInLimit } from '../../middleware/rateLimits';
import {
  createPairingCode,
  createSession,
  describeGoogle,
  endOtherSessions,
  endSession,
  listProviders,
} from './auth.controller';
import { requireSession } from './auth.middleware';

export const authRoutes = Router()
  .get('/providers', listProviders)
  .get('/providers/google', describeGoogle)
  .post('/session', signInLimit, jsonBody(), createSession)
  .delete('/session', requireSession, endSession)
  .delete('/other-sessions', requireSession, endOtherSessions)
  .post('/pairing-code', requireSession, createPairingCode);
