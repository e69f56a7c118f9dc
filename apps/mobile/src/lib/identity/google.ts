// Google on a phone: the code flow with PKCE, in the system's browser.
import type { ProviderEndpoints, SessionRequest } from '@mistake-journal/shared';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createNonce } from './nonce';

/** Undefined when the learner cancels. */
export async function askGoogle(
  clientId: string,
  endpoints: ProviderEndpoints,
  /** Only a browser, which leaves the page, has to remember it. */
  _serverUrl: string,
): Promise<SessionRequest | undefined> {
  const { nonce, hash } = await createNonce();
  // Google wants the app's id as the scheme, and a single slash.
  const { ios, android } = Constants.expoConfig ?? {};
  const redirectUri = `${Platform.OS === 'ios' ? ios?.bundleIdentifier : android?.package}:/sign-in`;
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'profile'],
    prompt: Prompt.SelectAccount,
    extraParams: { nonce: hash },
  });
  const result = await request.promptAsync(endpoints);
  if (result.type === 'error' && result.params.error !== 'access_denied') {
    throw new Error('Google did not finish the sign-in. Try again.');
  }
  if (result.type !== 'success') return undefined;
  const { idToken } = await exchangeCodeAsync(
    {
      clientId,
      redirectUri,
      code: result.params.code,
      extraParams: { code_verifier: request.codeVerifier! },
    },
    endpoints,
  );
  return idToken ? { provider: 'google', identityToken: idToken, nonce } : undefined;
}
