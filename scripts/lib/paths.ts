// Where things are in the checkout.
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const MOBILE = join(ROOT, 'apps', 'mobile');
export const CACHE = join(ROOT, '.cache');
export const WEB_BUILD = join(CACHE, 'web');

const requireFrom = (folder: string) => createRequire(join(folder, 'package.json'));

/** The script behind a package's command, for Node to run without a shell. */
export function commandOf(packageName: string, command = packageName, from = ROOT): string {
  const require = requireFrom(from);
  const manifest = require.resolve(`${packageName}/package.json`);
  const { bin } = require(manifest);
  return join(dirname(manifest), typeof bin === 'string' ? bin : bin[command]);
}

/** Node's arguments for running a TypeScript file. */
export const withTypeScript = (file: string): string[] => [
  '--import',
  pathToFileURL(requireFrom(ROOT).resolve('tsx')).href,
  file,
];
