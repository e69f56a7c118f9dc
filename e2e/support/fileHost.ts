// A plain file host with the web build in a sub-folder: no API, no rewrites and no hidden files.
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { extname, join } from 'node:path';
import { WEB_BUILD } from '../../scripts/lib/paths';

const FOLDER = '/apps/journal/';
const TYPES: Record<string, string> = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.wasm': 'application/wasm',
};

export interface FileHost {
  /** The app's folder. */
  url: string;
  /** The paths that were asked for, and those of them that it did not have. */
  asked: string[];
  missed: string[];
  /** Files that it serves in place of the build's, by their path in it. */
  overrides: Map<string, string>;
  stop(): void;
}

export async function startFileHost(): Promise<FileHost> {
  const [asked, missed]: string[][] = [[], []];
  const overrides = new Map<string, string>();
  const server = createServer(async (request, response) => {
    const path = request.url!.replace(/\?.*/, '').replace(/\/$/, '/index.html');
    asked.push(path);
    const isPublished = path.startsWith(FOLDER) && !/\/[._]/.test(path);
    const name = path.slice(FOLDER.length);
    const read = (): Promise<Buffer | undefined> =>
      readFile(join(WEB_BUILD, name)).catch(() => undefined);
    const bytes = isPublished && (overrides.get(name) ?? (await read()));
    if (!bytes) missed.push(path);
    const type = TYPES[extname(path)] ?? 'application/octet-stream';
    response.writeHead(bytes ? 200 : 404, { 'content-type': type }).end(bytes || 'Not found');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}${FOLDER}`,
    asked,
    missed,
    overrides,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
