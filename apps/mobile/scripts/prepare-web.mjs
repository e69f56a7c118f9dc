// Builds the scanner's web worker and copies Skia's WebAssembly beside it, for `expo export`.
import { copyFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const app = fileURLToPath(new URL('..', import.meta.url));
const target = process.argv[2] ?? join(app, 'public/scanner');
const skia = createRequire(import.meta.url).resolve('@shopify/react-native-skia/package.json');

await build({
  entryPoints: [join(app, 'src/lib/scanner/worker/worker.ts')],
  outfile: join(target, 'worker.js'),
  bundle: true,
  minify: true,
  target: 'es2022',
  define: { global: 'globalThis' },
  resolveExtensions: ['.web.js', '.ts', '.js'],
  // CanvasKit's loader names these for Node, and never reaches them in a browser.
  external: ['fs', 'path'],
  logLevel: 'warning',
});
await copyFile(
  createRequire(skia).resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
  join(target, 'canvaskit.wasm'),
);
