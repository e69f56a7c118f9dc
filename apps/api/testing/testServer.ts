// Runs the real API, on a real MongoDB, in a process of its own.
import { fork, type ChildProcess } from 'node:child_process';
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
}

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

  /** Starts it, or starts it again on the same port and data after `stop` or `kill`. */
  async start(): Promise<void> {
    const { env, webFolder } = this.options;
    const own = { PORT: String(this.port), HOST: '', DATA_DIR: this.dataDir, MONGODB_URI: '' };
    const child = fork(ENTRY, webFolder ? [webFolder] : [], {
      cwd: this.dataDir,
      execArgv: ['--import', TSX],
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
  async killDatabase(): Promise<void> {
    const pid = await readFile(join(this.dataDir, 'database', 'mongod.lock'), 'utf8');
    if (!Number(pid)) throw new Error('The database is not running.');
    process.kill(Number(pid), 'SIGKILL');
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
