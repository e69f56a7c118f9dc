// Turns proof of who someone is into a session.
import type { SessionAnswer, SessionRequest } from '@mistake-journal/shared';
import { ApiError } from '../../utils/ApiError';
import { findOrCreateAccount } from '../account/account.service';
import { issuePairingCode, redeemPairingCode } from './pairing.service';
import { issueToken } from './token.service';

export async function signIn({ provider, identityToken }: SessionRequest): Promise<SessionAnswer> {
  if (provider !== 'pairing') {
    throw new ApiError(400, 'provider_off', 'This server has not set up that way to sign in.');
  }
  const account = await redeemPairingCode(identityToken);
  return { token: issueToken(account), user: account.profile };
}

/** For the server's own terminal. The first code for a name creates its account. */
export async function pairingCodeForName(name: string): Promise<string> {
  const plainName = name.normalize('NFC').trim();
  const account = await findOrCreateAccount(`pairing:${plainName.toLowerCase()}`, plainName);
  return (await issuePairingCode(account._id)).code;
}
