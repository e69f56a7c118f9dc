// HTTP for the account as a whole.
import type { Request, Response } from 'express';
import { accountOf } from '../auth/auth.middleware';
import { deleteAccount } from './account.service';

export async function removeAccount(_request: Request, response: Response): Promise<void> {
  await deleteAccount(accountOf(response));
  response.status(204).end();
}
