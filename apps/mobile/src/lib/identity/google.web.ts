// Google in a browser: the page leaves for Google, and comes back with an identity token.
import type { ProviderEndpoints, SessionRequest } from '@mistake-journal/shared';
import { randomUUID } from 'expo-crypto';
import { createNonce } from './nonce';

const attemptKey = (state: string | null): string => `google/${state}`;

export async function askGoogle(
  clientId: string,
  { authorizationEndpoint }: ProviderEndpoints,
): Promise<SessionRequest | undefined> {
  const { nonce, hash } = await createNonce();
  const state = randomUUID();
  sessionStorage.setItem(attemptKey(state), nonce);
  const query = new URLSearchParams({
    client_id: clientId,
    redirect_uri: `${window.location.origin}/sign-in`,
    response_type: 'id_token',
    scope: 'openid profile',
    prompt: 'select_account',
    nonce: hash,
    state,
  });
  window.location.assign(`${authorizationEndpoint}?${query}`);
  return undefined;
}

/** Only an answer to an attempt that this tab began counts, and only once. */
export function takeGoogleAnswer(fields: URLSearchParams): SessionRequest | undefined {
  const key = attemptKey(fields.get('state'));
  const nonce = sessionStorage.getItem(key);
  const identityToken = fields.get('id_token');
  sessionStorage.removeItem(key);
  return nonce && identityToken ? { provider: 'google', identityToken, nonce } : undefined;
}
