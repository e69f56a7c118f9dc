// What a browser knows at launch about where to sign in.

export function defaultServerUrl(): string {
  return window.location.origin;
}

/** The pairing code in a printed link. Taking it clears it from the address bar. */
export function takeLinkedCode(): string | null {
  const code = new URLSearchParams(window.location.hash.slice(1)).get('code');
  if (code) window.history.replaceState(window.history.state, '', window.location.pathname);
  return code;
}
