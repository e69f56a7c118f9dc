// HTTP for pushing and pulling records.
import { pullQuerySchema, pushRequestSchema } from '@mistake-journal/shared';
import type { Request, Response } from 'express';
import { parseRequest } from '../../utils/ApiError';
import { accountOf } from '../auth/auth.middleware';
import { pullChanges, pushChanges } from './sync.service';

export async function push(request: Request, response: Response): Promise<void> {
  const changes = parseRequest(pushRequestSchema, request.body);
  response.json(await pushChanges(accountOf(response), changes));
}

export async function pull(request: Request, response: Response): Promise<void> {
  const query = parseRequest(pullQuerySchema, request.query);
  response.type('json').send(await pullChanges(accountOf(response), query));
}
