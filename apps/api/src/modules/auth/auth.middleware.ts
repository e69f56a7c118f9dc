// Lets a request through only with a working bearer token.
import { RENEWED_TOKEN_HEADER } from '@mistake-journal/shared';
import type { RequestHandler, Response } from 'express';
import type { UserDocument } from '../../models/user.model';
import { openSession, type Session } from './token.service';

export const requireSession: RequestHandler = async (request, response, next) => {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const session = await openSession(token ?? '');
  if (session.renewedToken) response.set(RENEWED_TOKEN_HEADER, session.renewedToken);
  response.set('Cache-Control', 'no-store');
  response.locals.session = session;
  next();
};

export const sessionOf = (response: Response): Session => response.locals.session;

/** The signed-in account, as it was when the request began. Its `_id` is the owner's id. */
export const accountOf = (response: Response): UserDocument => sessionOf(response).account;
