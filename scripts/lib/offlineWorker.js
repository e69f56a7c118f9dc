// The web app's service worker, which lets it open and work while its host is away.
// The build puts a line in front that defines BUILD: each file's hash, and those to fetch ahead.
/* global BUILD, caches, self */
const FOLDER = self.registration.scope;
// Other sites may share this origin, in folders of their own.
const CACHE = `mistake-journal ${FOLDER}`;
const FORMAT_1_CACHE = /^app-[\da-f]{64}$/;
const PAGE = 'index.html';
const CHANGES_UNDER_ONE_NAME = /(\.html|(?<![\da-f]{32})\.js)$/;
const PATIENCE_MS = 3000;

/** By content, so that a new release keeps the files that it did not change. */
const keyOf = (path) => `${FOLDER}${path}?${BUILD.hashes[path]}`;

async function fetchAhead(cache, path) {
  if (await cache.match(keyOf(path))) return;
  // Some hosts redirect index.html to its folder, and a redirect cannot answer a navigation.
  const response = await fetch(path === PAGE ? FOLDER : path, { cache: 'no-cache' });
  if (!response.ok) throw new Error(`${path} could not be fetched.`);
  await cache.put(keyOf(path), response);
}

const withoutHashes = (url) => url.replace(/[.-][\da-f]{32}|\?.*/g, '');

/** What worked offline before a release still does after it. */
async function install() {
  const cache = await caches.open(CACHE);
  const held = new Set((await cache.keys()).map(({ url }) => withoutHashes(url)));
  const wanted = Object.keys(BUILD.hashes).filter(
    (path) => BUILD.ahead.includes(path) || held.has(withoutHashes(FOLDER + path)),
  );
  await Promise.all(wanted.map((path) => fetchAhead(cache, path)));
  await self.skipWaiting();
}

async function takeOver() {
  await self.clients.claim();
  const cache = await caches.open(CACHE);
  const current = new Set(Object.keys(BUILD.hashes).map((path) => new Request(keyOf(path)).url));
  for (const key of await cache.keys()) if (!current.has(key.url)) await cache.delete(key);
  for (const name of await caches.keys()) if (FORMAT_1_CACHE.test(name)) await caches.delete(name);
}

const cached = (path) => caches.match(keyOf(path), { cacheName: CACHE, ignoreVary: true });

/** For the page and its workers, so that a new release shows at once and is all of a piece. */
async function hostFirst({ request }, path) {
  const fetching = fetch(request);
  const tooLate = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
  const response = await Promise.race([fetching.catch(() => undefined), tooLate]);
  if (response && response.status < 400) return response;
  return (await cached(path)) ?? fetching;
}

/** A large file is fetched when it is first needed, and kept from then on. */
async function cacheFirst(event, path) {
  const kept = await cached(path);
  if (kept) return kept;
  const response = await fetch(event.request);
  // A hotspot, or a host that has lost the file, may answer with a page.
  if (response.status === 200 && !response.headers.get('content-type')?.includes('html')) {
    const copy = response.clone();
    event.waitUntil(caches.open(CACHE).then((cache) => cache.put(keyOf(path), copy)));
  }
  return response;
}

self.addEventListener('install', (event) => event.waitUntil(install()));
self.addEventListener('activate', (event) => event.waitUntil(takeOver()));
self.addEventListener('fetch', (event) => {
  const { method, mode, url } = event.request;
  if (method !== 'GET' || !url.startsWith(FOLDER)) return;
  const path = mode === 'navigate' ? PAGE : url.slice(FOLDER.length).replace(/[?#].*/, '');
  if (!Object.hasOwn(BUILD.hashes, path)) return;
  event.respondWith((CHANGES_UNDER_ONE_NAME.test(path) ? hostFirst : cacheFirst)(event, path));
});
