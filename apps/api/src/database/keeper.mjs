// Runs mongod for exactly as long as the server lives, however the server ends.
// Usage: node keeper.mjs PROGRAM ARG…, with the server holding this process's stdin open.
import { spawn } from 'node:child_process';

const RESTART_DELAY_MS = 250;
const [program, ...args] = process.argv.slice(2);
let stopping = false;
let mongod;

function launch() {
  if (stopping) process.exit(0);
  mongod = spawn(program, args, { stdio: 'ignore', windowsHide: true });
  mongod.on('exit', (code, signal) => {
    // Killed from outside, as when memory runs out: its journal makes a restart safe.
    if (signal === 'SIGKILL') setTimeout(launch, RESTART_DELAY_MS);
    else process.exit(code ?? 1);
  });
}

function stop() {
  stopping = true;
  mongod.kill('SIGTERM');
}

launch();
process.stdin.on('close', stop).resume();
process.on('SIGTERM', stop);
