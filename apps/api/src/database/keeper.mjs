// Runs mongod for exactly as long as the server lives, however the server ends, and keeps its log.
// Usage: node keeper.mjs LOG PROGRAM ARG…, with the server holding this process's stdin open and
// writing to it once the database is up.
import { spawn } from 'node:child_process';
import { appendFile, statfs } from 'node:fs/promises';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const RESTART_DELAY_MS = 250;
const STEADY_AFTER_MS = 30_000;
const QUICK_FAILURES_ALLOWED = 5;
const ROOM_TO_START = 48 * 2 ** 20;

const [log, program, ...args] = process.argv.slice(2);
let hasBeenUp = false;
let isStopping = false;
let mongod;
let written = Promise.resolve();

/** mongod would abort on a line that a full disk refused. Here the line is only lost. */
function note(text) {
  written = written.then(() => appendFile(log, text)).catch(() => {});
}

function run() {
  mongod = spawn(program, args, { stdio: ['ignore', 'pipe', 'pipe'], windowsHide: true });
  mongod.stdout.on('data', note);
  mongod.stderr.on('data', note);
  mongod.on('error', (error) => note(`${error.message}\n`));
  return new Promise((resolve) => mongod.on('close', resolve));
}

async function isDiskFull() {
  const { bavail, bsize } = await statfs(dirname(log));
  return bavail * bsize < ROOM_TO_START;
}

function stop() {
  isStopping = true;
  mongod.kill();
}

process.stdin.on('data', () => (hasBeenUp = true)).on('close', stop);
process.on('SIGTERM', stop);

// Any end that nobody asked for is followed by a restart, which its journal makes safe. How it
// ended says little: Windows reports no signal for a process that was killed.
let code;
for (let failures = 0; failures < QUICK_FAILURES_ALLOWED && !isStopping;) {
  const startedAt = Date.now();
  code = await run();
  if (code === 0 || !hasBeenUp) break;
  failures = Date.now() - startedAt > STEADY_AFTER_MS ? 0 : failures + 1;
  do await sleep(RESTART_DELAY_MS);
  while (!isStopping && (await isDiskFull()));
}
await written;
process.exit(code ?? 1);
