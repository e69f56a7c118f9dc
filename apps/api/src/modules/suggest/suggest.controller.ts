// HTTP for suggestions.
import { suggestRequestSchema } from '@mistake-journal/shared';
import type { Request, Response } from 'express';
import { parseRequest } from '../../utils/ApiError';
import { accountOf } from '../auth/auth.middleware';
import { suggest } from './suggest.service';

export async function rankCandidates(request: Request, response: Response): Promise<void> {
  const body = parseRequest(suggestRequestSchema, request.body);
  response.json(await suggest(accountOf(response), body, Date.now()));
}
