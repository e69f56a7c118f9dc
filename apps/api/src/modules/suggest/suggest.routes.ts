// /suggest
import { Router } from 'express';
import { jsonBody } from '../../middleware/jsonBody';
import { requireSession } from '../auth/auth.middleware';
import { rankCandidates } from './suggest.controller';

export const suggestRoutes = Router().post('/', requireSession, jsonBody(), rankCandidates);
