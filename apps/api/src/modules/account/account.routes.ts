// /account
import { Router } from 'express';
import { requireSession } from '../auth/auth.middleware';
import { removeAccount } from './account.controller';

export const accountRoutes = Router().delete('/', requireSession, removeAccount);
