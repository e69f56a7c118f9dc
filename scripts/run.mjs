// Every npm script starts here: node scripts/run.mjs COMMAND ARG…
// Plain JavaScript with no dependencies, because it runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const PNPM = 'pnpm@10.34.11';
const ROOT = fileURLToPath(new URL('..', import.meta.url));
const STAMP = join(ROOT, 'node_modules', '.installed');

function fail(message) {
  console.error(message);
  process.exit(1);
}

function checkNode() {
  const [major, minor] = process.versions.node.split('.').map(Number);
  if (major > 20 || (major === 20 && minor >= 19)) return;
  fail(`Mistake Journal needs Node 20.19 or later, and this is ${process.versions.node}.`);
}

function installWhatIsMissing() {
  const wanted = createHash('sha256')
    .update(readFileSync(join(ROOT, 'pnpm-lock.yaml')))
    .digest('hex');
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === wanted) return;

  console.error('Installing packages (a minute or two the first time)…');
  const options = [
    '--frozen-lockfile',
    '--prefer-offline',
    '--prod=false',
    '--reporter=append-only',
  ];
  const settings = ['--config.confirm-modules-purge=false', '--config.update-notifier=false'];
  const { status } = spawnSync('npx', ['--yes', PNPM, 'install', ...options, ...settings], {
    cwd: ROOT,
    // Some commands print data on stdout, so progress goes to stderr.
    stdio: ['ignore', 2, 2],
    shell: process.platform === 'win32',
  });
  if (status !== 0) fail('The packages could not be installed; the cause is printed above.');
  writeFileSync(STAMP, wanted);
}

const [name, ...args] = process.argv.slice(2);
// npm calls `prepare` to build the package. pnpm calls it after every install, which needs no build.
if (name === 'prepare' && /pnpm/.test(basename(process.env.npm_execpath ?? ''))) process.exit(0);
checkNode();
installWhatIsMissing();
(await import('tsx/esm/api')).register();
const { runCommand } = await import('../apps/api/src/cli/runCommand.ts');
await runCommand(async () => (await import(`./commands/${name}.ts`)).default(args));
