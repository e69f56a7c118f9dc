// Reads where an OpenID provider keeps its keys and endpoints.
import { HOUR } from '@mistake-journal/shared';
import { createRemoteJWKSet, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

export const PROVIDER_TIMEOUT_MS = 5000;

const documentSchema = z.object({
  jwks_uri: z.url(),
  authorization_endpoint: z.url(),
  token_endpoint: z.url(),
  revocation_endpoint: z.url(),
});

type Discovery = z.infer<typeof documentSchema> & { keys: JWTVerifyGetKey };

const known = new Map<string, { discovery: Discovery; until: number }>();

export async function discover(issuer: string): Promise<Discovery> {
  const cached = known.get(issuer);
  if (cached && cached.until > Date.now()) return cached.discovery;
  const response = await fetch(`${issuer}/.well-known/openid-configuration`, {
    signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
  });
  const document = documentSchema.parse(await response.json());
  const keys = createRemoteJWKSet(new URL(document.jwks_uri), {
    timeoutDuration: PROVIDER_TIMEOUT_MS,
  });
  const discovery = { ...document, keys };
  known.set(issuer, { discovery, until: Date.now() + HOUR });
  return discovery;
}
