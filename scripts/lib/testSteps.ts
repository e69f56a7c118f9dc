// What `npm test` runs, longest first.
import { existsSync, readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { ensureBrowser, PLAYWRIGHT } from './browser';
import { runExpoOffline } from './expo';
import { CACHE, commandOf, MOBILE, ROOT } from './paths';
import { runQuietly, type RunOptions } from './processes';
import { ensureWebBuild } from './webBuild';

export const REPORTS = join(CACHE, 'test');
const CORES = availableParallelism();
export const LANES = CORES > 3 ? 3 : 2;
const WORKERS = Math.min(6, Math.ceil(CORES / 2));
const PROJECTS = [
  'apps/mobile',
  'apps/api',
  'packages/shared',
  'packages/scanner',
  'packages/reader',
  'scripts',
];
const PHONES = ['ios', 'android'];

interface Counts {
  passed: number;
  failed: number;
}

export interface Outcome extends Counts {
  output: string;
}

export interface Step {
  name: string;
  /** After the others, for a step that needs the machine to itself. */
  runsAlone?: boolean;
  run(): Promise<Outcome>;
}

/** Each program counts as one check. */
async function checks(...programs: string[][]): Promise<Outcome> {
  const outcome = { passed: 0, failed: 0, output: '' };
  for (const program of programs) {
    const { ok, output } = await runQuietly(program);
    outcome[ok ? 'passed' : 'failed'] += 1;
    outcome.output += output;
  }
  return outcome;
}

/** Runs a test runner and reads its report. One that crashes counts as a failure. */
async function suite<Report>(
  args: string[],
  reportFile: string,
  count: (report: Report) => Counts,
  options?: RunOptions,
): Promise<Outcome> {
  const { ok, output } = await runQuietly(args, options);
  if (!existsSync(reportFile)) return { passed: 0, failed: 1, output };
  const { passed, failed } = count(JSON.parse(readFileSync(reportFile, 'utf8')));
  return { passed, failed: Math.max(failed, ok ? 0 : 1), output };
}

const jestCounts = (report: { numPassedTests: number; numFailedTests: number }): Counts => ({
  passed: report.numPassedTests,
  failed: report.numFailedTests,
});

async function browserSuites(): Promise<Outcome> {
  ensureBrowser();
  await ensureWebBuild();
  const file = join(REPORTS, 'playwright.json');
  const workers = `--workers=${Math.max(2, WORKERS)}`;
  return suite(
    [PLAYWRIGHT, 'test', '--forbid-only', '--reporter=list,json', workers],
    file,
    ({ stats }: { stats: { expected: number; flaky: number; unexpected: number } }) => ({
      passed: stats.expected,
      failed: stats.unexpected + stats.flaky,
    }),
    { env: { PLAYWRIGHT_JSON_OUTPUT_FILE: file } },
  );
}

function jest(): Promise<Outcome> {
  const file = join(REPORTS, 'jest.json');
  const options = ['--ci', `--maxWorkers=${WORKERS}`, '--json', `--outputFile=${file}`];
  // As pnpm's own launcher does: Babel's output and some libraries need packages that they do not name.
  const env = { NODE_PATH: join(ROOT, 'node_modules', '.pnpm', 'node_modules') };
  return suite([commandOf('jest', 'jest', MOBILE), ...options], file, jestCounts, {
    cwd: MOBILE,
    env,
  });
}

function vitest(): Promise<Outcome> {
  const file = join(REPORTS, 'vitest.json');
  const reporters = ['--reporter=default', '--reporter=json', `--outputFile.json=${file}`];
  return suite(
    [commandOf('vitest'), 'run', `--maxWorkers=${WORKERS}`, ...reporters],
    file,
    jestCounts,
  );
}

/** Catches imports and syntax that only the web accepts. Hermes's compiler has no Linux Arm build. */
async function phoneBundles(): Promise<Outcome> {
  const platforms = PHONES.flatMap((platform) => ['--platform', platform]);
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const output = ['--output-dir', join(REPORTS, 'phones'), '--max-workers', String(WORKERS)];
  await runExpoOffline(['export', ...platforms, ...bytecode, ...output]);
  return { passed: PHONES.length, failed: 0, output: '' };
}

const tsc = (project: string): string[] => [commandOf('typescript', 'tsc'), '-p', project];

export const STEPS: Step[] = [
  // It runs the real models, and times sync against its promise.
  { name: 'browser', run: browserSuites, runsAlone: true },
  { name: 'jest', run: jest },
  { name: 'vitest', run: vitest },
  { name: 'bundles', run: phoneBundles },
  { name: 'types', run: () => checks(...PROJECTS.map(tsc)) },
  { name: 'lint', run: () => checks([commandOf('eslint'), '--max-warnings=0', '.']) },
  { name: 'format', run: () => checks([commandOf('prettier'), '--check', '.']) },
];
