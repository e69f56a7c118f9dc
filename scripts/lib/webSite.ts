// Turns Expo's web export into a site that runs from any folder of any file host, and installs.
import { createHash } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { basename, join, relative, sep } from 'node:path';
import sharp from 'sharp';
import { SERVED_PAGE } from '../../apps/api/src/middleware/webApp';
import { filesUnder } from './files';
import { MOBILE } from './paths';

const OFFLINE_WORKER = join(import.meta.dirname, 'offlineWorker.js');
const ICON_SIZES = [180, 192, 512];
const EXPORTED = /"\/((?:_expo|assets)\/[^"]+)"/g;
const FLAT_FOLDER = 'static';
/** What opening the app and scanning a page need. The rest is large, and waits until it is used. */
const FETCHED_AHEAD = /^(scanner\/.*|[^/]+|static\/[^/]+\.(js|css|ttf|png))$/;

const pathsIn = (site: string): string[] =>
  filesUnder(site).map((file) => relative(site, file).replaceAll(sep, '/'));

async function edit(file: string, change: (text: string) => string): Promise<void> {
  await writeFile(file, change(await readFile(file, 'utf8')));
}

/**
 * Expo names its files from the host's root, in folders that many hosts refuse to publish, such as
 * `_expo` and `.pnpm`. Their names hold a hash of their content, so one folder takes them all.
 */
async function flatten(site: string): Promise<void> {
  const exported = pathsIn(site).filter((path) => /^(_expo|assets)\//.test(path));
  const flat = (path: string): string => `${FLAT_FOLDER}/${basename(path)}`;
  await mkdir(join(site, FLAT_FOLDER));
  for (const path of exported) {
    if (/^_expo\/.*\.js$/.test(path)) {
      await edit(join(site, path), (code) =>
        code.replace(EXPORTED, (text, named) =>
          exported.includes(named) ? `(document.baseURI+"${flat(named)}")` : text,
        ),
      );
    }
    await rename(join(site, path), join(site, flat(path)));
  }
  for (const left of ['_expo', 'assets', 'metadata.json']) {
    await rm(join(site, left), { recursive: true, force: true });
  }
  await edit(join(site, 'index.html'), (page) =>
    page.replace(EXPORTED, (_, named) => `"${flat(named)}"`).replace('"/favicon', '"favicon'),
  );
}

async function addIcons(site: string): Promise<void> {
  const icon = sharp(join(MOBILE, 'assets', 'icon.png')).png({ palette: true });
  for (const size of ICON_SIZES) await icon.resize(size).toFile(join(site, `icon-${size}.png`));
}

/** The app tells from the `<base>` which of the two it is in. */
async function splitPage(site: string): Promise<void> {
  const page = await readFile(join(site, 'index.html'), 'utf8');
  await writeFile(join(site, SERVED_PAGE), page);
  await writeFile(join(site, 'index.html'), page.replace(/<base [^>]*>/, ''));
}

async function addOfflineWorker(site: string): Promise<void> {
  const hashes: Record<string, string> = {};
  for (const path of pathsIn(site)) {
    const hash = createHash('sha256').update(await readFile(join(site, path)));
    hashes[path] = hash.digest('hex').slice(0, 16);
  }
  const ahead = Object.keys(hashes).filter((path) => FETCHED_AHEAD.test(path));
  const build = `const BUILD = ${JSON.stringify({ hashes, ahead })};\n`;
  await writeFile(join(site, 'offline.js'), build + (await readFile(OFFLINE_WORKER, 'utf8')));
}

export async function finishSite(site: string): Promise<void> {
  await flatten(site);
  await addIcons(site);
  await addOfflineWorker(site);
  await splitPage(site);
}
