// Runs the server's commands as someone at a terminal would.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { clientFor } from '@mistake-journal/api/testing';
import { aQuestion } from '@mistake-journal/shared/testing';
import { afterAll, afterEach, describe, expect, it } from 'vitest';
import { freePort } from '../apps/api/src/utils/ports';
import { ROOT } from './lib/paths';

const PATIENCE = { timeout: 90_000 };
const dataDir = mkdtempSync(join(tmpdir(), 'mistake journal-'));
const started = [];

/** In a process group of its own, as a terminal would start it. */
function npmRun(args, env = {}) {
  const child = spawn('npm', ['run', '-s', ...args], {
    cwd: ROOT,
    detached: true,
    env: { ...process.env, DATA_DIR: dataDir, MONGODB_URI: '', HOST: '', PORT: '0', ...env },
  });
  const run = { stdout: '', stderr: '', pid: child.pid, isOver: false };
  child.stdout.on('data', (text) => (run.stdout += text));
  child.stderr.on('data', (text) => (run.stderr += text));
  run.ended = once(child, 'close').then(([code]) => Object.assign(run, { code, isOver: true }));
  run.signalGroup = (signal) => (process.kill(-child.pid, signal), run.ended);
  started.push(run);
  return run;
}

async function startServer() {
  const run = npmRun(['server']);
  await expect.poll(() => run.stdout + run.stderr, PATIENCE).toContain('ready at');
  return Object.assign(run, { url: /http:\S+/.exec(run.stdout)[0] });
}

/** The database and its keeper both name the data folder in their arguments. */
const databaseProcesses = () =>
  execFileSync('ps', ['-Aww', '-o', 'args'], { encoding: 'utf8' })
    .split('\n')
    .filter((line) => line.includes(dataDir));

async function occupy(port) {
  const squatter = createServer((socket) => socket.destroy());
  await once(squatter.listen(port, '127.0.0.1'), 'listening');
  return squatter;
}

afterEach(() =>
  Promise.all(started.splice(0).map((run) => run.isOver || run.signalGroup('SIGTERM'))),
);
afterAll(() => rmSync(dataDir, { recursive: true, force: true, maxRetries: 10 }));

describe.skipIf(process.platform === 'win32')('the server command', { timeout: 240_000 }, () => {
  it('leaves no process after Ctrl-C, and has its data and sessions after a restart', async () => {
    const beforeStart = await npmRun(['pair', '--', 'Sam']).ended;
    expect(beforeStart.stdout).toMatch(/^\w{5}-\w{5}\n$/);

    const first = await startServer();
    const request = { provider: 'pairing', identityToken: beforeStart.stdout };
    const { token, user } = (await clientFor(first.url).post('/auth/session', request)).body;
    await clientFor(first.url, token).post('/sync/push', {
      questions: [aQuestion({ text: 'Kept' })],
    });
    expect(databaseProcesses()).toHaveLength(2);
    await first.signalGroup('SIGINT');
    expect(databaseProcesses()).toEqual([]);

    // Meanwhile something else has taken the database's port.
    const squatter = await occupy(JSON.parse(readFileSync(join(dataDir, 'database.json'))).port);
    const second = await startServer().finally(() => squatter.close());
    const { body } = await clientFor(second.url, token).get('/sync/pull?since=0');
    expect(body.questions).toMatchObject([{ text: 'Kept' }]);

    const { stdout } = await npmRun(['pair', '--', 'Sam']).ended;
    const again = await clientFor(second.url).post('/auth/session', {
      ...request,
      identityToken: stdout,
    });
    expect(again.body.user.id).toBe(user.id);
    expect(second.stderr + readFileSync(join(dataDir, 'database.log'))).not.toMatch(/Kept|eyJ/);
  });

  it('takes its database with it when it is killed, and stops when only npm is told to', async () => {
    await (await startServer()).signalGroup('SIGKILL');
    await expect.poll(databaseProcesses, PATIENCE).toEqual([]);

    const server = await startServer();
    expect((await clientFor(server.url).get('/health')).status).toBe(200);
    process.kill(server.pid, 'SIGTERM');
    await server.ended;
    expect(databaseProcesses()).toEqual([]);
  });

  it('names a busy port before it builds anything, and a setting that is wrong', async () => {
    const port = await freePort();
    const squatter = await occupy(port);
    const busy = await npmRun(['start'], { PORT: String(port) }).ended.finally(() =>
      squatter.close(),
    );
    expect(busy).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(`^Port ${port} is already in use.*\n$`),
    });

    const wrong = await npmRun(['server'], { PORT: 'eighty' }).ended;
    expect(wrong).toMatchObject({ code: 1, stderr: expect.stringContaining('PORT is not valid') });
  });
});
