// Gathers the page reader's worker and models in generated/reader, with a module that lists them.
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { tsImport } from 'tsx/esm/api';

const reader = fileURLToPath(new URL('../../../packages/reader', import.meta.url));
const target = process.argv[2] ?? fileURLToPath(new URL('../generated/reader', import.meta.url));
const { READER_FILES } = await tsImport('@mistake-journal/reader/files', import.meta.url);

/** Another bundler may be reading the folder, so what is already right is left alone. */
async function put(name, contents) {
  const path = join(target, name);
  const isRight = existsSync(path) && (await readFile(path)).equals(Buffer.from(contents));
  if (!isRight) await writeFile(path, contents);
  return `  '${name}': require('./${name}'),\n`;
}

/** With a fixed date, so that the same files make the same archive. */
async function zipped(folder) {
  const { zipSync } = createRequire(join(reader, 'package.json'))('fflate');
  const names = (await readdir(folder)).filter((name) => !name.endsWith('.js'));
  const files = await Promise.all(names.map((name) => readFile(join(folder, name))));
  const entries = Object.fromEntries(names.map((name, index) => [name, files[index]]));
  return zipSync(entries, { mtime: '2000-01-02', level: 1 });
}

const { outputFiles } = await build({
  entryPoints: [join(reader, 'src/browser/worker.ts')],
  bundle: true,
  minify: true,
  write: false,
  target: 'safari16.4',
  // The libraries' loaders name these for Node or for fetching, and never reach them here.
  external: ['fs', 'path', 'crypto', 'node:*'],
  define: { 'import.meta.url': '"https://localhost/"' },
  logLevel: 'error',
});

await mkdir(target, { recursive: true });
const rows = [await put('reader-worker.bin', outputFiles[0].contents)];
for (const [name, path] of Object.entries(READER_FILES)) {
  rows.push(await put(name, await (path.endsWith('/') ? zipped : readFile)(join(reader, path))));
}
await put('assets.js', `module.exports = {\n${rows.join('')}};\n`);
