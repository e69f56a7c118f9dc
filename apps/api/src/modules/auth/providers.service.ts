// Checks identity tokens from Apple and Google. One with no client id is never contacted.
import { createHash } from 'node:crypto';
import { LIMITS, type ProviderEndpoints, type ProvidersAnswer } from '@mistake-journal/shared';
import { errors, jwtVerify } from 'jose';
import { env } from '../../config/env';
import { logger } from '../../config/logger';
import { ApiError } from '../../utils/ApiError';
import { discover } from './discovery';

type ProviderName = 'apple' | 'google';

interface Provider {
  label: string;
  /** The first is where it is found; tokens may name any. */
  issuers: string[];
  clientIds: string[];
}

const CLOCK_TOLERANCE_SECONDS = 60;

/** Failures that are the token's fault. Any other means that the provider's keys were not read. */
const BAD_TOKEN = [
  errors.JWSInvalid,
  errors.JWTInvalid,
  errors.JWTExpired,
  errors.JWTClaimValidationFailed,
  errors.JWSSignatureVerificationFailed,
  errors.JWKSNoMatchingKey,
  errors.JWKSMultipleMatchingKeys,
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
];

export function offeredProviders(): ProvidersAnswer {
  const settings = env();
  return {
    apple: settings.APPLE_CLIENT_ID !== undefined,
    google: {
      web: settings.GOOGLE_WEB_CLIENT_ID,
      ios: settings.GOOGLE_IOS_CLIENT_ID,
      android: settings.GOOGLE_ANDROID_CLIENT_ID,
    },
  };
}

function providerCalled(name: ProviderName): Provider {
  const { APPLE_ISSUER, APPLE_CLIENT_ID, GOOGLE_ISSUER } = env();
  const { label, issuers, ids } = {
    apple: { label: 'Apple', issuers: [APPLE_ISSUER], ids: [APPLE_CLIENT_ID] },
    google: {
      label: 'Google',
      // Google writes its name both with and without the scheme.
      issuers: [GOOGLE_ISSUER, new URL(GOOGLE_ISSUER).host],
      ids: Object.values(offeredProviders().google),
    },
  }[name];
  const clientIds = ids.flatMap((id) => id ?? []);
  if (clientIds.length) return { label, issuers, clientIds };
  throw new ApiError(400, 'provider_off', `This server has not set up sign-in with ${label}.`);
}

function unreachable({ label }: Provider, err: unknown): ApiError {
  logger.warn({ err }, `${label} cannot be reached`);
  return new ApiError(
    503,
    'provider_unreachable',
    `The server cannot reach ${label}. Try again shortly.`,
  );
}

const refused = ({ label }: Provider): ApiError =>
  new ApiError(
    401,
    'invalid_token',
    `The sign-in with ${label} could not be confirmed. Try again.`,
  );

export async function verifyIdentity(
  name: ProviderName,
  identityToken: string,
  nonce?: string,
): Promise<{ subject: string; name?: string }> {
  const provider = providerCalled(name);
  const { payload } = await discover(provider.issuers[0])
    .then(({ keys }) =>
      jwtVerify(identityToken, keys, {
        algorithms: ['RS256'],
        issuer: provider.issuers,
        audience: provider.clientIds,
        requiredClaims: ['exp'],
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      }),
    )
    .catch((error: unknown) => {
      throw BAD_TOKEN.some((kind) => error instanceof kind)
        ? refused(provider)
        : unreachable(provider, error);
    });

  // The token holds only the nonce's hash, so a token that has leaked is of no use by itself.
  const expectedNonce = nonce && createHash('sha256').update(nonce).digest('hex');
  if (!payload.sub || payload.nonce !== expectedNonce) throw refused(provider);
  const givenName = typeof payload.name === 'string' ? [...payload.name] : undefined;
  return { subject: payload.sub, name: givenName?.slice(0, LIMITS.detailLength).join('') };
}

export async function googleEndpoints(): Promise<ProviderEndpoints> {
  const google = providerCalled('google');
  const discovery = await discover(google.issuers[0]).catch((error: unknown) => {
    throw unreachable(google, error);
  });
  return {
    authorizationEndpoint: discovery.authorization_endpoint,
    tokenEndpoint: discovery.token_endpoint,
  };
}
