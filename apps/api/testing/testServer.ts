// Runs the real API, on a real MongoDB, in a process of its own.
import { fork, spawnSync, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { User } from '@mistake-journal/shared';
import { clientFor, type Client } from './client';

const ENTRY = new URL('./serverProcess.ts', import.meta.url);
const TSX = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

export interface TestAccount extends Client {
  name: string;
  token: string;
  user: User;
}

export interface TestServerOptions {
  /** Settings. `{MONGODB_URI: other.mongoUri}` makes a second API process on one database. */
  env?: Record<string, string>;
  /** The built web app, to serve it too. */
  webFolder?: string;
  /** Gives it a disk of this size, which lasts as long as its process. See `canMakeDisks`. */
  diskMegabytes?: number;
}

/** A file system in memory, mounted where only the program that follows these arguments sees it. */
const onOwnDisk = (folder: string, megabytes: number): string[] => [
  ...['--map-root-user', '--mount', 'sh', '-c'],
  `mount -t tmpfs -o size=${megabytes}m none "$0" && exec "$@"`,
  folder,
];

/** It takes Linux, with user namespaces allowed. */
export const canMakeDisks = (): boolean =>
  spawnSync('unshare', [...onOwnDisk(tmpdir(), 1), 'true']).status === 0;

export class TestServer {
  url = '';
  mongoUri = '';
  /** Everything that the server has logged. */
  log = '';
  private port = 0;
  private child?: ChildProcess;

  constructor(
    readonly dataDir: string,
    private readonly options: TestServerOptions,
  ) {}

  /** Calls without a token. */
  get anonymous(): Client {
    return clientFor(this.url);
  }

  get pid(): number {
    return this.child!.pid!;
  }

  /** The data folder as the server sees it, which differs when it has a disk of its own. */
  get seenDataDir(): string {
    return this.options.diskMegabytes ? `/proc/${this.pid}/root${this.dataDir}` : this.dataDir;
  }

  /** Starts it, or starts it again on the same port and data after `stop` or `kill`. */
  async start(): Promise<void> {
    const { env, webFolder, diskMegabytes } = this.options;
    const own = { PORT: String(this.port), HOST: '', DATA_DIR: this.dataDir, MONGODB_URI: '' };
    const disk = diskMegabytes && [...onOwnDisk(this.dataDir, diskMegabytes), process.execPath];
    const child = fork(ENTRY, webFolder ? [webFolder] : [], {
      cwd: this.dataDir,
      execPath: disk ? 'unshare' : process.execPath,
      execArgv: [...(disk || []), '--import', TSX],
      env: { ...process.env, NODE_OPTIONS: '', ...own, ...env },
      stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
    });
    this.child = child.setMaxListeners(0);
    child.stderr!.on('data', (chunk) => (this.log += chunk));
    const ready = await new Promise<{ port: number; mongoUri: string }>((resolve, reject) => {
      child.once('message', resolve);
      child.once('close', () => reject(new Error(`The server did not start:\n${this.log}`)));
    });
    this.port = ready.port;
    this.mongoUri = ready.mongoUri;
    this.url = `http://localhost:${ready.port}`;
  }

  async pairingCode(name: string): Promise<string> {
    const id = randomUUID();
    const messages = on(this.child!, 'message');
    this.child!.send({ id, name });
    for await (const [message] of messages) if (message.id === id) return message.code;
    throw new Error('The server ended before it gave a code.');
  }

  /** A new session. The same name gives the same account; none gives a fresh one. */
  async signIn(name = `Learner ${randomUUID().slice(0, 8)}`): Promise<TestAccount> {
    const request = { provider: 'pairing', identityToken: await this.pairingCode(name) };
    const { status, body } = await this.anonymous.post('/auth/session', request);
    if (status !== 200) throw new Error(`Sign-in failed: ${JSON.stringify(body)}`);
    return { ...clientFor(this.url, body.token), ...body, name };
  }

  /** Stops it gracefully and keeps its data, which can then be copied as a backup. */
  stop(): Promise<void> {
    return this.end((child) => child.disconnect());
  }

  /** `kill -9` of the API process. Its private database then closes by itself. */
  kill(): Promise<void> {
    return this.end((child) => child.kill('SIGKILL'));
  }

  /** `kill -9` of the private database, which comes back by itself on the same port. */
  async killDatabase(signal: NodeJS.Signals = 'SIGKILL'): Promise<void> {
    const pid = await readFile(join(this.seenDataDir, 'database', 'mongod.lock'), 'utf8');
    if (!Number(pid)) throw new Error('The database is not running.');
    process.kill(Number(pid), signal);
  }

  /** Stops it and removes its data. */
  async dispose(): Promise<void> {
    await this.stop();
    await rm(this.dataDir, { recursive: true, force: true, maxRetries: 10 });
  }

  private async end(how: (child: ChildProcess) => void): Promise<void> {
    const { child } = this;
    if (!child?.connected) return;
    const ended = once(child, 'exit');
    how(child);
    await ended;
  }
}

export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const server = new TestServer(await mkdtemp(join(tmpdir(), 'mistake-journal-')), options);
  await server.start();
  return server;
}
