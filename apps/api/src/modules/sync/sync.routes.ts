// /sync
import { LIMITS } from '@mistake-journal/shared';
import { Router } from 'express';
import { jsonBody } from '../../middleware/jsonBody';
import { requireSession } from '../auth/auth.middleware';
import { pull, push } from './sync.controller';

export const syncRoutes = Router()
  .post('/push', requireSession, jsonBody(LIMITS.pushBytes), push)
  .get('/pull', requireSession, pull);
