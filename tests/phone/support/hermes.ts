// Runs one of the project's functions in the Hermes that npm offers.
import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { build } from 'esbuild';
import { ROOT } from '../../../scripts/lib/paths';
import { forPhones } from './babel';

const PROGRAMS: Record<string, string> = {
  'linux x64': 'linux64-bin/hermes',
  'darwin x64': 'osx-bin/hermes',
  'darwin arm64': 'osx-bin/hermes',
  'win32 x64': 'win64-bin/hermes.exe',
};
const PROGRAM = PROGRAMS[`${process.platform} ${process.arch}`];

export const hasHermes = PROGRAM !== undefined;

/** Calls the module's default export. The input and the result travel as JSON. */
export async function inHermes(module: URL, input: unknown): Promise<unknown> {
  const contents = `import './olderHermes';
    import run from ${JSON.stringify(fileURLToPath(module))};
    print(JSON.stringify(run(JSON.parse(globalThis.input))));`;
  const { outputFiles } = await build({
    stdin: { contents, resolveDir: fileURLToPath(new URL('.', import.meta.url)) },
    bundle: true,
    write: false,
    // This Hermes is older than a phone's, and has no async functions.
    target: 'es2016',
    // Left for Babel to spell out, as it does for a phone.
    supported: { 'regexp-unicode-property-escapes': true, 'regexp-named-capture-groups': true },
  });
  const { code } = forPhones(outputFiles[0].text, 'bundle.js', {
    unstable_transformProfile: 'default',
    enableBabelRuntime: false,
    worklets: false,
    reanimated: false,
  });
  const folder = await mkdtemp(join(tmpdir(), 'mistake-journal-hermes-'));
  try {
    const file = join(folder, 'bundle.js');
    await writeFile(file, `globalThis.input = ${JSON.stringify(JSON.stringify(input))};\n${code}`);
    const program = join(ROOT, 'node_modules', 'hermes-engine-cli', PROGRAM);
    const { stdout } = await promisify(execFile)(program, ['-w', file], { maxBuffer: 2 ** 26 });
    return JSON.parse(stdout);
  } finally {
    await rm(folder, { recursive: true });
  }
}
