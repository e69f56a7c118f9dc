// Sign in with Apple, which only Apple's devices have.
import type { SessionRequest } from '@mistake-journal/shared';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { createNonce } from './nonce';

/** Undefined when the learner cancels. */
export async function askApple(): Promise<SessionRequest | undefined> {
  const { nonce, hash } = await createNonce();
  const requestedScopes = [AppleAuthenticationScope.FULL_NAME];
  const credential = await signInAsync({ nonce: hash, requestedScopes }).catch((error) => {
    if (error.code === 'ERR_REQUEST_CANCELED') return undefined;
    throw new Error('Apple did not finish the sign-in. Try again.');
  });
  if (!credential?.identityToken) return undefined;
  const { identityToken, authorizationCode, fullName } = credential;
  return {
    provider: 'apple',
    identityToken,
    nonce,
    authorizationCode: authorizationCode ?? undefined,
    displayName: [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ') || undefined,
  };
}
