// npm run -s scan -- [OPTION…] PHOTO…
import { join } from 'node:path';
import { ROOT, withTypeScript } from '../lib/paths';
import { runVisibly } from '../lib/processes';

export default async function scan(args: string[]): Promise<void> {
  const program = withTypeScript(join(ROOT, 'packages/reader/src/cli/scan.ts'));
  // Relative paths are meant from where npm was called.
  process.exitCode = await runVisibly([...program, ...args], { cwd: process.env.INIT_CWD });
}
