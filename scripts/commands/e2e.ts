// npm run e2e -- [SUITE…] [PLAYWRIGHT OPTION…]
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { ensureBrowser, PLAYWRIGHT } from '../lib/browser';
import { ROOT } from '../lib/paths';
import { runVisibly } from '../lib/processes';
import { ensureWebBuild } from '../lib/webBuild';

/** Playwright matches anywhere in a path, so a bare "review" would also run other suites' files. */
function asFilter(arg: string, index: number, args: string[]): string {
  const isOptionValue = ['-g', '--grep'].includes(args[index - 1]);
  const isSuite = /^[\w-]+$/.test(arg) && existsSync(join(ROOT, 'e2e', arg));
  return isSuite && !isOptionValue ? `e2e/${arg}/` : arg;
}

export default async function e2e(args: string[]): Promise<void> {
  ensureBrowser();
  await ensureWebBuild();
  process.exitCode = await runVisibly([PLAYWRIGHT, 'test', ...args.map(asFilter)]);
}
