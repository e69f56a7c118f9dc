// HTTP for signing in and out.
import { sessionRequestSchema } from '@mistake-journal/shared';
import type { Request, Response } from 'express';
import { env } from '../../config/env';
import { parseRequest } from '../../utils/ApiError';
import { accountOf, sessionOf } from './auth.middleware';
import { signIn } from './auth.service';
import { cancelPairingCodes, issuePairingCode } from './pairing.service';
import { googleEndpoints, offeredProviders } from './providers.service';
import { revokeOtherSessions, revokeSession } from './token.service';

/** Any page may ask, so that one on a file host can say why it is turned away everywhere else. */
export function listProviders(request: Request, response: Response): void {
  const { origin } = request.headers;
  const closedTo = origin && !env().CORS_ORIGINS.includes(origin) ? origin : undefined;
  response.set({ 'Cache-Control': 'no-store', 'Access-Control-Allow-Origin': '*' });
  response.json({ ...offeredProviders(), closedTo });
}

export async function describeGoogle(_request: Request, response: Response): Promise<void> {
  response.json(await googleEndpoints());
}

export async function createSession(request: Request, response: Response): Promise<void> {
  response.json(await signIn(parseRequest(sessionRequestSchema, request.body)));
}

export async function endSession(_request: Request, response: Response): Promise<void> {
  await revokeSession(sessionOf(response));
  response.status(204).end();
}

export async function endOtherSessions(_request: Request, response: Response): Promise<void> {
  await revokeOtherSessions(sessionOf(response));
  await cancelPairingCodes(accountOf(response)._id);
  response.status(204).end();
}

export async function createPairingCode(_request: Request, response: Response): Promise<void> {
  const { account, id } = sessionOf(response);
  response.json(await issuePairingCode(account._id, id));
}
