// Says why MongoDB's program cannot be had or cannot run here, and what to do instead.
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export const WAY_OUT =
  'Set MONGODB_URI to a replica set that runs elsewhere, or use the app with no server: ' +
  'see "Platforms" in docs/server.md.';

const NO_BUILD = /MongoDB's 404|unknown (platform|arch)|unsupported|is not available for/i;
const WINDOWS_ILLEGAL_INSTRUCTION = 0xc000001d;
const WINDOWS_MISSING_LIBRARY = 0xc0000135;

interface Failure {
  code?: number | string | null;
  signal?: string | null;
  stderr?: string;
}

function describeFailure({ code, signal, stderr = '' }: Failure): string {
  if (signal === 'SIGILL' || code === WINDOWS_ILLEGAL_INSTRUCTION) {
    return process.arch === 'x64'
      ? 'it needs a processor with AVX, and this one, or its virtual machine, has none'
      : 'it needs an ARMv8.2-A processor, which a Raspberry Pi 4 or older is not';
  }
  // The file is there, so what is missing is its loader.
  if (code === 'ENOENT') return 'it needs the GNU C library, which Alpine and NixOS do not provide';
  if (code === 'EACCES') return 'programs may not be run from its folder; XDG_CACHE_HOME moves it';
  if (code === WINDOWS_MISSING_LIBRARY) return 'it needs Microsoft’s Visual C++ Redistributable';
  const [firstLine] = stderr.trim().split('\n');
  return firstLine ? `it says “${firstLine}”` : `it ends at once with ${signal ?? `code ${code}`}`;
}

/** Undefined when it runs. */
export function whyItCannotRun(program: string): Promise<string | undefined> {
  return promisify(execFile)(program, ['--version']).then(() => undefined, describeFailure);
}

/** For what MongoDB's own downloads answered. */
export function whyItWasNotFetched({ message }: Error): string {
  const said = message.trim().replace(/\s+/g, ' ');
  return NO_BUILD.test(message)
    ? `it has no build for this system (${process.platform} on ${process.arch}). On glibc Linux, ` +
        'install micromamba (https://mamba.readthedocs.io), which fetches conda-forge’s'
    : `it could not be fetched (${said}). Check the connection, or install micromamba (https://mamba.readthedocs.io)`;
}
