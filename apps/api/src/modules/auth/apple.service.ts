// Apple asks that its access be revoked when an account is deleted, which takes a refresh token.
import { SignJWT } from 'jose';
import { env } from '../../config/env';
import { logger } from '../../config/logger';
import { discover, PROVIDER_TIMEOUT_MS } from './discovery';

/** Apple's answer, or undefined without a signing key or when the call fails. */
async function callApple(
  endpoint: 'token_endpoint' | 'revocation_endpoint',
  fields: Record<string, string>,
): Promise<string | undefined> {
  const { APPLE_ISSUER, APPLE_CLIENT_ID, APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY } = env();
  if (!APPLE_CLIENT_ID || !APPLE_PRIVATE_KEY) return undefined;
  try {
    const secret = await new SignJWT({
      iss: APPLE_TEAM_ID,
      sub: APPLE_CLIENT_ID,
      aud: APPLE_ISSUER,
    })
      .setProtectedHeader({ alg: 'ES256', kid: APPLE_KEY_ID })
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(APPLE_PRIVATE_KEY);
    const response = await fetch((await discover(APPLE_ISSUER))[endpoint], {
      method: 'POST',
      body: new URLSearchParams({ client_id: APPLE_CLIENT_ID, client_secret: secret, ...fields }),
      signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
    });
    if (response.ok) return await response.text();
    logger.warn({ endpoint, status: response.status }, 'Apple refused a call');
  } catch (err) {
    logger.warn({ endpoint, err }, 'Apple could not be called');
  }
  return undefined;
}

/** A failure does not stop the sign-in: the identity token has already proved who it is. */
export async function exchangeAppleCode(code: string): Promise<string | undefined> {
  const answer = await callApple('token_endpoint', { grant_type: 'authorization_code', code });
  return answer && JSON.parse(answer).refresh_token;
}

export async function revokeAppleToken(token: string): Promise<boolean> {
  const fields = { token, token_type_hint: 'refresh_token' };
  return (await callApple('revocation_endpoint', fields)) !== undefined;
}
