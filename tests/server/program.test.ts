// Machines where MongoDB's program cannot be had or cannot run, played by scripts in its place.
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { afterEach, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { ROOT } from '../../scripts/lib/paths';

let home;
beforeEach(() => void (home = mkdtempSync(join(tmpdir(), 'mistake-journal-program-'))));
afterEach(() => rmSync(home, { recursive: true, force: true }));

function script(path, text) {
  mkdirSync(dirname(join(home, path)), { recursive: true });
  writeFileSync(join(home, path), text, { mode: 0o755 });
}

/** Starts the server where MongoDB's downloads answer with this status, and gives what it says. */
async function failureOfStart(downloadStatus = 403) {
  const downloads = createServer((_, response) => response.writeHead(downloadStatus).end());
  await once(downloads.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void downloads.close());
  const env = {
    PATH: `${join(home, 'bin')}:/bin`,
    PORT: '0',
    DATA_DIR: join(home, 'data'),
    XDG_CACHE_HOME: join(home, 'cache'),
    MONGOMS_DOWNLOAD_MIRROR: `http://127.0.0.1:${downloads.address().port}`,
    MONGOMS_USE_HTTP: 'true',
    MONGOMS_MAX_RETRIES: '1',
  };
  const args = [join(ROOT, 'scripts', 'run.mjs'), 'server'];
  const { stderr } = await promisify(execFile)(process.execPath, args, { env, cwd: home }).catch(
    (error) => error,
  );
  expect(stderr).toContain('Set MONGODB_URI');
  expect(readdirSync(join(home, 'cache', 'mistake-journal'))).toEqual([]);
  return stderr;
}

describe.skipIf(process.platform !== 'linux')('MongoDB’s program', () => {
  const ILLEGAL_INSTRUCTION = '#!/bin/sh\nulimit -c 0; kill -ILL $$';

  it.each([
    [ILLEGAL_INSTRUCTION, /needs (a processor with AVX|an ARMv8.2-A processor)/],
    ['#!/lib/no-such-loader', /needs the GNU C library/],
    ['#!/bin/sh\necho "libssl.so.3: cannot open" >&2; exit 127', /says “libssl.so.3: cannot open”/],
  ])('is named as the cause, and leaves the cache: %j', async (program, cause) => {
    script('cache/mistake-journal/mongodb-7.0/bin/mongod', program);
    expect(await failureOfStart()).toMatch(cause);
  });

  it('is not cached when it is fetched and cannot run', async () => {
    script('broken', ILLEGAL_INSTRUCTION);
    script('bin/micromamba', `#!/bin/sh\nmkdir -p "$5/bin"; cp '${home}/broken' "$5/bin/mongod"`);
    expect(await failureOfStart()).toMatch(/needs an? .*processor/);
  });

  it('blames the connection only when there is a build to fetch', async () => {
    script('bin/micromamba', '#!/bin/sh\nexit 1');
    const noBuild = await failureOfStart(403);
    expect(noBuild).toContain('has no build for this system');
    expect(noBuild).not.toContain('connection');
    expect(await failureOfStart(400)).toContain('Check the connection');
  });
});

it('the keeper restarts a database that ends with no signal, as on Windows, but not for ever', async () => {
  const log = join(home, 'log');
  const program = [process.execPath, '-e', 'console.log("run"); process.exitCode = 1'];
  const keeper = spawn(process.execPath, [
    join(ROOT, 'apps/api/src/database/keeper.mjs'),
    log,
    ...program,
  ]);
  keeper.stdin.write('up');
  expect(await once(keeper, 'exit')).toEqual([1, null]);
  expect(readFileSync(log, 'utf8')).toBe('run\n'.repeat(5));
});
