// npm start [-- NAME]
import { serveApp } from '../../apps/api/src/cli/serve';
import { checkPort } from '../../apps/api/src/server';
import { ensureWebBuild } from '../lib/webBuild';

export default async function start(words: string[]): Promise<void> {
  await checkPort();
  await serveApp(await ensureWebBuild(), words.join(' ') || undefined);
}
