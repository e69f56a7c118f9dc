// Starting in a browser, which a printed link or Google's redirect can sign in.
import type { SessionRequest } from '@mistake-journal/shared';
import { takeGoogleAnswer } from './identity/google.web';
import type { Launch } from './launch.types';
import { logged } from './log';

function takeSignIn(url: string): SessionRequest | undefined {
  const fields = new URLSearchParams(new URL(url).hash.slice(1));
  const code = fields.get('code');
  if (!code && !fields.has('state')) return undefined;
  window.history.replaceState(window.history.state, '', window.location.pathname);
  return code ? { provider: 'pairing', identityToken: code } : takeGoogleAnswer(fields);
}

// Taken before the router reads the address, which it would otherwise put back.
let arrivedWith = takeSignIn(window.location.href);

export const launch: Launch = {
  canChooseServer: false,
  defaultServerUrl: () => window.location.origin,
  prepare() {
    if (!window.isSecureContext) {
      throw new Error('Browsers can keep a journal only at an https:// address or at localhost.');
    }
    // Without its files in the cache the app still works; it only needs the server to open.
    if (!__DEV__)
      navigator.serviceWorker
        ?.register('/offline.js')
        .catch(logged('The offline worker was not registered'));
  },
  takeLinkedSignIn() {
    const request = arrivedWith;
    arrivedWith = undefined;
    return request;
  },
  onLinkFollowed(listener) {
    const hear = ({ newURL }: HashChangeEvent): void => {
      const request = takeSignIn(newURL);
      if (request) listener(request);
    };
    window.addEventListener('hashchange', hear);
    return () => window.removeEventListener('hashchange', hear);
  },
};
