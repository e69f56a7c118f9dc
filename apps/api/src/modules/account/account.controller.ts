// HTTP for the account as a whole.
import type { AccountStanding } from '@mistake-journal/shared';
import type { Request, Response } from 'express';
import { accountOf } from '../auth/auth.middleware';
import { deleteAccount, isDeleted } from './account.service';

/** Open, for devices that are signed out. An account that exists looks like one that never did. */
export async function describeStanding(
  request: Request<{ id: string }>,
  response: Response<AccountStanding>,
): Promise<void> {
  response.set('Cache-Control', 'no-store').json({ deleted: await isDeleted(request.params.id) });
}

export async function removeAccount(_request: Request, response: Response): Promise<void> {
  await deleteAccount(accountOf(response));
  response.status(204).end();
}
