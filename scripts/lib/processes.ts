// Runs other Node programs.
import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { SetupError } from '../../apps/api/src/utils/SetupError';
import { ROOT } from './paths';

const HEARTBEAT_MS = 15_000;

export interface RunOptions {
  cwd?: string;
  env?: NodeJS.ProcessEnv;
  /** Ends the program when aborted. */
  signal?: AbortSignal;
}

function startNode(args: string[], options: RunOptions, stdio: SpawnOptions['stdio']) {
  const { cwd = ROOT, env, signal } = options;
  const child = spawn(process.execPath, args, { cwd, env: { ...process.env, ...env }, stdio });
  signal?.addEventListener('abort', () => child.kill());
  return child;
}

/** Runs a program on this terminal, and gives its exit code. */
export async function runVisibly(args: string[], options: RunOptions = {}): Promise<number> {
  const [code] = await once(startNode(args, options, 'inherit'), 'close');
  return code ?? 1;
}

export async function runQuietly(
  args: string[],
  options: RunOptions = {},
): Promise<{ ok: boolean; output: string }> {
  const child = startNode(args, options, ['ignore', 'pipe', 'pipe']);
  let output = '';
  for (const stream of [child.stdout!, child.stderr!]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  const [code] = await once(child, 'close');
  return { ok: code === 0, output };
}

/** Runs a program quietly, and fails with its output if it does. */
export async function mustRun(what: string, args: string[], options?: RunOptions): Promise<void> {
  const { ok, output } = await runQuietly(args, options);
  if (!ok) throw new SetupError(`${output}\n${what} failed; the cause is printed above.`);
}

export const secondsSince = (start: number): string =>
  `${Math.round((Date.now() - start) / 1000)} s`;

/** Says every so often, on stderr, what is still going on. */
export async function withHeartbeat<T>(describe: () => string, work: Promise<T>): Promise<T> {
  const start = Date.now();
  const timer = setInterval(
    () => console.error(`  … ${describe()} (${secondsSince(start)})`),
    HEARTBEAT_MS,
  );
  return work.finally(() => clearInterval(timer));
}
