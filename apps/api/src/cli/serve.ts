// Runs the server in the foreground until it is told to stop.
import { env } from '../config/env';
import { pairingCodeForName } from '../modules/auth/auth.service';
import { startServer } from '../server';
import { SetupError } from '../utils/SetupError';
import { checkName } from './pair';

export const DEFAULT_NAME = 'Me';
const PARENT_CHECK_MS = 500;

export interface ServeOptions {
  webFolder?: string;
  /** Called once the server answers, with a way to stop it. */
  whenReady(port: number, stop: () => void): Promise<void> | void;
}

function onStopRequest(stop: () => void): void {
  // The handlers stay, because Ctrl-C arrives twice when npm passes it on.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stop);
  // npm starts scripts through a shell, which ends without passing a signal on.
  if (!process.env.npm_lifecycle_event) return;
  const parent = process.ppid;
  setInterval(() => process.ppid !== parent && stop(), PARENT_CHECK_MS).unref();
}

export async function serve({ webFolder, whenReady }: ServeOptions): Promise<void> {
  const server = await startServer(webFolder);
  const databaseLost = `MongoDB has stopped. Its log is database.log in ${env().DATA_DIR}.`;
  await new Promise<unknown>((resolve, reject) => {
    const stop = (): void => resolve(undefined);
    onStopRequest(stop);
    void server.database.ended?.then(() => reject(new SetupError(databaseLost)));
    Promise.resolve(whenReady(server.port, stop)).catch(reject);
  }).finally(server.stop);
}

function addressOf(port: number): string {
  const { PUBLIC_URL, HOST } = env();
  const isLocal = ['127.0.0.1', '0.0.0.0', '::'].includes(HOST);
  const host = isLocal ? 'localhost' : HOST.includes(':') ? `[${HOST}]` : HOST;
  return PUBLIC_URL?.replace(/\/$/, '') ?? `http://${host}:${port}`;
}

function footer(): string {
  const { MONGODB_URI, DATA_DIR } = env();
  return `Data is kept in ${MONGODB_URI ? 'the database at MONGODB_URI' : DATA_DIR}. Ctrl-C stops the server.`;
}

export function serveApi(): Promise<void> {
  return serve({
    whenReady: (port) => console.log(`The API is ready at ${addressOf(port)}\n${footer()}`),
  });
}

export function serveApp(webFolder: string, name: string = DEFAULT_NAME): Promise<void> {
  checkName(name);
  return serve({
    webFolder,
    async whenReady(port) {
      const link = `${addressOf(port)}/sign-in#code=${await pairingCodeForName(name)}`;
      console.log(
        `\nMistake Journal is ready. This link signs in as “${name}”, once, for 10 minutes:`,
      );
      console.log(`\n  ${link}\n\n${footer()}`);
    },
  });
}
