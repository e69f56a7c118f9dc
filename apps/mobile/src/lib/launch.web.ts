// Starting in a browser, which a printed link or Google's redirect can sign in.
import { isOnFileHost } from './addressBar.web';
import { takeGoogleAnswer } from './identity/google.web';
import type { Launch, LinkedSignIn } from './launch.types';
import { logged } from './log';

const OWN_SERVER = isOnFileHost ? '' : window.location.origin;
const LOOPBACK = /^(localhost|127\.[\d.]+|\[::1\])$/;

function takeSignIn(url: string): LinkedSignIn | undefined {
  const fields = new URLSearchParams(new URL(url).hash.slice(1));
  const code = OWN_SERVER && fields.get('code');
  if (!code && !fields.has('state')) return undefined;
  window.history.replaceState(window.history.state, '', '/sign-in');
  if (!code) return takeGoogleAnswer(fields);
  return { serverUrl: OWN_SERVER, request: { provider: 'pairing', identityToken: code } };
}

// Taken before the router reads the address, which it would otherwise put back.
let arrivedWith = takeSignIn(window.location.href);

export const launch: Launch = {
  canChooseServer: isOnFileHost,
  defaultServerUrl: () => OWN_SERVER,
  checkServerUrl(url) {
    const { protocol, hostname } = new URL(url);
    if (protocol === 'http:' && window.location.protocol === 'https:' && !LOOPBACK.test(hostname)) {
      throw new Error('This browser can reach a server only at an https:// address.');
    }
  },
  prepare() {
    if (!window.isSecureContext) {
      throw new Error('Browsers can keep a journal only at an https:// address or at localhost.');
    }
    // Without its files in the cache the app still works; it only needs its host to open.
    if (!__DEV__)
      navigator.serviceWorker
        ?.register('offline.js')
        .catch(logged('The offline worker was not registered'));
  },
  takeLinkedSignIn() {
    const linked = arrivedWith;
    arrivedWith = undefined;
    return linked;
  },
  onLinkFollowed(listener) {
    const hear = ({ newURL }: HashChangeEvent): void => {
      const linked = takeSignIn(newURL);
      if (linked) listener(linked);
    };
    window.addEventListener('hashchange', hear);
    return () => window.removeEventListener('hashchange', hear);
  },
};
