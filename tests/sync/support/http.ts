// Helpers for tests that call the routes themselves.
import type { Answer, Client } from '@mistake-journal/api/testing';
import { groupChanges, listChanges, type Change, type User } from '@mistake-journal/shared';
import { aUser, StandInServer, testId } from '@mistake-journal/shared/testing';
import sharp from 'sharp';

export type Account = Client & { user: User };

/** A fresh stand-in, behind the same client as the real server. */
export function standInAccount(): Account {
  const server = new StandInServer(aUser({ id: testId(), updatedAt: 0 }));
  const send = async (method: string, address: string, body?: unknown) => {
    const { pathname: path, searchParams } = new URL(address, 'http://stand-in');
    const query = Object.fromEntries(searchParams);
    return (await server.answer({ method, path, query, body })) as Answer;
  };
  return {
    user: server.user,
    get: (path) => send('GET', path),
    post: (path, body) => send('POST', path, JSON.parse(JSON.stringify(body))),
    delete: (path) => send('DELETE', path),
    upload: (file, path) => send('POST', '/media', { file, path }),
  };
}

/** Every page after `since`, as one. */
export async function pullAll(client: Client, since = 0) {
  const changes: Change[] = [];
  for (let cursor = since; ;) {
    const { status, body } = await client.get(`/sync/pull?since=${cursor}`);
    if (status !== 200) throw new Error(`The pull failed: ${JSON.stringify(body)}`);
    changes.push(...listChanges(body));
    cursor = body.cursor;
    if (!body.hasMore) return { ...groupChanges(changes), cursor };
  }
}

/** A different picture every time. */
export function noise(width = 200, height = 150): sharp.Sharp {
  const grain = { type: 'gaussian', mean: 128, sigma: 30 } as const;
  return sharp({ create: { width, height, channels: 3, background: 'grey', noise: grain } });
}
