// The web app's service worker, which lets it open while the server is away.
// The build puts a line in front that defines BUILD: its version, and the paths of its files.
/* global BUILD, caches, self */
const CACHE = `app-${BUILD.version}`;
const PATIENCE_MS = 3000;

self.addEventListener('install', (event) => {
  const filled = caches.open(CACHE).then((cache) => cache.addAll(BUILD.files));
  event.waitUntil(filled.then(() => self.skipWaiting()));
});

async function takeOver() {
  const older = (await caches.keys()).filter((name) => name !== CACHE);
  await Promise.all(older.map((name) => caches.delete(name)));
  await self.clients.claim();
}

self.addEventListener('activate', (event) => event.waitUntil(takeOver()));

/** The server comes first, so that a new release shows at once. */
async function answer(request, path) {
  const fetching = fetch(request);
  const tooLate = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
  const response = await Promise.race([fetching.catch(() => undefined), tooLate]);
  if (response && response.status < 400) return response;
  return (await caches.match(path, { cacheName: CACHE, ignoreVary: true })) ?? fetching;
}

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const path = request.mode === 'navigate' ? '/index.html' : new URL(request.url).pathname;
  if (request.method === 'GET' && BUILD.files.includes(path)) {
    event.respondWith(answer(request, path));
  }
});
