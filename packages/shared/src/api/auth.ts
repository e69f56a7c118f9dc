// What the app and the server say to each other when someone signs in.
import { z } from 'zod';
import { LIMITS } from '../limits';
import { limitedText } from '../records/fields';
import type { User } from '../records/user';

/** Any signed-in answer may carry a fresh token in this header, to use from then on. */
export const RENEWED_TOKEN_HEADER = 'x-session-token';

export const sessionRequestSchema = z.object({
  provider: z.enum(['apple', 'google', 'pairing']),
  /** The provider's identity token, or the pairing code. */
  identityToken: z.string().min(1),
  /** The value whose SHA-256, in hex, the provider was asked to put in the token. */
  nonce: z.string().min(1).optional(),
  /** Apple gives the name to the app, once, and leaves it out of the token. */
  displayName: limitedText('A name', LIMITS.detailLength).optional(),
  /** Apple's one-time code, which lets the server revoke its access on deletion. */
  authorizationCode: z.string().min(1).optional(),
});
export type SessionRequest = z.infer<typeof sessionRequestSchema>;

export interface SessionAnswer {
  token: string;
  user: User;
}

export interface PairingCodeAnswer {
  code: string;
  expiresAt: number;
}

/** The providers that a server has set up. Google has a client id for each platform. */
export interface ProvidersAnswer {
  apple: boolean;
  google: { web?: string; ios?: string; android?: string };
  /** The asking page's origin, when the server lets it call no other route. */
  closedTo?: string;
}

export interface AccountStanding {
  deleted: boolean;
}

export interface ProviderEndpoints {
  authorizationEndpoint: string;
  tokenEndpoint: string;
}
