// npm run phone [-- EXPO OPTION…]: the API on the local network, and Expo's development server.
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { DEFAULT_NAME, serve } from '../../apps/api/src/cli/serve';
import { pairingCodeForName } from '../../apps/api/src/modules/auth/auth.service';
import { freePort, isListening } from '../../apps/api/src/utils/ports';
import { EXPO } from '../lib/expo';
import { MOBILE } from '../lib/paths';
import { runVisibly } from '../lib/processes';

const METRO_PORT = 8081;
const QR_CODE_DELAY_MS = 2000;

function signInNotice(port: number, code: string): string {
  const addresses = Object.values(networkInterfaces())
    .flat()
    .filter((network) => network?.family === 'IPv4' && !network.internal)
    .map((network) => `http://${network!.address}:${port}`);
  return [
    '',
    'Open the app with the QR code, then sign in:',
    `  Server address  ${addresses.join(' or ') || 'none: this computer is not on a network'}`,
    `  Pairing code    ${code}`,
    `The code works once, for 10 minutes. For another: npm run -s pair -- ${DEFAULT_NAME}`,
    '',
  ].join('\n');
}

export default async function phone(args: string[]): Promise<void> {
  process.env.HOST ||= '0.0.0.0';
  const ending = new AbortController();
  const { signal } = ending;

  async function whenReady(port: number, stop: () => void): Promise<void> {
    const metroPort = await freePort(Number(process.env.RCT_METRO_PORT) || METRO_PORT);
    const env = { EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_PORT: String(port) };
    const expo = [EXPO, 'start', '--port', String(metroPort), ...args];
    void runVisibly(expo, { cwd: MOBILE, env, signal }).then((code) => {
      if (!signal.aborted) process.exitCode = code;
      stop();
    });
    // Printed after Expo's own screenful, so that it stays in view.
    while (!(await isListening(metroPort))) await sleep(250, undefined, { signal });
    await sleep(QR_CODE_DELAY_MS, undefined, { signal });
    console.log(signInNotice(port, await pairingCodeForName(DEFAULT_NAME)));
  }

  await serve({ whenReady }).finally(() => ending.abort());
}
