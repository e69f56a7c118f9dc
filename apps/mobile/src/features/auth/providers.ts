// Which ways to sign in a server offers, and whether it can be reached at all.
import type { ProviderEndpoints, ProvidersAnswer, SessionRequest } from '@mistake-journal/shared';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { createApiClient, type ApiProblem } from '../../lib/api';
import { askGoogle } from '../../lib/identity/google';
import { NOT_A_SERVER } from './signIn';

const RETRY_MS = 3000;
const TIMEOUT_MS = 5000;

export type ServerOffer =
  | { stage: 'unknown' | 'unreachable' }
  | { stage: 'unfit'; problem: string }
  | { stage: 'ready'; apple: boolean; googleClientId?: string };

async function fetchOffer(serverUrl: string): Promise<ServerOffer> {
  try {
    const client = createApiClient(serverUrl);
    const { data } = await client.get<ProvidersAnswer>('/auth/providers', { timeout: TIMEOUT_MS });
    if (!data?.google) return { stage: 'unfit', problem: NOT_A_SERVER };
    if (data.closedTo) {
      const problem = `That server does not accept this site yet. Whoever runs it can add ${data.closedTo} to CORS_ORIGINS.`;
      return { stage: 'unfit', problem };
    }
    const googleClientId = data.google[Platform.OS as keyof ProvidersAnswer['google']];
    return { stage: 'ready', apple: data.apple, googleClientId };
  } catch (error) {
    return (error as ApiProblem).status === 404
      ? { stage: 'unfit', problem: NOT_A_SERVER }
      : { stage: 'unreachable' };
  }
}

/** Keeps asking until the server answers, so the screen recovers by itself. */
export function useServerOffer(serverUrl: string): ServerOffer {
  const [answer, setAnswer] = useState<{ serverUrl: string; offer: ServerOffer }>();
  useEffect(() => {
    let isWanted = true;
    let retry: ReturnType<typeof setTimeout> | undefined;
    async function ask(): Promise<void> {
      const offer = await fetchOffer(serverUrl);
      if (!isWanted) return;
      setAnswer({ serverUrl, offer });
      if (offer.stage !== 'ready') retry = setTimeout(ask, RETRY_MS);
    }
    if (serverUrl) void ask();
    return () => {
      isWanted = false;
      clearTimeout(retry);
    };
  }, [serverUrl]);
  return answer?.serverUrl === serverUrl ? answer.offer : { stage: 'unknown' };
}

export async function googleRequest(
  serverUrl: string,
  clientId: string,
): Promise<SessionRequest | undefined> {
  const { data } =
    await createApiClient(serverUrl).get<ProviderEndpoints>('/auth/providers/google');
  return askGoogle(clientId, data, serverUrl);
}
