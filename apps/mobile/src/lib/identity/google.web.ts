// Google in a browser: the page leaves for Google, and comes back with an identity token.
import type { ProviderEndpoints, SessionRequest } from '@mistake-journal/shared';
import { randomUUID } from 'expo-crypto';
import { isOnFileHost } from '../addressBar.web';
import type { LinkedSignIn } from '../launch.types';
import { createNonce } from './nonce';

const attemptKey = (state: string | null): string => `google/${state}`;

export async function askGoogle(
  clientId: string,
  { authorizationEndpoint }: ProviderEndpoints,
  serverUrl: string,
): Promise<SessionRequest | undefined> {
  const { nonce, hash } = await createNonce();
  const state = randomUUID();
  sessionStorage.setItem(attemptKey(state), JSON.stringify({ nonce, serverUrl }));
  const query = new URLSearchParams({
    client_id: clientId,
    redirect_uri: document.baseURI + (isOnFileHost ? '' : 'sign-in'),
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
export function takeGoogleAnswer(fields: URLSearchParams): LinkedSignIn | undefined {
  const key = attemptKey(fields.get('state'));
  const attempt = sessionStorage.getItem(key);
  const identityToken = fields.get('id_token');
  sessionStorage.removeItem(key);
  if (!attempt || !identityToken) return undefined;
  const { nonce, serverUrl } = JSON.parse(attempt);
  return { serverUrl, request: { provider: 'google', identityToken, nonce } };
}
