// /account
import { Router } from 'express';
import { requireSession } from '../auth/auth.middleware';
import { describeStanding, removeAccount } from './account.controller';

export const accountRoutes = Router()
  .get('/:id/standing', describeStanding)
  .delete('/', requireSession, removeAccount);
