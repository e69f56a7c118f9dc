// Builds the web app, but only when something that goes into it has changed.
import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { runExpoOffline } from './expo';
import { filesUnder } from './files';
import { CACHE, MOBILE, ROOT, WEB_BUILD } from './paths';
import { mustRun, secondsSince, withHeartbeat } from './processes';
import { finishSite } from './webSite';

const PREPARE = join(MOBILE, 'scripts', 'prepare-web.mjs');
const BUILDERS = ['webBuild.ts', 'webSite.ts', 'offlineWorker.js'];
const STAMP = join(CACHE, 'web.inputs');
const SOURCES = [MOBILE, join(ROOT, 'packages')];
const NOT_INPUT =
  /^(\..*|node_modules|dist|generated|android|ios|test|testing)$|\.test\.|^expo-env/;
const COMPRESSIBLE = /\.(html|js|css|json|wasm|ttf|svg|ico)$/;
// Within a tenth of the best size, at a fiftieth of its time.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } };

function hashOfInputs(): string {
  const hash = createHash('sha256');
  const files = SOURCES.flatMap((folder) => filesUnder(folder, NOT_INPUT)).sort();
  for (const file of [
    ...files,
    join(ROOT, 'pnpm-lock.yaml'),
    ...BUILDERS.map((name) => join(import.meta.dirname, name)),
  ]) {
    hash.update(relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

async function compress(file: string): Promise<void> {
  const bytes = await readFile(file);
  const [br, gz] = await Promise.all([
    promisify(brotliCompress)(bytes, BROTLI),
    promisify(gzip)(bytes),
  ]);
  await Promise.all([writeFile(`${file}.br`, br), writeFile(`${file}.gz`, gz)]);
}

async function build(): Promise<void> {
  if (existsSync(PREPARE)) await mustRun('Preparing the web build', [PREPARE], { cwd: MOBILE });
  const inputs = hashOfInputs();
  await mkdir(CACHE, { recursive: true });
  const staging = await mkdtemp(`${WEB_BUILD}-`);
  try {
    await runExpoOffline(['export', '--platform', 'web', '--output-dir', staging]);
    await finishSite(staging);
    await Promise.all(
      filesUnder(staging)
        .filter((file) => COMPRESSIBLE.test(file))
        .map(compress),
    );
    await rm(WEB_BUILD, { recursive: true, force: true });
    await rename(staging, WEB_BUILD);
    await writeFile(STAMP, inputs);
  } finally {
    await rm(staging, { recursive: true, force: true });
  }
}

/** The folder of an up-to-date web build. */
export async function ensureWebBuild(): Promise<string> {
  const built = existsSync(STAMP) && existsSync(join(WEB_BUILD, 'index.html'));
  if (built && readFileSync(STAMP, 'utf8') === hashOfInputs()) return WEB_BUILD;
  const start = Date.now();
  console.error(built ? 'Rebuilding the web app…' : 'Building the web app (a minute or two)…');
  await withHeartbeat(() => 'building the web app', build());
  console.error(`Built the web app in ${secondsSince(start)}.`);
  return WEB_BUILD;
}
