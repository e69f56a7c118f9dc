// Serves the built web app: its precompressed files, and its page for every route of its own.
import type { RequestHandler } from 'express';
import sirv from 'sirv';

/** `index.html` is the page for plain file hosts. */
export const SERVED_PAGE = 'served.html';

const NAMED_BY_CONTENT = /[.-][\da-f]{32}(@\dx)?\.\w+$/;

export function webApp(folder: string): RequestHandler {
  // `dev` looks files up as they are asked for, so a rebuild needs no restart.
  const serve = sirv(folder, {
    dev: true,
    etag: true,
    brotli: true,
    gzip: true,
    extensions: [],
    setHeaders: (response, path) => {
      const forEver = NAMED_BY_CONTENT.test(path);
      response.setHeader('Cache-Control', forEver ? 'max-age=31536000, immutable' : 'no-cache');
    },
  });
  return (request, response, next) => {
    if (request.method !== 'GET' && request.method !== 'HEAD') return next();
    const isRoute = !request.path.includes('.') && request.accepts(['html', 'json']) === 'html';
    if (isRoute || request.path === '/index.html') request.url = `/${SERVED_PAGE}`;
    serve(request, response, next);
  };
}
