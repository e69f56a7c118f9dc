// Turns proof of who someone is into a session.
import type { SessionAnswer, SessionRequest } from '@mistake-journal/shared';
import { UserModel, type UserDocument } from '../../models/user.model';
import { findOrCreateAccount } from '../account/account.service';
import { exchangeAppleCode } from './apple.service';
import { issuePairingCode, redeemPairingCode } from './pairing.service';
import { verifyIdentity } from './providers.service';
import { issueToken } from './token.service';

async function accountFor(request: SessionRequest): Promise<UserDocument> {
  const { provider, identityToken, nonce, displayName, authorizationCode } = request;
  if (provider === 'pairing') return redeemPairingCode(identityToken);

  const { subject, name } = await verifyIdentity(provider, identityToken, nonce);
  const account = await findOrCreateAccount(`${provider}:${subject}`, name ?? displayName);
  if (provider === 'apple' && authorizationCode) {
    const appleRefreshToken = await exchangeAppleCode(authorizationCode);
    if (appleRefreshToken) await UserModel.updateOne({ _id: account._id }, { appleRefreshToken });
  }
  return account;
}

export async function signIn(request: SessionRequest): Promise<SessionAnswer> {
  const account = await accountFor(request);
  return { token: await issueToken(account), user: account.profile };
}

/** For the server's own terminal. The first code for a name creates its account. */
export async function pairingCodeForName(name: string): Promise<string> {
  const plainName = name.normalize('NFC').trim();
  const account = await findOrCreateAccount(`pairing:${plainName.toLowerCase()}`, plainName);
  return (await issuePairingCode(account._id)).code;
}
