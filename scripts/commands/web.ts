// npm run web: builds the web app if it is out of date, and prints its folder.
import { ensureWebBuild } from '../lib/webBuild';

export default async (): Promise<void> => console.log(await ensureWebBuild());
