// What `npm pack` and an install from Git run: builds the installed command into dist/.
import { cp, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { ROOT } from '../lib/paths';
import { ensureWebBuild } from '../lib/webBuild';

const DIST = join(ROOT, 'dist');
const API = join(ROOT, 'apps', 'api', 'src');

// CommonJS libraries in the bundle still ask for Node's own modules with `require`.
const PREAMBLE = `#!/usr/bin/env node
import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);`;

export default async function prepare(): Promise<void> {
  const web = await ensureWebBuild();
  const manifest = JSON.parse(await readFile(join(ROOT, 'package.json'), 'utf8'));
  await rm(DIST, { recursive: true, force: true });
  await build({
    entryPoints: [join(API, 'cli', 'main.ts')],
    outfile: join(ROOT, manifest.bin[manifest.name]),
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    keepNames: true,
    // The package's own dependencies are those that bring native files.
    external: Object.keys(manifest.dependencies),
    banner: { js: PREAMBLE },
    logLevel: 'warning',
  });
  await cp(join(API, 'database', 'keeper.mjs'), join(DIST, 'keeper.mjs'));
  await cp(web, join(DIST, 'web'), { recursive: true });
}
